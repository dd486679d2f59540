import { compareAlphabeticallyBy, compareNewestFirst } from '../utils/comparators';
import { buildSearchMatcher, createSearchTextGetter } from '../utils/search';
import { buildConditionsMatcher } from './conditions';
import { buildEqualityFilters, buildMemberFilter } from './filters';
import { PERSON_SEARCH_FIELDS } from './personSearch';

const getContactText = createSearchTextGetter(['name', ...PERSON_SEARCH_FIELDS]);
const getCopiedContactText = createSearchTextGetter(['contactName', 'contactCompany']);
const getCompanyName = createSearchTextGetter(['name']);

/** Each term can occur in the contact or in the name of its company. */
function buildContactSearch(searchText, { recordsByEntity }) {
  const companyNamesById = new Map(
    recordsByEntity.companies.map((company) => [company.id, getCompanyName(company)]),
  );
  return buildSearchMatcher(
    searchText,
    (contact) => getContactText(contact) + (companyNamesById.get(contact.companyId) ?? ''),
  );
}

export const contactList = {
  filters: {
    conditions: buildConditionsMatcher,
    ownerId: buildMemberFilter('ownerId'),
    ...buildEqualityFilters('leadId', 'companyId', 'importId'),
    q: buildContactSearch,
  },
  relatedEntitiesByFilter: { q: ['companies'] },
  sorts: { name: compareAlphabeticallyBy('name'), newest: compareNewestFirst },
};

/**
 * Returns a search filter in which each term can occur in the record's `fields` or in its contact.
 * The record's copy of the contact's name can be stale, so it serves only for an uncached contact.
 */
export function createSearchWithContact(fields) {
  const getOwnText = createSearchTextGetter(fields);

  return (searchText, { recordsByEntity }) => {
    const contactsById = new Map(recordsByEntity.contacts.map((contact) => [contact.id, contact]));

    return buildSearchMatcher(searchText, (record) => {
      const contact = contactsById.get(record.contactId);
      return (
        getOwnText(record) + (contact ? getContactText(contact) : getCopiedContactText(record))
      );
    });
  };
}
