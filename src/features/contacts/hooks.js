import { useMemo } from 'react';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { createRecordSearch, getPhoneDigits } from '../../utils/search';
import { compareContactsByName } from './contactOrder';

export const buildContactMatcher = createRecordSearch(['name', 'company', 'email', getPhoneDigits]);

/** Alphabetical while the phone holds every contact; otherwise newest first, as the server pages. */
export function useContactList(searchText) {
  const { coverage } = useEntityCoverage('contacts');
  const matchesFilters = useMemo(() => buildContactMatcher(searchText), [searchText]);

  return useRecordList('contacts', {
    matchesFilters,
    compareRecords: coverage === 'partial' ? undefined : compareContactsByName,
    serverFilters: { q: searchText || undefined },
  });
}

/**
 * Returns a matcher for records with a `contactId`. Each word can occur in the record or in its
 * contact.
 * @param {Function} buildRecordMatcher A result of createRecordSearch.
 */
export function useRecordOrContactMatcher(buildRecordMatcher, searchText) {
  const contacts = useCachedRecords('contacts');

  return useMemo(() => {
    function buildMatcher(text) {
      const matchesRecord = buildRecordMatcher(text);
      const contactIds = new Set(contacts.filter(buildContactMatcher(text)).map(({ id }) => id));
      return (record) => contactIds.has(record.contactId) || matchesRecord(record);
    }

    const wordMatchers = searchText.split(/\s+/).filter(Boolean).map(buildMatcher);
    return (record) => wordMatchers.every((matchesWord) => matchesWord(record));
  }, [buildRecordMatcher, contacts, searchText]);
}
