import { createFairSemaphore } from '../concurrency/fairSemaphore.js';

// Phones that sync together wait in these queues, so that edits do not wait behind them for a
// database connection. The key is the workspace id.

// The app abandons a request after 15 s.
const QUEUE_TIMEOUT_MS = 10_000;

export const syncStateSemaphore = createFairSemaphore({
  name: 'sync state requests',
  maxPermitCountPerKey: 3,
  timeoutMs: QUEUE_TIMEOUT_MS,
});

/** For pages of a change feed or a working set, which take much longer than the sync state. */
export const syncPageSemaphore = createFairSemaphore({
  name: 'sync page requests',
  maxPermitCountPerKey: 2,
  timeoutMs: QUEUE_TIMEOUT_MS,
});
