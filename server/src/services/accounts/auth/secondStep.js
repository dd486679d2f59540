import { Op } from 'sequelize';
import { ValidationError } from '../../../errors.js';
import { User } from '../../../models/User.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { hasTwoStep } from '../../core/users/users.js';
import { queueSecurityMail } from '../../mail/outgoing/accountMail.js';
import { createAttemptLimit } from './attemptLimits.js';
import { describeClient } from './knownClients.js';
import { confirmPassword } from './passwords.js';
import { findCodeCounter } from './authenticatorCodes.js';
import { consumeRecoveryCode } from './recoveryCodes.js';

export const TWO_STEP_LIMITS = { clientLimit: 5, sharedLimit: 10 };

const AUTHENTICATOR_CODE_PATTERN = /^\d{6}$/;

const guessLimit = createAttemptLimit('two-step', TWO_STEP_LIMITS);

async function acceptAuthenticatorCode(user, code, client) {
  const counter = findCodeCounter(user.id, user.encryptedTwoStepSecret, code);
  const isCorrect = counter !== null;
  await guessLimit.countGuess({ email: user.email, user, client }, { isCorrect });
  if (!isCorrect) {
    return false;
  }

  const [updatedCount] = await User.update(
    { twoStepCounter: counter },
    { where: { id: user.id, twoStepCounter: { [Op.lt]: counter } } },
  );
  return updatedCount > 0;
}

/** A recovery code cannot be guessed, so it also works past the limit of authenticator codes. */
function acceptRecoveryCode(user, code) {
  return runInTransaction({}, async (context) => {
    const isConsumed = await consumeRecoveryCode(context, user.id, code);
    if (isConsumed) {
      await recordAccountEvent(context, user.id, 'recovery_code_used');
      await queueSecurityMail(context, user.email, 'recovery_code_used');
    }
    return isConsumed;
  });
}

/**
 * Passes for a user without two-step sign-in. Otherwise it consumes `twoStepCode`, an
 * authenticator code or a recovery code. Call it after the password or mailed code was verified.
 */
export async function assertSecondStep(user, twoStepCode, client) {
  if (!hasTwoStep(user)) {
    return;
  }

  const code = twoStepCode?.replace(/\s/g, '');
  if (!code) {
    const message = 'twoStepCode is required for an account with two-step sign-in';
    throw new ValidationError('TWO_STEP_CODE_REQUIRED', 'twoStepCode', message);
  }

  const isAccepted = AUTHENTICATOR_CODE_PATTERN.test(code)
    ? await acceptAuthenticatorCode(user, code, client)
    : await acceptRecoveryCode(user, code);
  if (!isAccepted) {
    await recordAccountEvent({}, user.id, 'sign_in_failed', describeClient(client));
    const message = 'twoStepCode is wrong, expired or already used';
    throw new ValidationError('INVALID_TWO_STEP_CODE', 'twoStepCode', message);
  }
}

/** Returns the session's user, after checking each credential that a sign-in would need. */
export async function confirmIdentity(session, { password, twoStepCode }, client) {
  const user = await confirmPassword(session, password, 'password');
  await assertSecondStep(user, twoStepCode, client);
  return user;
}
