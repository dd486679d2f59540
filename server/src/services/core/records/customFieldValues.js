import { ValidationError } from '../../../errors.js';
import { CustomField } from '../../../models/CustomField.js';
import { matchesSchema } from './contractSchemas.js';
import { findEntityByModel } from './entityRegistry.js';
import { toComparableText } from './normalization.js';

const VALIDATE_FUNCTION_BY_TYPE = {
  text: (value) => matchesSchema('ShortText', value),
  number: (value) => Number.isFinite(value),
  date: (value) => matchesSchema('CalendarDate', value),
  choice: (value, { options }) => options.includes(value),
  boolean: (value) => typeof value === 'boolean',
};

/** The name of the field in rules, conflicts and import mappings. */
export function getCustomFieldPath({ id }) {
  return `customFields.${id}`;
}

export function isValidCustomFieldValue(customField, value) {
  return VALIDATE_FUNCTION_BY_TYPE[customField.type](value, customField);
}

/** Returns the present name of a renamed option, and any other `value` unchanged. */
export function getCurrentOption({ options, formerOptions = [] }, value) {
  if (typeof value !== 'string' || options.includes(value)) {
    return value;
  }
  const rename = formerOptions.find(
    ({ from }) => toComparableText(from) === toComparableText(value),
  );
  return rename?.to ?? value;
}

function validateValue(customField, inputValue) {
  const trimmedValue = typeof inputValue === 'string' ? inputValue.trim() || null : inputValue;
  const value = getCurrentOption(customField, trimmedValue ?? null);
  if (value !== null && !isValidCustomFieldValue(customField, value)) {
    throw new ValidationError(
      'INVALID_CUSTOM_FIELD_VALUE',
      getCustomFieldPath(customField),
      `Custom field "${customField.name}" of type "${customField.type}" cannot hold ${JSON.stringify(value)}`,
    );
  }
  return value;
}

/** The lock makes a concurrent deletion of a field wait, so that it also clears these values. */
function lockDefinitions({ workspaceId, transaction }, model, ids) {
  return CustomField.findAll({
    where: {
      workspaceId,
      entity: findEntityByModel(model).name,
      id: ids.filter((id) => matchesSchema('Id', id)),
    },
    lock: transaction.LOCK.KEY_SHARE,
    transaction,
    raw: true,
  });
}

/**
 * Returns `rows` with their `customFields` checked against the definitions; blank text becomes
 * null. An id without a definition is dropped, because an offline edit can name a deleted field.
 */
export async function validateCustomFieldsOfRows(context, model, rows) {
  const ids = [...new Set(rows.flatMap((row) => Object.keys(row.customFields ?? {})))];
  if (ids.length === 0) {
    return rows;
  }

  const definitions = await lockDefinitions(context, model, ids);
  return rows.map(({ customFields = {}, ...values }) => {
    const entries = definitions
      .filter(({ id }) => id in customFields)
      .map((definition) => [definition.id, validateValue(definition, customFields[definition.id])]);
    return { ...values, customFields: Object.fromEntries(entries) };
  });
}

export async function validateCustomFields(context, model, values) {
  const [validValues] = await validateCustomFieldsOfRows(context, model, [values]);
  return validValues;
}
