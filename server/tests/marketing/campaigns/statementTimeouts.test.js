import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { CampaignRecipient } from '../../../src/models/CampaignRecipient.js';
import { getRecord } from '../../../src/services/core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { deleteCampaign } from '../../../src/services/marketing/campaigns/campaignDrafts.js';
import { assertCampaignSendable } from '../../../src/services/marketing/campaigns/sendChecks.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
} from '../../helpers/marketingFixtures.js';

let admin;
let campaignId;

beforeEach(async () => {
  admin = await createSenderClient();
  await createAudience(admin, 1);
  campaignId = (await createCampaignFixture(admin)).id;
});

async function getStatementTimeout({ transaction }) {
  const sql = "SELECT current_setting('statement_timeout') AS timeout";
  return (await queryRows({ transaction }, sql))[0].timeout;
}

test.each([
  ['deleting a campaign', deleteCampaign],
  ['checking a send', (context, campaign) => assertCampaignSendable(context, campaign, new Date())],
])('%s has the extended statement timeout', async (_description, runOperation) => {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');

  const timeout = await runInTransaction(systemContext, async (context) => {
    await runOperation(context, await getRecord(context, Campaign, campaignId));
    return getStatementTimeout(context);
  });

  expect(timeout).toBe('30min');
});

test('dropping the waiting recipients has the extended statement timeout', async () => {
  const values = { state: 'paused', recipientCount: 1, waitingCount: 1, startedAt: new Date() };
  await Campaign.update(values, { where: { id: campaignId } });
  let timeout;
  CampaignRecipient.addHook('beforeBulkDestroy', 'readTimeout', async (options) => {
    timeout = await getStatementTimeout(options);
  });
  onTestFinished(() => CampaignRecipient.removeHook('beforeBulkDestroy', 'readTimeout'));

  await admin.http.post(`/campaigns/${campaignId}/unschedule`).expect(200);

  expect(timeout).toBe('30min');
});
