import { executeQueuedRuns } from '../services/automation/workflows/runExecution.js';
import { findWorkflowEvents } from '../services/automation/workflows/workflowEvents.js';
import {
  findQueuedRuns,
  WORKFLOW_QUEUE_NAME,
} from '../services/automation/workflows/workflowRuns.js';
import { createYieldFunction } from './jobQueue.js';

export const workflowQueue = {
  name: WORKFLOW_QUEUE_NAME,
  concurrency: 2,
  handleJob: (job) => executeQueuedRuns(job.data, { yieldIfDue: createYieldFunction(job) }),
  findPendingRows: async () => [...(await findQueuedRuns()), ...(await findWorkflowEvents())],
};
