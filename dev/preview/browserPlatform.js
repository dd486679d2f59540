import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '../FakeBilling';
import { createFakeLinks } from '../stand-ins/fakeLinks';
import { createFakeNotifications } from '../stand-ins/fakeNotifications';
import { LEGAL_URLS } from '../stand-ins/legalUrls';
import { browserFiles } from './browserFiles';
import { browserPendingFiles } from './browserPendingFiles';
import { DateTimePicker } from './components/DateTimePicker';
import { HtmlView } from './components/HtmlView';
import { LinearGradient, MaskedView } from './components/LinearGradient';
import { PagerView } from './components/PagerView';

const TOKENS_STORAGE_KEY = 'tercet.tokens';

const keychain = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY)),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
};

const deviceLock = {
  getUnlockMethod: async () => 'faceId',
  authenticateUser: async ({ title }) => (window.confirm(title) ? 'confirmed' : 'cancelled'),
  setPreviewHidden() {},
};

function subscribeToConnectivity(listener) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(navigator.onLine), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}

/** Opens web addresses only; a desktop has no dialer. */
function openWebUrl(url) {
  if (url.startsWith('http')) {
    window.open(url, '_blank', 'noopener');
  }
}

export function createBrowserPlatform(apiUrl) {
  return {
    apiUrl,
    legalUrls: LEGAL_URLS,
    deviceName: 'Browser preview',
    storage: createAsyncStorage('tercet'),
    keychain,
    deviceLock,
    network: { subscribeToConnectivity },
    haptics: { triggerSelection() {}, triggerSuccess() {}, triggerWarning() {} },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    links: createFakeLinks(openWebUrl),
    notifications: createFakeNotifications(),
    backgroundSync: { startBackgroundSync() {} },
    files: browserFiles,
    pendingFiles: browserPendingFiles,
    billing: createFakeBilling(),
    components: { DateTimePicker, HtmlView, LinearGradient, MaskedView, PagerView },
  };
}
