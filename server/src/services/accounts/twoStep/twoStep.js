import { addMinutes } from 'date-fns/addMinutes';
import { Op } from 'sequelize';
import { ConflictError, ValidationError } from '../../../errors.js';
import { TwoStepSetup } from '../../../models/TwoStepSetup.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { assertEmailVerified, hasTwoStep } from '../../core/users/users.js';
import { listUserWorkspaces } from '../../core/workspaces/memberLookup.js';
import { queueSecurityMail } from '../../mail/outgoing/accountMail.js';
import { updateCredentials } from '../auth/credentials.js';
import { endAllSessions, endOtherSessions } from '../auth/sessions.js';
import { encryptUserSecret } from '../auth/userSecrets.js';
import { findCodeCounter, generateAuthenticatorKey } from '../auth/authenticatorCodes.js';
import { generateRecoveryCodes } from '../auth/recoveryCodes.js';
import { confirmIdentity } from '../auth/secondStep.js';

const SETUP_TTL_MINUTES = 60;

const DISABLED_VALUES = {
  encryptedTwoStepSecret: null,
  twoStepCounter: null,
  recoveryCodeHashes: [],
};

/**
 * Nothing changes until enableTwoStep. The recovery codes are returned here, so that a lost
 * response cannot leave two-step sign-in enabled without them.
 */
export async function startTwoStepSetup(session, input, client) {
  const user = await confirmIdentity(session, input, client);
  // Otherwise whoever registers another person's address could keep its owner from resetting it.
  assertEmailVerified(user);

  const key = await generateAuthenticatorKey(user.email);
  const { recoveryCodes, recoveryCodeHashes } = generateRecoveryCodes(user.id);
  await TwoStepSetup.upsert({
    userId: user.id,
    encryptedSecret: encryptUserSecret(user.id, key.secret),
    recoveryCodeHashes,
    expiresAt: addMinutes(new Date(), SETUP_TTL_MINUTES),
  });
  return { ...key, recoveryCodes };
}

async function getPendingSetup({ transaction }, userId) {
  const where = { userId, expiresAt: { [Op.gt]: new Date() } };
  const setup = await TwoStepSetup.findOne({ where, raw: true, lock: true, transaction });
  if (!setup) {
    throw new ConflictError('TWO_STEP_SETUP_EXPIRED', `User "${userId}" has no pending setup`);
  }
  return setup;
}

/** Confirms the pending setup. The user's other sessions end, because they never passed it. */
export async function enableTwoStep(session, code) {
  const { userId } = session;

  await runInTransaction({}, async (context) => {
    const { encryptedSecret, recoveryCodeHashes } = await getPendingSetup(context, userId);
    const twoStepCounter = findCodeCounter(userId, encryptedSecret, code);
    if (twoStepCounter === null) {
      throw new ValidationError('INVALID_TWO_STEP_CODE', 'code', 'code is wrong or expired');
    }

    const changes = { encryptedTwoStepSecret: encryptedSecret, twoStepCounter, recoveryCodeHashes };
    const user = await updateCredentials(context, userId, changes);
    await endOtherSessions(context, session);
    await recordAccountEvent(context, userId, 'two_step_enabled');
    await queueSecurityMail(context, user.email, 'two_step_enabled');
  });
}

/** Each detail of the error names a workspace. */
async function assertTwoStepOptional(userId) {
  const workspaces = await listUserWorkspaces({}, userId);
  const details = workspaces
    .filter((workspace) => workspace.requiresTwoStep)
    .map(({ id, name }) => ({ field: 'workspace', message: name, recordId: id }));
  if (details.length > 0) {
    const message = 'Each workspace in details requires two-step sign-in';
    throw new ConflictError('TWO_STEP_ENFORCED', message, details);
  }
}

function assertTwoStepEnabled(user) {
  if (!hasTwoStep(user)) {
    throw new ConflictError('TWO_STEP_NOT_ENABLED', `User "${user.id}" has no two-step sign-in`);
  }
}

export async function disableTwoStep(session, input, client) {
  await assertTwoStepOptional(session.userId);
  const user = await confirmIdentity(session, input, client);
  assertTwoStepEnabled(user);

  await runInTransaction({}, async (context) => {
    await updateCredentials(context, user.id, DISABLED_VALUES);
    await recordAccountEvent(context, user.id, 'two_step_disabled');
    await queueSecurityMail(context, user.email, 'two_step_disabled');
  });
}

export async function replaceRecoveryCodes(session, input, client) {
  const user = await confirmIdentity(session, input, client);
  assertTwoStepEnabled(user);

  const { recoveryCodes, recoveryCodeHashes } = generateRecoveryCodes(user.id);
  await runInTransaction({}, async (context) => {
    await updateCredentials(context, user.id, { recoveryCodeHashes });
    await recordAccountEvent(context, user.id, 'recovery_codes_replaced');
  });
  return { recoveryCodes };
}

/**
 * For a user who lost the authenticator and the recovery codes. It signs the lost phone out.
 * @param {string} [adminName] Absent when the server's operator resets it.
 */
export async function resetTwoStep(user, adminName) {
  assertTwoStepEnabled(user);

  await runInTransaction({}, async (context) => {
    await updateCredentials(context, user.id, DISABLED_VALUES);
    await endAllSessions(context, user.id);
    await recordAccountEvent(context, user.id, 'two_step_reset', { resetBy: adminName });
    await queueSecurityMail(context, user.email, 'two_step_reset');
  });
}
