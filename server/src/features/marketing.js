import { millisecondsInHour } from 'date-fns/constants';
import { campaignQueue } from '../queues/campaignQueue.js';
import { socialQueue } from '../queues/socialQueue.js';
import { campaignLinksRouter } from '../routes/campaignLinksRouter.js';
import { campaignsRouter } from '../routes/campaignsRouter.js';
import { imagesRouter, publicImagesRouter } from '../routes/imagesRouter.js';
import { landingPagesRouter } from '../routes/landingPagesRouter.js';
import { publicPagesRouter } from '../routes/publicPagesRouter.js';
import { socialRouter } from '../routes/socialRouter.js';
import { deleteUnusedImages, markImagesUsed } from '../services/core/brand/images.js';
import { recordComplaint, recordReportedBounce } from '../services/marketing/campaigns/bounces.js';
import { campaignEntity, campaignPauseEntity } from '../services/marketing/campaigns/entities.js';
import {
  attributeLeadConversion,
  attributeNewOpportunities,
} from '../services/marketing/campaigns/recipientEvents.js';
import {
  RECIPIENT_DELETION_TASK,
  RECIPIENT_RELEASE_TASK,
  RECIPIENT_STATUS_TASK,
} from '../services/marketing/campaigns/recipientBatches.js';
import { RECIPIENT_INSERTION_TASK } from '../services/marketing/campaigns/recipientInsertion.js';
import { raiseMailLimits } from '../services/marketing/campaigns/sendingLimits.js';
import { IMAGE_ENTITY_NAMES } from '../services/marketing/images/imageLibrary.js';
import { landingPageEntity } from '../services/marketing/landingPages/entities.js';
import { copyFormStatesToPages } from '../services/marketing/landingPages/landingPages.js';
import { socialConnectionEntity, socialPostEntity } from '../services/marketing/social/entities.js';
import { attributeLeadToPost } from '../services/marketing/social/socialPosts.js';

export const marketingFeature = {
  entities: [
    campaignEntity,
    campaignPauseEntity,
    landingPageEntity,
    socialConnectionEntity,
    socialPostEntity,
  ],
  batchTasks: [
    RECIPIENT_INSERTION_TASK,
    RECIPIENT_RELEASE_TASK,
    RECIPIENT_STATUS_TASK,
    RECIPIENT_DELETION_TASK,
  ],
  publicRouters: [campaignLinksRouter, publicPagesRouter, publicImagesRouter],
  workspaceRouters: [campaignsRouter, landingPagesRouter, socialRouter, imagesRouter],
  queues: [campaignQueue, socialQueue],
  schedules: [
    { name: 'delete-unused-images', intervalMs: millisecondsInHour, runTask: deleteUnusedImages },
    { name: 'raise-mail-limits', intervalMs: millisecondsInHour, runTask: raiseMailLimits },
  ],
  changeListeners: [
    { entityNames: IMAGE_ENTITY_NAMES, handleChanges: markImagesUsed },
    { entityNames: ['capture-sources'], handleChanges: copyFormStatesToPages },
    { entityNames: ['opportunities'], handleChanges: attributeNewOpportunities },
  ],
  eventListeners: [
    { eventName: 'lead_converted', handleEvent: attributeLeadConversion },
    { eventName: 'bounce_received', handleEvent: recordReportedBounce },
    { eventName: 'complaint_received', handleEvent: recordComplaint },
    { eventName: 'landing_page_submitted', handleEvent: attributeLeadToPost },
  ],
};
