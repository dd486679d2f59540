import { pick } from 'es-toolkit';
import { Member } from '../../../models/Member.js';
import { User } from '../../../models/User.js';
import { listRolePermissions, ROLES_BY_PERMISSION } from '../../core/access/permissions.js';
import { normalizeValues } from '../../core/records/normalization.js';
import { getRecord } from '../../core/records/recordStore.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { memberEntity } from '../workspaces/entities.js';
import { listPendingInvitations } from '../workspaces/invitations.js';
import {
  listDeactivatedWorkspaces,
  listUserWorkspaces,
} from '../../core/workspaces/memberLookup.js';
import { updateUserMemberships } from '../workspaces/members.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { serializeWorkspace } from '../workspaces/workspaceSerialization.js';
import { getUser, hasTwoStep, serializeUser } from '../../core/users/users.js';

async function getMembership(userWorkspace) {
  const context = userWorkspace && (await findSystemContext(userWorkspace.id, 'account'));
  if (!context) {
    return { workspace: null, member: null, permissions: [] };
  }

  const member = await getRecord(context, Member, userWorkspace.memberId);
  return {
    workspace: serializeWorkspace(context.workspace),
    member: await serializeRecord(context, memberEntity, member),
    permissions: listRolePermissions(member.role),
  };
}

export async function getProfile(session) {
  const user = await getUser(session.userId);
  const workspaces = await listUserWorkspaces({}, user.id);
  const sessionWorkspace = workspaces.find(({ id }) => id === session.workspaceId);
  const needsTwoStepSetup = sessionWorkspace?.requiresTwoStep && !hasTwoStep(user);

  return {
    user: serializeUser(user),
    ...(await getMembership(needsTwoStepSetup ? null : sessionWorkspace)),
    twoStepRequiredBy: needsTwoStepSetup ? pick(sessionWorkspace, ['id', 'name']) : null,
    rolesByPermission: ROLES_BY_PERMISSION,
    workspaces,
    deactivatedWorkspaces: await listDeactivatedWorkspaces({}, user.id),
    invitations: await listPendingInvitations(user),
  };
}

export async function updateProfile(userId, input) {
  const changes = normalizeValues(input);
  await User.update(changes, { where: { id: userId } });

  if (changes.displayName) {
    await updateUserMemberships(userId, { displayName: changes.displayName });
  }
  return serializeUser(await getUser(userId));
}
