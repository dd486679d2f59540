import { HistoryEntry } from '../../../models/HistoryEntry.js';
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

/** @param {import('../events/changeEvents.js').ChangeEvent[]} events */
export async function insertHistoryEntries(context, events) {
  const [{ entity: entityName, op, actor }] = events;
  const entity = findEntity(entityName);

  const entries = events.map((event) => buildEntryValues(entity, event));
  await insertDerivedRecords(context, HistoryEntry, entries, {
    entity: entityName,
    op,
    actorType: actor.type,
    actorId: actor.member?.id ?? actor.apiKey?.id ?? actor.causeId ?? null,
    actorCause: actor.cause ?? null,
    editedAt: context.editedAt,
  });
}
