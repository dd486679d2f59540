import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const DATA = { recordType: 'lead', recordId: 'lead-1', parentId: null };

let notifications;
let notification;
let listener;

function emitEvent(registrationMethod, type) {
  const [handleEvent] = notifee[registrationMethod].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  listener = jest.fn();

  notifications = createNotifications();
  await notifications.showNotification({ id: 'notification-1', title: 'New lead', data: DATA });
  [notification] = notifee.displayNotification.mock.lastCall;
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'passes the data of a press from %s to the listener',
  async (registrationMethod) => {
    notifications.subscribeToPresses(listener);

    await emitEvent(registrationMethod, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[DATA]]);
  },
);

test('ignores a dismissal', async () => {
  notifications.subscribeToPresses(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('stops calling the listener after unsubscribe', async () => {
  const unsubscribe = notifications.subscribeToPresses(listener);
  unsubscribe();

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a press until a listener subscribes', async () => {
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('has no initial press after an ordinary launch', async () => {
  expect(await notifications.getInitialPress()).toBeNull();
});

test('returns the press that launched the Android app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  expect(await notifications.getInitialPress()).toEqual(DATA);
});

test.each(['android', 'ios'])('on %s, returns a launching press only once', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  const presses = [await notifications.getInitialPress(), await notifications.getInitialPress()];

  expect(presses).toEqual([DATA, null]);
});
