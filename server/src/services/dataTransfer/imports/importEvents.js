import { addTimelineEvents } from '../../core/timeline/activities.js';
import { formatFields } from '../../core/text/fieldText.js';

const MAX_NOTE_LENGTH = 100_000;

/** Keeps the mapped values that no field could hold, such as an unknown owner. */
export function addUnusedValueNotes(context, parentType, fileName, drafts) {
  const events = drafts
    .filter(({ entry }) => entry.unusedValues.length > 0)
    .map(({ entry, record }) => ({
      record,
      event: { type: 'record_imported', fileName },
      body: formatFields(entry.unusedValues).slice(0, MAX_NOTE_LENGTH).toWellFormed(),
    }));
  return addTimelineEvents(context, parentType, events);
}
