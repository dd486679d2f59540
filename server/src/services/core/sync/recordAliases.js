import { ConflictError } from '../../../errors.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { insertRecord, updateRecords } from '../records/recordStore.js';
import { listReferencedIds, replaceReferencedIds } from '../records/references.js';
import { queryPreparedRows } from '../records/rowStatements.js';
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

function replaceIds(entity, values, findAlias) {
  const replacedValues = { ...values };
  for (const reference of listPayloadReferences(entity, values)) {
    const { field } = reference;
    const replaceId = (id) => findAlias(reference, id)?.recordId ?? id.toLowerCase();
    replacedValues[field] = replaceReferencedIds(reference, replacedValues[field], replaceId);
  }
  return replacedValues;
}

async function insertAlias(context, { id, recordId, isReplacement }) {
  const target = { recordId, aliasedAt: new Date() };
  await updateRecords(context, RecordAlias, { recordId: id }, target);
  return insertRecord(context, RecordAlias, { id, isReplacement, ...target });
}

/** Redirects later outbox items that name `aliasId` to `recordId`. */
export function addRecordAlias(context, aliasId, recordId) {
  return insertAlias(context, { id: aliasId, recordId, isReplacement: false });
}

/** Redirects later references to a deleted record, but not edits of it, to `recordId`. */
export function addReplacementAlias(context, deletedId, recordId) {
  return insertAlias(context, { id: deletedId, recordId, isReplacement: true });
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
  return addRecordAlias(context, aliasId, recordId);
}

/**
 * Returns the item with its ids in lower case, and each alias replaced by the kept record's id.
 * `alias` is the one that redirected `payload.id`, if any.
 */
export async function resolveAliases(context, entity, item) {
  const { payload, baseValues = {} } = item;
  const aliases = await queryPreparedRows(
    context,
    `SELECT id, record_id AS "recordId", is_replacement AS "isReplacement", aliased_at AS "aliasedAt"
     FROM record_aliases WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])`,
    { ids: [...listIds(entity, payload), ...listIds(entity, baseValues)] },
  );
  const aliasesById = new Map(aliases.map((alias) => [alias.id, alias]));

  function findAlias({ field, onDelete }, id) {
    const alias = aliasesById.get(id?.toLowerCase());
    const keepsDeletedId = field === 'id' || onDelete === 'keep';
    return alias?.isReplacement && keepsDeletedId ? undefined : alias;
  }

  return {
    ...item,
    payload: replaceIds(entity, payload, findAlias),
    baseValues: replaceIds(entity, baseValues, findAlias),
    alias: findAlias({ field: 'id' }, payload.id),
  };
}
