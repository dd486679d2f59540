import { ConflictError } from '../../../errors.js';
import { recordAccountEvent } from '../../core/history/auditEvents.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { getUser, normalizeEmail, serializeUser } from '../../core/users/users.js';
import { queueSecurityMail } from '../../mail/outgoing/accountMail.js';
import { assertEmailAvailable } from '../auth/accounts.js';
import { updateCredentials } from '../auth/credentials.js';
import {
  consumeCode,
  consumeCodeRequest,
  findCodeRecipient,
  sendCode,
} from '../auth/verificationCodes.js';
import { confirmIdentity } from '../auth/secondStep.js';
import { updateUserMemberships } from '../workspaces/members.js';

const CODE_PURPOSE = 'change_email';

async function sendChangeCode(userId, email) {
  const recipient = { id: userId, email };
  await consumeCodeRequest(recipient);
  await runInTransaction({}, (context) => sendCode(context, recipient, CODE_PURPOSE));
}

/** Mails a code to the new address. The account keeps its address until confirmEmailChange. */
export async function requestEmailChange(session, input, client) {
  const email = normalizeEmail(input.email);
  await assertEmailAvailable({}, email);
  await confirmIdentity(session, input, client);

  await sendChangeCode(session.userId, email);
}

export async function resendEmailChangeCode(userId) {
  const email = await findCodeRecipient(userId, CODE_PURPOSE);
  if (!email) {
    throw new ConflictError('EMAIL_CHANGE_EXPIRED', `User "${userId}" has no pending email change`);
  }
  await sendChangeCode(userId, email);
}

export async function confirmEmailChange(userId, code) {
  const previousUser = await getUser(userId);
  const { email } = await consumeCode(userId, CODE_PURPOSE, code);

  const user = await runInTransaction({}, async (context) => {
    await assertEmailAvailable(context, email);
    // An unverified address can be a mistyped one that belongs to someone else.
    if (previousUser.emailVerified) {
      await queueSecurityMail(context, previousUser.email, 'email_changed');
    }
    await recordAccountEvent(context, userId, 'email_changed');
    return updateCredentials(context, userId, { email, emailVerified: true });
  });

  await updateUserMemberships(userId, { email });
  return serializeUser(user);
}
