import { performance } from 'node:perf_hooks';
import { clamp } from 'es-toolkit';

const BATCH_INTERVAL_MS = 50;
const MIN_BATCH_SIZE = 2;
const INITIAL_BATCH_SIZE = 4;
const MAX_BATCH_SIZE = 100;
const BATCH_SIZE_INCREMENT = 2;
const MAX_UTILIZATION = 0.7;

/** Returns a function that returns the event loop's utilization since its previous call. */
function createUtilizationMeter() {
  let previousSample = performance.eventLoopUtilization();

  return function measureUtilization() {
    const sample = performance.eventLoopUtilization();
    const { utilization } = performance.eventLoopUtilization(sample, previousSample);
    previousSample = sample;
    return utilization;
  };
}

/**
 * Runs tasks that each make a phone send a request, at the rate that this process can answer. The
 * batch size grows while the event loop has idle time, and halves when it has little. Keys are
 * served in round-robin order.
 */
export function createPacer(measureUtilization = createUtilizationMeter()) {
  const tasksByKey = new Map();
  let isRunning = false;
  let isStopped = false;

  function takeNextTask() {
    const [[key, tasks]] = tasksByKey;
    const task = tasks.shift();

    tasksByKey.delete(key);
    if (tasks.length > 0) {
      tasksByKey.set(key, tasks);
    }
    return task;
  }

  function getNextBatchSize(taskCount) {
    const isBusy = measureUtilization() > MAX_UTILIZATION;
    const batchSize = isBusy ? Math.floor(taskCount / 2) : taskCount + BATCH_SIZE_INCREMENT;
    return clamp(batchSize, MIN_BATCH_SIZE, MAX_BATCH_SIZE);
  }

  function runBatch(batchSize) {
    let taskCount = 0;
    while (taskCount < batchSize && tasksByKey.size > 0) {
      const { runTask, isCancelled } = takeNextTask();
      if (!isCancelled?.()) {
        runTask();
        taskCount += 1;
      }
    }

    isRunning = taskCount > 0;
    if (isRunning) {
      setTimeout(() => runBatch(getNextBatchSize(taskCount)), BATCH_INTERVAL_MS);
    }
  }

  return {
    /** @param {() => boolean} [isCancelled] A cancelled task is dropped, and delays no other. */
    scheduleTask(key, runTask, isCancelled) {
      if (isStopped) {
        return;
      }

      const tasks = tasksByKey.get(key) ?? [];
      tasks.push({ runTask, isCancelled });
      tasksByKey.set(key, tasks);

      if (!isRunning) {
        // Starts a new measurement period, which excludes the time without tasks.
        measureUtilization();
        isRunning = true;
        setTimeout(() => runBatch(INITIAL_BATCH_SIZE));
      }
    },

    stopPacer() {
      isStopped = true;
      tasksByKey.clear();
    },
  };
}
