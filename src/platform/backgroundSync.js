import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that Android and iOS accept.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The OS throttles an app that leaves a task unfinished, so a failed sync finishes it too. */
async function runTask(taskId, runSync) {
  try {
    await runSync();
  } catch (error) {
    console.warn(`Background sync failed: ${error.message}`);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Asks the OS to call `runSync` periodically while the app is in the background. */
export async function startBackgroundSync(runSync) {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      (taskId) => runTask(taskId, runSync),
      (taskId) => BackgroundFetch.finish(taskId),
    );
  } catch (error) {
    // iOS rejects when Background App Refresh is off. Foreground sync is unaffected.
    console.warn(`Background sync is unavailable, status ${error.message}`);
  }
}

/** Registers `runSync` as the task that Android starts when the app is not running. */
export function registerHeadlessSync(runSync) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
    if (hasTimedOut) {
      BackgroundFetch.finish(taskId);
      return;
    }

    await runTask(taskId, runSync);
  });
}
