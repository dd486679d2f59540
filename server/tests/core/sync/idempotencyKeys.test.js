import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createAdminClient,
  FIXTURE_PASSWORD,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { postRegistration, waitForCode } from '../../helpers/sessionFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';

let admin;
let key;

beforeEach(async () => {
  admin = await createAdminClient();
  key = randomUUID();
});

function postWorkspace(values, client = admin) {
  return client.http
    .post('/workspaces')
    .set('Idempotency-Key', key)
    .send({ name: 'Fjord Cycles', currency: 'EUR', ...values });
}

function postKeyedRegistration(values) {
  return postRegistration(values).set('Idempotency-Key', key);
}

function postAttachment(text) {
  return admin.http
    .post('/attachments')
    .set('Idempotency-Key', key)
    .attach('file', Buffer.from(text), 'quote.txt');
}

async function readStoredRowText() {
  const sql = 'SELECT * FROM idempotency_keys WHERE key = $key';
  const [row] = await queryWorkspace(admin, sql, { key });
  return JSON.stringify(row);
}

async function countNewWorkspaces(client = admin) {
  const { workspaces } = await client.getData('/me');
  return workspaces.filter(({ name }) => name === 'Fjord Cycles').length;
}

test('answers a repeated request with the first response', async () => {
  const { body } = await postWorkspace();

  await postWorkspace().expect(201, body);

  expect(await countNewWorkspaces()).toBe(1);
});

test('handles concurrent requests with one key once', async () => {
  await Promise.all([postWorkspace(), postWorkspace(), postWorkspace()]);

  expect(await countNewWorkspaces()).toBe(1);
});

test('covers a route that needs a membership', async () => {
  const invitation = { email: `${key}@example.com`, role: 'rep' };
  const { body } = await admin.http.post('/invitations').send(invitation);
  const revokeInvitation = () =>
    admin.http.delete(`/invitations/${body.data.id}`).set('Idempotency-Key', key);
  await revokeInvitation();

  expect(await revokeInvitation()).toHaveProperty('status', 200);
});

test('refuses the key with another body', async () => {
  await postWorkspace();

  const { body } = await postWorkspace({ currency: 'USD' }).expect(409);

  expect(body.error.code).toBe('IDEMPOTENCY_KEY_REUSED');
});

test('releases the key of a request that failed', async () => {
  await postWorkspace({ timeZone: 'Nowhere/Town' }).expect(400);

  expect(await postWorkspace()).toHaveProperty('status', 201);
});

test('keeps the keys of two users apart', async () => {
  const otherAdmin = await createAdminClient();
  await postWorkspace();

  await postWorkspace({}, otherAdmin);

  expect(await countNewWorkspaces(otherAdmin)).toBe(1);
});

test('stores no readable token', async () => {
  const { body } = await postWorkspace();

  expect(await readStoredRowText()).not.toContain(body.data.accessToken);
});

test('stores neither the password nor the refresh token of a registration', async () => {
  const { body } = await postKeyedRegistration();

  const rowText = await readStoredRowText();

  expect(rowText).not.toContain(FIXTURE_PASSWORD);
  expect(rowText).not.toContain(body.data.refreshToken);
});

test('does not handle a request again whose process stopped after the commit', async () => {
  await postWorkspace();
  await queryWorkspace(
    admin,
    `UPDATE idempotency_keys SET response_status = NULL, encrypted_response = NULL,
       created_at = now() - interval '1 hour' WHERE key = $key`,
    { key },
  );

  const { body } = await postWorkspace().expect(409);

  expect(body.error.code).toBe('REQUEST_INTERRUPTED');
  expect(await countNewWorkspaces()).toBe(1);
});

test('answers a repeated registration with its session', async () => {
  const email = generateEmail();
  const { body } = await postKeyedRegistration({ email });

  expect(await postKeyedRegistration({ email })).toMatchObject({ status: 201, body });
});

test('gives the session of a registration to no one with another password', async () => {
  const email = generateEmail();
  await postKeyedRegistration({ email });

  const { body } = await postKeyedRegistration({ email, password: randomUUID() });

  expect(body.error.code).toBe('EMAIL_TAKEN');
});

test('answers a repeated password reset, whose code is used up, with its session', async () => {
  const { email } = admin.user;
  await createHttpClient().post('/auth/forgot-password').send({ email });
  const values = { email, code: await waitForCode(email), password: randomUUID() };
  const postReset = () =>
    createHttpClient().post('/auth/reset-password').set('Idempotency-Key', key).send(values);
  const { body } = await postReset();

  expect(await postReset()).toMatchObject({ status: 200, body });
});

test('stores a repeated upload once', async () => {
  const { body } = await postAttachment('First draft');

  expect(await postAttachment('First draft')).toMatchObject({ status: 200, body });
});

test('refuses the key with another file', async () => {
  await postAttachment('First draft');

  const { body } = await postAttachment('Final draft');

  expect(body.error.code).toBe('IDEMPOTENCY_KEY_REUSED');
});
