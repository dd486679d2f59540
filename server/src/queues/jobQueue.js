import {
  createPostgresBackend,
  DEFAULT_SCHEMA,
  DelayedError,
  Queue,
  setDefaultBackendFactory,
} from 'bullmq';
import { createConnectionPool } from '../config/database.js';
import { logger } from '../config/logger.js';

export const SCHEDULE_QUEUE_NAME = 'schedules';

// Each worker holds one pooled connection for LISTEN; these are for all other statements.
const SHARED_CONNECTION_COUNT = 4;

// A finished job is removed so that its id can be enqueued again; its row holds the outcome.
const DEFAULT_JOB_OPTIONS = { removeOnComplete: true, removeOnFail: true };

setDefaultBackendFactory(createPostgresBackend);

const queuesByName = new Map();
let connectionPool;

export async function openQueues(queueDefinitions) {
  const definitions = [...queueDefinitions, { name: SCHEDULE_QUEUE_NAME }];
  connectionPool = createConnectionPool({
    max: definitions.length + SHARED_CONNECTION_COUNT,
    // BullMQ sets its schema only on a pool that it creates itself.
    options: `-c search_path=${DEFAULT_SCHEMA}`,
  });
  // Every queue and every worker adds its own listeners to the pool.
  connectionPool.setMaxListeners(0);

  for (const { name, jobOptions } of definitions) {
    const queue = new Queue(name, {
      connection: connectionPool,
      defaultJobOptions: { ...DEFAULT_JOB_OPTIONS, ...jobOptions },
    });
    queue.on('error', (error) => logger.warn({ err: error, queueName: name }, 'Queue error'));
    queuesByName.set(name, queue);
  }
  await Promise.all([...queuesByName.values()].map((queue) => queue.waitUntilReady()));
}

export async function closeQueues() {
  await Promise.all([...queuesByName.values()].map((queue) => queue.close()));
  await connectionPool.end();
}

export function getQueue(queueName) {
  return queuesByName.get(queueName);
}

export function getQueueConnection() {
  return connectionPool;
}

/** Enqueues the job for a row. The row id is the job id, so a repeated call adds nothing. */
export function enqueueJob(queueName, { id, workspaceId }, jobOptions) {
  return getQueue(queueName).add(queueName, { id, workspaceId }, { jobId: id, ...jobOptions });
}

/** A failure is only logged: the row is committed, and the periodic sweep enqueues it later. */
export function enqueueJobAfterCommit({ transaction }, queueName, row, jobOptions) {
  transaction.afterCommit(async () => {
    try {
      await enqueueJob(queueName, row, jobOptions);
    } catch (error) {
      logger.warn({ err: error, queueName, jobId: row.id }, 'Cannot enqueue job');
    }
  });
}

/** Ends the handler of an active job, which runs again at `time`, behind the waiting jobs. */
export async function postponeJob(job, time) {
  await job.moveToDelayed(time.getTime(), job.token);
  throw new DelayedError();
}
