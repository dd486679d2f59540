import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { HistoryEntry } from '../../../src/models/HistoryEntry.js';
import { RefreshToken } from '../../../src/models/RefreshToken.js';
import { createAdminClient, FIXTURE_PASSWORD } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { postLogin, postRefresh, readSession } from '../../helpers/sessionFixtures.js';

let admin;
let phone;
let tablet;

function logInDevice(name) {
  const credentials = { email: admin.user.email, password: FIXTURE_PASSWORD };
  const device = { id: randomUUID(), name };
  return readSession(
    createHttpClient()
      .post('/auth/login')
      .send({ ...credentials, device }),
  );
}

async function listOtherDeviceNames() {
  const sessions = await admin.getData('/me/sessions');
  return sessions.filter(({ isCurrent }) => !isCurrent).map(({ deviceName }) => deviceName);
}

beforeEach(async () => {
  admin = await createAdminClient();
  phone = await logInDevice('iPhone');
  tablet = await logInDevice('iPad');
});

test('lists the device that refreshed last first', async () => {
  await readData(postRefresh(phone));

  expect(await listOtherDeviceNames()).toEqual(['iPhone', 'iPad']);
});

test('omits a session whose refresh token expired', async () => {
  await RefreshToken.update({ expiresAt: new Date(0) }, { where: { sessionId: phone.claims.sid } });

  expect(await listOtherDeviceNames()).toEqual(['iPad']);
});

test('signs one device out', async () => {
  await readData(admin.http.delete(`/me/sessions/${phone.claims.sid}`));

  expect(await phone.http.get('/leads')).toHaveProperty('status', 401);
  expect(await postRefresh(phone)).toHaveProperty('status', 401);
  expect(await tablet.http.get('/leads')).toHaveProperty('status', 200);
});

test('signs all other devices out', async () => {
  await readData(admin.http.post('/auth/logout-others'));

  expect(await listOtherDeviceNames()).toEqual([]);
});

test('logs each sign-in and each wrong password', async () => {
  await postLogin(admin.user, 'wrong password');

  const entries = await HistoryEntry.findAll({
    where: { workspaceId: admin.workspace.id, op: ['sign_in', 'sign_in_failed'] },
    order: ['editedAt'],
    raw: true,
  });
  expect(entries).toMatchObject([
    { op: 'sign_in', newValues: { device: 'iPhone' } },
    { op: 'sign_in', newValues: { device: 'iPad' } },
    { op: 'sign_in_failed' },
  ]);
});
