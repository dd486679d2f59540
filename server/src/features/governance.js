import { millisecondsInHour } from 'date-fns/constants';
import { auditEventsRouter } from '../routes/auditEventsRouter.js';
import { trashRouter } from '../routes/trashRouter.js';
import { purgeExpiredTrash } from '../services/governance/trash/trashPurge.js';
import { TRASH_TASK } from '../services/governance/trash/trashTask.js';

export const governanceFeature = {
  workspaceRouters: [auditEventsRouter, trashRouter],
  batchTasks: [TRASH_TASK],
  schedules: [
    { name: 'purge-expired-trash', intervalMs: millisecondsInHour, runTask: purgeExpiredTrash },
  ],
};
