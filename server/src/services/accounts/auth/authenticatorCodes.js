import { Secret, TOTP } from 'otpauth';
import QRCode from 'qrcode';
import { decryptUserSecret } from './userSecrets.js';

const ISSUER = 'Tercet';
const QR_CODE_OPTIONS = { margin: 3, scale: 12 };

/** Returns a new secret in each form that an authenticator app takes. */
export async function generateAuthenticatorKey(email) {
  const secret = new Secret();
  const url = new TOTP({ issuer: ISSUER, label: email, secret }).toString();
  return { secret: secret.base32, url, qrCodeUrl: await QRCode.toDataURL(url, QR_CODE_OPTIONS) };
}

/**
 * Returns the time step of `code`, or null for a wrong one. The steps before and after the current
 * one also count, because clocks differ.
 */
export function findCodeCounter(userId, encryptedSecret, code) {
  const secret = decryptUserSecret(userId, encryptedSecret);
  if (!secret) {
    return null;
  }

  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
