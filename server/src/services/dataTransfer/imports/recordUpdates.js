import { isEqual, omitBy, pick } from 'es-toolkit';
import { ApiError } from '../../../errors.js';
import { collectOtherAddresses } from '../../core/people/personAddresses.js';
import { buildEnrichment, calculateEnrichment } from '../../core/people/personEnrichment.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { getFieldValue, listFieldPaths, pickFieldPaths } from '../../core/records/fieldEdits.js';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';

function hasEqualValue(first, second, fieldPath) {
  const [firstValue, secondValue] = [first, second].map((values) =>
    JSON.stringify(getFieldValue(values, fieldPath)),
  );
  return firstValue === secondValue;
}

/** Returns the updatable `values` that differ from the record's. */
function pickChanges({ updatableFields }, record, values) {
  const fieldPaths = listFieldPaths(pick(values, updatableFields));
  return pickFieldPaths(
    values,
    fieldPaths.filter((fieldPath) => !hasEqualValue(values, record, fieldPath)),
  );
}

async function buildFilledValues(context, model, record, values) {
  const { changes } = calculateEnrichment({ tags: [], ...record }, values);
  // Only a new email address needs a query, because another person can have it.
  const addsEmail = record.otherEmails && (changes.email || changes.otherEmails);
  return addsEmail ? (await buildEnrichment(context, model, record, values)).changes : changes;
}

/** A blank cell clears nothing. Tags combine, and a replaced address stays as a further one. */
async function buildReplacedValues(context, model, record, input) {
  const filledRecord = { ...record, ...(await buildFilledValues(context, model, record, input)) };
  const values = { ...omitBy(input, (value) => value === ''), tags: filledRecord.tags };
  if (!record.otherEmails) {
    return values;
  }

  const isRowEmail = (email) => toComparableText(email) === toComparableText(values.email);
  const mainAddresses = {
    email: filledRecord.otherEmails.find(isRowEmail) ?? filledRecord.email,
    phone: values.phone ?? filledRecord.phone,
  };
  return { ...values, ...mainAddresses, ...collectOtherAddresses(mainAddresses, [filledRecord]) };
}

const VALUE_BUILDER_BY_ACTION = { fill_blanks: buildFilledValues, update: buildReplacedValues };

/** Returns the saved record, or null when a business rule refuses the changes. */
async function saveChanges(context, importer, record, changes) {
  const { updateRecord = findEntity(importer.entityName).operations.update } = importer;
  try {
    return await updateRecord(context, record, changes);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return null;
  }
}

async function lockRecordsById(context, model, ids) {
  const records = await findRecords(context, model, { id: ids }, { order: ['id'], lock: true });
  return new Map(records.map((record) => [record.id, record]));
}

/** Applies each draft to the record that it duplicates. One that changed it gets `changes`. */
export async function updateDuplicates(context, importer, duplicateAction, drafts) {
  const buildValues = VALUE_BUILDER_BY_ACTION[duplicateAction];
  if (!buildValues || !importer.updatableFields || drafts.length === 0) {
    return;
  }

  const { model } = findEntity(importer.entityName);
  const ids = drafts.map((draft) => draft.duplicateId);
  const recordsById = await lockRecordsById(context, model, ids);

  for (const draft of drafts.filter(({ duplicateId }) => recordsById.has(duplicateId))) {
    const record = recordsById.get(draft.duplicateId);
    const input = pick(draft.values, importer.updatableFields);
    const changes = pickChanges(importer, record, await buildValues(context, model, record, input));
    if (isEqual(changes, {})) {
      continue;
    }

    const savedRecord = await saveChanges(context, importer, record, changes);
    const after = savedRecord ? pickChanges(importer, record, savedRecord) : {};
    draft.isUpdateRefused = isEqual(after, {});
    if (!draft.isUpdateRefused) {
      draft.changes = { before: pickFieldPaths(record, listFieldPaths(after)), after };
      recordsById.set(record.id, savedRecord);
    }
  }
}

/**
 * Restores each field that still has the value that the import gave it.
 * @param {{ recordId: string, changes: { before: object, after: object } }[]} rows The last first.
 */
export async function revertUpdates(context, importer, rows) {
  const ids = rows.map((row) => row.recordId);
  const recordsById = await lockRecordsById(context, findEntity(importer.entityName).model, ids);

  for (const { recordId, changes } of rows.filter((row) => recordsById.has(row.recordId))) {
    const record = recordsById.get(recordId);
    const fieldPaths = listFieldPaths(changes.after).filter((fieldPath) =>
      hasEqualValue(changes.after, record, fieldPath),
    );
    if (fieldPaths.length > 0) {
      const values = pickFieldPaths(changes.before, fieldPaths);
      recordsById.set(recordId, (await saveChanges(context, importer, record, values)) ?? record);
    }
  }
}
