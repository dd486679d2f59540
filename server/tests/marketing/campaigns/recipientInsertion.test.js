import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';
import { deliverCampaignSlice } from '../../../src/services/marketing/campaigns/campaignDelivery.js';
import { readData } from '../../helpers/apiClient.js';
import {
  finishBatchTasks,
  listTransactionSizes,
  pauseBatchTasks,
} from '../../helpers/batchTaskFixtures.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';
import { submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dependencies } from '../../helpers/testServer.js';

// Addresses are batched in order, so this one is alone in the second batch.
const LAST_EMAIL = 'zoe@example.com';
const DAILY_LIMIT = 2;

let admin;
let lastLead;
let lastContact;
let campaign;

beforeEach(async () => {
  admin = await createSenderClient();
  await queryWorkspace(
    admin,
    'UPDATE workspaces SET daily_mail_limit = $limit WHERE id = $workspaceId',
    { limit: DAILY_LIMIT },
  );
  await queryWorkspace(
    admin,
    `INSERT INTO contacts (workspace_id, id, name, email)
     SELECT $workspaceId, gen_random_uuid(), 'Priya Raman', 'priya' || number || '@example.com'
     FROM generate_series(1, $rowCount) AS number`,
    { rowCount: BULK_BATCH_SIZE },
  );
  [lastLead] = await createAudience(admin, 1, { email: LAST_EMAIL });
  lastContact = await createContactFixture(admin, { email: LAST_EMAIL });

  await pauseBatchTasks();
  const draft = await createCampaignFixture(admin, {
    segment: { entities: ['leads', 'contacts'] },
  });
  campaign = await readData(requestSend(admin, draft, { spreadsOverDays: true }));
  // The sweep would enqueue a campaign with waiting recipients during every later test.
  onTestFinished(() => Campaign.update({ state: 'sent' }, { where: { id: campaign.id } }));
});

function listLastRecipients() {
  return queryWorkspace(
    admin,
    `SELECT email, lead_id AS "leadId", contact_id AS "contactId" FROM campaign_recipients
     WHERE workspace_id = $workspaceId AND email NOT LIKE 'priya%'`,
  );
}

test('stores at most one batch of recipients in a transaction', async () => {
  await finishBatchTasks(admin);

  expect(await listTransactionSizes(admin, 'campaign_recipients', 'status', 'waiting')).toEqual([
    BULK_BATCH_SIZE - DAILY_LIMIT,
    1,
  ]);
});

test('sends only after the last batch is stored', async () => {
  await deliverCampaignSlice(campaign, dependencies.campaignTransport);
  const interruptedCampaign = await getCampaign(admin, campaign);

  await finishBatchTasks(admin);

  expect(interruptedCampaign).toMatchObject({ state: 'sending', stats: { sent: 0 } });
  await expect.poll(() => getCampaign(admin, campaign)).toHaveProperty('stats.sent', DAILY_LIMIT);
});

test('stores one row for each address that matched at the start', async () => {
  await createAudience(admin, 1, { email: 'zora@example.com' });

  await finishBatchTasks(admin);

  expect(await listLastRecipients()).toEqual([
    { email: LAST_EMAIL, leadId: lastLead.id, contactId: lastContact.id },
  ]);
});

test('follows a merge that happens before its batch', async () => {
  const [survivor] = await createAudience(admin, 1);
  await submitLeadMerge(admin, survivor, lastLead);

  await finishBatchTasks(admin);

  expect(await listLastRecipients()).toMatchObject([{ email: LAST_EMAIL, leadId: survivor.id }]);
});

test('does not count a person who is deleted before their batch', async () => {
  await admin.submitDelete('leads', lastLead);
  await admin.submitDelete('contacts', lastContact);

  await finishBatchTasks(admin);

  expect(await getCampaign(admin, campaign)).toMatchObject({
    recipientCount: BULK_BATCH_SIZE,
    waitingCount: BULK_BATCH_SIZE - DAILY_LIMIT,
  });
});

test('stores no waiting recipient after the later days are stopped', async () => {
  await readData(admin.http.post(`/campaigns/${campaign.id}/unschedule`));

  await finishBatchTasks(admin);

  expect(await waitForCampaignState(admin, campaign, 'sent')).toHaveProperty(
    'recipientCount',
    DAILY_LIMIT,
  );
  expect(await listLastRecipients()).toEqual([]);
});
