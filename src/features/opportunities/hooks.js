import { useMemo } from 'react';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { useRecordOrContactMatcher } from '../contacts/hooks';
import { fetchPipeline } from './api';
import { toMonthParameters } from './closePeriods';
import {
  buildOpportunityFilter,
  buildOpportunityMatcher,
  COMPARATOR_BY_SORT,
} from './opportunityFilters';
import { summarizePipeline } from './opportunityTotals';

/** The entities from which the server computes pipeline and forecast figures. */
export const SALES_FIGURE_ENTITIES = ['opportunities', 'stages'];

/** @param {object} filters Query parameters of `GET /opportunities`. */
export function useOpportunityList(filters) {
  const { status, ownerId, stageId, contactId, closeFrom, closeTo, lostReason } = filters;
  const matchesSearch = useRecordOrContactMatcher(buildOpportunityMatcher, filters.q ?? '');

  const matchesRecord = useMemo(() => {
    const matchesFilters = buildOpportunityFilter({
      status,
      ownerId,
      stageId,
      contactId,
      closeFrom,
      closeTo,
      lostReason,
    });
    return (opportunity) => matchesFilters(opportunity) && matchesSearch(opportunity);
  }, [status, ownerId, stageId, contactId, closeFrom, closeTo, lostReason, matchesSearch]);

  return useRecordList('opportunities', {
    matchesRecord,
    compareRecords: COMPARATOR_BY_SORT[filters.sort ?? 'newest'],
    serverFilters: filters,
  });
}

/**
 * While the phone holds every opportunity, `totals` are sums of the rows on screen, so they follow
 * unsent edits. In a larger workspace they come from `serverQuery`.
 */
export function usePipelineTotals({ ownerId, closeFrom, closeTo }, stages) {
  const opportunities = useCachedRecords('opportunities');
  const { coverage } = useEntityCoverage('opportunities');
  const parameters = { ownerId, ...toMonthParameters({ closeFrom, closeTo }) };

  const serverQuery = useServerQuery({
    queryKey: ['pipeline', parameters],
    fetchData: (api) => fetchPipeline(api, parameters),
    entities: SALES_FIGURE_ENTITIES,
    enabled: coverage === 'partial',
  });
  const cachedTotals = useMemo(
    () =>
      summarizePipeline(
        opportunities.filter(buildOpportunityFilter({ ownerId, closeFrom, closeTo })),
        stages,
      ),
    [opportunities, stages, ownerId, closeFrom, closeTo],
  );

  return coverage === 'complete'
    ? { totals: cachedTotals }
    : { totals: serverQuery.data, serverQuery };
}

/** Prefers the cached contact, because an edit of a contact does not resend its opportunities. */
export function useCustomerName({ contactId, contactName, contactCompany }) {
  const contact = useCachedRecord('contacts', contactId);
  return contact ? contact.company || contact.name : contactCompany || contactName;
}
