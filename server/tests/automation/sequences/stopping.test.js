import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getQueue } from '../../../src/queues/jobQueue.js';
import { runSequenceBatch } from '../../../src/services/automation/sequences/stepExecution.js';
import { MAIL_QUEUE_NAME } from '../../../src/services/mail/outgoing/outgoingMail.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { MULTI_BATCH_ROW_COUNT, pauseBatchTasks } from '../../helpers/batchTaskFixtures.js';
import { buildComplaint, buildDeliveryReport, receiveMail } from '../../helpers/mailFixtures.js';
import { submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { buildConversionItem } from '../../helpers/salesFixtures.js';
import {
  buildEmailStep,
  createAddressedLead,
  createSequenceFixture,
  endWaits,
  getEnrollment,
  listSubjects,
  runStepsAfterWait,
  startLead,
  TASK_STEP,
  WAIT_STEP,
} from '../../helpers/sequenceFixtures.js';
import { listTimelineEvents, queryWorkspace } from '../../helpers/syncFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function getLastMail({ email }) {
  return mailRecorder.listMails(email).at(-1);
}

function receiveReply(lead, values) {
  const { from, subject, messageId } = getLastMail(lead);
  return receiveMail(admin, {
    from: lead.email,
    to: from.address,
    subject: `Re: ${subject}`,
    inReplyTo: messageId,
    ...values,
  });
}

function receiveSupportMail(lead, subject) {
  return receiveMail(admin, { from: lead.email, subject });
}

function postUnsubscribe(lead) {
  const [path] = getLastMail(lead).text.match(/\/public\/unsubscribe\/\S+/);
  return createHttpClient().post(path).type('form').send('List-Unsubscribe=One-Click').expect(200);
}

function receiveBounce(lead, status) {
  return receiveMail(admin, buildDeliveryReport(getLastMail(lead), { status }));
}

function disqualifyLead(lead) {
  return admin.updateRecord('leads', lead, { status: 'disqualified', disqualifyReason: 'No need' });
}

async function removeLead(lead) {
  const enrollment = await getEnrollment(admin, lead);
  await admin.updateRecord('sequence-enrollments', enrollment, { status: 'stopped' });
}

describe('after the first email', () => {
  let sequence;
  let lead;

  beforeEach(async () => {
    sequence = await createSequenceFixture(admin);
    lead = await startLead(admin, sequence, { status: 'qualified' });
  });

  test.each([
    ['a reply', 'replied', () => receiveReply(lead)],
    ["a colleague's reply", 'replied', () => receiveReply(lead, { from: generateEmail() })],
    ['a reply to the support address', 'replied', () => receiveSupportMail(lead, 'Re: First')],
    ['a hard bounce', 'bounced', () => receiveBounce(lead, '5.1.1')],
    ['a full mailbox', 'bounced', () => receiveBounce(lead, '5.2.2')],
    ['an unsubscribe', 'unsubscribed', () => postUnsubscribe(lead)],
    ['a complaint', 'unsubscribed', () => receiveMail(admin, buildComplaint(getLastMail(lead)))],
    ['a conversion', 'converted', () => admin.submitItem(buildConversionItem(lead))],
    ['a disqualification', 'disqualified', () => disqualifyLead(lead)],
    ['a member', 'removed', () => removeLead(lead)],
  ])('%s stops the enrollment as "%s"', async (_description, stopReason, causeStop) => {
    await causeStop();

    expect(await getEnrollment(admin, lead)).toMatchObject({
      status: 'stopped',
      stopReason,
      nextStepAt: null,
    });
    expect(await listTimelineEvents(admin, lead, 'sequence_stopped')).toHaveLength(1);
  });

  test.each([
    [
      'an out-of-office answer',
      () => receiveReply(lead, { headers: { 'Auto-Submitted': 'auto-replied' } }),
    ],
    ['an unrelated support request', () => receiveSupportMail(lead, 'Invoice copy')],
  ])('the sequence continues after %s', async (_description, receiveMessage) => {
    await receiveMessage();

    await runStepsAfterWait(admin, sequence);

    expect(listSubjects(lead)).toEqual(['First', 'Second']);
  });

  test('a removed address stops the enrollment and notifies the enrolling member', async () => {
    await admin.updateRecord('leads', lead, { email: null });

    await runStepsAfterWait(admin, sequence);

    expect((await getEnrollment(admin, lead)).stopReason).toBe('no_email');
    expect(await admin.getData('/notifications', { kind: 'sequence_stopped' })).toHaveLength(1);
  });

  test("a merge continues at the survivor's address", async () => {
    const survivor = await createAddressedLead(admin);

    await submitLeadMerge(admin, survivor, lead);
    await runStepsAfterWait(admin, sequence);

    expect([listSubjects(lead), listSubjects(survivor)]).toEqual([['First'], ['Second']]);
  });

  test('a merge of two enrolled leads continues only the more advanced enrollment', async () => {
    await runStepsAfterWait(admin, sequence);
    const survivor = await startLead(admin, sequence);

    await submitLeadMerge(admin, survivor, lead);
    await runStepsAfterWait(admin, sequence);

    expect(listSubjects(survivor)).toEqual(['First', 'Third']);
  });

  describe('while a job has yet to finish a merge', () => {
    let survivor;

    beforeEach(async () => {
      survivor = await createAddressedLead(admin);
      await queryWorkspace(
        admin,
        `INSERT INTO activities (workspace_id, id, parent_type, parent_id, kind, at)
         SELECT $workspaceId, gen_random_uuid(), 'lead', $id, 'call', now()
         FROM generate_series(1, $rowCount)`,
        { id: lead.id, rowCount: MULTI_BATCH_ROW_COUNT },
      );
      await pauseBatchTasks();
      await submitLeadMerge(admin, survivor, lead);
    });

    test("a due step goes to the survivor's address", async () => {
      await runStepsAfterWait(admin, sequence);

      expect(listSubjects(survivor)).toEqual(['Second']);
    });

    test('the delivery of an email that is still on the duplicate schedules the next step', async () => {
      const mailQueue = getQueue(MAIL_QUEUE_NAME);
      await mailQueue.pause();
      onTestFinished(() => mailQueue.resume());
      await endWaits(admin);
      await runSequenceBatch(sequence);
      const queuedEmails = await queryWorkspace(
        admin,
        `UPDATE activities SET parent_id = $id
         WHERE workspace_id = $workspaceId AND delivery_status = 'queued' RETURNING id`,
        { id: lead.id },
      );

      await mailQueue.resume();

      expect(queuedEmails).toHaveLength(1);
      await expect
        .poll(() => getEnrollment(admin, survivor))
        .toMatchObject({ nextStepAt: expect.any(String) });
    });
  });

  test('deleting the lead deletes its enrollment', async () => {
    await admin.submitDelete('leads', lead);

    expect(await admin.getData('/sequence-enrollments')).toEqual([]);
  });

  test('restoring the deleted lead does not resume its enrollment', async () => {
    await admin.submitDelete('leads', lead);

    await admin.http.post(`/trash/${lead.id}/restore`).expect(200);

    expect((await getEnrollment(admin, lead)).stopReason).toBe('deleted');
  });

  test('restoring the deleted lead omits its enrollment in a deleted sequence', async () => {
    await admin.submitDelete('leads', lead);
    await admin.submitDelete('sequences', sequence);

    await admin.http.post(`/trash/${lead.id}/restore`).expect(200);

    expect(await admin.getData('/sequence-enrollments')).toEqual([]);
  });

  test('deleting the sequence deletes its enrollments and keeps its emails', async () => {
    await admin.submitDelete('sequences', sequence);

    expect(await admin.getData('/sequence-enrollments')).toEqual([]);
    expect(await admin.getData('/activities', { kind: 'email' })).toHaveLength(1);
  });
});

