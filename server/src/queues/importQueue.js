import { findActiveImports, runImportJob } from '../services/dataTransfer/imports/importJob.js';
import { IMPORT_QUEUE_NAME } from '../services/dataTransfer/imports/imports.js';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;

export const importQueue = {
  name: IMPORT_QUEUE_NAME,
  concurrency: 2,
  jobOptions: {
    attempts: MAX_ATTEMPT_COUNT,
    backoff: { type: 'exponential', delay: RETRY_DELAY_MS },
  },
  handleJob: (job) => runImportJob(job.data, MAX_ATTEMPT_COUNT - job.attemptsMade - 1),
  findPendingRows: findActiveImports,
};
