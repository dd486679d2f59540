import { memoize } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';

// Constructing a formatter costs far more than using one.
const getDateFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** Returns the "YYYY-MM-DD" date of `instant` in the workspace's time zone. */
export function getWorkspaceDate(workspace, instant) {
  const parts = getDateFormatter(workspace.timeZone).formatToParts(instant);
  const { year, month, day } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return `${year}-${month}-${day}`;
}

export function getWorkspaceMonth(workspace, instant) {
  return getWorkspaceDate(workspace, instant).slice(0, 'YYYY-MM'.length);
}

/** @param {string} month "YYYY-MM" */
export function addMonthsToMonth(month, monthCount) {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 'YYYY-MM'.length);
}

/** Formats an instant for text that users read, such as "Jan 8, 2027, 2:05 PM". */
export function formatInstant({ timeZone }, instant) {
  return new Date(instant).toLocaleString('en-US', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

export function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** `from` and `to` are both ISO months or both ISO dates. Either can be undefined. */
export function assertPeriodOrdered({ from, to }) {
  if (from > to) {
    throw new ValidationError(
      'INVALID_PERIOD',
      'to',
      `to must be ${from} or later, received ${to}`,
    );
  }
}
