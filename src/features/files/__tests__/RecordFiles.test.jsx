import { screen, waitFor } from '@testing-library/react-native';
import { selectDocument } from '../../../../dev/stand-ins/fakeNativeFiles';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';
import { getAppServices } from '../../../app/appServices';
import { pickFile } from '../../../platform/documentPicker';
import { generateId } from '../../../utils/ids';

jest.mock(
  '@react-native-documents/picker',
  () => require('../../../../dev/stand-ins/fakeNativeFiles').fakeDocumentPicker,
);
jest.mock(
  'react-native-blob-util',
  () => require('../../../../dev/stand-ins/fakeNativeFiles').fakeBlobUtil,
);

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

test.each([
  ['a HEIC file', { name: 'IMG_0042.HEIC', content: 'photo' }, /Add it with “Choose photos”/],
  [
    'a HEIC file without a name',
    { type: 'image/heic', content: 'photo' },
    /Add it with “Choose photos”/,
  ],
  ['a large file without a size', { content: 'x'.repeat(26 * 1024 * 1024) }, /add up to 25 MB/],
  ['an unreadable cloud file', { name: 'plan.pdf' }, /stored in the cloud/],
])('refuses %s and says why', async (_description, document, expectedMessage) => {
  const { files, pendingFiles } = workspace.platform;
  files.pickFile.mockImplementation(pickFile);
  selectDocument(document);
  await openFilesTab();

  await pressButton('Add a photo or file');
  await pressButton('Choose a file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await pendingFiles.listFileIds()).toEqual([]);
});
