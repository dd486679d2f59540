import { LIST_CASES, RECORDS_BY_ENTITY, TIME_ZONE } from '../../../server/tests/fixtures/listCases';
import { getListDefinition } from '../listDefinitions';
import {
  buildListMatcher,
  getListComparator,
  listRelatedEntities,
  toServerFilters,
} from '../listQuery';

function selectIds(entity, query, records) {
  const recordsByEntity = Object.fromEntries(
    listRelatedEntities(entity, query).map((name) => [name, RECORDS_BY_ENTITY[name]]),
  );
  const context = { timeZone: TIME_ZONE, currentTime: Date.now(), recordsByEntity };

  return records
    .filter(buildListMatcher(entity, query, context))
    .sort(getListComparator(entity, query))
    .map((record) => record.id);
}

describe.each(Object.keys(RECORDS_BY_ENTITY))('%s', (entity) => {
  const records = RECORDS_BY_ENTITY[entity];
  const cases = LIST_CASES[entity];
  const queries = cases.map(([query]) => query);

  test.each(cases)('%j selects %j, in either cache order', (query, expectedIds) => {
    expect(selectIds(entity, query, records)).toEqual(expectedIds);
    expect(selectIds(entity, query, [...records].reverse())).toEqual(expectedIds);
  });

  test('sends the query of each case to the server unchanged', () => {
    expect(queries.map((query) => toServerFilters(entity, query))).toEqual(queries);
  });

  test('has a case for each filter and sort that the definition sends to the server', () => {
    const { filters, sorts } = getListDefinition(entity);

    expect(queries.flatMap(Object.keys)).toEqual(expect.arrayContaining(Object.keys(filters)));
    expect(queries.map(({ sort }) => sort)).toEqual(expect.arrayContaining(Object.keys(sorts)));
  });
});
