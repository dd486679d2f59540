import { t } from 'i18next';

/** Matches `{{field}}` and `{{field|fallback}}`, as the server does. */
export const MERGE_FIELD_PATTERN = /\{\{([^{}|\n]*)(?:\|[^{}]*)?\}\}/g;

function normalizeSpelling(fieldName) {
  return fieldName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Returns the message for the first merge field that is not one of `knownFields`, if any. */
export function findMergeFieldError(text, knownFields) {
  const unknownName = [...text.matchAll(MERGE_FIELD_PATTERN)]
    .map(([, typedName]) => typedName.replace(/\\$/, '').trim())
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
