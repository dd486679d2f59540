import { isEqual, pick } from 'es-toolkit';
import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { matchesSchema } from '../records/contractSchemas.js';
import { insertDerivedRecords } from '../records/recordStore.js';
import { queryRows } from '../records/transactions.js';
import { buildActorValues } from './recordHistory.js';

// The audit log reads the history. These functions add what the record store does not write.

function assertKnownOp(op) {
  if (!matchesSchema('AuditOp', op)) {
    throw new TypeError(`op must be a value of the schema AuditOp, received "${op}"`);
  }
}

/**
 * Logs an action of `context.actor`. Admins read the values, so they must hold no secret.
 * @param {{ entity: string, op: string, recordId?: string, oldValues?: object, newValues?: object }} event
 */
export async function recordAuditEvent(context, event) {
  assertKnownOp(event.op);
  await insertDerivedRecords(context, HistoryEntry, [event], {
    ...buildActorValues(context.actor),
    editedAt: context.editedAt ?? new Date(),
  });
}

/** Logs those of `fields` that differ between two versions of a row that is no entity's. */
export async function recordAuditedUpdate(context, entity, { before, after, fields }) {
  const changedFields = fields.filter((field) => !isEqual(before[field], after[field]));
  if (changedFields.length > 0) {
    await recordAuditEvent(context, {
      entity,
      op: 'update',
      recordId: after.id,
      oldValues: pick(before, changedFields),
      newValues: pick(after, changedFields),
    });
  }
}

/** @param {object} [filters] What selected the exported data. */
export function recordExport(context, entity, filters) {
  return recordAuditEvent(context, { entity, op: 'export', newValues: filters });
}

/** Logs an event of a user's account, such as a sign-in, in each workspace that they can open. */
export async function recordAccountEvent({ transaction }, userId, op, details = {}) {
  assertKnownOp(op);
  await queryRows(
    { transaction },
    `INSERT INTO history_entries
       (workspace_id, entity, record_id, op, new_values, actor_type, actor_id, edited_at)
     SELECT workspace_id, 'members', id, $op, $details, 'member', id, now()
     FROM members WHERE user_id = $userId AND active`,
    { userId, op, details: JSON.stringify(details) },
  );
}

/** Removes the devices and IP addresses from a user's account events. The events stay. */
export async function clearAccountEventClients({ transaction }, userId) {
  await queryRows(
    { transaction },
    `UPDATE history_entries SET new_values = new_values - $fields::text[]
     WHERE (workspace_id, record_id) IN (SELECT workspace_id, id FROM members WHERE user_id = $userId)
       AND new_values ?| $fields::text[]`,
    { userId, fields: ['device', 'ipAddress'] },
  );
}
