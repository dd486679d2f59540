import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { settings } from '../../../config/settings.js';
import { UnauthorizedError } from '../../../errors.js';

const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

// jsonwebtoken converts a string secret on every call, which costs more than the signature.
const signingKey = createSecretKey(settings.jwtSecret, 'hex');

/** @param {{ id: string, role: string }} [workspace] Absent for a user without a workspace. */
export function signAccessToken(session, workspace) {
  const claims = {
    sid: session.id,
    workspaceId: workspace?.id ?? null,
    role: workspace?.role ?? null,
  };
  return jwt.sign(claims, signingKey, {
    algorithm: ALGORITHM,
    subject: session.userId,
    expiresIn: ACCESS_TOKEN_TTL_SECONDS,
  });
}

export function verifyAccessToken(accessToken) {
  try {
    return jwt.verify(accessToken, signingKey, { algorithms: [ALGORITHM] });
  } catch (error) {
    throw new UnauthorizedError('UNAUTHENTICATED', `Invalid access token: ${error.message}`);
  }
}
