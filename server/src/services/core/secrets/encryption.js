import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

// ENCRYPTION_KEY has other uses, so this one derives its own key.
const key = Buffer.from(
  hkdfSync('sha256', Buffer.from(settings.encryptionKey, 'hex'), '', 'vendors', KEY_BYTE_COUNT),
);

/** The result decrypts only in the same workspace. */
export function encryptJson({ workspaceId }, value) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(workspaceId));

  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [nonce, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64')).join('.');
}

export function decryptJson({ workspaceId }, encryptedText) {
  const [nonce, authTag, ciphertext] = encryptedText
    .split('.')
    .map((part) => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(workspaceId)).setAuthTag(authTag);

  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
