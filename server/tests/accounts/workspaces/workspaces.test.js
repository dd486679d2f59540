import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import {
  postLogin,
  postRefresh,
  postRegistration,
  readSession,
} from '../../helpers/sessionFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function postWorkspace({ http }, values = {}) {
  return http.post('/workspaces').send({ name: 'Second', currency: 'EUR', ...values });
}

test('creates a workspace with the four default stages', async () => {
  const { http } = await readSession(postWorkspace(admin));

  expect(await readData(http.get('/stages'))).toMatchObject([
    { name: 'Discovery', probability: 10 },
    { name: 'Demo', probability: 25 },
    { name: 'Proposal', probability: 50 },
    { name: 'Negotiation', probability: 75 },
  ]);
});

test.each([
  ['currency', 'ABC'],
  ['timeZone', 'Mars/Olympus'],
])('refuses a workspace whose %s is %s', async (field, value) => {
  const { body } = await postWorkspace(admin, { [field]: value });

  expect(body.error).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field }] });
});

test('updates the workspace details', async () => {
  const changes = { name: 'Acme Ltd', timeZone: 'Asia/Tokyo', postalAddress: '1 High Street' };

  await admin.http.patch(`/workspaces/${admin.workspace.id}`).send(changes).expect(200);

  expect(await admin.getData('/me')).toMatchObject({ workspace: changes });
});

test('refuses record requests from a user without a workspace', async () => {
  const { http } = await readSession(postRegistration());

  expect(await readError(http.get('/leads'))).toEqual({ status: 403, code: 'NOT_A_MEMBER' });
});

describe('workspace switching', () => {
  let session;
  let secondMembership;

  beforeEach(async () => {
    session = await readSession(postLogin(admin.user));
    secondMembership = await readSession(postWorkspace(session));
  });

  test('keeps a newly created workspace across a refresh', async () => {
    const { claims } = await readSession(postRefresh(session));

    expect(claims.workspaceId).toBe(secondMembership.workspace.id);
  });

  test('scopes each token to its own workspace', async () => {
    await createLeadFixture(admin);

    const { http } = await readSession(postRefresh(session, admin.workspace.id));

    expect(await readData(http.get('/leads'))).toHaveLength(1);
    expect(await readData(secondMembership.http.get('/leads'))).toEqual([]);
  });

  test('opens the last used workspace on the next sign-in', async () => {
    const { claims } = await readSession(postLogin(admin.user));

    expect(claims.workspaceId).toBe(secondMembership.workspace.id);
  });

  test('refuses a workspace of which the user is not a member', async () => {
    const otherAdmin = await createAdminClient();

    expect(await postRefresh(session, otherAdmin.workspace.id)).toHaveProperty('status', 404);
  });
});
