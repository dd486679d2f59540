// notifee's limit on Android.
const MAX_REMINDER_COUNT = 50;

/** Keeps notifications in `state`. `pressNotification` simulates a tap on one. */
export function createFakeNotifications() {
  const pressListeners = new Set();
  const state = {
    permissionStatus: 'undetermined',
    permissionAnswer: 'granted',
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

    cancelReminders,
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
