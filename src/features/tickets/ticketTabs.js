import { t } from 'i18next';
import { TICKET_STATUSES, UNRESOLVED_STATUSES } from './ticketRules';

function sumStatusCounts({ statusCounts }, statuses) {
  return statuses.reduce((sum, status) => sum + statusCounts[status], 0);
}

export function formatStatusCount(counts) {
  const resolvedCount = counts.statusCounts.resolved;
  const unresolvedCount = sumStatusCounts(counts, UNRESOLVED_STATUSES);
  return unresolvedCount === 0 && resolvedCount > 0
    ? t('tickets:list.resolvedCount', { count: resolvedCount })
    : t('tickets:list.unresolvedCount', { count: unresolvedCount });
}

export function formatCountSummary(counts) {
  const { overdueCount } = counts;
  return [
    formatStatusCount(counts),
    overdueCount > 0 && t('tickets:list.overdueCount', { count: overdueCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns what a tab adds to `filters`. A list of unresolved tickets starts with the one due first. */
export function buildTabFilters({ status }, filters) {
  const isUnresolvedOnly = status ? status !== 'resolved' : filters.unresolved || filters.overdue;
  return { status, sort: isUnresolvedOnly ? 'due' : 'newest' };
}

// `counts` is undefined until it has loaded.

export function buildAllStatusesTab(counts) {
  const count = counts && sumStatusCounts(counts, TICKET_STATUSES);
  return { key: 'all', label: t('tickets:list.all'), count };
}

export function listStatusTabs(counts) {
  return TICKET_STATUSES.map((status) => ({
    key: status,
    status,
    label: t(`tickets:statuses.${status}`),
    count: status === 'resolved' ? undefined : counts?.statusCounts[status],
  }));
}
