import { screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

async function renderInvitedApp() {
  const workspace = await createTestWorkspace();
  const { accounts, records } = workspace.server;
  const { id } = accounts.addWorkspace({ name: 'Globex', currency: 'EUR' });
  const invitation = records.saveRecord(id, 'invitations', {
    email: workspace.user.email,
    role: 'rep',
    invitedByName: 'Hank',
  });
  await renderApp(workspace);
  await pressButton('Workspace: Acme Supply');
  return { ...workspace, invitation };
}

test('opens the workspace of an accepted invitation', async () => {
  await renderInvitedApp();

  await pressButton('Join Globex');

  expect(await screen.findByLabelText('Workspace: Globex')).toBeOnTheScreen();
});

test('explains an invitation that was revoked meanwhile', async () => {
  const { server, invitation } = await renderInvitedApp();
  server.faults.failNextRequest(
    `POST /invitations/${invitation.id}/accept`,
    404,
    'INVITATION_UNAVAILABLE',
  );

  await pressButton('Join Globex');

  expect(
    await screen.findByText(/^This invitation has expired or was withdrawn/),
  ).toBeOnTheScreen();
});

test('tells the last admin why leaving is refused', async () => {
  const workspace = await createTestWorkspace();
  workspace.server.faults.failNextRequest(
    `POST /workspaces/${workspace.workspace.id}/leave`,
    409,
    'LAST_ADMIN',
  );
  await renderApp(workspace);
  await pressButton('Workspace: Acme Supply');

  await pressButton('Leave this workspace');
  await pressButton('Leave workspace');

  expect(await screen.findByText(/^A workspace needs an admin/)).toBeOnTheScreen();
});

test('saves only the changed workspace details', async () => {
  const workspace = await createTestWorkspace();
  const route = `PATCH /workspaces/${workspace.workspace.id}`;
  workspace.server.setResponse(route, workspace.workspace);
  await renderScreen(workspace, 'WorkspaceDetails');
  await fillField('Postal address', '1 Harbor Way');

  await pressButton('Save');

  await screen.findByText('Workspace saved');
  expect(workspace.server.listRequests(route)[0].body).toEqual({ postalAddress: '1 Harbor Way' });
});

test('copies the capture address', async () => {
  const workspace = await createTestWorkspace();
  await renderScreen(workspace, 'WorkspaceDetails');

  await pressButton('Copy Capture address');

  expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith('leads@mail.example.com');
});

test('sends no deletion request for a different name', async () => {
  const workspace = await createTestWorkspace();
  await renderScreen(workspace, 'DeleteWorkspace');
  await fillField('Workspace name', 'Acme');

  await pressButton('Delete forever');

  expect(await screen.findByText(/^That doesn’t match/)).toBeOnTheScreen();
  expect(
    workspace.server.listRequests(`POST /workspaces/${workspace.workspace.id}/delete`),
  ).toEqual([]);
});

test('declines an invitation after a confirmation', async () => {
  const { server, invitation } = await renderInvitedApp();
  const route = `POST /invitations/${invitation.id}/decline`;
  server.setResponse(route, null);
  await pressButton('Decline Globex');

  await pressButton('Decline invitation');

  await screen.findByText('Invitation declined');
  expect(server.listRequests(route)).toHaveLength(1);
});
