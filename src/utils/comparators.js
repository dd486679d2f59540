import { normalizeSearchText } from './search';

function compareValues(firstValue, secondValue) {
  if (firstValue === secondValue) {
    return 0;
  }
  return firstValue < secondValue ? -1 : 1;
}

// Ties are broken by id, as on the server, so that cached rows and server pages agree.

export function compareAscendingBy(field) {
  return (first, second) =>
    compareValues(first[field], second[field]) || compareValues(first.id, second.id);
}

export function compareDescendingBy(field) {
  const compareAscending = compareAscendingBy(field);
  return (first, second) => compareAscending(second, first);
}

/** Ignores case and accents. Keys are cached, because each edit sorts the list again. */
export function compareAlphabeticallyBy(field) {
  const sortKeysByRecord = new WeakMap();

  function getSortKey(record) {
    if (!sortKeysByRecord.has(record)) {
      sortKeysByRecord.set(record, normalizeSearchText(record[field]));
    }
    return sortKeysByRecord.get(record);
  }

  return (first, second) =>
    compareValues(getSortKey(first), getSortKey(second)) || compareValues(first.id, second.id);
}

export const compareOldestFirst = compareAscendingBy('createdAt');
export const compareNewestFirst = compareDescendingBy('createdAt');
export const compareByOrder = compareAscendingBy('order');

// On Hermes, localeCompare builds a collator for each comparison.
const collator = new Intl.Collator();

export function compareText(firstText, secondText) {
  return collator.compare(firstText, secondText);
}

export function compareByLabel(first, second) {
  return compareText(first.label, second.label);
}
