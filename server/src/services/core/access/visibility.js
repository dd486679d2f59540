import { literal, Op } from 'sequelize';
import { NIL as NIL_UUID } from 'uuid';
import { sequelize } from '../../../config/database.js';
import { findEntityByParentType, listRecordEntities } from '../records/entityRegistry.js';
import { getColumnName, listSuccessions } from '../records/references.js';
import { findOwningMember } from './actors.js';
import { hasPermission } from './permissions.js';

/** The owner id of the actor's own records. NIL_UUID matches no record. */
export function getActorOwnerId(context) {
  return findOwningMember(context)?.id ?? NIL_UUID;
}

/**
 * The visibility rule, from which every row check, SQL condition and Sequelize condition derives:
 * an actor without `readAllPermission` reads only its own records.
 * @returns {string | null} The one owner whose records are visible, or null for all owners.
 */
export function getVisibleOwnerId(context, readAllPermission) {
  return hasPermission(context, readAllPermission) ? null : getActorOwnerId(context);
}

export function isOwnerVisible(context, readAllPermission, ownerId) {
  const visibleOwnerId = getVisibleOwnerId(context, readAllPermission);
  return visibleOwnerId === null || ownerId === visibleOwnerId;
}

/** The statement must bind `$visibleOwnerId` to the result of getVisibleOwnerId. */
export function buildVisibilitySql(ownerColumn) {
  return `($visibleOwnerId::uuid IS NULL OR ${ownerColumn} = $visibleOwnerId)`;
}

export function listReadableEntities(context) {
  return listRecordEntities().filter((entity) => hasPermission(context, entity.permissions.read));
}

export function isLimitedToOwnRecords(context, { permissions: { readAll } }) {
  return Boolean(readAll) && getVisibleOwnerId(context, readAll) !== null;
}

/** For a loaded row of an entity that has no `buildVisibilityCondition`. */
export function isRecordVisible(context, { permissions: { read, readAll }, ownerField }, record) {
  return (
    hasPermission(context, read) &&
    (!readAll || isOwnerVisible(context, readAll, record[ownerField]))
  );
}

/** Returns the Sequelize condition for the records of `entity` that the actor may read. */
export function buildVisibilityCondition(context, entity) {
  if (entity.buildVisibilityCondition) {
    return entity.buildVisibilityCondition(context);
  }
  return isLimitedToOwnRecords(context, entity)
    ? { [entity.ownerField]: getActorOwnerId(context) }
    : {};
}

/** Matches the rows whose parent has a successor that the actor owns. */
function listInheritedHistoryConditions(context) {
  return listSuccessions()
    .filter(({ successorEntity }) => hasPermission(context, successorEntity.permissions.read))
    .map(({ successorEntity: { model, ownerField }, predecessorEntity, references }) => {
      const columns = references.map(({ field }) => getColumnName(model, field));
      const predecessorIdsSql = `
        SELECT unnest('{}'::uuid[] || ${columns.join(' || ')}) FROM ${model.tableName}
        WHERE workspace_id = ${sequelize.escape(context.workspaceId)}
          AND ${getColumnName(model, ownerField)} = ${sequelize.escape(getActorOwnerId(context))}`;
      return {
        parentType: predecessorEntity.parentType,
        parentId: { [Op.in]: literal(`(${predecessorIdsSql})`) },
      };
    });
}

/** For rows with `parentType` and `parentOwnerId`, which follow their parent or its successor. */
export function buildParentVisibilityCondition(context) {
  const parentEntities = listReadableEntities(context).filter((entity) => entity.parentType);
  const listParentTypes = (entities) => entities.map((entity) => entity.parentType);
  const unrestrictedEntities = parentEntities.filter(
    (entity) => !isLimitedToOwnRecords(context, entity),
  );

  if (unrestrictedEntities.length === parentEntities.length) {
    return { parentType: listParentTypes(parentEntities) };
  }
  return {
    parentType: listParentTypes(parentEntities),
    [Op.or]: [
      { parentType: listParentTypes(unrestrictedEntities) },
      { parentOwnerId: getActorOwnerId(context) },
      ...listInheritedHistoryConditions(context),
    ],
  };
}

/**
 * buildParentVisibilityCondition, for a loaded row.
 * @param {(string | null)[]} ownerIds The owners of its parent and of the parent's successors.
 */
export function isParentVisible(context, parentType, ownerIds) {
  const parentEntity = findEntityByParentType(parentType);
  return (
    hasPermission(context, parentEntity.permissions.read) &&
    (!isLimitedToOwnRecords(context, parentEntity) || ownerIds.includes(getActorOwnerId(context)))
  );
}

/** For rows with a `memberId`, which only that member reads. */
export function buildPrivateVisibilityCondition({ actor }) {
  return { memberId: actor?.member?.id ?? NIL_UUID };
}

export function buildNotificationVisibilityCondition(context) {
  const parentTypes = listReadableEntities(context).flatMap((entity) => entity.parentType ?? []);
  return {
    ...buildPrivateVisibilityCondition(context),
    [Op.or]: [{ parentType: null }, { parentType: parentTypes }],
  };
}
