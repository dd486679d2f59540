import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

const LOCALE = 'en-US';

const dateFormatter = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });

function formatDuration(seconds) {
  const minutes = Math.round(seconds / secondsInMinute);
  if (minutes < minutesInHour) {
    return `${minutes} min`;
  }

  const hours = Math.floor((minutes % minutesInDay) / minutesInHour);
  if (minutes < minutesInDay) {
    return `${hours} h ${minutes % minutesInHour} min`;
  }
  return `${Math.floor(minutes / minutesInDay)} d ${hours} h`;
}

/** Returns `formatValue(value, format)` for the formats of a report's metrics. */
export function createValueFormatter(currency) {
  const formatFunctions = {
    count: new Intl.NumberFormat(LOCALE).format,
    amount: new Intl.NumberFormat(LOCALE, { style: 'currency', currency }).format,
    rate: new Intl.NumberFormat(LOCALE, { style: 'percent', maximumFractionDigits: 1 }).format,
    duration: formatDuration,
  };
  return (value, format) => (value === null ? '–' : formatFunctions[format](value));
}

export function formatPeriod({ from, to }) {
  const formatDate = (date) => dateFormatter.format(new Date(date));
  if (from && to) {
    return `${formatDate(from)} – ${formatDate(to)}`;
  }
  if (from) {
    return `Since ${formatDate(from)}`;
  }
  return to ? `Through ${formatDate(to)}` : 'All time';
}
