import { stringify } from 'csv-stringify';
import { addTextPrefix } from '../../core/text/spreadsheetText.js';

/** A fourth decimal stops 1.234 from being read as a number with a thousands separator. */
function formatNumber(value) {
  return String(value).replace(/\.\d{3}$/, '$&0');
}

/** Returns a stream that turns arrays of cells into CSV that Excel reads without running a cell. */
export function createCsvStream() {
  return stringify({
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits on semicolons or tabs, the text after one could start a formula.
    quoted_match: /[\r\n\t;]/,
    cast: {
      string: addTextPrefix,
      number: formatNumber,
      boolean: (value) => (value ? 'Yes' : 'No'),
    },
  });
}
