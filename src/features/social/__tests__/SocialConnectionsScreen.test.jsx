import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createSocialWorkspace } from './socialFixtures';

test('says that the operator has not configured a network', async () => {
  const workspace = await createSocialWorkspace();
  workspace.server.setResponse('GET /social-providers', [
    { provider: 'linkedin', isConfigured: false },
  ]);

  await renderScreen(workspace, 'SocialConnections');

  expect(await screen.findByText(/to set up LinkedIn/)).toBeOnTheScreen();
});

test('opens the consent page to reconnect the same page', async () => {
  const workspace = await createSocialWorkspace({ status: 'error' });
  const { server, platform, connection } = workspace;
  const authorizationUrl = `${server.url}/consent`;
  server.setResponse('POST /social-authorizations', { authorizationUrl });
  await renderScreen(workspace, 'SocialConnections');

  await pressButton('Reconnect: Acme Supply');

  await waitFor(() => expect(platform.links.openedUrls).toEqual([authorizationUrl]));
  expect(server.listRequests('POST /social-authorizations')).toMatchObject([
    { body: { provider: 'meta', connectionId: connection.id } },
  ]);
});

test('disconnects a page after a confirmation', async () => {
  const workspace = await createSocialWorkspace();
  const route = `POST /social-connections/${workspace.connection.id}/disconnect`;
  workspace.server.setResponse(route, null);
  await renderScreen(workspace, 'SocialConnections');

  await pressButton('Disconnect: Acme Supply');
  await pressButton('Disconnect');

  await waitFor(() => expect(workspace.server.listRequests(route)).toHaveLength(1));
});
