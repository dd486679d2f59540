import { SSF, utils } from '@e965/xlsx';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { formatUnambiguousNumber } from '../../core/text/numberText.js';
import { listAttributes } from './xlsxParts.js';
import { readStringElement, unescapeText } from './xlsxStrings.js';

/**
 * What the cells of a workbook refer to.
 * @typedef {object} CellContext
 * @property {{ isDate: boolean, currency?: string }[]} styles
 * @property {boolean} uses1904Dates
 * @property {(index: number) => string} readSharedString
 */

// A spreadsheet stores 17 significant digits and shows 15.
const SIGNIFICANT_DIGIT_COUNT = 15;

// Matches the currency of '[$EUR] 0.00' or '0.00 "€"'. A bare "$" stands for any local currency.
const FORMAT_CURRENCY_PATTERN = /(?<=\[\$)(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})|(?!\$)\p{Sc}/u;

// A workbook does not store these formats, which include the East Asian and Thai ones.
const BUILT_IN_DATE_FORMAT_IDS = new Set(
  [range(14, 23), range(27, 37), range(45, 48), range(50, 59), range(71, 82)].flat(),
);

const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

// The 1900 system counts a 29 February 1900, which did not exist.
const LEAP_DAY_1900_SERIAL = 60;

export async function readStyles({ archive, stylesPath }) {
  const formats = await listAttributes(archive, stylesPath, 'numFmts', 'numFmt');
  const codesById = new Map(formats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  const styles = await listAttributes(archive, stylesPath, 'cellXfs', 'xf');

  return styles.map(({ numFmtId }) => {
    const code = codesById.get(numFmtId);
    return code
      ? { isDate: SSF.is_date(code), currency: FORMAT_CURRENCY_PATTERN.exec(code)?.[0] }
      : { isDate: BUILT_IN_DATE_FORMAT_IDS.has(Number(numFmtId)) };
  });
}

function formatIsoDate(text) {
  return text.replace(/(?:T00:00:00)?(?:\.\d+)?Z?$/, '').replace('T', ' ');
}

function convertSerialToTime(serial, { uses1904Dates }) {
  if (uses1904Dates) {
    return EPOCH_1904_MS + serial * millisecondsInDay;
  }
  return EPOCH_1900_MS + (serial < LEAP_DAY_1900_SERIAL ? serial + 1 : serial) * millisecondsInDay;
}

/** A time is stored as a fraction of a day, which can fall just short of its second. */
function readDate(serial, cellContext) {
  const time = convertSerialToTime(serial, cellContext);
  const text = new Date(Math.round(time / 1000) * 1000).toJSON();
  return text ? formatIsoDate(text) : serial;
}

function readNumber(text, styleIndex, cellContext) {
  const storedNumber = Number(text);
  if (!Number.isFinite(storedNumber)) {
    return text;
  }

  const { isDate, currency } = cellContext.styles[styleIndex] ?? {};
  if (isDate) {
    return readDate(storedNumber, cellContext);
  }
  const number = Number(storedNumber.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return currency ? `${currency} ${formatUnambiguousNumber(number)}` : number;
}

/** Dates and formula errors such as #DIV/0! become the text that a CSV file has for them. */
function readCell(cell, cellContext) {
  const { t: type, s: styleIndex } = cell.attributes;
  if (type === 'inlineStr') {
    return readStringElement(cell);
  }

  const text = cell.children.find(({ name }) => name === 'v')?.text.trim();
  if (!text) {
    return '';
  }
  switch (type) {
    case 's':
      return cellContext.readSharedString(Number(text));
    case 'str':
    case 'e':
      return unescapeText(text);
    case 'b':
      return ['1', 'true'].includes(text.toLowerCase());
    case 'd':
      return formatIsoDate(text);
    default:
      return readNumber(text, styleIndex, cellContext);
  }
}

/**
 * Returns a sparse array of the row's values, by column index.
 * @param {import('./xmlElements.js').XmlElement} row
 * @param {CellContext} cellContext
 */
export function readRowValues(row, cellContext) {
  const values = [];
  let columnIndex = -1;

  for (const cell of row.children) {
    const { r: address } = cell.attributes;
    columnIndex = address ? utils.decode_cell(address).c : columnIndex + 1;
    const value = readCell(cell, cellContext);
    if (value !== '') {
      values[columnIndex] = value;
    }
  }
  return values;
}
