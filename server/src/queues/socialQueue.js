import { findDueLeadEvents, processLeadEvent } from '../services/marketing/social/leadEvents.js';
import { deliverPost, findDuePosts } from '../services/marketing/social/postPublishing.js';
import { SOCIAL_QUEUE_NAME } from '../services/marketing/social/queueName.js';
import { findSystemContext } from '../services/core/workspaces/workspaceLookup.js';

/** The job's id names either a lead event or a post; the other handler finds no row. */
async function handleJob({ data }, { vendors }) {
  const context = await findSystemContext(data.workspaceId, 'social');
  if (context) {
    await processLeadEvent(context, vendors, data.id);
    await deliverPost(context, vendors, data.id);
  }
}

export const socialQueue = {
  name: SOCIAL_QUEUE_NAME,
  concurrency: 3,
  handleJob,
  findPendingRows: async () => [...(await findDueLeadEvents()), ...(await findDuePosts())],
};
