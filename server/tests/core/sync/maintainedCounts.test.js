import { beforeAll, expect, test, vi } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';

const JOB_TIMEOUT_MS = 30_000;

let admin;

async function convertNewLead(rep) {
  const lead = await createLeadFixture(rep, { status: 'qualified' });
  const { record } = await rep.submitItem(buildConversionItem(lead));
  return record;
}

/** Inserts, updates, reassigns and deletes leads and opportunities. */
async function runWriteWorkload() {
  const rep = await addMemberClient(admin, 'rep');

  const leadChanges = { status: 'contacted', source: 'social' };
  await rep.updateRecord('leads', await createLeadFixture(rep), leadChanges);
  await admin.updateRecord('leads', await createLeadFixture(rep), { ownerId: null });
  await rep.submitDelete('leads', await createLeadFixture(rep));

  const opportunityChanges = { amount: '0.07', closeDate: '2099-03-01' };
  await rep.updateRecord('opportunities', await convertNewLead(rep), opportunityChanges);
  await rep.updateRecord('opportunities', await convertNewLead(rep), { status: 'won' });
  await rep.submitDelete('opportunities', await convertNewLead(rep));

  await admin.http
    .post(`/members/${rep.member.id}/reassign`)
    .send({ targetMemberId: admin.member.id })
    .expect(202);
}

async function waitForReassignments() {
  const sql = 'SELECT id FROM reassignments WHERE workspace_id = $workspaceId';
  await vi.waitUntil(async () => (await queryWorkspace(admin, sql)).length === 0, JOB_TIMEOUT_MS);
}

beforeAll(async () => {
  admin = await createAdminClient();
  await Promise.all(Array.from({ length: 6 }, runWriteWorkload));
  await waitForReassignments();
});

test('lead_counts equals the grouped leads after concurrent writes', async () => {
  const expectedRows = await queryWorkspace(
    admin,
    `SELECT owner_id, status, source, count(*)::integer AS lead_count
     FROM leads WHERE workspace_id = $workspaceId GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
  );

  const maintainedRows = await queryWorkspace(
    admin,
    `SELECT owner_id, status, source, lead_count
     FROM lead_counts WHERE workspace_id = $workspaceId AND lead_count <> 0 ORDER BY 1, 2, 3`,
  );

  expect(maintainedRows).toEqual(expectedRows);
});

test('opportunity_totals equals the grouped opportunities after concurrent writes', async () => {
  const expectedRows = await queryWorkspace(
    admin,
    `SELECT status, to_char(close_date, 'YYYY-MM') AS close_month, owner_id, stage_id,
       count(*)::integer AS opportunity_count, sum(amount) AS amount
     FROM opportunities WHERE workspace_id = $workspaceId GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4`,
  );

  const maintainedRows = await queryWorkspace(
    admin,
    `SELECT status, close_month, owner_id, stage_id, opportunity_count, amount
     FROM opportunity_totals
     WHERE workspace_id = $workspaceId AND (opportunity_count <> 0 OR amount <> 0)
     ORDER BY 1, 2, 3, 4`,
  );

  expect(maintainedRows).toEqual(expectedRows);
});

test('no row of lead_count_deltas outlives its transaction', async () => {
  const sql = 'SELECT * FROM lead_count_deltas WHERE workspace_id = $workspaceId';

  expect(await queryWorkspace(admin, sql)).toEqual([]);
});
