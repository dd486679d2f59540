import { expect, test } from 'vitest';
import { settings } from '../../src/config/settings.js';
import { consumeApiRequest } from '../../src/middleware/rateLimit.js';
import { createAdminClient, generateEmail } from '../support/accountFixtures.js';
import { createHttpClient } from '../support/apiClient.js';
import { readError } from '../support/responses.js';

const RATE_LIMITED = { status: 429, code: 'RATE_LIMITED' };

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

test('limits sign-in attempts for each client address', async () => {
  const http = createHttpClient();
  const credentials = { email: generateEmail(), password: 'wrong password' };
  const postLogin = (client) => client.post('/auth/login').send(credentials);

  await repeatRequest(settings.authRequestsPerMinute, () => postLogin(http));

  expect(await readError(postLogin(http))).toEqual(RATE_LIMITED);
  expect(await postLogin(createHttpClient())).toHaveProperty('status', 401);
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
