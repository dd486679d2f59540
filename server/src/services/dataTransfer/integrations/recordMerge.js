import { mapValues, omit, pick } from 'es-toolkit';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { addConflictNote } from '../../core/sync/conflictNotes.js';
import { resolveConflicts } from '../../core/sync/conflicts.js';
import { isSameName, NAME_FIELDS } from './importedPeople.js';
import { pickDifferingValues, RECORD_TYPES } from './recordTypes.js';

/** A field that was never edited counts as written when its record was created. */
function addCreationEdits(record, values) {
  const creationEdits = mapValues(values, () => ({ at: record.createdAt.toISOString() }));
  return { ...record, fieldEdits: { ...creationEdits, ...record.fieldEdits } };
}

function attributeToVendor({ sync }, conflict, changes) {
  const vendorEditName = conflict.field in changes ? 'winningEdit' : 'losingEdit';
  return {
    ...conflict,
    [vendorEditName]: { ...conflict[vendorEditName], authorName: sync.vendor.name },
  };
}

/**
 * Applies the vendor's changes since `syncedValues`. Where both sides changed a field, the newer
 * edit wins and the other becomes a note.
 * @returns {Promise<object>} The link's next `syncedValues` and `unsentValues`.
 */
export async function mergeVendorValues(context, { record, values: vendorValues, ...link }) {
  const { recordType, syncedValues, unsentValues } = link;
  const isRenamed = recordType === 'company' || !isSameName(vendorValues, syncedValues);
  const values = isRenamed ? vendorValues : omit(vendorValues, NAME_FIELDS);
  const { writableFields, updateRecord } = RECORD_TYPES[recordType];
  const vendorChanges = pickDifferingValues(values, syncedValues);
  const baseValues = mapValues(vendorChanges, (_value, field) => syncedValues[field] ?? null);
  const entity = findEntityByParentType(recordType);
  const { changes, conflicts } = resolveConflicts(
    context,
    entity,
    addCreationEdits(record, vendorChanges),
    { values: vendorChanges, baseValues },
  );

  // Closing an opportunity would replace its close date, even one that the vendor has kept.
  const retainedValues = changes.status && values.closeDate ? { closeDate: record.closeDate } : {};
  const hasChanges = Object.keys(changes).length > 0;
  const savedRecord = hasChanges
    ? await updateRecord(context, record, { ...retainedValues, ...changes })
    : record;

  if (conflicts.length > 0) {
    const attributedConflicts = conflicts.map((conflict) =>
      attributeToVendor(context, conflict, changes),
    );
    await addConflictNote(context, entity, savedRecord, attributedConflicts);
  }

  // What the update derived, such as a default loss reason, is not an edit to write back.
  const derivedValues = pickDifferingValues(pick(savedRecord, writableFields), record);
  return {
    syncedValues: { ...syncedValues, ...values, ...derivedValues },
    unsentValues: omit(unsentValues, Object.keys(vendorChanges)),
  };
}
