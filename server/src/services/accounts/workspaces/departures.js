import { getActingMember } from '../../core/access/actors.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { updateMember } from './members.js';
import { countOpenRecords } from './openRecords.js';

/**
 * Tells the admins that a member who ended their own membership still owns open records.
 * @param {'member_left' | 'member_account_deleted'} kind
 */
export async function reportOpenRecords(workspaceContext, { id, displayName }, kind) {
  const openRecordCounts = await countOpenRecords(workspaceContext, id);
  if (openRecordCounts.length > 0) {
    await runInTransaction(workspaceContext, (context) =>
      notifyAdmins(context, { kind, title: displayName }),
    );
  }
}

export async function leaveWorkspace(context) {
  const member = await updateMember(context, getActingMember(context).id, { active: false });
  await reportOpenRecords(context, member, 'member_left');
}
