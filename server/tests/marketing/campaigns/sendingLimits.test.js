import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { deliverCampaignSlice } from '../../../src/services/marketing/campaigns/campaignDelivery.js';
import { raiseMailLimits } from '../../../src/services/marketing/campaigns/sendingLimits.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dependencies } from '../../helpers/testServer.js';

let admin;

beforeEach(async () => {
  admin = await createSenderClient();
});

async function getSendingLimit() {
  return (await readData(admin.http.post('/campaign-audience').send({ segment: {} }))).sendingLimit;
}

function setRisingLimit(limit) {
  return queryWorkspace(
    admin,
    'UPDATE workspaces SET daily_mail_limit = $limit WHERE id = $workspaceId',
    { limit },
  );
}

test('a new workspace starts at NEW_WORKSPACE_MAIL_LIMIT', async () => {
  const dailyLimit = settings.newWorkspaceMailsPerDay;

  expect(await getSendingLimit()).toEqual({
    dailyLimit,
    remainingCount: dailyLimit,
    isRising: true,
  });
});

test.each([
  ['40000', 40_000],
  ['default', settings.mailsPerDay],
])('the operator fixes the limit at %s', async (limitText, dailyLimit) => {
  const scriptArguments = ['scripts/setMailLimit.js', admin.workspace.slug, limitText];

  await promisify(execFile)(process.execPath, scriptArguments);

  expect(await getSendingLimit()).toMatchObject({ dailyLimit, isRising: false });
});

describe('after a campaign to two leads', () => {
  const SETTLED_SQL = "sent_at = now() - interval '3 days'";

  test.each([
    ['doubles with a clean record', 4, SETTLED_SQL, 8],
    ['stays until bounces can have arrived', 4, 'sent_at = now()', 4],
    ['stays while less than half of it was used', 5, SETTLED_SQL, 5],
    ['stays after a hard bounce', 4, `${SETTLED_SQL}, is_hard_bounce = true`, 4],
    ['stays after a complaint', 4, `${SETTLED_SQL}, complained_at = now()`, 4],
  ])('the limit %s', async (_description, limit, assignmentSql, expectedLimit) => {
    await setRisingLimit(limit);
    await createAudience(admin, 2);
    await sendCampaignFixture(admin);
    await queryWorkspace(
      admin,
      `UPDATE campaign_recipients SET ${assignmentSql} WHERE workspace_id = $workspaceId`,
    );
    await queryWorkspace(
      admin,
      "UPDATE workspaces SET mail_limit_raised_at = now() - interval '4 days' WHERE id = $workspaceId",
    );

    await raiseMailLimits();
    await raiseMailLimits();

    expect(await getSendingLimit()).toHaveProperty('dailyLimit', expectedLimit);
  });
});

describe('a campaign to three leads that is spread over days of two', () => {
  let campaign;

  beforeEach(async () => {
    await setRisingLimit(2);
    await createAudience(admin, 3);
    const draft = await createCampaignFixture(admin);
    campaign = await readData(requestSend(admin, draft, { spreadsOverDays: true }));
    await vi.waitUntil(async () => (await getCampaign(admin, campaign)).stats.sent === 2, {
      timeout: 30_000,
    });
  });

  function runCampaignJob() {
    return deliverCampaignSlice(
      { id: campaign.id, workspaceId: admin.workspace.id },
      dependencies.campaignTransport,
    );
  }

  test('keeps one recipient waiting', async () => {
    await runCampaignJob();

    expect(await getCampaign(admin, campaign)).toMatchObject({
      state: 'sending',
      recipientCount: 3,
      waitingCount: 1,
    });
  });

  test('sends the rest on the next day', async () => {
    await queryWorkspace(
      admin,
      'UPDATE mail_usage SET usage_date = usage_date - 1 WHERE used_by_workspace_id = $workspaceId',
    );
    await queryWorkspace(
      admin,
      'UPDATE campaigns SET resumes_at = started_at WHERE workspace_id = $workspaceId',
    );

    await runCampaignJob();

    expect(await waitForCampaignState(admin, campaign, 'sent')).toHaveProperty('stats.sent', 3);
  });

  test("does not count an unscheduled rest towards the plan's month", async () => {
    await readData(admin.http.post(`/campaigns/${campaign.id}/unschedule`));

    expect(await admin.getData('/plan')).toHaveProperty('usage.campaignMailCount', 2);
  });

  test('ends when its rest is unscheduled', async () => {
    await readData(admin.http.post(`/campaigns/${campaign.id}/unschedule`));

    expect(await waitForCampaignState(admin, campaign, 'sent')).toMatchObject({
      recipientCount: 2,
      stats: { sent: 2 },
    });
  });
});
