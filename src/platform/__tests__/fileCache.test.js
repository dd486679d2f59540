import BlobUtil from 'react-native-blob-util';

import { clearFileCache, downloadToCache } from '../fileCache';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), mkdir: jest.fn(), unlink: jest.fn() },
}));

const DOWNLOAD = {
  url: 'https://crm.example.com/reports/win-rate.pdf',
  headers: { Authorization: 'Bearer access-token' },
  fileName: 'Q1/Q2.pdf',
};

const fetchFile = jest.fn();

function mockResponseStatus(status) {
  fetchFile.mockResolvedValue({ info: () => ({ status }) });
}

function mockStalledResponse() {
  let cancel;
  const response = new Promise((_resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  fetchFile.mockReturnValue(Object.assign(response, { cancel }));
}

beforeEach(() => {
  BlobUtil.config.mockReturnValue({ fetch: fetchFile });
  mockResponseStatus(200);
});

afterEach(() => {
  jest.useRealTimers();
});

test('sends the request headers', async () => {
  await downloadToCache(DOWNLOAD);

  expect(fetchFile).toHaveBeenLastCalledWith('GET', DOWNLOAD.url, DOWNLOAD.headers, undefined);
});

test('downloads into the cache under a sanitized name', async () => {
  const path = await downloadToCache(DOWNLOAD);

  expect(path).toMatch(/^\/cache\/shared-files\/[\da-f-]+\/Q1_Q2\.pdf$/);
  expect(BlobUtil.config).toHaveBeenLastCalledWith({ path });
});

test('gives two downloads with one name different paths', async () => {
  expect(await downloadToCache(DOWNLOAD)).not.toBe(await downloadToCache(DOWNLOAD));
});

test.each([401, 404, 500])('rejects with status %i', async (status) => {
  mockResponseStatus(status);

  await expect(downloadToCache(DOWNLOAD)).rejects.toMatchObject({ status });
});

test('cancels a stalled download', async () => {
  jest.useFakeTimers();
  mockStalledResponse();

  const download = Promise.all([downloadToCache(DOWNLOAD), jest.runAllTimersAsync()]);

  await expect(download).rejects.toThrow('canceled');
});

test('deletes the files of earlier launches', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);

  await clearFileCache();

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared-files');
});
