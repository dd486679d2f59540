import { isEqual, isNil } from 'es-toolkit';
import { getFieldValue, listFieldPaths, pickFieldPaths } from '../records/fieldEdits.js';

function parseDecimal(value) {
  return isNil(value) ? null : Number(value);
}

/** Ignores differences that normalization on write causes, such as "10.5" and "10.50". */
function isSameValue({ decimalFields = [] }, fieldPath, firstValue, secondValue) {
  if (decimalFields.includes(fieldPath)) {
    return parseDecimal(firstValue) === parseDecimal(secondValue);
  }
  if (firstValue instanceof Date) {
    return firstValue.getTime() === Date.parse(secondValue);
  }
  const normalizeValue = (value) => (typeof value === 'string' ? value.trim() || null : value);
  return isEqual(normalizeValue(firstValue), normalizeValue(secondValue));
}

/**
 * Decides each field of an update. A field conflicts when the stored value differs from both its
 * base value and its new value; the later edit then wins. Without a base value, a field conflicts
 * only when the stored edit is later.
 * @returns {{ changes: object, repeatedValues: object, conflicts: object[] }} `repeatedValues`
 *   are edits to the value that is already stored.
 */
export function resolveConflicts(context, entity, record, { values, baseValues }) {
  const changedPaths = [];
  const repeatedPaths = [];
  const conflicts = [];

  for (const field of listFieldPaths(values)) {
    const baseValue = getFieldValue(baseValues, field);
    const storedEdit = {
      at: record.createdAt.toISOString(),
      byMemberId: null,
      ...record.fieldEdits[field],
      value: getFieldValue(record, field),
    };
    const incomingEdit = {
      at: context.editedAt.toISOString(),
      byMemberId: context.actor.member?.id ?? null,
      value: getFieldValue(values, field),
    };

    if (isSameValue(entity, field, storedEdit.value, incomingEdit.value)) {
      repeatedPaths.push(field);
      continue;
    }

    const isIncomingLater = !record.fieldEdits[field] || incomingEdit.at >= storedEdit.at;
    const isConflict =
      baseValue === undefined
        ? !isIncomingLater
        : !isSameValue(entity, field, storedEdit.value, baseValue);

    if (!isConflict) {
      changedPaths.push(field);
    } else if (isIncomingLater) {
      changedPaths.push(field);
      conflicts.push({ field, winningEdit: incomingEdit, losingEdit: storedEdit });
    } else {
      conflicts.push({ field, winningEdit: storedEdit, losingEdit: incomingEdit });
    }
  }

  return {
    changes: pickFieldPaths(values, changedPaths),
    repeatedValues: pickFieldPaths(values, repeatedPaths),
    conflicts,
  };
}
