import { useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useFeatureEntries } from '../../core/featureRegistry';
import { useMemberPreference } from '../../preferences/usePreference';
import { useRecordList } from '../../sync/useRecordList';
import { useContactList } from '../contacts/hooks';
import { buildLeadMatcher } from '../leads/leadFilters';
import { useOpportunityList } from '../opportunities/hooks';
import { useTicketList } from '../tickets/hooks';

const MAX_RECENT_SEARCH_COUNT = 6;

/**
 * Returns a `{ recordType, list }` for each searchable entity that the member may read. Blank
 * `searchText` matches every record.
 */
export function useSearchSections(searchText) {
  const { permissions } = useProfile();
  const recordTypes = useFeatureEntries('recordTypes');
  const matchesLead = useMemo(() => buildLeadMatcher(searchText), [searchText]);
  const serverFilters = { q: searchText || undefined };

  const listsByEntity = {
    contacts: useContactList(searchText),
    leads: useRecordList('leads', { matchesRecord: matchesLead, serverFilters }),
    opportunities: useOpportunityList(serverFilters),
    tickets: useTicketList(serverFilters),
  };

  return Object.entries(listsByEntity)
    .filter(([entity]) => permissions.includes(`${entity}.read`))
    .flatMap(([entity, list]) =>
      recordTypes
        .filter((recordType) => recordType.entity === entity)
        .map((recordType) => ({ recordType, list })),
    );
}

export function useRecentSearches() {
  const [recentSearches, setRecentSearches] = useMemberPreference('recentSearches', []);

  return {
    recentSearches,
    addRecentSearch: (searchText) =>
      setRecentSearches(
        [...new Set([searchText, ...recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT),
      ),
    clearRecentSearches: () => setRecentSearches(undefined),
  };
}
