import { expect, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { consumeApiRequest } from '../../../src/middleware/rateLimit.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { repeatRequest } from '../../helpers/sessionFixtures.js';

const RATE_LIMITED = { status: 429, code: 'RATE_LIMITED' };

test('limits sign-in attempts for each client address', async () => {
  const http = createHttpClient();
  const credentials = { email: generateEmail(), password: 'wrong password' };
  const postAttempt = (client) => client.post('/auth/login').send(credentials);

  await repeatRequest(settings.authRequestsPerMinute, () => postAttempt(http));

  expect(await readError(postAttempt(http))).toEqual(RATE_LIMITED);
  expect(await postAttempt(createHttpClient())).toHaveProperty('status', 401);
});

test('refuses the sixth verification code, with Retry-After', async () => {
  const { http } = await createAdminClient();
  const postCodeRequest = () => http.post('/auth/resend-verification');
  await repeatRequest(5, postCodeRequest);

  const response = await postCodeRequest();

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('limits API requests for each user', async () => {
  const admin = await createAdminClient();

  await repeatRequest(settings.apiRequestsPerMinute, () => consumeApiRequest(admin.user.id));

  expect(await readError(admin.http.get('/leads'))).toEqual(RATE_LIMITED);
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
