import { finished } from 'node:stream/promises';
import { read as readWorkbook } from '@e965/xlsx';
import { maxBy } from 'es-toolkit';
import yauzl from 'yauzl';
import { ApiError, ValidationError } from '../../../errors.js';
import { formatUnambiguousNumber } from '../../core/text/numberText.js';
import {
  buildLimitError,
  buildUnsupportedFileError,
  LAYOUT_SCAN_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from './fileLimits.js';
import { countMatchingHeaders } from './headers.js';
import { appendRow } from './rows.js';

const READ_OPTIONS = {
  dense: true,
  cellDates: true,
  UTC: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
};

// A spreadsheet stores 17 significant digits and shows 15.
const SIGNIFICANT_DIGIT_COUNT = 15;

// Matches the currency of '[$EUR] 0.00' or '0.00 "€"'. A bare "$" stands for any local currency.
const FORMAT_CURRENCY_PATTERN = /(?<=\[\$)(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})|(?!\$)\p{Sc}/u;

async function assertUnpackedSizeAllowed(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  let byteCount = 0;

  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw buildLimitError(
        'FILE_TOO_LARGE',
        `file must unpack to at most ${MAX_UNPACKED_BYTES} bytes`,
      );
    }
    // yauzl fails the stream as soon as it exceeds the declared size.
    await finished((await archive.openReadStreamPromise(entry)).resume());
  }
}

async function readSheets(buffer) {
  try {
    await assertUnpackedSizeAllowed(buffer);
    const { Workbook, Sheets } = readWorkbook(buffer, READ_OPTIONS);
    return Workbook.Sheets.map(({ name, Hidden }) => ({
      name,
      isHidden: Boolean(Hidden),
      cellRows: Sheets[name]['!data'] ?? [],
    }));
  } catch (error) {
    throw error instanceof ApiError ? error : buildUnsupportedFileError();
  }
}

function readNumberCell({ v: storedNumber, z: numberFormat }) {
  const number = Number(storedNumber.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const [currency] = FORMAT_CURRENCY_PATTERN.exec(numberFormat) ?? [];
  return currency ? `${currency} ${formatUnambiguousNumber(number)}` : number;
}

/** A time is stored as a fraction of a day, which can fall just short of its second. */
function readDateCell({ v: date }) {
  const text = new Date(Math.round(date / 1000) * 1000).toJSON();
  return text?.replace(/(?:T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

/** Dates and formula errors such as #DIV/0! become the text that a CSV file has for them. */
function readCell(cell) {
  switch (cell?.t) {
    case 'n':
      return readNumberCell(cell);
    case 'd':
      return readDateCell(cell);
    case 'e':
      return cell.w;
    default:
      return cell?.v;
  }
}

function readRows({ cellRows }) {
  const rows = [];
  // Both levels are sparse arrays. forEach skips their holes, and Array.from fills them.
  cellRows.forEach((cells, index) => appendRow(rows, index + 1, Array.from(cells, readCell)));
  return rows;
}

function countKnownHeaders({ cellRows }, headerAliases) {
  const headerCounts = Object.values(cellRows)
    .slice(0, LAYOUT_SCAN_ROW_COUNT)
    .map((cells) => countMatchingHeaders({ cells: cells.map(readCell) }, headerAliases));
  return Math.max(...headerCounts);
}

function chooseSheet(sheets, { sheetName, headerAliases }) {
  if (sheetName === undefined) {
    return maxBy(sheets, (sheet) => countKnownHeaders(sheet, headerAliases));
  }

  const namedSheet = sheets.find(({ name }) => name === sheetName);
  if (!namedSheet) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'sheetName',
      `sheetName must name a visible sheet with data, received "${sheetName}"`,
    );
  }
  return namedSheet;
}

/**
 * Reads `options.sheetName`, or else the visible sheet with the most known headers.
 * @returns {Promise<import('./tables.js').RowSource>}
 */
export async function readXlsxFile(buffer, options) {
  const sheets = (await readSheets(buffer)).filter(
    ({ isHidden, cellRows }) => !isHidden && cellRows.length > 0,
  );
  const sheet = chooseSheet(sheets, options);

  return {
    format: 'xlsx',
    rows: sheet ? readRows(sheet) : [],
    isEncodingCertain: true,
    sheetName: sheets.length > 1 ? sheet.name : null,
    sheetNames: sheets.map(({ name }) => name),
  };
}
