import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

const PERMISSION_REQUESTED_KEY = 'platform.notificationPermissionRequested';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

function toPermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }

  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNotificationPermission(storage) {
  /** Android reports DENIED before the first prompt, so `storage` records that it was shown. */
  async function isAndroidPromptPending() {
    if (Platform.OS !== 'android' || Platform.Version < FIRST_ANDROID_API_LEVEL_WITH_PROMPT) {
      return false;
    }

    return (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
  }

  return {
    async getPermissionStatus() {
      const status = toPermissionStatus(await notifee.getNotificationSettings());
      return status === 'denied' && (await isAndroidPromptPending()) ? 'undetermined' : status;
    },

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermissionStatus(settings);
    },
  };
}
