function isEmptyValue(value) {
  return value == null || value === false || value.length === 0;
}

function trimText(value) {
  return typeof value === 'string' ? value.trim() : value;
}

/** Ignores what storing changes: outer spaces, the order of keys and the form of an empty value. */
export function hasSameContent(firstValue, secondValue) {
  const [first, second] = [firstValue, secondValue].map(trimText);
  if (isEmptyValue(first) || isEmptyValue(second)) {
    return isEmptyValue(first) && isEmptyValue(second);
  }
  if (typeof first !== 'object' || typeof second !== 'object') {
    return first === second;
  }
  return Object.keys({ ...first, ...second }).every((key) =>
    hasSameContent(first[key], second[key]),
  );
}
