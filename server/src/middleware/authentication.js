import { ForbiddenError, NotFoundError } from '../errors.js';
import { getActingMember } from '../services/core/access/actors.js';
import { assertPermission } from '../services/core/access/permissions.js';
import { authenticateApiKey } from '../services/accounts/apiKeys/apiKeyAuthentication.js';
import { isApiKeyToken } from '../services/accounts/apiKeys/apiKeyTokens.js';
import { authenticateMember, authenticateUser } from '../services/accounts/auth/authentication.js';
import { replayOrContinue } from './idempotency.js';
import { consumeApiRequest } from './rateLimit.js';

function getBearerToken(request) {
  return request.get('authorization')?.replace(/^Bearer /i, '');
}

function getAccessToken(request) {
  const token = getBearerToken(request);
  if (isApiKeyToken(token)) {
    throw new ForbiddenError('FORBIDDEN', 'This route needs an access token, received an API key');
  }
  return token;
}

/** Sets `request.session` to `{ id, userId }`. */
export async function requireUser(request, response, next) {
  request.session = await authenticateUser(getAccessToken(request));
  await consumeApiRequest(request.session.userId);
  await replayOrContinue(request.session.userId, request, response, next);
}

/** Sets `request.context` from the member's current row, not from the token's role claim. */
export async function requireMember(request, response, next) {
  request.context = await authenticateMember(getAccessToken(request));
  const member = getActingMember(request.context);
  await consumeApiRequest(member.userId);
  await replayOrContinue(member.id, request, response, next);
}

async function requireApiKey(request, response, next) {
  request.context = await authenticateApiKey(getBearerToken(request));
  const { apiKey } = request.context.actor;
  await consumeApiRequest(apiKey.id);
  await replayOrContinue(apiKey.id, request, response, next);
}

/** Sets `request.context` from either kind of bearer token. */
export function requireMemberOrApiKey(request, response, next) {
  const requireActor = isApiKeyToken(getBearerToken(request)) ? requireApiKey : requireMember;
  return requireActor(request, response, next);
}

export function refuseApiKey({ context }, _response, next) {
  getActingMember(context);
  next();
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
