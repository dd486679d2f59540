import { deliverCampaignSlice } from '../services/marketing/campaigns/campaignDelivery.js';
import { CAMPAIGN_QUEUE_NAME } from '../services/marketing/campaigns/campaignJobs.js';
import { findPendingCampaigns } from '../services/marketing/campaigns/campaignLifecycle.js';
import { postponeJob } from './jobQueue.js';

async function handleJob(job, { campaignTransport }) {
  const nextSliceAt = await deliverCampaignSlice(job.data, campaignTransport);
  if (nextSliceAt) {
    await postponeJob(job, nextSliceAt);
  }
}

export const campaignQueue = {
  name: CAMPAIGN_QUEUE_NAME,
  concurrency: 1,
  handleJob,
  findPendingRows: findPendingCampaigns,
};
