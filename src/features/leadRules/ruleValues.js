import { t } from 'i18next';
import { buildRequiredTextRule } from '../../api/validation';
import { formatNumberInput, parseNumberInput } from '../../utils/numberInput';
import { getCustomFieldPath } from '../customFields/customFieldValues';
import { describeRuleField } from '../leads/ruleConditions';

export const textValueRule = buildRequiredTextRule('ShortText').trim();

// The server compares a rule's value with a field's as text, so "5.0" is stored as "5".
const numberValueRule = textValueRule
  .transform((text) => String(parseNumberInput(text) ?? ''))
  .test(
    'number',
    () => t('leadRules:numberFormat'),
    (text) => Number.isFinite(Number(text)),
  );

function isNumberField(field, customFields) {
  return describeRuleField(field, customFields).type === 'number';
}

export function buildValueRule(field, customFields) {
  return isNumberField(field, customFields) ? numberValueRule : textValueRule;
}

/** Converts a stored value to the text of its input. A number takes the phone's locale. */
export function formatValueInput(field, value, customFields) {
  if (!value) {
    return '';
  }
  return isNumberField(field, customFields) ? formatNumberInput(Number(value)) : value;
}

export function listCustomFieldOptions(customFields) {
  return customFields.map((customField) => ({
    value: getCustomFieldPath(customField),
    label: customField.name,
  }));
}
