import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ValidationError } from '../../../errors.js';
import { findRecords } from './recordStore.js';

export const NEWEST_FIRST = { field: 'createdAt', direction: 'DESC' };

/** @param {{ value: unknown, id: string }} position The sort value and id of a page's last row. */
export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor(cursor) {
  if (!cursor) {
    return null;
  }
  try {
    const { value, id, ...otherFields } = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return { ...otherFields, value: value.toString(), id: id.toString() };
  } catch {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'cursor',
      'cursor must be a meta.nextCursor value',
    );
  }
}

function buildKeySql(sort, valueSql) {
  return sort.buildKeySql?.(valueSql) ?? valueSql;
}

function buildColumnKeySql(model, sort) {
  return buildKeySql(sort, `"${model.name}"."${model.getAttributes()[sort.field].field}"`);
}

// A row comparison lets PostgreSQL start the index scan at the position.
function buildKeysetCondition(model, sort, position) {
  const column = buildColumnKeySql(model, sort);
  const operator = sort.direction === 'DESC' ? '<' : '>';
  const positionKey = buildKeySql(sort, sequelize.escape(position.value));
  const values = `${positionKey}, ${sequelize.escape(position.id)}`;
  return literal(`(${column}, "${model.name}".id) ${operator} (${values})`);
}

async function findIdsThenRecords(context, model, where, options) {
  const rows = await findRecords(context, model, where, { ...options, attributes: ['id'] });
  return findRecords(context, model, { id: rows.map((row) => row.id) }, options);
}

/**
 * Returns up to `limit` rows after `position`. `sort.field` must not be nullable. An optional
 * `sort.buildKeySql(valueSql)` orders by an expression of that field. `sort.readsIdsFirst` suits a
 * list whose matches a covering index can sort: only the page's rows are then read from the table.
 * An optional `attributes` must include `id` and `sort.field`.
 * @returns {Promise<{ records: object[], nextPosition: object | null }>}
 */
export async function findPage(context, model, { where, sort, position, limit, ...options }) {
  const keysetCondition = position ? buildKeysetCondition(model, sort, position) : {};
  const findRows = sort.readsIdsFirst ? findIdsThenRecords : findRecords;
  const rows = await findRows(
    context,
    model,
    { [Op.and]: [where, keysetCondition] },
    {
      ...options,
      order: [
        [literal(buildColumnKeySql(model, sort)), sort.direction],
        ['id', sort.direction],
      ],
      limit: limit + 1,
    },
  );

  const records = rows.slice(0, limit);
  const lastRecord = records.at(-1);
  const nextPosition =
    rows.length > limit ? { value: lastRecord[sort.field], id: lastRecord.id } : null;
  return { records, nextPosition };
}
