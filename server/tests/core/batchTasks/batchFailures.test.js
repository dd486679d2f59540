import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { BatchTask } from '../../../src/models/BatchTask.js';
import { ENROLLMENT_DELETION_TASK } from '../../../src/services/automation/sequences/sequences.js';
import {
  advanceBatchTask,
  findPendingBatchTasks,
} from '../../../src/services/core/batchTasks/batchTasks.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { pauseBatchTasks } from '../../helpers/batchTaskFixtures.js';
import { listIds } from '../../helpers/responses.js';
import { listNotificationKinds } from '../../helpers/ticketFixtures.js';

let admin;
let runBatch;

beforeEach(async () => {
  admin = await createAdminClient();
  await pauseBatchTasks();
  runBatch = vi.spyOn(ENROLLMENT_DELETION_TASK, 'runBatch');
  runBatch.mockRejectedValue(new Error('Batch failed'));
  onTestFinished(() => runBatch.mockRestore());
});

async function createTask(values) {
  const task = await BatchTask.create({
    workspaceId: admin.workspace.id,
    name: ENROLLMENT_DELETION_TASK.name,
    payload: {},
    actor: { type: 'system' },
    ...values,
  });
  onTestFinished(() => task.destroy());
  return task;
}

async function runFailingBatch(task) {
  await expect(advanceBatchTask(task)).rejects.toThrow('Batch failed');
}

test.each([
  [0, 15],
  [3, 120],
  [2000, 3600],
])('a failure after %i others postpones the task by %i s', async (failureCount, delaySeconds) => {
  const task = await createTask({ failureCount });
  const startTime = new Date();

  await runFailingBatch(task);

  const { nextAttemptAt } = await task.reload();
  expect(differenceInSeconds(nextAttemptAt, startTime)).toBeGreaterThanOrEqual(delaySeconds);
  expect(differenceInSeconds(nextAttemptAt, new Date())).toBeLessThanOrEqual(delaySeconds);
});

test.each([
  [null, true],
  ['2020-01-01T00:00:00Z', true],
  ['2099-01-01T00:00:00Z', false],
])('a task with nextAttemptAt %s is pending: %s', async (nextAttemptAt, isPending) => {
  const { id } = await createTask({ nextAttemptAt });

  expect(listIds(await findPendingBatchTasks()).includes(id)).toBe(isPending);
});

test("repeated failures notify the edit's author once", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const task = await createTask({ failureCount: 3, actor: { type: 'member', member: rep.member } });

  await runFailingBatch(task);
  await runFailingBatch(task);
  await runFailingBatch(task);

  expect(await listNotificationKinds(rep)).toEqual(['batch_task_failing']);
});

test('the fifth failure of a task without an author notifies the admins', async () => {
  await runFailingBatch(await createTask({ failureCount: 4 }));

  expect(await listNotificationKinds(admin)).toEqual(['batch_task_failing']);
});

test('a committed batch resets the backoff', async () => {
  const task = await createTask({ failureCount: 4, nextAttemptAt: new Date(0) });
  runBatch.mockResolvedValue(true);

  await advanceBatchTask(task);

  expect((await task.reload()).get()).toMatchObject({ failureCount: 0, nextAttemptAt: null });
});
