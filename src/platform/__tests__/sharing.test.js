import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { shareDownload, shareLink, shareViewImage } from '../sharing';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, mkdir: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: {} };
const LINK = { title: 'Spring offer', url: 'https://crm.example.com/p/spring' };
const DOWNLOAD = {
  url: 'https://crm.example.com/attachments/1',
  fileName: 'Order #7 100%.pdf',
  mimeType: 'application/pdf',
};

function mockResponseStatus(status) {
  BlobUtil.config.mockReturnValue({ fetch: async () => ({ info: () => ({ status }) }) });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockResponseStatus(200);
});

test('shares a download by its percent-encoded file URL', async () => {
  await shareDownload(DOWNLOAD);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: expect.stringMatching(/^file:\/\/\/cache\/.+\/Order%20%237%20100%25\.pdf$/),
    type: 'application/pdf',
  });
});

test('does not share the body of an HTTP failure', async () => {
  mockResponseStatus(403);

  await expect(shareDownload(DOWNLOAD)).rejects.toMatchObject({ status: 403 });

  expect(Share.open).not.toHaveBeenCalled();
});

test.each(['report', 'report.png'])('shares a view named %s as report.png', async (fileName) => {
  captureRef.mockResolvedValue('iVBORw0KGgo=');

  await shareViewImage(VIEW_REF, fileName);

  const path = Share.open.mock.lastCall[0].url.replace('file://', '');
  expect(path).toMatch(/\/report\.png$/);
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(path, 'iVBORw0KGgo=', 'base64');
});

test.each([
  ['shareDownload', () => shareDownload(DOWNLOAD)],
  ['shareViewImage', () => shareViewImage(VIEW_REF, 'report')],
  ['shareLink', () => shareLink(LINK)],
])('%s resolves when the share sheet is dismissed', async (_name, openShareSheet) => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(openShareSheet()).resolves.toBeUndefined();
});
