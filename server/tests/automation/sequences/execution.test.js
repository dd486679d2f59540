import { differenceInHours } from 'date-fns/differenceInHours';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { OutgoingMail } from '../../../src/models/OutgoingMail.js';
import { getQueue } from '../../../src/queues/jobQueue.js';
import {
  findDueSequences,
  SEQUENCE_QUEUE_NAME,
} from '../../../src/services/automation/sequences/sequenceJobs.js';
import { runSequenceBatch } from '../../../src/services/automation/sequences/stepExecution.js';
import { deliverMail } from '../../../src/services/mail/delivery/mailDelivery.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import {
  buildEmailStep,
  createAddressedLead,
  createSequenceFixture,
  endWaits,
  getEnrollment,
  listSubjects,
  runDueSteps,
  runStepsAfterWait,
  startLead,
  submitEnrollment,
  TASK_STEP,
  THREE_EMAIL_STEPS,
  WAIT_STEP,
} from '../../helpers/sequenceFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient({ timeZone: 'UTC' });
});

function listEmailActivities() {
  return admin.getData('/activities', { kind: 'email' });
}

async function listDueSequenceIds() {
  return (await findDueSequences()).map(({ id }) => id);
}

async function pauseWorker() {
  await getQueue(SEQUENCE_QUEUE_NAME).pause();
  onTestFinished(() => getQueue(SEQUENCE_QUEUE_NAME).resume());
}

describe('an email step', () => {
  test('is merged, and has a one-click unsubscribe link', async () => {
    const lead = await startLead(admin, await createSequenceFixture(admin));

    const [mail] = mailRecorder.listMails(lead.email);
    expect(mail.text).toMatch(/^Hi Priya, this is about First\.[^]*\/public\/unsubscribe\//);
    expect(mail.headerLines['list-unsubscribe-post']).toContain('One-Click');
  });

  test.each([
    ['', 'Re: First'],
    ['Second', 'Second'],
  ])('with the subject "%s" continues the thread as "%s"', async (subject, expectedSubject) => {
    const steps = [buildEmailStep('First'), buildEmailStep(subject)];

    const lead = await startLead(admin, await createSequenceFixture(admin, { steps }));

    const [firstMail, secondMail] = mailRecorder.listMails(lead.email);
    expect(secondMail.subject).toBe(expectedSubject);
    expect(secondMail.headerLines['in-reply-to']).toContain(firstMail.messageId);
  });

  test('comes from whoever owns the lead at that time', async () => {
    const sequence = await createSequenceFixture(admin);
    const { member: firstOwner } = await addMemberClient(admin, 'rep', 'Rosa');
    const { member: secondOwner } = await addMemberClient(admin, 'rep', 'Jonas');
    const lead = await startLead(admin, sequence, { ownerId: firstOwner.id });

    await admin.updateRecord('leads', lead, { ownerId: secondOwner.id });
    await runStepsAfterWait(admin, sequence);

    expect(mailRecorder.listMails(lead.email).map(({ from }) => from.name)).toEqual([
      `Rosa at ${admin.workspace.name}`,
      `Jonas at ${admin.workspace.name}`,
    ]);
  });

  test('comes from the enrolling member once the owner is deactivated', async () => {
    const sequence = await createSequenceFixture(admin);
    const { member } = await addMemberClient(admin, 'rep');
    const lead = await startLead(admin, sequence, { ownerId: member.id });

    await readData(admin.http.patch(`/members/${member.id}`).send({ active: false }));
    await runStepsAfterWait(admin, sequence);

    expect(mailRecorder.listMails(lead.email)[1].from.name).toContain(admin.member.displayName);
  });

  test('comes from the workspace when a marketer enrolls a contact without an owner', async () => {
    const sequence = await createSequenceFixture(admin);
    const marketer = await addMemberClient(admin, 'marketer');
    const contact = await createContactFixture(admin, { email: generateEmail(), ownerId: null });

    await submitEnrollment(marketer, sequence, contact, { parentType: 'contact' });
    await runDueSteps(admin, sequence);

    expect(mailRecorder.listMails(contact.email)[0].from.name).toBe(admin.workspace.name);
  });

  test('is postponed past the daily mail limit', async () => {
    const { mailsPerDay } = settings;
    onTestFinished(() => Object.assign(settings, { mailsPerDay }));
    settings.mailsPerDay = 0;

    const lead = await startLead(admin, await createSequenceFixture(admin));

    expect(await getEnrollment(admin, lead)).toMatchObject({ status: 'active', stepResults: [] });
    expect(await listEmailActivities()).toEqual([]);
  });
});

describe('an email that the relay defers', () => {
  let lead;

  beforeEach(async () => {
    const sequence = await createSequenceFixture(admin);
    lead = await createAddressedLead(admin);
    mailRecorder.refuseRecipient(lead.email, 451, 'Try again later');
    await submitEnrollment(admin, sequence, lead);
    await runSequenceBatch(sequence);

    return () => mailRecorder.acceptRecipient(lead.email);
  });

  test('starts no wait', async () => {
    expect(await getEnrollment(admin, lead)).toMatchObject({
      stepResults: [{ outcome: 'queued' }],
      nextStepAt: null,
    });
  });

  test('is cancelled after its address is suppressed', async () => {
    await admin.createRecord('suppressions', { email: lead.email });
    const mail = await OutgoingMail.findOne({ where: { workspaceId: admin.workspace.id } });

    await deliverMail(mail.id, dependencies.mailTransport);

    expect(await admin.getData(`/activities/${mail.activityId}`)).toMatchObject({
      recipientDeliveries: [{ status: 'failed', reason: 'suppressed' }],
    });
  });
});

test("a task step gives a merged task to the lead's owner", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const sequence = await createSequenceFixture(admin, { steps: [TASK_STEP] });

  await startLead(admin, sequence, { ownerId: rep.member.id });

  expect(await rep.getData('/activities', { kind: 'task' })).toMatchObject([
    { body: 'Call Priya', assigneeId: rep.member.id },
  ]);
});

