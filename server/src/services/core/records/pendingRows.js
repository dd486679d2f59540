import { BULK_BATCH_SIZE, queryRows } from './transactions.js';

/**
 * Lists the first BULK_BATCH_SIZE rows of each workspace in round-robin order, so that one
 * workspace's backlog neither hides nor delays another's rows in a sweep or a schedule.
 * @param {string} sql Selects three columns: the id, the workspace id and a sort key.
 * @returns {Promise<{ id: string, workspaceId: string }[]>}
 */
export function queryPendingRows(sql, parameters) {
  return queryRows(
    {},
    `SELECT id, workspace_id AS "workspaceId" FROM (
       SELECT id, workspace_id, row_number() OVER (PARTITION BY workspace_id ORDER BY sort_key)
       FROM (${sql}) AS pending_rows (id, workspace_id, sort_key)
     ) AS numbered_rows
     WHERE row_number <= ${BULK_BATCH_SIZE} ORDER BY row_number`,
    parameters,
  );
}
