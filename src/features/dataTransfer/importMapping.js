import { t } from 'i18next';
import { getEnumValues } from '../../api/validation';

/**
 * What the user chose for the column at the same index. `answers` is keyed by field type, so an
 * answer never applies to a field of another type.
 * @typedef {{ field: string | null, answers: { date?: string, number?: string } }} ColumnChoice
 */

const NEW_FIELD_PREFIX = 'newCustomField.';

const FORMAT_QUESTION_BY_TYPE = {
  date: { cellProperty: 'ambiguousDate', optionName: 'dateOrders' },
  number: { cellProperty: 'ambiguousNumber', optionName: 'decimalSeparators' },
};

/** @param {import('./api').Import} draft */
export function getMappingFormValues({ columns, mapping, valueMappings, duplicateAction, tag }) {
  return {
    choices: columns.map(({ name }) => ({ field: mapping[name] ?? null, answers: {} })),
    valueMappings,
    duplicateAction,
    tag: tag ?? '',
    runWorkflows: false,
  };
}

/**
 * Returns the choices for another reading of the same file: the user's changes, and the new
 * suggestions for the other columns.
 * @param {ColumnChoice[]} choices
 */
export function mergeColumnChoices(choices, previousDraft, newDraft) {
  const previousSuggestions = getMappingFormValues(previousDraft).choices;
  const newSuggestions = getMappingFormValues(newDraft).choices;
  if (newSuggestions.length !== choices.length) {
    return newSuggestions;
  }

  return choices.map((choice, index) => {
    const isChanged = choice.field !== previousSuggestions[index].field;
    return isChanged ? choice : { ...choice, field: newSuggestions[index].field };
  });
}

/** True when the server had to choose how to read the file, so that the user should check it. */
export function hasUncertainReading({ sheetNames, hasHeader, encodingSamples }) {
  return sheetNames.length > 1 || !hasHeader || encodingSamples.length > 0;
}

/** Also describes a custom field that the import is to create, which has `isNew`. */
export function findField({ fields }, fieldName) {
  return fieldName?.startsWith(NEW_FIELD_PREFIX)
    ? { type: fieldName.slice(NEW_FIELD_PREFIX.length), isNew: true }
    : fields.find(({ field }) => field === fieldName);
}

export function listFieldOptions(draft, column, chosenField) {
  const newField = findField(draft, chosenField)?.isNew
    ? chosenField
    : NEW_FIELD_PREFIX + column.suggestedType;

  return [
    { value: null, label: t('dataTransfer:mapping.skip') },
    draft.canCreateCustomFields && {
      value: newField,
      label: t('dataTransfer:mapping.newField'),
      description: t('dataTransfer:mapping.newFieldHint', { name: column.name }),
    },
    ...draft.fields.map(({ field, name }) => ({
      value: field,
      label: name ?? t(`dataTransfer:fields.${field}`, { context: draft.entity }),
    })),
  ].filter(Boolean);
}

export function listNewFieldOptions() {
  return getEnumValues('CustomFieldType').map((type) => ({
    value: NEW_FIELD_PREFIX + type,
    label: t(`customFields:types.${type}`),
  }));
}

/** Returns `{ type, text, readings }` when a cell of `column` has two readings as `fieldName`. */
export function findFormatQuestion(draft, column, fieldName) {
  const type = findField(draft, fieldName)?.type;
  const ambiguousCell =
    type in FORMAT_QUESTION_BY_TYPE && column[FORMAT_QUESTION_BY_TYPE[type].cellProperty];
  return ambiguousCell ? { type, ...ambiguousCell } : undefined;
}

/** Orders the columns by the suggested mapping: questions, matched, skipped, then empty ones. */
export function listColumnIndexesForReview(draft) {
  const ranks = draft.columns.map((column) => {
    const field = draft.mapping[column.name];
    return [
      findFormatQuestion(draft, column, field),
      field,
      column.samples.length > 0,
      true,
    ].findIndex(Boolean);
  });
  return [...ranks.keys()].sort((first, second) => ranks[first] - ranks[second] || first - second);
}

function listFormatAnswers(draft, choices) {
  return draft.columns.flatMap((column, index) => {
    const { field, answers } = choices[index];
    const type = findFormatQuestion(draft, column, field)?.type;
    return type ? { columnName: column.name, type, answer: answers[type] } : [];
  });
}

/**
 * Returns the message that says why the import cannot start, or undefined.
 * @param {ColumnChoice[]} choices
 */
export function findMappingError(draft, choices) {
  const hasIdentifyingField = draft.fields.some(
    ({ field, isIdentifying }) => isIdentifying && choices.some((choice) => choice.field === field),
  );
  if (!hasIdentifyingField) {
    return t('dataTransfer:mapping.identityRequired', { context: draft.entity });
  }

  const unresolvedFormat = listFormatAnswers(draft, choices).find(({ answer }) => !answer);
  return (
    unresolvedFormat &&
    t('dataTransfer:mapping.answerRequired', { name: unresolvedFormat.columnName })
  );
}

/** @returns {import('../../api/schema').components['schemas']['ImportOptions']} */
export function buildImportOptions(draft, { choices, tag, ...otherValues }) {
  const options = {
    ...otherValues,
    mapping: Object.fromEntries(
      draft.columns.map(({ name }, index) => [name, choices[index].field]),
    ),
    tag: tag || null,
    dateOrders: {},
    decimalSeparators: {},
  };

  for (const { columnName, type, answer } of listFormatAnswers(draft, choices)) {
    options[FORMAT_QUESTION_BY_TYPE[type].optionName][columnName] = answer;
  }
  return options;
}
