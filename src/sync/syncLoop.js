import { NETWORK_ERROR_CODE } from '../api/ApiError';
import { createObservable } from '../utils/observable';
import { createSerialQueue } from '../utils/serialQueue';
import { BULK_IDLE_TIMEOUT_MS } from './bulkWork';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

// Realtime events normally start a sync. Polling covers networks that block WebSockets.
const MIN_POLL_INTERVAL_MS = 45_000;

// Bad Gateway, Service Unavailable and Gateway Timeout.
const UNREACHABLE_STATUSES = [502, 503, 504];

function isServerUnreachable(error) {
  return error.code === NETWORK_ERROR_CODE || UNREACHABLE_STATUSES.includes(error.status);
}

/** Returns one to two times `delayMs`, so that phones that failed together do not retry together. */
function addJitter(delayMs) {
  return delayMs * (1 + Math.random());
}

export function getRetryDelayMs(failureCount, retryAfterMs = 0) {
  const backoffMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return addJitter(Math.max(backoffMs, retryAfterMs));
}

/**
 * Runs `syncOnce` one call at a time, and again with backoff after a failure.
 * @param {(options: { defersBulkChanges: boolean }) => Promise<{ hasDeferredChanges?: boolean } | void>} syncOnce
 */
export function createSyncLoop(syncOnce) {
  const status = createObservable({ isOffline: false, error: null });
  const enqueueRun = createSerialQueue();
  let queuedRun = null;
  let needsFullSync = false;
  let isStopped = false;
  let failureCount = 0;
  let retryAfterTime = 0;
  let timer;

  /** Returns the delay of the next sync. */
  async function attemptSync() {
    const isFullSync = needsFullSync;
    needsFullSync = false;

    try {
      const result = await syncOnce({ defersBulkChanges: !isFullSync });
      failureCount = 0;
      status.updateState({ isOffline: false, error: null });
      return addJitter(result?.hasDeferredChanges ? BULK_IDLE_TIMEOUT_MS : MIN_POLL_INTERVAL_MS);
    } catch (error) {
      needsFullSync ||= isFullSync;
      failureCount += 1;
      retryAfterTime = error.retryAfterMs ? Date.now() + error.retryAfterMs : 0;
      status.updateState({ isOffline: isServerUnreachable(error), error });
      return getRetryDelayMs(failureCount, error.retryAfterMs);
    }
  }

  function handleTimer() {
    retryAfterTime = 0;
    enqueueSync();
  }

  async function runSync() {
    queuedRun = null;
    if (isStopped || Date.now() < retryAfterTime) {
      return;
    }

    clearTimeout(timer);
    const delayMs = await attemptSync();
    if (!isStopped) {
      timer = setTimeout(handleTimer, delayMs);
    }
  }

  function enqueueSync() {
    queuedRun ??= enqueueRun(runSync);
    return queuedRun;
  }

  /**
   * Resolves after a full sync that started after this call. Calls during one sync share the next.
   * A failure shows in `status`. Within a failure's Retry-After time, it resolves without a sync.
   */
  function requestSync() {
    needsFullSync = true;
    return enqueueSync();
  }

  return {
    status,
    requestSync,

    /** Starts a sync that can defer bulk changes. After a 503, the scheduled retry does so. */
    requestRealtimeSync() {
      if (status.getState().error?.status !== 503) {
        enqueueSync();
      }
    },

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
