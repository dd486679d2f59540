import Config from 'react-native-config';

import { readApiUrl } from '../buildConfig';

jest.mock('react-native-config', () => ({}));

test.each([
  ['https://crm.example.com', 'https://crm.example.com'],
  ['https://crm.example.com/', 'https://crm.example.com'],
  ['https://example.com:8443/tercet/', 'https://example.com:8443/tercet'],
])('reads API_URL %s as %s', (apiUrl, expectedUrl) => {
  Config.API_URL = apiUrl;

  expect(readApiUrl()).toBe(expectedUrl);
});

test.each([
  undefined,
  'http://crm.example.com',
  'crm.example.com',
  'https://',
  'https://user:password@crm.example.com',
  'https://crm.example.com/?workspace=1',
])('rejects API_URL %s', (apiUrl) => {
  Config.API_URL = apiUrl;

  expect(readApiUrl).toThrow('API_URL in .env must match https://');
});
