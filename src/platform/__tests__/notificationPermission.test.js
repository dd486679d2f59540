import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotificationPermission } from '../notificationPermission';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

function createStorage() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

function mockDevice(os, version, statusName) {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };

  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

test.each([
  ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
  ['ios', '18.0', 'DENIED', 'denied'],
  ['ios', '18.0', 'AUTHORIZED', 'granted'],
  ['ios', '18.0', 'PROVISIONAL', 'granted'],
  ['android', 32, 'DENIED', 'denied'],
  ['android', 33, 'DENIED', 'undetermined'],
  ['android', 33, 'AUTHORIZED', 'granted'],
])('on %s %s, reports %s as %s before any prompt', async (os, version, statusName, expected) => {
  mockDevice(os, version, statusName);

  expect(await createNotificationPermission(createStorage()).getPermissionStatus()).toBe(expected);
});

test('returns the answer to the prompt', async () => {
  mockDevice('android', 33, 'AUTHORIZED');

  expect(await createNotificationPermission(createStorage()).requestPermission()).toBe('granted');
});

test('reports a refused Android prompt as denied after a restart', async () => {
  mockDevice('android', 33, 'DENIED');
  const storage = createStorage();

  await createNotificationPermission(storage).requestPermission();

  expect(await createNotificationPermission(storage).getPermissionStatus()).toBe('denied');
});