test('completes after the last step', async () => {
  const sequence = await createSequenceFixture(admin);
  const lead = await startLead(admin, sequence);

  await runStepsAfterWait(admin, sequence);
  await runStepsAfterWait(admin, sequence);

  expect(listSubjects(lead)).toEqual(['First', 'Second', 'Third']);
  expect(await getEnrollment(admin, lead)).toMatchObject({ status: 'completed', stopReason: null });
});

test('sends one email after a long outage, and then waits the whole next wait', async () => {
  const sequence = await createSequenceFixture(admin);
  const lead = await startLead(admin, sequence);

  await runStepsAfterWait(admin, sequence);

  const { nextStepAt, updatedAt } = await getEnrollment(admin, lead);
  expect(listSubjects(lead)).toEqual(['First', 'Second']);
  expect(differenceInHours(nextStepAt, updatedAt)).toBe(48);
});

test('sends one email when several workers run the same job', async () => {
  const sequence = await createSequenceFixture(admin);
  const lead = await startLead(admin, sequence);
  await endWaits(admin);

  await Promise.all([sequence, sequence, sequence].map(runSequenceBatch));
  await runDueSteps(admin, sequence);

  expect(listSubjects(lead)).toEqual(['First', 'Second']);
});

test('repeats nothing after an edit that inserts earlier steps and omits the ids', async () => {
  const sequence = await createSequenceFixture(admin);
  const lead = await startLead(admin, sequence);

  const steps = [buildEmailStep('Inserted'), { type: 'wait', days: 1 }, ...THREE_EMAIL_STEPS];
  await admin.updateRecord('sequences', sequence, { steps });
  await runStepsAfterWait(admin, sequence);

  expect(listSubjects(lead)).toEqual(['First', 'Second']);
});

test('lists a sequence for the sweep only once a wait has ended', async () => {
  await pauseWorker();
  const sequence = await createSequenceFixture(admin, { steps: [WAIT_STEP, TASK_STEP] });
  await startLead(admin, sequence);
  expect(await listDueSequenceIds()).not.toContain(sequence.id);

  await endWaits(admin);

  expect(await listDueSequenceIds()).toContain(sequence.id);
});

// The window opens only on the weekday that is three days from now.
const CLOSED_WINDOW = {
  intervals: [{ weekday: ((new Date().getUTCDay() + 2) % 7) + 1, start: '09:00', end: '17:00' }],
};

describe.each([
  ['a pause', { enabled: false }, { enabled: true }],
  ['a closed send window', { sendWindow: CLOSED_WINDOW }, { sendWindow: null }],
])('%s', (_description, blockingValues, releasingValues) => {
  let sequence;
  let lead;

  beforeEach(async () => {
    sequence = await createSequenceFixture(admin, blockingValues);
    lead = await createAddressedLead(admin);
    await submitEnrollment(admin, sequence, lead);
  });

  test('runs no step and needs no job', async () => {
    await runSequenceBatch(sequence);

    expect(await listEmailActivities()).toEqual([]);
    expect(await listDueSequenceIds()).not.toContain(sequence.id);
  });

  test('releases one email when it ends', async () => {
    await admin.updateRecord('sequences', sequence, releasingValues);
    await runDueSteps(admin, sequence);

    expect(listSubjects(lead)).toEqual(['First']);
  });
});
