import { truncateName } from '../records/normalization.js';
import { listDateReadings } from '../textValues/dateText.js';
import { listNumberReadings } from '../textValues/numberText.js';

const SAMPLE_COUNT = 3;
const MAX_FORMATTED_TEXT_LENGTH = 64;

// Only such texts can depend on a date order or on a decimal separator.
const SEPARATED_DIGITS_PATTERN = /\d[.,/-] ?\d/;

/**
 * Returns the `format` that the column's one-reading cells agree on. Without one, `ambiguousCell`
 * is the first cell whose value depends on the format, if there is any.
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

  if (provenFormats.size === 1) {
    return { format: [...provenFormats][0], ambiguousCell: null };
  }
  return { format: null, ambiguousCell };
}

function listSamples(cells) {
  const samples = new Set();
  for (let index = 0; index < cells.length && samples.size < SAMPLE_COUNT; index += 1) {
    samples.add(String(cells[index]));
  }
  return [...samples].map(truncateName);
}

/** Examines every cell, since any column can later be mapped to a date or number field. */
export function analyzeColumn(name, cells) {
  const filledCells = cells.filter((cell) => cell !== undefined && cell !== '');
  const formattedTexts = filledCells.filter(
    (cell) =>
      typeof cell === 'string' &&
      cell.length <= MAX_FORMATTED_TEXT_LENGTH &&
      SEPARATED_DIGITS_PATTERN.test(cell),
  );
  const dateFormat = inferFormat(formattedTexts, listDateReadings);
  const numberFormat = inferFormat(formattedTexts, listNumberReadings);

  return {
    name,
    samples: listSamples(filledCells),
    dateOrder: dateFormat.format,
    ambiguousDate: dateFormat.ambiguousCell,
    decimalSeparator: numberFormat.format,
    ambiguousNumber: numberFormat.ambiguousCell,
  };
}
