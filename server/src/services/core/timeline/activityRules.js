import { millisecondsInHour } from 'date-fns/constants';
import { isNil } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';

/** The kinds that have an assignee and are shared work. */
export const PLANNED_KINDS = ['task', 'meeting'];

const MESSAGE_KINDS = ['text', 'whatsapp'];
const UNANSWERED_OUTCOMES = ['no_answer', 'wrong_number'];
const KINDS_WITH_REQUIRED_BODY = ['note', 'task'];
const DEFAULT_MEETING_DURATION_MS = millisecondsInHour;

const KIND_BY_EXCLUSIVE_FIELD = {
  outcome: 'call',
  endsAt: 'meeting',
  location: 'meeting',
  reminderMinutes: 'meeting',
  guests: 'meeting',
};

function assertFieldsMatchKind(activity) {
  for (const [field, kind] of Object.entries(KIND_BY_EXCLUSIVE_FIELD)) {
    const hasValue = !isNil(activity[field]) && activity[field].length !== 0;
    if (hasValue && activity.kind !== kind) {
      const message = `${field} requires kind "${kind}", received "${activity.kind}"`;
      throw new ValidationError('VALIDATION_FAILED', field, message);
    }
  }
}

function assertBodyPresent({ kind, body = '', attachmentIds = [] }) {
  const isFileNote = kind === 'note' && attachmentIds.length > 0;
  if (KINDS_WITH_REQUIRED_BODY.includes(kind) && !isFileNote && body.trim() === '') {
    throw new ValidationError('BODY_REQUIRED', 'body', `body must not be blank for kind "${kind}"`);
  }
}

function assertMeetingTimes({ dueAt, endsAt }) {
  if (!dueAt) {
    throw new ValidationError('VALIDATION_FAILED', 'dueAt', 'dueAt is required for kind "meeting"');
  }
  if (new Date(endsAt) <= new Date(dueAt)) {
    throw new ValidationError('VALIDATION_FAILED', 'endsAt', 'endsAt must be later than dueAt');
  }
}

export function assertActivityValid(activity) {
  assertFieldsMatchKind(activity);
  assertBodyPresent(activity);
  if (activity.kind === 'meeting') {
    assertMeetingTimes(activity);
  }
}

/**
 * Supplies a missing `endsAt`: a new meeting lasts an hour, and one whose start moves past its end
 * keeps its duration.
 * @param {object} [storedActivity] Absent for a new activity.
 */
export function addMeetingEnd(values, storedActivity) {
  const { kind, dueAt, endsAt } = { ...storedActivity, ...values };
  if (kind !== 'meeting' || !dueAt || values.endsAt || new Date(endsAt) > new Date(dueAt)) {
    return values;
  }

  const durationMs = storedActivity
    ? storedActivity.endsAt - storedActivity.dueAt
    : DEFAULT_MEETING_DURATION_MS;
  return { ...values, endsAt: new Date(new Date(dueAt).getTime() + durationMs) };
}

/** A voicemail and a call without an outcome count as contact. */
export function hasReachedPerson({ kind, outcome }) {
  return kind === 'call' ? !UNANSWERED_OUTCOMES.includes(outcome) : MESSAGE_KINDS.includes(kind);
}
