import { getContractSchema } from '../../api/validation';
import { NO_MEMBER } from '../../lists/filters';
import { OPEN_LEAD_STATUSES } from './leadStatus';

/** @typedef {import('../../api/schema').components['schemas']['LeadFilters']} LeadFilters */

export const UNASSIGNED_QUEUE_FILTERS = { ownerId: NO_MEMBER, status: OPEN_LEAD_STATUSES };

const DEFAULT_SORT = 'score';
const FILTER_SCHEMAS = getContractSchema('LeadFilters').properties;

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
