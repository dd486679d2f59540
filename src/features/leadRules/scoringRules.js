import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { lazy, object, string } from 'yup';
import { buildIntegerRule, getEnumValues } from '../../api/validation';
import { describeRuleField } from '../leads/ruleConditions';
import { buildValueRule, formatValueInput, listCustomFieldOptions } from './ruleValues';

const OPERATORS_BY_FIELD_TYPE = {
  text: ['present', 'equals', 'contains'],
  enum: ['equals'],
  boolean: ['equals'],
  choice: ['equals', 'present'],
  number: ['equals', 'present'],
  date: ['equals', 'present'],
};

const NEW_RULE_VALUES = { field: 'company', operator: 'present', points: 10 };

/** Needs the form context `{ customFields }`. */
export const scoringRuleResolver = yupResolver(
  lazy(({ field, operator }, { context }) =>
    object({
      value: operator === 'present' ? string() : buildValueRule(field, context.customFields),
      points: buildIntegerRule('ScoringRuleFields.points'),
    }),
  ),
);

export function getScoringRuleFormValues(rule, customFields) {
  const { field, operator, value, points } = rule ?? NEW_RULE_VALUES;
  return {
    field,
    operator,
    value: formatValueInput(field, value, customFields),
    points: String(points),
  };
}

export function toScoringRuleValues(formValues) {
  return formValues.operator === 'present' ? { ...formValues, value: null } : formValues;
}

export function listScoringFieldOptions(customFields) {
  return [
    ...getEnumValues('ScoringField').map((value) => ({ value, label: t(`leads:fields.${value}`) })),
    ...listCustomFieldOptions(customFields),
  ];
}

export function listOperatorOptions(field, customFields) {
  return OPERATORS_BY_FIELD_TYPE[describeRuleField(field, customFields).type].map((value) => ({
    value,
    label: t(`leadRules:scoring.operators.${value}`),
  }));
}

export function describeScoringAction(points) {
  return t(points < 0 ? 'leadRules:scoring.subtractPoints' : 'leadRules:scoring.addPoints', {
    count: Math.abs(points),
  });
}
