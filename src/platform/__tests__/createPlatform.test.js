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
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-pager-view', () => 'PagerView');
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('takes apiUrl from the build configuration', () => {
  Config.API_URL = 'https://crm.example.com';

  expect(createPlatform().apiUrl).toBe('https://crm.example.com');
});

test('throws when the configured API_URL does not use HTTPS', () => {
  Config.API_URL = 'http://crm.example.com';

  expect(() => createPlatform()).toThrow('API_URL');
});

test('needs no build configuration when the entry passes apiUrl and billing', () => {
  Config.API_URL = undefined;
  const overrides = { apiUrl: 'http://localhost:4000', billing: { getPlan: jest.fn() } };

  expect(createPlatform(overrides)).toMatchObject(overrides);
});
