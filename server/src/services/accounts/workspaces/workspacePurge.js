import { Op } from 'sequelize';
import { Workspace } from '../../../models/Workspace.js';
import { deleteRowsInBatches } from '../../core/records/bulkDeletion.js';
import { queryRows } from '../../core/records/transactions.js';

export const WORKSPACE_PURGE_QUEUE_NAME = 'workspace-purge';

const DELETED_CONDITION = { deletedAt: { [Op.ne]: null } };

/**
 * Maps each tenant table to the tables whose rows depend on it. A table whose workspace_id is
 * ON DELETE SET NULL (confdeltype "n"), such as sessions, has rows that outlive the workspace.
 */
async function loadDependentTablesByTable() {
  const rows = await queryRows(
    {},
    `SELECT attrelid::regclass::text AS "tableName", ARRAY(
       SELECT conrelid::regclass::text FROM pg_constraint
       WHERE confrelid = attrelid AND confdeltype <> 'n'
     ) AS "dependentTables"
     FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'workspace_id' AND relkind = 'r'
       AND relnamespace = current_schema()::regnamespace
       AND NOT EXISTS (
         SELECT 1 FROM pg_constraint
         WHERE conrelid = attrelid AND confrelid = 'workspaces'::regclass AND confdeltype = 'n'
       )`,
  );
  return new Map(rows.map((row) => [row.tableName, row.dependentTables]));
}

/** Lists each table after its dependents, so that no batch cascades or violates a foreign key. */
async function listTablesInPurgeOrder() {
  const unvisitedTables = await loadDependentTablesByTable();
  const orderedTableNames = [];

  function visitTable(tableName) {
    const dependentTables = unvisitedTables.get(tableName);
    if (unvisitedTables.delete(tableName)) {
      dependentTables.forEach(visitTable);
      orderedTableNames.push(tableName);
    }
  }

  // Without the workspace's clock, the change feed and count triggers write nothing.
  ['sync_clocks', ...unvisitedTables.keys()].forEach(visitTable);
  return orderedTableNames;
}

export function findDeletedWorkspaces() {
  return Workspace.findAll({ attributes: ['id'], where: DELETED_CONDITION, raw: true });
}

/** Removes every row of a workspace that is marked deleted. An interrupted purge can run again. */
export async function purgeWorkspace(workspaceId, yieldIfDue) {
  const where = { id: workspaceId, ...DELETED_CONDITION };
  if ((await Workspace.count({ where })) === 0) {
    return;
  }

  for (const tableName of await listTablesInPurgeOrder()) {
    await deleteRowsInBatches(
      tableName,
      'workspace_id = $workspaceId',
      { workspaceId },
      yieldIfDue,
    );
  }
  await Workspace.destroy({ where });
}
