import { ApiError, ValidationError } from '../../../errors.js';

const MAX_UNPACKED_BYTE_COUNT = 250 * 1024 * 1024;
export const MAX_ROW_COUNT = 250_000;
const MAX_COLUMN_COUNT = 1000;
export const MAX_ROW_LENGTH = 1_000_000;

// A row with its XML, or a vCard with its photo.
const MAX_MARKUP_LENGTH = 8_000_000;

// Excel can save every row of a sheet, however many are empty.
export const MAX_EMPTY_ROW_COUNT = 1_048_576;

/** The rows of a file are stored in chunks of at most this many. */
export const CHUNK_ROW_COUNT = 100;

/** The header, and the start of the footer, are sought in this many rows at each end. */
export const LAYOUT_SCAN_ROW_COUNT = 50;

export function buildLimitError(code, message) {
  return new ApiError(413, code, message, [{ field: 'file', message }]);
}

export function buildUnsupportedFileError() {
  return new ValidationError(
    'UNSUPPORTED_FILE',
    'file',
    'file must be CSV or vCard text, or an XLSX workbook without a password',
  );
}

export function assertRowCountAllowed(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw buildLimitError('TOO_MANY_ROWS', `file must have at most ${MAX_ROW_COUNT} rows`);
  }
}

export function assertColumnCountAllowed(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw buildLimitError('TOO_MANY_COLUMNS', `file must have at most ${MAX_COLUMN_COUNT} columns`);
  }
}

export function assertUnpackedSizeAllowed(byteCount) {
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) {
    const message = `file must unpack to at most ${MAX_UNPACKED_BYTE_COUNT} bytes`;
    throw buildLimitError('FILE_TOO_LARGE', message);
  }
}

export function assertRowLengthAllowed(length) {
  if (length > MAX_ROW_LENGTH) {
    throw buildLimitError('ROW_TOO_LONG', `A row must have at most ${MAX_ROW_LENGTH} characters`);
  }
}

export function assertMarkupLengthAllowed(length) {
  if (length > MAX_MARKUP_LENGTH) {
    const message = `A row with its markup must have at most ${MAX_MARKUP_LENGTH} characters`;
    throw buildLimitError('ROW_TOO_LONG', message);
  }
}
