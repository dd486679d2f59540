import { expect } from 'vitest';
import { runSequenceBatch } from '../../src/services/automation/sequences/stepExecution.js';
import { generateEmail } from './accountFixtures.js';
import { createLeadFixture } from './salesFixtures.js';
import { queryWorkspace } from './syncFixtures.js';
import { mailRecorder } from './testServer.js';

export const WAIT_STEP = { type: 'wait', days: 2 };
export const TASK_STEP = { type: 'create_task', body: 'Call {{firstName}}' };

export function buildEmailStep(subject) {
  return { type: 'send_email', subject, body: `Hi {{firstName}}, this is about ${subject}.` };
}

export const THREE_EMAIL_STEPS = [
  buildEmailStep('First'),
  WAIT_STEP,
  buildEmailStep('Second'),
  WAIT_STEP,
  buildEmailStep('Third'),
];

export function createSequenceFixture(client, values) {
  const defaults = { name: 'After a demo request', steps: THREE_EMAIL_STEPS };
  return client.createRecord('sequences', { ...defaults, ...values });
}

export function createAddressedLead(client, values) {
  return createLeadFixture(client, { firstName: 'Priya', email: generateEmail(), ...values });
}

export function submitEnrollment(client, sequence, person, values) {
  return client.submitCreate('sequence-enrollments', {
    sequenceId: sequence.id,
    parentType: 'lead',
    parentId: person.id,
    ...values,
  });
}

/** Acts as a second worker until no step is due and no email of a step is queued. */
export async function runDueSteps(client, sequence) {
  async function listUnfinishedEnrollments() {
    await runSequenceBatch(sequence);
    return queryWorkspace(
      client,
      `SELECT id FROM sequence_enrollments
       WHERE workspace_id = $workspaceId AND status = 'active'
         AND (next_step_at IS NULL OR next_step_at < now() + interval '1 second')`,
    );
  }
  await expect.poll(listUnfinishedEnrollments).toEqual([]);
}

export async function endWaits(client) {
  await queryWorkspace(
    client,
    `UPDATE sequence_enrollments SET next_step_at = next_step_at - interval '60 days'
     WHERE workspace_id = $workspaceId`,
  );
}

export async function runStepsAfterWait(client, sequence) {
  await endWaits(client);
  await runDueSteps(client, sequence);
}

/** Enrolls a new lead, and returns it after the steps before the first wait. */
export async function startLead(client, sequence, leadValues) {
  const lead = await createAddressedLead(client, leadValues);
  expect((await submitEnrollment(client, sequence, lead)).error).toBeUndefined();
  await runDueSteps(client, sequence);
  return lead;
}

export async function getEnrollment(client, person) {
  const [enrollment] = await client.getData('/sequence-enrollments', { parentId: person.id });
  return enrollment;
}

export function listSubjects({ email }) {
  return mailRecorder.listMails(email).map(({ subject }) => subject);
}
