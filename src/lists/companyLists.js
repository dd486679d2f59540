import { compareAlphabeticallyBy, compareNewestFirst } from '../utils/comparators';
import { buildSearchMatcher, createSearchTextGetter, getPhoneDigits } from '../utils/search';
import { buildConditionsMatcher } from './conditions';
import { getCustomFieldText } from './customFieldText';
import { buildEqualityFilters, buildMemberFilter } from './filters';

const getCompanyText = createSearchTextGetter([
  'name',
  'domain',
  getPhoneDigits,
  getCustomFieldText,
]);

export const companyList = {
  filters: {
    ...buildEqualityFilters('importId'),
    conditions: buildConditionsMatcher,
    ownerId: buildMemberFilter('ownerId'),
    q: (searchText) => buildSearchMatcher(searchText, getCompanyText),
  },
  sorts: { name: compareAlphabeticallyBy('name'), newest: compareNewestFirst },
};
