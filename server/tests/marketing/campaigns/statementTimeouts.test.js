import { beforeEach, expect, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { getRecord } from '../../../src/services/core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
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

test('checking a send has the extended statement timeout', async () => {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');

  const timeout = await runInTransaction(systemContext, async (context) => {
    await assertCampaignSendable(
      context,
      await getRecord(context, Campaign, campaignId),
      new Date(),
    );
    return getStatementTimeout(context);
  });

  expect(timeout).toBe('30min');
});
