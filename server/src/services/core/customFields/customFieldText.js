import { getCurrentOption } from '../records/customFieldValues.js';
import { toComparableText, truncateName } from '../records/normalization.js';
import { parseBoolean } from '../text/booleanText.js';
import { listDateReadings } from '../text/dateText.js';
import { listNumberReadings } from '../text/numberText.js';

function selectReading(readings, format) {
  const values = [...new Set(Object.values(readings))];
  return values.length === 1 ? values[0] : readings[format];
}

function findOption(customField, text) {
  const optionText = toComparableText(getCurrentOption(customField, text));
  return customField.options.find((option) => toComparableText(option) === optionText);
}

/**
 * Converts text to a value of the field's type. Returns undefined for text that spells no such
 * value, and for an ambiguous date or number that `formats` does not decide.
 * @param {{ dateOrder?: string, decimalSeparator?: string }} [formats]
 */
export function parseCustomFieldText(customField, text, formats = {}) {
  switch (customField.type) {
    case 'number':
      return selectReading(listNumberReadings(text.trim()), formats.decimalSeparator);
    case 'date':
      return selectReading(listDateReadings(text.trim()), formats.dateOrder);
    case 'choice':
      return findOption(customField, text);
    case 'boolean':
      return parseBoolean(text);
    default:
      return truncateName(text.trim());
  }
}
