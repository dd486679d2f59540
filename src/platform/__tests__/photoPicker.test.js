import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickPhotos, takePhoto } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { BLOCKED: 'blocked' },
  request: jest.fn(),
}));

test('returns a photo with its registered content type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 12 }],
  });

  expect(await pickPhotos()).toMatchObject([{ name: 'a.jpg', type: 'image/jpeg', size: 12 }]);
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

test('reports a phone without a camera', async () => {
  request.mockResolvedValue('unavailable');
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(takePhoto()).rejects.toMatchObject({ code: 'CAMERA_UNAVAILABLE' });
});
