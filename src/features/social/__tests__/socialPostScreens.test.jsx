import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { generateId } from '../../../utils/ids';
import { createSocialWorkspace } from './socialFixtures';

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

test('offers to publish a post whose page has not reached the phone', async () => {
  await renderPost({ status: 'draft', connectionId: generateId() });

  await pressButton('Publish now');

  expect(await screen.findByText(/^It goes live on your page/)).toBeOnTheScreen();
});

test('offers no list of leads for a post without a link', async () => {
  await renderPost({ status: 'published', landingPageId: null });

  expect(await screen.findByText('This post links no landing page')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^0 leads/ })).toBeNull();
});

test('keeps the time of a scheduled post whose text is edited', async () => {
  const scheduledAt = '2099-03-29T07:00:00.000Z';
  const { server, post } = await renderPost({ status: 'scheduled', scheduledAt });
  const route = `POST /social-posts/${post.id}/publish`;
  server.setResponse(route, post);
  await pressButton('Edit post');

  await fillField('Text', 'Summer catalog');
  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.listRequests(route)).toMatchObject([{ body: { scheduledAt } }]),
  );
});
