import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { delay } from 'es-toolkit';
import { Integration } from '../../src/models/Integration.js';
import { LandingPage } from '../../src/models/LandingPage.js';
import { Lead } from '../../src/models/Lead.js';
import { connectWithApiToken } from '../../src/services/dataTransfer/integrations/integrationConnection.js';
import { findRecord, findRecords } from '../../src/services/core/records/recordStore.js';
import { publishPost } from '../../src/services/marketing/social/postPublishing.js';
import { connectPage } from '../../src/services/marketing/social/socialConnections.js';
import {
  attributeLeadToPost,
  createSocialPost,
} from '../../src/services/marketing/social/socialPosts.js';

const POLL_INTERVAL_MS = 25;
const POST_LEAD_COUNT = 3;

/** Salesforce, Pipedrive and LinkedIn stay unconnected, so that connecting can be tried. */
async function connectHubSpot({ context }, { vendors, mocks }) {
  const apiToken = mocks.hubspot.demoAccount.issueToken('api');
  await connectWithApiToken(context, vendors, { provider: 'hubspot', apiToken });

  while (!(await findRecord(context, Integration, { syncState: 'idle' }))) {
    await delay(POLL_INTERVAL_MS);
  }
}

function connectFacebook({ context }, { vendors, mocks }) {
  const { demoAccount } = mocks.meta;
  const credentials = { accessToken: demoAccount.issueToken('access') };
  return connectPage(context, vendors, 'meta', { ...demoAccount.pages[0], credentials });
}

async function createPosts(context, connectionId, imageUrls) {
  const page = await findRecord(
    context,
    LandingPage,
    { published: true },
    { order: [['submissions', 'DESC']] },
  );
  const createPost = (body, values) => createSocialPost(context, { connectionId, body, ...values });

  await createPost('Meet the warehouse crew who get your order on the truck by 2 pm.', {
    imageUrl: imageUrls.shelves,
  });

  const scheduledPost = await createPost('Free next-day delivery now reaches all of New England.', {
    imageUrl: imageUrls.harbor,
  });

  const linkedPost = await createPost(
    'Planning your spring orders? Tell us what you need and get a quote within a day.',
    { landingPageId: page?.id },
  );
  const leads = page
    ? await findRecords(context, Lead, { source: 'landing_page' }, { limit: POST_LEAD_COUNT })
    : [];
  for (const lead of leads) {
    await attributeLeadToPost(context, { page, lead, ref: linkedPost.id });
  }
  return { scheduledPost, linkedPost };
}

export async function seedIntegrations(demo, vendorMocks) {
  const connection = await connectFacebook(demo, vendorMocks);
  const { scheduledPost, linkedPost } = await demo.runAs(demo.members.theo, 0, (context) =>
    createPosts(context, connection.id, demo.imageUrls),
  );
  const scheduledAt = startOfHour(addDays(new Date(), 3));
  await publishPost(demo.context, scheduledPost.id, { scheduledAt });
  await publishPost(demo.context, linkedPost.id, {});

  await connectHubSpot(demo, vendorMocks);
}
