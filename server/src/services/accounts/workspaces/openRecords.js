import { sortBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ValidationError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { listRolesWithPermission } from '../../core/access/permissions.js';
import { listRecordEntities } from '../../core/records/entityRegistry.js';
import { countRecords, getRecord } from '../../core/records/recordStore.js';

/** Lists parents before tasks, because a task's visibility follows its parent's owner. */
function listAssignableEntities() {
  const entities = listRecordEntities().filter(
    (entity) => entity.ownerField && entity.openCondition,
  );
  return sortBy(entities, [(entity) => (entity.parentType ? 0 : 1)]);
}

export function selectAssignableEntities(entityNames) {
  const entities = listAssignableEntities();
  if (!entityNames) {
    return entities;
  }

  const validNames = entities.map((entity) => entity.name);
  const unknownName = entityNames.find((name) => !validNames.includes(name));
  if (unknownName !== undefined) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'entities',
      `entities must be among ${validNames.join(', ')}; received "${unknownName}"`,
    );
  }
  return entities.filter((entity) => entityNames.includes(entity.name));
}

function buildOpenTaskCondition({ id, workspaceId }) {
  return literal(`id IN (
    SELECT parent_id FROM activities
    WHERE workspace_id = ${sequelize.escape(workspaceId)} AND assignee_id = ${sequelize.escape(id)}
      AND kind IN ('task', 'meeting') AND NOT done
  )`);
}

/**
 * A rep reads only their own leads and opportunities, so a closed one counts as open while its owner
 * has an open task on it: the task can move only with its record.
 */
export function buildOpenRecordCondition({ ownerField, openCondition, permissions }, member) {
  const condition = permissions.readAll
    ? { [Op.or]: [openCondition, buildOpenTaskCondition(member)] }
    : openCondition;
  return { ...condition, [ownerField]: member.id };
}

/** Returns `{ entity, recordCount }` for each entity in which the member has open records. */
export async function countOpenRecordsByEntity(context, member, entities) {
  const counts = await Promise.all(
    entities.map(async (entity) => {
      const condition = buildOpenRecordCondition(entity, member);
      return { entity, recordCount: await countRecords(context, entity.model, condition) };
    }),
  );
  return counts.filter(({ recordCount }) => recordCount > 0);
}

export function serializeCount({ entity, recordCount }) {
  const assignableRoles = listRolesWithPermission(entity.permissions.update);
  return { entity: entity.name, recordCount, assignableRoles };
}

export async function countOpenRecords(context, memberId) {
  const member = await getRecord(context, Member, memberId);
  const counts = await countOpenRecordsByEntity(context, member, listAssignableEntities());
  return counts.map(serializeCount);
}
