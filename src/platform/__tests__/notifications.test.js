import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const HOUR_MS = 3_600_000;
const NOTIFICATION = { id: 'ticket-1', title: 'R&D <urgent>', body: 'Due in <1 hour', data: {} };

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['android', { title: 'R&amp;D &lt;urgent&gt;', body: 'Due in &lt;1 hour' }],
  ['ios', { title: 'R&D <urgent>', body: 'Due in <1 hour' }],
])('on %s, displays markup characters literally', async (os, expectedText) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotifications().showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(expectedText);
});

test('opens the app when an Android notification is pressed', async () => {
  await createNotifications().showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].android.pressAction.id).toBe('default');
});

test.each([
  ['ENABLED', true],
  ['NOT_SUPPORTED', true],
  ['DISABLED', false],
])('with the alarm setting %s, canScheduleExactReminders is %s', async (setting, expected) => {
  const android = { alarm: AndroidNotificationSetting[setting] };
  notifee.getNotificationSettings.mockResolvedValueOnce({ android });

  expect(await createNotifications().canScheduleExactReminders()).toBe(expected);
});

test.each([
  [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [false, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with isExact %s, schedules a reminder as %s', async (isExact, expectedType) => {
  const timestamp = Date.now() + HOUR_MS;

  await createNotifications().scheduleReminder({ ...NOTIFICATION, timestamp, isExact });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'ticket-1' }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType[expectedType] },
    },
  );
});

test('does not schedule a reminder in the past', async () => {
  const timestamp = Date.now() - HOUR_MS;

  await createNotifications().scheduleReminder({ ...NOTIFICATION, timestamp });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancels only the given reminders', async () => {
  await createNotifications().cancelReminders(['ticket-1', 'task-2']);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['ticket-1'], ['task-2']]);
});

test.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('on %s, opens the system settings', async (os, expectedFunction) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotifications().openSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
