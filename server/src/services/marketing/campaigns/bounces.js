import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Lead } from '../../../models/Lead.js';
import { findRecord, findRecordByEmail, updateRecords } from '../../core/records/recordStore.js';
import { suppressEmail } from '../../mail/suppressions/suppressions.js';
import { parseRecipientId } from './campaignMessage.js';
import { recordRecipientEvent } from './recipientEvents.js';

// Mail servers stop retrying a message after about five days.
const REPORT_WINDOW_DAYS = 7;

export async function recordBounce(context, recipient, { reason, isHardBounce }) {
  await recordRecipientEvent(context, recipient.id, 'bounced', reason);
  await updateRecords(context, CampaignRecipient, { id: recipient.id }, { lastError: reason });

  if (isHardBounce) {
    await suppressEmail(context, recipient.email, 'bounced');
  }
}

async function findReportedRecipient(context, { email, messageIds }) {
  if (messageIds.length > 0) {
    const recipientIds = messageIds.map(parseRecipientId).filter(Boolean);
    return findRecord(context, CampaignRecipient, { id: recipientIds });
  }

  // RFC 3464 lets a report omit the original message.
  const lead = await findRecordByEmail(context, Lead, email);
  const sentAt = { [Op.gte]: subDays(context.editedAt, REPORT_WINDOW_DAYS) };
  const options = { order: [['sentAt', 'DESC']] };
  return lead && findRecord(context, CampaignRecipient, { leadId: lead.id, sentAt }, options);
}

/** Anyone can mail a report, so one that concerns no campaign message changes nothing. */
export async function recordDeliveryReport(context, report) {
  const recipient = await findReportedRecipient(context, report);
  if (recipient) {
    const reason = `Delivery failed with status ${report.status}`;
    await recordBounce(context, recipient, { reason, isHardBounce: report.isHardBounce });
  }
}
