import { recordsRouter } from '../routes/recordsRouter.js';
import { syncRouter } from '../routes/syncRouter.js';
import { notificationEntity } from '../services/core/notifications/entities.js';

export const syncFeature = {
  entities: [notificationEntity],
  workspaceRouters: [syncRouter, recordsRouter],
};
