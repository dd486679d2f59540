import { DelayedError } from 'bullmq';
import { deliverCampaignSlice } from '../services/marketing/campaigns/campaignDelivery.js';
import {
  CAMPAIGN_QUEUE_NAME,
  findPendingCampaigns,
} from '../services/marketing/campaigns/campaignLifecycle.js';

async function handleJob(job, { campaignTransport }) {
  const hasQueuedRecipients = await deliverCampaignSlice(job.data, campaignTransport);

  if (hasQueuedRecipients) {
    // This is how BullMQ puts an active job behind the waiting ones.
    await job.moveToDelayed(Date.now(), job.token);
    throw new DelayedError();
  }
}

export const campaignQueue = {
  name: CAMPAIGN_QUEUE_NAME,
  concurrency: 1,
  handleJob,
  findPendingRows: findPendingCampaigns,
};
