import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickPhotos, takePhoto } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  ['ios', 'image/jpg', 'image/jpeg'],
  ['ios', 'image/gif', 'image/gif'],
  ['android', 'image/gif', 'image/jpeg'],
  ['android', 'image/heic', 'image/jpeg'],
  ['android', 'image/png', 'image/png'],
  ['android', null, 'image/jpeg'],
])('on %s, returns a photo of the picker type %s as %s', async (os, type, expectedType) => {
  jest.replaceProperty(Platform, 'OS', os);
  launchImageLibrary.mockResolvedValue({ assets: [{ type, fileSize: 12 }] });

  expect(await pickPhotos()).toMatchObject([{ type: expectedType, size: 12 }]);
});

test('names each photo by the time and its position', async () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 12, 9, 41, 5).getTime());
  const assets = ['image/heic', 'image/png'].map((type) => ({ type, fileSize: 12 }));
  launchImageLibrary.mockResolvedValue({ assets });

  const photos = await pickPhotos();
  nowSpy.mockRestore();

  expect(photos.map(({ name }) => name)).toEqual([
    'photo-2027-01-12-094105-1.jpg',
    'photo-2027-01-12-094105-2.png',
  ]);
});

test.each([
  ['iOS', undefined],
  ['Android', 0],
])('reports a cloud photo that %s could not download', async (_systemName, fileSize) => {
  launchImageLibrary.mockResolvedValue({ assets: [{ type: 'image/jpg', fileSize }] });

  await expect(pickPhotos()).rejects.toMatchObject({ code: 'PHOTO_UNAVAILABLE' });
});

test('refuses a photo that Android could not decode', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ type: 'image/heic', fileSize: 12, width: -1 }],
  });

  await expect(pickPhotos()).rejects.toMatchObject({ code: 'PHOTO_UNDECODABLE' });
});

test('returns no photo when the user cancels', async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await takePhoto()).toEqual([]);
});

test('reports a refused camera permission', async () => {
  request.mockResolvedValue('blocked');

  await expect(takePhoto()).rejects.toMatchObject({ code: 'PHOTO_ACCESS_DENIED' });
});

test('reports a restricted camera', async () => {
  request.mockResolvedValue('unavailable');
  launchCamera.mockResolvedValue({ didCancel: true });

  await expect(takePhoto()).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
});

test('reports a phone without a camera', async () => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(takePhoto()).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
});
