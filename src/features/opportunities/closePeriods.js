import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { toCalendarDate, toDate } from '../../utils/dates';

/** @typedef {{ closeFrom?: string, closeTo?: string }} CloseRange Inclusive "YYYY-MM-DD" dates. */

// Every period consists of whole months, because the server keeps its totals by month.
const PERIODS = {
  lastMonth: { getAnchor: startOfMonth, monthOffset: -1, monthCount: 1 },
  thisMonth: { getAnchor: startOfMonth, monthOffset: 0, monthCount: 1 },
  nextMonth: { getAnchor: startOfMonth, monthOffset: 1, monthCount: 1 },
  thisQuarter: { getAnchor: startOfQuarter, monthOffset: 0, monthCount: 3 },
  nextQuarter: { getAnchor: startOfQuarter, monthOffset: 3, monthCount: 3 },
  thisYear: { getAnchor: startOfYear, monthOffset: 0, monthCount: 12 },
  lastSixMonths: { getAnchor: startOfMonth, monthOffset: -5, monthCount: 6 },
  nextSixMonths: { getAnchor: startOfMonth, monthOffset: 0, monthCount: 6 },
  nextTwelveMonths: { getAnchor: startOfMonth, monthOffset: 0, monthCount: 12 },
};

/** @returns {CloseRange} */
export function getPeriodRange(periodName, today) {
  const { getAnchor, monthOffset, monthCount } = PERIODS[periodName];
  const firstDay = addMonths(getAnchor(toDate(today)), monthOffset);
  const lastDay = endOfMonth(addMonths(firstDay, monthCount - 1));
  return { closeFrom: toCalendarDate(firstDay), closeTo: toCalendarDate(lastDay) };
}

/** @param {string} month "YYYY-MM" */
export function getMonthRange(month) {
  return getPeriodRange('thisMonth', `${month}-01`);
}

export function getMonthOfDate(calendarDate) {
  return calendarDate?.slice(0, 'YYYY-MM'.length);
}

/** @param {CloseRange} range */
export function hasWholeMonths(range) {
  return ['closeFrom', 'closeTo'].every(
    (bound) => !range[bound] || range[bound] === getMonthRange(getMonthOfDate(range[bound]))[bound],
  );
}

/** Converts a CloseRange to the `from` and `to` parameters of the server's totals. */
export function toMonthParameters({ closeFrom, closeTo }) {
  return { from: getMonthOfDate(closeFrom), to: getMonthOfDate(closeTo) };
}
