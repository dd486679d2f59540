import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, mixed, object } from 'yup';
import { getRequiredMessage } from '../../api/validation';
import { formatTime } from '../../utils/dates';

// The form edits periods: intervals that share their times, with the list of their weekdays.

export const DEFAULT_PERIOD = { weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

const HALF_HOURS_IN_DAY = 48;

/** @param {string} time From "00:00" to "24:00". */
export function formatClockTime(time) {
  return time === '24:00'
    ? t('tickets:hours.midnight')
    : formatTime(new Date(2000, 0, 1, ...time.split(':').map(Number)).toISOString());
}

/** Lists each half hour from "00:00" to "24:00". */
export function listTimeOptions() {
  return Array.from({ length: HALF_HOURS_IN_DAY + 1 }, (_element, index) => {
    const value = [Math.floor(index / 2), (index % 2) * 30]
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
    return { value, label: formatClockTime(value) };
  });
}

export function toFormValues(businessHours) {
  const periodsByTimes = new Map();
  for (const { weekday, start, end } of businessHours?.intervals ?? []) {
    const weekdays = periodsByTimes.get(start + end)?.weekdays ?? [];
    periodsByTimes.set(start + end, { weekdays: [...weekdays, weekday], start, end });
  }

  return {
    isEnabled: Boolean(businessHours),
    periods: businessHours ? [...periodsByTimes.values()] : [DEFAULT_PERIOD],
    holidays: (businessHours?.holidays ?? []).map((date) => ({ date })),
  };
}

export function toBusinessHours({ isEnabled, periods, holidays }) {
  if (!isEnabled) {
    return null;
  }
  return {
    intervals: periods.flatMap(({ weekdays, start, end }) =>
      weekdays.map((weekday) => ({ weekday, start, end })),
    ),
    holidays: [...new Set(holidays.flatMap(({ date }) => date ?? []))].sort(),
  };
}

/** Returns the `{ path, message }` of the first invalid period, or undefined. */
export function findPeriodError(periods) {
  for (const [index, { weekdays, start, end }] of periods.entries()) {
    const overlapsPeriod = (other) =>
      other.start < end &&
      start < other.end &&
      other.weekdays.some((day) => weekdays.includes(day));

    if (weekdays.length === 0) {
      return { path: `periods[${index}].weekdays`, message: getRequiredMessage() };
    }
    if (end <= start) {
      return { path: `periods[${index}].end`, message: t('tickets:hours.reversed') };
    }
    if (periods.slice(0, index).some(overlapsPeriod)) {
      return { path: `periods[${index}].start`, message: t('tickets:hours.overlapping') };
    }
  }
  return undefined;
}

export const businessHoursSchema = object({
  isEnabled: mixed(),
  periods: array().test('periods', (periods, { parent, createError }) => {
    const error = parent.isEnabled && findPeriodError(periods);
    return error ? createError(error) : true;
  }),
});

export const businessHoursResolver = yupResolver(businessHoursSchema);
