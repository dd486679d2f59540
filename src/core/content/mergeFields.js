import { t } from 'i18next';

// The server applies the same rules. Both are tested with its fixtures/contentCases.js.

/** Matches `{{field}}` and `{{field|fallback}}`. */
export const MERGE_FIELD_PATTERN = /\{\{([^{}|\n]*)(?:\|[^{}]*)?\}\}/g;

/** A table cell can escape the separator as "\|". */
export function parseFieldName(typedName) {
  return typedName.replace(/\\$/, '').trim();
}

function normalizeSpelling(fieldName) {
  return fieldName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the message for the first merge field that is not one of `knownFields`, if any. */
export function findMergeFieldError(text, knownFields) {
  const unknownName = [...text.matchAll(MERGE_FIELD_PATTERN)]
    .map(([, typedName]) => parseFieldName(typedName))
    .find((typedName) => !knownFields.includes(typedName));
  if (unknownName === undefined) {
    return undefined;
  }

  const spelling = normalizeSpelling(unknownName.split('.').pop());
  const intendedField = knownFields.find((field) => normalizeSpelling(field) === spelling);
  const advice = intendedField
    ? t('markdown.suggestField', { field: `{{${intendedField}}}` })
    : t('markdown.chooseField');
  return `${t('markdown.unknownField', { field: `{{${unknownName}}}` })} ${advice}`;
}

/** Extends a yup text rule. */
export function addMergeFieldTest(rule, knownFields) {
  return rule.test(
    'mergeFields',
    ({ value }) => findMergeFieldError(value, knownFields),
    (text) => !findMergeFieldError(text ?? '', knownFields),
  );
}
