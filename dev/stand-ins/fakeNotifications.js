// notifee's limit on Android.
const MAX_REMINDER_COUNT = 50;

const MAX_INEXACT_DELAY_MS = 3_600_000;

/** Keeps notifications in `state`. `pressNotification` simulates a tap on one. */
export function createFakeNotifications() {
  const pressListeners = new Set();
  const state = {
    permissionStatus: 'undetermined',
    permissionAnswer: 'granted',
    isExactAlarmAllowed: true,
    initialPress: null,
    shownNotifications: [],
    reminders: [],
  };

  async function cancelReminders(ids) {
    state.reminders = state.reminders.filter((reminder) => !ids.includes(reminder.id));
  }

  return {
    state,
    pressNotification: (data) => pressListeners.forEach((listener) => listener(data)),

    /** Shows the reminders whose alarm has fired. An inexact one is as late as Android permits. */
    async deliverReminders() {
      const firedReminders = state.reminders.filter(
        ({ timestamp, isExact }) => timestamp + (isExact ? 0 : MAX_INEXACT_DELAY_MS) <= Date.now(),
      );
      state.shownNotifications.push(...firedReminders);
      await cancelReminders(firedReminders.map(({ id }) => id));
    },

    cancelReminders,
    canScheduleExactReminders: async () => state.isExactAlarmAllowed,
    getPermissionStatus: async () => state.permissionStatus,
    listReminderIds: async () => state.reminders.map((reminder) => reminder.id),
    async getInitialPress() {
      const { initialPress } = state;
      state.initialPress = null;
      return initialPress;
    },
    async requestPermission() {
      state.permissionStatus = state.permissionAnswer;
      return state.permissionStatus;
    },
    async openSettings() {},
    async openAlarmSettings() {
      state.isExactAlarmAllowed = true;
    },
    async showNotification(notification) {
      state.shownNotifications.push(notification);
    },
    async scheduleReminder(reminder) {
      if (reminder.timestamp <= Date.now()) {
        return;
      }
      if (!Number.isFinite(reminder.timestamp)) {
        throw new Error(`timestamp must be a number, received ${reminder.timestamp}`);
      }

      const otherReminders = state.reminders.filter(({ id }) => id !== reminder.id);
      if (otherReminders.length >= MAX_REMINDER_COUNT) {
        throw new Error(`At most ${MAX_REMINDER_COUNT} reminders can be scheduled`);
      }
      state.reminders = [...otherReminders, reminder];
    },
    async cancelAllNotifications() {
      state.shownNotifications = [];
      state.reminders = [];
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
