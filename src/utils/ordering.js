/** Returns a copy of `elements` with the one at `fromIndex` moved to `toIndex`. */
export function moveElement(elements, fromIndex, toIndex) {
  const orderedElements = elements.filter((_, index) => index !== fromIndex);
  orderedElements.splice(toIndex, 0, elements[fromIndex]);
  return orderedElements;
}

/** Returns the `order` that puts a new record after `records`. */
export function getNextOrder(records) {
  return Math.max(-1, ...records.map(({ order = -1 }) => order)) + 1;
}
