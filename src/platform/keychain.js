import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.tercet.crm.session';
const ACCOUNT = 'tokens';

export const keychain = {
  async loadTokens() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens({ accessToken, refreshToken }) {
    // Background sync reads the tokens while the phone is locked and cannot show a prompt.
    await setGenericPassword(ACCOUNT, JSON.stringify({ accessToken, refreshToken }), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
