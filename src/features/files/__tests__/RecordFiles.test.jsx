import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';
import { getAppServices } from '../../../app/appServices';
import { generateId } from '../../../utils/ids';

let workspace;

beforeEach(async () => {
  workspace = await createSalesWorkspace();
});

async function openFilesTab() {
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });
  await openTab('Files');
}

async function restartOffline() {
  screen.unmount();
  getAppServices(workspace.platform).session.getState().workspaceSync.closeSync();
  workspace.server.faults.setReachable(false);
  jest
    .spyOn(workspace.platform.pendingFiles, 'storeDownload')
    .mockRejectedValue(new Error('Network request failed'));
  workspace = { ...workspace, platform: { ...workspace.platform } };
  await openFilesTab();
}

test('opens a previously opened document offline after a restart', async () => {
  const file = { id: generateId(), fileName: 'plan.pdf', contentType: 'application/pdf', size: 5 };
  workspace.saveActivity({ attachments: [file] });
  await openFilesTab();
  await pressButton(/plan\.pdf/);
  await restartOffline();
  const shareSpy = jest.spyOn(workspace.platform.pendingFiles, 'shareFile');

  await pressButton(/plan\.pdf/);

  await waitFor(() => expect(shareSpy).toHaveBeenCalledTimes(1));
});

test('refuses a HEIC file and points to the photo picker', async () => {
  const { files, pendingFiles } = workspace.platform;
  files.pickFile.mockResolvedValue({ name: 'IMG_0042.HEIC', type: 'image/heic', size: 5 });
  await openFilesTab();

  await pressButton('Add a photo or file');
  await pressButton('Choose a file');

  expect(await screen.findByText(/Add it with “Choose photos”/)).toBeOnTheScreen();
  expect(await pendingFiles.listFileIds()).toEqual([]);
});
