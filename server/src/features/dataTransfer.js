import { importQueue } from '../queues/importQueue.js';
import { exportsRouter } from '../routes/exportsRouter.js';
import { importsRouter } from '../routes/importsRouter.js';
import { deleteExpiredDrafts } from '../services/dataTransfer/imports/imports.js';

const DRAFT_CLEANUP_INTERVAL_MS = 3_600_000;

export const dataTransferFeature = {
  workspaceRouters: [importsRouter, exportsRouter],
  queues: [importQueue],
  schedules: [
    {
      name: 'delete-expired-import-drafts',
      intervalMs: DRAFT_CLEANUP_INTERVAL_MS,
      runTask: deleteExpiredDrafts,
    },
  ],
};
