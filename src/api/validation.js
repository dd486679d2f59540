import { t } from 'i18next';
import { array, number, string } from 'yup';
import { formatAmountInput, parseAmountInput } from '../utils/money';
import fieldRules from './fieldRules.json';

// Limits, patterns and enums come from the server's OpenAPI file, so a form accepts exactly what
// the server accepts. A `schemaPath` is "Name" or "LeadFields.company".

const EXAMPLE_AMOUNT = '1400.50';

function resolveReference(schema) {
  return schema.$ref ? resolveReference(fieldRules[schema.$ref.split('/').at(-1)]) : schema;
}

export function getContractSchema(schemaPath) {
  const [schemaName, field] = schemaPath.split('.');
  return resolveReference(
    field ? fieldRules[schemaName].properties[field] : fieldRules[schemaName],
  );
}

export function getEnumValues(schemaPath) {
  return getContractSchema(schemaPath).enum;
}

export const getRequiredMessage = () => t('validation.required');

/** Accepts an empty value. `patternMessageKey` is the translation key for a pattern mismatch. */
export function buildOptionalTextRule(schemaPath, patternMessageKey = 'validation.format') {
  const { minLength = 0, maxLength = Infinity, pattern = '' } = getContractSchema(schemaPath);
  return string()
    .nullable()
    .max(maxLength, () => t('validation.maxLength', { count: maxLength }))
    .test(
      'minLength',
      () => t('validation.minLength', { count: minLength }),
      (text) => !text || text.length >= minLength,
    )
    .test(
      'pattern',
      () => t(patternMessageKey),
      (text) => !text?.trim() || new RegExp(pattern).test(text),
    );
}

export function buildRequiredTextRule(schemaPath, patternMessageKey) {
  return buildOptionalTextRule(schemaPath, patternMessageKey).test(
    'required',
    getRequiredMessage,
    (text) => Boolean(text?.trim()),
  );
}

/** Casts the text of an input field to a number. */
export function buildIntegerRule(schemaPath) {
  const { minimum, maximum } = getContractSchema(schemaPath);
  const getMessage = () => t('validation.integerRange', { minimum, maximum });
  return number()
    .typeError(getMessage)
    .required(getMessage)
    .integer(getMessage)
    .min(minimum, getMessage)
    .max(maximum, getMessage);
}

export const optionalEmailRule = buildOptionalTextRule('Email', 'validation.email').trim();
export const requiredEmailRule = buildRequiredTextRule('Email', 'validation.email').trim();

export const tagsRule = array().max(getContractSchema('Tags').maxItems, ({ max }) =>
  t('validation.maxItems', { count: max }),
);

function getAmountMessage({ value }) {
  if (/^\s*[-−]/.test(value)) {
    return t('validation.amountNegative');
  }
  if (parseAmountInput(value ?? '')) {
    return t('validation.amountTooLarge');
  }
  return t('validation.amount', { example: formatAmountInput(EXAMPLE_AMOUNT) });
}

/** Casts text typed in the phone's locale to an API amount. */
export const amountRule = string()
  .transform((text) => parseAmountInput(text) ?? text)
  .defined(getAmountMessage)
  .matches(new RegExp(getContractSchema('Amount').pattern), { message: getAmountMessage });
