import { assertPermission } from '../services/access/permissions.js';
import { authenticateMember, authenticateUser } from '../services/auth/authentication.js';
import { consumeApiRequest } from './rateLimit.js';

function getBearerToken(request) {
  return request.get('authorization')?.replace(/^Bearer /i, '');
}

/** Sets `request.session` to `{ id, userId }`. */
export async function requireUser(request, response, next) {
  request.session = await authenticateUser(getBearerToken(request));
  await consumeApiRequest(request.session.userId, response);
  next();
}

/** Sets `request.context` from the member's current row, not from the token's role claim. */
export async function requireMember(request, response, next) {
  request.context = await authenticateMember(getBearerToken(request));
  await consumeApiRequest(request.context.member.userId, response);
  next();
}

export function requirePermission(permission) {
  return function checkPermission(request, _response, next) {
    assertPermission(request.context, permission);
    next();
  };
}
