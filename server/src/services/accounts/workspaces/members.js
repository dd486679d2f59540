import { ConflictError } from '../../../errors.js';
import { Invitation } from '../../../models/Invitation.js';
import { Member } from '../../../models/Member.js';
import { publishAccessChangeAfterCommit } from '../../core/access/accessEvents.js';
import { switchSessionWorkspace } from '../auth/sessions.js';
import {
  countRecords,
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, runInTransaction } from '../../core/records/transactions.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { memberEntity } from './entities.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { serializeWorkspace } from './workspaceSerialization.js';

const MEMBERSHIP_LOCK_NAME = 'membership';

/**
 * Adds or reactivates the user's membership, and switches `session` to the workspace.
 * @returns {Promise<{ workspace: object, member: object, accessToken: string }>}
 */
export async function joinWorkspace(context, { session, user, role }) {
  const values = {
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    role,
    active: true,
  };
  const formerMember = await findRecord(context, Member, { userId: user.id }, { lock: true });
  const member = formerMember
    ? await saveRecordChanges(context, Member, formerMember, values)
    : await insertRecord(context, Member, values);

  return {
    workspace: serializeWorkspace(context.workspace),
    member: await serializeRecord(context, memberEntity, member),
    accessToken: await switchSessionWorkspace(context, session, { id: context.workspaceId, role }),
  };
}

/** Call after a change, while holding MEMBERSHIP_LOCK_NAME. */
async function assertActiveAdminRemains(context) {
  if ((await countRecords(context, Member, { role: 'admin', active: true })) === 0) {
    throw new ConflictError(
      'LAST_ADMIN',
      'A workspace must keep one active member with role "admin"',
    );
  }
}

export function updateMember(requestContext, memberId, changes) {
  return runInTransaction(requestContext, async (context) => {
    await acquireWorkspaceLock(context, MEMBERSHIP_LOCK_NAME);

    const member = await getRecord(context, Member, memberId);
    if (changes.active && !member.userId) {
      throw new ConflictError('ACCOUNT_DELETED', `Member "${memberId}" has no user account`);
    }
    const savedMember = await saveRecordChanges(context, Member, member, changes);
    await assertActiveAdminRemains(context);

    if (savedMember.active) {
      // Accepting one from an inactive period, or for a new address, would overwrite the role.
      await deleteRecords(context, Invitation, { email: savedMember.email });
    }
    if (member.active && (!savedMember.active || savedMember.role !== member.role)) {
      publishAccessChangeAfterCommit(context, member.userId);
    }
    return serializeRecord(context, memberEntity, savedMember);
  });
}

/** Changes the user's member row in each workspace, active or not, one transaction a workspace. */
export async function updateUserMemberships(userId, changes) {
  for (const member of await Member.findAll({ where: { userId }, raw: true })) {
    const context = await findSystemContext(member.workspaceId, 'account');
    if (context) {
      await updateMember(context, member.id, changes);
    }
  }
}
