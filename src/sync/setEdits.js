import { findSetKeyGetter } from '../api/entityDeclarations';

// An update holds a whole set, such as tags, but the server applies only its difference from the
// base value.

export function listSetFields({ entity, payload }) {
  return Object.keys(payload).filter((field) => findSetKeyGetter(entity, field));
}

function subtractSet(set, otherSet) {
  const otherTexts = new Set(otherSet.map((element) => JSON.stringify(element)));
  return set.filter((element) => !otherTexts.has(JSON.stringify(element)));
}

/** Lists the keys of the elements that an update adds to, removes from or changes in `field`. */
export function listEditedKeys({ entity, payload, baseValues }, field) {
  const [baseSet, editedSet] = [baseValues[field] ?? [], payload[field]];
  const editedElements = [...subtractSet(editedSet, baseSet), ...subtractSet(baseSet, editedSet)];
  return editedElements.map(findSetKeyGetter(entity, field));
}

/** Returns `set` with the additions, removals and changes that `update` makes in `field`. */
export function applySetEdit(set, update, field) {
  const getKey = findSetKeyGetter(update.entity, field);
  const editedKeys = listEditedKeys(update, field);
  const isEdited = (element) => editedKeys.includes(getKey(element));

  return [
    ...set.filter((element) => !isEdited(element)),
    ...update.payload[field].filter(isEdited),
  ];
}
