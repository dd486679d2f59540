import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { getQueue } from '../../../src/queues/jobQueue.js';
import {
  BULK_BATCH_SIZE,
  runInTransaction,
} from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { deliverCampaignSlice } from '../../../src/services/marketing/campaigns/campaignDelivery.js';
import { CAMPAIGN_QUEUE_NAME } from '../../../src/services/marketing/campaigns/campaignJobs.js';
import { finishCampaign } from '../../../src/services/marketing/campaigns/campaignLifecycle.js';
import { pauseCampaignsIfOverLimit } from '../../../src/services/marketing/campaigns/campaignPauses.js';
import { unsubscribeEmail } from '../../../src/services/marketing/campaigns/unsubscribes.js';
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
} from '../../helpers/marketingFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dependencies } from '../../helpers/testServer.js';
import { startScriptedRelay } from './scriptedRelay.js';

const CONNECTION_COUNT = dependencies.campaignTransport.options.maxConnections;
const LAST_BATCH_SIZE = 100;
const RECIPIENT_COUNT = BULK_BATCH_SIZE + LAST_BATCH_SIZE;

let admin;
let campaign;

beforeEach(async () => {
  admin = await createSenderClient();
  campaign = await createCampaignFixture(admin);

  await pauseBatchTasks();
  await getQueue(CAMPAIGN_QUEUE_NAME).pause();
  onTestFinished(async () => {
    await setCampaignValues({ state: 'sent' });
    await getQueue(CAMPAIGN_QUEUE_NAME).resume();
  });
});

function setCampaignValues(values) {
  return Campaign.update(values, { where: { id: campaign.id } });
}

async function insertRecipients(status, campaignValues) {
  const [lead] = await createAudience(admin, 1);
  await queryWorkspace(
    admin,
    `INSERT INTO campaign_recipients
       (workspace_id, campaign_id, lead_id, email, first_name, last_name, status)
     SELECT $workspaceId, $campaignId, $leadId, 'priya' || number || '@example.com', '', '', $status
     FROM generate_series(1, $rowCount) AS number`,
    { campaignId: campaign.id, leadId: lead.id, status, rowCount: RECIPIENT_COUNT },
  );
  await setCampaignValues({
    recipientCount: RECIPIENT_COUNT,
    startedAt: new Date(),
    ...campaignValues,
  });
}

