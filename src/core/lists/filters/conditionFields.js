import { t } from 'i18next';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { addTags } from '../../../utils/tags';
import { chooseCustomFieldRules, toTextOptions } from './customFieldRules';

// These FilterField objects edit `filters.conditions`, so they serve any holder of conditions.

const TAG_OPERATORS = ['any_of', 'equals', 'not_equals'];

/** The field owns the conditions for which `ownsCondition` is true. */
function buildConditionField({ ownsCondition, describeConditions, chooseConditions, ...field }) {
  const listOwn = ({ conditions = [] }) => conditions.filter(ownsCondition);
  const listOthers = ({ conditions = [] }) => conditions.filter((other) => !ownsCondition(other));

  async function chooseChanges(dialogs, filters) {
    const conditions = await chooseConditions(dialogs, listOwn(filters));
    return conditions && { conditions: [...listOthers(filters), ...conditions] };
  }

  return {
    ...field,
    ownsCondition,
    getValueLabel: (filters) =>
      listOwn(filters).length > 0 ? describeConditions(listOwn(filters)) : undefined,
    getClearingChanges: (filters) => ({ conditions: listOthers(filters) }),
    chooseChanges: chooseConditions && chooseChanges,
  };
}

function buildTagConditions(operator, tags) {
  const values = operator === 'any_of' && tags.length > 0 ? [tags] : tags;
  return values.map((value) => ({ field: 'tags', operator, value }));
}

function buildTagField(operator, listTags) {
  const listChosenTags = (conditions) => conditions.flatMap(({ value }) => value);
  const label = t(`lists:tags.${operator}.label`);

  async function chooseConditions({ chooseValues }, conditions) {
    const selectedValues = listChosenTags(conditions);
    const options = toTextOptions(addTags(selectedValues, listTags()));
    const subtitle = options.length === 0 ? t('lists:tags.unused') : undefined;
    const tags = await chooseValues({ title: label, subtitle, options, selectedValues });
    return tags && buildTagConditions(operator, tags);
  }

  return buildConditionField({
    key: `tags.${operator}`,
    section: 'tags',
    label,
    shortcuts: operator === 'any_of' ? [{ label: t('lists:tags.tag') }] : [],
    ownsCondition: (condition) => condition.field === 'tags' && condition.operator === operator,
    describeConditions: (conditions) => listChosenTags(conditions).join(', '),
    getChipLabel: (tags) => t(`lists:tags.${operator}.chip`, { tags }),
    chooseConditions,
  });
}

function describeCustomCondition({ type }, { operator, value }) {
  if (typeof value === 'boolean') {
    return t((operator === 'equals') === value ? 'lists:filters.yes' : 'lists:filters.no');
  }

  const formatValue = { date: formatDate, number: formatNumber }[type] ?? String;
  const text = [value ?? []]
    .flat()
    .map((element) => formatValue(element))
    .join(', ');
  const context = type === 'date' ? 'date' : undefined;
  return t(`lists:conditions.${operator}`, { value: text, context });
}

function buildCustomField(customField) {
  const field = `customFields.${customField.id}`;

  return buildConditionField({
    key: field,
    section: 'customFields',
    label: customField.name,
    ownsCondition: (condition) => condition.field === field,
    describeConditions: (conditions) =>
      conditions.map((condition) => describeCustomCondition(customField, condition)).join(', '),
    getChipLabel: (value) => t('lists:filters.namedValue', { name: customField.name, value }),
    async chooseConditions(dialogs, conditions) {
      const rules = await chooseCustomFieldRules(dialogs, customField, conditions);
      return rules?.map((rule) => ({ field, ...rule }));
    },
  });
}

/** Lists the fields for tags and for each of `customFields`. `listTags()` gives the tags in use. */
export function listConditionFields(customFields, listTags) {
  const fields = [
    ...TAG_OPERATORS.map((operator) => buildTagField(operator, listTags)),
    ...customFields.map(buildCustomField),
  ];

  // A view keeps its condition on a deleted field, because dropping it would widen the view unseen.
  const remainderField = buildConditionField({
    key: 'otherConditions',
    section: 'customFields',
    label: t('lists:filters.otherCondition'),
    ownsCondition: (condition) => !fields.some((field) => field.ownsCondition(condition)),
    describeConditions: ([{ field }]) =>
      t(field === 'tags' ? 'lists:sections.tags' : 'lists:filters.deletedField'),
  });
  return [...fields, remainderField];
}
