import { NETWORK_ERROR_CODE } from '../../api/ApiError';
import { createSyncLoop } from '../syncLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries with a delay that doubles up to 30 seconds', async () => {
  const attemptSeconds = [];
  const loop = createSyncLoop(() => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject({ code: NETWORK_ERROR_CODE });
  });

  await loop.requestSync();
  await jest.advanceTimersByTimeAsync(91_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test.each([
  [{ code: NETWORK_ERROR_CODE }, true],
  [{ status: 503 }, true],
  [{ status: 500 }, false],
  [{ status: 429 }, false],
])('after the failure %j, isOffline is %s', async (error, isOffline) => {
  const loop = createSyncLoop(() => Promise.reject(error));

  await loop.requestSync();

  expect(loop.status.getState()).toEqual({ isOffline, error });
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
