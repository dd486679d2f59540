import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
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

    /** From Android 14, it is false until the user allows "Alarms & reminders". */
    async canScheduleExactReminders() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },

    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async showNotification(notification) {
      await notifee.displayNotification(buildNotification(notification));
    },

    /**
     * Replaces the reminder with the same `id`. A `timestamp` in the past schedules nothing.
     * `isExact` requires `canScheduleExactReminders()`, or notifee drops the alarm without an error.
     */
    async scheduleReminder({ timestamp, isExact, ...notification }) {
      if (timestamp <= Date.now()) {
        return;
      }

      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      });
    },

    listReminderIds: () => notifee.getTriggerNotificationIds(),

    async cancelReminders(ids) {
      await Promise.all(ids.map((id) => notifee.cancelTriggerNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
