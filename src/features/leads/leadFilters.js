import { getContractSchema } from '../../api/validation';
import { compareDescendingBy, compareNewestFirst } from '../../utils/comparators';
import { createRecordSearch, getPhoneDigits } from '../../utils/search';
import { hasTag } from '../../utils/tags';
import { OPEN_LEAD_STATUSES } from './leadStatus';

/** @typedef {import('../../api/schema').components['schemas']['LeadFilters']} LeadFilters */

export const NO_OWNER = 'none';
export const UNASSIGNED_QUEUE_FILTERS = { ownerId: NO_OWNER, status: OPEN_LEAD_STATUSES };

const DEFAULT_SORT = 'score';
const FILTER_SCHEMAS = getContractSchema('LeadFilters').properties;

export const buildLeadMatcher = createRecordSearch([
  'firstName',
  'lastName',
  'company',
  'email',
  getPhoneDigits,
]);

const compareHighestScoreFirst = compareDescendingBy('score');

export const LEAD_COMPARATORS = {
  newest: compareNewestFirst,
  // A lead that has not synced has no score. It comes first, so that its author finds it.
  score: (first, second) =>
    Number(second.score === null) - Number(first.score === null) ||
    compareHighestScoreFirst(first, second),
};

/**
 * Drops empty and unknown filters. A list filter can be an array or comma-separated text.
 * @returns {LeadFilters}
 */
export function normalizeFilters(input = {}) {
  const filters = { sort: DEFAULT_SORT };

  for (const [name, { type }] of Object.entries(FILTER_SCHEMAS)) {
    const text = String(input[name] ?? '');
    if (text !== '') {
      filters[name] = type === 'array' ? text.split(',') : input[name];
    }
  }
  return filters;
}

/** Lists the names of the filters that narrow the list, which excludes `sort`. */
export function listActiveFilterNames(filters) {
  return Object.keys(normalizeFilters(filters)).filter((name) => name !== 'sort');
}

function serializeConditions(filters) {
  return JSON.stringify(
    listActiveFilterNames(filters).map((name) => [name, [filters[name]].flat().sort()]),
  );
}

/** Tells whether both filters select the same leads, in any order. */
export function haveSameConditions(firstFilters, secondFilters) {
  return serializeConditions(firstFilters) === serializeConditions(secondFilters);
}

/** @param {LeadFilters} filters */
export function toServerFilters(filters) {
  return { ...filters, status: filters.status?.join(), source: filters.source?.join() };
}

/**
 * Returns a function that selects the leads that `GET /leads` selects.
 * @param {LeadFilters} filters
 */
export function buildFilterMatcher(filters) {
  const { status, source, sourceRef, ownerId, minScore, tag, createdFrom, createdBefore } = filters;
  const matchesSearch = buildLeadMatcher(filters.q ?? '');

  return (lead) =>
    (!status || status.includes(lead.status)) &&
    (!source || source.includes(lead.source)) &&
    (!sourceRef || lead.sourceRef === sourceRef) &&
    (!ownerId || (lead.ownerId ?? NO_OWNER) === ownerId) &&
    (!minScore || lead.score >= minScore) &&
    (!tag || hasTag(lead.tags, tag)) &&
    (!createdFrom || Date.parse(lead.createdAt) >= Date.parse(createdFrom)) &&
    (!createdBefore || Date.parse(lead.createdAt) < Date.parse(createdBefore)) &&
    matchesSearch(lead);
}
