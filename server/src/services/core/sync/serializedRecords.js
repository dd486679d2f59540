import { literal } from 'sequelize';
import { findVisibleRecords, serializeRecords } from '../access/visibleRecords.js';
import { listSchemaProperties } from '../records/contractSchemas.js';
import { buildFieldsJsonSql } from '../records/fieldSelection.js';

/** Returns the visible records among `ids` as the API sends them, in no particular order. */
export async function findSerializedRecords(context, entity, ids) {
  // A derived field can depend on any column.
  if (entity.addDerivedFields) {
    const records = await findVisibleRecords(context, entity, { id: ids });
    return serializeRecords(context, entity, records);
  }

  const jsonSql = buildFieldsJsonSql(entity.model, listSchemaProperties(entity.schemaName));
  const attributes = [[literal(jsonSql), 'json']];
  const rows = await findVisibleRecords(context, entity, { id: ids }, { attributes });
  return rows.map(({ json }) => JSON.parse(json));
}
