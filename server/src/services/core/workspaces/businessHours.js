import { TZDate } from '@date-fns/tz';
import { millisecondsInDay, minutesInHour } from 'date-fns/constants';
import { sortBy, sumBy } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';

// Bounds the number of days that a due time can be away.
const MIN_WEEKLY_MINUTES = 60;

function parseMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

function getIntervalMinutes({ start, end }) {
  return parseMinuteOfDay(end) - parseMinuteOfDay(start);
}

export function assertBusinessHours({ intervals }, field = 'businessHours.intervals') {
  const sortedIntervals = sortBy(intervals, ['weekday', 'start']);
  const invalidInterval = sortedIntervals.find(({ weekday, start, end }, index) => {
    const previous = sortedIntervals[index - 1];
    return end <= start || (previous?.weekday === weekday && start < previous.end);
  });
  if (invalidInterval) {
    const message = `${field} must end after their start and not overlap, received ${JSON.stringify(invalidInterval)}`;
    throw new ValidationError('VALIDATION_FAILED', field, message);
  }

  const weeklyMinutes = sumBy(intervals, getIntervalMinutes);
  if (weeklyMinutes < MIN_WEEKLY_MINUTES) {
    const message = `${field} must total at least ${MIN_WEEKLY_MINUTES} minutes, received ${weeklyMinutes}`;
    throw new ValidationError('VALIDATION_FAILED', field, message);
  }
}

/** @param {Date} day Midnight UTC of a calendar date. */
function listDayPeriods({ businessHours: { intervals, holidays = [] }, timeZone }, day) {
  if (holidays.includes(day.toISOString().slice(0, 'YYYY-MM-DD'.length))) {
    return [];
  }

  const dateParts = [day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()];
  const toTimestamp = (time) =>
    new TZDate(...dateParts, ...time.split(':').map(Number), timeZone).getTime();
  const dayIntervals = intervals.filter(({ weekday }) => weekday % 7 === day.getUTCDay());

  return sortBy(dayIntervals, ['start']).map(({ start, end }) => ({
    start: toTimestamp(start),
    end: toTimestamp(end),
  }));
}

/** Yields each open period after `startAt` as epoch milliseconds, without end. */
function* generateOpenPeriods(workspace, startAt) {
  let position = startAt.getTime();
  const localStart = new TZDate(position, workspace.timeZone);
  const firstDay = Date.UTC(localStart.getFullYear(), localStart.getMonth(), localStart.getDate());

  for (let day = firstDay; ; day += millisecondsInDay) {
    for (const period of listDayPeriods(workspace, new Date(day))) {
      const start = Math.max(period.start, position);
      if (period.end > start) {
        yield { start, end: period.end };
        position = period.end;
      }
    }
  }
}

/** Without `workspace.businessHours`, all time counts. */
export function addBusinessTime(workspace, startAt, durationMs) {
  if (!workspace.businessHours) {
    return new Date(startAt.getTime() + durationMs);
  }

  const periods = generateOpenPeriods(workspace, startAt);
  let period = periods.next().value;
  let remainingMs = durationMs;
  while (remainingMs > period.end - period.start) {
    remainingMs -= period.end - period.start;
    period = periods.next().value;
  }
  return new Date(period.start + remainingMs);
}

/** Returns milliseconds, and 0 when `endAt` precedes `startAt`. */
export function measureBusinessTime(workspace, startAt, endAt) {
  if (!workspace.businessHours) {
    return Math.max(endAt - startAt, 0);
  }

  let durationMs = 0;
  for (const { start, end } of generateOpenPeriods(workspace, startAt)) {
    if (start >= endAt) {
      break;
    }
    durationMs += Math.min(end, endAt) - start;
  }
  return durationMs;
}
