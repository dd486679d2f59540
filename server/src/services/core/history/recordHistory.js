import { HistoryEntry } from '../../../models/HistoryEntry.js';
import { getActorId } from '../access/actors.js';
import { getTrackedValues, listChangedFieldPaths } from '../records/changeTracking.js';
import { findEntity } from '../records/entityRegistry.js';
import { getFieldValue } from '../records/fieldEdits.js';
import { insertDerivedRecords } from '../records/recordStore.js';

function getValuesByPath(record, fieldPaths) {
  return Object.fromEntries(fieldPaths.map((path) => [path, getFieldValue(record, path)]));
}

function buildEntryValues(entity, { op, before, after }) {
  if (op === 'create') {
    return { recordId: after.id, newValues: getTrackedValues(entity, after) };
  }
  if (op === 'delete') {
    return { recordId: before.id, oldValues: getTrackedValues(entity, before) };
  }

  const fieldPaths = listChangedFieldPaths(entity, { before, after });
  return {
    recordId: after.id,
    oldValues: getValuesByPath(before, fieldPaths),
    newValues: getValuesByPath(after, fieldPaths),
  };
}

export function buildActorValues(actor) {
  return { actorType: actor.type, actorId: getActorId(actor), actorCause: actor.cause ?? null };
}

/** @param {import('../events/changeEvents.js').ChangeEvent[]} events */
export async function insertHistoryEntries(context, events) {
  const [{ entity: entityName, op, actor }] = events;
  const entity = findEntity(entityName);

  const entries = events.map((event) => buildEntryValues(entity, event));
  await insertDerivedRecords(context, HistoryEntry, entries, {
    entity: entityName,
    op: op === 'create' && context.isRestoration ? 'restore' : op,
    ...buildActorValues(actor),
    editedAt: context.editedAt,
  });
}
