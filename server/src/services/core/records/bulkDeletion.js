import { noop } from 'es-toolkit';
import { extendTimeouts } from '../../../config/database.js';
import { BULK_BATCH_SIZE, queryRows, runInTransaction } from './transactions.js';

/** Returns the number of deleted rows. */
function deleteRowBatch(tableName, conditionSql, parameters) {
  return runInTransaction({}, async (context) => {
    // A row can hold a file of 25 MB, or cascade to the chunks of an import's file.
    await extendTimeouts(context);
    const deletedRows = await queryRows(
      context,
      `DELETE FROM ${tableName}
       WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${tableName} WHERE ${conditionSql} LIMIT $batchSize))
       RETURNING 1`,
      { ...parameters, batchSize: BULK_BATCH_SIZE },
    );
    return deletedRows.length;
  });
}

/**
 * Deletes the matching rows, one batch a transaction. `tableName` and `conditionSql` are SQL text
 * and must hold no user input. For a synced table, `conditionSql` must select one workspace.
 */
export async function deleteRowsInBatches(tableName, conditionSql, parameters, yieldIfDue = noop) {
  while ((await deleteRowBatch(tableName, conditionSql, parameters)) > 0) {
    await yieldIfDue();
  }
}
