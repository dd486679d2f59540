import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const OPEN_LEADS = {
  entity: 'leads',
  recordCount: 20_000,
  assignableRoles: ['admin', 'manager', 'rep'],
};

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

function saveMember(values) {
  const member = workspace.saveRecord('members', {
    userId: randomUUID(),
    displayName: 'Ravi Shah',
    email: 'ravi@example.com',
    role: 'rep',
    active: true,
    ...values,
  });
  workspace.server.setResponse(`PATCH /members/${member.id}`, member);
  workspace.server.setResponse(`GET /members/${member.id}/open-records`, [OPEN_LEADS]);
  return member;
}

function saveExpiredInvitation() {
  return workspace.saveRecord('invitations', {
    email: 'tess@example.com',
    role: 'agent',
    invitedByName: 'Ada Lovell',
    expiresAt: '2020-01-01T00:00:00.000Z',
  });
}

test('offers reassignment when the new role cannot own the open records', async () => {
  saveMember();
  await renderScreen(workspace, 'Members');
  await pressButton(/Ravi Shah/);
  await pressButton('Change role');

  await chooseOption(/Support agent/);

  expect(await screen.findByText('Still with Ravi Shah')).toBeOnTheScreen();
  expect(screen.getByText('20,000')).toBeOnTheScreen();
});

test('lists only other active members with an assignable role as targets', async () => {
  const { id } = saveMember();
  saveMember({ displayName: 'Noor Haddad', role: 'agent' });
  saveMember({ displayName: 'Omar Aziz', active: false });
  await renderScreen(workspace, 'ReassignRecords', { id });

  await pressButton('New owner');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getAllByRole('radio', { name: /Nobody|Ada Lovell/ })).toHaveLength(2);
});

describe('a submitted reassignment', () => {
  let setStatus;

  beforeEach(async () => {
    const { id } = saveMember();
    setStatus = (status) => workspace.server.setResponse(`GET /members/${id}/reassignment`, status);
    setStatus({ isRunning: true, openRecordCounts: [OPEN_LEADS] });
    workspace.server.setResponse(`POST /members/${id}/reassign`, [OPEN_LEADS]);
    await renderScreen(workspace, 'ReassignRecords', { id });
    await pressButton('New owner');
    await chooseOption(/Ada Lovell/);
    await pressButton('Reassign');
  });

  test('shows how many records have moved', async () => {
    setStatus({ isRunning: true, openRecordCounts: [{ ...OPEN_LEADS, recordCount: 15_000 }] });

    expect(await screen.findByText('5,000 of 20,000 moved')).toBeOnTheScreen();
  });

  test('closes with a warning when the job ends and records remain', async () => {
    setStatus({ isRunning: false, openRecordCounts: [{ ...OPEN_LEADS, recordCount: 3 }] });

    await screen.findByText('Finished, but Ravi Shah still has 3 open records');
    expect(screen.queryByText('Reassigning…')).toBeNull();
  });

  test('closes with a confirmation when the job ends and no record remains', async () => {
    setStatus({ isRunning: false, openRecordCounts: [] });

    await screen.findByText('Ravi Shah’s open records were reassigned');
    expect(screen.queryByText('Reassigning…')).toBeNull();
  });
});

test('names the active API keys that work for a member before the deactivation', async () => {
  const values = { role: 'rep', ownerId: saveMember().id };
  workspace.saveRecord('api-keys', { ...values, name: 'Dialer', revokedAt: null });
  workspace.saveRecord('api-keys', { ...values, name: 'Old', revokedAt: new Date().toISOString() });
  await renderScreen(workspace, 'Members');
  await pressButton(/Ravi Shah/);

  await pressButton('Deactivate');

  expect(await screen.findByText('API key: Dialer')).toBeOnTheScreen();
});

test('reactivates a deactivated member', async () => {
  const { id } = saveMember({ active: false });
  await renderScreen(workspace, 'Members', { tabKey: 'deactivated' });
  await pressButton(/Ravi Shah/);

  await pressButton('Reactivate');

  await screen.findByText('Ravi Shah is active again');
  expect(workspace.server.listRequests(`PATCH /members/${id}`)).toMatchObject([
    { body: { active: true } },
  ]);
});

test('offers no deactivation for the admin’s own membership', async () => {
  await renderScreen(workspace, 'Members');

  await pressButton(/Ada Lovell \(you\)/);

  expect(screen.getByText('Change role')).toBeOnTheScreen();
  expect(screen.queryByText('Deactivate')).toBeNull();
});

test('disables member actions while offline', async () => {
  saveMember();
  const { syncNow } = await renderScreen(workspace, 'Members');
  workspace.server.faults.setReachable(false);
  await syncNow();

  await pressButton(/Ravi Shah/);

  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('does not navigate when an invitation is sent after its form was closed', async () => {
  const releaseRequest = workspace.server.faults.blockRequests('POST /invitations');
  await renderScreen(workspace, 'InviteMember');
  await fillField('Email', 'tess@example.com');
  await pressButton('Send invitation');
  await pressButton('Close');

  releaseRequest();

  await screen.findByText('Invitation sent to tess@example.com');
  expect(screen.queryByText('Members and roles')).toBeNull();
});

test('resends an expired invitation', async () => {
  const invitation = saveExpiredInvitation();
  workspace.server.setResponse(`POST /invitations/${invitation.id}/resend`, invitation);
  await renderScreen(workspace, 'Members', { tabKey: 'invited' });
  await pressButton(/Expired/);

  await pressButton('Resend invitation');

  expect(await screen.findByText('Invitation sent to tess@example.com')).toBeOnTheScreen();
});

test('revokes an invitation after confirmation', async () => {
  const route = `DELETE /invitations/${saveExpiredInvitation().id}`;
  workspace.server.setResponse(route, null);
  await renderScreen(workspace, 'Members', { tabKey: 'invited' });
  await pressButton(/tess@example.com/);
  await pressButton('Revoke invitation');

  await pressButton('Revoke');

  await screen.findByText('Invitation revoked');
  expect(workspace.server.listRequests(route)).toHaveLength(1);
});

describe('a pasted list', () => {
  function listInvitedEmails() {
    return workspace.listRecords('invitations').map(({ email }) => email);
  }

  beforeEach(async () => {
    await renderScreen(workspace, 'InviteMember');
    await fillField('Email', 'Ann <ann@example.com>; bo@example.com');
  });

  test('skips the address of a member', async () => {
    workspace.server.faults.failNextRequest('POST /invitations', 409, 'ALREADY_MEMBER');

    await pressButton('Send 2 invitations');

    await screen.findByText(/1 person is already in the workspace/);
    expect(listInvitedEmails()).toEqual(['bo@example.com']);
  });

  test('sends nothing while an entry is mistyped', async () => {
    await fillField('Email', 'ann@example.com, bo@example');

    await pressButton('Send invitation');

    await screen.findByText('Correct or remove: bo@example');
    expect(listInvitedEmails()).toEqual([]);
  });

  test('keeps the unsent addresses after a failure', async () => {
    workspace.server.faults.failNextRequest('POST /invitations', 429, 'RATE_LIMITED');

    await pressButton('Send 2 invitations');

    await screen.findByText(/^Too many attempts/);
    expect(screen.getByLabelText('Email').props.value).toBe('ann@example.com\nbo@example.com');
  });
});
