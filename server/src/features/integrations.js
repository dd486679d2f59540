import { integrationSyncQueue } from '../queues/integrationSyncQueue.js';
import { socialQueue } from '../queues/socialQueue.js';
import { integrationsRouter } from '../routes/integrationsRouter.js';
import { socialRouter } from '../routes/socialRouter.js';
import { vendorCallbacksRouter } from '../routes/vendorCallbacksRouter.js';
import { integrationEntity } from '../services/dataTransfer/integrations/entities.js';
import { socialConnectionEntity, socialPostEntity } from '../services/marketing/social/entities.js';
import { attributeLeadToPost } from '../services/marketing/social/socialPosts.js';

export const integrationsFeature = {
  entities: [integrationEntity, socialConnectionEntity, socialPostEntity],
  publicRouters: [vendorCallbacksRouter],
  workspaceRouters: [integrationsRouter, socialRouter],
  queues: [integrationSyncQueue, socialQueue],
  eventListeners: [{ eventName: 'landing_page_submitted', handleEvent: attributeLeadToPost }],
};
