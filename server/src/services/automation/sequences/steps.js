import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { normalizeValues } from '../../core/records/normalization.js';
import { assertMergeFieldsKnown, SEQUENCE_MERGE_FIELDS } from '../../mail/templates/mergeFields.js';

export const SENT_EMAIL_OUTCOMES = ['sent', 'replied', 'bounced', 'unsubscribed'];

const CONTENT_FIELDS_BY_STEP_TYPE = {
  send_email: ['subject', 'body'],
  wait: ['days'],
  create_task: ['body'],
};

/** Ways to recognize a stored step of the same type, from the most to the least certain. */
const STEP_MATCHERS = [
  (step, stored) =>
    CONTENT_FIELDS_BY_STEP_TYPE[step.type].every((field) => step[field] === stored[field]),
  (step, stored) => step.body === stored.body,
  (step, stored) => step.subject === stored.subject,
  () => true,
];

export function isEmailStep(step) {
  return step.type === 'send_email';
}

/** Enrollments record their progress by step id, so an edited step must keep its id. */
export function assignStepIds(steps, storedSteps) {
  const ids = steps.map((step) => step.id);

  for (const matchesStep of STEP_MATCHERS) {
    for (const [index, step] of steps.entries()) {
      ids[index] ??= storedSteps.find(
        (stored) =>
          stored.type === step.type && !ids.includes(stored.id) && matchesStep(step, stored),
      )?.id;
    }
  }
  return steps.map((step, index) => ({ ...step, id: ids[index] ?? randomUUID() }));
}

function assertStepValid(step, index, steps) {
  const path = `steps.${index}`;
  const { id, type, subject = '', body } = step;

  if (steps.findIndex((other) => other.id === id) !== index) {
    const message = `${path}.id must be unique, received "${id}"`;
    throw new ValidationError('VALIDATION_FAILED', `${path}.id`, message);
  }
  if (type === 'wait') {
    return;
  }
  if (!body) {
    throw new ValidationError('BODY_REQUIRED', `${path}.body`, `${path}.body must not be blank`);
  }
  if (!subject && index === steps.findIndex(isEmailStep)) {
    const message = `${path}.subject must not be blank in the first email`;
    throw new ValidationError('SUBJECT_REQUIRED', `${path}.subject`, message);
  }
  assertMergeFieldsKnown(
    { [`${path}.subject`]: subject, [`${path}.body`]: body },
    SEQUENCE_MERGE_FIELDS,
  );
}

/** Returns the validated steps, each with an id. */
export function normalizeSteps(inputSteps, storedSteps = []) {
  const trimmedSteps = inputSteps.map((step) =>
    normalizeValues(pick(step, ['id', 'type', ...CONTENT_FIELDS_BY_STEP_TYPE[step.type]])),
  );
  const steps = assignStepIds(trimmedSteps, storedSteps);
  steps.forEach(assertStepValid);
  return steps;
}

/**
 * Continues after the most recently executed step that still exists. An email or task that was moved
 * there is not repeated. A wait is, because skipping it would send two emails at once.
 */
export function findNextStep(steps, stepResults) {
  const stepIds = steps.map((step) => step.id);
  const executedIds = stepResults.map((result) => result.stepId);
  const currentIndex = stepIds.indexOf(executedIds.findLast((id) => stepIds.includes(id)));

  return steps
    .slice(currentIndex + 1)
    .find((step) => step.type === 'wait' || !executedIds.includes(step.id));
}
