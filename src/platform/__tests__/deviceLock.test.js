import { NativeModules, Platform } from 'react-native';
import {
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';

import { deviceLock } from '../deviceLock';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY: 'BiometryAny',
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly' },
  BIOMETRY_TYPE: { FACE_ID: 'FaceID', TOUCH_ID: 'TouchID' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock Tercet', cancel: 'Cancel' };

test.each([
  ['FaceID', true, 'faceId'],
  ['Fingerprint', false, 'biometrics'],
  [null, true, 'passcode'],
  [null, false, null],
])('maps biometry %s and passcode %s to method %s', async (biometryType, hasPasscode, method) => {
  getSupportedBiometryType.mockResolvedValue(biometryType);
  isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);

  expect(await deviceLock.getUnlockMethod()).toBe(method);
});

test.each([
  [true, 'BiometryAnyOrDevicePasscode'],
  [false, 'BiometryAny'],
])('with passcode support %s, protects the entry by %s', async (hasPasscode, accessControl) => {
  isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);

  await deviceLock.authenticateUser(PROMPT);

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessControl,
    storage: 'KeystoreAESGCM',
  });
});

test.each([
  ['the entry', async () => ({ password: 'lock' }), 'confirmed'],
  ['no entry', async () => false, 'failed'],
  ['a cancelled prompt', () => Promise.reject({ code: 'E_AUTH_CANCELED' }), 'cancelled'],
  ['a lockout', () => Promise.reject({ code: 'E_BIOMETRIC_LOCKOUT' }), 'failed'],
])('maps a read that ends in %s to its outcome', async (_name, readEntry, expectedOutcome) => {
  getGenericPassword.mockImplementation(readEntry);

  expect(await deviceLock.authenticateUser(PROMPT)).toBe(expectedOutcome);
});

test("hides Android's task preview natively", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.TercetTaskPreview = { setHidden: jest.fn() };

  deviceLock.setPreviewHidden(true);

  expect(NativeModules.TercetTaskPreview.setHidden).toHaveBeenCalledWith(true);
});
