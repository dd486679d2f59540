import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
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

  const sql = 'SELECT * FROM idempotency_keys WHERE key = $key';
  const [row] = await queryWorkspace(admin, sql, { key });

  expect(JSON.stringify(row)).not.toContain(body.data.accessToken);
});
