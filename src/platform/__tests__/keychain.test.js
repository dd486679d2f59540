import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from '../keychain';

const mockCredentialsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockCredentialsByService.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) => mockCredentialsByService.delete(service),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

beforeEach(() => {
  mockCredentialsByService.clear();
  setGenericPassword.mockImplementation(async (username, password, { service }) =>
    mockCredentialsByService.set(service, { username, password }),
  );
});

test('loads the saved tokens', async () => {
  await keychain.saveTokens(TOKENS);

  expect(await keychain.loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
  await keychain.saveTokens(TOKENS);

  await keychain.clearTokens();

  expect(await keychain.loadTokens()).toBeNull();
});

test('loads null when the entry can no longer be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(
    new Error('Decryption failed: Authentication tag verification failed.'),
  );

  expect(await keychain.loadTokens()).toBeNull();
});

test('rejects when the keychain is temporarily unavailable', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Could not access Keystore'));

  await expect(keychain.loadTokens()).rejects.toThrow('Could not access Keystore');
});

test('keeps the tokens readable while the phone is locked', async () => {
  await keychain.saveTokens(TOKENS);

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
