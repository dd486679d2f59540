import { sortBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { sequelize } from '../../config/database.js';
import { ValidationError } from '../../errors.js';
import { Activity } from '../../models/Activity.js';
import { Member } from '../../models/Member.js';
import { listRolesWithPermission } from '../access/permissions.js';
import { notifyMember } from '../notifications/notifications.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { stampFieldEdits } from '../records/fieldEdits.js';
import {
  countRecords,
  findRecords,
  getRecord,
  insertRecords,
  updateRecords,
} from '../records/recordStore.js';
import { BULK_BATCH_SIZE, runInTransaction } from '../records/transactions.js';
import { getAssignableMember } from './memberLookup.js';

/** Lists parents before tasks, because a task's visibility follows its parent's owner. */
function listAssignableEntities() {
  const entities = listRecordEntities().filter(
    (entity) => entity.ownerField && entity.openCondition,
  );
  return sortBy(entities, [(entity) => (entity.parentType ? 0 : 1)]);
}

function selectEntities(entityNames) {
  const entities = listAssignableEntities();
  if (!entityNames) {
    return entities;
  }

  const knownNames = entities.map((entity) => entity.name);
  const unknownName = entityNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new ValidationError(
      'VALIDATION_FAILED',
      'entities',
      `entities must be among ${knownNames.join(', ')}; received "${unknownName}"`,
    );
  }
  return entities.filter((entity) => entityNames.includes(entity.name));
}

function buildOpenRecordCondition(entity, member) {
  return { ...entity.openCondition, [entity.ownerField]: member.id };
}

/** Returns `{ entity, recordCount }` for each entity in which the member has open records. */
async function countByEntity(context, member, entities) {
  const counts = await Promise.all(
    entities.map(async (entity) => {
      const condition = buildOpenRecordCondition(entity, member);
      return { entity, recordCount: await countRecords(context, entity.model, condition) };
    }),
  );
  return counts.filter(({ recordCount }) => recordCount > 0);
}

function serializeCount({ entity, recordCount }) {
  const assignableRoles = listRolesWithPermission(entity.permissions.update);
  return { entity: entity.name, recordCount, assignableRoles };
}

export async function countOpenRecords(context, memberId) {
  const member = await getRecord(context, Member, memberId);
  const counts = await countByEntity(context, member, listAssignableEntities());
  return counts.map(serializeCount);
}

async function addAssignmentEvents(context, entity, recordIds, owner) {
  const activities = recordIds.map((parentId) => ({
    kind: 'note',
    event: entity.buildAssignmentEvent({ owner }),
    parentType: entity.parentType,
    parentId,
    parentOwnerId: owner?.id ?? null,
    byMemberId: context.member.id,
    at: context.editedAt,
  }));
  await insertRecords(context, Activity, activities);
}

/** Returns the number of records assigned. */
async function assignBatch(context, entity, condition, owner) {
  const records = await findRecords(context, entity.model, condition, {
    attributes: ['id'],
    limit: BULK_BATCH_SIZE,
    lock: true,
  });
  const recordIds = records.map((record) => record.id);

  const changes = { [entity.ownerField]: owner?.id ?? null };
  const fieldEditsJson = JSON.stringify(stampFieldEdits(context, {}, changes));
  const values = {
    ...changes,
    fieldEdits: literal(`field_edits || ${sequelize.escape(fieldEditsJson)}`),
    updatedAt: context.editedAt,
  };
  await updateRecords(context, entity.model, { id: recordIds }, values);

  if (entity.buildAssignmentEvent) {
    await addAssignmentEvents(context, entity, recordIds, owner);
  }
  return recordIds.length;
}

async function assignRecords(context, entity, condition, owner) {
  let assignedCount;
  do {
    assignedCount = await runInTransaction(context, (batchContext) =>
      assignBatch(batchContext, entity, condition, owner),
    );
  } while (assignedCount === BULK_BATCH_SIZE);
}

async function reassignEntity(context, entity, member, targetMember) {
  const openCondition = buildOpenRecordCondition(entity, member);

  if (targetMember) {
    const targetContext = { ...context, member: targetMember };
    const conditions = [openCondition, entity.buildVisibilityCondition?.(targetContext) ?? {}];
    await assignRecords(context, entity, { [Op.and]: conditions }, targetMember);
  }
  // With a target, only tasks on records that the target may not read remain.
  await assignRecords(context, entity, openCondition, null);
}

/** Throws ValidationError unless the target is another active member who may edit each entity. */
async function getTargetMember(context, member, targetMemberId, entities) {
  const [targetMember] = await Promise.all(
    entities.map(({ permissions }) =>
      getAssignableMember(context, targetMemberId, permissions.update, 'targetMemberId'),
    ),
  );
  if (targetMember.id === member.id) {
    throw new ValidationError(
      'MEMBER_NOT_ASSIGNABLE',
      'targetMemberId',
      `targetMemberId must differ from the current owner "${member.id}"`,
    );
  }
  return targetMember;
}

/**
 * Moves the member's open records to `targetMemberId`, or unassigns them when it is null. Each
 * batch commits on its own, so a repeated call completes an interrupted one.
 */
export async function reassignOpenRecords(context, memberId, input) {
  const member = await getRecord(context, Member, memberId);
  const counts = await countByEntity(context, member, selectEntities(input.entities));
  if (counts.length === 0) {
    return [];
  }

  const entities = counts.map((count) => count.entity);
  const targetMember =
    input.targetMemberId &&
    (await getTargetMember(context, member, input.targetMemberId, entities));

  for (const entity of entities) {
    await reassignEntity(context, entity, member, targetMember);
  }
  await runInTransaction(context, (notificationContext) =>
    notifyMember(notificationContext, targetMember?.id, {
      kind: 'records_reassigned',
      title: member.displayName,
    }),
  );
  return counts.map(serializeCount);
}
