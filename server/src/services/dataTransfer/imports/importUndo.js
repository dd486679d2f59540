import { partition } from 'es-toolkit';
import { Op } from 'sequelize';
import { Import } from '../../../models/Import.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { deleteRecords, findRecords, updateRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, queryRows } from '../../core/records/transactions.js';
import { getColumnName, listRestrictingReferences } from '../../core/records/references.js';
import { findImporter } from '../importers/importers.js';
import { revertUpdates } from './recordUpdates.js';

// Workflows and rescoring edit as the system, so they do not keep a record.
const UNEDITED_CONDITION = `
  NOT jsonb_path_exists(target.field_edits, '$.*.byMemberId ? (@ != null)')
  AND NOT EXISTS (
    SELECT 1 FROM activities
    WHERE workspace_id = $workspaceId AND parent_id = target.id
      AND (by_member_id IS NOT NULL OR field_edits <> '{}' OR (kind <> 'task' AND event IS NULL)
        OR event ->> 'type' = 'lead_captured')
  )
  AND NOT EXISTS (
    SELECT 1 FROM history_entries
    WHERE workspace_id = $workspaceId AND record_id = target.id AND actor_type = 'api_key'
  )`;

/** Lists the conditions under which no reference restricts the deletion of a record. */
function listUnusedConditions(entity) {
  return listRestrictingReferences(entity).map(
    ({ model, field }) => `NOT EXISTS (
      SELECT 1 FROM ${model.tableName}
      WHERE workspace_id = $workspaceId AND ${getColumnName(model, field)} = target.id
    )`,
  );
}

/** Deletes the records among `ids` that nobody has worked on, and counts both kinds. */
async function deleteUneditedRecords(context, entityName, ids) {
  const entity = findEntity(entityName);
  const { model } = entity;
  // After the lock, the next statement sees every edit and activity that was being written.
  const storedRecords = await findRecords(
    context,
    model,
    { id: ids },
    { attributes: ['id'], lock: true },
  );

  const { undoCondition = 'true' } = findImporter(entityName);
  const conditions = [undoCondition, UNEDITED_CONDITION, ...listUnusedConditions(entity)];
  const uneditedRecords = await queryRows(
    context,
    `SELECT id FROM ${model.tableName} AS target
     WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[]) AND ${conditions.join(' AND ')}`,
    { ids },
  );

  const uneditedIds = uneditedRecords.map(({ id }) => id);
  const deletedCount = await deleteRecords(context, model, { id: uneditedIds });
  return { deletedCount, keptCount: storedRecords.length - deletedCount };
}

/** Deletes a batch of the companies that the import made for its contacts, and returns its size. */
async function deleteUnusedCompanies(context, importId) {
  const companies = await queryRows(
    context,
    `SELECT id FROM companies AS target
     WHERE workspace_id = $workspaceId AND import_id = $importId AND ${UNEDITED_CONDITION}
       AND NOT EXISTS (
         SELECT 1 FROM (
           SELECT workspace_id, company_id FROM contacts
           UNION ALL SELECT workspace_id, company_id FROM opportunities
           UNION ALL SELECT workspace_id, company_id FROM tickets
         ) AS records WHERE workspace_id = $workspaceId AND company_id = target.id
       )
     LIMIT ${BULK_BATCH_SIZE}`,
    { importId },
  );

  const ids = companies.map(({ id }) => id);
  return (await deleteUneditedRecords(context, 'companies', ids)).deletedCount;
}

/**
 * Undoes the next rows of a locked import, and returns false when none were left. It goes from the
 * last row up, so that a contact is reached after every imported opportunity that uses it.
 */
export async function undoNextBatch(context, importRecord) {
  const { id: importId, entity, lastUndoneRowNumber } = importRecord;
  const remainingCondition = lastUndoneRowNumber
    ? { rowNumber: { [Op.lt]: lastUndoneRowNumber } }
    : {};
  const rows = await findRecords(
    context,
    ImportRow,
    {
      importId,
      [Op.or]: [{ outcome: 'created' }, { changes: { [Op.not]: null } }],
      ...remainingCondition,
    },
    { order: [['rowNumber', 'DESC']], limit: BULK_BATCH_SIZE },
  );
  if (rows.length === 0) {
    return entity !== 'companies' && (await deleteUnusedCompanies(context, importId)) > 0;
  }

  const [updatedRows, createdRows] = partition(rows, (row) => row.changes);
  await revertUpdates(context, findImporter(entity), updatedRows);
  const { deletedCount, keptCount } = await deleteUneditedRecords(
    context,
    entity,
    createdRows.map((row) => row.recordId),
  );
  await deleteUneditedRecords(
    context,
    'contacts',
    rows.flatMap((row) => row.createdContactId ?? []),
  );

  await updateRecords(
    context,
    Import,
    { id: importId },
    {
      undoneCount: importRecord.undoneCount + deletedCount,
      keptCount: importRecord.keptCount + keptCount,
      lastUndoneRowNumber: rows.at(-1).rowNumber,
    },
  );
  return true;
}
