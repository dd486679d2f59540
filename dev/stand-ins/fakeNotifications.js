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
    getInitialPress: async () => state.initialPress,
    async requestPermission() {
      state.permissionStatus = state.permissionAnswer;
      return state.permissionStatus;
    },
    async openSettings() {},
    async showNotification(notification) {
      state.shownNotifications.push(notification);
    },
    async scheduleReminder(reminder) {
      state.reminders = [...state.reminders.filter(({ id }) => id !== reminder.id), reminder];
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
