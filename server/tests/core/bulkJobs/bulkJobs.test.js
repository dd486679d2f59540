import { beforeEach, expect, test } from 'vitest';
import { BulkJob } from '../../../src/models/BulkJob.js';
import { BulkJobRecord } from '../../../src/models/BulkJobRecord.js';
import { bulkJobQueue } from '../../../src/queues/bulkJobQueue.js';
import { pruneSchedule } from '../../../src/queues/pruneSchedule.js';
import {
  BULK_JOB_BATCH_SIZE,
  runBulkJobBatch,
} from '../../../src/services/core/bulkJobs/bulkJobRuns.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { insertLeads, listTimelineEvents, readAllPages } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { enqueuePendingRows } from '../../helpers/vendorFixtures.js';

const ADD_TAG = { type: 'add_tags', values: { tags: ['expo'] } };
const DELETE = { type: 'delete' };

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

function selectAll(client, entity, filters = {}, previousDraftId) {
  return readData(client.http.post('/bulk-jobs').send({ entity, filters, previousDraftId }));
}

function startJob(client, draft, action, overrides) {
  return client.http
    .post(`/bulk-jobs/${draft.id}/start`)
    .send({ name: 'Tidy up', action, expectedCount: draft.recordCount, ...overrides });
}

async function waitForCompletion(client) {
  await expect.poll(() => client.getData('/bulk-jobs')).toMatchObject([{ state: 'completed' }]);
  const [job] = await client.getData('/bulk-jobs');
  return job;
}

async function runJob(client, draft, action, overrides) {
  await readData(startJob(client, draft, action, overrides));
  return waitForCompletion(client);
}

/** Leaves the job as a crash between the commit and the enqueue would. */
async function startWithoutEnqueue(client, { id }, action) {
  await BulkJob.update({ state: 'running', name: 'Tidy up', action }, { where: { id } });
  return { id, workspaceId: client.workspace.id };
}

test.each([
  ['leads', createLeadFixture],
  ['contacts', createContactFixture],
  ['companies', (client, values) => client.createRecord('companies', { name: 'Fjord', ...values })],
  ['opportunities', createOpportunityFixture],
  ['tickets', createTicketFixture],
])('adds a tag to %s and keeps their other tags', async (entity, createFixture) => {
  await createFixture(admin, { tags: ['vip'] });

  await runJob(admin, await selectAll(admin, entity), ADD_TAG);

  expect(await admin.getData(`/${entity}`)).toMatchObject([{ tags: ['vip', 'expo'] }]);
});

test('a second selection keeps the records of the previous draft', async () => {
  for (const lastName of ['Berg', 'Bergmann', 'Mann', 'Raman']) {
    await createLeadFixture(admin, { lastName });
  }
  const { id: previousDraftId } = await selectAll(admin, 'leads', { q: 'berg' });

  const draft = await selectAll(admin, 'leads', { q: 'mann' }, previousDraftId);

  expect(await runJob(admin, draft, ADD_TAG)).toMatchObject({ recordCount: 3, appliedCount: 3 });
});

test('refuses to start a draft that a later one replaced', async () => {
  await createLeadFixture(admin);
  const replacedDraft = await selectAll(admin, 'leads');
  await selectAll(admin, 'leads');

  expect((await startJob(admin, replacedDraft, ADD_TAG)).status).toBe(404);
  expect(await admin.getData('/bulk-jobs')).toEqual([]);
});

test('prunes the selection of a replaced draft, and keeps the current one', async () => {
  await createLeadFixture(admin);
  await selectAll(admin, 'leads');
  const draft = await selectAll(admin, 'leads');

  await pruneSchedule.runTask();

  const where = { workspaceId: admin.workspace.id };
  expect(await BulkJobRecord.findAll({ where, raw: true })).toMatchObject([
    { bulkJobId: draft.id },
  ]);
});

test("refuses another member's draft as previousDraftId", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const { id: previousDraftId } = await selectAll(admin, 'leads');

  const response = await rep.http
    .post('/bulk-jobs')
    .send({ entity: 'leads', filters: {}, previousDraftId });

  expect(response.body.error.code).toBe('SELECTION_CHANGED');
});

test('removes a tag without regard to case', async () => {
  await createLeadFixture(admin, { tags: ['VIP', 'expo'] });
  const draft = await selectAll(admin, 'leads');

  await runJob(admin, draft, { type: 'remove_tags', values: { tags: ['vip'] } });

  expect(await admin.getData('/leads')).toMatchObject([{ tags: ['expo'] }]);
});

test('assigns the matches of several batches, with one notification for the new owner', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await insertLeads(admin, 120);
  await createLeadFixture(admin, { source: 'social', ownerId: admin.member.id });
  const draft = await selectAll(admin, 'leads', { source: ['import'] });

  await runJob(admin, draft, { type: 'update', values: { ownerId: rep.member.id } });

  const { records } = await readAllPages(rep, 'leads');
  expect(records).toHaveLength(120);
  expect(await listTimelineEvents(rep, records[0], 'lead_assigned')).toHaveLength(1);
  expect(await rep.getData('/notifications')).toMatchObject([
    { kind: 'leads_assigned', title: '120 leads' },
  ]);
});

test('disqualifies an open lead, and keeps the reason of a disqualified one', async () => {
  await createLeadFixture(admin, { status: 'disqualified', disqualifyReason: 'No budget' });
  await createLeadFixture(admin);
  const draft = await selectAll(admin, 'leads');

  await runJob(admin, draft, { type: 'disqualify', values: { disqualifyReason: 'Spam' } });

  const leads = await admin.getData('/leads', { status: 'disqualified' });
  expect(leads.map((lead) => lead.disqualifyReason).sort()).toEqual(['No budget', 'Spam']);
});

