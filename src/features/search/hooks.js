import { useProfile } from '../../api/sessionHooks';
import { useFeatureEntries } from '../../core/featureRegistry';
import { useMemberPreference } from '../../preferences/usePreference';
import { useRecordList } from '../../sync/useRecordList';

const MAX_RECENT_SEARCH_COUNT = 6;

/**
 * Returns a `{ recordType, list }` for each searchable entity that the member may read. Blank
 * `searchText` matches every record.
 */
export function useSearchSections(searchText) {
  const { permissions } = useProfile();
  const recordTypes = useFeatureEntries('recordTypes');

  const listsByEntity = {
    contacts: useRecordList('contacts', { q: searchText, sort: 'name' }),
    leads: useRecordList('leads', { q: searchText }),
    opportunities: useRecordList('opportunities', { q: searchText }),
    tickets: useRecordList('tickets', { q: searchText }),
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
