import { pick } from 'es-toolkit';
import { PublicCode } from '../../../models/PublicCode.js';
import { TwoStepSetup } from '../../../models/TwoStepSetup.js';
import { User } from '../../../models/User.js';
import { VerificationCode } from '../../../models/VerificationCode.js';

/**
 * Every change of a password, address or second step goes through here. It revokes whatever was
 * requested under the previous credentials, and returns the changed user. Call it before ending
 * the user's sessions, because its row lock waits for a sign-in in progress.
 */
export async function updateCredentials({ transaction }, userId, changes) {
  const [, [user]] = await User.update(changes, {
    where: { id: userId },
    returning: true,
    transaction,
  });

  await PublicCode.destroy({ where: { userId }, transaction });
  await TwoStepSetup.destroy({ where: { userId }, transaction });
  await VerificationCode.destroy({ where: { userId, purpose: 'change_email' }, transaction });
  return user.dataValues;
}

/** Blocks updateCredentials until the commit. Returns false if it ran since `user` was read. */
export async function lockCredentials({ transaction }, user) {
  const where = pick(user, ['id', 'passwordHash', 'encryptedTwoStepSecret']);
  return Boolean(await User.findOne({ where, lock: transaction.LOCK.SHARE, transaction }));
}
