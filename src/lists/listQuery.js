import { getListDefinition } from './listDefinitions';

// A `query` holds the parameters of `GET /{entity}`, and the definition's local filters and sorts.
// Empty values, and names that the definition lacks, are ignored.

function listActiveEntries(query) {
  return Object.entries(query).filter(([, value]) => String(value ?? '') !== '');
}

/**
 * Returns `matchesRecord(record)`.
 * @param {import('./listDefinitions').ListContext} [context]
 */
export function buildListMatcher(entity, query, context) {
  const { filters, localFilters } = getListDefinition(entity);
  const matchers = listActiveEntries(query).flatMap(([name, value]) => {
    const buildMatcher = filters[name] ?? localFilters[name];
    return buildMatcher ? [buildMatcher(value, context)] : [];
  });
  return (record) => matchers.every((matchesRecord) => matchesRecord(record));
}

export function getListComparator(entity, query) {
  const { sorts, localSorts, getDefaultComparator } = getListDefinition(entity);
  return sorts[query.sort] ?? localSorts[query.sort] ?? getDefaultComparator(query);
}

/** Lists the entities that `context.recordsByEntity` must hold for `query`. */
export function listRelatedEntities(entity, query) {
  const { relatedEntitiesByFilter } = getListDefinition(entity);
  return listActiveEntries(query).flatMap(([name]) => relatedEntitiesByFilter[name] ?? []);
}

/** Returns the API's name for the order of `query`, or undefined when it has none. */
export function findServerSort(entity, query) {
  const { sorts, localSorts } = getListDefinition(entity);
  const compareRecords = sorts[query.sort] ?? localSorts[query.sort];
  return Object.keys(sorts).find((name) => sorts[name] === compareRecords);
}

function toParameterValue(name, value) {
  if (!Array.isArray(value)) {
    return value;
  }
  return name === 'conditions' ? JSON.stringify(value) : value.join();
}

/** Returns the part of `query` that the API takes, with arrays as text. */
export function toServerFilters(entity, query) {
  const { filters } = getListDefinition(entity);
  const entries = listActiveEntries({ ...query, sort: findServerSort(entity, query) })
    .filter(([name]) => name === 'sort' || name in filters)
    .map(([name, value]) => [name, toParameterValue(name, value)]);
  return Object.fromEntries(entries);
}