async function countRecipientsByStatus() {
  const rows = await queryWorkspace(
    admin,
    `SELECT status, count(*)::integer FROM campaign_recipients
     WHERE workspace_id = $workspaceId GROUP BY status`,
  );
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

function listQueuedBatchSizes() {
  return listTransactionSizes(admin, 'campaign_recipients', 'status', 'queued');
}

function runCampaignJob() {
  return deliverCampaignSlice(campaign, dependencies.campaignTransport);
}

function postAction(action) {
  return readData(admin.http.post(`/campaigns/${campaign.id}/${action}`));
}

describe('waiting recipients whose day has come', () => {
  beforeEach(() =>
    insertRecipients('waiting', {
      state: 'sending',
      waitingCount: RECIPIENT_COUNT,
      resumesAt: new Date(),
    }),
  );

  function setDailyLimit(limit) {
    const sql = 'UPDATE workspaces SET daily_mail_limit = $limit WHERE id = $workspaceId';
    return queryWorkspace(admin, sql, { limit });
  }

  test('are queued one batch a transaction', async () => {
    await setDailyLimit(RECIPIENT_COUNT);
    await runCampaignJob();

    await finishBatchTasks(admin);

    expect(await listQueuedBatchSizes()).toEqual([BULK_BATCH_SIZE, LAST_BATCH_SIZE]);
    expect(await getCampaign(admin, campaign)).toMatchObject({ waitingCount: 0, resumesAt: null });
  });

  test('keep the campaign sending when its job found none queued just before', async () => {
    await setDailyLimit(RECIPIENT_COUNT);
    await runCampaignJob();
    await finishBatchTasks(admin);
    const systemContext = await findSystemContext(admin.workspace.id, 'campaign');

    await runInTransaction(systemContext, (context) => finishCampaign(context, campaign.id));

    expect(await getCampaign(admin, campaign)).toHaveProperty('state', 'sending');
  });

  test('wait for another day beyond the daily limit', async () => {
    await setDailyLimit(RECIPIENT_COUNT - 1);
    await runCampaignJob();

    await finishBatchTasks(admin);

    const { waitingCount, resumesAt } = await getCampaign(admin, campaign);
    expect(await countRecipientsByStatus()).toEqual({ queued: RECIPIENT_COUNT - 1, waiting: 1 });
    expect(waitingCount).toBe(1);
    expect(Date.parse(resumesAt)).toBeGreaterThan(Date.now());
  });

  test('are deleted in batches when the later days are stopped', async () => {
    await postAction('unschedule');
    const interruptedCounts = await countRecipientsByStatus();

    await finishBatchTasks(admin);

    expect(interruptedCounts).toEqual({ waiting: LAST_BATCH_SIZE });
    expect(await countRecipientsByStatus()).toEqual({});
  });

  test('keep only the released batch when they are stopped during the release', async () => {
    await setDailyLimit(RECIPIENT_COUNT);
    await runCampaignJob();

    await postAction('unschedule');
    await finishBatchTasks(admin);

    expect(await countRecipientsByStatus()).toEqual({ queued: BULK_BATCH_SIZE });
    expect(await getCampaign(admin, campaign)).toMatchObject({
      recipientCount: BULK_BATCH_SIZE,
      waitingCount: 0,
    });
  });
});

describe('a campaign whose relay refused a whole batch', () => {
  let relay;

  beforeEach(async () => {
    relay = await startScriptedRelay({ acceptLimit: 0, overLimit: 'refuse' });
    await insertRecipients('queued', { state: 'sending' });
    await runCampaignJob();
  });

  test('fails one batch of the other recipients with the refusal', async () => {
    expect(await getCampaign(admin, campaign)).toHaveProperty(
      'failedCount',
      CONNECTION_COUNT + BULK_BATCH_SIZE,
    );
  });

  test('sends nothing between two batches', async () => {
    relay.removeLimit();

    await runCampaignJob();

    expect(relay.receivedAddresses).toEqual([]);
  });

  test('ends as failed after the last batch', async () => {
    await finishBatchTasks(admin);

    await getQueue(CAMPAIGN_QUEUE_NAME).resume();

    await expect
      .poll(() => getCampaign(admin, campaign))
      .toMatchObject({ state: 'failed', failedCount: RECIPIENT_COUNT });
    expect(await countRecipientsByStatus()).toEqual({ failed: RECIPIENT_COUNT });
  });

  test('queues every recipient after a retry between two batches', async () => {
    await setCampaignValues({ state: 'paused' });

    await postAction('retry');
    await finishBatchTasks(admin);

    expect(await countRecipientsByStatus()).toEqual({ queued: RECIPIENT_COUNT });
    expect(await getCampaign(admin, campaign)).toHaveProperty('failedCount', 0);
  });
});

describe('a failed campaign', () => {
  beforeEach(() => insertRecipients('failed', { state: 'failed', failedCount: RECIPIENT_COUNT }));

  test('is retried one batch a transaction', async () => {
    await postAction('retry');

    await finishBatchTasks(admin);

    expect(await listQueuedBatchSizes()).toEqual([BULK_BATCH_SIZE, LAST_BATCH_SIZE]);
    expect(await getCampaign(admin, campaign)).toHaveProperty('failedCount', 0);
  });

  test('is deleted before its last batch of recipients', async () => {
    await admin.submitDelete('campaigns', campaign);

    expect(await admin.getData('/campaigns')).toEqual([]);
    expect(await countRecipientsByStatus()).toEqual({ failed: LAST_BATCH_SIZE });
  });

  test('leaves no recipient after its deletion', async () => {
    await admin.submitDelete('campaigns', campaign);

    await finishBatchTasks(admin);

    expect(await countRecipientsByStatus()).toEqual({});
  });

  test('pauses no campaigns with the bounces that remain during its deletion', async () => {
    await admin.submitDelete('campaigns', campaign);
    await queryWorkspace(
      admin,
      `UPDATE campaign_recipients SET status = 'sent', sent_at = now(), is_hard_bounce = true
       WHERE workspace_id = $workspaceId`,
    );
    const context = await findSystemContext(admin.workspace.id, 'mail');

    await runInTransaction(context, pauseCampaignsIfOverLimit);

    expect(await admin.getData('/campaign-pauses')).toEqual([]);
  });

  test('lets a recipient unsubscribe during its deletion', async () => {
    await admin.submitDelete('campaigns', campaign);
    const [{ id: recipientId, email }] = await queryWorkspace(
      admin,
      'SELECT id, email FROM campaign_recipients WHERE workspace_id = $workspaceId LIMIT 1',
    );
    const context = await findSystemContext(admin.workspace.id, 'mail');

    await unsubscribeEmail({ context, email, recipientId });

    expect(await admin.getData('/suppressions')).toMatchObject([{ email, reason: 'unsubscribed' }]);
  });
});
