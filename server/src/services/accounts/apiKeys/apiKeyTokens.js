import { randomBytes } from 'node:crypto';

// The prefix distinguishes a key from an access token, and lets secret scanners recognize it.
const TOKEN_PREFIX = 'tercet_';
const TOKEN_BYTE_COUNT = 24;

export function generateApiKeyToken() {
  return TOKEN_PREFIX + randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function isApiKeyToken(token) {
  return token?.startsWith(TOKEN_PREFIX) ?? false;
}
