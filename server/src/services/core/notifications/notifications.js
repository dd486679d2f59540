import { uniq } from 'es-toolkit';
import { Member } from '../../../models/Member.js';
import { Notification } from '../../../models/Notification.js';
import { buildMemberContext } from '../access/actors.js';
import { findSuccessor } from '../access/successors.js';
import { findVisibleRecord } from '../access/visibleRecords.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import {
  findRecordByKey,
  insertDerivedRecords,
  saveRecordChanges,
} from '../records/recordStore.js';
import { listAssignableMembers } from '../workspaces/memberLookup.js';

/**
 * Inserts with one statement. It skips a null id and the member who caused the event.
 * @param {{ kind: string, title: string, parentType?: string, parentId?: string }} notification
 *   `title` names the record; the app words the event from `kind`.
 */
export async function notifyMembers(context, memberIds, notification) {
  if (context.skipsNotifications) {
    return;
  }
  const rows = uniq(memberIds)
    .filter((memberId) => memberId && memberId !== context.actor.member?.id)
    .map((memberId) => ({ memberId }));
  await insertDerivedRecords(context, Notification, rows, notification);
}

export function notifyMember(context, memberId, notification) {
  return notifyMembers(context, [memberId], notification);
}

async function canOpenNotification(context, memberId, { parentType, parentId }) {
  const member = await findRecordByKey(context, Member, { id: memberId, active: true });
  if (!member || !parentType) {
    return member !== null;
  }
  const entity = findEntityByParentType(parentType);
  return Boolean(await findVisibleRecord(buildMemberContext(context, member), entity, parentId));
}

/** Returns the id of the first of `memberIds` who can open the notification, which that member gets. */
async function notifyFirstMember(context, memberIds, notification) {
  for (const memberId of memberIds.filter(Boolean)) {
    if (await canOpenNotification(context, memberId, notification)) {
      await notifyMember(context, memberId, notification);
      return memberId;
    }
  }
  return null;
}

/** Returns the notified member's id, or null. */
async function notifySuccessorOwner(context, notification) {
  const successor = await findSuccessor(context, notification);
  if (!successor) {
    return null;
  }
  const { type: parentType, record } = successor;
  return notifyFirstMember(context, [record.ownerId], {
    ...notification,
    parentType,
    parentId: record.id,
  });
}

/**
 * Notifies the first of `memberIds` who is active and can open the notification's record. Without
 * one, it notifies every active member whose role has `permission`. For a converted lead, it also
 * notifies the owner of its opportunity.
 * @param {{ memberIds?: (string | null)[], permission: string }} recipients `memberIds` is in order
 *   of preference, such as the owner and then the author.
 */
export async function notifyResponsibleMembers(context, recipients, notification) {
  const { memberIds = [], permission } = recipients;

  const successorOwnerId = await notifySuccessorOwner(context, notification);
  const otherMemberIds = memberIds.filter((memberId) => memberId !== successorOwnerId);
  const notifiedMemberId = await notifyFirstMember(context, otherMemberIds, notification);
  if (successorOwnerId || notifiedMemberId) {
    return;
  }
  const teamIds = (await listAssignableMembers(context, permission)).map(({ id }) => id);
  await notifyMembers(context, teamIds, notification);
}

export function notifyAdmins(context, notification) {
  return notifyResponsibleMembers(context, { permission: 'settings.manage' }, notification);
}

export function updateNotification(context, notification, changes) {
  return saveRecordChanges(context, Notification, notification, changes);
}
