import { useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useMemberPreference } from '../../preferences/usePreference';
import { useRecordList } from '../../sync/useRecordList';
import { createRecordSearch } from '../../utils/search';
import { useContactList, useRecordOrContactMatcher } from '../contacts/hooks';
import { useFeatureEntries } from '../featureRegistry';
import { buildLeadMatcher } from '../leads/hooks';
import { useOpportunityList } from '../opportunities/hooks';

const MAX_RECENT_SEARCH_COUNT = 6;

const buildTicketMatcher = createRecordSearch(['number', 'subject', 'contactName']);

/**
 * Returns a `{ recordType, list }` for each searchable entity that the member may read. Blank
 * `searchText` matches every record.
 */
export function useSearchSections(searchText) {
  const { permissions } = useProfile();
  const recordTypes = useFeatureEntries('recordTypes');
  const matchesLead = useMemo(() => buildLeadMatcher(searchText), [searchText]);
  const matchesTicket = useRecordOrContactMatcher(
    buildTicketMatcher,
    searchText.replace(/#(?=\d)/g, ''),
  );
  const serverFilters = { q: searchText || undefined };

  const listsByEntity = {
    contacts: useContactList(searchText),
    leads: useRecordList('leads', { matchesRecord: matchesLead, serverFilters }),
    opportunities: useOpportunityList(serverFilters),
    tickets: useRecordList('tickets', { matchesRecord: matchesTicket, serverFilters }),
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
