import { Activity } from '../../models/Activity.js';
import { formatFields } from '../capture/formFields.js';
import { insertRecords } from '../records/recordStore.js';

const MAX_NOTE_LENGTH = 100_000;

/**
 * The bulk form of addTimelineEvent, for records that the transaction created.
 * @param {{ record: object, event: object, body?: string }[]} events
 */
export function addTimelineEvents(context, parentType, events) {
  const activities = events.map(({ record, event, body = '' }) => ({
    kind: 'note',
    event,
    body,
    at: context.editedAt,
    parentType,
    parentId: record.id,
    parentOwnerId: record.ownerId ?? null,
  }));
  return insertRecords(context, Activity, activities);
}

/** Keeps the mapped values that no field could hold, such as a second phone number. */
export function addUnusedValueNotes(context, parentType, fileName, createdResults) {
  const events = createdResults
    .filter(({ entry }) => entry.unusedValues.length > 0)
    .map(({ entry, record }) => ({
      record,
      event: { type: 'record_imported', fileName },
      body: formatFields(entry.unusedValues).slice(0, MAX_NOTE_LENGTH).toWellFormed(),
    }));
  return addTimelineEvents(context, parentType, events);
}
