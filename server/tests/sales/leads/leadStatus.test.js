import { beforeAll, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { listTimelineEvents } from '../../helpers/syncFixtures.js';

let admin;

beforeAll(async () => {
  admin = await createAdminClient();
});

function buildStatusValues(status) {
  return { status, disqualifyReason: status === 'disqualified' ? 'No budget' : null };
}

async function submitTransition(fromStatus, toStatus) {
  const lead = await createLeadFixture(admin, buildStatusValues(fromStatus));
  return admin.submitUpdate('leads', lead, buildStatusValues(toStatus));
}

test.each([
  ['new', 'contacted'],
  ['contacted', 'qualified'],
  ['new', 'disqualified'],
  ['contacted', 'disqualified'],
  ['qualified', 'disqualified'],
])('changes the status from %s to %s', async (fromStatus, toStatus) => {
  const { record } = await submitTransition(fromStatus, toStatus);

  expect(record.status).toBe(toStatus);
});

test.each([
  ['new', 'qualified'],
  ['qualified', 'contacted'],
  ['qualified', 'converted'],
  ['disqualified', 'qualified'],
])('rejects a status change from %s to %s', async (fromStatus, toStatus) => {
  const { error } = await submitTransition(fromStatus, toStatus);

  expect(error.code).toBe('INVALID_STATUS_TRANSITION');
});

test('rejects disqualification without a reason', async () => {
  const lead = await createLeadFixture(admin);

  const { error } = await admin.submitUpdate('leads', lead, { status: 'disqualified' });

  expect(error.code).toBe('REASON_REQUIRED');
});

test('puts the disqualification reason on the timeline', async () => {
  const { record } = await submitTransition('new', 'disqualified');

  expect(await listTimelineEvents(admin, record, 'lead_status_changed')).toMatchObject([
    { body: 'No budget', event: { status: 'disqualified' } },
  ]);
});

test('omits a leftover reason from the event of another status', async () => {
  const lead = await createLeadFixture(admin, { disqualifyReason: 'No budget' });

  await admin.updateRecord('leads', lead, { status: 'contacted' });

  expect(await listTimelineEvents(admin, lead, 'lead_status_changed')).toMatchObject([
    { body: '' },
  ]);
});

test('clears the reason when a lead is reopened', async () => {
  const lead = await createLeadFixture(admin, buildStatusValues('disqualified'));

  const reopenedLead = await admin.updateRecord('leads', lead, { status: 'new' });

  expect(reopenedLead).toMatchObject({ status: 'new', disqualifyReason: null });
});

test.each([
  ['call', 'new', 'contacted'],
  ['call', 'qualified', 'qualified'],
  ['note', 'new', 'new'],
])('logging a %s on a %s lead results in %s', async (kind, status, expectedStatus) => {
  const { id } = await createLeadFixture(admin, { status });

  await admin.createRecord('activities', { parentType: 'lead', parentId: id, kind, body: 'Hello' });

  expect(await admin.getData(`/leads/${id}`)).toHaveProperty('status', expectedStatus);
});
