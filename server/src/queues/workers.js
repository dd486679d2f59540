import { Worker } from 'bullmq';
import { millisecondsInHour } from 'date-fns/constants';
import { Semaphore } from 'es-toolkit';
import { logger } from '../config/logger.js';
import { getQueue, getQueueConnection, preemptLongJobs, SCHEDULE_QUEUE_NAME } from './jobQueue.js';
import { sweepQueues } from './sweep.js';

/**
 * @typedef {object} QueueDefinition
 * @property {string} name
 * @property {number} concurrency
 * @property {import('bullmq').JobsOptions} [jobOptions]
 * @property {(job: import('bullmq').Job, dependencies: object) => Promise<void>} handleJob
 *   Must be idempotent. `job.data` is `{ id, workspaceId }`. A long job uses createYieldFunction.
 * @property {() => Promise<{ id: string, workspaceId: string }[]>} findPendingRows
 *   Uses queryPendingRows where one workspace can have any number of them.
 *
 * @typedef {object} Schedule Runs in one worker process at each interval.
 * @property {string} name
 * @property {number} intervalMs
 * @property {(dependencies: object) => Promise<void>} runTask
 */

const SWEEP_INTERVAL_MS = 15_000;
const SCHEDULE_GROUP_CONCURRENCY = 3;

// A killed worker's job is retried within about twice this time.
const JOB_LOCK_DURATION_MS = 15_000;

function createWorker(queueName, concurrency, processJob) {
  const worker = new Worker(queueName, processJob, {
    connection: getQueueConnection(),
    concurrency,
    lockDuration: JOB_LOCK_DURATION_MS,
    stalledInterval: JOB_LOCK_DURATION_MS,
  });
  worker.on('error', (error) => logger.warn({ err: error, queueName }, 'Worker error'));
  worker.on('failed', (job, error) => {
    logger.error({ err: error, queueName, jobId: job?.id }, 'Job failed');
  });
  return worker;
}

/** Schedulers are stored in the database, so one outlives the release that defined it. */
export async function removeObsoleteSchedulers(schedules) {
  const queue = getQueue(SCHEDULE_QUEUE_NAME);
  for (const { key } of await queue.getJobSchedulers()) {
    if (!schedules.some(({ name }) => name === key)) {
      await queue.removeJobScheduler(key);
    }
  }
}

/**
 * Skips a schedule whose previous run has not ended. Hourly and daily schedules have their own
 * permits, because a large workspace's purges would otherwise delay the sweep and reminders.
 */
export function createScheduleProcessor(schedules, dependencies) {
  const runningNames = new Set();
  const frequentSemaphore = new Semaphore(SCHEDULE_GROUP_CONCURRENCY);
  const infrequentSemaphore = new Semaphore(SCHEDULE_GROUP_CONCURRENCY);

  return async function runSchedule({ name }) {
    // Another release that shares the database can have schedules that this one lacks.
    const schedule = schedules.find((candidate) => candidate.name === name);
    if (!schedule || runningNames.has(name)) {
      return;
    }

    const semaphore =
      schedule.intervalMs < millisecondsInHour ? frequentSemaphore : infrequentSemaphore;
    runningNames.add(name);
    await semaphore.acquire();
    try {
      await schedule.runTask(dependencies);
    } finally {
      semaphore.release();
      runningNames.delete(name);
    }
  };
}

async function startScheduleWorker(schedules, dependencies) {
  await removeObsoleteSchedulers(schedules);
  for (const { name, intervalMs } of schedules) {
    await getQueue(SCHEDULE_QUEUE_NAME).upsertJobScheduler(name, { every: intervalMs }, { name });
  }

  const runSchedule = createScheduleProcessor(schedules, dependencies);
  return createWorker(SCHEDULE_QUEUE_NAME, schedules.length, runSchedule);
}

/** Returns a function that waits for active jobs and stops the workers. */
export async function startWorkers(queueDefinitions, schedules, dependencies) {
  const sweepSchedule = {
    name: 'enqueue-pending-rows',
    intervalMs: SWEEP_INTERVAL_MS,
    runTask: () => sweepQueues(queueDefinitions),
  };

  const workers = queueDefinitions.map(({ name, concurrency, handleJob }) =>
    createWorker(name, concurrency, (job) => handleJob(job, dependencies)),
  );
  workers.push(await startScheduleWorker([sweepSchedule, ...schedules], dependencies));

  return async function stopWorkers() {
    preemptLongJobs();
    await Promise.all(workers.map((worker) => worker.close()));
  };
}
