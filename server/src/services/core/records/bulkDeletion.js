import { noop } from 'es-toolkit';
import { BULK_BATCH_SIZE, queryRows } from './transactions.js';

/**
 * Deletes the matching rows, one batch a transaction. `tableName` and `conditionSql` are SQL text
 * and must hold no user input. For a synced table, `conditionSql` must select one workspace.
 */
export async function deleteRowsInBatches(tableName, conditionSql, parameters, yieldIfDue = noop) {
  let deletedRows;
  do {
    deletedRows = await queryRows(
      {},
      `DELETE FROM ${tableName}
       WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${tableName} WHERE ${conditionSql} LIMIT $batchSize))
       RETURNING 1`,
      { ...parameters, batchSize: BULK_BATCH_SIZE },
    );
    if (deletedRows.length > 0) {
      await yieldIfDue();
    }
  } while (deletedRows.length > 0);
}
