import { ConflictError, ForbiddenError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { getActingMember } from '../../core/access/actors.js';
import { getRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { getUser, hasTwoStep } from '../../core/users/users.js';
import { listUserWorkspaces } from '../../core/workspaces/memberLookup.js';
import { resetTwoStep } from './twoStep.js';

/** An admin without two-step sign-in would lose access to the setting that they had just changed. */
export async function assertCanRequireTwoStep(context) {
  if (!hasTwoStep(await getUser(getActingMember(context).userId))) {
    throw new ConflictError(
      'TWO_STEP_NOT_ENABLED',
      'requiresTwoStep can be set to true only by a user with two-step sign-in',
    );
  }
}

/** Lists the active members, those without two-step sign-in first. */
export function listTwoStepStatuses(context) {
  return queryRows(
    context,
    `SELECT members.id AS "memberId", members.display_name AS "displayName", members.email,
       encrypted_two_step_secret IS NOT NULL AS "hasTwoStep"
     FROM members JOIN users ON users.id = members.user_id
     WHERE workspace_id = $workspaceId AND active
     ORDER BY "hasTwoStep", lower(members.display_name)`,
  );
}

/** The second step protects all of a user's workspaces, so the admin must manage each of them. */
async function assertManagesAllWorkspaces(admin, member) {
  const adminWorkspaces = await listUserWorkspaces({}, admin.userId);
  const managedIds = adminWorkspaces.filter(({ role }) => role === 'admin').map(({ id }) => id);
  const memberWorkspaces = await listUserWorkspaces({}, member.userId);

  if (!memberWorkspaces.every(({ id }) => managedIds.includes(id))) {
    throw new ConflictError(
      'MEMBER_OF_OTHER_WORKSPACE',
      `Member "${member.id}" is active in a workspace in which the caller is not an admin`,
    );
  }
}

export async function resetMemberTwoStep(context, memberId) {
  const admin = getActingMember(context);
  const member = await getRecord(context, Member, memberId);
  if (member.id === admin.id || !member.active) {
    throw new ForbiddenError(
      'FORBIDDEN',
      `id must be an active member other than the caller, received "${memberId}"`,
    );
  }
  await assertManagesAllWorkspaces(admin, member);

  await resetTwoStep(await getUser(member.userId), admin.displayName);
}
