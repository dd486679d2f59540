import BackgroundFetch from 'react-native-background-fetch';

import { registerHeadlessSync, startBackgroundSync } from '../backgroundSync';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function configureSync(runSync) {
  await startBackgroundSync(runSync);
  const [options, handleEvent, handleTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { options, handleEvent, handleTimeout };
}

function runHeadlessTask(runSync, event) {
  registerHeadlessSync(runSync);
  const [task] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return task(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('keeps the schedule after the app is closed or the phone restarts', async () => {
  const { options } = await configureSync(jest.fn());

  expect(options).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes the task only after the sync completes', async () => {
  const steps = [];
  BackgroundFetch.finish.mockImplementation((taskId) => steps.push(`finish ${taskId}`));
  const { handleEvent } = await configureSync(() =>
    Promise.resolve().then(() => steps.push('sync')),
  );

  await handleEvent('task-1');

  expect(steps).toEqual(['sync', 'finish task-1']);
});

test('finishes the task when the sync fails', async () => {
  const { handleEvent } = await configureSync(() => Promise.reject(new Error('Network Error')));

  await handleEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes the task on timeout', async () => {
  const { handleTimeout } = await configureSync(jest.fn());

  handleTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('resolves when Background App Refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('1'));

  await expect(startBackgroundSync(jest.fn())).resolves.toBeUndefined();
});

test('syncs in the headless task', async () => {
  const runSync = jest.fn();

  await runHeadlessTask(runSync, { taskId: 'task-1', timeout: false });

  expect(runSync).toHaveBeenCalledTimes(1);
});

test('finishes a timed-out headless task without another sync', async () => {
  const runSync = jest.fn();

  await runHeadlessTask(runSync, { taskId: 'task-1', timeout: true });

  expect(runSync).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
