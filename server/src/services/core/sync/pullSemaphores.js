import { createFairSemaphore, ServerBusyError } from '../concurrency/fairSemaphore.js';

// Phones that sync together wait in these queues, so that edits do not wait behind them for a
// database connection. The key is the workspace id.

// The app abandons a request after 15 s.
const QUEUE_TIMEOUT_MS = 10_000;

export const MAX_WAITER_COUNT_FOR_FIRST_PAGE = 50;

export const syncStateSemaphore = createFairSemaphore({
  name: 'sync state requests',
  maxPermitCountPerKey: 3,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

/** For pages of a change feed or a working set, which take much longer than the sync state. */
const syncPageSemaphore = createFairSemaphore({
  name: 'sync page requests',
  maxPermitCountPerKey: 2,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

export function hasQueuedSyncPages(workspaceId) {
  return syncPageSemaphore.getWaiterCount(workspaceId) > 0;
}

/** A client starts again after a refused page, so first pages are refused long before later ones. */
export async function runWithPagePermit(workspaceId, cursor, loadPage) {
  const waiterCount = syncPageSemaphore.getWaiterCount(workspaceId);
  if (!cursor && waiterCount >= MAX_WAITER_COUNT_FOR_FIRST_PAGE) {
    throw new ServerBusyError(`${waiterCount} sync page requests are already queued`);
  }
  return syncPageSemaphore.runWithPermit(workspaceId, loadPage);
}
