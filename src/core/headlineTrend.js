import { t } from 'i18next';
import { describeChange } from '../utils/changes';

/**
 * Returns the `caption` and `trend` of a HeroPanel's headline.
 * @param {(number | string)[]} [values] Oldest first, ending with the headline's own value.
 * @param {string} captionKey Words the change, such as "change.sinceWeek".
 */
export function describeHeadlineTrend(values = [], captionKey) {
  const trend = values.map(Number);
  const change = describeChange(trend.at(-2), trend.at(-1));
  return { caption: change && t(captionKey, { change }), trend };
}
