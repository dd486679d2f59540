import { getEnumValues } from '../../api/validation';
import { findTriggerFieldSchema } from './triggers';

// The server applies the same rules. Both are tested with its fixtures/workflowConditions.js.

const BLANK_MATCHING_OPERATORS = ['absent', 'not_equals'];

function listValues(conditions, ...operators) {
  return conditions
    .filter(({ operator }) => operators.includes(operator))
    .map(({ value }) => value);
}

/** `value` is a number, as text or not, or a calendar date. */
function toOrderedValue(value) {
  return Number.isNaN(Number(value)) ? Date.parse(value) : Number(value);
}

function hasBlankConflict(field, conditions) {
  const requiresValue =
    getEnumValues('WorkflowRequiredField').includes(field) ||
    conditions.some(({ operator }) => !BLANK_MATCHING_OPERATORS.includes(operator));
  return requiresValue && conditions.some(({ operator }) => operator === 'absent');
}

function hasEmptyRange(conditions, { minimum = -Infinity, maximum = Infinity }) {
  const listBounds = (operator) => listValues(conditions, operator, 'equals').map(toOrderedValue);
  return Math.max(minimum, ...listBounds('at_least')) > Math.min(maximum, ...listBounds('at_most'));
}

function hasValueConflict(field, conditions, schema) {
  const listTexts = (operator) =>
    listValues(conditions, operator).map((value) => String(value).trim().toLowerCase());
  const requiredValues = listTexts('equals');
  const isExcluded = (value) => listTexts('not_equals').includes(value);
  if (field === 'tags') {
    return requiredValues.some(isExcluded);
  }

  const matchesAll = (value) =>
    !isExcluded(value) &&
    requiredValues.every((requiredValue) => requiredValue === value) &&
    listTexts('contains').every((text) => value.includes(text));
  const candidates = schema.enum ?? requiredValues;
  return (
    hasEmptyRange(conditions, schema) || (candidates.length > 0 && !candidates.some(matchesAll))
  );
}

function hasPipelineConflict(conditions, stages) {
  const selectField = (field) => conditions.filter((condition) => condition.field === field);
  const [stageId] = listValues(selectField('stageId'), 'equals');
  const stage = stages.find(({ id }) => id === stageId);

  return (
    Boolean(stage) &&
    hasValueConflict('pipelineId', selectField('pipelineId'), { enum: [stage.pipelineId] })
  );
}

/** Tells whether a record can meet all `conditions` at `trigger`. */
export function areConditionsSatisfiable(trigger, conditions, stages) {
  const hasFieldConflict = ({ field }) => {
    const fieldConditions = conditions.filter((condition) => condition.field === field);
    return (
      hasBlankConflict(field, fieldConditions) ||
      hasValueConflict(field, fieldConditions, findTriggerFieldSchema(trigger, field) ?? {})
    );
  };
  return !conditions.some(hasFieldConflict) && !hasPipelineConflict(conditions, stages);
}
