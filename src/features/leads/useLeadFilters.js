import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useMember } from '../../core/members/hooks';
import { NO_MEMBER } from '../../lists/filters';
import { useCachedRecord } from '../../sync/useRecord';
import { formatDate, getCalendarDateInTimeZone } from '../../utils/dates';
import { haveSameConditions, listActiveFilterNames, normalizeFilters } from './leadFilters';
import { OPEN_LEAD_STATUSES } from './leadStatus';

/** Returns `{ name, label }` for each active filter. */
function useActiveFilters(filters) {
  const { t } = useTranslation('leads');
  const { workspace } = useProfile();
  const owner = useMember(filters.ownerId);
  const captureSource = useCachedRecord('capture-sources', filters.sourceRef);
  const landingPage = useCachedRecord('landing-pages', filters.sourceRef);

  const formatDay = (instant) => formatDate(getCalendarDateInTimeZone(instant, workspace.timeZone));
  const formattersByName = {
    q: (searchText) => searchText,
    status: (status) =>
      haveSameConditions({ status }, { status: OPEN_LEAD_STATUSES })
        ? t('filters.openStatuses')
        : status.map((value) => t(`statuses.${value}`)).join(', '),
    source: (source) => source.map((value) => t(`sources.${value}`)).join(', '),
    sourceRef: () => captureSource?.name ?? landingPage?.title ?? t('filters.unnamedSource'),
    ownerId: (ownerId) =>
      ownerId === NO_MEMBER ? t('unassigned') : (owner?.displayName ?? t('filters.unnamedOwner')),
    minScore: (score) => t('filters.minScoreValue', { score }),
    tag: (tag) => t('filters.tagValue', { tag }),
    createdFrom: (instant) => t('filters.createdFrom', { date: formatDay(instant) }),
    createdBefore: (instant) => t('filters.createdBefore', { date: formatDay(instant) }),
  };

  return listActiveFilterNames(filters).map((name) => ({
    name,
    label: formattersByName[name](filters[name]),
  }));
}

/** Holds the list's filters. New `routeFilters` replace them, also on a list that is open. */
export function useLeadFilters(routeFilters) {
  const [filters, setFilters] = useState(() => normalizeFilters(routeFilters));
  const [appliedRouteFilters, setAppliedRouteFilters] = useState(routeFilters);
  const replaceFilters = (nextFilters) => setFilters(normalizeFilters(nextFilters));
  const updateFilters = useCallback(
    (changes) => setFilters((previous) => normalizeFilters({ ...previous, ...changes })),
    [],
  );

  if (routeFilters !== appliedRouteFilters) {
    setAppliedRouteFilters(routeFilters);
    replaceFilters(routeFilters ?? filters);
  }

  return {
    filters,
    activeFilters: useActiveFilters(filters),
    replaceFilters,
    updateFilters,
    clearFilters: () => replaceFilters({ sort: filters.sort }),
  };
}
