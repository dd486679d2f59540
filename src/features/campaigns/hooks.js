import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SERVER_QUERY_PREFIX } from '../../sync/serverQueries';
import { useApi } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import {
  countAudience,
  fetchCampaignPreview,
  fetchMarketingDashboard,
  fetchRecipientPage,
} from './api';

/** An undefined `state` lists every campaign. */
export function useCampaignList(state) {
  const matchesRecord = useCallback((campaign) => !state || campaign.state === state, [state]);
  return useRecordList('campaigns', { matchesRecord, serverFilters: { state } });
}

export function useAudience(segment) {
  const segmentJson = useDebouncedValue(JSON.stringify(segment));

  return useServerQuery({
    queryKey: ['campaign-audience', segmentJson],
    fetchData: (api) => countAudience(api, JSON.parse(segmentJson)),
    entities: ['leads', 'suppressions'],
    isPersisted: false,
    placeholderData: keepPreviousData,
  });
}

export function useCampaignPreview(content) {
  return useServerQuery({
    queryKey: ['campaign-preview', content],
    fetchData: (api) => fetchCampaignPreview(api, content),
    isPersisted: false,
  });
}

/** Recipients are not cached on the phone. The result has the shape that RecordList takes. */
export function useRecipientList(campaignId, stat) {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [SERVER_QUERY_PREFIX, 'campaign-recipients', campaignId, stat],
    queryFn: ({ pageParam: cursor }) => fetchRecipientPage(api, campaignId, { stat, cursor }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.meta?.nextCursor,
    meta: { entities: ['campaigns'] },
    gcTime: 0,
  });

  return {
    records: query.data?.pages.flatMap((page) => page.data) ?? [],
    error: query.error,
    isLoading: query.isLoading,
    isPartial: query.isError && query.hasNextPage,
    hasMore: query.hasNextPage && !query.isError,
    refresh: () => query.refetch(),
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}

export function useMarketingDashboard() {
  return useServerQuery({
    queryKey: ['dashboard', 'marketing'],
    fetchData: fetchMarketingDashboard,
    entities: ['campaigns', 'landing-pages'],
  });
}
