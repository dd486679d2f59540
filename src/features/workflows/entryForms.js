import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { lazy, mixed, number, object } from 'yup';
import { amountRule, buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';
import { formatAmountInput } from '../../utils/money';
import { findField, isUnaryOperator } from './catalog';

// The forms of one condition and of one action. Their resolvers need the form context
// `{ fields }`, the definitions that `field` can name.

const getNumberMessage = () => t('workflows:validation.number');

const choiceRule = mixed().required(() => t('workflows:validation.choice'));

const VALUE_RULE_BY_FIELD_TYPE = {
  text: buildRequiredTextRule('Name').trim(),
  number: number().typeError(getNumberMessage).required(getNumberMessage),
  amount: amountRule,
  date: mixed().required(() => t('workflows:validation.date')),
  choice: choiceRule,
};

const fieldValueSchema = lazy((values, { context }) => {
  const field = findField(context.fields, values.field);
  const requiresValue = field && !isUnaryOperator(values.operator) && !values.clearsField;
  return object({
    field: choiceRule,
    value: requiresValue ? VALUE_RULE_BY_FIELD_TYPE[field.type] : mixed().nullable(),
  });
});

const SCHEMA_BY_ACTION_TYPE = {
  assign: object({ memberId: choiceRule }),
  add_tag: object({ tag: buildRequiredTextRule('WorkflowAction.tag').trim() }),
  send_email: object({ templateId: choiceRule }),
  create_task: object({ body: buildRequiredTextRule('WorkflowAction.body').trim() }),
  set_field: fieldValueSchema,
  notify: object({ body: buildOptionalTextRule('WorkflowAction.body').trim() }),
  enroll: object({ sequenceId: choiceRule }),
};

export const conditionResolver = yupResolver(fieldValueSchema);

export function buildActionResolver(actionType) {
  return yupResolver(SCHEMA_BY_ACTION_TYPE[actionType]);
}

/** The form value of the input for `field` while it is empty. */
export function getEmptyValue(field) {
  return ['text', 'amount'].includes(field.type) ? '' : null;
}

/** @param {object} entry A condition or an action. The API holds a number as text or as a number. */
export function getEntryFormValues(entry, fields) {
  const fieldType = findField(fields, entry.field)?.type;

  if (fieldType === 'amount') {
    return { ...entry, value: formatAmountInput(String(entry.value ?? '')) };
  }
  if (fieldType === 'number' && typeof entry.value === 'string') {
    return { ...entry, value: Number(entry.value) };
  }
  return entry;
}

export function getActionFormValues(action, fields) {
  if (action.type === 'notify') {
    return { memberId: null, body: '', ...action };
  }
  return { ...getEntryFormValues(action, fields), clearsField: action.value === null };
}

export function toAction({ clearsField, ...action }) {
  if (action.type === 'notify') {
    return Object.fromEntries(Object.entries(action).filter(([, value]) => value));
  }
  return clearsField ? { ...action, value: null } : action;
}

export function toCondition({ field, operator, value }) {
  return isUnaryOperator(operator) ? { field, operator } : { field, operator, value };
}
