import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import he from 'he';
import { Linking, Platform } from 'react-native';

import { lightColors } from '../design-system/tokens/colors';
import { createNotificationPermission } from './notificationPermission';
import { createNotificationPresses } from './notificationPresses';

// MainApplication.kt creates this channel.
const ANDROID_CHANNEL_ID = 'alerts';

const FIRST_ANDROID_API_LEVEL_WITH_ALARM_PERMISSION = 31;

/** The alarm is exact wherever that needs no permission. Both types fire in Doze mode. */
function getAlarmType() {
  return Platform.Version < FIRST_ANDROID_API_LEVEL_WITH_ALARM_PERMISSION
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/** On Android, notifee parses `title` and `body` as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? he.escape(text) : text;
}

function buildNotification({ id, title, body, data }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body ?? ''),
    // notifee rejects null and boolean values in `data`.
    data: { json: JSON.stringify(data ?? {}) },
    android: {
      channelId: ANDROID_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifications(storage) {
  return {
    ...createNotificationPermission(storage),
    ...createNotificationPresses(),

    openSettings() {
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },

    async showNotification(notification) {
      await notifee.displayNotification(buildNotification(notification));
    },

    /** Replaces the reminder with the same `id`. A `timestamp` in the past schedules nothing. */
    async scheduleReminder({ timestamp, ...notification }) {
      if (timestamp <= Date.now()) {
        return;
      }

      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type: getAlarmType() },
      });
    },

    listReminderIds: () => notifee.getTriggerNotificationIds(),

    async cancelReminders(ids) {
      await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
