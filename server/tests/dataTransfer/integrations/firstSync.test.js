import { expect, test } from 'vitest';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

test.each([
  [undefined, 0],
  [true, 1],
])(
  'with firstSyncRunsWorkflows %s, runs %i workflows',
  async (firstSyncRunsWorkflows, expectedRunCount) => {
    const { admin, addLead, connectAccount } = await createSalesScenario('hubspot');
    await createWorkflowFixture(admin);
    addLead();

    await connectAccount({ firstSyncRunsWorkflows });

    expect(await waitForRuns(admin)).toHaveLength(expectedRunCount);
  },
);

test('runs workflows for a lead of a later sync', async () => {
  const { admin, addLead, connectAccount, runSync } = await createSalesScenario('hubspot');
  await connectAccount();
  await createWorkflowFixture(admin);
  addLead({ modifiedAt: new Date() });

  await runSync();

  expect(await waitForRuns(admin)).toHaveLength(1);
});

test("assigns a lead to its vendor owner's member without a notification", async () => {
  const { admin, account, addLead, connectAccount } = await createSalesScenario('hubspot');
  const rep = await addMemberClient(admin, 'rep');
  account.owners.push({ id: 7, email: rep.user.email });
  addLead({ ownerId: 7 });

  await connectAccount();

  expect(await rep.getData('/leads')).toHaveLength(1);
  expect(await rep.getData('/notifications')).toEqual([]);
});

test('reports its progress while it runs', async () => {
  const scenario = await createSalesScenario('hubspot');
  scenario.addContact();
  const resumeRequest = scenario.account.pauseRequest((request) =>
    request.includes('deals/search'),
  );
  const pendingSync = scenario.connectAccount();

  await expect.poll(scenario.getIntegration).toMatchObject({
    syncState: 'running',
    progress: { step: 'contacts', stepIndex: 1, stepCount: 4, processedCount: 1 },
  });
  resumeRequest();

  expect((await pendingSync).progress).toBeNull();
});

test('stops when the admin disconnects during it', async () => {
  const scenario = await createSalesScenario('hubspot');
  scenario.addOpportunity();
  const resumeRequest = scenario.account.pauseRequest((request) =>
    request.includes('deals/search'),
  );
  const pendingSync = scenario.connectAccount();
  await expect.poll(() => scenario.account.requests.at(-1)).toContain('deals/search');

  await scenario.admin.http.post(await scenario.buildPath('/disconnect'));
  resumeRequest();
  await pendingSync;

  expect(await scenario.getIntegration()).toMatchObject({ status: 'disconnected' });
  expect(await scenario.admin.getData('/opportunities')).toEqual([]);
});
