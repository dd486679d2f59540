import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { getDateFormatter } from './intlFormatters';
import { findSupportedTimeZoneName } from './timeZones';

/** Reads "YYYY-MM-DD" as local midnight, so a calendar date is the same day in every time zone. */
export function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the "YYYY-MM-DD" on which `instant` falls in `timeZone`. */
export function getCalendarDateInTimeZone(instant, timeZone) {
  const formatter = getDateFormatter(
    {
      timeZone: findSupportedTimeZoneName(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    },
    'en-US',
  );
  const [month, day, year] = formatter.format(toDate(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function getTodayInTimeZone(timeZone) {
  return getCalendarDateInTimeZone(Date.now(), timeZone);
}

/** "Jan 22", with the year when it is not this year. */
export function formatDate(value) {
  const date = toDate(value);
  const yearOption = date.getFullYear() === new Date().getFullYear() ? {} : { year: 'numeric' };
  return getDateFormatter({ month: 'short', day: 'numeric', ...yearOption }).format(date);
}

/** "Jan 22, 2027". */
export function formatFullDate(value) {
  return getDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' }).format(
    toDate(value),
  );
}

/** "Friday, January 22". */
export function formatLongDate(value) {
  return getDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' }).format(toDate(value));
}

export function formatTime(value) {
  return getDateFormatter({ hour: 'numeric', minute: '2-digit' }).format(toDate(value));
}

export function formatDateTime(value) {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** Omits the date for an instant of today. */
export function formatInstant(value) {
  return isSameDay(toDate(value), new Date()) ? formatTime(value) : formatDateTime(value);
}

/**
 * @param {string} month "YYYY-MM"
 * @param {'long' | 'short'} [width]
 */
export function formatMonth(month, width = 'long') {
  return getDateFormatter({ month: width }).format(toDate(month));
}

/** "40m", "5h" or "3d". */
export function formatDuration(durationMs) {
  if (durationMs < millisecondsInHour) {
    return t('duration.minutes', {
      count: Math.max(1, Math.floor(durationMs / millisecondsInMinute)),
    });
  }
  if (durationMs < millisecondsInDay) {
    return t('duration.hours', { count: Math.floor(durationMs / millisecondsInHour) });
  }
  return t('duration.days', { count: Math.floor(durationMs / millisecondsInDay) });
}

/** "now" or "5h". */
export function formatAge(value) {
  const ageMs = Date.now() - toDate(value);
  return ageMs < millisecondsInMinute ? t('duration.now') : formatDuration(ageMs);
}

/** "just now" or "5h ago". */
export function formatTimeAgo(value) {
  const ageMs = Date.now() - toDate(value);
  return ageMs < millisecondsInMinute
    ? t('duration.justNow')
    : t('duration.ago', { duration: formatDuration(ageMs) });
}
