import { NETWORK_ERROR_CODE } from '../api/ApiError';
import { createObservable } from '../utils/observable';
import { createSerialQueue } from '../utils/serialQueue';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// Realtime events normally start a sync. Polling covers networks that block WebSockets.
const POLL_INTERVAL_MS = 60_000;

// Bad Gateway, Service Unavailable and Gateway Timeout.
const UNREACHABLE_STATUSES = [502, 503, 504];

function isServerUnreachable(error) {
  return error.code === NETWORK_ERROR_CODE || UNREACHABLE_STATUSES.includes(error.status);
}

export function getRetryDelayMs(failureCount) {
  return Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

/** Runs `syncOnce` one call at a time, and again with backoff after a failure. */
export function createSyncLoop(syncOnce) {
  const status = createObservable({ isOffline: false, error: null });
  const enqueueRun = createSerialQueue();
  let queuedRun = null;
  let isStopped = false;
  let failureCount = 0;
  let timer;

  async function runSync() {
    queuedRun = null;
    clearTimeout(timer);
    if (isStopped) {
      return;
    }

    try {
      await syncOnce();
      failureCount = 0;
      status.updateState({ isOffline: false, error: null });
    } catch (error) {
      failureCount += 1;
      status.updateState({ isOffline: isServerUnreachable(error), error });
    }

    if (!isStopped) {
      const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount);
      timer = setTimeout(requestSync, delayMs);
    }
  }

  /**
   * Resolves after a sync that started after this call. Calls during one sync share the next. A
   * failure shows in `status`.
   */
  function requestSync() {
    queuedRun ??= enqueueRun(runSync);
    return queuedRun;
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
