import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { previousMonday } from 'date-fns/previousMonday';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { getCalendarDateInTimeZone, toCalendarDate, toDate } from '../../utils/dates';

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;
const UTC_OFFSET_STEP_MS = 15 * millisecondsInMinute;

/** Each returns the first day, and for a period that has ended the day after its last. */
const DAY_GETTER_BY_PERIOD_NAME = {
  sinceMonday: (today) => [previousMonday(today)],
  last30Days: (today) => [subDays(today, 29)],
  thisMonth: (today) => [startOfMonth(today)],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), startOfMonth(today)],
  thisQuarter: (today) => [startOfQuarter(today)],
  lastQuarter: (today) => [startOfQuarter(subMonths(today, 3)), startOfQuarter(today)],
};

export const PERIOD_NAMES = Object.keys(DAY_GETTER_BY_PERIOD_NAME);

/** Tries each UTC offset, because Hermes cannot read a time zone's offset. */
function findDayStart(day, timeZone) {
  const date = toCalendarDate(day);
  let time = Date.parse(`${date}T00:00:00Z`) - MAX_UTC_OFFSET_MS;
  while (getCalendarDateInTimeZone(time, timeZone) < date) {
    time += UTC_OFFSET_STEP_MS;
  }
  return new Date(time).toISOString();
}

/** Returns the instants `since` and `until` of a period, in the workspace's time zone. */
export function getPeriodInstants(periodName, today, timeZone) {
  const days = DAY_GETTER_BY_PERIOD_NAME[periodName](toDate(today));
  const [since, until] = days.map((day) => findDayStart(day, timeZone));
  return { since, until };
}
