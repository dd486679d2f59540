import { capitalize, lowerCase } from 'es-toolkit';

/** Returns one "name: value" line for each field that has a value. */
export function formatFields(fields) {
  return fields
    .filter(({ value }) => value !== '')
    .map(({ name, value }) => `${name}: ${value}`)
    .join('\n');
}

/** Turns "closeDate" into "Close date", and "targetMemberIds" into "Target members". */
export function formatFieldName(field) {
  return capitalize(lowerCase(field.replace(/Id(s?)$/, '$1')));
}
