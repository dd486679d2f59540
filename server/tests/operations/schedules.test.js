import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createScheduleProcessor } from '../../src/queues/workers.js';
import {
  MAX_ROUND_COUNT,
  runWorkspaceRounds,
} from '../../src/services/core/workspaces/workspaceRounds.js';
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
});

describe('runWorkspaceRounds', () => {
  let largeId;
  let smallId;

  beforeEach(async () => {
    largeId = (await createAdminClient()).workspace.id;
    smallId = (await createAdminClient()).workspace.id;
  });

  function listServedIds(runBatch) {
    return runBatch.mock.calls.map(([context]) => context.workspaceId);
  }

  test('serves every workspace before the second batch of any', async () => {
    const runBatch = vi.fn().mockResolvedValueOnce(true);

    await runWorkspaceRounds([largeId, smallId], runBatch);

    expect(listServedIds(runBatch)).toEqual([largeId, smallId, largeId]);
  });

  test('leaves the rest of a backlog to the next run', async () => {
    const runBatch = vi.fn().mockResolvedValue(true);

    await runWorkspaceRounds([largeId], runBatch);

    expect(runBatch).toHaveBeenCalledTimes(MAX_ROUND_COUNT);
  });

  test('serves the other workspaces after one fails', async () => {
    const runBatch = vi.fn().mockRejectedValueOnce(new Error('Timeout'));

    await runWorkspaceRounds([largeId, smallId], runBatch);

    expect(listServedIds(runBatch)).toEqual([largeId, smallId]);
  });
});
