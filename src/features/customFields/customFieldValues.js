import { t } from 'i18next';
import { mixed } from 'yup';
import { formatDate } from '../../utils/dates';
import { formatNumberInput } from '../../utils/numberInput';
import { formatNumber } from '../../utils/numbers';

const EXAMPLE_NUMBER = 12.5;

/** The name of the field in forms, rules, merges and import mappings. */
export function getCustomFieldPath({ id }) {
  return `customFields.${id}`;
}

/** Returns "" when the field has no value. */
export function formatCustomFieldValue({ type }, value) {
  if (value == null) {
    return '';
  }

  switch (type) {
    case 'number':
      return formatNumber(value);
    case 'date':
      return formatDate(value);
    case 'boolean':
      return t(value ? 'customFields:values.yes' : 'customFields:values.no');
    default:
      return value;
  }
}

function getNumberMessage() {
  return t('customFields:values.numberFormat', { example: formatNumberInput(EXAMPLE_NUMBER) });
}

/** The rule for a form's `customFields`. Only a number input can hold an invalid value. */
export const customFieldsRule = mixed().test('numbers', (values, { createError }) => {
  const id = Object.keys(values ?? {}).find((key) => Number.isNaN(values[key]));
  return !id || createError({ path: getCustomFieldPath({ id }), message: getNumberMessage });
});
