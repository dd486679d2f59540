import { beforeEach, describe, expect, test } from 'vitest';
import {
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { getWrongCode, postLogin, waitForCode } from '../../helpers/sessionFixtures.js';

const NEW_PASSWORD = 'a new password';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('password reset', () => {
  const INVALID_CODE = { status: 400, code: 'INVALID_CODE' };

  let mailedCode;

  function postResetRequest(email) {
    return createHttpClient().post('/auth/forgot-password').send({ email });
  }

  function postReset(values = {}) {
    return createHttpClient()
      .post('/auth/reset-password')
      .send({ email: admin.user.email, code: mailedCode, password: NEW_PASSWORD, ...values });
  }

  beforeEach(async () => {
    await postResetRequest(admin.user.email);
    mailedCode = await waitForCode(admin.user.email);
  });

  test('replaces the password', async () => {
    await postReset();

    expect(await postLogin(admin.user, NEW_PASSWORD)).toHaveProperty('status', 200);
    expect(await postLogin(admin.user, FIXTURE_PASSWORD)).toHaveProperty('status', 401);
  });

  test('refuses a code that was requested before a password change', async () => {
    await admin.http
      .post('/auth/change-password')
      .send({ currentPassword: FIXTURE_PASSWORD, newPassword: 'a changed password' });

    expect(await readError(postReset())).toEqual(INVALID_CODE);
  });

  test('ends earlier sessions', async () => {
    await postReset();

    expect(await admin.http.get('/me')).toHaveProperty('status', 401);
  });

  test('refuses a wrong code', async () => {
    expect(await readError(postReset({ code: getWrongCode(mailedCode) }))).toEqual(INVALID_CODE);
  });

  test('accepts a code once among concurrent requests', async () => {
    const responses = await Promise.all([postReset(), postReset(), postReset()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('does not reveal that an address is unknown', async () => {
    const email = generateEmail();

    expect(await postResetRequest(email)).toHaveProperty('status', 200);
    expect(await readError(postReset({ email }))).toEqual(INVALID_CODE);
  });
});

describe('password change', () => {
  function postChange(currentPassword) {
    return admin.http
      .post('/auth/change-password')
      .send({ currentPassword, newPassword: NEW_PASSWORD });
  }

  test('replaces the password', async () => {
    await postChange(FIXTURE_PASSWORD);

    expect(await postLogin(admin.user, NEW_PASSWORD)).toHaveProperty('status', 200);
    expect(await postLogin(admin.user, FIXTURE_PASSWORD)).toHaveProperty('status', 401);
  });

  test('ends only the other sessions', async () => {
    const { body } = await postLogin(admin.user);

    await postChange(FIXTURE_PASSWORD);

    expect(await createHttpClient(body.data.accessToken).get('/me')).toHaveProperty('status', 401);
    expect(await admin.http.get('/me')).toHaveProperty('status', 200);
  });

  test('refuses a wrong current password', async () => {
    const error = await readError(postChange('wrong password'));

    expect(error).toEqual({ status: 400, code: 'INCORRECT_PASSWORD' });
  });
});
