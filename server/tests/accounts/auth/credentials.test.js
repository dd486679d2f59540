import { beforeEach, describe, expect, test } from 'vitest';
import { HistoryEntry } from '../../../src/models/HistoryEntry.js';
import { updateCredentials } from '../../../src/services/accounts/auth/credentials.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import {
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { generateAuthenticatorCode } from '../../helpers/authenticator.js';
import { isBlockingOtherSession } from '../../helpers/locks.js';
import { readError } from '../../helpers/responses.js';
import {
  getWrongCode,
  postLogin,
  postPasswordReset,
  postRegistration,
  readSession,
  requestResetCodes,
  waitForCode,
  waitForMail,
} from '../../helpers/sessionFixtures.js';
import { enableTwoStep, postActivation, postTwoStepAction } from '../../helpers/twoStepFixtures.js';

const INVALID_CODE = { status: 400, code: 'INVALID_CODE' };
const EMAIL_TAKEN = { status: 409, code: 'EMAIL_TAKEN' };

let admin;

function postEmailChange({ http }, email) {
  return http.post('/me/email-change').send({ email, password: FIXTURE_PASSWORD });
}

async function requestEmailChange(client) {
  const email = generateEmail();
  await readData(postEmailChange(client, email.toUpperCase()));
  return { email, code: await waitForCode(email) };
}

function postConfirmation({ http }, code) {
  return http.post('/me/email-change/confirm').send({ code });
}

async function changeEmail(client) {
  return readData(postConfirmation(client, (await requestEmailChange(client)).code));
}

function changePassword({ http }) {
  const passwords = { currentPassword: FIXTURE_PASSWORD, newPassword: 'a new password' };
  return readData(http.post('/auth/change-password').send(passwords));
}

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('email change', () => {
  test('corrects and verifies a mistyped sign-up address', async () => {
    const session = await readSession(postRegistration());

    const user = await changeEmail(session);

    expect(user.emailVerified).toBe(true);
    expect(await postLogin(user)).toHaveProperty('status', 200);
    expect(await postLogin(session.user)).toHaveProperty('status', 401);
  });

  test('keeps the address after a wrong code', async () => {
    const { code } = await requestEmailChange(admin);

    expect(await readError(postConfirmation(admin, getWrongCode(code)))).toEqual(INVALID_CODE);
    expect(await postLogin(admin.user)).toHaveProperty('status', 200);
  });

  test('accepts a resent code', async () => {
    const { email } = await requestEmailChange(admin);

    await readData(admin.http.post('/me/email-change/resend'));

    const user = await readData(postConfirmation(admin, await waitForCode(email, 2)));
    expect(user.email).toBe(email);
  });

  test('changes the member record', async () => {
    const { email } = await changeEmail(admin);

    expect(await admin.getData('/members')).toMatchObject([{ email }]);
  });

  test('tells the previous address', async () => {
    await changeEmail(admin);

    const mail = await waitForMail(admin.user.email, 'Your email address was changed');
    expect(mail.text).toContain('no longer signs you in');
  });

  test("refuses another user's address", async () => {
    const { user } = await createAdminClient();

    expect(await readError(postEmailChange(admin, user.email))).toEqual(EMAIL_TAKEN);
  });

  test('refuses an address that was registered after the request', async () => {
    const { email, code } = await requestEmailChange(admin);
    await postRegistration({ email });

    expect(await readError(postConfirmation(admin, code))).toEqual(EMAIL_TAKEN);
  });

  test("removes the new address's invitation to the member's own workspace", async () => {
    const { email, code } = await requestEmailChange(admin);
    await readData(admin.http.post('/invitations').send({ email, role: 'rep' }));

    await readData(postConfirmation(admin, code));

    expect(await admin.getData('/invitations')).toEqual([]);
  });
});

describe.each([
  ['password_changed', changePassword],
  ['email_changed', changeEmail],
  ['two_step_enabled', enableTwoStep],
])('%s', (op, changeCredentials) => {
  test('revokes an earlier reset code', async () => {
    const { code } = await requestResetCodes(admin.user);

    await changeCredentials(admin);

    const { user } = await admin.getData('/me');
    expect(await readError(postPasswordReset(user, { code }))).toEqual(INVALID_CODE);
  });

  test('revokes an earlier email change', async () => {
    const { code } = await requestEmailChange(admin);

    await changeCredentials(admin);

    expect(await readError(postConfirmation(admin, code))).toEqual(INVALID_CODE);
  });

  test('revokes an earlier two-step setup', async () => {
    const setup = await readData(postTwoStepAction(admin, 'setup'));

    await changeCredentials(admin);

    const error = await readError(postActivation(admin, generateAuthenticatorCode(setup)));
    expect(error).toEqual({ status: 409, code: 'TWO_STEP_SETUP_EXPIRED' });
  });

  test('is in the audit log', async () => {
    await changeCredentials(admin);

    const where = { workspaceId: admin.workspace.id, recordId: admin.member.id, op };
    expect(await HistoryEntry.count({ where })).toBe(1);
  });
});

test("refuses a deleted account's reset code for the address's next account", async () => {
  const { user, http } = await readSession(postRegistration());
  const { code } = await requestResetCodes(user);
  await readData(http.post('/me/delete').send({ password: FIXTURE_PASSWORD }));

  await readData(postRegistration({ email: user.email }));

  expect(await readError(postPasswordReset(user, { code }))).toEqual(INVALID_CODE);
});

test.each(['passwordHash', 'encryptedTwoStepSecret'])(
  'refuses a sign-in during which %s changes',
  async (field) => {
    let pendingError;

    await runInTransaction({}, async (context) => {
      await updateCredentials(context, admin.user.id, { [field]: 'changed' });
      pendingError = readError(postLogin(admin.user));
      await expect.poll(() => isBlockingOtherSession(context.transaction)).toBe(true);
    });

    expect(await pendingError).toEqual({ status: 401, code: 'INVALID_CREDENTIALS' });
  },
);
