import { compareDescendingBy } from '../utils/comparators';
import {
  buildBooleanFilter,
  buildEqualityFilters,
  buildInstantFilter,
  isAtLeast,
  isLessThan,
} from './filters';

export const compareLatestFirst = compareDescendingBy('at');

/** Earliest due time first, then activities without one. */
function compareByDueTime(first, second) {
  const getDueTime = ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
  return getDueTime(first) - getDueTime(second) || first.id.localeCompare(second.id);
}

/** Returns the ids of `records` and of the leads that they were converted from. */
export function collectParentIds(records) {
  return new Set(records.flatMap(({ id, leadId }) => (leadId ? [id, leadId] : [id])));
}

/** Matches the activities of a contact and of every record that belongs to it. */
function buildContactMatcher(contactId, { recordsByEntity }) {
  const { contacts, opportunities, tickets } = recordsByEntity;
  const parentIds = collectParentIds([
    ...contacts.filter((contact) => contact.id === contactId),
    ...[...opportunities, ...tickets].filter((record) => record.contactId === contactId),
  ]);
  return (activity) => parentIds.has(activity.parentId);
}

export const activityList = {
  filters: {
    ...buildEqualityFilters('parentId', 'parentType', 'kind', 'assigneeId'),
    done: buildBooleanFilter('done'),
    contactId: buildContactMatcher,
    dueFrom: buildInstantFilter('dueAt', isAtLeast),
    dueBefore: buildInstantFilter('dueAt', isLessThan),
    // The API's `dueAt` order leaves out activities without a due time.
    sort: (sort) => (activity) => sort !== 'dueAt' || Boolean(activity.dueAt),
  },
  localFilters: {
    parentIds: (parentIds) => (activity) => parentIds.includes(activity.parentId),
    excludedKind: (kind) => (activity) => activity.kind !== kind,
  },
  relatedEntitiesByFilter: { contactId: ['contacts', 'opportunities', 'tickets'] },
  sorts: { newest: compareLatestFirst, dueAt: compareByDueTime },
  localSorts: { dueAtThenUndated: compareByDueTime },
  getDefaultComparator: () => compareLatestFirst,
};

export const notificationList = {
  filters: { ...buildEqualityFilters('kind', 'parentId'), read: buildBooleanFilter('read') },
};
