import { millisecondsInHour } from 'date-fns/constants';
import { importQueue } from '../queues/importQueue.js';
import { integrationSyncQueue } from '../queues/integrationSyncQueue.js';
import { exportsRouter } from '../routes/exportsRouter.js';
import { importsRouter } from '../routes/importsRouter.js';
import { integrationsRouter } from '../routes/integrationsRouter.js';
import { deleteExpiredDrafts } from '../services/dataTransfer/imports/imports.js';
import { integrationEntity } from '../services/dataTransfer/integrations/entities.js';

export const dataTransferFeature = {
  entities: [integrationEntity],
  workspaceRouters: [importsRouter, exportsRouter, integrationsRouter],
  queues: [importQueue, integrationSyncQueue],
  schedules: [
    {
      name: 'delete-expired-import-drafts',
      intervalMs: millisecondsInHour,
      runTask: deleteExpiredDrafts,
    },
  ],
};
