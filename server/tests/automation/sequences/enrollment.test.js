import { beforeEach, describe, expect, test } from 'vitest';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import {
  buildEmailStep,
  createAddressedLead,
  createSequenceFixture,
  submitEnrollment,
  TASK_STEP,
  WAIT_STEP,
} from '../../helpers/sequenceFixtures.js';
import { pullChanges, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;
let sequence;

beforeEach(async () => {
  admin = await createAdminClient();
  sequence = await createSequenceFixture(admin, { steps: [WAIT_STEP, buildEmailStep('First')] });
});

async function createStoppedLead() {
  const lead = await createAddressedLead(admin);
  const { record } = await submitEnrollment(admin, sequence, lead);
  await admin.updateRecord('sequence-enrollments', record, { status: 'stopped' });
  return lead;
}

test.each([
  [{ steps: [buildEmailStep('')] }, 'steps.0.subject'],
  [{ steps: [{ type: 'create_task', body: ' ' }] }, 'steps.0.body'],
  [{ steps: [{ type: 'create_task', body: 'Call {{nickname}}' }] }, 'steps.0.body'],
  [{ steps: [{ type: 'wait' }] }, 'steps.0.days'],
  [
    { sendWindow: { intervals: [{ weekday: 1, start: '17:00', end: '09:00' }] } },
    'sendWindow.intervals',
  ],
])('rejects the sequence values %j at %s', async (changes, field) => {
  const { error } = await admin.submitUpdate('sequences', sequence, changes);

  expect(error.details).toMatchObject([{ field }]);
});

test.each([
  [{ email: null }, 'RECIPIENT_EMAIL_MISSING'],
  [{ status: 'disqualified', disqualifyReason: 'No need' }, 'LEAD_CLOSED'],
])('refuses a lead with %j as %s', async (values, expectedCode) => {
  const lead = await createAddressedLead(admin, values);

  expect((await submitEnrollment(admin, sequence, lead)).error.code).toBe(expectedCode);
});

test('refuses a suppressed address', async () => {
  const lead = await createAddressedLead(admin);
  await admin.createRecord('suppressions', { email: lead.email.toUpperCase() });

  expect((await submitEnrollment(admin, sequence, lead)).error.code).toBe('RECIPIENT_SUPPRESSED');
});

test('enrolls a lead without an address in a sequence without emails', async () => {
  const taskSequence = await createSequenceFixture(admin, { steps: [WAIT_STEP, TASK_STEP] });
  const lead = await createAddressedLead(admin, { email: null });

  expect((await submitEnrollment(admin, taskSequence, lead)).record.status).toBe('active');
});

describe('enrolling twice', () => {
  test('at the same time creates one enrollment', async () => {
    const lead = await createAddressedLead(admin);

    await Promise.all(
      [1, 2].map(() => submitEnrollment(admin, sequence, lead, { allowsRepeat: true })),
    );

    expect(await admin.getData('/sequence-enrollments')).toHaveLength(1);
  });

  test("is refused for a contact with an enrolled lead's address", async () => {
    const lead = await createAddressedLead(admin);
    const contact = await createContactFixture(admin, { email: lead.email });
    await submitEnrollment(admin, sequence, lead);

    const { error } = await submitEnrollment(admin, sequence, contact, { parentType: 'contact' });

    expect(error.code).toBe('ALREADY_ENROLLED');
  });

  test.each([
    [false, 'rejected'],
    [true, 'applied'],
  ])('after the end, with allowsRepeat %s, is %s', async (allowsRepeat, expectedStatus) => {
    const lead = await createStoppedLead();

    const { status } = await submitEnrollment(admin, sequence, lead, { allowsRepeat });

    expect(status).toBe(expectedStatus);
  });
});

test("a rep cannot enroll another member's lead", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const lead = await createAddressedLead(admin);

  expect((await submitEnrollment(rep, sequence, lead)).error.status).toBe(404);
});

test("a handover moves the enrollment from the former owner's phone to the new one's", async () => {
  const formerOwner = await addMemberClient(admin, 'rep');
  const newOwner = await addMemberClient(admin, 'rep');
  const lead = await createAddressedLead(formerOwner);
  const { record } = await submitEnrollment(formerOwner, sequence, lead);

  await admin.updateRecord('leads', lead, { ownerId: newOwner.member.id });

  expect((await pullChanges(formerOwner, 'sequence-enrollments')).removedIds).toEqual([record.id]);
  expect((await pullChanges(newOwner, 'sequence-enrollments')).records).toHaveLength(1);
});

test('a bulk job enrolls a selection and counts those that it skips', async () => {
  await createAddressedLead(admin);
  await createAddressedLead(admin, { email: null });
  await createStoppedLead();
  const { http } = await addMemberClient(admin, 'marketer');
  const draft = await readData(http.post('/bulk-jobs').send({ entity: 'leads', filters: {} }));
  const action = { type: 'enroll', values: { sequenceId: sequence.id } };

  await readData(
    http.post(`/bulk-jobs/${draft.id}/start`).send({ name: 'Enroll', action, expectedCount: 3 }),
  );

  await expect
    .poll(() => readData(http.get('/bulk-jobs')))
    .toMatchObject([{ state: 'completed', appliedCount: 1, skippedCount: 2 }]);
});

test('a job deletes the enrollments of a deleted sequence that exceed one batch', async () => {
  const lead = await createAddressedLead(admin);
  await queryWorkspace(
    admin,
    `INSERT INTO sequence_enrollments (workspace_id, id, sequence_id, parent_type, parent_id)
     SELECT $workspaceId, gen_random_uuid(), $sequenceId, 'lead', $leadId
     FROM generate_series(0, $batchSize)`,
    { sequenceId: sequence.id, leadId: lead.id, batchSize: BULK_BATCH_SIZE },
  );

  await admin.submitDelete('sequences', sequence);

  await expect.poll(() => admin.getData('/sequence-enrollments')).toEqual([]);
});

describe('the workflow action', () => {
  function createEnrollWorkflow(trigger) {
    const actions = [{ type: 'enroll', sequenceId: sequence.id }];
    return createWorkflowFixture(admin, { trigger, actions });
  }

  test("enrolls a ticket's contact", async () => {
    await createEnrollWorkflow('ticket_created');

    const ticket = await createTicketFixture(admin, { email: 'priya@example.com' });
    await waitForRuns(admin);

    expect(await admin.getData('/sequence-enrollments')).toMatchObject([
      { parentType: 'contact', parentId: ticket.contactId },
    ]);
  });

  test('enrolls a lead only once', async () => {
    await createEnrollWorkflow('lead_status_changed');
    let lead = await createAddressedLead(admin);

    for (const status of ['contacted', 'qualified']) {
      lead = await admin.updateRecord('leads', lead, { status });
    }

    expect(await waitForRuns(admin)).toMatchObject([
      { steps: [{ status: 'succeeded' }] },
      { steps: [{ skipReason: 'already_enrolled' }] },
    ]);
  });
});
