import { once } from 'es-toolkit';
import { ApiError } from '../../../errors.js';

const RETRY_AFTER_SECONDS = 5;

export const MAX_WAITER_COUNT_PER_KEY = 200;

export class ServerBusyError extends ApiError {
  constructor(message) {
    super(503, 'SERVER_BUSY', message);
    this.retryAfterSeconds = RETRY_AFTER_SECONDS;
  }
}

/**
 * Limits one kind of concurrent work in this process. Waiting keys, such as workspace ids, get
 * permits in round-robin order.
 * @param {string} options.name The plural noun by which errors name the work.
 * @param {number} options.timeoutMs The longest wait for a permit.
 */
export function createFairSemaphore({
  name,
  maxPermitCount = Infinity,
  maxPermitCountPerKey = maxPermitCount,
  maxWaiterCountPerKey = MAX_WAITER_COUNT_PER_KEY,
  timeoutMs,
}) {
  const queuesByKey = new Map();
  let totalPermitCount = 0;

  /** Moves the queue behind all others, or removes it when it is unused. */
  function rotateQueue(queue) {
    queuesByKey.delete(queue.key);
    if (queue.permitCount > 0 || queue.waiters.size > 0) {
      queuesByKey.set(queue.key, queue);
    }
  }

  function adjustPermitCount(queue, difference) {
    queue.permitCount += difference;
    totalPermitCount += difference;
    rotateQueue(queue);
  }

  function hasFreePermit(queue) {
    return queue.permitCount < maxPermitCountPerKey && totalPermitCount < maxPermitCount;
  }

  function takePermit(queue) {
    adjustPermitCount(queue, 1);
    return once(() => releasePermit(queue));
  }

  function grantNextPermit() {
    const queue = [...queuesByKey.values()].find(
      (candidate) => candidate.waiters.size > 0 && hasFreePermit(candidate),
    );
    if (!queue) {
      return;
    }

    const [waiter] = queue.waiters;
    queue.waiters.delete(waiter);
    clearTimeout(waiter.timer);
    waiter.resolve(takePermit(queue));
  }

  function releasePermit(queue) {
    adjustPermitCount(queue, -1);
    grantNextPermit();
  }

  function expireWaiter(queue, waiter) {
    queue.waiters.delete(waiter);
    if (queue.waiters.size === 0) {
      rotateQueue(queue);
    }
    waiter.reject(new ServerBusyError(`The queue of ${name} exceeded ${timeoutMs} ms`));
  }

  /** Returns a function that releases the permit. Throws ServerBusyError. */
  async function acquirePermit(key) {
    const queue = queuesByKey.get(key) ?? { key, permitCount: 0, waiters: new Set() };
    if (hasFreePermit(queue)) {
      return takePermit(queue);
    }
    if (queue.waiters.size === maxWaiterCountPerKey) {
      throw new ServerBusyError(`${maxWaiterCountPerKey} ${name} are already queued`);
    }

    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => expireWaiter(queue, waiter), timeoutMs);
      const waiter = { resolve, reject, timer };
      queue.waiters.add(waiter);
      queuesByKey.set(key, queue);
    });
  }

  async function runWithPermit(key, callback) {
    const releaseAcquiredPermit = await acquirePermit(key);
    try {
      return await callback();
    } finally {
      releaseAcquiredPermit();
    }
  }

  return {
    listActiveKeys: () => [...queuesByKey.keys()],
    getWaiterCount: (key) => queuesByKey.get(key)?.waiters.size ?? 0,
    acquirePermit,
    runWithPermit,
  };
}
