import { subDays } from 'date-fns/subDays';
import { beforeEach, describe, expect, test } from 'vitest';
import { CampaignRecipient } from '../../../src/models/CampaignRecipient.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import {
  createAudience,
  createSenderClient,
  getCampaign,
  getMessageLinks,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { buildConversionItem } from '../../helpers/salesFixtures.js';

let admin;
let lead;
let campaign;
let links;
let reader;

beforeEach(async () => {
  admin = await createSenderClient();
  [lead] = await createAudience(admin, 4, { status: 'qualified' });
  campaign = await sendCampaignFixture(admin);
  links = getMessageLinks(lead.email);
  reader = createHttpClient();
});

async function getStats(sentCampaign = campaign) {
  return (await getCampaign(admin, sentCampaign)).stats;
}

describe('tracking', () => {
  test('counts concurrent opens by one recipient once', async () => {
    await Promise.all([reader.get(links.openPath), reader.get(links.openPath)]);

    expect(await getCampaign(admin, campaign)).toMatchObject({
      stats: { opened: 1, clicked: 0 },
      openRate: 0.25,
    });
  });

  test('serves the open image to other origins', async () => {
    const response = await reader.get(links.openPath);

    expect(response.headers).toMatchObject({
      'content-type': 'image/gif',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('redirects a click to its target and also counts an open', async () => {
    const response = await reader.get(links.clickPath);

    expect(response.headers.location).toBe('https://shop.example/catalog?a=1&b=2');
    expect(await getStats()).toMatchObject({ opened: 1, clicked: 1 });
  });

  test('counts nothing for a HEAD request', async () => {
    await reader.head(links.clickPath);

    expect(await getStats()).toMatchObject({ opened: 0, clicked: 0 });
  });

  test('refuses a link whose target was changed', async () => {
    const [payload, signature] = links.clickPath.split('/').at(-1).split('.');
    const changedJson = Buffer.from(payload, 'base64url').toString().replace('shop', 'fake');

    const response = await reader.get(
      `/public/clicks/${Buffer.from(changedJson).toString('base64url')}.${signature}`,
    );

    expect(response.status).toBe(404);
  });

  test('keeps redirecting after the campaign is deleted', async () => {
    await admin.submitDelete('campaigns', campaign);

    expect((await reader.get(links.clickPath)).status).toBe(302);
  });

  test("puts each event on the lead's timeline", async () => {
    await reader.get(links.clickPath);
    await reader.post(links.unsubscribePath);

    const activities = await admin.getData('/activities', { parentId: lead.id });

    const events = activities
      .map(({ event }) => event)
      .filter((event) => event.campaignName === campaign.name);
    expect(events.map((event) => event.type).sort()).toEqual([
      'campaign_clicked',
      'campaign_opened',
      'campaign_sent',
      'campaign_unsubscribed',
    ]);
  });
});

describe('recipients', () => {
  test.each([
    ['sent', 4],
    ['delivered', 4],
    ['opened', 1],
    ['clicked', 1],
    ['bounced', 0],
    ['unsubscribed', 0],
    ['converted', 0],
  ])('lists as many as the stat %s counts', async (stat, expectedCount) => {
    await reader.get(links.clickPath);

    const recipients = await admin.getData(`/campaigns/${campaign.id}/recipients`, { stat });

    expect(recipients).toHaveLength(expectedCount);
    expect((await getStats())[stat]).toBe(expectedCount);
  });

  test('pages without repeating a recipient', async () => {
    const path = `/campaigns/${campaign.id}/recipients`;

    const { body: firstPage } = await admin.http.get(path).query({ limit: 3 });
    const otherRecipients = await admin.getData(path, {
      limit: 3,
      cursor: firstPage.meta.nextCursor,
    });

    expect([...firstPage.data, ...otherRecipients]).toEqual(await admin.getData(path));
  });
});

describe('conversion credit', () => {
  test('goes to the last campaign that the lead clicked', async () => {
    await reader.get(links.clickPath);
    const laterCampaign = await sendCampaignFixture(admin);

    await admin.submitItem(buildConversionItem(lead));

    expect([await getStats(), await getStats(laterCampaign)]).toMatchObject([
      { converted: 1 },
      { converted: 0 },
    ]);
  });

  test('goes to the last campaign that the lead received when it clicked none', async () => {
    const laterCampaign = await sendCampaignFixture(admin);

    await admin.submitItem(buildConversionItem(lead));

    expect([await getStats(), await getStats(laterCampaign)]).toMatchObject([
      { converted: 0 },
      { converted: 1 },
    ]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('after %i days is %i', async (ageInDays, expectedCount) => {
    await CampaignRecipient.update(
      { sentAt: subDays(new Date(), ageInDays) },
      { where: { campaignId: campaign.id } },
    );

    await admin.submitItem(buildConversionItem(lead));

    expect(await getStats()).toMatchObject({ converted: expectedCount });
  });
});

describe('dashboard', () => {
  test('has zero counts and no rates in a new workspace', async () => {
    const newAdmin = await createAdminClient();

    expect(await newAdmin.getData('/dashboard/marketing')).toMatchObject({
      stats: { sent: 0 },
      openRate: null,
      landingPages: { views: 0, conversionRate: null },
    });
  });

  test('divides by the messages that all campaigns delivered', async () => {
    await sendCampaignFixture(admin);
    await reader.get(links.clickPath);

    expect(await admin.getData('/dashboard/marketing')).toMatchObject({
      campaignCount: 2,
      stats: { sent: 8 },
      openRate: 0.125,
      clickRate: 0.125,
      conversionRate: 0,
    });
  });

  test('gives an agent the totals without the campaigns', async () => {
    const agent = await addMemberClient(admin, 'agent');

    expect(await agent.getData('/dashboard/marketing')).toMatchObject({
      stats: { sent: 4 },
      recentCampaigns: [],
    });
  });
});
