import { t } from 'i18next';
import { toDate } from '../../utils/dates';
import { getDateFormatter } from '../../utils/intlFormatters';

const MEMBER_SECTION_KEYS = ['assignee', 'callOutcomes', 'owner', 'service', 'target'];
const ORDERED_SECTION_KEYS = ['month', 'priority', 'stage'];

// A longer resolution time is no achievement, so agents rank by their number of tickets.
const RANK_KEYS_BY_SECTION = { assignee: ['resolvedCount'], priority: ['resolvedCount'] };

export function hasMemberRows(section) {
  return MEMBER_SECTION_KEYS.includes(section.key);
}

/**
 * Gives each row the `fraction` of its bar, and a `rank` unless the rows have a natural order or
 * all score zero.
 */
export function rankRows({ key, chart, rows }) {
  const chartKeys = chart.type === 'stacked' ? chart.keys : chart.keys.slice(0, 1);
  const getScore = ({ values }) =>
    (RANK_KEYS_BY_SECTION[key] ?? chartKeys).reduce(
      (sum, metricKey) => sum + Number(values[metricKey]),
      0,
    );
  const scores = rows.map(getScore).sort((first, second) => second - first);
  const fullScore = key === 'target' ? 1 : scores[0] || 1;
  const scaledRows = rows.map((row) => ({ ...row, fraction: getScore(row) / fullScore }));

  if (ORDERED_SECTION_KEYS.includes(key) || scores.every((score) => score === 0)) {
    return scaledRows;
  }
  return scaledRows
    .map((row) => ({ ...row, rank: scores.indexOf(getScore(row)) + 1 }))
    .sort((first, second) => first.rank - second.rank);
}

export function getRowLabel(section, row) {
  switch (section.key) {
    case 'month':
      return getDateFormatter({ month: 'long', year: 'numeric' }).format(toDate(row.key));
    case 'source':
      return t(`leads:sources.${row.key}`);
    case 'priority':
      return t(`tickets:priorities.${row.key}`);
    case 'owner':
    case 'callOutcomes':
    case 'assignee':
      return row.key === 'none' ? t('unassigned') : row.label;
    default:
      return row.label;
  }
}
