import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { Op } from 'sequelize';
import { NotFoundError, UnauthorizedError } from '../../../errors.js';
import { RefreshToken } from '../../../models/RefreshToken.js';
import { Session } from '../../../models/Session.js';
import { User } from '../../../models/User.js';
import { publishAccessChangeAfterCommit } from '../../core/access/accessEvents.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { hashToken } from '../../core/secrets/tokenHashes.js';
import { listUserWorkspaces } from '../../core/workspaces/memberLookup.js';
import { signAccessToken } from './accessTokens.js';
import { describeClient, saveKnownClient } from './knownClients.js';
import { serializeUser } from '../../core/users/users.js';

export const REFRESH_TOKEN_TTL_DAYS = 30;
const REFRESH_TOKEN_BYTE_COUNT = 32;

async function issueRefreshToken({ transaction }, sessionId, generation) {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addDays(new Date(), REFRESH_TOKEN_TTL_DAYS);
  await RefreshToken.create(
    { tokenHash: hashToken(refreshToken), sessionId, generation, expiresAt },
    { transaction },
  );
  return refreshToken;
}

/** Returns the access token for `workspace`, which the user's next sign-in also opens. */
export async function switchSessionWorkspace({ transaction }, session, workspace) {
  await Session.update({ workspaceId: workspace.id }, { where: { id: session.id }, transaction });
  await User.update(
    { lastWorkspaceId: workspace.id },
    { where: { id: session.userId }, transaction },
  );
  return signAccessToken(session, workspace);
}

/** @param {import('./knownClients.js').Client} client */
export async function startSession(context, user, client) {
  const workspaces = await listUserWorkspaces(context, user.id);
  const workspace = workspaces.find(({ id }) => id === user.lastWorkspaceId) ?? workspaces[0];
  // A deactivated member's session names the last workspace, which then opens on reactivation.
  const workspaceId = workspace?.id ?? user.lastWorkspaceId;
  const session = await Session.create(
    { userId: user.id, workspaceId, deviceName: client.device?.name },
    { transaction: context.transaction },
  );
  await saveKnownClient(context, user.id, client);
  await recordAccountEvent(context, user.id, 'sign_in', describeClient(client));

  return {
    accessToken: signAccessToken(session, workspace),
    refreshToken: await issueRefreshToken(context, session.id, 0),
    user: serializeUser(user),
  };
}

/**
 * A token stays valid until one issued from it is used, which proves that the client received the
 * response. So a lost response signs nobody out.
 */
async function rotateRefreshToken(context, { tokenHash, sessionId, generation }) {
  await RefreshToken.destroy({
    where: { sessionId, generation: { [Op.lte]: generation }, tokenHash: { [Op.ne]: tokenHash } },
    transaction: context.transaction,
  });
  return issueRefreshToken(context, sessionId, generation + 1);
}

export function refreshSession({ refreshToken, workspaceId, switchesWorkspace = true }) {
  return runInTransaction({}, async (context) => {
    const queryOptions = { raw: true, transaction: context.transaction };
    const storedToken = await RefreshToken.findByPk(hashToken(refreshToken), queryOptions);
    const session =
      storedToken &&
      (await Session.findByPk(storedToken.sessionId, { ...queryOptions, lock: true }));
    if (!session || storedToken.expiresAt <= new Date()) {
      throw new UnauthorizedError('SESSION_EXPIRED', 'refreshToken is unknown or has expired');
    }

    const workspaces = await listUserWorkspaces(context, session.userId);
    const workspace = workspaces.find(({ id }) => id === (workspaceId ?? session.workspaceId));
    if (workspaceId && !workspace) {
      throw new NotFoundError(`User is not an active member of workspace "${workspaceId}"`);
    }

    return {
      accessToken:
        workspaceId && switchesWorkspace
          ? await switchSessionWorkspace(context, session, workspace)
          : signAccessToken(session, workspace),
      refreshToken: await rotateRefreshToken(context, storedToken),
    };
  });
}

/** Returns the number of sessions that ended. */
export function deleteSessions(context, userId, condition = {}) {
  publishAccessChangeAfterCommit(context, userId);
  return Session.destroy({ where: { ...condition, userId }, transaction: context.transaction });
}

export async function endSession(refreshToken) {
  const storedToken = await RefreshToken.findByPk(hashToken(refreshToken), { raw: true });
  const session = storedToken && (await Session.findByPk(storedToken.sessionId, { raw: true }));
  if (session) {
    const { id, userId } = session;
    await runInTransaction({}, (context) => deleteSessions(context, userId, { id }));
  }
}

export function endAllSessions(context, userId) {
  return deleteSessions(context, userId);
}

export function endOtherSessions(context, { id, userId }) {
  return deleteSessions(context, userId, { id: { [Op.ne]: id } });
}
