import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'com.tercet.crm.session';
const ACCOUNT = 'tokens';

/** Android lost the entry's Keystore key. The library gives transient failures the same `code`. */
function isUndecryptableEntry(error) {
  return error.message.includes('Decryption failed');
}

export const keychain = {
  /** Resolves to null when there are no usable tokens, so that the user can sign in again. */
  async loadTokens() {
    try {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? JSON.parse(credentials.password) : null;
    } catch (error) {
      if (isUndecryptableEntry(error)) {
        return null;
      }
      throw error;
    }
  },

  async saveTokens({ accessToken, refreshToken }) {
    // Background sync reads the tokens while the phone is locked and cannot show a prompt.
    await setGenericPassword(ACCOUNT, JSON.stringify({ accessToken, refreshToken }), {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
