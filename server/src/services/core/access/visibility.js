import { Op } from 'sequelize';
import { getActingMember } from './actors.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { hasPermission } from './permissions.js';

// Each function returns the Sequelize condition for the rows that `context.actor` may read.

export function listReadableEntities(context) {
  return listRecordEntities().filter((entity) => hasPermission(context, entity.permissions.read));
}

function isLimitedToOwnRecords(context, { permissions }) {
  return Boolean(permissions.readAll) && !hasPermission(context, permissions.readAll);
}

export function buildVisibilityCondition(context, entity) {
  if (entity.buildVisibilityCondition) {
    return entity.buildVisibilityCondition(context);
  }
  return isLimitedToOwnRecords(context, entity)
    ? { [entity.ownerField]: getActingMember(context).id }
    : {};
}

/** For rows with `parentType` and `parentOwnerId`, which follow their parent's visibility. */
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
      { parentOwnerId: getActingMember(context).id },
    ],
  };
}

export function buildNotificationVisibilityCondition(context) {
  const parentTypes = listReadableEntities(context).flatMap((entity) => entity.parentType ?? []);
  return {
    memberId: getActingMember(context).id,
    [Op.or]: [{ parentType: null }, { parentType: parentTypes }],
  };
}
