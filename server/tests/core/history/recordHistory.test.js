import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { Workspace } from '../../../src/models/Workspace.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { createContact } from '../../../src/services/customers/contacts/contacts.js';
import {
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
} from '../../helpers/accountFixtures.js';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { getLastHistoryEntry, listHistoryEntries } from '../../helpers/historyFixtures.js';
import { importFile } from '../../helpers/importFixtures.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { backdateRecords, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function buildOpportunityValues({ contactId, stageId }) {
  return {
    title: 'Warehouse fit-out',
    amount: '42000.10',
    closeDate: '2099-01-15',
    status: 'open',
    tags: [],
    otherLeadIds: [],
    participants: [],
    ownerId: admin.member.id,
    contactId,
    stageId,
  };
}

test('a creation keeps the stored values, including defaults', async () => {
  const opportunity = await createOpportunityFixture(admin, { amount: '42000.1' });

  const entry = await getLastHistoryEntry(admin, opportunity);

  expect(entry).toMatchObject({ entity: 'opportunities', op: 'create', oldValues: null });
  expect(entry.newValues).toEqual(buildOpportunityValues(opportunity));
});

test('an update keeps only the changed fields', async () => {
  const opportunity = await createOpportunityFixture(admin, { amount: '42000' });

  await admin.updateRecord('opportunities', opportunity, {
    amount: '4200',
    title: opportunity.title,
  });

  const { oldValues, newValues } = await getLastHistoryEntry(admin, opportunity);
  expect([oldValues, newValues]).toEqual([{ amount: '42000.00' }, { amount: '4200.00' }]);
});

test('an equal amount in another notation adds no entry', async () => {
  const opportunity = await createOpportunityFixture(admin, { amount: '42000.00' });

  await admin.updateRecord('opportunities', opportunity, { amount: '42000' });

  expect(await getLastHistoryEntry(admin, opportunity)).toMatchObject({ op: 'create' });
});

test('a deletion keeps the last values', async () => {
  const opportunity = await createOpportunityFixture(admin, { amount: '42000.1' });

  await admin.submitDelete('opportunities', opportunity);

  const entry = await getLastHistoryEntry(admin, opportunity);
  expect(entry).toMatchObject({ op: 'delete', newValues: null });
  expect(entry.oldValues).toEqual(buildOpportunityValues(opportunity));
});

test('a custom field is a field of its own', async () => {
  const { id } = await createCustomFieldFixture(admin);
  const lead = await createLeadFixture(admin);

  await admin.updateRecord('leads', lead, { customFields: { [id]: 12 } });

  const { oldValues, newValues } = await getLastHistoryEntry(admin, lead);
  const fieldPath = `customFields.${id}`;
  expect([oldValues, newValues]).toEqual([{ [fieldPath]: null }, { [fieldPath]: 12 }]);
});

test('an offline edit sets editedAt and cannot backdate at', async () => {
  const lead = await createLeadFixture(admin);
  await backdateRecords(admin, 'leads');
  const createdAt = subDays(new Date(), 2).toISOString();

  await admin.submitItem(buildUpdateItem('leads', lead, { company: 'Northfield' }, { createdAt }));

  const [creation, update] = await listHistoryEntries(admin, { recordId: lead.id });
  expect(update.editedAt.getTime()).toBeLessThan(subDays(creation.at, 1).getTime());
  expect(update.at.getTime()).toBeGreaterThanOrEqual(creation.at.getTime());
});

test('names the member as the actor', async () => {
  const lead = await createLeadFixture(admin);

  expect(await getLastHistoryEntry(admin, lead)).toMatchObject({
    actorType: 'member',
    actorId: admin.member.id,
    actorCause: null,
  });
});

test('names the API key as the actor', async () => {
  const actor = { type: 'api_key', permissions: [], apiKey: { id: randomUUID() } };

  const contact = await runInTransaction({ workspaceId: admin.workspace.id, actor }, (context) =>
    createContact(context, { name: 'Priya Raman' }),
  );

  expect(await getLastHistoryEntry(admin, contact)).toMatchObject({
    actorType: 'api_key',
    actorId: actor.apiKey.id,
  });
});

test('names the workflow as the actor', async () => {
  const workflow = await createWorkflowFixture(admin);

  const lead = await createLeadFixture(admin);
  await waitForRuns(admin);

  expect(await getLastHistoryEntry(admin, lead)).toMatchObject({
    actorType: 'system',
    actorCause: 'workflow',
    actorId: workflow.id,
  });
});

test('names the import as the actor', async () => {
  const { id } = await importFile(admin, 'leads', 'Last name\nRaman\nOkafor');

  const expectedActor = { actorType: 'system', actorCause: 'import', actorId: id };
  expect(await listHistoryEntries(admin, { entity: 'leads' })).toMatchObject([
    expectedActor,
    expectedActor,
  ]);
});

test('keeps an integration’s status without its credentials', async () => {
  const scenario = await createSalesScenario('hubspot');

  await scenario.connectAccount();

  const [{ credentials }] = await queryWorkspace(
    scenario.admin,
    'SELECT encrypted_credentials AS credentials FROM integrations WHERE workspace_id = $workspaceId',
  );
  const historyJson = JSON.stringify(await listHistoryEntries(scenario.admin));
  expect(historyJson).toContain('"status":"connected"');
  expect(historyJson).not.toContain(credentials);
});

test('keeps no address of a deleted account', async () => {
  const rep = await addMemberClient(admin, 'rep');

  await rep.http.post('/me/delete').send({ password: FIXTURE_PASSWORD });

  const entries = await listHistoryEntries(admin, { recordId: rep.member.id });
  expect(entries.at(-1).newValues).toEqual({ active: false });
  expect(JSON.stringify(entries)).not.toContain(rep.user.email);
});

test('the purge removes only its workspace’s history', async () => {
  const otherAdmin = await createAdminClient();
  await createLeadFixture(admin);

  await admin.http.post(`/workspaces/${admin.workspace.id}/delete`).send({ name: 'Acme' });

  await expect.poll(() => listHistoryEntries(admin)).toEqual([]);
  expect(await listHistoryEntries(otherAdmin)).not.toEqual([]);
});

test('entries that the purge’s batches missed go with the workspace’s row', async () => {
  await Workspace.destroy({ where: { id: admin.workspace.id } });

  expect(await listHistoryEntries(admin)).toEqual([]);
});
