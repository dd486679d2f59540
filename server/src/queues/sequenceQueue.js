import {
  findDueSequences,
  SEQUENCE_QUEUE_NAME,
} from '../services/automation/sequences/sequenceJobs.js';
import { runSequenceBatch } from '../services/automation/sequences/stepExecution.js';
import { postponeJob } from './jobQueue.js';

async function handleJob(job) {
  const nextBatchAt = await runSequenceBatch(job.data);
  if (nextBatchAt) {
    await postponeJob(job, nextBatchAt);
  }
}

export const sequenceQueue = {
  name: SEQUENCE_QUEUE_NAME,
  concurrency: 2,
  handleJob,
  findPendingRows: findDueSequences,
};
