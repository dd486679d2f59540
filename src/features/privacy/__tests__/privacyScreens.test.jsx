import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { buildWorkspacePrefix } from '../../../api/storageKeys';
import { getAppServices } from '../../../app/appServices';
import {
  buildPreferenceKey,
  loadPreferences,
  savePreference,
} from '../../../preferences/preferencesSlice';

const EMAIL = 'priya@northfield.example';

async function createPersonWorkspace() {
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
  return { ...workspace, leadId: id };
}

async function renderPerson() {
  const workspace = await createPersonWorkspace();
  await renderScreen(workspace, 'PersonalData', { email: EMAIL });
  return workspace;
}

test('lists an erasure without a byline when actorName is null', async () => {
  const workspace = await createTestWorkspace();
  workspace.server.setResponse('GET /privacy/erasures', [
    {
      id: randomUUID(),
      state: 'completed',
      actorName: null,
      createdAt: '2026-03-02T09:00:00.000Z',
      completedAt: '2026-03-02T09:00:01.000Z',
    },
  ]);

  await renderScreen(workspace, 'PrivacyRequests');

  await screen.findByText('Erased');
  expect(screen.queryByText(/^By\b/)).toBeNull();
});

test('reports that the recent erasures failed to load', async () => {
  const workspace = await createPersonWorkspace();
  workspace.server.faults.failRequests('GET /privacy/erasures', 403, 'FORBIDDEN');

  await renderScreen(workspace, 'PrivacyRequests');

  expect(await screen.findByText('Couldn’t load the recent erasures.')).toBeOnTheScreen();
});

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

test('finds a lead without an email address by its id', async () => {
  const workspace = await createPersonWorkspace();
  await renderScreen(workspace, 'LeadDetail', { id: workspace.leadId });
  await pressButton('More actions');

  await pressButton('Export or erase their data');

  await screen.findByRole('button', { name: 'Erase' });
  const [{ body }] = workspace.server.listRequests('POST /privacy/lookups');
  expect(body).toEqual({ recordId: workspace.leadId });
});

test("an erasure removes the person's drafts and the recent searches from the phone", async () => {
  const workspace = await createPersonWorkspace();
  const { platform, leadId, user } = workspace;
  const prefix = buildWorkspacePrefix(
    { userId: user.id, workspaceId: workspace.workspace.id },
    'cache',
  );
  const valuesByName = {
    [`drafts.${leadId}.body`]: 'Hi Priya',
    'drafts.other.body': 'Hi Tom',
    recentSearches: ['Priya'],
  };
  for (const [name, value] of Object.entries(valuesByName)) {
    await savePreference(platform.storage, { storageKey: buildPreferenceKey(prefix, name), value });
  }
  const { syncNow } = await renderScreen(workspace, 'Leads');
  const listStoredNames = async () =>
    JSON.stringify(await loadPreferences(platform.storage)).match(/Priya|Tom/g);

  workspace.saveRecord('leads', { id: leadId, erasedAt: new Date().toISOString() });
  getAppServices(platform)
    .session.getState()
    .workspaceSync.cache.updatePullState({ scope: 'outdated' });
  await syncNow();

  await waitFor(async () => expect(await listStoredNames()).toEqual(['Tom']));
});
