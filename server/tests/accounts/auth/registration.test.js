import { describe, beforeEach, expect, test } from 'vitest';
import { VerificationCode } from '../../../src/models/VerificationCode.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import {
  getWrongCode,
  postRegistration,
  readSession,
  waitForCode,
} from '../../helpers/sessionFixtures.js';

describe('registration', () => {
  test('signs in an unverified user without a workspace', async () => {
    const email = generateEmail();

    const { http } = await readSession(postRegistration({ email: ` ${email.toUpperCase()} ` }));

    expect(await readData(http.get('/me'))).toMatchObject({
      user: { email, emailVerified: false },
      workspace: null,
      permissions: [],
    });
  });

  test('creates one user from concurrent requests for one address', async () => {
    const email = generateEmail();

    const outcomes = await Promise.all([
      readError(postRegistration({ email })),
      readError(postRegistration({ email: email.toUpperCase() })),
    ]);

    expect(outcomes).toContainEqual({ status: 201 });
    expect(outcomes).toContainEqual({ status: 409, code: 'EMAIL_TAKEN' });
  });

  test.each([
    ['email', 'nia@example'],
    ['password', '1234567'],
    ['displayName', '   '],
  ])('names the field when %s is %j', async (field, value) => {
    const { body } = await postRegistration({ [field]: value });

    expect(body.error).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field }] });
  });
});

describe('email verification', () => {
  const INVALID_CODE = { status: 400, code: 'INVALID_CODE' };

  let session;
  let mailedCode;

  beforeEach(async () => {
    session = await readSession(postRegistration());
    mailedCode = await waitForCode(session.user.email);
  });

  function postCode(code) {
    return session.http.post('/auth/verify-email').send({ code });
  }

  function postWrongCodes(attemptCount) {
    return Promise.all(
      Array.from({ length: attemptCount }, () => postCode(getWrongCode(mailedCode))),
    );
  }

  test('accepts the mailed code on the fifth attempt', async () => {
    await postWrongCodes(4);

    await postCode(mailedCode);

    const { user } = await readData(session.http.get('/me'));
    expect(user.emailVerified).toBe(true);
  });

  test('refuses a wrong code', async () => {
    expect(await readError(postCode(getWrongCode(mailedCode)))).toEqual(INVALID_CODE);
  });

  test('refuses the mailed code after five wrong attempts', async () => {
    await postWrongCodes(5);

    expect(await readError(postCode(mailedCode))).toEqual(INVALID_CODE);
  });

  test('refuses an expired code', async () => {
    const where = { userId: session.user.id };
    await VerificationCode.update({ expiresAt: new Date(0) }, { where });

    expect(await readError(postCode(mailedCode))).toEqual(INVALID_CODE);
  });

  test('accepts a resent code after the attempt limit', async () => {
    await postWrongCodes(5);
    await session.http.post('/auth/resend-verification');

    const response = await postCode(await waitForCode(session.user.email, 2));

    expect(response.status).toBe(200);
  });

  test('accepts a retry after a lost response', async () => {
    await postCode(mailedCode);

    const response = await postCode(mailedCode);

    expect(response.status).toBe(200);
  });
});
