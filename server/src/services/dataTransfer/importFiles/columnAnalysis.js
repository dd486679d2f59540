import { truncateName } from '../../core/records/normalization.js';
import { listDateReadings } from '../../core/text/dateText.js';
import { listNumberReadings } from '../../core/text/numberText.js';

const SAMPLE_COUNT = 3;
const MAX_FORMATTED_TEXT_LENGTH = 64;

// Only such texts can depend on a date order or on a decimal separator.
const SEPARATED_DIGITS_PATTERN = /\d[.,/-] ?\d/;

/** Infers a column's date order or decimal separator from its cells that have only one reading. */
class FormatInference {
  #listReadings;
  #provenFormats = new Set();
  #ambiguousCell = null;

  constructor(listReadings) {
    this.#listReadings = listReadings;
  }

  addText(text) {
    const readings = this.#listReadings(text);
    const formats = Object.keys(readings);
    if (formats.length === 1) {
      this.#provenFormats.add(formats[0]);
    } else if (!this.#ambiguousCell && new Set(Object.values(readings)).size > 1) {
      this.#ambiguousCell = { text, readings };
    }
  }

  /** Without a `format`, `ambiguousCell` is the first cell whose value depends on it, if any. */
  getResult() {
    if (this.#provenFormats.size === 1) {
      return { format: [...this.#provenFormats][0], ambiguousCell: null };
    }
    return { format: null, ambiguousCell: this.#ambiguousCell };
  }
}

/** Examines every cell, since any column can later be mapped to a date or number field. */
export class ColumnAnalysis {
  #samples = new Set();
  #dateInference = new FormatInference(listDateReadings);
  #numberInference = new FormatInference(listNumberReadings);

  addCell(cell) {
    if (cell !== '' && this.#samples.size < SAMPLE_COUNT) {
      this.#samples.add(String(cell));
    }
    if (
      typeof cell === 'string' &&
      cell.length <= MAX_FORMATTED_TEXT_LENGTH &&
      SEPARATED_DIGITS_PATTERN.test(cell)
    ) {
      this.#dateInference.addText(cell);
      this.#numberInference.addText(cell);
    }
  }

  getResult() {
    const dateResult = this.#dateInference.getResult();
    const numberResult = this.#numberInference.getResult();
    return {
      samples: [...this.#samples].map(truncateName),
      dateOrder: dateResult.format,
      ambiguousDate: dateResult.ambiguousCell,
      decimalSeparator: numberResult.format,
      ambiguousNumber: numberResult.ambiguousCell,
    };
  }
}
