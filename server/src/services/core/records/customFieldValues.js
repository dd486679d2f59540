import { ValidationError } from '../../../errors.js';
import { CustomField } from '../../../models/CustomField.js';
import { matchesSchema } from './contractSchemas.js';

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

function validateValue(customField, inputValue) {
  const value = typeof inputValue === 'string' ? inputValue.trim() || null : (inputValue ?? null);
  if (value !== null && !isValidCustomFieldValue(customField, value)) {
    throw new ValidationError(
      'INVALID_CUSTOM_FIELD_VALUE',
      getCustomFieldPath(customField),
      `Custom field "${customField.name}" of type "${customField.type}" cannot hold ${JSON.stringify(value)}`,
    );
  }
  return value;
}

/**
 * Returns `values` with its `customFields` checked against their definitions; blank text becomes
 * null. An id without a definition is dropped, because an offline edit can name a deleted field.
 * @param {object} model Its table name is the definitions' `entity`.
 */
export async function validateCustomFields({ workspaceId, transaction }, model, values) {
  const ids = Object.keys(values.customFields ?? {});
  if (ids.length === 0) {
    return values;
  }

  // The lock makes a concurrent deletion of a field wait, so that it also clears these values.
  const definitions = await CustomField.findAll({
    where: {
      workspaceId,
      entity: model.tableName,
      id: ids.filter((id) => matchesSchema('Id', id)),
    },
    lock: transaction.LOCK.KEY_SHARE,
    transaction,
    raw: true,
  });
  const entries = definitions.map((customField) => [
    customField.id,
    validateValue(customField, values.customFields[customField.id]),
  ]);
  return { ...values, customFields: Object.fromEntries(entries) };
}
