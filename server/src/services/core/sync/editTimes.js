import { getFieldValue, listFieldPaths } from '../records/fieldEdits.js';
import { isSameValue } from './conflicts.js';

/** Converts the item's time from the client's clock to the server's; it is never in the future. */
export function calculateEditTime({ createdAt, baseUpdatedAt }, { sentAt, receivedAt }) {
  const ageMs = Date.parse(sentAt) - Date.parse(createdAt) || 0;
  const earliestTime = Date.parse(baseUpdatedAt) || 0;
  return new Date(Math.min(receivedAt, Math.max(0, earliestTime, receivedAt - ageMs)));
}

/**
 * Raises `context.editedAt` past what certainly preceded an update: the record's creation, and the
 * same session's edits that it builds on. A slow request dates such an edit too late.
 */
export function raiseEditTime(context, entity, record, { payload, baseValues }) {
  const ownFields = listFieldPaths(payload).filter(
    (field) => context.sessionId && record.fieldEdits[field]?.sessionId === context.sessionId,
  );
  const buildsOnOwnEdits = ownFields.every((field) =>
    isSameValue(entity, field, getFieldValue(record, field), getFieldValue(baseValues, field)),
  );

  const earliestTimes = buildsOnOwnEdits
    ? ownFields.map((field) => Date.parse(record.fieldEdits[field].at) + 1)
    : [];
  return new Date(Math.max(context.editedAt, record.createdAt, ...earliestTimes));
}
