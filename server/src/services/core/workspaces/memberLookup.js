import { ValidationError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { listRolesWithPermission } from '../access/permissions.js';
import { findRecordByKey, findRecords } from '../records/recordStore.js';
import { queryRows } from '../records/transactions.js';

/** Returns the member if it is active and its role has `permission`, otherwise null. */
export async function findAssignableMember(context, memberId, permission) {
  const member = await findRecordByKey(context, Member, { id: memberId, active: true });
  return member && listRolesWithPermission(permission).includes(member.role) ? member : null;
}

export function listAssignableMembers(context, permission) {
  return findRecords(context, Member, { active: true, role: listRolesWithPermission(permission) });
}

export async function getAssignableMember(context, memberId, permission, field = 'ownerId') {
  const member = await findAssignableMember(context, memberId, permission);
  if (!member) {
    throw new ValidationError(
      'MEMBER_NOT_ASSIGNABLE',
      field,
      `${field} must be an active member with permission "${permission}", received "${memberId}"`,
    );
  }
  return member;
}

/** Lists `{ id, name, role, memberId, requiresTwoStep }` for each active membership of the user. */
export function listUserWorkspaces(context, userId) {
  return queryRows(
    context,
    `SELECT workspaces.id, workspaces.name, members.role, members.id AS "memberId",
       requires_two_step AS "requiresTwoStep"
     FROM members JOIN workspaces ON workspaces.id = members.workspace_id
     WHERE members.user_id = $userId AND members.active AND workspaces.deleted_at IS NULL
     ORDER BY members.created_at`,
    { userId },
  );
}

/** Lists `{ id, name }` for each existing workspace in which the user was deactivated. */
export function listDeactivatedWorkspaces(context, userId) {
  return queryRows(
    context,
    `SELECT workspaces.id, workspaces.name
     FROM members JOIN workspaces ON workspaces.id = members.workspace_id
     WHERE members.user_id = $userId AND NOT members.active AND workspaces.deleted_at IS NULL
     ORDER BY members.created_at`,
    { userId },
  );
}
