import jwt from 'jsonwebtoken';
import { beforeEach, describe, expect, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { RefreshToken } from '../../../src/models/RefreshToken.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { postLogin, postRefresh, readSession } from '../../helpers/sessionFixtures.js';

const SESSION_EXPIRED = { status: 401, code: 'SESSION_EXPIRED' };
const UNAUTHENTICATED = { status: 401, code: 'UNAUTHENTICATED' };

let admin;
let session;

beforeEach(async () => {
  admin = await createAdminClient();
  session = await readSession(postLogin(admin.user));
});

describe('sign-in', () => {
  test('issues a 15-minute token for the user, workspace and role', () => {
    expect(session.claims).toMatchObject({
      sub: admin.user.id,
      workspaceId: admin.workspace.id,
      role: 'admin',
      exp: session.claims.iat + 15 * 60,
    });
  });

  test('answers a wrong password and an unknown address identically', async () => {
    const wrongPasswordResponse = await postLogin(admin.user, 'wrong password');
    const unknownAddressResponse = await postLogin({ email: generateEmail() });

    expect(wrongPasswordResponse.body.error.code).toBe('INVALID_CREDENTIALS');
    expect(unknownAddressResponse.body).toEqual(wrongPasswordResponse.body);
  });

  test.each([
    ['has expired', { exp: 1 }, settings.jwtSecret],
    ['has a wrong signature', {}, 'c'.repeat(64)],
  ])('refuses an access token that %s', async (_description, claims, secret) => {
    const accessToken = jwt.sign({ ...session.claims, ...claims }, Buffer.from(secret, 'hex'));

    expect(await readError(createHttpClient(accessToken).get('/leads'))).toEqual(UNAUTHENTICATED);
  });
});

describe('refresh', () => {
  test('accepts the same token again after a lost response', async () => {
    await postRefresh(session);

    const { http } = await readSession(postRefresh(session));

    expect(await http.get('/leads')).toHaveProperty('status', 200);
  });

  test('revokes a token once its successor is used', async () => {
    await postRefresh(await readSession(postRefresh(session)));

    expect(await readError(postRefresh(session))).toEqual(SESSION_EXPIRED);
  });

  test('revokes the token of a lost response once the retry’s token is used', async () => {
    const lostSession = await readSession(postRefresh(session));
    await postRefresh(await readSession(postRefresh(session)));

    expect(await readError(postRefresh(lostSession))).toEqual(SESSION_EXPIRED);
  });

  test('refuses an expired token', async () => {
    const where = { sessionId: session.claims.sid };
    await RefreshToken.update({ expiresAt: new Date(0) }, { where });

    expect(await readError(postRefresh(session))).toEqual(SESSION_EXPIRED);
  });
});

describe('sign-out', () => {
  function postLogout({ refreshToken }) {
    return createHttpClient().post('/auth/logout').send({ refreshToken });
  }

  test('revokes both tokens', async () => {
    await postLogout(session);

    expect(await readError(session.http.get('/leads'))).toEqual(UNAUTHENTICATED);
    expect(await readError(postRefresh(session))).toEqual(SESSION_EXPIRED);
  });

  test('keeps the user’s other session', async () => {
    await postLogout(session);

    expect(await admin.http.get('/leads')).toHaveProperty('status', 200);
  });

  test('ends every session when the user signs out everywhere', async () => {
    await admin.http.post('/auth/logout-all');

    expect(await readError(admin.http.get('/me'))).toEqual(UNAUTHENTICATED);
    expect(await readError(postRefresh(session))).toEqual(SESSION_EXPIRED);
  });
});
