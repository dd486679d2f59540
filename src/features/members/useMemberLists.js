import { useRecordList } from '../../sync/useRecordList';

/** Returns the record list of each tab of the Members screen. */
export function useMemberLists(searchText) {
  return {
    active: useRecordList('members', { q: searchText, active: true, sort: 'name' }),
    invited: useRecordList('invitations', { q: searchText }),
    deactivated: useRecordList('members', { q: searchText, active: false, sort: 'name' }),
  };
}
