import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toStorableText } from '../../core/records/normalization.js';

/** @typedef {{ name: string, address: string | null }} Person */

/** @type {Person} */
export const UNKNOWN_PERSON = { name: '', address: null };

const ADDRESS_DELIMITER_PATTERN = /[\s<>()[\],;:"?]+/;

/** @returns {Person} Its address is null unless it is well formed. */
export function toPerson({ name, address }) {
  const normalizedAddress = toStorableText(address ?? '').toLowerCase();
  return {
    name: toStorableText(name ?? ''),
    address: matchesSchema('Email', normalizedAddress) ? normalizedAddress : null,
  };
}

/** @param addressHeader mailparser's value, which is an array for a repeated header. */
export function listPeople(addressHeader = []) {
  return [addressHeader]
    .flat()
    .flatMap((header) => header.value)
    .flatMap((entry) => entry.group ?? entry)
    .map(toPerson)
    .filter(({ address }) => address);
}

export function extractAddresses(text) {
  return text
    .split(ADDRESS_DELIMITER_PATTERN)
    .filter((word) => word.includes('@'))
    .flatMap((address) => toPerson({ address }).address ?? []);
}

/** Lists the unfolded raw value of each header that has one of the lower-case `headerNames`. */
export function listHeaderValues({ headerLines }, ...headerNames) {
  return headerLines
    .filter(({ key }) => headerNames.includes(key))
    .map(({ line }) =>
      line
        .slice(line.indexOf(':') + 1)
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

export function listHeaderAddresses(source, ...headerNames) {
  return listHeaderValues(source, ...headerNames).flatMap(extractAddresses);
}

/** @param {Record<string, RegExp>} valuePatternByName True if any one of them matches. */
export function hasMatchingHeader(source, valuePatternByName) {
  return Object.entries(valuePatternByName).some(([headerName, pattern]) =>
    listHeaderValues(source, headerName).some((value) => pattern.test(value)),
  );
}
