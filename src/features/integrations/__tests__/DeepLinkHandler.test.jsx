import { act, screen } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const LINK_CASES = [
  ['tercet://integrations', 'Integrations'],
  ['tercet://social-connections/#_=_', 'Social pages'],
];

function receiveUrl({ platform }, url) {
  return act(async () => platform.links.receiveUrl(url));
}

test.each(LINK_CASES)('opens %s in the running app', async (url, expectedTitle) => {
  const workspace = await createTestWorkspace();
  await renderApp(workspace);

  await receiveUrl(workspace, url);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each(LINK_CASES)('opens %s from a cold start', async (url, expectedTitle) => {
  const workspace = await createTestWorkspace();
  workspace.platform.links.getInitialUrl = async () => url;

  await renderApp(workspace);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each(['tercet://integrations', 'tercet://unknown', 'https://integrations'])(
  'adds no route above an open Integrations screen for %s',
  async (url) => {
    const workspace = await createTestWorkspace();
    await renderScreen(workspace, 'Integrations');

    await receiveUrl(workspace, url);
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  },
);

test('tells a rep that the linked screen is not for their role', async () => {
  const workspace = await createTestWorkspace({ role: 'rep' });
  await renderApp(workspace);

  await receiveUrl(workspace, 'tercet://integrations');

  expect(await screen.findByText('Not allowed for your role')).toBeOnTheScreen();
});
