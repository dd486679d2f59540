import { t } from 'i18next';
import { hasWholeMonths } from './closePeriods';

const CLOSED_STATUSES = ['won', 'lost'];
const PIPELINE_FILTER_NAMES = ['ownerId', 'closeFrom', 'closeTo', 'conditions', 'sort'];

/** Tells whether the tabs and their totals can follow `filters`, such as those of a saved view. */
export function arePipelineFilters(filters) {
  const names = Object.keys(filters);
  return names.every((name) => PIPELINE_FILTER_NAMES.includes(name)) && hasWholeMonths(filters);
}

/**
 * Returns one tab for each stage, then Won and Lost. A tab's `filters` select its rows.
 * @param {import('../../api/schema').components['schemas']['Pipeline']} [totals]
 */
export function listPipelineTabs(stages, totals) {
  const stageTabs = stages.map((stage) => ({
    key: stage.id,
    label: stage.name,
    stage,
    filters: { status: 'open', stageId: stage.id, sort: 'closeDate' },
    total: totals?.stages.find(({ stageId }) => stageId === stage.id),
  }));
  const closedTabs = CLOSED_STATUSES.map((status) => ({
    key: status,
    label: t(`opportunities:statuses.${status}`),
    filters: { status, sort: 'latestCloseDate' },
    total: totals?.[status],
  }));

  return [...stageTabs, ...closedTabs].map((tab) => ({ ...tab, count: tab.total?.count }));
}
