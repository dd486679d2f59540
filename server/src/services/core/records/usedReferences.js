import { getColumnName, getTypeValue } from './references.js';
import { queryPreparedRows } from './rowStatements.js';

/** SQL that is true when a row of `reference.model` refers to `target.id`, and otherwise null. */
function buildUsageSql(reference, entity) {
  const { model, field, key, typeField } = reference;
  // The best plan for a JSON field depends on its GIN index's pending list, so it is not prepared.
  if (key) {
    return 'true';
  }

  const conditions = ['workspace_id = $workspaceId', `${getColumnName(model, field)} = target.id`];
  if (typeField) {
    conditions.push(`${getColumnName(model, typeField)} = '${getTypeValue(reference, entity)}'`);
  }
  return `(SELECT true FROM ${model.tableName} WHERE ${conditions.join(' AND ')} LIMIT 1)`;
}

/**
 * Omits, with one statement, the references in which no row holds one of the `ids` of `entity`. A
 * reference inside a JSON field is never omitted.
 * @param {import('./references.js').Reference[]} references None may be an array column.
 */
export async function omitUnusedReferences(context, references, entity, ids) {
  if (references.length === 0) {
    return [];
  }

  const usageFlags = references.map((reference) => `bool_or(${buildUsageSql(reference, entity)})`);
  // The subquery hides the length of $ids, for which PostgreSQL would plan each execution again.
  const [{ isUsedByIndex }] = await queryPreparedRows(
    context,
    `SELECT ARRAY[${usageFlags}] AS "isUsedByIndex"
     FROM unnest((SELECT $ids::uuid[])) AS target (id)`,
    { ids },
  );
  return references.filter((_reference, index) => isUsedByIndex[index]);
}
