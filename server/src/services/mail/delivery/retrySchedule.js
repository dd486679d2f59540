import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10 * millisecondsInMinute;

// Each delay is this share of the time since the first failure, which is exponential backoff.
const BACKOFF_FACTOR = 0.25;

/** @param {Date} deferredAt The time of the first temporary failure. */
export function getNextAttemptTime(deferredAt, now) {
  const delayMs = clamp(
    (now - deferredAt) * BACKOFF_FACTOR,
    MIN_RETRY_DELAY_MS,
    MAX_RETRY_DELAY_MS,
  );
  return addMilliseconds(now, delayMs);
}

/** @param {Date | null} deferredAt */
export function hasRetryPeriodEnded(deferredAt, now, retryPeriodMs = millisecondsInDay) {
  return deferredAt !== null && now - deferredAt >= retryPeriodMs;
}
