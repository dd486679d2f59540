import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readError } from '../../helpers/responses.js';

const LAST_ADMIN = { status: 409, code: 'LAST_ADMIN' };
const NOT_A_MEMBER = { status: 403, code: 'NOT_A_MEMBER' };

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

function patchMember({ member }, changes) {
  return admin.http.patch(`/members/${member.id}`).send(changes);
}

function postLeave({ http, workspace }) {
  return http.post(`/workspaces/${workspace.id}/leave`);
}

test('applies a role change to the next request of an existing token', async () => {
  await patchMember(rep, { role: 'agent' });

  expect(await readError(rep.http.get('/leads'))).toEqual({ status: 403, code: 'FORBIDDEN' });
});

test('refuses the next request of a deactivated member', async () => {
  await patchMember(rep, { active: false });

  expect(await readError(rep.http.get('/leads'))).toEqual(NOT_A_MEMBER);
});

test('restores access on reactivation', async () => {
  await patchMember(rep, { active: false });

  await patchMember(rep, { active: true });

  expect(await rep.http.get('/leads')).toHaveProperty('status', 200);
});

test.each([{ role: 'manager' }, { active: false }])(
  'refuses %j for the last active admin',
  async (changes) => {
    await patchMember(rep, { role: 'admin', active: false });

    expect(await readError(patchMember(admin, changes))).toEqual(LAST_ADMIN);
  },
);

test('ends the membership of a member who leaves', async () => {
  await postLeave(rep);

  expect(await rep.getData('/me')).toMatchObject({ workspace: null, workspaces: [] });
  expect(await readError(rep.http.get('/leads'))).toEqual(NOT_A_MEMBER);
});

test('refuses one of two admins who leave concurrently', async () => {
  const secondAdmin = await addMemberClient(admin, 'admin');

  const outcomes = await Promise.all([admin, secondAdmin].map(postLeave).map(readError));

  expect(outcomes).toEqual(expect.arrayContaining([{ status: 200 }, LAST_ADMIN]));
});
