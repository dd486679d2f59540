import { compareAlphabeticallyBy, compareAscendingBy } from '../utils/comparators';
import { createRecordSearch } from '../utils/search';
import { buildBooleanFilter, buildEqualityFilters } from './filters';

const compareByName = compareAscendingBy('name');

export const productList = {
  filters: { active: buildBooleanFilter('active') },
  localFilters: { q: createRecordSearch(['name', 'sku']) },
  localSorts: { name: compareAlphabeticallyBy('name') },
  getDefaultComparator: () => compareByName,
};

export const quoteList = { filters: buildEqualityFilters('opportunityId', 'status') };
