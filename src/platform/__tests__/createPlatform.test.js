import Config from 'react-native-config';

import { createPlatform } from '../createPlatform';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: () => ({}) }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('@react-native-masked-view/masked-view', () => 'MaskedView');
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-pager-view', () => 'PagerView');
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

const BUILD_CONFIG = {
  API_URL: 'https://crm.example.com',
  TERMS_URL: 'https://example.com/terms/',
  PRIVACY_URL: 'https://example.com/legal?page=privacy',
};

beforeEach(() => {
  Object.assign(Config, BUILD_CONFIG);
});

test('takes its addresses from the build configuration', () => {
  expect(createPlatform()).toMatchObject({
    apiUrl: BUILD_CONFIG.API_URL,
    legalUrls: { terms: BUILD_CONFIG.TERMS_URL, privacy: BUILD_CONFIG.PRIVACY_URL },
  });
});

test.each(Object.keys(BUILD_CONFIG))('throws when %s does not use HTTPS', (variableName) => {
  Config[variableName] = 'http://crm.example.com';

  expect(() => createPlatform()).toThrow(variableName);
});

test('needs no build configuration when the entry passes its own values', () => {
  Object.assign(Config, { API_URL: undefined, TERMS_URL: undefined, PRIVACY_URL: undefined });
  const overrides = {
    apiUrl: 'http://localhost:4000',
    legalUrls: {},
    billing: { getPlan: jest.fn() },
  };

  expect(createPlatform(overrides)).toMatchObject(overrides);
});
