import { difference, groupBy, uniq } from 'es-toolkit';
import { findEntity, listRecordEntities } from '../../core/records/entityRegistry.js';
import { truncateName } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

/**
 * @typedef {object} RecordSummary
 * @property {string | null} title
 * @property {string} [kind] Such as "note", for an activity.
 * @property {string} [parentId] The record with which it is deleted.
 * @property {boolean} isDeleted
 */

// For an entity without `getTitle`, and for an event that is about no entity.
const TITLE_FIELDS = ['name', 'subject', 'email', 'url', 'body'];

function summarizeRecord(entityName, values, isDeleted) {
  const entity = findEntity(entityName);
  const title =
    entity?.getTitle?.(values) ?? TITLE_FIELDS.map((field) => values[field]).find(Boolean);
  const parentReference = entity?.references?.findLast(({ onDelete }) => onDelete === 'cascade');

  return {
    title: title ? truncateName(title.replace(/\s+/g, ' ')) : null,
    kind: values.kind,
    parentId: values[parentReference?.field],
    isDeleted,
  };
}

async function listStoredSummaries(context, ids) {
  const rows = await queryRows(
    context,
    `SELECT entity, record_id AS id FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = ANY($entityNames)
       AND record_id = ANY($ids::uuid[]) AND NOT deleted`,
    { entityNames: listRecordEntities().map(({ name }) => name), ids },
  );

  const entries = [];
  for (const [entityName, group] of Object.entries(groupBy(rows, ({ entity }) => entity))) {
    const condition = { id: group.map(({ id }) => id) };
    for (const record of await findRecords(context, findEntity(entityName).model, condition)) {
      entries.push([record.id, summarizeRecord(entityName, record, false)]);
    }
  }
  return entries;
}

async function listLoggedSummaries(context, ids) {
  const rows = await queryRows(
    context,
    `SELECT DISTINCT ON (record_id) record_id AS id, entity, op,
       coalesce(old_values, new_values, '{}') AS "values"
     FROM history_entries
     WHERE workspace_id = $workspaceId AND record_id = ANY($ids::uuid[])
       AND op IN ('create', 'delete')
     ORDER BY record_id, sequence_number DESC`,
    { ids },
  );
  return rows.map(({ id, entity, op, values }) => [
    id,
    summarizeRecord(entity, values, op === 'delete'),
  ]);
}

/**
 * Names what the ids stand for. The history names a deleted record, an import and an API key.
 * @returns {Promise<Map<string, RecordSummary>>}
 */
export async function loadRecordSummaries(context, ids) {
  if (ids.length === 0) {
    return new Map();
  }

  const storedEntries = await listStoredSummaries(context, uniq(ids));
  const storedIds = storedEntries.map(([id]) => id);
  const loggedEntries = await listLoggedSummaries(context, difference(uniq(ids), storedIds));
  return new Map([...storedEntries, ...loggedEntries]);
}
