import { createHmac, createSecretKey } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { NotFoundError } from '../../../errors.js';
import { matchesSecret } from './signatures.js';

// 22 base64url characters hold 132 bits. A JWT would double the length of each link.
const SIGNATURE_LENGTH = 22;

const signingKey = createSecretKey(
  createHmac('sha256', settings.encryptionKey).update('mail-links').digest(),
);

function appendSignature(purpose, payload) {
  const hmac = createHmac('sha256', signingKey).update(`${purpose}.${payload}`);
  return `${payload}.${hmac.digest('base64url').slice(0, SIGNATURE_LENGTH)}`;
}

/** Returns a URL-safe token that holds `values` and is valid only for `purpose`. */
export function signLinkToken(purpose, values) {
  return appendSignature(purpose, Buffer.from(JSON.stringify(values)).toString('base64url'));
}

/** Returns the signed values; throws NotFoundError for any other token. */
export function verifyLinkToken(purpose, token) {
  const [payload] = token.split('.');
  if (!matchesSecret(token, appendSignature(purpose, payload))) {
    throw new NotFoundError(`token has no valid signature for purpose "${purpose}"`);
  }
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}
