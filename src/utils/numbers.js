import { getNumberFormatter } from './intlFormatters';

export const MISSING_VALUE = '—';

export function formatNumber(value) {
  return getNumberFormatter({ maximumFractionDigits: 6 }).format(value);
}

/** @param {number | null} rate From 0 to 1; null means that there is no data. */
export function formatRate(rate) {
  return rate == null
    ? MISSING_VALUE
    : getNumberFormatter({ style: 'percent', maximumFractionDigits: 1 }).format(rate);
}

export function getDecimalSeparator(locale) {
  return getNumberFormatter({}, locale).format(1.5).includes(',') ? ',' : '.';
}
