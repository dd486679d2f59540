import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { noop, range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createScheduleProcessor } from '../../src/queues/workers.js';
import { startScheduledBatchTasks } from '../../src/services/core/batchTasks/batchTasks.js';
import { createAdminClient } from '../helpers/accountFixtures.js';

describe('createScheduleProcessor', () => {
  const job = { name: 'purge' };

  test('skips a schedule whose previous run has not ended', async () => {
    const runTask = vi.fn().mockResolvedValue();
    const runSchedule = createScheduleProcessor([{ ...job, runTask }]);

    await Promise.all([runSchedule(job), runSchedule(job)]);

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  test('runs a schedule again after a failure', async () => {
    const runTask = vi.fn().mockRejectedValueOnce(new Error('Timeout'));
    const runSchedule = createScheduleProcessor([{ ...job, runTask }]);
    await expect(runSchedule(job)).rejects.toThrow('Timeout');

    await runSchedule(job);

    expect(runTask).toHaveBeenCalledTimes(2);
  });

  test('runs a frequent schedule while hourly ones wait for a permit', async () => {
    const runPurge = vi.fn(() => new Promise(noop));
    const purges = range(5).map((index) => ({
      name: `purge-${index}`,
      intervalMs: millisecondsInHour,
      runTask: runPurge,
    }));
    const reminder = { name: 'remind', intervalMs: millisecondsInMinute, runTask: vi.fn() };
    const runSchedule = createScheduleProcessor([...purges, reminder]);
    purges.forEach(runSchedule);

    await runSchedule(reminder);

    expect(runPurge).toHaveBeenCalledTimes(3);
    expect(reminder.runTask).toHaveBeenCalledTimes(1);
  });
});

test('starts a scheduled task in the other workspaces after one fails', async () => {
  const clients = [await createAdminClient(), await createAdminClient()];
  const workspaceIds = clients.map(({ workspace }) => workspace.id);
  const runBatch = vi.fn().mockRejectedValueOnce(new Error('Timeout'));

  await startScheduledBatchTasks(workspaceIds, { name: 'remind', runBatch });

  expect(runBatch.mock.calls.map(([context]) => context.workspaceId)).toEqual(workspaceIds);
});
