import { t } from 'i18next';
import { formatNumber, formatRate } from './numbers';

function describeDifference(difference, amount) {
  if (difference === 0) {
    return t('change.none');
  }
  return t(difference > 0 ? 'change.up' : 'change.down', { amount });
}

/** "Up 12%" or "Down 3%". Undefined when there is no earlier value to divide by. */
export function describeChange(previousValue, value) {
  if (!Number(previousValue) || value == null) {
    return undefined;
  }
  const rate = (value - previousValue) / previousValue;
  return describeDifference(rate, formatRate(Math.abs(rate)));
}

/** "Up 4 pts", for two rates from 0 to 1. */
export function describeRateChange(previousRate, rate) {
  if (previousRate == null || rate == null) {
    return undefined;
  }
  const points = Math.round((rate - previousRate) * 1000) / 10;
  return describeDifference(points, t('change.points', { points: formatNumber(Math.abs(points)) }));
}
