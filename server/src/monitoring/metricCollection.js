import { collectDefaultMetrics, register } from 'prom-client';
import { sequelize } from '../config/database.js';
import { logger } from '../config/logger.js';
import {
  databaseUp,
  poolConnectionCount,
  poolWaitDuration,
  queueAge,
  queueJobCount,
} from '../config/metrics.js';
import { listQueues } from '../queues/jobQueue.js';
import { assertHealthy } from '../services/core/health/healthCheck.js';

/** Starts the measurements that are taken between scrapes. */
export function startMetricCollection() {
  collectDefaultMetrics();

  const stopFunctionsByOptions = new WeakMap();
  sequelize.addHook('beforePoolAcquire', (options) => {
    stopFunctionsByOptions.set(options, poolWaitDuration.startTimer());
  });
  sequelize.addHook('afterPoolAcquire', (_connection, options) => {
    stopFunctionsByOptions.get(options)?.();
  });
}

function updatePoolGauge() {
  const { using, available, waiting } = sequelize.connectionManager.pool;
  poolConnectionCount.set({ state: 'used' }, using);
  poolConnectionCount.set({ state: 'idle' }, available);
  poolConnectionCount.set({ state: 'waiting' }, waiting);
}

/** A delayed job waits from its due time, and a postponed job from the start of its last run. */
function getWaitSeconds({ timestamp, opts: { delay = 0 }, processedOn = 0 }) {
  return (Date.now() - Math.max(timestamp + delay, processedOn)) / 1000;
}

async function updateQueueGauges(queue) {
  const counts = await queue.getJobCounts('waiting', 'prioritized', 'active', 'delayed');
  const nextJobs = await queue.getJobs(['waiting', 'prioritized'], 0, 0, true);

  const labels = { queue: queue.name };
  queueJobCount.set({ ...labels, state: 'waiting' }, counts.waiting + counts.prioritized);
  queueJobCount.set({ ...labels, state: 'active' }, counts.active);
  queueJobCount.set({ ...labels, state: 'delayed' }, counts.delayed);
  queueAge.set(labels, Math.max(0, ...nextJobs.map(getWaitSeconds)));
}

/** Returns Prometheus text. During a database outage, it lacks only the queue gauges. */
export async function collectMetrics() {
  updatePoolGauge();
  try {
    await assertHealthy();
    for (const queue of listQueues()) {
      await updateQueueGauges(queue);
    }
    databaseUp.set(1);
  } catch (error) {
    logger.warn({ err: error }, 'Cannot read the queue metrics');
    databaseUp.set(0);
    queueJobCount.reset();
    queueAge.reset();
  }
  return register.metrics();
}
