import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import he from 'he';
import { Linking, Platform } from 'react-native';

import { lightColors } from '../design-system/tokens/colors';
import { createNotificationPermission } from './notificationPermission';
import { createNotificationPresses } from './notificationPresses';

// MainApplication.kt creates this channel.
const ANDROID_CHANNEL_ID = 'alerts';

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
        // This alarm type fires in Doze mode and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    listReminderIds: () => notifee.getTriggerNotificationIds(),

    async cancelReminders(ids) {
      await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
