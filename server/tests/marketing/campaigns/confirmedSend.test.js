import { beforeEach, expect, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
} from '../../helpers/marketingFixtures.js';

let admin;
let campaign;
let confirmation;

beforeEach(async () => {
  admin = await createSenderClient();
  await createAudience(admin, 1, { tags: ['vip'] });
  campaign = await createCampaignFixture(admin, { segment: { tags: ['vip'] } });
  confirmation = { expectedVersion: campaign.version, expectedRecipientCount: 1 };
});

test('sends the confirmed version to the confirmed number of recipients', async () => {
  const response = await requestSend(admin, campaign, confirmation);

  expect(response.body.data).toMatchObject({ state: 'sending', recipientCount: 1 });
});

test.each([{ body: 'Unseen text' }, { segment: { tags: [] } }])(
  'refuses after the change %o',
  async (changes) => {
    await admin.updateRecord('campaigns', campaign, changes);

    const { status, body } = await requestSend(admin, campaign, confirmation);

    expect([status, body.error.code]).toEqual([409, 'VERSION_OUTDATED']);
  },
);

test('refuses after more people have joined the segment', async () => {
  await createAudience(admin, 8, { tags: ['vip'] });

  const { status, body } = await requestSend(admin, campaign, confirmation);

  expect([status, body.error.code]).toEqual([409, 'AUDIENCE_CHANGED']);
  expect((await getCampaign(admin, campaign)).state).toBe('draft');
});

test("does not resume a campaign that was paused since the draft's confirmation", async () => {
  await Campaign.update({ state: 'paused' }, { where: { id: campaign.id } });

  const response = await requestSend(admin, campaign, confirmation);

  expect(response.body.error.code).toBe('VERSION_OUTDATED');
});

test("refuses a layout's button that has no address", async () => {
  await admin.updateRecord('campaigns', campaign, { body: '[Claim the offer](# "button")' });

  const response = await requestSend(admin, campaign);

  expect(response.body.error.code).toBe('BUTTON_URL_REQUIRED');
});
