import { noop, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { calculateRefetchDelayMs } from '../../../src/realtime/changeNotifier.js';
import { createChangeSubscriber } from '../../../src/realtime/changeSubscriber.js';
import { createPacer } from '../../../src/realtime/pacer.js';
import { createMemberActor } from '../../../src/services/core/access/actors.js';
import {
  MAX_WAITER_COUNT_FOR_FIRST_PAGE,
  runWithPagePermit,
} from '../../../src/services/core/sync/pullSemaphores.js';

/** `callback` is synchronous, so the test server in this process keeps its real timers. */
function runWithFakeTimers(callback) {
  vi.useFakeTimers();
  try {
    callback();
    vi.runAllTimers();
  } finally {
    vi.useRealTimers();
  }
}

test.each([
  ['grows while the process has idle time', [0.1, 0.1, 0.1, 0.1], [4, 6, 8, 10, 12]],
  ['halves, down to 2, while the process is busy', [0.1, 0.1, 0.9, 0.9, 0.9], [4, 6, 8, 4, 2, 2]],
])('the batch size %s', (_description, utilizations, expectedSizes) => {
  const batchSizes = [];
  const pacer = createPacer(() => {
    batchSizes.push(0);
    // The first call only starts the measurement.
    return utilizations[batchSizes.length - 2];
  });
  const countTask = () => (batchSizes[batchSizes.length - 1] += 1);

  runWithFakeTimers(() => range(50).forEach(() => pacer.scheduleTask('workspace', countTask)));

  expect(batchSizes.slice(0, expectedSizes.length)).toEqual(expectedSizes);
});

test('a workspace’s task does not wait for another workspace’s backlog', () => {
  const pacer = createPacer();
  const servedKeys = [];

  runWithFakeTimers(() => {
    for (const key of ['large', 'large', 'large', 'small']) {
      pacer.scheduleTask(key, () => servedKeys.push(key));
    }
  });

  expect(servedKeys).toEqual(['large', 'small', 'large', 'large']);
});

test('cancelled tasks do not run, and do not delay a later one', () => {
  const pacer = createPacer();
  const runTask = vi.fn();
  let firstBatchCallCount;

  runWithFakeTimers(() => {
    range(1000).forEach(() => pacer.scheduleTask('workspace', runTask, () => true));
    pacer.scheduleTask('workspace', runTask);
    vi.advanceTimersToNextTimer();
    firstBatchCallCount = runTask.mock.calls.length;
  });

  expect(firstBatchCallCount).toBe(1);
  expect(runTask).toHaveBeenCalledOnce();
});

test.each([
  [10, 500],
  [2000, 30_000],
])('%i sockets refetch aggregates within %i ms', (socketCount, expectedDelayMs) => {
  expect(calculateRefetchDelayMs(socketCount)).toBe(expectedDelayMs);
});

test('changes join the "changes" event that waits for the pacer', () => {
  const data = { clock: {}, actor: createMemberActor({ role: 'admin' }), claims: {} };
  const socket = { data, emit: vi.fn() };
  const subscriber = createChangeSubscriber(socket, createPacer());

  runWithFakeTimers(() => {
    subscriber.scheduleChangesEvent({ leads: 'T1', contacts: 'T1' });
    subscriber.scheduleChangesEvent({ leads: 'T2' });
  });

  const entities = { leads: 'T2', contacts: 'T1' };
  expect(socket.emit.mock.calls).toMatchObject([['changes', { entities }]]);
});

test('a long queue of sync pages refuses a first page, and accepts a later one', async () => {
  const cursors = [...Array(2 * MAX_WAITER_COUNT_FOR_FIRST_PAGE).fill('next'), undefined, 'next'];

  const results = await Promise.allSettled(
    cursors.map((cursor) => runWithPagePermit('workspace', cursor, noop)),
  );

  expect(results.slice(-2)).toMatchObject([{ reason: { status: 503 } }, { status: 'fulfilled' }]);
});
