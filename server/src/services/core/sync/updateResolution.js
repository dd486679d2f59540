import { mapValues, omit, pick } from 'es-toolkit';
import { getFieldValue, listFieldPaths } from '../records/fieldEdits.js';
import { isEmptyValue } from '../records/normalization.js';
import { isLatestEdit, isSameValue, resolveConflicts } from './conflicts.js';
import { mergeSets } from './setMerge.js';

/** An edit of a duplicate that precedes its merge only fills the survivor's blank fields. */
function listRetainedFields({ aliasId }, entity, survivor, { values, precedesMerge }) {
  if (!aliasId) {
    return [];
  }

  function hasOwnValue(field) {
    const value = getFieldValue(survivor, field);
    return !isEmptyValue(value) && survivor.fieldEdits[field]?.aliasId !== aliasId;
  }

  return listFieldPaths(values).filter(
    (field) => entity.lifecycleFields?.includes(field) || (precedesMerge && hasOwnValue(field)),
  );
}

/** Returns what the update's winning edits imply for the fields that it does not edit itself. */
function findImpliedValues(context, entity, record, { values, baseValues, retainedFields }) {
  const seenValues = { ...record, ...baseValues };
  const editedFields = Object.keys(values).filter(
    (field) => !isSameValue(entity, field, seenValues[field], values[field]),
  );
  const winningFields = editedFields.filter(
    (field) => isLatestEdit(context, record, field) && !retainedFields.includes(field),
  );

  const impliedValues = entity.getImpliedValues?.(context, record, pick(values, winningFields));
  return omit(impliedValues ?? {}, editedFields);
}

/**
 * Decides an outbox update: sets merge, and every other value, given or implied, follows the rule
 * of resolveConflicts, whose result this returns.
 * @param {object} update `values`, `baseValues`, and `precedesMerge` for an edit that was made to
 *   the duplicate `context.aliasId` before `record` replaced it.
 */
export function resolveUpdate(context, entity, record, update) {
  const mergedSets = mergeSets(entity, record, update);
  const retainedFields = listRetainedFields(context, entity, record, update);
  const impliedValues = findImpliedValues(context, entity, record, { ...update, retainedFields });
  const values = { ...omit(update.values, Object.keys(mergedSets)), ...impliedValues };

  const { changes, ...resolution } = resolveConflicts(context, entity, record, {
    values,
    baseValues: omit(update.baseValues, Object.keys(impliedValues)),
    retainedFields,
  });

  // The service fills in an implied value that `changes` lacks, so one that lost must be stated.
  const storedValues = mapValues(
    entity.getImpliedValues?.(context, record, changes) ?? {},
    (_value, field) => record[field],
  );
  return { ...resolution, changes: { ...storedValues, ...changes, ...mergedSets } };
}
