import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, test } from 'vitest';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  requestSend,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { overrideSettings } from '../../helpers/settingsOverrides.js';

let admin;

beforeEach(async () => {
  overrideSettings({ planLimits: { free: { monthlyCampaignMails: 3 }, team: {}, business: {} } });
  admin = await createSenderClient();
  await createAudience(admin, 2);
  await sendCampaignFixture(admin);
});

test("the plan shows the month's campaign mail against its limit", async () => {
  expect(await admin.getData('/plan')).toMatchObject({
    limits: { campaignMailCount: 3 },
    usage: { campaignMailCount: 2 },
  });
});

test("a campaign past the month's limit is refused with what remains", async () => {
  const { body } = await requestSend(admin, await createCampaignFixture(admin));

  expect(body.error).toMatchObject({
    code: 'CAMPAIGN_MAIL_LIMIT_REACHED',
    details: [{ limit: 3, remainingCount: 1 }],
  });
});

test('a campaign can be scheduled for a later month', async () => {
  const scheduledAt = addDays(new Date(), 32);

  const { body } = await requestSend(admin, await createCampaignFixture(admin), { scheduledAt });

  expect(body.data.state).toBe('scheduled');
});
