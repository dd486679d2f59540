import { isPlainObject, mapValues, union } from 'es-toolkit';
import { listSchemaProperties, matchesSchema } from '../../core/records/contractSchemas.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { getCustomFieldId, isCustomFieldPath } from '../../core/records/fieldEdits.js';
import { findValueType, formatConflictValue } from '../../core/sync/conflictValueText.js';
import { formatFieldName } from '../../core/text/fieldText.js';

const WORKSPACE_DECLARATION = { schemaName: 'Workspace' };

// These hold names of the contract, where no schema says so: in filters, conditions and actions.
const CONTRACT_NAME_KEYS = [
  'conditionField',
  'entities',
  'field',
  'fields',
  'kind',
  'operator',
  'priority',
  'reason',
  'report',
  'source',
  'stat',
  'status',
  'statuses',
  'type',
];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** Lists the ids anywhere in a JSON value, also those in custom field paths. */
export function collectIds(value) {
  if (Array.isArray(value)) {
    return value.flatMap(collectIds);
  }
  if (isPlainObject(value)) {
    return collectIds(Object.entries(value));
  }
  if (typeof value === 'string' && isCustomFieldPath(value)) {
    return collectIds(getCustomFieldId(value));
  }
  return matchesSchema('Id', value) ? [value] : [];
}

function formatUntypedText(text, key, lookups) {
  if (isCustomFieldPath(text)) {
    return lookups.namesById.get(getCustomFieldId(text)) ?? text;
  }
  if (matchesSchema('CalendarDate', text)) {
    return formatConflictValue(text, { ...lookups, valueType: 'date' });
  }
  if (matchesSchema('Instant', text)) {
    return formatConflictValue(text, { ...lookups, valueType: 'date-time' });
  }
  return CONTRACT_NAME_KEYS.includes(key) ? formatFieldName(text) : text;
}

/** Rewrites the parts of a value that has no declared type, such as a workflow's actions. */
function formatUntypedValue(value, key, lookups) {
  if (Array.isArray(value)) {
    return value.map((element) => formatUntypedValue(element, key, lookups));
  }
  if (isPlainObject(value)) {
    return mapValues(value, (entry, entryKey) => formatUntypedValue(entry, entryKey, lookups));
  }
  if (key === 'weekday') {
    return WEEKDAY_NAMES[value - 1];
  }
  return typeof value === 'string' ? formatUntypedText(value, key, lookups) : value;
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
      const formatValue = (value) =>
        valueType
          ? formatConflictValue(value, { ...lookups, valueType })
          : formatConflictValue(formatUntypedValue(value, field, lookups), lookups);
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
