import { Notification } from '../../../models/Notification.js';
import { insertRecord, saveRecordChanges } from '../records/recordStore.js';
import { listAssignableMembers } from '../workspaces/memberLookup.js';

/**
 * Does nothing when `memberId` is null or is the member who caused the event.
 * @param {{ kind: string, title: string, parentType?: string, parentId?: string }} notification
 *   `title` names the record; the app words the event from `kind`.
 */
export async function notifyMember(context, memberId, notification) {
  if (!memberId || memberId === context.actor.member?.id || context.skipsNotifications) {
    return;
  }
  await insertRecord(context, Notification, { ...notification, memberId });
}

export async function notifyAdmins(context, notification) {
  for (const admin of await listAssignableMembers(context, 'settings.manage')) {
    await notifyMember(context, admin.id, notification);
  }
}

export function updateNotification(context, notification, changes) {
  return saveRecordChanges(context, Notification, notification, changes);
}
