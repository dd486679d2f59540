import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

const LOCALE = 'en-US';

const dateFormatter = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });

/** Prints the two largest units, without the second when it is zero. */
function formatDuration(seconds) {
  const totalMinutes = Math.round(seconds / secondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  if (days > 0) {
    return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return `${minutes} min`;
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
