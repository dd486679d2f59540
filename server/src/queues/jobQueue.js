import { DelayedError, Queue, setDefaultBackendFactory } from 'bullmq';
import { logger } from '../config/logger.js';
import { SharedQueueConnection } from './queueConnection.js';
import { getCurrentRound, getTenantKey, reserveRounds } from './roundRobin.js';

export const SCHEDULE_QUEUE_NAME = 'schedules';

// A finished job is removed so that its id can be enqueued again; its row holds the outcome.
const DEFAULT_JOB_OPTIONS = { removeOnComplete: true, removeOnFail: true };

const DEFAULT_TIME_SLICE_MS = 2000;

const queuesByName = new Map();
const enqueueBuffersByKey = new Map();
let sharedConnection;
let isShuttingDown = false;

export async function openQueues(queueDefinitions) {
  const definitions = [...queueDefinitions, { name: SCHEDULE_QUEUE_NAME }];
  sharedConnection = new SharedQueueConnection();
  await sharedConnection.waitUntilReady();
  setDefaultBackendFactory(sharedConnection.createBackend);

  for (const { name, jobOptions } of definitions) {
    const queue = new Queue(name, {
      connection: sharedConnection.pool,
      defaultJobOptions: { ...DEFAULT_JOB_OPTIONS, ...jobOptions },
    });
    queue.on('error', (error) => logger.warn({ err: error, queueName: name }, 'Queue error'));
    queuesByName.set(name, queue);
  }
}

export async function closeQueues() {
  await waitForPendingEnqueues();
  await Promise.all([...queuesByName.values()].map((queue) => queue.close()));
  await sharedConnection.end();
}

export function getQueue(queueName) {
  return queuesByName.get(queueName);
}

export function listQueues() {
  return [...queuesByName.values()];
}

export function getQueueConnection() {
  return sharedConnection.pool;
}

/** @param {{ row: object, jobOptions?: object }[]} entries The jobs of one workspace, in order. */
export async function enqueueJobs(queueName, entries) {
  const queue = getQueue(queueName);
  const rounds = await reserveRounds(queue, getTenantKey(entries[0].row), entries.length);

  // addBulk creates temporary tables on each call, which bloats PostgreSQL's catalog.
  for (const [index, { row, jobOptions }] of entries.entries()) {
    const data = { id: row.id, workspaceId: row.workspaceId };
    await queue.add(queueName, data, { jobId: row.id, ...jobOptions, priority: rounds[index] });
  }
}

/** Enqueues the job for a row. The row id is the job id, so a repeated call adds nothing. */
export function enqueueJob(queueName, row, jobOptions) {
  return enqueueJobs(queueName, [{ row, jobOptions }]);
}

/** A failure is only logged: the rows are committed, and the periodic sweep enqueues them later. */
async function drainEnqueueBuffer(bufferKey, queueName, entries) {
  while (entries.length > 0) {
    await enqueueJobs(queueName, entries.splice(0)).catch((error) => {
      logger.warn({ err: error, queueName }, 'Cannot enqueue jobs');
    });
  }
  enqueueBuffersByKey.delete(bufferKey);
}

/** The commit does not wait for the enqueue. A workspace's jobs keep the order of their commits. */
export function enqueueJobAfterCommit({ transaction }, queueName, { id, workspaceId }, jobOptions) {
  const bufferKey = `${queueName}:${workspaceId}`;
  const entry = { row: { id, workspaceId }, jobOptions };

  transaction.afterCommit(() => {
    if (enqueueBuffersByKey.has(bufferKey)) {
      enqueueBuffersByKey.get(bufferKey).entries.push(entry);
      return;
    }
    const entries = [entry];
    const pendingDrain = drainEnqueueBuffer(bufferKey, queueName, entries);
    enqueueBuffersByKey.set(bufferKey, { entries, pendingDrain });
  });
}

/** Resolves when the jobs of the transactions that have committed so far are enqueued. */
export async function waitForPendingEnqueues() {
  await Promise.all([...enqueueBuffersByKey.values()].map((buffer) => buffer.pendingDrain));
}

/** Ends the handler of an active job, which runs again at `time`, in its workspace's next round. */
export async function postponeJob(job, time) {
  const [round] = await reserveRounds(getQueue(job.queueName), getTenantKey(job.data), 1);
  await job.changePriority({ priority: round });
  await job.moveToDelayed(time.getTime(), job.token);
  throw new DelayedError();
}

/** True for the error that ends the handler of a postponed job. A handler must rethrow it. */
export function isPostponement(error) {
  return error instanceof DelayedError;
}

/**
 * Returns `yieldIfDue`, which a long job awaits after each committed batch. It postpones the job
 * when its time slice is over and another job waits, or when the process shuts down. Its argument
 * is merged into `job.data`, for a job whose rows do not show its progress.
 */
export function createYieldFunction(job, timeSliceMs = DEFAULT_TIME_SLICE_MS) {
  const sliceEndTime = performance.now() + timeSliceMs;

  async function isYieldDue() {
    const isSliceOver = performance.now() >= sliceEndTime;
    return isShuttingDown || (isSliceOver && (await getCurrentRound(getQueue(job.queueName))) > 0);
  }

  return async function yieldIfDue(progress) {
    if (await isYieldDue()) {
      await job.updateData({ ...job.data, ...progress });
      await postponeJob(job, new Date());
    }
  };
}

/** Repeats `runBatch(job.data)`, which commits one batch, while it returns true. */
export async function runJobBatches(job, runBatch) {
  const yieldIfDue = createYieldFunction(job);
  while (await runBatch(job.data)) {
    await yieldIfDue();
  }
}

/** Makes every long job yield after its current batch. */
export function preemptLongJobs() {
  isShuttingDown = true;
}
