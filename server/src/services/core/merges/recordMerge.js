import { addTimelineEvent } from '../timeline/activities.js';
import { formatFieldName, formatFields } from '../text/fieldText.js';
import { listCustomFields } from '../customFields/customFields.js';
import { listEmails, listPhones } from '../people/personAddresses.js';
import { getCustomFieldPath } from '../records/customFieldValues.js';
import { getFieldValue, mergeNestedChanges } from '../records/fieldEdits.js';
import { findRecords, getRecord, updateRecords } from '../records/recordStore.js';
import { addRecordAlias } from '../sync/recordAliases.js';
import { findEntityByModel } from '../records/entityRegistry.js';
import { assertNotErased } from '../records/erasedRecords.js';
import { isEmptyValue, normalizeTags } from '../records/normalization.js';
import { loadReferencedRecords } from '../records/referencedRecords.js';

/**
 * @typedef {object} Merge
 * @property {import('../records/entityRegistry.js').Entity} entity
 * @property {object} survivor
 * @property {object} duplicate
 * @property {string[]} fieldsFromDuplicate
 */

const MAX_SET_SIZE = 50;

/** @returns {Promise<Merge>} Both are one record when an earlier merge already joined them. */
export async function lockMergeRecords(
  context,
  model,
  { survivorId, duplicateId, fieldsFromDuplicate = [] },
) {
  // Locking in id order prevents a deadlock with the opposite merge.
  const records = await findRecords(
    context,
    model,
    { id: [survivorId, duplicateId] },
    { order: ['id'], lock: true },
  );
  const entity = findEntityByModel(model);
  records.forEach((record) => assertNotErased(context, entity, record));

  return {
    entity,
    survivor: await getRecord(context, model, survivorId),
    duplicate: await getRecord(context, model, duplicateId),
    fieldsFromDuplicate,
  };
}

/** Returns the record whose value of `fieldPath` is kept. */
export function selectSourceRecord({ survivor, duplicate, fieldsFromDuplicate }, fieldPath) {
  const usesDuplicateValue =
    fieldsFromDuplicate.includes(fieldPath) || isEmptyValue(getFieldValue(survivor, fieldPath));
  return usesDuplicateValue ? duplicate : survivor;
}

export function selectValues(merge, fields) {
  return Object.fromEntries(
    fields.map((field) => [field, selectSourceRecord(merge, field)[field]]),
  );
}

/** Returns the union of both records' values for each of the entity's `setFields`. */
export function combineSetValues({ entity: { setFields = [] }, survivor, duplicate }) {
  return Object.fromEntries(
    setFields.map((field) => [
      field,
      normalizeTags([...survivor[field], ...duplicate[field]]).slice(0, MAX_SET_SIZE),
    ]),
  );
}

function selectCustomFieldValues(merge) {
  const ids = Object.keys({ ...merge.survivor.customFields, ...merge.duplicate.customFields });
  return Object.fromEntries(
    ids.map((id) => [id, selectSourceRecord(merge, getCustomFieldPath({ id })).customFields[id]]),
  );
}

/**
 * Returns the survivor with the chosen custom field values and the earlier creation time. The
 * values are not validated again: a choice can have lost an option.
 */
export async function redirectToSurvivor(context, model, merge) {
  const { survivor, duplicate } = merge;
  await addRecordAlias(context, duplicate.id, survivor.id);

  const [record] = await updateRecords(
    context,
    model,
    { id: survivor.id },
    {
      ...mergeNestedChanges(survivor, { customFields: selectCustomFieldValues(merge) }),
      createdAt: new Date(Math.min(survivor.createdAt, duplicate.createdAt)),
    },
  );
  return record;
}

function listDiscardedValues({ survivor, duplicate }, mergedRecord, fieldPath) {
  const retainedValues = [
    getFieldValue(mergedRecord, fieldPath),
    // An address can move between the main field and the list of others.
    listEmails(mergedRecord),
    listPhones(mergedRecord),
  ].flat();
  return [survivor, duplicate]
    .flatMap((record) => getFieldValue(record, fieldPath))
    .filter((value) => !isEmptyValue(value) && !retainedValues.includes(value));
}

/**
 * Puts the merge on the timeline, with each value of `fields` that `mergedRecord` did not keep.
 * @param {{ fields: string[], formatFunctionByField?: Record<string, Function>, duplicateName?: string }} options
 */
export async function addMergeNote(context, merge, mergedRecord, options) {
  const { entity, survivor, duplicate } = merge;
  const {
    fields,
    formatFunctionByField = {},
    duplicateName = entity.getTitle(duplicate),
  } = options;

  const referencedRecords = await loadReferencedRecords(context, entity.references ?? [], [
    survivor,
    duplicate,
  ]);
  const labelsByValue = new Map([
    [true, 'Yes'],
    [false, 'No'],
    ...[...referencedRecords].map(([id, { title }]) => [id, title]),
  ]);

  const customFields = await listCustomFields(context, entity.name);
  const namedFields = [
    ...fields.map((field) => ({ path: field, name: formatFieldName(field) })),
    ...customFields.map((customField) => ({
      path: getCustomFieldPath(customField),
      name: customField.name,
    })),
  ];
  const discardedFields = namedFields.flatMap(({ path, name }) =>
    listDiscardedValues(merge, mergedRecord, path).map((value) => ({
      name,
      value: formatFunctionByField[path]?.(value) ?? labelsByValue.get(value) ?? value,
    })),
  );

  const discardedText = formatFields(discardedFields);
  const parent = { type: entity.parentType, record: mergedRecord };
  await addTimelineEvent(context, parent, {
    event: {
      type: 'record_merged',
      duplicateId: duplicate.id,
      duplicateName,
    },
    body: discardedText && `Not kept:\n${discardedText}`,
  });
}
