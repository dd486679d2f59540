import { setTimeout as sleep } from 'node:timers/promises';
import { settings } from '../config/settings.js';
import { executeQueuedRuns } from '../services/automation/workflows/runExecution.js';
import { findWorkflowEvents } from '../services/automation/workflows/workflowEvents.js';
import {
  findQueuedRuns,
  WORKFLOW_QUEUE_NAME,
} from '../services/automation/workflows/workflowRuns.js';
import { createYieldFunction } from './jobQueue.js';

// A job with many actions would otherwise delay each statement of the process's requests.
const UNTHROTTLED_ACTION_COUNT = 3;
const IDLE_TIME_FACTOR = 3;
const MAX_IDLE_TIME_MS = 1000;

/** In a process that also serves requests, a long job idles between its actions. */
function createThrottledYieldFunction(job) {
  const yieldIfDue = createYieldFunction(job);
  let { actionCount = 0 } = job.data;
  let actionStartTime = performance.now();

  return async function throttleAndYield(progress) {
    actionCount += 1;
    if (settings.processRole !== 'worker' && actionCount > UNTHROTTLED_ACTION_COUNT) {
      const actionDurationMs = performance.now() - actionStartTime;
      await sleep(Math.min(actionDurationMs * IDLE_TIME_FACTOR, MAX_IDLE_TIME_MS));
    }
    await yieldIfDue({ ...progress, actionCount });
    actionStartTime = performance.now();
  };
}

export const workflowQueue = {
  name: WORKFLOW_QUEUE_NAME,
  concurrency: 2,
  handleJob: (job) =>
    executeQueuedRuns(job.data, { yieldIfDue: createThrottledYieldFunction(job) }),
  findPendingRows: async () => [...(await findQueuedRuns()), ...(await findWorkflowEvents())],
};
