import { isPlainObject, union } from 'es-toolkit';
import { listSchemaProperties, matchesSchema } from '../../core/records/contractSchemas.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { isCustomFieldPath } from '../../core/records/fieldEdits.js';
import { findValueType, formatConflictValue } from '../../core/sync/conflictValueText.js';
import { formatFieldName } from '../../core/text/fieldText.js';

const WORKSPACE_DECLARATION = { schemaName: 'Workspace' };

/** Lists the ids anywhere in a JSON value, also those in custom field paths. */
export function collectIds(value) {
  if (Array.isArray(value)) {
    return value.flatMap(collectIds);
  }
  if (isPlainObject(value)) {
    const customFieldIds = Object.keys(value).filter(isCustomFieldPath).map(getCustomFieldId);
    return collectIds([customFieldIds, Object.values(value)]);
  }
  return matchesSchema('Id', value) ? [value] : [];
}

function getCustomFieldId(fieldPath) {
  return fieldPath.split('.')[1];
}

function describeField(declaration, field, { namesById, customFields }) {
  if (isCustomFieldPath(field)) {
    const id = getCustomFieldId(field);
    const valueType = customFields.find((customField) => customField.id === id)?.type;
    return { label: namesById.get(id), valueType };
  }
  const valueType = declaration && findValueType(declaration, field);
  return { label: formatFieldName(field), valueType };
}

/** The values of other events, such as an export's filters, are not the entity's fields. */
function findDeclaration({ entity, op }) {
  if (!['create', 'update', 'delete', 'restore'].includes(op)) {
    return undefined;
  }
  return entity === 'workspaces' ? WORKSPACE_DECLARATION : findEntity(entity);
}

/**
 * Lists each field of a history entry with its stored values, and with their text for people.
 * @param {{ workspace: object, namesById: Map<string, string>, customFields: object[] }} lookups
 */
export function listChanges(entry, lookups) {
  const [oldValues, newValues] = [entry.oldValues ?? {}, entry.newValues ?? {}];
  const declaration = findDeclaration(entry);
  const loggedFields = Object.keys({ ...oldValues, ...newValues });
  // JSON columns do not keep the order of keys.
  const orderedFields = union(
    declaration ? listSchemaProperties(declaration.schemaName) : [],
    loggedFields,
  );

  return orderedFields
    .filter((field) => loggedFields.includes(field))
    .map((field) => {
      const { label, valueType } = describeField(declaration, field, lookups);
      const formatValue = (value) => formatConflictValue(value, { ...lookups, valueType });
      return {
        field,
        label,
        valueType: valueType ?? null,
        oldValue: oldValues[field] ?? null,
        newValue: newValues[field] ?? null,
        oldText: formatValue(oldValues[field]),
        newText: formatValue(newValues[field]),
      };
    });
}