test('leaves a record that matched only after the selection', async () => {
  await createLeadFixture(admin);
  const draft = await selectAll(admin, 'leads');
  const laterLead = await createLeadFixture(admin);

  await runJob(admin, draft, DELETE);

  expect(await admin.getData('/leads')).toMatchObject([{ id: laterLead.id }]);
});

test('skips a record that stopped matching after the selection', async () => {
  const lead = await createLeadFixture(admin, { tags: ['spam'] });
  const conditions = [{ field: 'tags', operator: 'equals', value: 'spam' }];
  const draft = await selectAll(admin, 'leads', { conditions });
  await admin.updateRecord('leads', lead, { tags: [] });

  const job = await runJob(admin, draft, DELETE);

  expect(job.skippedGroups).toMatchObject([
    { errorCode: 'FILTER_MISMATCH', records: [{ id: lead.id }] },
  ]);
});

test('includes addedIds and leaves out excludedIds', async () => {
  const excludedLead = await createLeadFixture(admin, { source: 'social' });
  const addedLead = await createLeadFixture(admin, { source: 'email' });
  const draft = await selectAll(admin, 'leads', { source: ['social'] });

  await runJob(admin, draft, DELETE, { addedIds: [addedLead.id], excludedIds: [excludedLead.id] });

  expect(await admin.getData('/leads')).toMatchObject([{ id: excludedLead.id }]);
});

test('refuses a count that differs from the confirmed one', async () => {
  await createLeadFixture(admin);
  const draft = await selectAll(admin, 'leads');

  const { body } = await startJob(admin, draft, DELETE, { expectedCount: 2 });

  expect(body.error.code).toBe('SELECTION_CHANGED');
});

test('names the records that a rule refused, changes the rest, and notifies the author', async () => {
  const customer = await createContactFixture(admin, { name: 'Anna Berg' });
  await createOpportunityFixture(admin, { contactId: customer.id });
  await createContactFixture(admin);

  const job = await runJob(admin, await selectAll(admin, 'contacts'), DELETE);

  expect(job).toMatchObject({
    appliedCount: 1,
    skippedCount: 1,
    skippedGroups: [{ errorCode: 'CONTACT_IN_USE', records: [{ title: 'Anna Berg' }] }],
  });
  expect(await admin.getData('/contacts')).toMatchObject([{ id: customer.id }]);
  expect(await admin.getData('/notifications')).toMatchObject([
    { kind: 'bulk_job_incomplete', title: 'Tidy up' },
  ]);
});

test('neither changes nor names a hidden record of addedIds', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createLeadFixture(rep);
  const hiddenLead = await createLeadFixture(admin, { ownerId: admin.member.id });
  const draft = await selectAll(rep, 'leads');

  const job = await runJob(rep, draft, DELETE, { addedIds: [hiddenLead.id], expectedCount: 2 });

  expect(job.skippedGroups).toEqual([{ errorCode: 'NOT_FOUND', recordCount: 1, records: [] }]);
  expect(await admin.getData('/leads')).toMatchObject([{ id: hiddenLead.id }]);
});

test.each([
  ['marketer', DELETE, 'FORBIDDEN'],
  ['rep', { type: 'update', values: { ownerId: null } }, 'FORBIDDEN'],
  ['rep', { type: 'update', values: { score: 100 } }, 'VALIDATION_FAILED'],
  ['rep', { type: 'add_tags' }, 'VALIDATION_FAILED'],
])('refuses a %s the action %j with %s', async (role, action, expectedCode) => {
  const client = await addMemberClient(admin, role);
  await createLeadFixture(client);

  const { body } = await startJob(client, await selectAll(client, 'leads'), action);

  expect(body.error.code).toBe(expectedCode);
});

test('answers a repeated start with the finished job', async () => {
  await createLeadFixture(admin);
  const draft = await selectAll(admin, 'leads');
  const job = await runJob(admin, draft, ADD_TAG);

  expect(await readData(startJob(admin, draft, ADD_TAG))).toEqual(job);
});

test('resumes a job that was interrupted after its first batch', async () => {
  await insertLeads(admin, BULK_JOB_BATCH_SIZE + 1);
  const jobKey = await startWithoutEnqueue(admin, await selectAll(admin, 'leads'), DELETE);
  await runBulkJobBatch(jobKey);

  await enqueuePendingRows(bulkJobQueue);

  const job = await waitForCompletion(admin);
  expect(job).toMatchObject({ appliedCount: BULK_JOB_BATCH_SIZE + 1, skippedCount: 0 });
});

test('changes no further record after a stop', async () => {
  await insertLeads(admin, 500);
  const draft = await selectAll(admin, 'leads');
  const jobKey = await startWithoutEnqueue(admin, draft, DELETE);
  const stoppedJob = await readData(admin.http.post(`/bulk-jobs/${draft.id}/stop`));

  await runBulkJobBatch(jobKey);

  expect(await admin.getData('/bulk-jobs')).toEqual([{ ...stoppedJob, state: 'stopped' }]);
});

test('changes nothing for an author who has been deactivated', async () => {
  const manager = await addMemberClient(admin, 'manager');
  await createLeadFixture(admin);
  const draft = await selectAll(manager, 'leads');
  await readData(admin.http.patch(`/members/${manager.member.id}`).send({ active: false }));

  await runBulkJobBatch(await startWithoutEnqueue(manager, draft, DELETE));

  expect(await admin.getData('/leads')).toHaveLength(1);
});
