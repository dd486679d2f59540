import { ValidationError } from '../../../errors.js';
import { Sequence } from '../../../models/Sequence.js';
import { Template } from '../../../models/Template.js';
import { isValidCustomFieldValue } from '../../core/records/customFieldValues.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { findRecord } from '../../core/records/recordStore.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { listStages } from '../../sales/opportunities/stages.js';
import { isBlank } from './conditions.js';
import { findUnsatisfiableIndex } from './satisfiability.js';
import { findCustomFieldByPath, findTriggerFieldSchema, getTriggerEntity } from './triggers.js';

// The fields and operators are enums in workflows.yaml, which the app's editor also reads.
// `path` locates a condition or an action in the payload, such as "actions.0".

const OPERATOR_SCHEMA_BY_FIELD_TYPE = {
  text: 'WorkflowTextOperator',
  number: 'WorkflowNumberOperator',
  date: 'WorkflowNumberOperator',
  choice: 'WorkflowChoiceOperator',
  boolean: 'WorkflowChoiceOperator',
};

function getBuiltInFieldType(field) {
  if (matchesSchema('WorkflowNumberField', field)) {
    return 'number';
  }
  return matchesSchema('WorkflowChoiceField', field) ? 'choice' : 'text';
}

/** Returns `{ type, canHoldValue }` for a custom field or a field of the enum `enumName`. */
async function getFieldDefinition(context, entity, { field, enumName, path }) {
  if (matchesSchema(enumName, field)) {
    return {
      type: getBuiltInFieldType(field),
      canHoldValue: (value) => matchesSchema(`${entity.schemaName}Fields`, { [field]: value }),
    };
  }

  const customField = await findCustomFieldByPath(context, entity, field);
  if (!customField) {
    throw new ValidationError(
      'WORKFLOW_FIELD_UNAVAILABLE',
      `${path}.field`,
      `field must be in ${enumName} or a custom field of ${entity.name}, received "${field}"`,
    );
  }
  return {
    type: customField.type,
    canHoldValue: (value) => value === null || isValidCustomFieldValue(customField, value),
  };
}

function buildValueError({ field, value }, path) {
  return new ValidationError(
    'WORKFLOW_VALUE_INVALID',
    `${path}.value`,
    `value ${JSON.stringify(value)} is not valid for field "${field}"`,
  );
}

function isComparableValue({ type, canHoldValue }, value) {
  if (isBlank(value)) {
    return false;
  }
  if (type === 'number') {
    return Number.isFinite(Number(String(value)));
  }
  return type === 'text' || canHoldValue(value);
}

/** A trigger can add a field of its own: a number, or a choice among records. */
function getConditionFieldDefinition(context, trigger, field, path) {
  const entity = getTriggerEntity(trigger);
  const enumName = `${entity.schemaName}WorkflowConditionField`;

  if (!matchesSchema(enumName, field) && findTriggerFieldSchema(trigger, field)) {
    const canHoldValue = (value) => matchesSchema('Id', value);
    return { type: getBuiltInFieldType(field), canHoldValue };
  }
  return getFieldDefinition(context, entity, { field, enumName, path });
}

async function assertConditionValid(context, trigger, condition, path) {
  const { field, operator, value } = condition;
  const definition = await getConditionFieldDefinition(context, trigger, field, path);

  if (!matchesSchema(OPERATOR_SCHEMA_BY_FIELD_TYPE[definition.type], operator)) {
    throw new ValidationError(
      'WORKFLOW_OPERATOR_UNAVAILABLE',
      `${path}.operator`,
      `operator "${operator}" does not apply to ${definition.type} field "${field}"`,
    );
  }
  if (!matchesSchema('WorkflowUnaryOperator', operator) && !isComparableValue(definition, value)) {
    throw buildValueError(condition, path);
  }
}

async function assertConditionsSatisfiable(context, trigger, conditions) {
  const index = findUnsatisfiableIndex(trigger, conditions, await listStages(context));
  if (index !== -1) {
    throw new ValidationError(
      'WORKFLOW_NEVER_RUNS',
      `conditions.${index}`,
      `conditions.${index} contradicts trigger "${trigger}" or an earlier condition`,
    );
  }
}

async function assertFieldSettable(context, entity, { field, value }, path) {
  const enumName = `${entity.schemaName}WorkflowSettableField`;
  const definition = await getFieldDefinition(context, entity, { field, enumName, path });
  if (!definition.canHoldValue(value)) {
    throw buildValueError({ field, value }, path);
  }
}

async function assertTemplateExists(context, templateId, path) {
  if (!(await findRecord(context, Template, { id: templateId }))) {
    throw new ValidationError(
      'TEMPLATE_NOT_FOUND',
      `${path}.templateId`,
      `Template "${templateId}" does not exist`,
    );
  }
}

async function assertSequenceExists(context, sequenceId, path) {
  if (!(await findRecord(context, Sequence, { id: sequenceId }))) {
    throw new ValidationError(
      'SEQUENCE_NOT_FOUND',
      `${path}.sequenceId`,
      `Sequence "${sequenceId}" does not exist`,
    );
  }
}

/** Also called before the action executes, because what it refers to can be gone. */
export async function assertActionValid(context, entity, action, path) {
  if (action.type === 'assign') {
    const permission = entity.permissions.update;
    await getAssignableMember(context, action.memberId, permission, `${path}.memberId`);
  } else if (action.type === 'notify' && action.memberId) {
    const permission = entity.permissions.read;
    await getAssignableMember(context, action.memberId, permission, `${path}.memberId`);
  } else if (action.type === 'enroll') {
    await assertSequenceExists(context, action.sequenceId, path);
  } else if (action.type === 'send_email') {
    await assertTemplateExists(context, action.templateId, path);
  } else if (action.type === 'set_field') {
    await assertFieldSettable(context, entity, action, path);
  }
}

export async function assertWorkflowValid(context, { trigger, conditions, actions }) {
  const entity = getTriggerEntity(trigger);

  for (const [index, condition] of conditions.entries()) {
    await assertConditionValid(context, trigger, condition, `conditions.${index}`);
  }
  await assertConditionsSatisfiable(context, trigger, conditions);
  for (const [index, action] of actions.entries()) {
    await assertActionValid(context, entity, action, `actions.${index}`);
  }
}
