import {
  advanceBatchTask,
  BATCH_TASK_QUEUE_NAME,
  findPendingBatchTasks,
} from '../services/core/batchTasks/batchTasks.js';
import { runJobBatches } from './jobQueue.js';

export const batchTaskQueue = {
  name: BATCH_TASK_QUEUE_NAME,
  concurrency: 1,
  handleJob: (job) => runJobBatches(job, advanceBatchTask),
  findPendingRows: findPendingBatchTasks,
};
