import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';
import { formatFullDate, toCalendarDate, toDate } from '../../utils/dates';
import { getPeriodRange } from '../opportunities/closePeriods';

/** @typedef {{ name: string, from?: string, to?: string }} Period The dates are inclusive. */

export const DEFAULT_PERIOD_NAME = 'last90Days';

const DAY_COUNT_BY_PERIOD_NAME = { last30Days: 30, last90Days: 90, last365Days: 365 };
const CALENDAR_PERIOD_NAMES = ['thisMonth', 'lastMonth', 'thisQuarter', 'thisYear'];

export const PERIOD_NAMES = [
  ...Object.keys(DAY_COUNT_BY_PERIOD_NAME),
  ...CALENDAR_PERIOD_NAMES,
  'allTime',
  'custom',
];

/** @returns {Period} */
export function buildPeriod(name, today) {
  if (name in DAY_COUNT_BY_PERIOD_NAME) {
    const firstDay = subDays(toDate(today), DAY_COUNT_BY_PERIOD_NAME[name] - 1);
    return { name, from: toCalendarDate(firstDay), to: today };
  }
  if (CALENDAR_PERIOD_NAMES.includes(name)) {
    const { closeFrom, closeTo } = getPeriodRange(name, today);
    return { name, from: closeFrom, to: closeTo };
  }
  return { name };
}

export function formatPeriodDates({ from, to }) {
  return from
    ? t('reports:dateRange', { from: formatFullDate(from), to: formatFullDate(to) })
    : t('reports:periods.allTime');
}
