import { createTemporaryFile, readFileUri } from '../../../dev/stand-ins/fakeNativeFiles';
import { generateId } from '../../utils/ids';
import { pendingFiles } from '../pendingFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/stand-ins/fakeNativeFiles').fakeBlobUtil,
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const DOWNLOAD = { url: 'https://crm.example.com/attachments/1', fileName: 'plan.pdf' };

let attachment;

function storePickedFile(uri = createTemporaryFile('content')) {
  return pendingFiles.storeFile(attachment, { formDataValue: { uri } });
}

beforeEach(() => {
  attachment = { id: generateId(), fileName: 'site/plan 1.pdf', contentType: 'application/pdf' };
});

test('moves a picked file out of the cache, under a safe name', async () => {
  await storePickedFile();

  expect(await pendingFiles.findFormDataValue(attachment)).toEqual({
    uri: `file:///documents/pending-files/${attachment.id}/site_plan%201.pdf`,
    name: 'site/plan 1.pdf',
    type: 'application/pdf',
  });
});

test('rejects when the system has deleted the picked file', async () => {
  await expect(storePickedFile('file:///tmp/deleted.jpg')).rejects.toThrow('ENOENT');
});

test('moves a download out of the cache', async () => {
  await pendingFiles.storeDownload(attachment, DOWNLOAD);

  expect(readFileUri(await pendingFiles.getFileUri(attachment))).toBe(DOWNLOAD.url);
});

test('keeps the stored file when its download finishes later', async () => {
  await storePickedFile();

  await pendingFiles.storeDownload(attachment, DOWNLOAD);

  expect(readFileUri(await pendingFiles.getFileUri(attachment))).toBe('content');
});

test('lists a stored file', async () => {
  await storePickedFile();

  expect(await pendingFiles.listFileIds()).toContain(attachment.id);
});

test('has no form value for a deleted file', async () => {
  await storePickedFile();

  await pendingFiles.deleteFile(attachment.id);

  expect(await pendingFiles.findFormDataValue(attachment)).toBeNull();
});
