import { isEmptyObject, pick, pickBy } from 'es-toolkit';
import { buildEnrichment } from '../../core/people/personEnrichment.js';
import { formatFieldName, formatFields } from '../../core/text/fieldText.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { NAME_FIELDS } from './importedPeople.js';
import { pickDifferingValues, RECORD_TYPES } from './recordTypes.js';

// A person keeps every address, so a second one is no disagreement.
const UNREPORTED_FIELDS = ['email', 'phone', 'contactId', 'stageId'];

async function buildChanges(context, recordType, { record, values, isSameSource }) {
  if (recordType === 'company') {
    return pickBy(values, (_value, field) => !record[field]);
  }
  if (recordType === 'opportunity') {
    // The file was an older copy of this deal, so its unedited fields catch up.
    return pickBy(values, (_value, field) => isSameSource && !record.fieldEdits[field]);
  }
  return (await buildEnrichment(context, RECORD_TYPES[recordType].model, record, values)).changes;
}

function pickDisputedValues(record, values) {
  return pickBy(pickDifferingValues(values, record), Boolean);
}

async function reportDisputedValues(context, parent, disputedValues) {
  const fields = Object.entries(disputedValues)
    .filter(([field]) => !UNREPORTED_FIELDS.includes(field))
    .map(([field, value]) => ({ name: formatFieldName(field), value }));
  if (fields.length > 0) {
    const event = { type: 'vendor_values_differ', vendorName: context.sync.vendor.name };
    await addTimelineEvent(context, parent, { event, body: formatFields(fields) });
  }
}

/**
 * Joins a locked record and a vendor record that existed independently. Each fills the other's
 * blanks. Where both have a value, each keeps its own until someone edits that field.
 * @param {{ record: object, values: object, isSameSource?: boolean }} match
 * @returns {Promise<object>} The link's `recordId`, `syncedValues` and `unsentValues`.
 */
export async function applyFirstMatch(context, recordType, match) {
  const { record, values } = match;
  const linkValues = { recordId: record.id, syncedValues: values, syncedVersion: null };
  if (isEmptyObject(pickDisputedValues(record, values))) {
    return { ...linkValues, unsentValues: {} };
  }

  const changes = await buildChanges(context, recordType, match);
  const savedRecord = isEmptyObject(changes)
    ? record
    : await RECORD_TYPES[recordType].updateRecord(context, record, changes);

  const disputedValues = pickDisputedValues(savedRecord, values);
  await reportDisputedValues(context, { type: recordType, record: savedRecord }, disputedValues);

  const fields = Object.keys(disputedValues);
  // Parts of two different names must not combine.
  const nameFields = fields.some((field) => NAME_FIELDS.includes(field)) ? NAME_FIELDS : [];
  return { ...linkValues, unsentValues: pick(savedRecord, [...fields, ...nameFields]) };
}
