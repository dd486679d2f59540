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

export const compareOldestFirst = compareAscendingBy('createdAt');
export const compareNewestFirst = compareDescendingBy('createdAt');
export const compareByOrder = compareAscendingBy('order');

export function compareByLabel(first, second) {
  return first.label.localeCompare(second.label);
}
