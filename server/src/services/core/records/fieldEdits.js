import { isNil, omitBy } from 'es-toolkit';

// Each key of `customFields` is edited as a field of its own, with the path "customFields.<id>".
const CUSTOM_FIELD_PREFIX = 'customFields.';

export function isCustomFieldPath(fieldPath) {
  return fieldPath.startsWith(CUSTOM_FIELD_PREFIX);
}

export function getCustomFieldId(fieldPath) {
  return fieldPath.slice(CUSTOM_FIELD_PREFIX.length);
}

export function listFieldPaths({ customFields = {}, ...values }) {
  const customFieldPaths = Object.keys(customFields).map((id) => CUSTOM_FIELD_PREFIX + id);
  return [...Object.keys(values), ...customFieldPaths];
}

/** An unset custom field is null; it is undefined only when `values` has no `customFields`. */
export function getFieldValue(values, fieldPath) {
  if (!isCustomFieldPath(fieldPath)) {
    return values[fieldPath];
  }
  const customFieldId = getCustomFieldId(fieldPath);
  return values.customFields ? (values.customFields[customFieldId] ?? null) : undefined;
}

export function pickFieldPaths(values, fieldPaths) {
  const pickedValues = {};
  for (const fieldPath of fieldPaths) {
    const value = getFieldValue(values, fieldPath);
    if (isCustomFieldPath(fieldPath)) {
      pickedValues.customFields ??= {};
      pickedValues.customFields[getCustomFieldId(fieldPath)] = value;
    } else {
      pickedValues[fieldPath] = value;
    }
  }
  return pickedValues;
}

/** Expands the `customFields` patch in `changes` to the column's whole value; null removes a key. */
export function mergeNestedChanges(record, changes) {
  if (!changes.customFields) {
    return changes;
  }
  const customFields = omitBy({ ...record.customFields, ...changes.customFields }, isNil);
  return { ...changes, customFields };
}

/** Returns `fieldEdits` with the time and origin of each changed field. Times never go back. */
export function addFieldEdits(context, fieldEdits, changes) {
  const editedAt = context.editedAt.toISOString();
  const updatedEdits = { ...fieldEdits };

  for (const fieldPath of listFieldPaths(changes)) {
    const previousEditedAt = fieldEdits[fieldPath]?.at ?? editedAt;
    updatedEdits[fieldPath] = {
      at: previousEditedAt > editedAt ? previousEditedAt : editedAt,
      byMemberId: context.actor.member?.id ?? null,
      sessionId: context.sessionId,
      aliasId: context.aliasId,
    };
  }
  return updatedEdits;
}
