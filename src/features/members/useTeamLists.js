import { useMemo } from 'react';
import { useRecordList } from '../../sync/useRecordList';
import { createRecordSearch } from '../../utils/search';

const buildPersonMatcher = createRecordSearch(['displayName', 'email']);

function compareByName(first, second) {
  return first.displayName.localeCompare(second.displayName);
}

/** Returns the record list of each tab of the Members screen. */
export function useTeamLists(searchText) {
  const matchers = useMemo(() => {
    const matchesSearch = buildPersonMatcher(searchText);
    return {
      active: (member) => member.active && matchesSearch(member),
      invited: matchesSearch,
      deactivated: (member) => !member.active && matchesSearch(member),
    };
  }, [searchText]);

  return {
    active: useRecordList('members', {
      matchesRecord: matchers.active,
      compareRecords: compareByName,
    }),
    invited: useRecordList('invitations', { matchesRecord: matchers.invited }),
    deactivated: useRecordList('members', {
      matchesRecord: matchers.deactivated,
      compareRecords: compareByName,
    }),
  };
}
