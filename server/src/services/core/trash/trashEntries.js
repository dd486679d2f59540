import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { getActorId } from '../access/actors.js';
import { hasPermission } from '../access/permissions.js';
import { getVisibleOwnerId } from '../access/visibility.js';
import { queueBatchTask } from '../batchTasks/batchTasks.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { queryPreparedRows, updateRow } from '../records/rowStatements.js';

export const TRASH_TASK_NAME = 'advance-trash';
export const TRASH_RETENTION_DAYS = 30;

/** Matches the entries whose record has left its table. */
export const HOLDS_RECORD_CONDITION = { fields: { [Op.not]: null } };

export function listTrashableEntities() {
  return listRecordEntities().filter((entity) => entity.trash);
}

export function buildActorReference(actor) {
  return { type: actor.type, id: getActorId(actor) };
}

export function buildActorCondition(actor) {
  return { [Op.contains]: buildActorReference(actor) };
}

export function getTrashExpiryTime() {
  return subDays(new Date(), TRASH_RETENTION_DAYS);
}

function buildEntityCondition(context, { name, trash, permissions }) {
  if (hasPermission(context, trash.permission)) {
    return { entity: name };
  }
  // A former manager's own deletions include the records of other owners.
  const ownerId = permissions.readAll && getVisibleOwnerId(context, permissions.readAll);
  const deletedBy = buildActorCondition(context.actor);
  return { entity: name, deletedBy, ...(ownerId && { ownerId }) };
}

/** Matches the entries that the actor may see and restore. */
export function buildRestorableCondition(context) {
  return {
    deletedAt: { [Op.gt]: getTrashExpiryTime() },
    [Op.or]: listTrashableEntities()
      .filter(({ permissions }) => hasPermission(context, permissions.delete))
      .map((entity) => buildEntityCondition(context, entity)),
  };
}

export async function updateTrashEntry(context, { id }, values) {
  await updateRow(context, TrashEntry, id, values);
}

export async function deleteTrashEntry(context, { id }) {
  const sql = 'DELETE FROM trash_entries WHERE workspace_id = $workspaceId AND id = $id';
  await queryPreparedRows(context, sql, { id });
}

/** Leaves the rest of the actor's deletions and restores to a job. */
export function queueTrashTask(context) {
  return queueBatchTask(context, { name: TRASH_TASK_NAME }, {});
}
