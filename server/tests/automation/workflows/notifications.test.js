import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function runOnNewLead(values) {
  const { id } = await createLeadFixture(admin, values);
  await waitForRuns(admin);
  return admin.getData(`/leads/${id}`);
}

describe('the action notify', () => {
  const listAlerts = (client) => client.getData('/notifications', { kind: 'workflow_alert' });

  test('gives the chosen member the record and the message', async () => {
    const manager = await addMemberClient(admin, 'manager');
    const actions = [{ type: 'notify', memberId: manager.member.id, body: 'Call today' }];
    await createWorkflowFixture(admin, { actions });

    const lead = await runOnNewLead();

    expect(await listAlerts(manager)).toMatchObject([
      { title: 'Raman: Call today', parentId: lead.id },
    ]);
  });

  test('notifies the owner in place of a member who cannot read the record', async () => {
    const rep = await addMemberClient(admin, 'rep');
    await createWorkflowFixture(admin, { actions: [{ type: 'notify', memberId: rep.member.id }] });

    await runOnNewLead({ ownerId: admin.member.id });

    expect(await listAlerts(rep)).toEqual([]);
    expect(await listAlerts(admin)).toHaveLength(1);
  });

  test('notifies the managers of a record without an owner', async () => {
    const manager = await addMemberClient(admin, 'manager');
    await createWorkflowFixture(admin, { actions: [{ type: 'notify' }] });

    await runOnNewLead();

    expect(await listAlerts(manager)).toHaveLength(1);
  });
});

describe('a failing action', () => {
  const listFailures = () => admin.getData('/notifications', { kind: 'workflow_failed' });

  beforeEach(() =>
    createWorkflowFixture(admin, {
      name: 'Qualify at once',
      actions: [
        { type: 'set_field', field: 'status', value: 'qualified' },
        { type: 'add_tag', tag: 'seen' },
      ],
    }),
  );

  test('does not stop the later actions', async () => {
    expect((await runOnNewLead()).tags).toEqual(['seen']);
  });

  test('gives an admin one unread notification for any number of runs', async () => {
    await runOnNewLead();
    await runOnNewLead();

    expect(await listFailures()).toMatchObject([{ title: 'Qualify at once' }]);
  });

  test('notifies again once the admin has read the notification', async () => {
    await runOnNewLead();
    const [notification] = await listFailures();
    await admin.updateRecord('notifications', notification, { read: true });

    await runOnNewLead();

    expect(await listFailures()).toHaveLength(2);
  });
});
