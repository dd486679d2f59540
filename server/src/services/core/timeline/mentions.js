import { difference } from 'es-toolkit';
import { Member } from '../../../models/Member.js';
import { buildMemberContext } from '../access/actors.js';
import { findVisibleParent } from '../access/successors.js';
import { notifyMember } from '../notifications/notifications.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import { truncateName } from '../records/normalization.js';
import { findRecords } from '../records/recordStore.js';

/**
 * Notifies the newly mentioned members who can read the activity. Any other id is skipped, because
 * access can change while the activity waits on a phone.
 */
export async function notifyMentionedMembers(context, activity, previousMemberIds = []) {
  const memberIds = difference(activity.mentionedMemberIds, previousMemberIds);
  if (memberIds.length === 0) {
    return;
  }

  for (const member of await findRecords(context, Member, { id: memberIds, active: true })) {
    const parent = await findVisibleParent(buildMemberContext(context, member), activity);
    if (parent) {
      await notifyMember(context, member.id, {
        kind: 'mentioned',
        title: truncateName(findEntityByParentType(parent.type).getTitle(parent.record)),
        parentType: parent.type,
        parentId: parent.record.id,
      });
    }
  }
}
