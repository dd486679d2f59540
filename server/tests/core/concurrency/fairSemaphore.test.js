import { noop, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createFairSemaphore,
  MAX_WAITER_COUNT_PER_KEY,
} from '../../../src/services/core/concurrency/fairSemaphore.js';

const BUSY_ERROR = { status: 503, code: 'SERVER_BUSY' };

function createSemaphore(options) {
  return createFairSemaphore({ name: 'tasks', maxPermitCount: 1, timeoutMs: 60_000, ...options });
}

test('grants permits to waiting keys in round-robin order', async () => {
  const { runWithPermit } = createSemaphore();
  const servedKeys = [];

  await Promise.all(
    ['first', 'first', 'first', 'second', 'second'].map((key) =>
      runWithPermit(key, () => servedKeys.push(key)),
    ),
  );

  expect(servedKeys).toEqual(['first', 'second', 'first', 'second', 'first']);
});

test('a key at its limit times out, while another key gets a permit', async () => {
  const semaphore = createSemaphore({ maxPermitCount: 2, maxPermitCountPerKey: 1, timeoutMs: 0 });
  await semaphore.acquirePermit('first');

  const results = await Promise.allSettled(['first', 'second'].map(semaphore.acquirePermit));

  expect(results).toMatchObject([{ reason: BUSY_ERROR }, { status: 'fulfilled' }]);
});

test('refuses at once when the key’s queue is full', async () => {
  const { acquirePermit, runWithPermit } = createSemaphore();
  const releasePermit = await acquirePermit('first');
  const queuedRuns = range(MAX_WAITER_COUNT_PER_KEY).map(() => runWithPermit('first', noop));

  await expect(acquirePermit('first')).rejects.toMatchObject(BUSY_ERROR);

  releasePermit();
  await Promise.all(queuedRuns);
});

test('releases the permit of a callback that throws', async () => {
  const { runWithPermit } = createSemaphore({ timeoutMs: 0 });
  await runWithPermit('first', () => Promise.reject(new Error('Failed'))).catch(noop);

  expect(await runWithPermit('first', () => 'result')).toBe('result');
});

test('a permit that is released twice frees one permit', async () => {
  const { acquirePermit } = createSemaphore({ timeoutMs: 0 });
  const releasePermit = await acquirePermit('first');
  releasePermit();
  await acquirePermit('first');

  releasePermit();

  await expect(acquirePermit('second')).rejects.toMatchObject(BUSY_ERROR);
});
