import { matchesSchema } from '../../core/records/contractSchemas.js';
import { getFieldValue } from '../../core/records/fieldEdits.js';
import { toComparableText } from '../../core/records/normalization.js';

export function isBlank(value) {
  return toComparableText(value) === '';
}

export function toOrderedValue(value) {
  return matchesSchema('CalendarDate', value) ? Date.parse(value) : Number(value);
}

function isEqualValue(fieldValue, { field, value }) {
  if (typeof fieldValue === 'number' || matchesSchema('WorkflowNumberField', field)) {
    return Number(fieldValue) === Number(value);
  }
  return toComparableText(fieldValue) === toComparableText(value);
}

/** A list field, such as tags, matches when one element does; a negation, when none does. */
export function matchesCondition(record, condition) {
  const { field, operator, value } = condition;
  const elements = [getFieldValue(record, field)].flat().filter((element) => !isBlank(element));

  switch (operator) {
    case 'present':
      return elements.length > 0;
    case 'absent':
      return elements.length === 0;
    case 'equals':
      return elements.some((element) => isEqualValue(element, condition));
    case 'not_equals':
      return !elements.some((element) => isEqualValue(element, condition));
    case 'contains':
      return elements.some((element) =>
        toComparableText(element).includes(toComparableText(value)),
      );
    case 'at_least':
      return elements.some((element) => toOrderedValue(element) >= toOrderedValue(value));
    case 'at_most':
      return elements.some((element) => toOrderedValue(element) <= toOrderedValue(value));
    default:
      throw new RangeError(`Unknown operator "${operator}"`);
  }
}
