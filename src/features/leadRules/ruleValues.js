import { t } from 'i18next';
import { buildRequiredTextRule } from '../../api/validation';
import { describeRuleField, getCustomFieldPath } from '../leads/ruleConditions';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

export const textValueRule = buildRequiredTextRule('ShortText').trim();

// The server compares a rule's value with a field's as text, so "5.0" is stored as "5".
const numberValueRule = textValueRule
  .transform((text) => (NUMBER_PATTERN.test(text) ? String(Number(text)) : text))
  .matches(NUMBER_PATTERN, { message: () => t('leadRules:numberFormat') });

export function buildValueRule(field, customFields) {
  return describeRuleField(field, customFields).type === 'number' ? numberValueRule : textValueRule;
}

export function listCustomFieldOptions(customFields) {
  return customFields.map((customField) => ({
    value: getCustomFieldPath(customField),
    label: customField.name,
  }));
}
