import { t } from 'i18next';
import { RangePrompt } from './RangePrompt';

// A rule is a condition without its `field`. Each `choose…` function takes the dialogs, the custom
// field and its current rules, and resolves to new rules, or to undefined on dismissal.

export function toTextOptions(texts) {
  return texts.map((text) => ({ value: text, label: text }));
}

function findRuleValue(rules, operator) {
  return rules.find((rule) => rule.operator === operator)?.value;
}

function chooseOptions({ chooseValues }, { name, options }, selectedValues) {
  return chooseValues({
    title: name,
    options: toTextOptions([...new Set([...options, ...selectedValues])]),
    selectedValues,
  });
}

async function chooseAnyOf(dialogs, customField, rules) {
  const values = await chooseOptions(dialogs, customField, findRuleValue(rules, 'any_of') ?? []);
  return values?.length > 0 ? [{ operator: 'any_of', value: values }] : values;
}

async function chooseNoneOf(dialogs, customField, rules) {
  const excludedValues = rules.flatMap(({ operator, value }) =>
    operator === 'not_equals' ? value : [],
  );
  const values = await chooseOptions(dialogs, customField, excludedValues);
  return values?.map((value) => ({ operator: 'not_equals', value }));
}

function createTextChooser(operator) {
  return async function chooseText({ promptText }, { name }, rules) {
    const value = await promptText({
      title: name,
      label: t(`lists:operators.${operator}`),
      initialText: findRuleValue(rules, operator),
      kind: 'verbatim',
      confirmLabel: t('lists:filters.apply'),
    });
    return value && [{ operator, value }];
  };
}

async function chooseRange({ showSheet }, { name, type }, rules) {
  const range = await showSheet(RangePrompt, {
    title: name,
    type,
    minimum: findRuleValue(rules, 'at_least'),
    maximum: findRuleValue(rules, 'at_most'),
  });
  if (!range) {
    return undefined;
  }
  return [
    { operator: 'at_least', value: range.minimum },
    { operator: 'at_most', value: range.maximum },
  ].filter(({ value }) => value !== null);
}

const CHOOSERS_BY_NAME = {
  any_of: chooseAnyOf,
  none_of: chooseNoneOf,
  contains: createTextChooser('contains'),
  equals: createTextChooser('equals'),
  range: chooseRange,
  yes: () => [{ operator: 'equals', value: true }],
  // A switch that was never touched shows as off, and has no value.
  no: () => [{ operator: 'not_equals', value: true }],
  present: () => [{ operator: 'present' }],
  absent: () => [{ operator: 'absent' }],
};

const CHOOSER_NAMES_BY_TYPE = {
  text: ['contains', 'equals', 'present', 'absent'],
  number: ['range', 'present', 'absent'],
  date: ['range', 'present', 'absent'],
  choice: ['any_of', 'none_of', 'present', 'absent'],
  boolean: ['yes', 'no'],
};

export async function chooseCustomFieldRules(dialogs, customField, rules) {
  const option = await dialogs.chooseOption({
    title: customField.name,
    options: CHOOSER_NAMES_BY_TYPE[customField.type].map((value) => ({
      value,
      label: t(`lists:operators.${value}`),
    })),
  });
  return option && CHOOSERS_BY_NAME[option.value](dialogs, customField, rules);
}
