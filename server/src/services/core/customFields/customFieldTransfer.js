import { isValidCustomFieldValue } from '../records/customFieldValues.js';
import { toComparableText } from '../records/normalization.js';
import { listCustomFields } from './customFields.js';

/** Fields of different entities stand for each other when their names and types agree. */
export function isSameField(firstField, secondField) {
  return (
    firstField.type === secondField.type &&
    toComparableText(firstField.name) === toComparableText(secondField.name)
  );
}

/**
 * Returns `values` under the ids of the target entity's custom fields that have the same name and
 * type. It leaves out a choice that the target field does not offer.
 */
export async function mapCustomFieldValues(context, values, sourceEntityName, targetEntityName) {
  if (Object.keys(values).length === 0) {
    return {};
  }

  const sourceFields = await listCustomFields(context, sourceEntityName);
  const targetValues = {};
  for (const targetField of await listCustomFields(context, targetEntityName)) {
    const value = values[sourceFields.find((field) => isSameField(field, targetField))?.id];
    if (value !== undefined && isValidCustomFieldValue(targetField, value)) {
      targetValues[targetField.id] = value;
    }
  }
  return targetValues;
}
