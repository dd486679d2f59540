import { beforeAll, describe, expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { findEntity } from '../../../src/services/core/records/entityRegistry.js';
import {
  FIXTURES_BY_ENTITY,
  LIST_CASES,
  RECORDS_BY_ENTITY,
  TIME_ZONE,
} from '../../fixtures/listCases/index.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';

// Small enough that ties span pages.
const PAGE_SIZE = 2;
const NON_FILTER_PARAMETERS = ['limit', 'cursor', 'updatedSince', 'workingSet', 'fields', 'sort'];

let admin;

/** Writes the bytes of `alias` as a UUID, which keeps the order of aliases. */
function toUuid(alias) {
  if (alias === '@admin') {
    return admin.member.id;
  }
  const digits = Buffer.from(alias).toString('hex').padEnd(32, '0');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function resolveAliases(data) {
  return JSON.parse(JSON.stringify(data), (key, value) =>
    typeof value === 'string' && value.startsWith('@') ? toUuid(value) : value,
  );
}

/** Reads every page, and leaves out the records with which a workspace starts. */
async function listFixtureRecords(entity, query) {
  const records = [];
  let cursor;
  do {
    const { body } = await admin.http
      .get(`/${entity}`)
      .query({ ...resolveAliases(query), limit: PAGE_SIZE, cursor });
    expect(body.error).toBeUndefined();
    records.push(...body.data);
    cursor = body.meta.nextCursor;
  } while (cursor);

  const aliasesById = new Map(RECORDS_BY_ENTITY[entity].map(({ id }) => [toUuid(id), id]));
  return records
    .filter((record) => aliasesById.has(record.id))
    .map((record) => ({ ...record, alias: aliasesById.get(record.id) }));
}

function resolveReference(node) {
  const path = node.$ref?.split('/').slice(1);
  return path ? path.reduce((parent, key) => parent[key], openApiDocument) : node;
}

/** Returns `[entity, parameters]` for each synced list of the contract. */
function listContractLists() {
  return Object.entries(openApiDocument.paths)
    .map(([path, { get }]) => [path.slice(1), (get?.parameters ?? []).map(resolveReference)])
    .filter(([, parameters]) => parameters.some(({ name }) => name === 'workingSet'));
}

beforeAll(async () => {
  admin = await createAdminClient({ timeZone: TIME_ZONE });

  // Rows are inserted directly, because the services choose times, scores and numbers themselves.
  for (const [entity, { getInternalColumns }] of Object.entries(FIXTURES_BY_ENTITY)) {
    for (const record of RECORDS_BY_ENTITY[entity].toReversed()) {
      const values = resolveAliases({ ...record, ...getInternalColumns?.(record) });
      await findEntity(entity).model.create({ ...values, workspaceId: admin.workspace.id });
    }
  }
});

describe.each(Object.keys(LIST_CASES))('GET /%s', (entity) => {
  test.each(LIST_CASES[entity])('%j selects %j', async (query, expectedIds) => {
    const records = await listFixtureRecords(entity, query);

    expect(records.map((record) => record.alias)).toEqual(expectedIds);
  });

  test("returns the values on which the app's tests run the cases", async () => {
    const expectedRecords = resolveAliases(RECORDS_BY_ENTITY[entity]);

    expect(await listFixtureRecords(entity, {})).toEqual(
      expect.arrayContaining(expectedRecords.map((record) => expect.objectContaining(record))),
    );
  });
});

describe.each(listContractLists())('the cases for the contract of %s', (entity, parameters) => {
  const cases = LIST_CASES[entity] ?? [];
  const filterNames = parameters
    .map(({ name }) => name)
    .filter((name) => !NON_FILTER_PARAMETERS.includes(name));
  const sortQueries = parameters
    .filter(({ name }) => name === 'sort')
    .flatMap(({ schema }) => resolveReference(schema).enum.map((sort) => ({ sort })));

  test.each([{}, ...sortQueries])('include the order of %j', (expectedQuery) => {
    expect(cases.map(([query]) => query)).toContainEqual(expectedQuery);
  });

  test.each(filterNames)('include one in which %s alone selects part of the records', (name) => {
    const selectiveCases = cases.filter(
      ([, ids]) => ids.length > 0 && ids.length < RECORDS_BY_ENTITY[entity].length,
    );

    expect(selectiveCases.map(([query]) => Object.keys(query))).toContainEqual([name]);
  });
});
