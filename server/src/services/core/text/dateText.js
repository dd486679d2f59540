import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { once, pickBy, range } from 'es-toolkit';

const MONTH_NAME_LOCALES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt'];

// Two-digit years below this are in the 2000s, as on Windows.
const CENTURY_PIVOT = 50;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME_SUFFIX_PATTERN = /(?:T|,?\s(?:at\s)?)\d{1,2}:\d{2}.{0,50}$/i;
const TIME_PATTERN =
  /(?<hours>\d{1,2}):(?<minutes>\d{2})(?::(?<seconds>\d{2})[.\d]*)?\s?(?<period>[ap]\.?m\.?)?\s?(?<utc>Z|UTC|GMT)?(?<offset>[+-]\d{2}(?::?\d{2})?)?/i;
const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4}|\d{2})$/;
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[./-] ?(?<month>\d{1,2}|\p{L}+)[./-] ?(?<day>\d{1,2})\.?$/u,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th|er)?[\s./-]*(?:de |of )?(?<month>\p{L}+)[\s.,/-]*(?:de )?(?<year>\d{4}|\d{2})$/iu,
  /^(?<month>\p{L}+)[\s./-]+(?<day>\d{1,2})(?:st|nd|rd|th)?[\s,/-]+(?<year>\d{4}|\d{2})$/iu,
];

const getMonthNumbersByName = once(() => {
  const formatters = MONTH_NAME_LOCALES.flatMap((locale) =>
    ['long', 'short'].map((month) => new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' })),
  );
  const entries = formatters.flatMap((formatter) =>
    range(12).map((monthIndex) => [
      formatter.format(Date.UTC(2000, monthIndex)).toLowerCase().replace('.', ''),
      monthIndex + 1,
    ]),
  );
  return new Map(entries);
});

function formatDate(date) {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function expandYear(yearText) {
  const year = Number(yearText);
  if (yearText.length > 2) {
    return year;
  }
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Returns "YYYY-MM-DD", or undefined when the calendar has no such day. */
function buildDate({ year, month, day }) {
  const monthNumber = Number(month) || getMonthNumbersByName().get(month.toLowerCase());
  const fullYear = expandYear(year);
  const date = new Date(Date.UTC(fullYear, monthNumber - 1, Number(day)));

  const isValid = date.getUTCMonth() === monthNumber - 1 && fullYear >= 1000 && fullYear < 3000;
  return isValid ? formatDate(date) : undefined;
}

function parseUnambiguousDate(text) {
  if (SERIAL_PATTERN.test(text)) {
    return formatDate(new Date(SPREADSHEET_EPOCH_MS + parseInt(text, 10) * millisecondsInDay));
  }
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(text));
  return pattern && buildDate(pattern.exec(text).groups);
}

/**
 * Returns the "YYYY-MM-DD" date that `text` spells under each date order that fits it:
 * "13/02/2024" gives `{ day_first: '2024-02-13' }`. A time of day is ignored.
 */
export function listDateReadings(text) {
  const dateText = text
    .normalize('NFKC')
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .trim();

  const yearLastMatch = YEAR_LAST_PATTERN.exec(dateText);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    const readings = {
      day_first: buildDate({ year, month: second, day: first }),
      month_first: buildDate({ year, month: first, day: second }),
    };
    return pickBy(readings, Boolean);
  }

  const date = parseUnambiguousDate(dateText);
  return date ? { day_first: date, month_first: date } : {};
}

/**
 * Combines `date`, a reading of `text`, with the time of day in `text`. Without one it takes noon,
 * which is on the same day in nearby time zones.
 * @param {string} defaultTimeZone Applies unless `text` has a UTC offset.
 * @returns {Date}
 */
export function parseInstant(date, text, defaultTimeZone) {
  const time = TIME_PATTERN.exec(text.normalize('NFKC'))?.groups ?? {};
  const { hours = 12, minutes = 0, seconds = 0, period, utc, offset } = time;
  const periodStartHour = /^p/i.test(period) ? 12 : 0;
  const dayHours = period ? (hours % 12) + periodStartHour : hours;

  const [year, month, day] = date.split('-');
  const components = [year, month - 1, day, dayHours, minutes, seconds].map(Number);
  return new Date(new TZDate(...components, offset ?? (utc ? 'UTC' : defaultTimeZone)));
}
