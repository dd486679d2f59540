import { SourceId } from '../../../models/SourceId.js';
import { findRecords, writeDerivedValues } from '../../core/records/recordStore.js';

// Salesforce's reports show 15 characters of an id. Its API appends a checksum of three.
const SALESFORCE_ID_PATTERN = /^(00[A-Za-z\d]{13})[A-Z0-5]{3}$/;

export const sourceIdTable = {
  model: SourceId,
  references: [
    {
      field: 'recordId',
      typeField: 'entity',
      typeProperty: 'name',
      onDelete: 'cascade',
      uniqueWith: 'sourceId',
    },
  ],
};

function normalizeSourceId(sourceId) {
  return sourceId.replace(SALESFORCE_ID_PATTERN, '$1');
}

/**
 * Two tools can use the same id, so the caller also compares the record's values.
 * @returns {Promise<Map<string, string[]>>} For each of `sourceIds`, the oldest record first.
 */
export async function listRecordIdsBySourceId(context, entityName, sourceIds) {
  const recordIdLists = new Map(sourceIds.map((sourceId) => [normalizeSourceId(sourceId), []]));
  const where = { entity: entityName, sourceId: [...recordIdLists.keys()] };
  for (const { sourceId, recordId } of await findRecords(context, SourceId, where)) {
    recordIdLists.get(sourceId).push(recordId);
  }

  return new Map(
    sourceIds.map((sourceId) => [sourceId, recordIdLists.get(normalizeSourceId(sourceId)).sort()]),
  );
}

/** @param {{ sourceId: string, recordId: string }[]} pairs Stored pairs are ignored. */
export async function saveSourceIds(context, entityName, pairs) {
  if (pairs.length === 0) {
    return;
  }
  await writeDerivedValues(
    context,
    `INSERT INTO source_ids (workspace_id, entity, record_id, source_id)
     SELECT $workspaceId, $entityName, * FROM unnest($recordIds::uuid[], $sourceIds::text[])
     ON CONFLICT DO NOTHING`,
    {
      entityName,
      recordIds: pairs.map((pair) => pair.recordId),
      sourceIds: pairs.map((pair) => normalizeSourceId(pair.sourceId)),
    },
  );
}
