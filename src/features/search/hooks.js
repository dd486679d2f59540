import { useMemberPreference } from '../../preferences/usePreference';

const MAX_RECENT_SEARCH_COUNT = 6;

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
