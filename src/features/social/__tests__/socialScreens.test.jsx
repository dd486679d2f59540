import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

async function createSocialWorkspace({ role, status = 'connected' } = {}) {
  const workspace = await createTestWorkspace({ role });
  const connection = workspace.saveRecord('social-connections', {
    provider: 'meta',
    status,
    pageId: '104200',
    pageName: 'Acme Supply',
    availablePages: [],
  });
  return { ...workspace, connection };
}

async function renderPost(postValues, role) {
  const workspace = await createSocialWorkspace({ role });
  const post = workspace.saveRecord('social-posts', {
    connectionId: workspace.connection.id,
    body: 'Spring catalog',
    leadCount: 0,
    ...postValues,
  });
  await renderScreen(workspace, 'SocialPostDetail', { id: post.id });
  return { ...workspace, post };
}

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

test('tells a marketer without a connected page to ask an admin', async () => {
  await renderScreen(await createTestWorkspace({ role: 'marketer' }), 'SocialPosts');

  expect(await screen.findByText(/Ask an admin to connect/)).toBeOnTheScreen();
});

test('saves a draft offline, where publishing is disabled', async () => {
  const workspace = await createSocialWorkspace();
  const { syncNow } = await renderScreen(workspace, 'SocialPostForm');
  workspace.server.faults.setReachable(false);
  await syncNow();

  await fillField('Text', 'Spring catalog');
  await pressButton('Save draft');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish now' })).toBeDisabled();
});

test('saves a new post and then requests its publication', async () => {
  const workspace = await createSocialWorkspace();
  await renderScreen(workspace, 'SocialPostForm');
  await fillField('Text', 'Spring catalog');
  await pressButton('Publish now');
  await waitFor(() => expect(workspace.listRecords('social-posts')).toHaveLength(1));
  const [post] = workspace.listRecords('social-posts');
  workspace.server.setResponse(`POST /social-posts/${post.id}/publish`, post);

  await pressButton('Publish now');

  expect(await screen.findByText('Your post is on its way')).toBeOnTheScreen();
});

test('rejects a post over the length limit', async () => {
  await renderScreen(await createSocialWorkspace(), 'SocialPostForm');

  await fillField('Text', 'a'.repeat(2701));
  await pressButton('Publish now');

  expect(await screen.findByText('Use at most 2,700 characters.')).toBeOnTheScreen();
});

test('warns that a post with an unknown outcome may be live', async () => {
  await renderPost({ status: 'failed', lastErrorCode: 'OUTCOME_UNKNOWN' });

  expect(await screen.findByText(/Check your page before retrying/)).toBeOnTheScreen();
});

test('retries a failed post', async () => {
  const { server, post } = await renderPost({ status: 'failed', lastErrorCode: 'VENDOR_REJECTED' });
  server.setResponse(`POST /social-posts/${post.id}/publish`, post);

  await pressButton('Retry');
  await pressButton('Publish now');

  expect(await screen.findByText('Your post is on its way')).toBeOnTheScreen();
});

test('unschedules a post', async () => {
  const { server, post } = await renderPost({ status: 'scheduled' });
  server.setResponse(`POST /social-posts/${post.id}/unschedule`, post);

  await pressButton('Unschedule');

  expect(await screen.findByText('The post is a draft again')).toBeOnTheScreen();
});

test('shows a manager a post without its editing actions', async () => {
  await renderPost({ status: 'draft' }, 'manager');

  expect(await screen.findByText('Spring catalog')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Publish|Edit|Delete/ })).toBeNull();
});

test('closes without a question after a cancelled publication saved the draft', async () => {
  await renderScreen(await createSocialWorkspace(), 'SocialPostForm');
  await fillField('Text', 'Spring catalog');
  await pressButton('Publish now');
  await pressButton('Cancel');

  await pressButton('Close');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
