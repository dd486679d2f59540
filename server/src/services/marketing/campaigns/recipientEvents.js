import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { Activity } from '../../../models/Activity.js';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Lead } from '../../../models/Lead.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import {
  deleteRecords,
  findRecord,
  getRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { incrementCampaignCounts } from './campaignStats.js';

const CONVERSION_WINDOW_DAYS = 30;

/**
 * Records the first event of its kind for a recipient, in the campaign's stats and on the lead's
 * timeline. A repeated event and a deleted campaign are ignored.
 * @param {'opened' | 'clicked' | 'bounced' | 'complained' | 'unsubscribed' | 'converted'} eventName
 * @param {string} [body] The text of the timeline entry.
 */
export async function recordRecipientEvent(context, recipientId, eventName, body) {
  const timeField = `${eventName}At`;
  const condition = { id: recipientId, [timeField]: null };
  const recipient = await findRecord(context, CampaignRecipient, condition);
  if (!recipient) {
    return;
  }

  // Every writer locks the lead, then the recipient, then the campaign.
  const { leadId, campaignId } = recipient;
  const lead = await findRecord(context, Lead, { id: leadId }, { lock: true });
  const updatedRecipients = await updateRecords(context, CampaignRecipient, condition, {
    [timeField]: context.editedAt,
  });
  if (updatedRecipients.length === 0) {
    return;
  }
  await incrementCampaignCounts(context, campaignId, { [`${eventName}Count`]: 1 });

  if (lead) {
    const { name } = await getRecord(context, Campaign, campaignId, { attributes: ['name'] });
    const event = { type: `campaign_${eventName}`, campaignId, campaignName: name };
    await addTimelineEvent(context, { type: 'lead', record: lead }, { event, body });
    await publishEvent(context, event.type, lead);
  }
}

/** Reverses recordRecipientEvent. */
export async function removeRecipientEvent(context, recipient, eventName) {
  const { id, leadId, campaignId } = recipient;
  const timeField = `${eventName}At`;

  const lead = await findRecord(context, Lead, { id: leadId }, { lock: true });
  await updateRecords(context, CampaignRecipient, { id }, { [timeField]: null });
  await incrementCampaignCounts(context, campaignId, { [`${eventName}Count`]: -1 });

  if (lead) {
    await deleteRecords(context, Activity, {
      parentId: lead.id,
      at: recipient[timeField],
      event: { type: `campaign_${eventName}`, campaignId },
    });
    await publishEvent(context, 'campaign_event_removed', lead);
  }
}

/** Credits the last campaign that the lead clicked, else the last one that it received. */
export async function attributeLeadConversion(context, lead) {
  const recipient = await findRecord(
    context,
    CampaignRecipient,
    {
      leadId: lead.id,
      bouncedAt: null,
      sentAt: {
        [Op.between]: [subDays(lead.convertedAt, CONVERSION_WINDOW_DAYS), lead.convertedAt],
      },
    },
    {
      order: [
        ['clickedAt', 'DESC NULLS LAST'],
        ['sentAt', 'DESC'],
      ],
    },
  );
  if (recipient) {
    await recordRecipientEvent(context, recipient.id, 'converted');
  }
}
