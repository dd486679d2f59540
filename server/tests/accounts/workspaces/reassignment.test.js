import { beforeEach, expect, test } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { Lead } from '../../../src/models/Lead.js';
import { Reassignment } from '../../../src/models/Reassignment.js';
import { reassignmentQueue } from '../../../src/queues/reassignmentQueue.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import { listTransactionSizes } from '../../helpers/batchTaskFixtures.js';
import { readError } from '../../helpers/responses.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import {
  EARLIEST_INSTANT,
  insertLeads,
  listTimelineEvents,
  queryWorkspace,
} from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const DISQUALIFIED_VALUES = { status: 'disqualified', disqualifyReason: 'No budget' };

let admin;
let formerRep;
let targetRep;

beforeEach(async () => {
  admin = await createAdminClient();
  formerRep = await addMemberClient(admin, 'rep', 'Ravi');
  targetRep = await addMemberClient(admin, 'rep', 'Tess');
});

function postReassignment(owner, target, values = {}) {
  return admin.http
    .post(`/members/${owner.member.id}/reassign`)
    .send({ targetMemberId: target?.member.id ?? null, ...values });
}

async function listPendingJobs() {
  const rows = await reassignmentQueue.findPendingRows();
  return rows.filter(({ workspaceId }) => workspaceId === admin.workspace.id);
}

async function waitForJobs() {
  await expect.poll(listPendingJobs).toEqual([]);
}

async function reassignRecords(owner, target, values) {
  await postReassignment(owner, target, values).expect(202);
  await waitForJobs();
}

/** Blocks the job during `callback`, by locking the leads that it must update. */
function runWithLeadsLocked(callback) {
  return sequelize.transaction(async (transaction) => {
    await Lead.findAll({ where: { workspaceId: admin.workspace.id }, lock: true, transaction });
    return callback();
  });
}

/** Returns the job of a request that was stored but not enqueued. */
async function createPendingJob() {
  const { id, workspaceId } = await Reassignment.create({
    workspaceId: admin.workspace.id,
    memberId: formerRep.member.id,
    targetMemberId: targetRep.member.id,
    byMemberId: admin.member.id,
    entities: ['leads'],
  });
  return { data: { id, workspaceId } };
}

async function countOpenRecords({ member }) {
  const counts = await admin.getData(`/members/${member.id}/open-records`);
  return Object.fromEntries(counts.map(({ entity, recordCount }) => [entity, recordCount]));
}

function getStatus({ member }) {
  return admin.getData(`/members/${member.id}/reassignment`);
}

function createOwnTask(client, parent, parentType = 'lead') {
  return client.createRecord('activities', {
    parentType,
    parentId: parent.id,
    kind: 'task',
    body: 'Call back',
    assigneeId: client.member.id,
  });
}

test('moves a deactivated member’s open leads, opportunities and tasks', async () => {
  await createOwnTask(formerRep, await createLeadFixture(formerRep));
  await createOpportunityFixture(formerRep);
  await admin.http.patch(`/members/${formerRep.member.id}`).send({ active: false });

  await reassignRecords(formerRep, targetRep);

  expect(await countOpenRecords(formerRep)).toEqual({});
  expect(await countOpenRecords(targetRep)).toEqual({ leads: 1, opportunities: 1, activities: 1 });
});

test('responds with the counts before any record has moved', async () => {
  await insertLeads(admin, 3, formerRep.member.id);

  const { body } = await runWithLeadsLocked(() => postReassignment(formerRep, targetRep));
  await waitForJobs();

  expect(body.data).toMatchObject([{ entity: 'leads', recordCount: 3 }]);
  expect(await countOpenRecords(targetRep)).toEqual({ leads: 3 });
});

test('notifies once when the job runs twice', async () => {
  await createLeadFixture(formerRep);
  const job = await createPendingJob();

  await Promise.all([reassignmentQueue.handleJob(job), reassignmentQueue.handleJob(job)]);

  expect(await targetRep.getData('/notifications')).toHaveLength(1);
});

test('keeps the owner when the target was deactivated before the job started', async () => {
  await createLeadFixture(formerRep);
  await admin.http.patch(`/members/${targetRep.member.id}`).send({ active: false });

  await reassignmentQueue.handleJob(await createPendingJob());

  expect(await countOpenRecords(formerRep)).toEqual({ leads: 1 });
  expect(await listPendingJobs()).toEqual([]);
});

test('keeps a closed record with its owner', async () => {
  await createLeadFixture(formerRep);
  const { id } = await createLeadFixture(formerRep, DISQUALIFIED_VALUES);

  await reassignRecords(formerRep, targetRep);

  expect(await admin.getData(`/leads/${id}`)).toHaveProperty('ownerId', formerRep.member.id);
});

test('unassigns the records when the target is null', async () => {
  await createLeadFixture(formerRep);

  await reassignRecords(formerRep, null);

  expect(await admin.getData('/leads')).toMatchObject([{ ownerId: null }]);
});

test.each([
  ['lead', () => createLeadFixture(formerRep, DISQUALIFIED_VALUES)],
  ['opportunity', () => createOpportunityFixture(formerRep, { status: 'won' })],
])('gives the target an open task on a closed %s', async (parentType, createParent) => {
  const task = await createOwnTask(formerRep, await createParent(), parentType);

  await reassignRecords(formerRep, targetRep);

  const { assigneeId } = await targetRep.getData(`/activities/${task.id}`);
  expect(assigneeId).toBe(targetRep.member.id);
});

