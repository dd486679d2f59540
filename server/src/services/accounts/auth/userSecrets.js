import { logger } from '../../../config/logger.js';
import { decryptJson, encryptJson } from '../../core/secrets/encryption.js';

/** A secret decrypts only for its user. */
function buildEncryptionScope(userId) {
  return { workspaceId: userId };
}

export function encryptUserSecret(userId, secret) {
  return encryptJson(buildEncryptionScope(userId), secret);
}

/** Returns null for a secret that was stored under another ENCRYPTION_KEY. */
export function decryptUserSecret(userId, encryptedSecret) {
  try {
    return decryptJson(buildEncryptionScope(userId), encryptedSecret);
  } catch (error) {
    logger.warn({ err: error, userId }, 'Cannot decrypt a user secret with ENCRYPTION_KEY');
    return null;
  }
}
