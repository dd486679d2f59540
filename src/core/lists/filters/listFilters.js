import { getListDefinition } from '../../../lists/listDefinitions';

/**
 * How one record type's list screen behaves. The entity's translation namespace has `title`,
 * `count`, `add` and `searchPlaceholder`.
 * @typedef {object} ListDeclaration
 * @property {string} entity
 * @property {{ value: string, labelKey: string }[]} [sorts] The first is the default.
 * @property {object} [defaultFilters] Apply when the screen opens without the parameter `filters`.
 * @property {{ labelKey: string, filters: object, permission?: string }[]} [builtInViews]
 * @property {import('../selection/bulkActions').BulkAction[]} bulkActions
 */

const ARRAY_FILTER_NAMES = ['status', 'source'];

/**
 * Drops `sort`, and empty and unknown filters. The result has the form in which the server stores
 * filters, so a list of values is an array also when `input` has comma-separated text.
 */
export function pickFilters(entity, input) {
  const filters = {};

  for (const name of Object.keys(getListDefinition(entity).filters)) {
    const text = String(input[name] ?? '');
    if (text !== '' && input[name] !== false) {
      filters[name] = ARRAY_FILTER_NAMES.includes(name) ? text.split(',') : input[name];
    }
  }
  return filters;
}

/** @param {ListDeclaration} declaration */
export function normalizeFilters({ entity, sorts }, input = {}) {
  const filters = pickFilters(entity, input);
  return sorts ? { ...filters, sort: input.sort ?? sorts[0].value } : filters;
}

// The database reorders a condition's keys.
function serializeValue(value) {
  return JSON.stringify(value.field ? [value.field, value.operator, value.value] : value);
}

function serializeFilters(entity, filters) {
  return JSON.stringify(
    Object.entries(pickFilters(entity, filters)).map(([name, value]) => [
      name,
      [value].flat().map(serializeValue).sort(),
    ]),
  );
}

/** Tells whether both filters select the same records, in any order. */
export function haveSameFilters(entity, firstFilters, secondFilters) {
  return serializeFilters(entity, firstFilters) === serializeFilters(entity, secondFilters);
}
