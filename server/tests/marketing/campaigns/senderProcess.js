// Sends one campaign in a process of its own, which a test can kill.
import { createMailTransports } from '../../../src/config/mailTransport.js';
import { settings } from '../../../src/config/settings.js';
import { deliverCampaignSlice } from '../../../src/services/marketing/campaigns/campaignDelivery.js';

const [workspaceId, id] = process.argv.slice(2);
const { campaignTransport } = createMailTransports(settings.smtpUrl);

let hasQueuedRecipients = true;
while (hasQueuedRecipients) {
  hasQueuedRecipients = await deliverCampaignSlice({ id, workspaceId }, campaignTransport);
}
