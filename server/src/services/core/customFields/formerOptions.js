import { isPlainObject, mapValues, omit, pick, uniq } from 'es-toolkit';
import get from 'es-toolkit/compat/get';
import { CustomField } from '../../../models/CustomField.js';
import { getCurrentOption, getCustomFieldPath } from '../records/customFieldValues.js';
import { queryPreparedRows } from '../records/rowStatements.js';

/** Applies `replaceObject` to each object at `keys` in `value`, through any arrays. */
function replaceAtPath(value, keys, replaceObject) {
  if (Array.isArray(value)) {
    return value.map((element) => replaceAtPath(element, keys, replaceObject));
  }
  if (!isPlainObject(value)) {
    return value;
  }
  if (keys.length === 0) {
    return replaceObject(value);
  }

  const [key, ...nestedKeys] = keys;
  return key in value
    ? { ...value, [key]: replaceAtPath(value[key], nestedKeys, replaceObject) }
    : value;
}

function replaceInClause(customField, clause, { fieldKey = 'field', optionKey = 'value' }) {
  if (clause[fieldKey] !== getCustomFieldPath(customField) || !(optionKey in clause)) {
    return clause;
  }
  const operand = clause[optionKey];
  const currentOperand = Array.isArray(operand)
    ? uniq(operand.map((option) => getCurrentOption(customField, option)))
    : getCurrentOption(customField, operand);
  return { ...clause, [optionKey]: currentOperand };
}

/** Returns the `values` of a record of `entity` with the present names of the field's options. */
export function replaceFormerOptions(entity, values, customField) {
  let currentValues = replaceAtPath(values, ['customFields'], (valuesById) =>
    mapValues(valuesById, (value, id) =>
      id === customField.id ? getCurrentOption(customField, value) : value,
    ),
  );
  for (const declaration of entity.dependent?.customFieldClauses ?? []) {
    currentValues = replaceAtPath(currentValues, declaration.path?.split('.') ?? [], (clause) =>
      replaceInClause(customField, clause, declaration),
    );
  }
  return currentValues;
}

/** Lists the options of `customField` that the clauses of a dependent name. */
export function listNamedOptions({ dependent }, record, customField) {
  return dependent.customFieldClauses.flatMap(({ path, fieldKey = 'field', optionKey = 'value' }) =>
    (path ? get(record, path, []) : [record])
      .filter((clause) => clause[fieldKey] === getCustomFieldPath(customField))
      .flatMap((clause) => clause[optionKey]),
  );
}

/** An edit of the options must not bring back a name that was renamed since its base values. */
function resolveOptionsEdit(customField, { payload, baseValues }) {
  const baseOptions = Array.isArray(baseValues.options) ? baseValues.options : customField.options;
  const toCurrentName = (option) =>
    baseOptions.includes(option) ? getCurrentOption(customField, option) : option;
  const renames = payload.renamedOptions ?? [];

  return {
    payload: {
      ...payload,
      options: payload.options.map(toCurrentName),
      renamedOptions: renames.map((rename) => mapValues(rename, toCurrentName)),
    },
    baseValues: {
      ...omit(baseValues, ['renamedOptions']),
      options: uniq(baseOptions.map(toCurrentName)),
    },
  };
}

function listRenamedFields(context) {
  return queryPreparedRows(
    context,
    `SELECT id, options, former_options AS "formerOptions" FROM custom_fields
     WHERE workspace_id = $workspaceId AND former_options <> '[]'`,
  );
}

/**
 * Returns an outbox item with the present names of options, which can have been renamed while its
 * phone was offline.
 * @param {object} [storedRecord] The record that an update changes.
 */
export async function resolveFormerOptions(context, entity, item, storedRecord) {
  let { payload, baseValues = {} } = item;
  if (entity.model === CustomField && storedRecord && payload.options) {
    return { ...item, ...resolveOptionsEdit(storedRecord, { payload, baseValues }) };
  }
  if (!payload.customFields && !entity.dependent?.customFieldClauses) {
    return item;
  }

  for (const customField of await listRenamedFields(context)) {
    // An update of a rule's option need not repeat the rule's field.
    [payload, baseValues] = [payload, baseValues].map((values) =>
      pick(
        replaceFormerOptions(entity, { ...storedRecord, ...values }, customField),
        Object.keys(values),
      ),
    );
  }
  return { ...item, payload, baseValues };
}
