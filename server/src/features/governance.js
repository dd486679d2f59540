import { millisecondsInHour } from 'date-fns/constants';
import { webhookQueue } from '../queues/webhookQueue.js';
import { auditEventsRouter } from '../routes/auditEventsRouter.js';
import { trashRouter } from '../routes/trashRouter.js';
import { webhookEndpointsRouter } from '../routes/webhookEndpointsRouter.js';
import { purgeExpiredTrash } from '../services/governance/trash/trashPurge.js';
import { TRASH_TASK } from '../services/governance/trash/trashTask.js';
import { webhookEndpointEntity } from '../services/governance/webhooks/entities.js';
import { queueWebhookDeliveries } from '../services/governance/webhooks/webhookEvents.js';

export const governanceFeature = {
  entities: [webhookEndpointEntity],
  workspaceRouters: [auditEventsRouter, trashRouter, webhookEndpointsRouter],
  changeListeners: [{ handleChanges: queueWebhookDeliveries }],
  batchTasks: [TRASH_TASK],
  queues: [webhookQueue],
  schedules: [
    { name: 'purge-expired-trash', intervalMs: millisecondsInHour, runTask: purgeExpiredTrash },
  ],
};
