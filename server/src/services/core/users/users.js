import { pick } from 'es-toolkit';
import { ForbiddenError } from '../../../errors.js';
import { User } from '../../../models/User.js';

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function getUser(userId) {
  return User.findByPk(userId, { raw: true, rejectOnEmpty: true });
}

export function findUserByEmail(email) {
  return User.findOne({ where: { email: normalizeEmail(email) }, raw: true });
}

export function hasTwoStep(user) {
  return Boolean(user.encryptedTwoStepSecret);
}

export function serializeUser(user) {
  const fields = pick(user, [
    'id',
    'email',
    'displayName',
    'emailVerified',
    'mutedNotificationKinds',
    'mutedEmailKinds',
  ]);
  return {
    ...fields,
    hasTwoStep: hasTwoStep(user),
    recoveryCodeCount: user.recoveryCodeHashes.length,
  };
}

export function assertEmailVerified(user) {
  if (!user.emailVerified) {
    throw new ForbiddenError('EMAIL_NOT_VERIFIED', `Email "${user.email}" is not verified`);
  }
}
