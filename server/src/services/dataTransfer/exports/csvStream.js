import { stringify } from 'csv-stringify';
import { formatUnambiguousNumber } from '../../core/text/numberText.js';
import { addTextPrefix } from '../../core/text/spreadsheetText.js';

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
      number: formatUnambiguousNumber,
      boolean: (value) => (value ? 'Yes' : 'No'),
    },
  });
}
