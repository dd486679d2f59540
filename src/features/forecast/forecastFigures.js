import { toDate } from '../../utils/dates';
import { getDateFormatter } from '../../utils/intlFormatters';

/** @typedef {import('../../api/schema').components['schemas']['Forecast']} Forecast */

/** Lost opportunities count at 0%, so they are not among the deals behind a figure. */
export const FORECAST_STATUSES = ['open', 'won'];

/** "January", with the year when it is not this year. */
export function formatForecastMonth(month) {
  const date = toDate(month);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return getDateFormatter({ month: 'long', year }).format(date);
}

export function hasForecastDeals({ openCount, wonCount }) {
  return openCount + wonCount > 0;
}

/**
 * Lists each owner's figures for one month, largest total first.
 * @param {Forecast} forecast
 */
export function listRepFigures({ repForecasts }, month) {
  return repForecasts
    .flatMap(({ ownerId, ownerName, months }) =>
      months
        .filter((figures) => figures.month === month && hasForecastDeals(figures))
        .map((figures) => ({ ...figures, ownerId, ownerName })),
    )
    .sort((first, second) => second.totalAmount - first.totalAmount);
}
