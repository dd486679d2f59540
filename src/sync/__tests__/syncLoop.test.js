import { NETWORK_ERROR_CODE } from '../../api/ApiError';
import { createSyncLoop } from '../syncLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a loop whose syncs fail with `error`. `attemptSeconds` collects their times. */
async function startFailingLoop(error, randomValue) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const attemptSeconds = [];
  const loop = createSyncLoop(() => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject(error);
  });
  await loop.requestSync();
  return { loop, attemptSeconds };
}

test.each([
  [0, [0, 0.5, 1.5, 3.5, 7.5, 15.5, 30.5, 45.5, 60.5]],
  [1, [0, 1, 3, 7, 15, 31, 61]],
])('with random value %i, retries with a doubling delay at %j s', async (randomValue, expected) => {
  const { attemptSeconds } = await startFailingLoop({ code: NETWORK_ERROR_CODE }, randomValue);

  await jest.advanceTimersByTimeAsync(61_000);

  expect(attemptSeconds).toEqual(expected);
});

test('sends nothing until Retry-After has passed, whatever asks for a sync', async () => {
  const { loop, attemptSeconds } = await startFailingLoop({ status: 429, retryAfterMs: 8000 }, 0.5);

  await loop.requestSync();
  loop.requestRealtimeSync();
  loop.handleConnectivityChange(true);
  await jest.advanceTimersByTimeAsync(12_000);

  expect(attemptSeconds).toEqual([0, 12]);
});

test('a realtime event does not shorten the delay after a 503', async () => {
  const { loop, attemptSeconds } = await startFailingLoop({ status: 503 }, 1);

  loop.requestRealtimeSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(attemptSeconds).toEqual([0, 1]);
});

test('syncs again within 10 seconds after it deferred changes', async () => {
  const syncOnce = jest.fn().mockResolvedValueOnce({ hasDeferredChanges: true });

  createSyncLoop(syncOnce).requestRealtimeSync();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(syncOnce).toHaveBeenCalledTimes(2);
});

test.each([
  ['other changes', false, 1],
  ['more bulk work', true, 0],
])(
  'events with %s decide when deferred changes are pulled',
  async (_name, hasBulkChanges, expectedCount) => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const syncOnce = jest.fn().mockResolvedValue({ hasDeferredChanges: true, hasBulkChanges });
    const loop = createSyncLoop(syncOnce);
    await loop.requestSync();
    syncOnce.mockClear();

    setInterval(loop.requestEventSync, 1000);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(syncOnce.mock.calls.filter(([{ needsPull }]) => needsPull)).toHaveLength(expectedCount);
  },
);

test('spreads the pull of deferred changes over maxRefetchDelayMs', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const syncOnce = jest
    .fn()
    .mockResolvedValue({ hasDeferredChanges: true, maxRefetchDelayMs: 30_000 });
  await createSyncLoop(syncOnce).requestSync();

  await jest.advanceTimersByTimeAsync(22_000);
  const earlierCallCount = syncOnce.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1000);

  expect([earlierCallCount, syncOnce.mock.calls.length]).toEqual([1, 2]);
});

test.each([
  [{ code: NETWORK_ERROR_CODE }, true],
  [{ status: 503 }, true],
  [{ status: 503, code: 'SERVER_BUSY' }, false],
  [{ status: 500 }, false],
  [{ status: 429 }, false],
])('after the failure %j, isOffline is %s', async (error, isOffline) => {
  const loop = createSyncLoop(() => Promise.reject(error));

  await loop.requestSync();

  expect(loop.status.getState()).toEqual({ isOffline, error });
});

test('polls on time while events do not advance the cursor', async () => {
  const syncOnce = jest.fn(({ needsPull }) => ({ keepsPollTime: !needsPull }));
  const loop = createSyncLoop(syncOnce);
  await loop.requestSync();

  setInterval(loop.requestEventSync, 1000);
  await jest.advanceTimersByTimeAsync(90_000);

  expect(syncOnce.mock.calls.filter(([{ needsPull }]) => needsPull).length).toBeGreaterThan(1);
});

test('runs one more sync for all requests made during a sync', async () => {
  const syncOnce = jest.fn();
  const loop = createSyncLoop(syncOnce);
  const laterRequests = [];
  syncOnce.mockImplementationOnce(() => laterRequests.push(loop.requestSync(), loop.requestSync()));

  await loop.requestSync();
  await Promise.all(laterRequests);

  expect(syncOnce).toHaveBeenCalledTimes(2);
});

test('resolves a request without waiting for a later one', async () => {
  const syncOnce = jest.fn(() => new Promise(() => {}));
  const loop = createSyncLoop(syncOnce);
  syncOnce.mockImplementationOnce(() => {
    loop.requestSync();
  });

  await expect(loop.requestSync()).resolves.toBeUndefined();
});

test('runs nothing after it is stopped', async () => {
  const syncOnce = jest.fn();
  const loop = createSyncLoop(syncOnce);
  await loop.requestSync();

  loop.stopLoop();
  await loop.requestSync();
  await jest.runAllTimersAsync();

  expect(syncOnce).toHaveBeenCalledTimes(1);
});
