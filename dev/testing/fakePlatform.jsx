import { View } from 'react-native';
import { createFakeBilling } from '../FakeBilling';
import { PagerView } from '../preview/components/PagerView';
import { createFakeKeychain } from '../stand-ins/fakeKeychain';
import { createFakeLinks } from '../stand-ins/fakeLinks';
import { createFakeNotifications } from '../stand-ins/fakeNotifications';
import { createFakePendingFiles } from '../stand-ins/fakePendingFiles';
import { LEGAL_URLS } from '../stand-ins/legalUrls';
import { createFakeDeviceLock } from './fakeDeviceLock';
import { createMemoryStorage } from './memoryStorage';

function createFakeNetwork() {
  const listeners = new Set();
  return {
    reportConnectivity: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Pick a date with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakePlatform(apiUrl) {
  return {
    apiUrl,
    legalUrls: LEGAL_URLS,
    deviceName: 'Test phone',
    storage: createMemoryStorage(),
    keychain: createFakeKeychain(),
    deviceLock: createFakeDeviceLock(),
    network: createFakeNetwork(),
    haptics: { triggerSelection: jest.fn(), triggerSuccess: jest.fn(), triggerWarning: jest.fn() },
    clipboard: { copyText: jest.fn() },
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    backgroundSync: { startBackgroundSync: jest.fn() },
    files: {
      pickFile: jest.fn(),
      pickPhotos: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      shareDownload: jest.fn(),
      shareViewImage: jest.fn(),
      shareLink: jest.fn(),
      shareText: jest.fn(),
    },
    pendingFiles: createFakePendingFiles(),
    billing: createFakeBilling(),
    components: {
      DateTimePicker,
      HtmlView: View,
      LinearGradient: View,
      MaskedView: View,
      PagerView,
    },
  };
}
