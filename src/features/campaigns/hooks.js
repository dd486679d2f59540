import { keepPreviousData } from '@tanstack/react-query';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { useServerList } from '../../sync/useServerList';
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
  return useRecordList('campaigns', { state });
}

/** Returns the pause that stops the workspace's campaigns, or undefined. */
export function useActivePause() {
  return useCachedRecords('campaign-pauses').find((pause) => !pause.resumedAt);
}

export function useAudience(segment) {
  const segmentJson = useDebouncedValue(JSON.stringify(segment));

  return useServerQuery({
    queryKey: ['campaign-audience', segmentJson],
    fetchData: (api) => countAudience(api, JSON.parse(segmentJson)),
    entities: ['leads', 'contacts', 'suppressions'],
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

export function useRecipientList(campaignId, stat) {
  return useServerList({
    queryKey: ['campaign-recipients', campaignId, stat],
    fetchPage: (api, cursor) => fetchRecipientPage(api, campaignId, { stat, cursor }),
    entities: ['campaigns'],
  });
}

export function useMarketingDashboard() {
  return useServerQuery({
    queryKey: ['dashboard', 'marketing'],
    fetchData: fetchMarketingDashboard,
    entities: ['campaigns', 'landing-pages'],
  });
}
