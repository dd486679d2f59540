import { capitalize, lowerCase } from 'es-toolkit';

// A leading apostrophe makes a spreadsheet keep a cell as text. csv-stringify adds it to formulas.
// These other texts get it here: digits that would lose a leading zero or precision, and text that
// already starts with an apostrophe, which removeTextPrefix could not otherwise tell apart.
const NEEDS_PREFIX_PATTERN = /^(?:'|0\d+$|\d{12,}$)/;
const PREFIX_PATTERN = /^'(?=['=+\-@＝＋－＠]|0\d+$|\d{12,}$)/;

const LIST_ITEM_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=[,;]|$)|[^,;]+/g;

/** Google Contacts puts it between the values of one cell. */
export const MULTI_VALUE_SEPARATOR = ' ::: ';

export function addTextPrefix(text) {
  return NEEDS_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

export function removeTextPrefix(text) {
  return text.replace(PREFIX_PATTERN, '');
}

/** Turns "web_form" into "Web form". */
export function formatEnumValue(value) {
  return value && capitalize(lowerCase(value));
}

/** Puts a list in one cell, with quotes around each item that contains a separator. */
export function joinListItems(items) {
  return items
    .map((item) => (/[,;"]|:::/.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join('; ');
}

export function splitListItems(text) {
  return [...text.matchAll(LIST_ITEM_PATTERN)].flatMap(
    ([item, quotedItem]) => quotedItem?.replaceAll('""', '"') ?? item.split(MULTI_VALUE_SEPARATOR),
  );
}
