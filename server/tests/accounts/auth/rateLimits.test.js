import { expect, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { consumeApiRequest } from '../../../src/middleware/rateLimit.js';
import { MAX_FAILED_ATTEMPTS_PER_HOUR } from '../../../src/services/accounts/auth/passwords.js';
import {
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { postLogin, waitForCode } from '../../helpers/sessionFixtures.js';

const RATE_LIMITED = { status: 429, code: 'RATE_LIMITED' };

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

test('limits sign-in attempts for each client address', async () => {
  const http = createHttpClient();
  const credentials = { email: generateEmail(), password: 'wrong password' };
  const postAttempt = (client) => client.post('/auth/login').send(credentials);

  await repeatRequest(settings.authRequestsPerMinute, () => postAttempt(http));

  expect(await readError(postAttempt(http))).toEqual(RATE_LIMITED);
  expect(await postAttempt(createHttpClient())).toHaveProperty('status', 401);
});

test('refuses the sixth code for one email address, with Retry-After', async () => {
  const email = generateEmail();
  const postResetRequest = () => createHttpClient().post('/auth/forgot-password').send({ email });
  await repeatRequest(5, postResetRequest);

  const response = await postResetRequest();

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('limits API requests for each user', async () => {
  const admin = await createAdminClient();

  await repeatRequest(settings.apiRequestsPerMinute, () => consumeApiRequest(admin.user.id));

  expect(await readError(admin.http.get('/leads'))).toEqual(RATE_LIMITED);
});

async function createLockedOutUser() {
  const { user } = await createAdminClient();
  await repeatRequest(MAX_FAILED_ATTEMPTS_PER_HOUR, () => postLogin(user, 'wrong password'));
  return user;
}

test('refuses the correct password after too many wrong ones', async () => {
  expect(await readError(postLogin(await createLockedOutUser()))).toEqual(RATE_LIMITED);
});

test('ends a lockout on a password reset', async () => {
  const user = await createLockedOutUser();
  const { email } = user;

  await createHttpClient().post('/auth/forgot-password').send({ email });
  await createHttpClient()
    .post('/auth/reset-password')
    .send({ email, code: await waitForCode(email), password: FIXTURE_PASSWORD });

  expect(await postLogin(user)).toHaveProperty('status', 200);
});

test('lets one client address refresh more often than it may sign in', async () => {
  const http = createHttpClient();
  const postRefresh = () => http.post('/auth/refresh').send({ refreshToken: 'unknown' });

  await repeatRequest(settings.authRequestsPerMinute, postRefresh);

  expect(await readError(postRefresh())).toEqual({ status: 401, code: 'SESSION_EXPIRED' });
});

test.each([
  ['192.0.2.1', '198.51.100.7, 192.0.2.1', 429],
  ['192.0.2.2', '192.0.2.2, 198.51.100.7', 404],
  ['192.0.2.3', '::ffff:192.0.2.3', 429],
  ['3fff:0:0:1::1', '3fff:0:0:1::2', 429],
  ['3fff:0:0:2::1', '3fff:0:0:3::1', 404],
])('after %s reaches a limit, X-Forwarded-For "%s" gets %i', async (address, header, status) => {
  const postForm = (value) =>
    createHttpClient().post('/public/forms/unknown').set('X-Forwarded-For', value).send({});

  await repeatRequest(settings.publicRequestsPerMinute, () => postForm(address));

  expect(await postForm(header)).toHaveProperty('status', status);
});
