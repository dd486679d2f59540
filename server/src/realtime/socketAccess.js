import { attempt } from 'es-toolkit';
import { logger } from '../config/logger.js';
import { ApiError } from '../errors.js';
import { accessEvents } from '../services/core/access/accessEvents.js';
import { findWorkspaceClock } from '../services/core/sync/changeTimes.js';
import { syncStateSemaphore } from '../services/core/sync/pullSemaphores.js';
import { verifyAccessToken } from '../services/accounts/auth/accessTokens.js';
import { getMemberContext } from '../services/accounts/auth/authentication.js';

// Bounds how long a socket keeps its subscription when its process misses an access change.
const REAUTHORIZATION_INTERVAL_MS = 5 * 60_000;

// Far below the queue's limit, because a refused pull is repeated and so adds to the load.
export const MAX_QUEUED_PULL_COUNT = 20;

/**
 * A phone pulls once it is connected, so phones that connect together are admitted gradually. The
 * promise never settles for a connection that closes first, as Socket.IO's does after 45 s.
 */
async function waitForAdmission(socket, pacer, workspaceId) {
  const key = `${workspaceId}:handshakes`;
  const isClosed = () => socket.conn.readyState !== 'open';
  do {
    await new Promise((resolve) => pacer.scheduleTask(key, resolve, isClosed));
  } while (syncStateSemaphore.getWaiterCount(workspaceId) > MAX_QUEUED_PULL_COUNT);
}

/** Subscribes the socket to the rooms named by its workspace id and its user id. */
async function authorizeHandshake(socket, pacer, next) {
  try {
    const claims = verifyAccessToken(socket.handshake.auth.accessToken);
    await waitForAdmission(socket, pacer, claims.workspaceId);

    // The clock is read first: a workspace that then passes the membership check had one.
    socket.data.clock = await findWorkspaceClock(claims.workspaceId);
    const { workspaceId, actor } = await getMemberContext(claims);
    socket.data.claims = claims;
    socket.data.actor = actor;
    await socket.join([workspaceId, actor.member.userId]);
    next();
  } catch (error) {
    next(new Error(error instanceof ApiError ? error.code : 'INTERNAL_ERROR'));
  }
}

async function reauthorizeSocket(socket) {
  try {
    socket.data.actor = (await getMemberContext(socket.data.claims)).actor;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      logger.warn({ err: error }, 'Cannot reauthorize socket');
      return;
    }
    socket.emit('accessRevoked', { code: error.code });
    socket.disconnect();
  }
}

/** Ignores a token that is invalid, or is for another session or workspace. */
function replaceAccessToken(socket, accessToken) {
  const [, claims] = attempt(() => verifyAccessToken(accessToken));
  const { sid, workspaceId } = socket.data.claims;
  if (claims?.sid === sid && claims.workspaceId === workspaceId) {
    socket.data.claims = claims;
  }
}

function acceptRefreshedTokens(socket) {
  socket.on('accessToken', (accessToken) => replaceAccessToken(socket, accessToken));
}

function scheduleReauthorization(socket) {
  const timer = setInterval(() => reauthorizeSocket(socket), REAUTHORIZATION_INTERVAL_MS);
  socket.on('disconnect', () => clearInterval(timer));
}

/**
 * Admits only active members. When a socket's session or membership ends, on any process, emits
 * "accessRevoked" with the `{ code }` that an HTTP request would get, and disconnects it.
 * @returns {() => void} A function that stops listening for access changes.
 */
export function enforceSocketAccess(io, pacer) {
  async function reauthorizeLocalSockets(roomName) {
    const sockets = [...io.sockets.sockets.values()].filter(({ rooms }) => rooms.has(roomName));
    for (const socket of sockets) {
      await reauthorizeSocket(socket);
    }
  }

  function reauthorizeAllSockets(roomName) {
    // serverSideEmit reaches every process except this one.
    io.serverSideEmit('accessChange', roomName);
    reauthorizeLocalSockets(roomName);
  }

  io.use((socket, next) => authorizeHandshake(socket, pacer, next));
  io.on('connection', scheduleReauthorization);
  io.on('connection', acceptRefreshedTokens);
  io.on('accessChange', reauthorizeLocalSockets);
  accessEvents.on('change', reauthorizeAllSockets);

  return () => accessEvents.off('change', reauthorizeAllSockets);
}
