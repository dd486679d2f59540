import { Op } from 'sequelize';
import { Invitation } from '../../../models/Invitation.js';
import { Member } from '../../../models/Member.js';
import { getWorkspaceLimits, LimitError } from '../../core/limits/planLimits.js';
import { countRecords } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';

export function countActiveMembers(context) {
  return countRecords(context, Member, { active: true });
}

export function countOpenInvitations(context) {
  return countRecords(context, Invitation, { expiresAt: { [Op.gt]: new Date() } });
}

/** True for an active member and for an open invitation. */
function isCounted(record) {
  return Boolean(record?.active) || record?.expiresAt > new Date();
}

/**
 * Listens to members and invitations, and rolls back a write that adds one past the limit. An
 * invitation also counts the other open ones, so that each of them can be accepted.
 * @param {import('../../core/events/changeEvents.js').ChangeEvent[]} events
 */
export async function enforceMemberLimit(context, events) {
  const additions = events.filter(({ before, after }) => isCounted(after) && !isCounted(before));
  const limit = additions.length > 0 ? (await getWorkspaceLimits(context)).memberCount : null;
  if (limit === null) {
    return;
  }

  await acquireWorkspaceLock(context, 'member-limit');
  const invitationCount =
    events[0].entity === 'invitations' ? await countOpenInvitations(context) : 0;
  const totalCount = (await countActiveMembers(context)) + invitationCount;
  if (totalCount > limit) {
    const usedCount = totalCount - additions.length;
    throw new LimitError('MEMBER_LIMIT_REACHED', 'members', { limit, usedCount });
  }
}
