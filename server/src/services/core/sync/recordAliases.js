import { mapValues } from 'es-toolkit';
import { ConflictError } from '../../../errors.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { matchesSchema } from '../records/contractSchemas.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { insertRecord, updateRecords } from '../records/recordStore.js';
import { queryRows } from '../records/transactions.js';

function isId(field, value) {
  return (field === 'id' || field.endsWith('Id')) && matchesSchema('Id', value);
}

function listIds(values) {
  return Object.entries(values)
    .filter(([field, value]) => isId(field, value))
    .map(([, value]) => value);
}

/** Redirects later outbox items that name `aliasId` to `recordId`. */
export async function addRecordAlias(context, aliasId, recordId) {
  await updateRecords(context, RecordAlias, { recordId: aliasId }, { recordId });
  await insertRecord(context, RecordAlias, { id: aliasId, recordId });
}

/** Aliases an id that a client generated. An existing record's id would redirect others' edits. */
export async function addUnusedIdAlias(context, aliasId, recordId) {
  const changes = await queryRows(
    context,
    `SELECT 1 FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = ANY($entityNames) AND record_id = $aliasId`,
    { entityNames: listRecordEntities().map((entity) => entity.name), aliasId },
  );
  if (changes.length > 0) {
    throw new ConflictError('ALREADY_EXISTS', `Id "${aliasId}" belongs to another record`);
  }
  await addRecordAlias(context, aliasId, recordId);
}

/** Returns the item with its ids in lower case, and each alias replaced by the kept record's id. */
export async function resolveAliases(context, item) {
  const { payload, baseValues = {} } = item;
  const aliases = await queryRows(
    context,
    `SELECT id, record_id AS "recordId" FROM record_aliases
     WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])`,
    { ids: [...listIds(payload), ...listIds(baseValues)] },
  );

  const recordIdByAliasId = new Map(aliases.map((alias) => [alias.id, alias.recordId]));
  const resolveId = (id) => recordIdByAliasId.get(id) ?? id;
  const replaceId = (value, field) => (isId(field, value) ? resolveId(value.toLowerCase()) : value);
  return {
    ...item,
    payload: mapValues(payload, replaceId),
    baseValues: mapValues(baseValues, replaceId),
  };
}
