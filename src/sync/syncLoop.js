import { NETWORK_ERROR_CODE } from '../api/ApiError';
import { createObservable } from '../utils/observable';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// Realtime events normally start a sync. Polling covers networks that block WebSockets.
const POLL_INTERVAL_MS = 60_000;

function isServerUnreachable(error) {
  return error.code === NETWORK_ERROR_CODE || error.status >= 500;
}

/** Runs `syncOnce` one call at a time, and again with backoff after a failure. */
export function createSyncLoop(syncOnce) {
  const status = createObservable({ isOffline: false, error: null });
  let activeRun = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  function getNextDelayMs() {
    if (failureCount === 0) {
      return POLL_INTERVAL_MS;
    }
    return Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  }

  async function runRequestedSyncs() {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      try {
        await syncOnce();
        failureCount = 0;
        status.updateState({ isOffline: false, error: null });
      } catch (error) {
        failureCount += 1;
        status.updateState({ isOffline: isServerUnreachable(error), error });
      }
    }

    activeRun = null;
    if (!isStopped) {
      timer = setTimeout(requestSync, getNextDelayMs());
    }
  }

  /** Resolves after a sync that started after this call. A failure shows in `status`. */
  async function requestSync() {
    if (isStopped) {
      return;
    }
    clearTimeout(timer);
    isRunRequested = true;
    activeRun ??= runRequestedSyncs();
    await activeRun;
  }

  return {
    status,
    requestSync,

    handleConnectivityChange(isConnected) {
      if (isConnected) {
        requestSync();
      } else {
        status.updateState({ isOffline: true });
      }
    },

    stopLoop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
