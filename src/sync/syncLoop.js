import { NETWORK_ERROR_CODE } from '../api/ApiError';
import { createObservable } from '../utils/observable';
import { createSerialQueue } from '../utils/serialQueue';
import { BULK_IDLE_TIMEOUT_MS } from './bulkWork';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

// Realtime events normally bring changes. Polling covers lost events and blocked WebSockets.
const MIN_POLL_INTERVAL_MS = 45_000;

// Bad Gateway, Service Unavailable and Gateway Timeout.
const UNREACHABLE_STATUSES = [502, 503, 504];

function isServerUnreachable(error) {
  const isUnavailable = UNREACHABLE_STATUSES.includes(error.status) && error.code !== 'SERVER_BUSY';
  return error.code === NETWORK_ERROR_CODE || isUnavailable;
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
 * @typedef {object} SyncOptions
 * @property {boolean} needsPull False when realtime events can take the pull's place.
 * @property {boolean} defersBulkChanges
 *
 * @typedef {object} SyncResult
 * @property {boolean} [hasDeferredChanges]
 * @property {boolean} [hasBulkChanges] An event showed that bulk work continues.
 * @property {number} [maxRefetchDelayMs] The time over which the workspace's phones spread requests.
 * @property {boolean} [keepsPollTime] Neither a pull nor an event showed that the cache is current.
 */

/**
 * Runs `syncOnce` one call at a time, and again with backoff after a failure.
 * @param {(options: SyncOptions) => Promise<SyncResult | void>} syncOnce
 */
export function createSyncLoop(syncOnce) {
  const status = createObservable({ isOffline: false, error: null });
  const enqueueRun = createSerialQueue();
  let queuedRun = null;
  let needsPull = true;
  let needsFullSync = false;
  let isStopped = false;
  let failureCount = 0;
  let retryAfterTime = 0;
  let pollTime = 0;
  let deferredPullTime = null;
  let timer;

  /** Only further bulk work postpones the pull of deferred changes. */
  function getPullDelayMs(result = {}) {
    const { hasDeferredChanges, hasBulkChanges, keepsPollTime, maxRefetchDelayMs = 0 } = result;
    if (!hasDeferredChanges) {
      deferredPullTime = null;
      pollTime = keepsPollTime ? pollTime : Date.now() + addJitter(MIN_POLL_INTERVAL_MS);
      return Math.max(0, pollTime - Date.now());
    }
    if (hasBulkChanges || !deferredPullTime) {
      deferredPullTime =
        Date.now() + addJitter(BULK_IDLE_TIMEOUT_MS) + Math.random() * maxRefetchDelayMs;
    }
    return Math.max(0, deferredPullTime - Date.now());
  }

  /** Returns the delay of the next sync. */
  async function attemptSync() {
    const options = { needsPull, defersBulkChanges: !needsFullSync };
    needsPull = false;
    needsFullSync = false;

    try {
      const result = await syncOnce(options);
      failureCount = 0;
      status.updateState({ isOffline: false, error: null });
      return getPullDelayMs(result);
    } catch (error) {
      needsPull = true;
      needsFullSync ||= !options.defersBulkChanges;
      failureCount += 1;
      retryAfterTime = error.retryAfterMs ? Date.now() + error.retryAfterMs : 0;
      status.updateState({ isOffline: isServerUnreachable(error), error });
      return getRetryDelayMs(failureCount, error.retryAfterMs);
    }
  }

  function handleTimer() {
    retryAfterTime = 0;
    deferredPullTime = null;
    needsPull = true;
    enqueueSync();
  }

  async function runQueuedSync() {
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
    queuedRun ??= enqueueRun(runQueuedSync);
    return queuedRun;
  }

  /**
   * Resolves after a full sync that started after this call. Calls during one sync share the next.
   * A failure shows in `status`. Within a failure's Retry-After time, it resolves without a sync.
   */
  function requestSync() {
    needsPull = true;
    needsFullSync = true;
    return enqueueSync();
  }

  /** After a 503, the scheduled retry takes this sync's place. */
  function requestEventSync() {
    if (status.getState().error?.status !== 503) {
      enqueueSync();
    }
  }

  return {
    status,
    requestSync,
    requestEventSync,
    requestPush: enqueueSync,

    /** Starts a sync with a pull that can defer bulk changes. */
    requestRealtimeSync() {
      needsPull = true;
      requestEventSync();
    },

    handleConnectivityChange(isConnected) {
      if (isConnected) {
        requestSync();
      } else {
        // Only a request shows that the server is reachable again.
        needsPull = true;
        status.updateState({ isOffline: true });
      }
    },

    stopLoop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
