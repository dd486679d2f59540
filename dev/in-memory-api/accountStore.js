import { randomUUID } from 'node:crypto';
import {
  listRolePermissions,
  ROLES_BY_PERMISSION,
} from '../../server/src/services/core/access/permissions';

function encodeUnsignedToken(claims) {
  return ['e30', Buffer.from(JSON.stringify(claims)).toString('base64url'), randomUUID()].join('.');
}

export function createAccountStore(records) {
  const users = [];
  const workspaces = [];
  const usersByAccessToken = new Map();
  const usersByRefreshToken = new Map();

  function findAnyMember(user, workspaceId) {
    return records.listRecords(workspaceId, 'members').find(({ userId }) => userId === user.id);
  }

  function findMember(user, workspaceId) {
    const member = findAnyMember(user, workspaceId);
    return member?.active ? member : undefined;
  }

  function getMembership(user) {
    const member = findMember(user, user.workspaceId) ?? null;
    return { member, workspace: member && workspaces.find(({ id }) => id === user.workspaceId) };
  }

  function listInvitations(user) {
    return workspaces.flatMap(({ id: workspaceId, name: workspaceName }) =>
      records
        .listRecords(workspaceId, 'invitations')
        .filter(({ email }) => email === user.email)
        .map(({ id, role, invitedByName }) => ({ id, role, invitedByName, workspaceName })),
    );
  }

  return {
    getMembership,
    findUserByEmail: (email) => users.find((user) => user.email === email),
    findUserByAccessToken: (token) => usersByAccessToken.get(token),
    findUserByRefreshToken: (token) => usersByRefreshToken.get(token),
    expireAccessTokens: () => usersByAccessToken.clear(),
    expireRefreshTokens: () => usersByRefreshToken.clear(),

    addUser(values) {
      users.push({ id: randomUUID(), emailVerified: true, mutedNotificationKinds: [], ...values });
      return users.at(-1);
    },

    addWorkspace(values) {
      const addresses = {
        supportAddress: 'support@mail.example.com',
        captureAddress: 'leads@mail.example.com',
      };
      workspaces.push({
        id: randomUUID(),
        slug: 'workspace',
        timeZone: 'UTC',
        updatedAt: new Date().toISOString(),
        ...addresses,
        ...values,
      });
      return workspaces.at(-1);
    },

    /** Also makes it the user's current workspace. */
    addMember(user, workspaceId, role) {
      user.workspaceId = workspaceId;
      const { id: userId, displayName, email } = user;
      return records.saveRecord(workspaceId, 'members', {
        userId,
        displayName,
        email,
        role,
        active: true,
      });
    },

    issueTokens(user) {
      const { workspace, member } = getMembership(user);
      const accessToken = encodeUnsignedToken({
        sub: user.id,
        workspaceId: workspace?.id,
        role: member?.role,
      });
      const refreshToken = randomUUID();
      usersByAccessToken.set(accessToken, user);
      usersByRefreshToken.set(refreshToken, user);
      return { accessToken, refreshToken };
    },

    getProfile(user) {
      const { password, workspaceId, ...publicUser } = user;
      const { workspace, member } = getMembership(user);

      return {
        user: publicUser,
        workspace,
        member,
        permissions: member ? listRolePermissions(member.role) : [],
        rolesByPermission: ROLES_BY_PERMISSION,
        workspaces: workspaces
          .map(({ id, name }) => ({ id, name, role: findMember(user, id)?.role }))
          .filter(({ role }) => role),
        deactivatedWorkspaces: workspaces
          .filter(({ id }) => findAnyMember(user, id)?.active === false)
          .map(({ id, name }) => ({ id, name })),
        invitations: listInvitations(user),
      };
    },
  };
}
