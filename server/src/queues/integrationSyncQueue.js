import { INTEGRATION_SYNC_QUEUE_NAME } from '../services/dataTransfer/integrations/integrations.js';
import {
  findDueIntegrations,
  syncIntegration,
} from '../services/dataTransfer/integrations/integrationSync.js';

export const integrationSyncQueue = {
  name: INTEGRATION_SYNC_QUEUE_NAME,
  concurrency: 3,
  handleJob: (job, { vendors }) => syncIntegration(job.data, vendors),
  findPendingRows: findDueIntegrations,
};
