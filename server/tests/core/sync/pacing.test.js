import { noop, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import {
  createChangeSubscriber,
  MIN_EVENT_INTERVAL_MS,
} from '../../../src/realtime/changeSubscriber.js';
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

test('a socket gets the first change at once, and the next second’s changes in one event', () => {
  const clock = { workspaceUpdatedAt: 'T0' };
  const actor = createMemberActor({ role: 'admin' });
  const events = [];
  const emit = (_name, { entities }) => events.push({ entities, time: performance.now() });
  const pacer = { scheduleTask: (_key, runTask) => runTask() };
  const subscriber = createChangeSubscriber({ data: { clock, actor, claims: {} }, emit }, pacer);

  runWithFakeTimers(() => {
    for (const [index, entityName] of ['leads', 'leads', 'contacts', 'leads'].entries()) {
      subscriber.handleChanges([{ entityName, readerIds: null, changedAt: `T${index}` }], clock);
      vi.advanceTimersByTime(200);
    }
  });

  expect(events).toEqual([
    { entities: { leads: 'T0' }, time: 0 },
    { entities: { leads: 'T3', contacts: 'T2' }, time: MIN_EVENT_INTERVAL_MS },
  ]);
});

test('a long queue of sync pages refuses a first page, and accepts a later one', async () => {
  const cursors = [...Array(2 * MAX_WAITER_COUNT_FOR_FIRST_PAGE).fill('next'), undefined, 'next'];

  const results = await Promise.allSettled(
    cursors.map((cursor) => runWithPagePermit('workspace', cursor, noop)),
  );

  expect(results.slice(-2)).toMatchObject([{ reason: { status: 503 } }, { status: 'fulfilled' }]);
});
