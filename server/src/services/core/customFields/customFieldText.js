import { toComparableText, truncateName } from '../records/normalization.js';
import { listDateReadings } from '../text/dateText.js';
import { listNumberReadings } from '../text/numberText.js';

// Spreadsheets write TRUE and FALSE in the user's language.
const TRUE_LITERALS = [
  'yes',
  'y',
  'true',
  't',
  '1',
  'on',
  'x',
  '✓',
  'ja',
  'wahr',
  'oui',
  'vrai',
  'sí',
  'verdadero',
];
const FALSE_LITERALS = [
  'no',
  'n',
  'false',
  'f',
  '0',
  'off',
  'nein',
  'falsch',
  'non',
  'faux',
  'falso',
];

function parseBoolean(text) {
  const normalizedText = toComparableText(text);
  if (TRUE_LITERALS.includes(normalizedText)) {
    return true;
  }
  return FALSE_LITERALS.includes(normalizedText) ? false : undefined;
}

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
