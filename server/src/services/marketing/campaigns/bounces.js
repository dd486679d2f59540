import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { findRecord, updateRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { isHardBounce } from '../../mail/delivery/deliveryFailures.js';
import { suppressEmail } from '../../mail/suppressions/suppressions.js';
import { parseRecipientId } from './campaignMessage.js';
import { pauseCampaignsIfOverLimit } from './campaignPauses.js';
import { incrementCampaignCounts } from './campaignStats.js';
import { recordRecipientEvent } from './recipientEvents.js';

/** A hard bounce replaces a soft one, and is final. */
export async function recordBounce(context, recipient, failure) {
  await recordRecipientEvent(context, recipient.id, 'bounced', failure.response ?? undefined);

  const [savedRecipient] = await updateRecords(
    context,
    CampaignRecipient,
    { id: recipient.id, isHardBounce: false },
    {
      isHardBounce: isHardBounce(failure),
      failureReason: failure.reason,
      lastError: failure.response,
    },
  );
  if (savedRecipient?.isHardBounce) {
    await incrementCampaignCounts(context, savedRecipient.campaignId, { hardBouncedCount: 1 });
    await suppressEmail(context, recipient.email, 'bounced');
  }
}

/** @param {import('../../mail/delivery/deliveryReports.js').ReportedMail} reportedMail */
async function findReportedRecipient(context, { email, messageIds, sentAfter }) {
  if (messageIds.length > 0) {
    const recipientIds = messageIds.map(parseRecipientId).filter(Boolean);
    return findRecord(context, CampaignRecipient, { id: recipientIds });
  }

  const [recipient] = await queryRows(
    context,
    `SELECT id, email FROM campaign_recipients
     WHERE workspace_id = $workspaceId AND lower(email) = $email AND sent_at >= $sentAfter
     ORDER BY sent_at DESC
     LIMIT 1`,
    { email, sentAfter },
  );
  return recipient;
}

export async function recordReportedBounce(context, { failure, ...reportedMail }) {
  const recipient = await findReportedRecipient(context, reportedMail);
  if (recipient) {
    await recordBounce(context, recipient, failure);
    await pauseCampaignsIfOverLimit(context);
  }
}

export async function recordComplaint(context, reportedMail) {
  const recipient = await findReportedRecipient(context, reportedMail);
  if (recipient) {
    await recordRecipientEvent(context, recipient.id, 'complained');
    await suppressEmail(context, recipient.email, 'complained');
    await pauseCampaignsIfOverLimit(context);
  }
}
