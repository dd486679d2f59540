import { beforeEach, expect, test } from 'vitest';
import { Invitation } from '../../../src/models/Invitation.js';
import { User } from '../../../src/models/User.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { readSession } from '../../helpers/sessionFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

const INVITATION_UNAVAILABLE = { status: 404, code: 'INVITATION_UNAVAILABLE' };

let admin;
let invitee;
let invitation;

function postInvitation({ user }, role) {
  return admin.http.post('/invitations').send({ email: user.email.toUpperCase(), role });
}

function postAcceptance(client, { id } = invitation) {
  return client.http.post(`/invitations/${id}/accept`);
}

function expireInvitation() {
  return Invitation.update({ expiresAt: new Date(0) }, { where: { id: invitation.id } });
}

function setMemberActive({ member }, active) {
  return readData(admin.http.patch(`/members/${member.id}`).send({ active }));
}

beforeEach(async () => {
  admin = await createAdminClient({ name: 'Northfield' });
  invitee = await createAdminClient();
  invitation = await readData(postInvitation(invitee, 'rep'));
});

test('mails the invitation', async () => {
  await expect
    .poll(() => mailRecorder.listMails(invitee.user.email))
    .toMatchObject([{ subject: 'Join Northfield on Tercet' }]);
});

test('lists the invitation in the invitee’s profile', async () => {
  const { invitations } = await invitee.getData('/me');

  expect(invitations).toMatchObject([{ id: invitation.id, workspaceName: 'Northfield' }]);
});

test('returns a token for the workspace and role on acceptance', async () => {
  const { claims } = await readSession(postAcceptance(invitee));

  expect(claims).toMatchObject({ workspaceId: admin.workspace.id, role: 'rep' });
});

test('withholds the invitation from an unverified address', async () => {
  await User.update({ emailVerified: false }, { where: { id: invitee.user.id } });

  expect(await invitee.getData('/me')).toHaveProperty('invitations', []);
  expect(await readError(postAcceptance(invitee))).toHaveProperty('code', 'EMAIL_NOT_VERIFIED');
});

test('refuses acceptance by a user with another address', async () => {
  const otherUser = await createAdminClient();

  expect(await readError(postAcceptance(otherUser))).toEqual(INVITATION_UNAVAILABLE);
});

test.each([
  ['expired', expireInvitation],
  ['revoked', () => admin.http.delete(`/invitations/${invitation.id}`)],
  ['already accepted', () => postAcceptance(invitee)],
])('refuses an invitation that is %s', async (_state, invalidateInvitation) => {
  await invalidateInvitation();

  expect(await readError(postAcceptance(invitee))).toEqual(INVITATION_UNAVAILABLE);
});

test('renews and mails an expired invitation on resend', async () => {
  await expireInvitation();

  await admin.http.post(`/invitations/${invitation.id}/resend`);

  await expect.poll(() => mailRecorder.listMails(invitee.user.email)).toHaveLength(2);
  expect(await postAcceptance(invitee)).toHaveProperty('status', 200);
});

test('replaces the role when an address is invited again', async () => {
  await postInvitation(invitee, 'manager');

  expect(await admin.getData('/invitations')).toMatchObject([{ role: 'manager' }]);
});

test('refuses to invite an active member', async () => {
  const error = await readError(postInvitation(admin, 'rep'));

  expect(error).toEqual({ status: 409, code: 'ALREADY_MEMBER' });
});

test('reuses the member row of a former member', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await setMemberActive(rep, false);
  const repInvitation = await readData(postInvitation(rep, 'manager'));

  const { member } = await readData(postAcceptance(rep, repInvitation));

  expect(member).toMatchObject({ id: rep.member.id, role: 'manager', active: true });
});

test('revokes the invitation of a member who is reactivated directly', async () => {
  const rep = await addMemberClient(admin, 'rep');
  await setMemberActive(rep, false);
  const repInvitation = await readData(postInvitation(rep, 'admin'));

  await setMemberActive(rep, true);

  expect(await readError(postAcceptance(rep, repInvitation))).toEqual(INVITATION_UNAVAILABLE);
});

test('removes a declined invitation', async () => {
  await readData(invitee.http.post(`/invitations/${invitation.id}/decline`));

  expect(await admin.getData('/invitations')).toEqual([]);
  expect(await readError(postAcceptance(invitee))).toEqual(INVITATION_UNAVAILABLE);
});

test('notifies the admin of a declined invitation', async () => {
  await readData(invitee.http.post(`/invitations/${invitation.id}/decline`));

  expect(await admin.getData('/notifications')).toMatchObject([
    { kind: 'invitation_declined', title: invitee.user.displayName },
  ]);
});
