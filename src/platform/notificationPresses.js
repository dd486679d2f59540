import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/** Registers notifee's event handlers. A press that has no listener yet is kept until one asks. */
export function createNotificationPresses() {
  const listeners = new Set();
  let pendingNotification = null;
  let lastConsumedId = null;

  function consumePress(notification) {
    pendingNotification = null;
    lastConsumedId = notification.id;
    return JSON.parse(notification.data.json);
  }

  function dispatchPendingPress() {
    if (pendingNotification && listeners.size > 0) {
      const data = consumePress(pendingNotification);
      listeners.forEach((listener) => listener(data));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      pendingNotification = detail.notification;
      dispatchPendingPress();
    }
  }

  /** iOS reports the launching press as an event. Android may report it both ways. */
  async function findLaunchNotification() {
    if (Platform.OS !== 'android') {
      return null;
    }

    const launch = await notifee.getInitialNotification();
    return launch && launch.notification.id !== lastConsumedId ? launch.notification : null;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialPress() {
      const notification = pendingNotification ?? (await findLaunchNotification());
      return notification ? consumePress(notification) : null;
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      dispatchPendingPress();

      return () => {
        listeners.delete(listener);
      };
    },
  };
}
