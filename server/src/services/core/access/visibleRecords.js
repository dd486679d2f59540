import { intersection, pick } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { NotFoundError } from '../../../errors.js';
import { assertPermission, hasPermission } from './permissions.js';
import { buildVisibilityCondition } from './visibility.js';
import { listSchemaProperties } from '../records/contractSchemas.js';
import { buildFieldsJsonSql, pickFields } from '../records/fieldSelection.js';
import { JsonText } from '../records/jsonText.js';
import { buildConditionsWhere, parseConditions } from '../records/listConditions.js';
import { decodeCursor, encodeCursor, findPage, NEWEST_FIRST } from '../records/pagination.js';
import { findRecordByKey, findRecords } from '../records/recordStore.js';

/** Keeps only the fields that the entity's OpenAPI schema lists, so no internal column leaks. */
export async function serializeRecords(context, entity, records) {
  const completeRecords = (await entity.addDerivedFields?.(context, records)) ?? records;
  const fields = listSchemaProperties(entity.schemaName);
  return completeRecords.map((record) => pick(record, fields));
}

export async function serializeRecord(context, entity, record) {
  const [serializedRecord] = await serializeRecords(context, entity, [record]);
  return serializedRecord;
}

export async function findVisibleRecords(context, entity, where, options) {
  if (!hasPermission(context, entity.permissions.read)) {
    return [];
  }
  const conditions = [buildVisibilityCondition(context, entity), where];
  return findRecords(context, entity.model, { [Op.and]: conditions }, options);
}

/** Returns null for a missing record and for a hidden one. */
export async function findVisibleRecord(context, entity, id, options) {
  // Only an entity's own visibility rule can be more than an equality.
  if (!entity.buildVisibilityCondition && hasPermission(context, entity.permissions.read)) {
    const values = { id, ...buildVisibilityCondition(context, entity) };
    return findRecordByKey(context, entity.model, values, options);
  }
  const [record] = await findVisibleRecords(context, entity, { id }, options);
  return record ?? null;
}

/** Throws the same NotFoundError for a missing record and for a hidden one. */
export async function getVisibleRecord(context, entity, id, options) {
  const record = await findVisibleRecord(context, entity, id, options);
  if (!record) {
    throw new NotFoundError(`${entity.schemaName} "${id}" does not exist or is not visible`);
  }
  return record;
}

/** Returns `{ where, sort }` for the records that match `filters` and that the actor may read. */
export function buildVisibleListQuery(context, entity, { conditions, ...filters }) {
  assertPermission(context, entity.permissions.read);

  const { where, sort = NEWEST_FIRST } = entity.buildListQuery?.(filters, context) ?? {
    where: filters,
  };
  const whereParts = [
    buildVisibilityCondition(context, entity),
    where,
    conditions ? buildConditionsWhere(parseConditions(conditions)) : {},
  ];
  return { where: { [Op.and]: whereParts }, sort };
}

/** Like findPage, with `data`: the serialized records, limited to `fields`. */
async function findSerializedPage(context, entity, { fields, ...query }) {
  // A derived field can depend on any column.
  if (entity.addDerivedFields) {
    const page = await findPage(context, entity.model, query);
    const serializedRecords = await serializeRecords(context, entity, page.records);
    return { data: pickFields(serializedRecords, fields), ...page };
  }

  const schemaFields = listSchemaProperties(entity.schemaName);
  const selectedFields = fields ? intersection(fields, schemaFields) : schemaFields;
  const jsonSql = buildFieldsJsonSql(entity.model, selectedFields);
  const attributes = ['id', query.sort.field, [literal(jsonSql), 'json']];
  const page = await findPage(context, entity.model, { attributes, ...query });
  return { data: new JsonText(`[${page.records.map((row) => row.json).join()}]`), ...page };
}

/** @returns {Promise<{ data: object[] | JsonText, meta: object }>} The body of a response. */
export async function listRecords(context, entity, { limit, cursor, fields, ...filters }) {
  const { where, sort } = buildVisibleListQuery(context, entity, filters);
  const position = decodeCursor(cursor);
  const [{ data, records, nextPosition }, recordCount] = await Promise.all([
    findSerializedPage(context, entity, { where, sort, position, limit, fields }),
    position ? undefined : entity.countRecords?.(context, filters),
  ]);

  const meta = { nextCursor: nextPosition && encodeCursor(nextPosition) };
  if (!position) {
    meta.total = nextPosition ? recordCount : records.length;
  }
  return { data, meta };
}
