import { difference, intersection, isEqual, memoize, union } from 'es-toolkit';
import { publishChangeEvents } from '../events/changeEvents.js';
import { listSchemaProperties } from './contractSchemas.js';
import { getCustomFieldPath } from './customFieldValues.js';
import { findEntityByModel } from './entityRegistry.js';

const BOOKKEEPING_FIELDS = ['id', 'workspaceId', 'version', 'createdAt', 'updatedAt'];

/** Returns undefined for an internal table and for a derived entity, which publish no changes. */
export function findTrackedEntity(model) {
  const entity = findEntityByModel(model);
  return entity?.isDerived ? undefined : entity;
}

/** Only the contract's fields are tracked, which excludes credentials and tokens. */
export const listTrackedFields = memoize(({ model, schemaName, untrackedFields = [] }) =>
  difference(intersection(listSchemaProperties(schemaName), Object.keys(model.getAttributes())), [
    ...BOOKKEEPING_FIELDS,
    ...untrackedFields,
  ]),
);

/** Returns the record's tracked values that are not null, by field path. */
export function getTrackedValues(entity, record) {
  const values = {};
  for (const field of listTrackedFields(entity)) {
    if (field !== 'customFields' && record[field] !== null) {
      values[field] = record[field];
    }
  }
  for (const [id, value] of Object.entries(record.customFields ?? {})) {
    values[getCustomFieldPath({ id })] = value;
  }
  return values;
}

export function listChangedFieldPaths(entity, { before, after }) {
  const oldValues = getTrackedValues(entity, before);
  const newValues = getTrackedValues(entity, after);
  return union(Object.keys(oldValues), Object.keys(newValues)).filter(
    (fieldPath) => !isEqual(oldValues[fieldPath], newValues[fieldPath]),
  );
}

function isTrackedChange(entity, op, change) {
  if (entity.isDerivedRecord?.(change.after ?? change.before)) {
    return false;
  }
  return op !== 'update' || listChangedFieldPaths(entity, change).length > 0;
}

/** @param {{ before?: object, after?: object }[]} changes The rows that one statement wrote. */
export async function publishTrackedChanges(context, model, op, changes) {
  const entity = findTrackedEntity(model);
  if (entity) {
    const trackedChanges = changes.filter((change) => isTrackedChange(entity, op, change));
    await publishChangeEvents(context, entity.name, op, trackedChanges);
  }
}
