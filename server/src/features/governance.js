import { millisecondsInHour } from 'date-fns/constants';
import { webhookQueue } from '../queues/webhookQueue.js';
import { auditEventsRouter } from '../routes/auditEventsRouter.js';
import { privacyRouter } from '../routes/privacyRouter.js';
import { trashRouter } from '../routes/trashRouter.js';
import { webhookEndpointsRouter } from '../routes/webhookEndpointsRouter.js';
import { ERASURE_TASK } from '../services/governance/privacy/erasureTask.js';
import { purgeExpiredTrash } from '../services/governance/trash/trashPurge.js';
import { TRASH_TASK } from '../services/governance/trash/trashTask.js';
import { webhookEndpointEntity } from '../services/governance/webhooks/entities.js';
import { queueWebhookDeliveries } from '../services/governance/webhooks/webhookEvents.js';

export const governanceFeature = {
  entities: [webhookEndpointEntity],
  workspaceRouters: [auditEventsRouter, privacyRouter, trashRouter, webhookEndpointsRouter],
  changeListeners: [{ handleChanges: queueWebhookDeliveries }],
  batchTasks: [ERASURE_TASK, TRASH_TASK],
  queues: [webhookQueue],
  schedules: [
    { name: 'purge-expired-trash', intervalMs: millisecondsInHour, runTask: purgeExpiredTrash },
  ],
};
