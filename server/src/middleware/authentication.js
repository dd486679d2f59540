import { NotFoundError } from '../errors.js';
import { getActingMember } from '../services/core/access/actors.js';
import { assertPermission } from '../services/core/access/permissions.js';
import { authenticateMember, authenticateUser } from '../services/accounts/auth/authentication.js';
import { replayOrContinue } from './idempotency.js';
import { consumeApiRequest } from './rateLimit.js';

function getBearerToken(request) {
  return request.get('authorization')?.replace(/^Bearer /i, '');
}

/** Sets `request.session` to `{ id, userId }`. */
export async function requireUser(request, response, next) {
  request.session = await authenticateUser(getBearerToken(request));
  await consumeApiRequest(request.session.userId);
  await replayOrContinue(request.session.userId, request, response, next);
}

/** Sets `request.context` from the member's current row, not from the token's role claim. */
export async function requireMember(request, response, next) {
  request.context = await authenticateMember(getBearerToken(request));
  const member = getActingMember(request.context);
  await consumeApiRequest(member.userId);
  await replayOrContinue(member.id, request, response, next);
}

/** Requires the path's `id` to be the workspace that requireMember authenticated. */
export function requireCurrentWorkspace({ context, params }, _response, next) {
  if (params.id !== context.workspaceId) {
    throw new NotFoundError(`Workspace "${params.id}" is not the token's workspace`);
  }
  next();
}

export function requirePermission(permission) {
  return function checkPermission(request, _response, next) {
    assertPermission(request.context, permission);
    next();
  };
}
