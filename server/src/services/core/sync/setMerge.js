import { differenceBy, differenceWith, isEqual, unionBy } from 'es-toolkit';
import { matchesSchema } from '../records/contractSchemas.js';
import { toComparableText } from '../records/normalization.js';

/** Returns `[field, getKey]` for each set, where `getKey` identifies an element. */
function listSetFields({ setFields = [], keyByObjectSetField = {} }) {
  return [
    ...setFields.map((field) => [field, toComparableText]),
    ...Object.entries(keyByObjectSetField).map(([field, key]) => [
      field,
      (element) => element?.[key],
    ]),
  ];
}

/** Applies to `storedSet` what turned `baseSet` into `editedSet`. */
function mergeSet({ storedSet, baseSet, editedSet }, getKey) {
  // Without a concurrent edit, the edit's own order applies.
  if (isEqual(storedSet, baseSet)) {
    return editedSet;
  }

  const removedElements = differenceBy(baseSet, editedSet, getKey);
  const addedElements = differenceBy(editedSet, baseSet, getKey);
  const changedElements = differenceWith(editedSet, [...baseSet, ...addedElements], isEqual);

  const remainingElements = differenceBy(storedSet, removedElements, getKey).map(
    (element) => changedElements.find((changed) => getKey(changed) === getKey(element)) ?? element,
  );
  return unionBy(remainingElements, addedElements, getKey);
}

/** An edit of a duplicate that precedes its merge only adds to the survivor's set. */
function addToSet({ storedSet, baseSet, editedSet }, getKey) {
  return unionBy(storedSet, differenceBy(editedSet, baseSet, getKey), getKey);
}

/**
 * Returns the merged value of each set in `values`. It leaves out a set without a base value, and
 * one whose merged value would pass the field's size limit.
 */
export function mergeSets(entity, record, { values, baseValues, precedesMerge }) {
  const combineSets = precedesMerge ? addToSet : mergeSet;

  const mergedEntries = listSetFields(entity)
    .filter(([field]) => values[field] && Array.isArray(baseValues[field]))
    .map(([field, getKey]) => {
      const sets = {
        storedSet: record[field],
        baseSet: baseValues[field],
        editedSet: values[field],
      };
      return [field, combineSets(sets, getKey)];
    })
    .filter(([field, mergedSet]) =>
      matchesSchema(`${entity.schemaName}Update`, { id: record.id, [field]: mergedSet }),
    );
  return Object.fromEntries(mergedEntries);
}
