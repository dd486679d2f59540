import { hash } from 'node:crypto';

/** The stored form of a random token. With 160 bits or more, it needs no salt and no slow hash. */
export function hashToken(token) {
  return hash('sha256', token);
}
