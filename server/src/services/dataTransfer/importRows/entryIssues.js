/** Keeps the cell of `field` in the record's note. */
export function keepUnusedValue(entry, field) {
  const source = entry.sources[field];
  if (source) {
    entry.unusedValues.push({ name: source.column, value: source.value });
  }
}

/** Reports that the row is imported without the value of `field`, and keeps that value. */
export function addWarning(entry, code, field) {
  entry.warnings.push({ code, ...entry.sources[field] });
  keepUnusedValue(entry, field);
}

export function addError(entry, code, field) {
  entry.errors.push({ code, ...entry.sources[field] });
}
