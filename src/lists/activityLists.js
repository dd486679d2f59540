import { PARENT_DECLARATIONS } from '../api/parentDeclarations';
import { compareAscendingBy, compareDescendingBy } from '../utils/comparators';
import {
  buildBooleanFilter,
  buildEqualityFilters,
  buildInstantFilter,
  isAtLeast,
  isLessThan,
} from './filters';

const TIMELINES = PARENT_DECLARATIONS.flatMap(({ timeline }) => timeline ?? []);

export const compareLatestFirst = compareDescendingBy('at');

const compareById = compareAscendingBy('id');

/** Earliest due time first, then activities without one. */
function compareByDueTime(first, second) {
  const getDueTime = ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
  return getDueTime(first) - getDueTime(second) || compareById(first, second);
}

/** Lists the leads that were converted into a contact or an opportunity. */
export function listSourceLeadIds({ leadId, otherLeadIds = [] }) {
  return leadId ? [leadId, ...otherLeadIds] : otherLeadIds;
}

/** Returns the ids of `records` and of the leads that they were converted from. */
export function collectParentIds(records) {
  return new Set(records.flatMap((record) => [record.id, ...listSourceLeadIds(record)]));
}

/** Matches the activities of a record, of the records whose `field` names it, and of their leads. */
function buildTimelineFilter(field) {
  return (id, { recordsByEntity }) => {
    const records = Object.values(recordsByEntity).flatMap((entityRecords) =>
      entityRecords.filter((record) => record.id === id || record[field] === id),
    );
    const parentIds = collectParentIds([{ id }, ...records]);
    return (activity) => parentIds.has(activity.parentId);
  };
}

export const activityList = {
  filters: {
    ...buildEqualityFilters('parentId', 'parentType', 'kind', 'assigneeId'),
    done: buildBooleanFilter('done'),
    ...Object.fromEntries(
      TIMELINES.map(({ filterName }) => [filterName, buildTimelineFilter(filterName)]),
    ),
    dueFrom: buildInstantFilter('dueAt', isAtLeast),
    dueBefore: buildInstantFilter('dueAt', isLessThan),
    // The API's `dueAt` order leaves out activities without a due time.
    sort: (sort) => (activity) => sort !== 'dueAt' || Boolean(activity.dueAt),
  },
  localFilters: {
    excludedKind: (kind) => (activity) => activity.kind !== kind,
  },
  relatedEntitiesByFilter: Object.fromEntries(
    TIMELINES.map(({ filterName, entities }) => [filterName, entities]),
  ),
  sorts: { newest: compareLatestFirst, dueAt: compareByDueTime },
  localSorts: { dueAtThenUndated: compareByDueTime },
  getDefaultComparator: () => compareLatestFirst,
};

export const notificationList = {
  filters: { ...buildEqualityFilters('kind', 'parentId'), read: buildBooleanFilter('read') },
};
