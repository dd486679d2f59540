import { truncateName } from '../../core/records/normalization.js';
import { parseBoolean } from '../../core/text/booleanText.js';
import { listDateReadings } from '../../core/text/dateText.js';
import { listNumberReadings } from '../../core/text/numberText.js';

const SAMPLE_COUNT = 3;
const MAX_LISTED_VALUE_COUNT = 100;
const MAX_SUGGESTED_OPTION_COUNT = 12;
const MAX_FORMATTED_TEXT_LENGTH = 64;

// Only such texts can depend on a date order or on a decimal separator.
const SEPARATED_DIGITS_PATTERN = /\d[.,/-] ?\d/;

// As a number, a postal code, a phone number or a long identifier would lose characters.
const CODE_PATTERN = /^(?:0\d|\+|\d{12})/;

/**
 * Infers a column's date order or decimal separator from its cells that have only one reading.
 * Without a `format`, `ambiguousCell` is the first cell whose value depends on it, if any.
 */
function inferFormat(texts, listReadings) {
  const provenFormats = new Set();
  let ambiguousCell = null;

  for (const text of texts) {
    const readings = listReadings(text);
    const formats = Object.keys(readings);
    if (formats.length === 1) {
      provenFormats.add(formats[0]);
    } else if (!ambiguousCell && new Set(Object.values(readings)).size > 1) {
      ambiguousCell = { text, readings };
    }
  }
  return provenFormats.size === 1
    ? { format: [...provenFormats][0], ambiguousCell: null }
    : { format: null, ambiguousCell };
}

function hasReading(text, listReadings) {
  return text.length <= MAX_FORMATTED_TEXT_LENGTH && Object.keys(listReadings(text)).length > 0;
}

/** Returns the type of custom field that holds every one of `distinctTexts`. */
function suggestType(distinctTexts, cellCount) {
  const isNumber = (text) => hasReading(text, listNumberReadings);
  if (distinctTexts.every(isNumber)) {
    const isQuantity = cellCount > 0 && !distinctTexts.some((text) => CODE_PATTERN.test(text));
    return isQuantity ? 'number' : 'text';
  }
  if (distinctTexts.every((text) => parseBoolean(text) !== undefined)) {
    return 'boolean';
  }
  if (distinctTexts.every((text) => hasReading(text, listDateReadings))) {
    return 'date';
  }
  const maxOptionCount = Math.min(MAX_SUGGESTED_OPTION_COUNT, cellCount / 3);
  return distinctTexts.length <= maxOptionCount ? 'choice' : 'text';
}

/**
 * Examines every cell, since any column can later be mapped to a date or number field.
 * @param {(string | number)[]} cells The column's cells that are not empty.
 */
export function analyzeColumn(cells) {
  const distinctCells = [...new Set(cells)];
  const distinctTexts = distinctCells.map(String);
  const formattedTexts = distinctCells.filter(
    (cell) => cell.length <= MAX_FORMATTED_TEXT_LENGTH && SEPARATED_DIGITS_PATTERN.test(cell),
  );
  const dateResult = inferFormat(formattedTexts, listDateReadings);
  const numberResult = inferFormat(formattedTexts, listNumberReadings);

  return {
    samples: distinctTexts.slice(0, SAMPLE_COUNT).map(truncateName),
    distinctTexts:
      distinctTexts.length <= MAX_LISTED_VALUE_COUNT ? distinctTexts.map(truncateName) : [],
    suggestedType: suggestType(distinctTexts, cells.length),
    dateOrder: dateResult.format,
    ambiguousDate: dateResult.ambiguousCell,
    decimalSeparator: numberResult.format,
    ambiguousNumber: numberResult.ambiguousCell,
  };
}
