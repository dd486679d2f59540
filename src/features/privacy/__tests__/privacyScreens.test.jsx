import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const EMAIL = 'priya@northfield.example';

async function renderPerson() {
  const workspace = await createTestWorkspace();
  const { id } = workspace.saveRecord('leads', { lastName: 'Raman' });
  const { server } = workspace;
  server.setResponse('GET /privacy/erasures', []);
  server.setResponse('POST /privacy/erasures', { state: 'completed' });
  server.setResponse('POST /privacy/lookups', {
    emails: [EMAIL],
    records: [{ entity: 'leads', id, title: 'Priya Raman' }],
    fingerprint: 'shown',
  });
  await renderScreen(workspace, 'PersonalData', { email: EMAIL });
  return workspace;
}

test('erases the person that the screen showed, after a confirmation', async () => {
  const { server } = await renderPerson();
  await pressButton('Erase');

  await pressButton('Erase for good');

  expect(await screen.findByText('Their data is erased')).toBeOnTheScreen();
  expect(server.listRequests('POST /privacy/erasures')).toMatchObject([
    { body: { email: EMAIL, expectedFingerprint: 'shown' } },
  ]);
});

test('shares the export in the chosen format', async () => {
  const { platform } = await renderPerson();
  await pressButton('Export');

  await pressButton(/Readable page/);

  expect(platform.files.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({
      method: 'POST',
      body: JSON.stringify({ email: EMAIL, format: 'html' }),
    }),
  );
});
