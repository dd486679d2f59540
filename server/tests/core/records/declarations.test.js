import { beforeAll, expect, test } from 'vitest';
import { collectFromFeatures } from '../../../src/features/index.js';
import { ALL_PERMISSIONS } from '../../../src/services/core/access/permissions.js';
import {
  hasSchema,
  listSchemaProperties,
} from '../../../src/services/core/records/contractSchemas.js';
import { findEntity, registerEntities } from '../../../src/services/core/records/entityRegistry.js';
import { getColumnName, listReferences } from '../../../src/services/core/records/references.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';

const ENTITIES = collectFromFeatures('entities');
const RECORD_ENTITIES = ENTITIES.filter((entity) => entity.model);

// The codes of pg_constraint.confdeltype.
const ON_DELETE_BY_CODE = { a: 'restrict', r: 'restrict', c: 'cascade', n: 'setNull' };

const NON_REFERENCE_ID_COLUMNS = [
  'attachment_ids',
  'id',
  'workspace_id',
  'user_id',
  'origin_event_id',
  'import_id',
];

beforeAll(() => registerEntities(ENTITIES));

/** Leaves out generated columns, which follow the column that they are computed from. */
async function listColumnNames(model, typeNames) {
  const rows = await queryRows(
    {},
    `SELECT attname AS name FROM pg_attribute
     WHERE attrelid = $tableName::regclass AND atttypid = ANY($typeNames::regtype[])
       AND attgenerated = ''`,
    { tableName: model.tableName, typeNames },
  );
  return rows.map((row) => row.name).sort();
}

async function listForeignKeysToRecords() {
  const rows = await queryRows(
    {},
    `SELECT conrelid::regclass || '.' || attname AS source, confrelid::regclass::text AS target,
       confdeltype AS code
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = ANY($tableNames::regclass[]) AND attname <> 'workspace_id'
       AND attgenerated = ''`,
    { tableNames: RECORD_ENTITIES.map((entity) => entity.model.tableName) },
  );
  return rows.map(({ source, target, code }) => `${source} ${target} ${ON_DELETE_BY_CODE[code]}`);
}

function formatForeignKey({ model, field, entity, onDelete }) {
  const source = `${model.tableName}.${getColumnName(model, field)}`;
  return `${source} ${findEntity(entity).model.tableName} ${onDelete}`;
}

test('the references match the foreign keys and their delete actions', async () => {
  const declaredKeys = listReferences()
    .filter(({ typeField, onDelete }) => !typeField && onDelete !== 'keep')
    .map(formatForeignKey);

  const foreignKeys = await listForeignKeysToRecords();

  expect(declaredKeys.sort()).toEqual(foreignKeys.sort());
});

test('every declared permission is in the role matrix', () => {
  const names = ENTITIES.flatMap(({ permissions: { updateByField = {}, ...permissions } }) => [
    ...Object.values(permissions),
    ...Object.values(updateByField),
  ]);

  expect(names.filter((name) => !ALL_PERMISSIONS.includes(name))).toEqual([]);
});

test('every reference names an entity or a type field that exists', () => {
  const invalidReferences = listReferences().filter(({ model, entity, typeField }) =>
    typeField ? !(typeField in model.getAttributes()) : !findEntity(entity),
  );

  expect(invalidReferences).toEqual([]);
});

test.each(RECORD_ENTITIES)('$name declares every id column', async ({ model, references = [] }) => {
  const declaredColumns = references.map(({ field }) => getColumnName(model, field));

  const idColumns = await listColumnNames(model, ['uuid', 'uuid[]']);

  expect([...declaredColumns, ...NON_REFERENCE_ID_COLUMNS]).toEqual(
    expect.arrayContaining(idColumns),
  );
});

test.each(RECORD_ENTITIES)('$name declares its numeric columns as decimal', async (entity) => {
  const { model, decimalFields = [] } = entity;

  const numericColumns = await listColumnNames(model, ['numeric']);

  expect(decimalFields.map((field) => getColumnName(model, field)).sort()).toEqual(numericColumns);
});

test.each(RECORD_ENTITIES.filter((entity) => entity.setFields))(
  'the set fields of $name are array columns',
  async ({ model, setFields }) => {
    const setColumns = setFields.map((field) => getColumnName(model, field));

    const arrayColumns = await listColumnNames(model, ['text[]', 'uuid[]']);

    expect(arrayColumns).toEqual(expect.arrayContaining(setColumns));
  },
);

test.each(ENTITIES.filter((entity) => entity.operations))(
  '$name declares every id of its outbox payloads',
  ({ schemaName, references = [], payloadReferences = [] }) => {
    const declaredFields = [...references, ...payloadReferences].map(({ field }) => field);

    const idFields = ['Create', 'Update', 'Delete']
      .map((suffix) => schemaName + suffix)
      .filter(hasSchema)
      .flatMap((name) => listSchemaProperties(name))
      .filter((field) => field.endsWith('Id'));

    expect(declaredFields).toEqual(expect.arrayContaining(idFields));
  },
);
