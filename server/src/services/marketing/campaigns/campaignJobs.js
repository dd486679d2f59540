import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';

export const CAMPAIGN_QUEUE_NAME = 'campaigns';

/** An earlier job can still hold the campaign's id. */
export function enqueueNextJob(context, campaign) {
  const jobId = `${campaign.id}-version-${campaign.version}`;
  enqueueJobAfterCommit(context, CAMPAIGN_QUEUE_NAME, campaign, { jobId });
}
