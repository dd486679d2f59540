import { ValidationError } from '../../../errors.js';
import { getEnumValues } from '../../core/records/contractSchemas.js';

export const CAMPAIGN_MERGE_FIELDS = getEnumValues('CampaignMergeField');
export const SEQUENCE_MERGE_FIELDS = getEnumValues('SequenceMergeField');
export const TEMPLATE_MERGE_FIELDS = getEnumValues('TemplateMergeField');

/** Matches `{{field}}` and `{{field|fallback}}`. */
export const MERGE_FIELD_PATTERN = /\{\{([^{}|\n]*)(?:\|([^{}]*))?\}\}/g;

// U+FFFC marks the position of a field that has neither a value nor a fallback.
const EMPTY_MARKER = '\uFFFC';
const EMPTY_FIELD_REPLACEMENTS = [
  // "**{{firstName}} {{lastName}}**" is one empty field.
  [/\uFFFC( ?\uFFFC)+/g, EMPTY_MARKER],
  [/([*_]{1,3})\uFFFC\1/g, EMPTY_MARKER],
  // "{{firstName}}, your order" becomes "Your order".
  [/^(#+ |)\uFFFC[,:!] *(.?)/gm, (_match, prefix, letter) => prefix + letter.toUpperCase()],
  // "Hi {{firstName}}," becomes "Hi,", and "Thanks, {{firstName}}!" becomes "Thanks!".
  [/(,? )?(\uFFFC|\(\uFFFC\))(?=[*_]{0,3}([,.!?:;]|$))/gm, ''],
  [/(?<=(^| )[*_]{0,3})(\uFFFC|\(\uFFFC\)) /gm, ''],
  [/\uFFFC/g, ''],
];

function normalizeSpelling(fieldName) {
  return fieldName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Finds "firstName" for "FirstName" and "first_name". */
function findIntendedField(typedName, fields) {
  const spelling = normalizeSpelling(typedName);
  return fields.find((field) => normalizeSpelling(field) === spelling);
}

/**
 * Throws ValidationError for the first merge field that is not one of `knownFields`.
 * @param {Record<string, string | undefined>} textByField Keyed by the input field's name.
 */
export function assertMergeFieldsKnown(textByField, knownFields) {
  for (const [field, text] of Object.entries(textByField)) {
    const unknownName = [...(text ?? '').matchAll(MERGE_FIELD_PATTERN)]
      // A table cell can escape the separator as "\|".
      .map(([, typedName]) => typedName.replace(/\\$/, '').trim())
      .find((typedName) => !knownFields.includes(typedName));

    if (unknownName !== undefined) {
      const expected = findIntendedField(unknownName, knownFields) ?? knownFields.join(', ');
      throw new ValidationError(
        'UNKNOWN_MERGE_FIELD',
        field,
        `${field} has the unknown merge field {{${unknownName}}}, expected ${expected}`,
      );
    }
  }
}

/**
 * Returns the text of one merge field. Stored text can be older than assertMergeFieldsKnown, so
 * another spelling gets the field's value, and an unknown field counts as empty.
 */
export function resolveMergeField(values, typedName, fallback = '') {
  const field = Object.hasOwn(values, typedName)
    ? typedName
    : findIntendedField(typedName, Object.keys(values));
  return String(values[field] ?? '').trim() || fallback.trim();
}

/** Removes the fields that resolve to nothing, with the spaces and commas that they would strand. */
export function removeEmptyFields(text, values) {
  const markedText = text.replace(MERGE_FIELD_PATTERN, (placeholder, typedName, fallback) =>
    resolveMergeField(values, typedName, fallback) ? placeholder : EMPTY_MARKER,
  );
  if (markedText === text) {
    return text;
  }
  return EMPTY_FIELD_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    markedText,
  );
}

/** Fills the merge fields of plain text, such as a subject. */
export function mergeText(text, values) {
  return removeEmptyFields(text, values).replace(
    MERGE_FIELD_PATTERN,
    (_placeholder, typedName, fallback) => resolveMergeField(values, typedName, fallback),
  );
}
