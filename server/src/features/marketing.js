import { campaignQueue } from '../queues/campaignQueue.js';
import { campaignLinksRouter } from '../routes/campaignLinksRouter.js';
import { campaignsRouter } from '../routes/campaignsRouter.js';
import { landingPagesRouter } from '../routes/landingPagesRouter.js';
import { publicPagesRouter } from '../routes/publicPagesRouter.js';
import { recordDeliveryReport } from '../services/marketing/campaigns/bounces.js';
import { campaignEntity } from '../services/marketing/campaigns/entities.js';
import { creditLeadConversion } from '../services/marketing/campaigns/recipientEvents.js';
import { landingPageEntity } from '../services/marketing/landingPages/entities.js';
import { removeCustomFieldFromPages } from '../services/marketing/landingPages/pageFields.js';
import { suppressionEntity } from '../services/mail/suppressions/entities.js';

export const marketingFeature = {
  entities: [campaignEntity, landingPageEntity, suppressionEntity],
  publicRouters: [campaignLinksRouter, publicPagesRouter],
  workspaceRouters: [campaignsRouter, landingPagesRouter],
  queues: [campaignQueue],
  eventListeners: [
    { eventName: 'lead_converted', handleEvent: creditLeadConversion },
    { eventName: 'delivery_failed', handleEvent: recordDeliveryReport },
    { eventName: 'custom_field_deleted', handleEvent: removeCustomFieldFromPages },
  ],
};
