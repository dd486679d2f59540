import { isEqual, isNil } from 'es-toolkit';
import { getFieldValue, listFieldPaths, pickFieldPaths } from '../records/fieldEdits.js';

function parseDecimal(value) {
  return isNil(value) ? null : Number(value);
}

/** Ignores differences that normalization on write causes, such as "10.5" and "10.50". */
export function isSameValue({ decimalFields = [] }, fieldPath, firstValue, secondValue) {
  if (decimalFields.includes(fieldPath)) {
    return parseDecimal(firstValue) === parseDecimal(secondValue);
  }
  if (firstValue instanceof Date) {
    return firstValue.getTime() === Date.parse(secondValue);
  }
  const normalizeValue = (value) => (typeof value === 'string' ? value.trim() || null : value);
  return isEqual(normalizeValue(firstValue), normalizeValue(secondValue));
}

export function isLatestEdit(context, record, fieldPath) {
  const storedEdit = record.fieldEdits[fieldPath];
  return !storedEdit || context.editedAt.toISOString() >= storedEdit.at;
}

/**
 * Decides each field of an update. A field conflicts when the stored value differs from the new
 * one, and either differs from the base value or was edited later, since a value can be changed
 * and changed back. The later edit then wins.
 * @param {object} update `values`, `baseValues`, and optional `retainedFields`, whose stored value
 *   wins regardless of time.
 * @returns {{ changes: object, repeatedValues: object, conflicts: object[] }} `repeatedValues`
 *   are later edits to the value that is already stored.
 */
export function resolveConflicts(context, entity, record, update) {
  const { values, baseValues, retainedFields = [] } = update;
  const createdAt = record.createdAt.toISOString();
  const changedPaths = [];
  const repeatedPaths = [];
  const conflicts = [];

  for (const field of listFieldPaths(values)) {
    const baseValue = getFieldValue(baseValues, field);
    const storedEdit = {
      at: createdAt,
      byMemberId: null,
      ...record.fieldEdits[field],
      value: getFieldValue(record, field),
    };
    const incomingEdit = {
      at: context.editedAt.toISOString(),
      byMemberId: context.actor.member?.id ?? null,
      value: getFieldValue(values, field),
    };

    const isIncomingLater = isLatestEdit(context, record, field);
    const isRetained = retainedFields.includes(field);
    const canWin = isIncomingLater && !isRetained;

    if (isSameValue(entity, field, storedEdit.value, incomingEdit.value)) {
      if (canWin) {
        repeatedPaths.push(field);
      }
      continue;
    }

    const isBaseOutdated =
      baseValue !== undefined && !isSameValue(entity, field, storedEdit.value, baseValue);
    const wasEditedLater = !isIncomingLater && storedEdit.at > createdAt;

    if (!isBaseOutdated && !wasEditedLater && !isRetained) {
      changedPaths.push(field);
    } else if (canWin) {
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
