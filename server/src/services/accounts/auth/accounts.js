import { ConflictError, UnauthorizedError } from '../../../errors.js';
import { User } from '../../../models/User.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findUserByEmail, getUser, normalizeEmail } from '../../core/users/users.js';
import { lockCredentials, updateCredentials } from './credentials.js';
import { deleteKnownClients, describeClient } from './knownClients.js';
import { checkPassword, clearFailedAttempts, confirmPassword, hashPassword } from './passwords.js';
import { consumePublicCode, requestPublicCode, verifyPublicCode } from './publicCodes.js';
import { assertSecondStep } from './secondStep.js';
import { endAllSessions, endOtherSessions, startSession } from './sessions.js';
import { consumeCode, consumeCodeRequest, sendCode } from './verificationCodes.js';

export async function assertEmailAvailable({ transaction }, email) {
  if (await User.findOne({ where: { email }, transaction })) {
    throw new ConflictError('EMAIL_TAKEN', `A user with email "${email}" already exists`);
  }
}

export async function registerUser(input, client) {
  const email = normalizeEmail(input.email);
  const passwordHash = await hashPassword(input.password);

  return runInTransaction({}, async (context) => {
    await assertEmailAvailable(context, email);

    const { dataValues: user } = await User.create(
      { email, displayName: input.displayName.trim(), passwordHash },
      { transaction: context.transaction },
    );
    await sendCode(context, user, 'verify_email');
    return startSession(context, user, client);
  });
}

function buildInvalidCredentialsError() {
  return new UnauthorizedError('INVALID_CREDENTIALS', 'email or password is incorrect');
}

export async function logInUser({ email, password, twoStepCode }, client) {
  const user = await findUserByEmail(email);
  if (!(await checkPassword({ email, user, client }, password))) {
    if (user) {
      await recordAccountEvent({}, user.id, 'sign_in_failed', describeClient(client));
    }
    throw buildInvalidCredentialsError();
  }
  await assertSecondStep(user, twoStepCode, client);

  return runInTransaction({}, async (context) => {
    if (!(await lockCredentials(context, user))) {
      throw buildInvalidCredentialsError();
    }
    return startSession(context, user, client);
  });
}

export async function resendVerificationCode(userId) {
  const user = await getUser(userId);
  await consumeCodeRequest(user);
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

export function requestPasswordReset(email, client) {
  return requestPublicCode('reset_password', email, client);
}

/** Ends every session and starts a new one. The code also proves ownership of the address. */
export async function resetPassword({ email, code, password, twoStepCode }, client) {
  const { user, codeKey } = await verifyPublicCode('reset_password', { email, code }, client);
  await assertSecondStep(user, twoStepCode, client);
  const changes = { passwordHash: await hashPassword(password), emailVerified: true };

  const tokens = await runInTransaction({}, async (context) => {
    await consumePublicCode(context, codeKey);
    const changedUser = await updateCredentials(context, user.id, changes);
    await endAllSessions(context, user.id);
    await deleteKnownClients(context, user.id);
    await recordAccountEvent(context, user.id, 'password_reset');
    return startSession(context, changedUser, client);
  });
  await clearFailedAttempts({ email, user, client });
  return tokens;
}

export async function changePassword(session, { currentPassword, newPassword }) {
  const user = await confirmPassword(session, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);

  await runInTransaction({}, async (context) => {
    await updateCredentials(context, user.id, { passwordHash });
    await endOtherSessions(context, session);
    await recordAccountEvent(context, user.id, 'password_changed');
  });
}
