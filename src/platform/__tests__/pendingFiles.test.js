import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { pendingFiles } from '../pendingFiles';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    mkdir: jest.fn(),
    mv: jest.fn(),
    exists: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const attachment = { id: 'file-1', fileName: 'site/plan 1.pdf', contentType: 'application/pdf' };
const pickedFile = { formDataValue: { uri: 'content://downloads/7' } };

test('moves a picked file out of the cache, under a safe name', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///my%20cache/file-1' }]);

  await pendingFiles.storeFile(attachment, pickedFile);

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/my cache/file-1',
    '/documents/pending-files/file-1/site_plan 1.pdf',
  );
});

test('moves a download out of the cache', async () => {
  BlobUtil.config.mockReturnValue({ fetch: async () => ({ info: () => ({ status: 200 }) }) });

  await pendingFiles.storeDownload(attachment, { fileName: attachment.fileName });

  expect(BlobUtil.fs.mv).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\/cache\/shared-files\//),
    '/documents/pending-files/file-1/site_plan 1.pdf',
  );
});

test('rejects when the picked file cannot be read', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pendingFiles.storeFile(attachment, pickedFile)).rejects.toThrow('No space left');
});

test('has no form value for a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  expect(await pendingFiles.findFormDataValue(attachment)).toBeNull();
});
