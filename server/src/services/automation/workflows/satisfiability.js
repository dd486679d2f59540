import { uniq } from 'es-toolkit';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toComparableText } from '../../core/records/normalization.js';
import { toOrderedValue } from './conditions.js';
import { findTriggerFieldSchema } from './triggers.js';

// The app's editor applies the same rules. Both are tested with fixtures/workflowConditions.js.

const BLANK_MATCHING_OPERATORS = ['absent', 'not_equals'];

function listValues(conditions, ...operators) {
  return conditions
    .filter(({ operator }) => operators.includes(operator))
    .map(({ value }) => value);
}

function hasBlankConflict(field, conditions) {
  const requiresValue =
    matchesSchema('WorkflowRequiredField', field) ||
    conditions.some(({ operator }) => !BLANK_MATCHING_OPERATORS.includes(operator));
  return requiresValue && conditions.some(({ operator }) => operator === 'absent');
}

function hasEmptyRange(conditions, { minimum = -Infinity, maximum = Infinity }) {
  const listBounds = (operator) => listValues(conditions, operator, 'equals').map(toOrderedValue);
  return Math.max(minimum, ...listBounds('at_least')) > Math.min(maximum, ...listBounds('at_most'));
}

function hasValueConflict(field, conditions, schema) {
  const listTexts = (operator) => uniq(listValues(conditions, operator).map(toComparableText));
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
  return candidates.length > 0 && !candidates.some(matchesAll);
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

/** Returns the index of the first condition that no record can meet with the earlier ones, or -1. */
export function findUnsatisfiableIndex(trigger, conditions, stages) {
  return conditions.findIndex(({ field }, index) => {
    const leadingConditions = conditions.slice(0, index + 1);
    const fieldConditions = leadingConditions.filter((condition) => condition.field === field);
    const schema = findTriggerFieldSchema(trigger, field) ?? {};

    return (
      hasBlankConflict(field, fieldConditions) ||
      hasEmptyRange(fieldConditions, schema) ||
      hasValueConflict(field, fieldConditions, schema) ||
      hasPipelineConflict(leadingConditions, stages)
    );
  });
}
