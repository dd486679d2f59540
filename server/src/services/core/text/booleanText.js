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

/** Returns undefined for text that is neither. */
export function parseBoolean(text) {
  const normalizedText = text.normalize().trim().toLowerCase();
  if (TRUE_LITERALS.includes(normalizedText)) {
    return true;
  }
  return FALSE_LITERALS.includes(normalizedText) ? false : undefined;
}
