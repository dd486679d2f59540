import { secondsInHour } from 'date-fns/constants';
import { ConflictError, UnauthorizedError } from '../../../errors.js';
import { User } from '../../../models/User.js';
import {
  buildEmailKey,
  consumeRateLimit,
  createSharedRateLimiter,
} from '../../core/access/rateLimits.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  assertPasswordCorrect,
  checkPassword,
  clearFailedAttempts,
  hashPassword,
} from './passwords.js';
import { endAllSessions, endOtherSessions, startSession } from './sessions.js';
import { findUserByEmail, getUser, normalizeEmail } from '../../core/users/users.js';
import { consumeCode, revokeCode, sendCode } from './verificationCodes.js';

// Each new code allows more guesses, so codes are limited by address, not only by client.
const MAX_CODES_PER_HOUR = 5;
const codeLimiter = createSharedRateLimiter('codes', MAX_CODES_PER_HOUR, secondsInHour);

function consumeCodeRequest(email) {
  return consumeRateLimit(codeLimiter, buildEmailKey(email));
}

export async function registerUser(input) {
  const email = normalizeEmail(input.email);
  const passwordHash = await hashPassword(input.password);

  return runInTransaction({}, async (context) => {
    const { transaction } = context;
    if (await User.findOne({ where: { email }, transaction })) {
      throw new ConflictError('EMAIL_TAKEN', `A user with email "${email}" already exists`);
    }

    const { dataValues: user } = await User.create(
      { email, displayName: input.displayName.trim(), passwordHash },
      { transaction },
    );
    await sendCode(context, user, 'verify_email');
    return startSession(context, user);
  });
}

export async function logInUser({ email, password }) {
  const user = await findUserByEmail(email);
  if (!(await checkPassword(email, user, password))) {
    throw new UnauthorizedError('INVALID_CREDENTIALS', 'email or password is incorrect');
  }
  return runInTransaction({}, (context) => startSession(context, user));
}

export async function resendVerificationCode(userId) {
  const user = await getUser(userId);
  await consumeCodeRequest(user.email);
  await runInTransaction({}, (context) => sendCode(context, user, 'verify_email'));
}

/** Succeeds for a verified address, so that a retry after a lost response is no error. */
export async function verifyEmail(userId, code) {
  const user = await getUser(userId);
  if (user.emailVerified) {
    return;
  }

  await consumeCode(userId, 'verify_email', code);
  await User.update({ emailVerified: true }, { where: { id: userId } });
}

/** Succeeds for an unknown address too, so that it reveals no registration. */
export async function requestPasswordReset(email) {
  await consumeCodeRequest(email);

  const user = await findUserByEmail(email);
  if (user) {
    await runInTransaction({}, (context) => sendCode(context, user, 'reset_password'));
  }
}

/** Ends every session and starts a new one. The code also proves ownership of the address. */
export async function resetPassword({ email, code, password }) {
  const user = await findUserByEmail(email);
  await consumeCode(user?.id ?? null, 'reset_password', code);
  await clearFailedAttempts(email);
  const changes = { passwordHash: await hashPassword(password), emailVerified: true };

  return runInTransaction({}, async (context) => {
    await endAllSessions(context, user.id);
    await User.update(changes, { where: { id: user.id }, transaction: context.transaction });
    return startSession(context, { ...user, ...changes });
  });
}

export async function changePassword(session, { currentPassword, newPassword }) {
  const user = await getUser(session.userId);
  await assertPasswordCorrect(user, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);

  await runInTransaction({}, async (context) => {
    const { transaction } = context;
    await endOtherSessions(context, session);
    await revokeCode(context, user.id, 'reset_password');
    await User.update({ passwordHash }, { where: { id: user.id }, transaction });
  });
}

export function logOutEverywhere(userId) {
  return runInTransaction({}, (context) => endAllSessions(context, userId));
}
