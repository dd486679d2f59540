import {
  compareByOrder,
  compareDescendingBy,
  compareNewestFirst,
  compareOldestFirst,
} from '../utils/comparators';
import { createRecordSearch } from '../utils/search';
import { buildConditionsMatcher } from './conditions';
import {
  buildAnyOfFilter,
  buildBooleanFilter,
  buildBoundFilter,
  buildEqualityFilters,
  buildInstantFilter,
  buildMemberFilter,
  buildTagFilter,
  isAtLeast,
  isLessThan,
} from './filters';
import { PERSON_SEARCH_FIELDS } from './personSearch';

const compareHighestScoreFirst = compareDescendingBy('score');

export const leadList = {
  filters: {
    conditions: buildConditionsMatcher,
    ...buildEqualityFilters('companyId'),
    sourceRef:
      (value) =>
      ({ sourceRef, otherSourceRefs = [] }) =>
        sourceRef === value || otherSourceRefs.includes(value),
    q: createRecordSearch(['firstName', 'lastName', ...PERSON_SEARCH_FIELDS]),
    status: buildAnyOfFilter('status'),
    source: buildAnyOfFilter('source'),
    ownerId: buildMemberFilter('ownerId'),
    minScore: buildBoundFilter('score', isAtLeast),
    tag: buildTagFilter('tags'),
    createdFrom: buildInstantFilter('createdAt', isAtLeast),
    createdBefore: buildInstantFilter('createdAt', isLessThan),
  },
  sorts: {
    newest: compareNewestFirst,
    // A lead that has not synced has no score. It comes first, so that its author finds it.
    score: (first, second) =>
      Number(second.score === null) - Number(first.score === null) ||
      compareHighestScoreFirst(first, second),
  },
  // A count needs no order, and sorting thousands of leads would delay each edit.
  localSorts: { unsorted: () => 0 },
};

export const scoringRuleList = {
  localSorts: { points: compareDescendingBy('points') },
};

export const routingRuleList = {
  getDefaultComparator: () => compareByOrder,
  localSorts: {
    // The order in which the server checks the rules.
    precedence: (first, second) => first.order - second.order || compareOldestFirst(first, second),
  },
};

export const captureSourceList = {
  filters: { ...buildEqualityFilters('kind'), enabled: buildBooleanFilter('enabled') },
  localSorts: { oldest: compareOldestFirst },
};
