import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { PublicCode } from '../../../src/models/PublicCode.js';
import { PASSWORD_LIMITS } from '../../../src/services/accounts/auth/passwords.js';
import { PUBLIC_CODE_LIMITS } from '../../../src/services/accounts/auth/publicCodes.js';
import { createAdminClient, FIXTURE_PASSWORD } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import {
  getWrongCode,
  postLogin,
  postPasswordReset,
  repeatRequest,
  requestResetCodes,
} from '../../helpers/sessionFixtures.js';

let admin;
let user;

beforeEach(async () => {
  admin = await createAdminClient();
  user = admin.user;
});

describe('sign-in', () => {
  function postLoginFrom(http, values) {
    return http
      .post('/auth/login')
      .send({ email: user.email, password: FIXTURE_PASSWORD, ...values });
  }

  function buildDevice() {
    return { id: randomUUID(), name: 'iPhone' };
  }

  /** Each request names another device, which must not give it another limit. */
  function postWrongPasswords(http, requestCount = PASSWORD_LIMITS.clientLimit) {
    return repeatRequest(requestCount, () =>
      postLoginFrom(http, { password: 'wrong password', device: buildDevice() }),
    );
  }

  test('limits only the networks that sent wrong passwords', async () => {
    const strangers = [createHttpClient(), createHttpClient()];

    for (const http of strangers) {
      await postWrongPasswords(http, PASSWORD_LIMITS.sharedLimit / strangers.length);
    }

    expect(await postLoginFrom(strangers[0])).toHaveProperty('status', 429);
    expect(await postLogin(user)).toHaveProperty('status', 200);
  });

  test('limits only unknown clients after wrong passwords from many networks', async () => {
    const knownNetwork = createHttpClient();
    const device = buildDevice();
    await readData(postLoginFrom(knownNetwork, { device }));
    const passwords = { currentPassword: FIXTURE_PASSWORD, newPassword: FIXTURE_PASSWORD };

    await repeatRequest(PASSWORD_LIMITS.sharedLimit, () => postLogin(user, 'wrong password'));

    expect({
      unknownClient: await postLoginFrom(createHttpClient(), { device: buildDevice() }),
      knownNetwork: await postLoginFrom(knownNetwork),
      knownDevice: await postLoginFrom(createHttpClient(), { device }),
      openSession: await admin.http.post('/auth/change-password').send(passwords),
    }).toMatchObject({
      unknownClient: { status: 429 },
      knownNetwork: { status: 200 },
      knownDevice: { status: 200 },
      openSession: { status: 200 },
    });
  });

  test('does not count a correct password', async () => {
    const http = createHttpClient();
    await postWrongPasswords(http, PASSWORD_LIMITS.clientLimit - 1);

    await postLoginFrom(http);

    expect(await postLoginFrom(http)).toHaveProperty('status', 200);
  });

  test("ends a client's limit on its password reset", async () => {
    const http = createHttpClient();
    await postWrongPasswords(http);
    const { code } = await requestResetCodes(user, http);

    await readData(postPasswordReset(user, { code }, http));

    expect(await postLoginFrom(http)).toHaveProperty('status', 200);
  });
});

describe('password reset', () => {
  let code;
  let longCode;

  beforeEach(async () => {
    ({ code, longCode } = await requestResetCodes(user));
  });

  test("mails the same code after a stranger's requests", async () => {
    const stranger = createHttpClient();

    await repeatRequest(20, () =>
      stranger.post('/auth/forgot-password').send({ email: user.email }),
    );

    expect(await requestResetCodes(user)).toEqual({ code, longCode });
    expect(await postPasswordReset(user, { code })).toHaveProperty('status', 200);
  });

  test('limits only the network that sent wrong codes', async () => {
    const stranger = createHttpClient();

    await repeatRequest(PUBLIC_CODE_LIMITS.sharedLimit, () =>
      postPasswordReset(user, { code: getWrongCode(code) }, stranger),
    );

    expect(await postPasswordReset(user, { code }, stranger)).toHaveProperty('status', 429);
    expect(await postPasswordReset(user, { code })).toHaveProperty('status', 200);
  });

  test('accepts only the long code after wrong codes from many networks', async () => {
    await repeatRequest(PUBLIC_CODE_LIMITS.sharedLimit, () =>
      postPasswordReset(user, { code: getWrongCode(code) }),
    );

    expect(await postPasswordReset(user, { code })).toHaveProperty('status', 429);
    expect(await postPasswordReset(user, { code: longCode })).toHaveProperty('status', 200);
  });

  test('refuses a long code that only starts with the short one', async () => {
    const response = await postPasswordReset(user, { code: code.padEnd(longCode.length, '0') });

    expect(response.status).toBe(400);
  });

  test('refuses an expired code', async () => {
    await PublicCode.update({ expiresAt: new Date(0) }, { where: { userId: user.id } });

    expect(await postPasswordReset(user, { code })).toHaveProperty('status', 400);
  });

  test('replaces a code that is about to expire', async () => {
    const expiresAt = new Date(Date.now() + 60_000);
    await PublicCode.update({ expiresAt }, { where: { userId: user.id } });

    expect(await requestResetCodes(user)).not.toHaveProperty('longCode', longCode);
  });
});
