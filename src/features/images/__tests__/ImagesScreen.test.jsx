import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { generateId } from '../../../utils/ids';

function buildUse(entity, title, isSent) {
  return { entity, id: generateId(), title, isSent };
}

/** Returns a function that lists the queries of the deletion requests. */
async function openDeletionSheet(values) {
  const workspace = await createTestWorkspace();
  const url = 'https://crm.example/public/images/van.jpg';
  const image = { id: generateId(), url, size: 2048, createdAt: new Date().toISOString() };
  const deletionRoute = `DELETE /images/${image.id}`;
  workspace.server.setResponse('GET /images', [{ ...image, isMailed: false, uses: [], ...values }]);
  workspace.server.setResponse(deletionRoute, null);

  await renderScreen(workspace, 'Images');
  await pressButton(/^Delete the image/);
  return () => workspace.server.listRequests(deletionRoute).map(({ query }) => query);
}

test('deletes an unused image without consenting to break sent mail', async () => {
  const listDeletionQueries = await openDeletionSheet();

  await pressButton('Delete');

  await screen.findByText('Image deleted');
  expect(listDeletionQueries()).toEqual([{ breaksSentMail: 'false' }]);
});

test('names the sent campaign before it deletes its image', async () => {
  const uses = [buildUse('campaigns', 'Winter routes', true)];
  const listDeletionQueries = await openDeletionSheet({ isMailed: true, uses });
  await screen.findByText(/Campaign: Winter routes/);

  await pressButton('Delete anyway');

  await screen.findByText('Image deleted');
  expect(listDeletionQueries()).toEqual([{ breaksSentMail: 'true' }]);
});

test('names the page that shows an image, and offers no deletion', async () => {
  await openDeletionSheet({ uses: [buildUse('landing-pages', 'Spring offer', false)] });

  expect(await screen.findByText('Landing page: Spring offer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
});
