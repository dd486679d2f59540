import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { Activity } from '../../../models/Activity.js';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import {
  deleteRecords,
  findRecord,
  findRecordByEmail,
  updateRecords,
} from '../../core/records/recordStore.js';
import { incrementCampaignCounts } from './campaignStats.js';

const CONVERSION_WINDOW_DAYS = 30;

/** A contact's timeline already shows the entries of the leads that were converted into it. */
async function lockTimelineParents(context, { leadId, contactId }) {
  const lead = leadId && (await findRecord(context, Lead, { id: leadId }, { lock: true }));
  const contact =
    contactId && (await findRecord(context, Contact, { id: contactId }, { lock: true }));
  const isSourceLead =
    lead && contact && [contact.leadId, ...contact.otherLeadIds].includes(lead.id);

  return [
    { type: 'lead', record: lead },
    { type: 'contact', record: isSourceLead ? null : contact },
  ].filter(({ record }) => record);
}

/**
 * Records the first event of its kind for a recipient, in the campaign's stats and on the person's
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

  // Every writer locks the lead and the contact, then the recipient, then the campaign.
  const { campaignId } = recipient;
  const parents = await lockTimelineParents(context, recipient);
  const updatedRecipients = await updateRecords(context, CampaignRecipient, condition, {
    [timeField]: context.editedAt,
  });
  if (updatedRecipients.length === 0) {
    return;
  }
  await incrementCampaignCounts(context, campaignId, { [`${eventName}Count`]: 1 });

  const campaign = await findRecord(
    context,
    Campaign,
    { id: campaignId },
    { attributes: ['name'] },
  );
  if (!campaign) {
    return;
  }

  const event = { type: `campaign_${eventName}`, campaignId, campaignName: campaign.name };
  for (const parent of parents) {
    await addTimelineEvent(context, parent, { event, body });
    await publishEvent(context, event.type, parent.record);
  }
}

/** Reverses recordRecipientEvent. */
export async function removeRecipientEvent(context, recipient, eventName) {
  const { id, campaignId } = recipient;
  const timeField = `${eventName}At`;

  const parents = await lockTimelineParents(context, recipient);
  await updateRecords(context, CampaignRecipient, { id }, { [timeField]: null });
  await incrementCampaignCounts(context, campaignId, { [`${eventName}Count`]: -1 });

  for (const { record } of parents) {
    await deleteRecords(context, Activity, {
      parentId: record.id,
      at: recipient[timeField],
      event: { type: `campaign_${eventName}`, campaignId },
    });
    await publishEvent(context, 'campaign_event_removed', record);
  }
}

/** Credits the last campaign that the person clicked, else the last one that they received. */
async function attributeConversion(context, personConditions, convertedAt) {
  const recipient = await findRecord(
    context,
    CampaignRecipient,
    {
      [Op.or]: personConditions,
      bouncedAt: null,
      sentAt: { [Op.between]: [subDays(convertedAt, CONVERSION_WINDOW_DAYS), convertedAt] },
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

export async function attributeLeadConversion(context, lead) {
  const contact = await findRecordByEmail(context, Contact, lead.email);
  const personConditions = [{ leadId: lead.id }, contact && { contactId: contact.id }];
  await attributeConversion(context, personConditions.filter(Boolean), lead.convertedAt);
}

/** A contact converts when a deal is opened for it. An imported or synced deal is not new. */
export async function attributeNewOpportunities(context, events) {
  for (const { op, actor, after: opportunity } of events) {
    if (
      op === 'create' &&
      actor.type !== 'system' &&
      !context.isRestoration &&
      !opportunity.leadId
    ) {
      const { contactId, createdAt } = opportunity;
      await attributeConversion(context, [{ contactId }], createdAt);
    }
  }
}
