import { t } from 'i18next';
import { getContractSchema, getEnumValues } from '../../api/validation';
import { compareByLabel } from '../../utils/comparators';
import { formatCustomFieldValue, getCustomFieldPath } from '../customFields/customFieldValues';
import { listPipelineOptions } from '../stages/stagePresentation';
import { findTriggerFieldSchema, listTriggerFields, PARENT_TYPE_BY_TRIGGER } from './triggers';

/**
 * @typedef {object} FieldDefinition
 * @property {string} name
 * @property {string} label
 * @property {'text' | 'number' | 'amount' | 'date' | 'choice'} type
 * @property {boolean} [isCustom] A custom choice, whose values are names and not ids.
 * @property {{ value: unknown, label: string }[]} [options] Only for type "choice".
 * @property {unknown[]} [possibleValues] The options that a record can have at the trigger.
 * @property {string} [hint] Shown under the choice.
 * @property {boolean} [isClearable] An action can set it to null.
 *
 * @typedef {object} Catalog Everything that a workflow with one trigger can refer to.
 * @property {string} trigger
 * @property {FieldDefinition[]} conditionFields
 * @property {FieldDefinition[]} settableFields
 * @property {string[]} assigneeRoles
 * @property {string[]} readerRoles
 * @property {object[]} members
 * @property {object[]} sequences
 * @property {object[]} stages
 * @property {object[]} templates
 * @property {string} currency
 */

// No edit can move a record to its `unsettableStatus`.
const TARGET_BY_PARENT_TYPE = {
  lead: { entity: 'leads', schemaName: 'Lead', unsettableStatus: 'converted' },
  opportunity: { entity: 'opportunities', schemaName: 'Opportunity' },
  ticket: { entity: 'tickets', schemaName: 'Ticket', unsettableStatus: 'new' },
};

const LABELS_KEY_BY_ENUM_FIELD = {
  priority: 'priorities',
  source: 'sources',
  status: 'statuses',
  type: 'types',
};

const OPERATOR_SCHEMA_BY_FIELD_TYPE = {
  text: 'WorkflowTextOperator',
  number: 'WorkflowNumberOperator',
  amount: 'WorkflowNumberOperator',
  date: 'WorkflowNumberOperator',
  choice: 'WorkflowChoiceOperator',
};

function buildTarget(parentType, rolesByPermission) {
  const target = TARGET_BY_PARENT_TYPE[parentType];
  return {
    ...target,
    assigneeRoles: rolesByPermission[`${target.entity}.edit`] ?? [],
    readerRoles: rolesByPermission[`${target.entity}.read`] ?? [],
  };
}

function listChoiceOptions(name, target, { stages, pipelines, members, captureSources }) {
  if (name === 'formId') {
    return captureSources
      .filter(({ kind }) => kind !== 'email')
      .map((source) => ({ value: source.id, label: source.name }))
      .sort(compareByLabel);
  }
  if (name === 'pipelineId') {
    return listPipelineOptions(pipelines);
  }
  if (name === 'stageId') {
    return stages.map((stage) => ({ value: stage.id, label: stage.label }));
  }
  if (name === 'ownerId' || name === 'assigneeId') {
    return members
      .filter((member) => target.assigneeRoles.includes(member.role))
      .map((member) => ({ value: member.id, label: member.displayName }));
  }
  return getEnumValues(`${target.schemaName}Fields.${name}`).map((value) => ({
    value,
    label: t(`${target.entity}:${LABELS_KEY_BY_ENUM_FIELD[name]}.${value}`),
  }));
}

function defineBuiltInField(name, target, references) {
  const label = t([`workflows:recordFields.${name}`, `${target.entity}:fields.${name}`]);

  if (getEnumValues('WorkflowChoiceField').includes(name)) {
    return { name, label, type: 'choice', options: listChoiceOptions(name, target, references) };
  }
  if (getEnumValues('WorkflowNumberField').includes(name)) {
    return { name, label, type: name === 'amount' ? 'amount' : 'number' };
  }
  return { name, label, type: 'text' };
}

function defineSettableField(name, target, references) {
  const field = defineBuiltInField(name, target, references);
  if (name === 'status') {
    return {
      ...field,
      options: field.options.filter(({ value }) => value !== target.unsettableStatus),
      hint: t(`workflows:statusHints.${target.entity}`),
    };
  }

  const schemaTypes = [getContractSchema(`${target.schemaName}Fields.${name}`).type].flat();
  return { ...field, isClearable: schemaTypes.includes('null') };
}

function defineCustomField(customField) {
  const field = {
    name: getCustomFieldPath(customField),
    label: customField.name,
    isClearable: true,
  };
  const values = { choice: customField.options, boolean: [true, false] }[customField.type];
  if (!values) {
    return { ...field, type: customField.type };
  }

  const options = values.map((value) => ({
    value,
    label: formatCustomFieldValue(customField, value),
  }));
  return { ...field, type: 'choice', options, isCustom: true };
}

/**
 * @param {object} references The result of useWorkflowReferences.
 * @returns {Catalog}
 */
export function buildCatalog(trigger, references) {
  const { members, templates, sequences, stages, currency, rolesByPermission } = references;
  const target = buildTarget(PARENT_TYPE_BY_TRIGGER[trigger], rolesByPermission);
  const recordFieldNames = getEnumValues(`${target.schemaName}WorkflowConditionField`);
  const addedFieldNames = listTriggerFields(trigger).filter(
    (name) => !recordFieldNames.includes(name),
  );
  const conditionFields = [...addedFieldNames, ...recordFieldNames].map((name) => ({
    ...defineBuiltInField(name, target, references),
    possibleValues: findTriggerFieldSchema(trigger, name)?.enum,
  }));
  const settableFields = getEnumValues(`${target.schemaName}WorkflowSettableField`).map((name) =>
    defineSettableField(name, target, references),
  );
  const customFields = references.customFields
    .filter(({ entity }) => entity === target.entity)
    .map(defineCustomField);

  return {
    trigger,
    conditionFields: [...conditionFields, ...customFields],
    settableFields: [...settableFields, ...customFields],
    assigneeRoles: target.assigneeRoles,
    readerRoles: target.readerRoles,
    members,
    templates,
    sequences,
    stages,
    currency,
  };
}

/** @returns {FieldDefinition | undefined} Undefined for a custom field that was deleted. */
export function findField(fields, name) {
  return fields.find((field) => field.name === name);
}

/** One pipeline or one possible value leaves nothing to choose, so its field is not offered. */
export function listFieldOptions(fields) {
  return fields
    .filter(({ name, options }) => name !== 'pipelineId' || options.length > 1)
    .filter(({ possibleValues }) => possibleValues?.length !== 1)
    .map(({ name, label }) => ({ value: name, label }));
}

export function listValueOptions({ options, possibleValues }) {
  return options.filter(({ value }) => !possibleValues || possibleValues.includes(value));
}

export function listOperators(field) {
  const isRequired = getEnumValues('WorkflowRequiredField').includes(field.name);
  return getEnumValues(OPERATOR_SCHEMA_BY_FIELD_TYPE[field.type]).filter(
    (operator) => !isRequired || !isUnaryOperator(operator),
  );
}

export function isUnaryOperator(operator) {
  return getEnumValues('WorkflowUnaryOperator').includes(operator);
}
