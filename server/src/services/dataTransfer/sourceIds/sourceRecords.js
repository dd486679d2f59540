import { compact, uniq } from 'es-toolkit';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { listRecordIdsBySourceId } from './sourceIds.js';

// A shorter id can be a row number, or a counter that each account of a tool starts at 1.
const MIN_GLOBAL_ID_LENGTH = 10;

export function isGloballyUnique(sourceId) {
  return sourceId.length >= MIN_GLOBAL_ID_LENGTH;
}

/** Our own export has the records' ids, and a merge can have replaced one since. */
async function listOwnIdPairs(context, sourceIds) {
  const ids = sourceIds.filter((sourceId) => matchesSchema('Id', sourceId));
  const aliases = ids.length > 0 ? await findRecords(context, RecordAlias, { id: ids }) : [];
  return ids.map((id) => ({
    sourceId: id,
    recordId: aliases.find((alias) => alias.id === id)?.recordId ?? id,
  }));
}

function listSyncedIdPairs(context, { parentType = null }, sourceIds) {
  return queryRows(
    context,
    `SELECT external_id AS "sourceId", record_id AS "recordId" FROM integration_links
     WHERE workspace_id = $workspaceId AND record_type = $parentType
       AND external_id = ANY($sourceIds::text[]) AND record_id IS NOT NULL`,
    { parentType, sourceIds },
  );
}

/**
 * Finds the records that a file's ids can refer to: ours, imported ones and synced ones.
 * @returns {Promise<Map<string, object[]>>} The records for each of `sourceIds`.
 */
export async function listRecordsBySourceId(context, entityName, sourceIds) {
  if (sourceIds.length === 0) {
    return new Map();
  }

  const entity = findEntity(entityName);
  const recordIdLists = await listRecordIdsBySourceId(context, entityName, sourceIds);
  const pairs = [
    ...(await listOwnIdPairs(context, sourceIds)),
    ...(await listSyncedIdPairs(context, entity, sourceIds)),
  ];
  for (const { sourceId, recordId } of pairs) {
    recordIdLists.get(sourceId).push(recordId);
  }

  const ids = [...recordIdLists.values()].flat();
  const records = await findRecords(context, entity.model, { id: ids });
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return new Map(
    [...recordIdLists].map(([sourceId, recordIds]) => [
      sourceId,
      compact(uniq(recordIds).map((id) => recordsById.get(id))),
    ]),
  );
}
