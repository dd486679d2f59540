import { toComparableText, truncateName } from '../records/normalization.js';
import { parseBoolean } from '../text/booleanText.js';
import { listDateReadings } from '../text/dateText.js';
import { listNumberReadings } from '../text/numberText.js';

function selectReading(readings, format) {
  const values = [...new Set(Object.values(readings))];
  return values.length === 1 ? values[0] : readings[format];
}

/**
 * Converts text to a value of the field's type. Returns undefined for text that spells no such
 * value, and for an ambiguous date or number that `formats` does not decide.
 * @param {{ dateOrder?: string, decimalSeparator?: string }} [formats]
 */
export function parseCustomFieldText({ type, options }, text, formats = {}) {
  switch (type) {
    case 'number':
      return selectReading(listNumberReadings(text.trim()), formats.decimalSeparator);
    case 'date':
      return selectReading(listDateReadings(text.trim()), formats.dateOrder);
    case 'choice':
      return options.find((option) => toComparableText(option) === toComparableText(text));
    case 'boolean':
      return parseBoolean(text);
    default:
      return truncateName(text.trim());
  }
}
