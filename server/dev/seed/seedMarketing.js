import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { Campaign } from '../../src/models/Campaign.js';
import { Lead } from '../../src/models/Lead.js';
import { insertRecipients } from '../../src/services/marketing/campaigns/audience.js';
import { createCampaign } from '../../src/services/marketing/campaigns/campaignDrafts.js';
import {
  finishCampaign,
  scheduleCampaign,
} from '../../src/services/marketing/campaigns/campaignLifecycle.js';
import {
  attributeLeadConversion,
  recordRecipientEvent,
} from '../../src/services/marketing/campaigns/recipientEvents.js';
import { findQueuedRecipients } from '../../src/services/marketing/campaigns/recipients.js';
import { recordBatch } from '../../src/services/marketing/campaigns/relayOutcomes.js';
import { createLandingPage } from '../../src/services/marketing/landingPages/landingPages.js';
import { findRecords, updateRecords } from '../../src/services/core/records/recordStore.js';
import { classifyBounce } from '../../src/services/mail/delivery/deliveryFailures.js';
import { createSendingDomain } from '../../src/services/mail/domains/sendingDomains.js';
import {
  createSuppression,
  suppressEmail,
} from '../../src/services/mail/suppressions/suppressions.js';
import {
  DRAFT_CAMPAIGN,
  LANDING_PAGES,
  SCHEDULED_CAMPAIGN,
  SENT_CAMPAIGNS,
} from './demoMarketing.js';

const MAX_RECIPIENT_COUNT = 500;
const HARD_BOUNCE = classifyBounce('5.1.1', '550 5.1.1 No such user');
const SOFT_BOUNCE = classifyBounce('5.2.2', '552 5.2.2 Mailbox full');

/** Records a campaign as sent, without mail. The last two recipients bounce; returns the others. */
async function recordSentCampaign(context, values) {
  const campaign = await createCampaign(context, values);
  const counts = await insertRecipients(context, campaign);
  await updateRecords(
    context,
    Campaign,
    { id: campaign.id },
    { ...counts, startedAt: context.editedAt },
  );

  const recipients = await findQueuedRecipients(context, campaign.id, MAX_RECIPIENT_COUNT);
  const attempts = recipients.map((recipient) => ({ recipient }));
  attempts.at(-2).failure = SOFT_BOUNCE;
  attempts.at(-1).failure = HARD_BOUNCE;
  await recordBatch(context, campaign, { attempts, skippedRecipients: [] });
  await finishCampaign(context, campaign.id);
  return recipients.slice(0, -2);
}

/** The last recipient who opens the message unsubscribes. */
async function recordResponses(context, recipients, { openRatio, clickRatio }) {
  const readers = recipients.slice(0, Math.ceil(recipients.length * openRatio));
  for (const [index, { id }] of readers.entries()) {
    await recordRecipientEvent(context, id, 'opened');
    if (index < recipients.length * clickRatio) {
      await recordRecipientEvent(context, id, 'clicked');
    }
  }

  await recordRecipientEvent(context, readers.at(-1).id, 'unsubscribed');
  await suppressEmail(context, readers.at(-1).email, 'unsubscribed');
}

export async function seedMarketing({ context: systemContext, members: { theo }, runAs }) {
  await createSendingDomain(systemContext, { domain: 'harborlight.example' });

  for (const { ageInDays, openRatio, clickRatio, ...values } of SENT_CAMPAIGNS) {
    const ageInHours = ageInDays * 24;
    const recipients = await runAs(null, ageInHours, (context) =>
      recordSentCampaign(context, values),
    );
    await runAs(null, ageInHours - 3, (context) =>
      recordResponses(context, recipients, { openRatio, clickRatio }),
    );
  }

  await runAs(null, 0, async (context) => {
    for (const lead of await findRecords(context, Lead, { status: 'converted' })) {
      await attributeLeadConversion({ ...context, editedAt: lead.convertedAt }, lead);
    }
  });

  await runAs(theo, 5, async (context) => {
    const sendTime = set(addDays(new Date(), 5), {
      hours: 9,
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
    });
    await scheduleCampaign(context, await createCampaign(context, SCHEDULED_CAMPAIGN), sendTime);
    await createCampaign(context, DRAFT_CAMPAIGN);
    await createSuppression(context, { email: 'purchasing@coastalwholesale.example' });
  });

  for (const [index, values] of LANDING_PAGES.entries()) {
    await runAs(theo, (index + 1) * 500, (context) => createLandingPage(context, values));
  }
}
