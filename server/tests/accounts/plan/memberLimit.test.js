import { beforeEach, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { overrideSettings } from '../../helpers/settingsOverrides.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function setMemberLimit(members) {
  overrideSettings({ planLimits: { free: { members }, team: {}, business: {} } });
}

function postInvitation(email = generateEmail()) {
  return admin.http.post('/invitations').send({ email, role: 'rep' });
}

function patchMember({ member }, changes) {
  return admin.http.patch(`/members/${member.id}`).send(changes);
}

test('without PLAN_LIMITS, members and campaign mail are unlimited and nothing is offered', async () => {
  expect(await admin.getData('/plan')).toMatchObject({
    limits: { memberCount: null, campaignMailCount: null },
    offers: [],
  });
});

test('an open invitation counts towards the limit', async () => {
  setMemberLimit(2);

  const responses = await Promise.all([postInvitation(), postInvitation()]);

  expect(responses.flatMap(({ body }) => body.error ?? [])).toMatchObject([
    { code: 'MEMBER_LIMIT_REACHED', details: [{ limit: 2 }] },
  ]);
});

test('an invitation can be resent at the limit', async () => {
  setMemberLimit(2);
  const { id } = await readData(postInvitation());

  expect((await admin.http.post(`/invitations/${id}/resend`)).ok).toBe(true);
});

test.each([
  [2, undefined],
  [1, 'MEMBER_LIMIT_REACHED'],
])('with a limit of %s, a second member who accepts gets error %s', async (limit, expectedCode) => {
  const invitee = await createAdminClient();
  const { id } = await readData(postInvitation(invitee.user.email));
  setMemberLimit(limit);

  const { body } = await invitee.http.post(`/invitations/${id}/accept`);

  expect(body.error?.code).toBe(expectedCode);
});

test('a member cannot be reactivated past the limit', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await readData(patchMember(rep, { active: false }));
  setMemberLimit(1);

  const { body } = await patchMember(rep, { active: true });

  expect(body.error.code).toBe('MEMBER_LIMIT_REACHED');
});

test('the members of a workspace that is over the limit keep working', async () => {
  const rep = await addMemberClient(admin, 'rep');
  setMemberLimit(1);

  await readData(patchMember(rep, { role: 'manager' }));

  expect(await rep.submitCreate('leads', { lastName: 'Raman' })).toHaveProperty(
    'status',
    'applied',
  );
});
