import { t } from 'i18next';
import { formatDate } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';
import { formatNumber } from '../../utils/numbers';
import { getTemplateName } from '../templates/templatePresentation';
import { findField, isUnaryOperator } from './catalog';

const HOURS_PER_DAY = 24;

function formatValue(field, value, { currency }) {
  switch (field.type) {
    case 'choice':
      return (
        field.options.find((option) => option.value === value)?.label ??
        t('workflows:values.removedOption', {
          context: field.isCustom ? 'named' : undefined,
          value,
        })
      );
    case 'amount':
      return formatExactMoney(value, currency);
    case 'number':
      return formatNumber(Number(value));
    case 'date':
      return formatDate(value);
    default:
      return t('workflows:values.text', { value });
  }
}

export function getOperatorLabel(field, operator) {
  return t(`workflows:operators.${operator}`, {
    context: field.name === 'tags' ? 'tags' : field.type,
  });
}

/** "Score is at least 60". */
export function describeCondition({ field: fieldName, operator, value }, catalog) {
  const field = findField(catalog.conditionFields, fieldName);
  if (!field) {
    return t('workflows:values.deletedField');
  }

  const labels = { field: field.label, operator: getOperatorLabel(field, operator) };
  return isUnaryOperator(operator)
    ? t('workflows:conditions.unarySentence', labels)
    : t('workflows:conditions.sentence', { ...labels, value: formatValue(field, value, catalog) });
}

/** "4 hours" or "2 days". */
export function formatDueDelay(hours) {
  return hours >= HOURS_PER_DAY && hours % HOURS_PER_DAY === 0
    ? t('workflows:due.days', { count: hours / HOURS_PER_DAY })
    : t('workflows:due.hours', { count: hours });
}

function describeTask({ body, dueInHours = null }) {
  return dueInHours === null
    ? body
    : t('workflows:due.task', { body, delay: formatDueDelay(dueInHours) });
}

function describeFieldChange(action, catalog) {
  const field = findField(catalog.settableFields, action.field);
  if (!field) {
    return t('workflows:values.deletedField');
  }
  if (action.value === null) {
    return t('workflows:values.clearedField', { field: field.label });
  }
  const value = formatValue(field, action.value, catalog);
  return t('workflows:values.fieldChange', { field: field.label, value });
}

function getMemberName({ memberId }, { members }) {
  const member = members.find(({ id }) => id === memberId);
  return member?.displayName ?? t('workflows:values.formerMember');
}

/** The line under an action's name, such as "Call the lead · due in 1 day". */
export function describeActionParameters(action, catalog) {
  switch (action.type) {
    case 'assign':
      return getMemberName(action, catalog);
    case 'notify': {
      const name = action.memberId ? getMemberName(action, catalog) : t('workflows:values.owner');
      return action.body ? `${name} · ${action.body}` : name;
    }
    case 'enroll': {
      const sequence = catalog.sequences.find(({ id }) => id === action.sequenceId);
      return sequence?.name ?? t('workflows:values.deletedSequence');
    }
    case 'send_email': {
      const template = catalog.templates.find(({ id }) => id === action.templateId);
      return template ? getTemplateName(template) : t('workflows:values.deletedTemplate');
    }
    case 'create_task':
      return describeTask(action);
    case 'set_field':
      return describeFieldChange(action, catalog);
    default:
      return action.tag;
  }
}
