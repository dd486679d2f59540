import { isValid } from 'date-fns/isValid';
import { t } from 'i18next';
import { formatDate, toDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatCustomFieldValue, getCustomFieldPath } from '../customFields/customFieldValues';
import { listLeadSourceOptions, listLeadStatusOptions } from './leadPresentation';

// A `field` is a scoring or routing field of the API, or a custom field's path.

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function describeCustomField({ name, type, options }) {
  const valueOptionsByType = {
    choice: options.map((option) => ({ value: option, label: option })),
    boolean: [true, false].map((value) => ({
      value: String(value),
      label: formatCustomFieldValue({ type: 'boolean' }, value),
    })),
  };
  return { label: name, type, valueOptions: valueOptionsByType[type] };
}

/** Returns the field's `label` and `type`, and its `valueOptions` when its values are fixed. */
export function describeRuleField(field, customFields) {
  const customField = customFields.find((candidate) => getCustomFieldPath(candidate) === field);
  if (customField) {
    return describeCustomField(customField);
  }

  const label = t([`leads:fields.${field}`, 'leads:conditions.unnamedField']);
  const listOptions = { source: listLeadSourceOptions, status: listLeadStatusOptions }[field];
  return { label, type: listOptions ? 'enum' : 'text', valueOptions: listOptions?.() };
}

/** The API accepts any text as a rule's value, so text that does not fit the type is quoted. */
function formatRuleValue({ type, valueOptions }, value) {
  if (type === 'date' && CALENDAR_DATE_PATTERN.test(value) && isValid(toDate(value))) {
    return formatDate(value);
  }
  if (type === 'number' && Number.isFinite(Number(value))) {
    return formatNumber(Number(value));
  }
  return valueOptions?.find((option) => option.value === value)?.label ?? `“${value}”`;
}

/** Returns a sentence such as "Source is Web form". */
export function describeScoringCondition({ field, operator, value }, customFields) {
  const ruleField = describeRuleField(field, customFields);
  return t(`leads:conditions.${operator}`, {
    context: field === 'tags' ? 'tags' : undefined,
    field: ruleField.label,
    value: value ? formatRuleValue(ruleField, value) : '…',
  });
}

export function describeRoutingCondition({ conditionField, conditionValue }, customFields) {
  if (['any', 'emailDomain', 'tag', 'minScore'].includes(conditionField)) {
    return t(`leads:conditions.${conditionField}`, { value: conditionValue || '…' });
  }
  const condition = { field: conditionField, operator: 'equals', value: conditionValue };
  return describeScoringCondition(condition, customFields);
}

/** "+20" or "−10". */
export function formatPoints(points) {
  return `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`;
}

export function getPointsTone(points) {
  return points < 0 ? 'danger' : 'success';
}
