import { ConflictError } from '../../../errors.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { insertRecord, updateRecords } from '../records/recordStore.js';
import { listReferencedIds, replaceReferencedIds } from '../records/references.js';
import { queryRows } from '../records/transactions.js';

function listPayloadReferences({ references = [], payloadReferences = [] }, values) {
  return [{ field: 'id' }, ...references, ...payloadReferences].filter(
    ({ field }) => field in values,
  );
}

function listIds(entity, values) {
  return listPayloadReferences(entity, values).flatMap((reference) =>
    listReferencedIds(reference, values[reference.field]),
  );
}

function replaceIds(entity, values, replaceId) {
  const replacedValues = { ...values };
  for (const reference of listPayloadReferences(entity, values)) {
    const { field } = reference;
    replacedValues[field] = replaceReferencedIds(reference, replacedValues[field], replaceId);
  }
  return replacedValues;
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
export async function resolveAliases(context, entity, item) {
  const { payload, baseValues = {} } = item;
  const aliases = await queryRows(
    context,
    `SELECT id, record_id AS "recordId" FROM record_aliases
     WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])`,
    { ids: [...listIds(entity, payload), ...listIds(entity, baseValues)] },
  );

  const recordIdByAliasId = new Map(aliases.map((alias) => [alias.id, alias.recordId]));
  const resolveId = (id) => recordIdByAliasId.get(id.toLowerCase()) ?? id.toLowerCase();
  return {
    ...item,
    payload: replaceIds(entity, payload, resolveId),
    baseValues: replaceIds(entity, baseValues, resolveId),
  };
}
