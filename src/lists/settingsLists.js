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

export const savedViewList = {
  // A view that version 1.1 stored on the phone has no `entity`.
  localFilters: { entity: (entity) => (view) => (view.entity ?? 'leads') === entity },
  localSorts: { name: compareAlphabeticallyBy('name') },
};

export const templateList = { filters: buildEqualityFilters('kind') };

export const integrationList = { filters: buildEqualityFilters('provider', 'status') };

export const workflowList = {
  filters: { ...buildEqualityFilters('trigger'), enabled: buildBooleanFilter('enabled') },
  localSorts: { oldest: compareOldestFirst },
};

export const workflowRunList = {
  filters: buildEqualityFilters('workflowId', 'parentId', 'status'),
};