describe('results', () => {
  const DELAYED_EMAIL_STEPS = [WAIT_STEP, buildEmailStep('Only')];

  async function getReplyRate({ id }) {
    return (await admin.getData(`/sequences/${id}/results`)).replyRate;
  }

  test('have no reply rate before an email has left', async () => {
    const sequence = await createSequenceFixture(admin, { steps: DELAYED_EMAIL_STEPS });

    await startLead(admin, sequence);

    expect(await getReplyRate(sequence)).toBeNull();
  });

  test('leave a person who has had no email out of the reply rate', async () => {
    const sequence = await createSequenceFixture(admin, { steps: DELAYED_EMAIL_STEPS });
    const lead = await startLead(admin, sequence);
    await runStepsAfterWait(admin, sequence);
    await receiveReply(lead);

    await startLead(admin, sequence);

    expect(await getReplyRate(sequence)).toBe(1);
  });

  test('count a reply after the last step', async () => {
    const sequence = await createSequenceFixture(admin, { steps: [buildEmailStep('Only')] });

    await receiveReply(await startLead(admin, sequence));

    expect(await admin.getData(`/sequences/${sequence.id}/results`)).toMatchObject({
      completedCount: 1,
      replyRate: 1,
      stepCounts: [{ outcome: 'replied', count: 1 }],
    });
  });

  test("equal the list behind each step's figure", async () => {
    const steps = [buildEmailStep('First'), TASK_STEP, WAIT_STEP];
    const sequence = await createSequenceFixture(admin, { steps });
    await startLead(admin, sequence);
    await startLead(admin, sequence);
    await receiveReply(await startLead(admin, sequence));
    const [task] = await admin.getData('/activities', { kind: 'task' });
    await admin.updateRecord('activities', task, { done: true });

    const { stepCounts } = await admin.getData(`/sequences/${sequence.id}/results`);

    const countsByOutcome = {};
    for (const { stepId, outcome, count } of stepCounts) {
      const query = { stepResult: `${stepId}:${outcome}` };
      const enrollments = await admin.getData('/sequence-enrollments', query);
      countsByOutcome[outcome] = [count, enrollments.length];
    }
    expect(countsByOutcome).toEqual({ sent: [2, 2], replied: [1, 1], open: [2, 2], done: [1, 1] });
  });

  test("count only a rep's own leads", async () => {
    const rep = await addMemberClient(admin, 'rep');
    const sequence = await createSequenceFixture(admin, { steps: [WAIT_STEP] });
    await startLead(admin, sequence);
    await startLead(rep, sequence);

    expect((await rep.getData(`/sequences/${sequence.id}/results`)).activeCount).toBe(1);
  });
});
