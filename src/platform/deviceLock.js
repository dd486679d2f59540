import { NativeModules, Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'com.tercet.crm.lock';
const ENTRY_TEXT = 'lock';

/** @returns {Promise<'faceId' | 'touchId' | 'biometrics' | 'passcode' | null>} */
async function getUnlockMethod() {
  const biometryType = await getSupportedBiometryType();
  if (!biometryType) {
    return (await isPasscodeAuthAvailable()) ? 'passcode' : null;
  }

  const methodByType = { [BIOMETRY_TYPE.FACE_ID]: 'faceId', [BIOMETRY_TYPE.TOUCH_ID]: 'touchId' };
  return methodByType[biometryType] ?? 'biometrics';
}

/**
 * The entry is new each time, because a change of the screen lock invalidates its key. iOS prompts
 * on the read. Android prompts on the write, and then allows the read for five seconds.
 */
async function readProtectedEntry(authenticationPrompt) {
  // Before Android 11, the library cannot offer the passcode.
  const accessControl = (await isPasscodeAuthAvailable())
    ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
    : ACCESS_CONTROL.BIOMETRY_ANY;
  const options = { service: KEYCHAIN_SERVICE, accessControl, authenticationPrompt };

  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  await setGenericPassword(ENTRY_TEXT, ENTRY_TEXT, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without it, a phone that has no screen lock would store the entry unprotected.
    storage: STORAGE_TYPE.AES_GCM,
  });
  return getGenericPassword(options);
}

/**
 * Shows the system's prompt for a face, fingerprint or passcode.
 * @param {{ title: string, cancel: string }} prompt
 * @returns {Promise<'confirmed' | 'cancelled' | 'failed'>}
 */
async function authenticateUser(prompt) {
  try {
    return (await readProtectedEntry(prompt)) ? 'confirmed' : 'failed';
  } catch (error) {
    return error.code === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed';
  }
}

/** Android captures the task switcher's preview before a cover can render. iOS does so after. */
function setPreviewHidden(isHidden) {
  if (Platform.OS === 'android') {
    NativeModules.TercetTaskPreview.setHidden(isHidden);
  }
}

export const deviceLock = { getUnlockMethod, authenticateUser, setPreviewHidden };
