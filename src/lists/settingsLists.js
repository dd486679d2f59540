import { compareAlphabeticallyBy, compareByOrder, compareOldestFirst } from '../utils/comparators';
import { createRecordSearch } from '../utils/search';
import { buildBooleanFilter, buildEqualityFilters } from './filters';

export const memberList = {
  filters: { ...buildEqualityFilters('role'), active: buildBooleanFilter('active') },
  localFilters: { q: createRecordSearch(['displayName', 'email']) },
  localSorts: { name: compareAlphabeticallyBy('displayName') },
};

export const invitationList = { localFilters: { q: createRecordSearch(['email']) } };

export const customFieldList = {
  filters: buildEqualityFilters('entity'),
  getDefaultComparator: () => compareByOrder,
};

export const savedViewList = { localSorts: { name: compareAlphabeticallyBy('name') } };

export const templateList = { filters: buildEqualityFilters('kind') };

export const integrationList = { filters: buildEqualityFilters('provider', 'status') };

export const workflowList = {
  filters: { ...buildEqualityFilters('trigger'), enabled: buildBooleanFilter('enabled') },
  localSorts: { oldest: compareOldestFirst },
};

export const workflowRunList = {
  filters: buildEqualityFilters('workflowId', 'parentId', 'status'),
};
