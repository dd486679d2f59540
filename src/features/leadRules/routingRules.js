import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, lazy, object, string } from 'yup';
import { buildIntegerRule, getContractSchema, getEnumValues } from '../../api/validation';
import { listOptionLabels, truncateLabels } from '../../utils/labelLists';
import {
  buildValueRule,
  formatValueInput,
  listCustomFieldOptions,
  textValueRule,
} from './ruleValues';

const NEW_RULE_VALUES = {
  conditionField: 'any',
  conditionValue: '',
  targetMemberIds: [],
  mode: 'round_robin',
};

const VALUE_RULE_BY_FIELD = {
  any: string(),
  minScore: buildIntegerRule('Score'),
  emailDomain: textValueRule.matches(/^@?[^\s@/]+\.[^\s@/]+$/, {
    message: () => t('leadRules:routing.domainFormat'),
  }),
};

const targetsRule = array()
  .min(1, () => t('leadRules:routing.targetsRequired'))
  .max(getContractSchema('RoutingRuleFields.targetMemberIds').maxItems, ({ max }) =>
    t('leadRules:routing.tooManyTargets', { max }),
  );

/** Needs the form context `{ customFields }`. */
export const routingRuleResolver = yupResolver(
  lazy(({ conditionField }, { context }) =>
    object({
      conditionValue:
        VALUE_RULE_BY_FIELD[conditionField] ?? buildValueRule(conditionField, context.customFields),
      targetMemberIds: targetsRule,
    }),
  ),
);

export function getRoutingRuleFormValues(rule, customFields) {
  const { conditionField, conditionValue, targetMemberIds, mode } = rule ?? NEW_RULE_VALUES;
  return {
    conditionField,
    conditionValue: formatValueInput(conditionField, conditionValue, customFields),
    targetMemberIds,
    mode,
  };
}

export function toRoutingRuleValues(formValues) {
  return { ...formValues, conditionValue: String(formValues.conditionValue) };
}

export function listRoutingFieldOptions(customFields) {
  return [
    ...getEnumValues('RoutingField').map((value) => ({
      value,
      label: t(`leadRules:routing.conditionFields.${value}`),
    })),
    ...listCustomFieldOptions(customFields),
  ];
}

export function listRoutingModeOptions() {
  return getEnumValues('RoutingMode').map((value) => ({
    value,
    label: t(`leads:routingModes.${value}`),
    description: t(`leadRules:routing.modeDescriptions.${value}`),
  }));
}

// `ownerOptions` are the members who can take leads. The server skips every other target.

export function describeRoutingAction(rule, ownerOptions) {
  const names = truncateLabels(listOptionLabels(ownerOptions, rule.targetMemberIds));

  if (names.length <= 1) {
    return t('leadRules:routing.assignToOne', { name: names[0] ?? '…' });
  }
  if (rule.mode === 'fixed') {
    return t('leadRules:routing.assignWithBackups', {
      name: names[0],
      names: names.slice(1).join(', '),
    });
  }
  return t('leadRules:routing.assignInTurn', {
    names: names.slice(0, -1).join(', '),
    lastName: names.at(-1),
  });
}

/** Explains why `rules[index]` can assign no lead; undefined when it can. */
export function findRoutingWarning(rules, index, ownerOptions) {
  const ownerIds = new Set(ownerOptions.map(({ value }) => value));
  const hasActiveTarget = (rule) => rule.targetMemberIds.some((id) => ownerIds.has(id));
  const matchesEveryLead = (rule) => rule.conditionField === 'any' && hasActiveTarget(rule);

  if (!hasActiveTarget(rules[index])) {
    return t('leadRules:routing.warnings.noActiveTarget');
  }
  return rules.slice(0, index).some(matchesEveryLead)
    ? t('leadRules:routing.warnings.unreachable')
    : undefined;
}