test('gives the requesting admin a task whose parent the target may not read', async () => {
  const manager = await addMemberClient(admin, 'manager');
  const task = await createOwnTask(manager, await createLeadFixture(formerRep));

  await reassignRecords(manager, targetRep);

  const { assigneeId } = await admin.getData(`/activities/${task.id}`);
  expect(assigneeId).toBe(admin.member.id);
});

test('moves the companies and contacts that the member owns', async () => {
  const values = { name: 'Elin Abbott', company: 'Kestrel', ownerId: formerRep.member.id };
  await formerRep.createRecord('contacts', values);

  await reassignRecords(formerRep, targetRep);

  expect(await countOpenRecords(targetRep)).toEqual({ companies: 1, contacts: 1 });
});

test('names the new owner on the opportunity’s timeline', async () => {
  const opportunity = await createOpportunityFixture(formerRep);

  await reassignRecords(formerRep, targetRep);

  const [latestActivity] = await listTimelineEvents(targetRep, opportunity, 'opportunity_assigned');
  expect(latestActivity.event.ownerName).toBe('Tess');
});

test('moves only the requested entities', async () => {
  const agent = await addMemberClient(admin, 'agent');
  await createLeadFixture(admin, { ownerId: admin.member.id });
  await createTicketFixture(admin, { assigneeId: admin.member.id });

  await reassignRecords(admin, agent, { entities: ['tickets'] });

  expect(await countOpenRecords(admin)).toEqual({ leads: 1 });
  expect(await countOpenRecords(agent)).toEqual({ tickets: 1 });
});

test('moves 1,001 leads in transactions of 1,000 and 1', async () => {
  await insertLeads(admin, 1001, formerRep.member.id);

  await reassignRecords(formerRep, targetRep);

  const commits = await queryWorkspace(
    admin,
    `SELECT count(*)::integer AS "leadCount" FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = 'leads'
     GROUP BY changed_at ORDER BY changed_at`,
  );
  expect(commits).toEqual([{ leadCount: 1000 }, { leadCount: 1 }]);
});

test('sends the target one summary notification', async () => {
  await insertLeads(admin, 3, formerRep.member.id);

  await reassignRecords(formerRep, targetRep);

  expect(await targetRep.getData('/notifications')).toMatchObject([
    { kind: 'records_reassigned', title: 'Ravi' },
  ]);
});

test('reports a running job for its owner only', async () => {
  await createLeadFixture(formerRep);

  const statuses = await runWithLeadsLocked(async () => {
    await postReassignment(formerRep, targetRep).expect(202);
    return Promise.all([formerRep, targetRep].map(getStatus));
  });

  expect(statuses).toMatchObject([{ isRunning: true }, { isRunning: false }]);
});

test('reports the end of the job although the owner has a new open record', async () => {
  await createLeadFixture(formerRep);
  await reassignRecords(formerRep, targetRep);

  await createLeadFixture(formerRep);

  expect(await getStatus(formerRep)).toMatchObject({
    isRunning: false,
    openRecordCounts: [{ entity: 'leads', recordCount: 1 }],
  });
});

test('names the new owner on the lead’s timeline', async () => {
  const lead = await createLeadFixture(formerRep);

  await reassignRecords(formerRep, targetRep);

  const [latestActivity] = await listTimelineEvents(targetRep, lead, 'lead_assigned');
  expect(latestActivity.event.ownerName).toBe('Tess');
});

test('takes precedence over an earlier offline assignment', async () => {
  const lead = await createLeadFixture(formerRep);
  await reassignRecords(formerRep, targetRep);

  const result = await admin.submitItem(
    buildUpdateItem('leads', lead, { ownerId: null }, { createdAt: EARLIEST_INSTANT }),
  );

  expect(result).toMatchObject({ status: 'conflict', record: { ownerId: targetRep.member.id } });
});

test.each([
  ['may not edit leads', () => addMemberClient(admin, 'agent')],
  ['belongs to another workspace', () => createAdminClient()],
  ['is the current owner', () => formerRep],
])('moves nothing when the target %s', async (_description, createTarget) => {
  await createLeadFixture(formerRep);

  const error = await readError(postReassignment(formerRep, await createTarget()));

  expect(error).toEqual({ status: 400, code: 'MEMBER_NOT_ASSIGNABLE' });
  expect(await countOpenRecords(formerRep)).toEqual({ leads: 1 });
});

test('refuses an entity that has no owner', async () => {
  const { body } = await postReassignment(formerRep, targetRep, { entities: ['stages'] });

  expect(body.error.details).toMatchObject([{ field: 'entities' }]);
});

test.each([
  [3, 400, [800, 400]],
  [2, 1001, [1001, 1001]],
])(
  'moves %i leads with %i activities each in transactions of %j',
  async (leadCount, activityCount, expectedSizes) => {
    await insertLeads(admin, leadCount, formerRep.member.id);
    await queryWorkspace(
      admin,
      `INSERT INTO activities (workspace_id, id, parent_type, parent_id, parent_owner_id, kind, at)
     SELECT workspace_id, gen_random_uuid(), 'lead', id, owner_id, 'call', now()
     FROM leads, generate_series(1, $activityCount) WHERE workspace_id = $workspaceId`,
      { activityCount },
    );

    await reassignRecords(formerRep, targetRep);

    expect(await listTransactionSizes(admin, 'activities', 'kind', 'call')).toEqual(expectedSizes);
  },
);
