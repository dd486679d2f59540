import { beforeEach, describe, expect, test } from 'vitest';
import { Member } from '../../../src/models/Member.js';
import {
  addMemberClient,
  createAdminClient,
  FIXTURE_PASSWORD,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { postLogin, postRegistration } from '../../helpers/sessionFixtures.js';
import { pullChanges } from '../../helpers/syncFixtures.js';

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Ravi');
});

function createOwnWorkspace(client) {
  return readData(client.http.post('/workspaces').send({ name: 'Solo', currency: 'EUR' }));
}

test('lists the roles of permissions that the member lacks', async () => {
  const { rolesByPermission } = await readData(rep.http.get('/me'));

  expect(rolesByPermission).toMatchObject({
    'leads.readAll': ['admin', 'manager', 'marketer'],
    'tickets.edit': ['admin', 'agent'],
  });
});

describe('profile update', () => {
  test('renames the user and the member in every workspace', async () => {
    await createOwnWorkspace(rep);

    const user = await readData(rep.http.patch('/me').send({ displayName: ' Ravi Shah ' }));

    expect(user.displayName).toBe('Ravi Shah');
    expect(await Member.count({ where: { userId: user.id, displayName: 'Ravi Shah' } })).toBe(2);
  });

  test('puts the new name in teammates’ change feed', async () => {
    const { syncedAt } = await pullChanges(admin, 'members');

    await rep.http.patch('/me').send({ displayName: 'Ravi Shah' });

    const { records } = await pullChanges(admin, 'members', syncedAt);
    expect(records).toMatchObject([{ id: rep.member.id, displayName: 'Ravi Shah' }]);
  });

  test('stores the muted notification kinds', async () => {
    await rep.http.patch('/me').send({ mutedNotificationKinds: ['lead_assigned'] });

    const { user } = await rep.getData('/me');
    expect(user).toMatchObject({ displayName: 'Ravi', mutedNotificationKinds: ['lead_assigned'] });
  });

  test('accepts an empty update', async () => {
    expect(await rep.http.patch('/me').send({})).toHaveProperty('status', 200);
  });

  test.each([{ displayName: ' ' }, { mutedNotificationKinds: ['a b'] }, { emailVerified: true }])(
    'refuses %j',
    async (changes) => {
      expect(await rep.http.patch('/me').send(changes)).toHaveProperty('status', 400);
    },
  );
});

describe('account deletion', () => {
  function postDeletion(client, password = FIXTURE_PASSWORD) {
    return client.http.post('/me/delete').send({ password });
  }

  test('ends the session and refuses a later sign-in', async () => {
    await postDeletion(rep);

    expect(await rep.http.get('/me')).toHaveProperty('status', 401);
    expect(await postLogin(rep.user)).toHaveProperty('status', 401);
  });

  test('releases the email address for a new registration', async () => {
    await postDeletion(rep);

    expect(await postRegistration({ email: rep.user.email })).toHaveProperty('status', 201);
  });

  test('keeps the user’s leads, owned by an inactive member without an email address', async () => {
    const lead = await createLeadFixture(rep);

    await postDeletion(rep);

    const { ownerId } = await admin.getData(`/leads/${lead.id}`);
    expect(await admin.getData(`/members/${ownerId}`)).toMatchObject({
      displayName: 'Ravi',
      email: '',
      userId: null,
      active: false,
    });
  });

  test('prevents reactivation of the member', async () => {
    await postDeletion(rep);

    const request = admin.http.patch(`/members/${rep.member.id}`).send({ active: true });

    expect(await readError(request)).toEqual({ status: 409, code: 'ACCOUNT_DELETED' });
  });

  test('refuses a wrong password', async () => {
    const error = await readError(postDeletion(rep, 'wrong password'));

    expect(error).toEqual({ status: 400, code: 'INCORRECT_PASSWORD' });
  });

  test('refuses a last admin before it changes any membership', async () => {
    const { workspace } = await createOwnWorkspace(rep);

    const { body } = await postDeletion(rep);

    expect(body.error).toMatchObject({
      code: 'LAST_ADMIN',
      details: [{ message: 'Solo', recordId: workspace.id }],
    });
    expect(await admin.getData(`/members/${rep.member.id}`)).toHaveProperty('active', true);
  });

  test('accepts the last admin of a deleted workspace', async () => {
    const { id, name } = admin.workspace;
    await admin.http.post(`/workspaces/${id}/delete`).send({ name });

    expect(await postDeletion(admin)).toHaveProperty('status', 200);
  });
});
