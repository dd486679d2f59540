import { ValidationError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { Reassignment } from '../../../models/Reassignment.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { buildMemberContext, getActingMember } from '../../core/access/actors.js';
import { listRolePermissions } from '../../core/access/permissions.js';
import { notifyMember } from '../../core/notifications/notifications.js';
import {
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { reassignEntity } from './bulkAssignment.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import {
  countOpenRecords,
  countOpenRecordsByEntity,
  selectAssignableEntities,
  serializeCount,
} from './openRecords.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';

export const REASSIGNMENT_QUEUE_NAME = 'reassignment';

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

/** Validates the request, enqueues its job and returns the counts of the records to move. */
export async function requestReassignment(requestContext, memberId, input) {
  const member = await getRecord(requestContext, Member, memberId);
  const counts = await countOpenRecordsByEntity(
    requestContext,
    member,
    selectAssignableEntities(input.entities),
  );
  if (counts.length === 0) {
    return [];
  }

  const entities = counts.map((count) => count.entity);
  const targetMember =
    input.targetMemberId &&
    (await getTargetMember(requestContext, member, input.targetMemberId, entities));

  await runInTransaction(requestContext, async (context) => {
    const reassignment = await insertRecord(context, Reassignment, {
      memberId: member.id,
      targetMemberId: targetMember?.id ?? null,
      byMemberId: getActingMember(context).id,
      entities: entities.map((entity) => entity.name),
    });
    enqueueJobAfterCommit(context, REASSIGNMENT_QUEUE_NAME, reassignment);
  });
  return counts.map(serializeCount);
}

export async function getReassignmentStatus(context, memberId) {
  // Counting second makes the counts final whenever `isRunning` is false.
  const isRunning = Boolean(await findRecord(context, Reassignment, { memberId }));
  return { isRunning, openRecordCounts: await countOpenRecords(context, memberId) };
}

export function findPendingReassignments() {
  return Reassignment.findAll({ attributes: ['id', 'workspaceId'], raw: true });
}

/** The target can be deactivated, or get another role, between the request and its job. */
function isAssignableForEntity(targetMember, entity) {
  return (
    targetMember.active &&
    listRolePermissions(targetMember.role).includes(entity.permissions.update)
  );
}

/** Each batch commits on its own, so a repeated job completes an interrupted one. */
export async function runReassignment({ id, workspaceId }, yieldIfDue) {
  const systemContext = await findSystemContext(workspaceId, 'maintenance');
  const reassignment = systemContext && (await findRecord(systemContext, Reassignment, { id }));
  if (!reassignment) {
    return;
  }

  const { memberId, targetMemberId, byMemberId } = reassignment;
  const requestingMember = await getRecord(systemContext, Member, byMemberId);
  const context = { ...buildMemberContext(systemContext, requestingMember), yieldIfDue };
  const member = await getRecord(context, Member, memberId);
  const targetMember = targetMemberId && (await getRecord(context, Member, targetMemberId));
  const entities = selectAssignableEntities(reassignment.entities).filter(
    (entity) => !targetMember || isAssignableForEntity(targetMember, entity),
  );

  for (const entity of entities) {
    await reassignEntity(context, entity, member, targetMember);
  }

  await runInTransaction(context, async (completionContext) => {
    const deletedCount = await deleteRecords(completionContext, Reassignment, { id });
    if (deletedCount > 0 && entities.length > 0) {
      await notifyMember(completionContext, targetMemberId, {
        kind: 'records_reassigned',
        title: member.displayName,
      });
    }
  });
}
