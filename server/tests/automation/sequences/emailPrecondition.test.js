import { beforeEach, describe, expect, test } from 'vitest';
import { sendInboundMail } from '../../../dev/mail/inboundSender.js';
import { runSequenceBatch } from '../../../src/services/automation/sequences/stepExecution.js';
import { buildMailboxAddress } from '../../../src/services/mail/mailboxes/mailboxes.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  deliverAutomaticMail,
  pauseAutomaticMail,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import {
  createAddressedLead,
  createSequenceFixture,
  getEnrollment,
  listSubjects,
  runDueSteps,
  submitEnrollment,
} from '../../helpers/sequenceFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { listNotificationKinds } from '../../helpers/ticketFixtures.js';

let admin;
let sequence;
let lead;

beforeEach(async () => {
  admin = await createAdminClient();
  sequence = await createSequenceFixture(admin);
  lead = await createAddressedLead(admin, { otherEmails: [generateEmail()] });
  await pauseAutomaticMail();
  await submitEnrollment(admin, sequence, lead);
  await runSequenceBatch(sequence);
});

async function receiveReply() {
  const to = buildMailboxAddress(admin.workspace, 'replies');
  await sendInboundMail({ from: lead.email, to, subject: 'A question', text: 'Call me.' });
  await expect.poll(() => getEnrollment(admin, lead)).toHaveProperty('stopReason', 'replied');
}

async function stopEnrollment() {
  const enrollment = await getEnrollment(admin, lead);
  await admin.updateRecord('sequence-enrollments', enrollment, { status: 'stopped' });
}

async function suppressContactAddress() {
  const email = generateEmail();
  await createContactFixture(admin, { email: lead.email, otherEmails: [email] });
  await admin.createRecord('suppressions', { email });
}

async function getStepEmail() {
  const emails = await admin.getData('/activities', { kind: 'email' });
  return emails.find(({ direction }) => direction === 'out');
}

async function retryStepEmail() {
  await readData(admin.http.post(`/messages/${(await getStepEmail()).id}/retry`));
  await waitForMailJobs(admin);
}

test.each([
  ['the person replies', receiveReply, 'cancelled'],
  ['the enrollment is stopped', stopEnrollment, 'cancelled'],
  ['the sequence is deleted', () => admin.submitDelete('sequences', sequence), 'cancelled'],
  [
    "the person's other address opts out",
    () => admin.createRecord('suppressions', { email: lead.otherEmails[0] }),
    'suppressed',
  ],
  ['the contact with the same address opts out', suppressContactAddress, 'suppressed'],
])('a queued email does not leave after %s', async (_description, applyChange, reason) => {
  await applyChange();

  await deliverAutomaticMail(admin);

  expect(listSubjects(lead)).toEqual([]);
  expect((await getStepEmail()).recipientDeliveries).toMatchObject([{ status: 'failed', reason }]);
});

describe.each([
  ['a stopped enrollment', stopEnrollment],
  ['an opt-out', suppressContactAddress],
])('an email that %s cancelled', (_description, applyChange) => {
  beforeEach(async () => {
    await applyChange();
    await deliverAutomaticMail(admin);
  });

  test('notifies nobody and counts in no result', async () => {
    expect(await listNotificationKinds(admin)).not.toContain('email_failed');
    expect(await admin.getData(`/sequences/${sequence.id}/results`)).toHaveProperty(
      'stepCounts',
      [],
    );
  });

  test('cannot be retried', async () => {
    const message = await getStepEmail();

    await retryStepEmail();

    expect(listSubjects(lead)).toEqual([]);
    expect(await getStepEmail()).toEqual(message);
  });
});

test("an opt-out of the contact with the same address stops the lead's enrollment", async () => {
  await suppressContactAddress();

  await deliverAutomaticMail(admin);

  expect(await getEnrollment(admin, lead)).toHaveProperty('stopReason', 'unsubscribed');
});

test('a bounced email that was retried unchanged leaves after its address is corrected', async () => {
  mailRecorder.refuseRecipient(lead.email, 550, '5.1.1 User unknown');
  await deliverAutomaticMail(admin);
  await retryStepEmail();
  const correctedLead = await admin.updateRecord('leads', lead, { email: generateEmail() });

  await retryStepEmail();

  expect(listSubjects(correctedLead)).toEqual(['First']);
});

test("a member's retry of a failed email leaves, although the failure stopped the enrollment", async () => {
  mailRecorder.refuseRecipient(lead.email, 552, '5.2.2 Mailbox full');
  await deliverAutomaticMail(admin);
  mailRecorder.acceptRecipient(lead.email);

  await retryStepEmail();

  expect(listSubjects(lead)).toEqual(['First']);
});

test('a queued email waits while the sequence is paused, and then leaves once', async () => {
  const pausedSequence = await admin.updateRecord('sequences', sequence, { enabled: false });
  await deliverAutomaticMail(admin);
  const subjectsWhilePaused = listSubjects(lead);

  await admin.updateRecord('sequences', pausedSequence, { enabled: true });
  await runDueSteps(admin, sequence);

  expect([subjectsWhilePaused, listSubjects(lead)]).toEqual([[], ['First']]);
});

test('a queued email goes to the address that replaced its own', async () => {
  const changedLead = await admin.updateRecord('leads', lead, { email: generateEmail() });

  await deliverAutomaticMail(admin);
  await runDueSteps(admin, sequence);

  expect([listSubjects(lead), listSubjects(changedLead)]).toEqual([[], ['First']]);
});
