/** Returns one "name: value" line for each field that has a value. */
export function formatFields(fields) {
  return fields
    .filter(({ value }) => value !== '')
    .map(({ name, value }) => `${name}: ${value}`)
    .join('\n');
}
