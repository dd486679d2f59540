import { useMemo } from 'react';
import { toServerFilters } from '../../lists/listQuery';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedMatches } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchOpportunityHistory, fetchPipeline } from './api';
import { toMonthParameters } from './closePeriods';
import { summarizePipeline } from './opportunityTotals';

/** The entities from which the server computes pipeline and forecast metrics. */
export const SALES_METRIC_ENTITIES = ['opportunities', 'stages'];

/**
 * While the phone holds every opportunity, `totals` are sums of the rows on screen, so they follow
 * unsent edits. In a larger workspace they come from `serverQuery`.
 */
export function usePipelineTotals(filters, stages) {
  const opportunities = useCachedMatches('opportunities', filters);
  const { coverage } = useEntityCoverage('opportunities');
  const { ownerId, pipelineId, conditions } = toServerFilters('opportunities', filters);
  const parameters = { ownerId, pipelineId, conditions, ...toMonthParameters(filters) };

  const serverQuery = useServerQuery({
    queryKey: ['pipeline', parameters],
    fetchData: (api) => fetchPipeline(api, parameters),
    entities: SALES_METRIC_ENTITIES,
    enabled: coverage === 'partial',
  });
  const cachedTotals = useMemo(
    () => summarizePipeline(opportunities, stages),
    [opportunities, stages],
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

export function useOpportunityHistory(id) {
  return useServerQuery({
    queryKey: ['opportunity-history', id],
    fetchData: (api) => fetchOpportunityHistory(api, id),
    entities: ['opportunities'],
    isPersisted: false,
  });
}
