import { INTEGRATION_SYNC_QUEUE_NAME } from '../services/dataTransfer/integrations/integrations.js';
import {
  findDueIntegrations,
  syncIntegration,
} from '../services/dataTransfer/integrations/integrationSync.js';
import { createYieldFunction } from './jobQueue.js';

// A sync that resumes repeats some requests, which count against the vendor's rate limit.
const TIME_SLICE_MS = 60_000;

export const integrationSyncQueue = {
  name: INTEGRATION_SYNC_QUEUE_NAME,
  concurrency: 3,
  handleJob: (job, { vendors }) =>
    syncIntegration(job.data, vendors, createYieldFunction(job, TIME_SLICE_MS)),
  findPendingRows: findDueIntegrations,
};
