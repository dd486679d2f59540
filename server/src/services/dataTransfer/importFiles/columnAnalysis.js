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

/** A column's date order or decimal separator follows from its cells that have only one reading. */
function addFormatEvidence(evidence, text, readings) {
  const formats = Object.keys(readings);
  if (formats.length === 1) {
    evidence.provenFormats.add(formats[0]);
  } else if (!evidence.ambiguousCell && new Set(Object.values(readings)).size > 1) {
    evidence.ambiguousCell = { text, readings };
  }
}

/** Without a `format`, `ambiguousCell` is the first cell whose value depends on it, if any. */
function inferFormat({ provenFormats, ambiguousCell }) {
  return provenFormats.size === 1
    ? { format: [...provenFormats][0], ambiguousCell: null }
    : { format: null, ambiguousCell };
}

function createTypeEvidence() {
  return { fitsEveryCell: true, provenFormats: new Set(), ambiguousCell: null };
}

function addTypeEvidence(evidence, cell, listReadings) {
  const text = String(cell);
  if (text.length > MAX_FORMATTED_TEXT_LENGTH) {
    evidence.fitsEveryCell = false;
    return;
  }

  const isFormatted = typeof cell === 'string' && SEPARATED_DIGITS_PATTERN.test(cell);
  if (!isFormatted && !evidence.fitsEveryCell) {
    return;
  }
  const readings = listReadings(text);
  evidence.fitsEveryCell &&= Object.keys(readings).length > 0;
  if (isFormatted) {
    addFormatEvidence(evidence, text, readings);
  }
}

/** Its size does not grow with the number of rows. */
export function createColumnStatistics() {
  return {
    cellCount: 0,
    firstDistinctCells: new Set(),
    hasCode: false,
    hasOnlyBooleans: true,
    dateEvidence: createTypeEvidence(),
    numberEvidence: createTypeEvidence(),
  };
}

/**
 * Call it for every cell, since any column can later be mapped to a date or number field.
 * @param {string | number} cell
 */
export function addCellToStatistics(statistics, cell) {
  if (cell === '') {
    return;
  }
  statistics.cellCount += 1;

  const { firstDistinctCells } = statistics;
  if (firstDistinctCells.has(cell)) {
    return;
  }
  if (firstDistinctCells.size <= MAX_LISTED_VALUE_COUNT) {
    // Unlike a copy, a substring keeps its whole slice of the file in memory.
    firstDistinctCells.add(typeof cell === 'string' ? structuredClone(truncateName(cell)) : cell);
  }

  statistics.hasCode ||= CODE_PATTERN.test(cell);
  statistics.hasOnlyBooleans &&= parseBoolean(String(cell)) !== undefined;
  addTypeEvidence(statistics.dateEvidence, cell, listDateReadings);
  addTypeEvidence(statistics.numberEvidence, cell, listNumberReadings);
}

/** Returns the type of custom field that holds every cell of the column. */
function suggestType(statistics) {
  const { cellCount, firstDistinctCells, numberEvidence, dateEvidence } = statistics;
  if (numberEvidence.fitsEveryCell) {
    return cellCount > 0 && !statistics.hasCode ? 'number' : 'text';
  }
  if (statistics.hasOnlyBooleans) {
    return 'boolean';
  }
  if (dateEvidence.fitsEveryCell) {
    return 'date';
  }
  const maxOptionCount = Math.min(MAX_SUGGESTED_OPTION_COUNT, cellCount / 3);
  return firstDistinctCells.size <= maxOptionCount ? 'choice' : 'text';
}

export function describeColumn(statistics) {
  const distinctTexts = [...statistics.firstDistinctCells].map(String);
  const dateResult = inferFormat(statistics.dateEvidence);
  const numberResult = inferFormat(statistics.numberEvidence);

  return {
    samples: distinctTexts.slice(0, SAMPLE_COUNT),
    distinctTexts: distinctTexts.length <= MAX_LISTED_VALUE_COUNT ? distinctTexts : [],
    suggestedType: suggestType(statistics),
    dateOrder: dateResult.format,
    ambiguousDate: dateResult.ambiguousCell,
    decimalSeparator: numberResult.format,
    ambiguousNumber: numberResult.ambiguousCell,
  };
}
