import { addDays } from 'date-fns/addDays';
import { isThisMonth } from 'date-fns/isThisMonth';
import { set } from 'date-fns/set';
import { Campaign } from '../../src/models/Campaign.js';
import { Lead } from '../../src/models/Lead.js';
import { consumeMonthlyMails } from '../../src/services/core/limits/campaignMailLimit.js';
import { insertAudienceBatches } from '../../src/services/marketing/campaigns/audience.js';
import { startRecipientInsertion } from '../../src/services/marketing/campaigns/recipientInsertion.js';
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
import { insertImageUrls } from './seedBrand.js';

const MAX_RECIPIENT_COUNT = 500;
const BOUNCES = [
  classifyBounce('5.2.2', '552 5.2.2 Mailbox full'),
  classifyBounce('5.1.1', '550 5.1.1 No such user'),
];

/** Records a campaign as sent, without mail. Returns the recipients who did not bounce. */
async function recordSentCampaign(context, values, bounces) {
  const campaign = await createCampaign(context, values);
  const counts = await insertAudienceBatches(context, campaign);
  await updateRecords(
    context,
    Campaign,
    { id: campaign.id },
    { ...counts, startedAt: context.editedAt },
  );
  await startRecipientInsertion(context, { ...campaign, ...counts });

  const recipients = await findQueuedRecipients(context, campaign.id, MAX_RECIPIENT_COUNT);
  const deliveredCount = recipients.length - bounces.length;
  const attempts = recipients.map((recipient, index) => ({
    recipient,
    failure: bounces[index - deliveredCount],
  }));
  await recordBatch(context, campaign, { attempts, skippedRecipients: [] });
  await finishCampaign(context, campaign.id);
  if (isThisMonth(context.editedAt)) {
    await consumeMonthlyMails(context, recipients.length);
  }
  return recipients.slice(0, deliveredCount);
}

/** Returns the recipients who opened the message. */
async function recordResponses(context, recipients, { openRatio, clickRatio }) {
  const readers = recipients.slice(0, Math.ceil(recipients.length * openRatio));
  for (const [index, { id }] of readers.entries()) {
    await recordRecipientEvent(context, id, 'opened');
    if (index < recipients.length * clickRatio) {
      await recordRecipientEvent(context, id, 'clicked');
    }
  }
  return readers;
}

/** With `losesRecipients`, two addresses bounce and one reader unsubscribes. */
async function seedSentCampaign({ runAs, imageUrls }, demoCampaign) {
  const { ageInDays, openRatio, clickRatio, losesRecipients, ...values } = demoCampaign;
  const body = insertImageUrls(values.body, imageUrls);

  const recipients = await runAs(null, ageInDays * 24, (context) =>
    recordSentCampaign(context, { ...values, body }, losesRecipients ? BOUNCES : []),
  );
  await runAs(null, ageInDays * 24 - 3, async (context) => {
    const readers = await recordResponses(context, recipients, { openRatio, clickRatio });
    if (losesRecipients) {
      await recordRecipientEvent(context, readers.at(-1).id, 'unsubscribed');
      await suppressEmail(context, readers.at(-1).email, 'unsubscribed');
    }
  });
}

export async function seedMarketing(demo) {
  const { members, runAs, imageUrls } = demo;
  for (const demoCampaign of SENT_CAMPAIGNS) {
    await seedSentCampaign(demo, demoCampaign);
  }

  await runAs(null, 0, async (context) => {
    for (const lead of await findRecords(context, Lead, { status: 'converted' })) {
      await attributeLeadConversion({ ...context, editedAt: lead.convertedAt }, lead);
    }
  });

  await runAs(members.theo, 5, async (context) => {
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
    const content = insertImageUrls(values.content, imageUrls);
    await runAs(members.theo, (index + 1) * 500, (context) =>
      createLandingPage(context, { ...values, content }),
    );
  }
}
