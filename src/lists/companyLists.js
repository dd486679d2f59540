import { compareAlphabeticallyBy } from '../utils/comparators';
import { buildSearchMatcher, createSearchTextGetter, getPhoneDigits } from '../utils/search';
import { getCustomFieldText } from './customFieldText';
import { buildMemberFilter } from './filters';

const getCompanyText = createSearchTextGetter([
  'name',
  'domain',
  getPhoneDigits,
  getCustomFieldText,
]);

export const companyList = {
  filters: {
    ownerId: buildMemberFilter('ownerId'),
    q: (searchText) => buildSearchMatcher(searchText, getCompanyText),
  },
  localSorts: { name: compareAlphabeticallyBy('name') },
};
