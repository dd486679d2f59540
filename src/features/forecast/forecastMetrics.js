import { toDate } from '../../utils/dates';
import { getDateFormatter } from '../../utils/intlFormatters';

/** @typedef {import('../../api/schema').components['schemas']['Forecast']} Forecast */

/** Lost opportunities count at 0%, so they are not among the opportunities behind a metric. */
export const FORECAST_STATUSES = ['open', 'won'];

/** "January", with the year when it is not this year. */
export function formatForecastMonth(month) {
  const date = toDate(month);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return getDateFormatter({ month: 'long', year }).format(date);
}

export function hasForecastOpportunities({ openCount, wonCount }) {
  return openCount + wonCount > 0;
}

/**
 * Lists each owner's metrics for one month, largest total first.
 * @param {Forecast} forecast
 */
export function listRepMetrics({ repForecasts }, month) {
  return repForecasts
    .flatMap(({ ownerId, ownerName, months }) =>
      months
        .filter((metrics) => metrics.month === month && hasForecastOpportunities(metrics))
        .map((metrics) => ({ ...metrics, ownerId, ownerName })),
    )
    .sort((first, second) => second.totalAmount - first.totalAmount);
}

/** @param {Forecast} forecast */
export function listForecastAmounts(forecast) {
  return [forecast, ...forecast.repForecasts]
    .flatMap(({ months }) => months)
    .flatMap(({ wonAmount, weightedAmount }) => [wonAmount, weightedAmount]);
}
