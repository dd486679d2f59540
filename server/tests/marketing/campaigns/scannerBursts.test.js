import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createHttpClient } from '../../helpers/apiClient.js';
import {
  createAudience,
  createSenderClient,
  getCampaign,
  getMessageLinks,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';

const BODY = '[Catalog](https://shop.example/catalog) [Prices](https://shop.example/prices)';

let admin;
let lead;
let campaign;
let pathByName;

beforeEach(async () => {
  admin = await createSenderClient();
  [lead] = await createAudience(admin, 1);
  campaign = await sendCampaignFixture(admin, { body: BODY });
  const [catalog, prices, unsubscribe, image] = getMessageLinks(lead.email).paths;
  pathByName = { catalog, prices, unsubscribe, image };
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Each step is the name of a path to request, or a number of milliseconds that pass. */
async function runSteps(steps) {
  for (const step of steps) {
    if (typeof step === 'number') {
      vi.setSystemTime(Date.now() + step);
    } else {
      await createHttpClient().get(pathByName[step]);
    }
  }
}

test.each([
  ['a scanner', ['image', 200, 'catalog', 200, 'prices', 200, 'unsubscribe'], 0, 0],
  ['a scanner that loads the image last', ['catalog', 'prices', 900, 'image'], 0, 0],
  ['a scanner of a message with one link', ['catalog', 'unsubscribe'], 0, 0],
  ['a scanner that starts at the end', ['image', 'unsubscribe', 'prices', 'catalog'], 0, 0],
  ['a reader after a scanner', ['catalog', 'prices', 1500, 'catalog'], 1, 1],
  ['an open before a scanner', ['image', 60_000, 'catalog', 'prices'], 1, 0],
  ['a click before a scanner', ['prices', 60_000, 'catalog', 'prices'], 1, 1],
  ['a reader who follows both links', ['catalog', 5000, 'prices'], 1, 1],
  ['a double tap on one link', ['image', 'catalog', 100, 'catalog'], 1, 1],
])('counts %s', async (_name, steps, opened, clicked) => {
  await runSteps(steps);

  expect((await getCampaign(admin, campaign)).stats).toMatchObject({ opened, clicked });
});

test('counts none of the concurrent requests of a scanner', async () => {
  await Promise.all(Object.values(pathByName).map((path) => createHttpClient().get(path)));

  expect((await getCampaign(admin, campaign)).stats).toMatchObject({ opened: 0, clicked: 0 });
});

test("leaves a scanner off the lead's timeline", async () => {
  await runSteps(['catalog', 'prices']);

  const activities = await admin.getData('/activities', { parentId: lead.id });

  const campaignEvents = activities.map(({ event }) => event).filter((event) => event.campaignId);
  expect(campaignEvents).toMatchObject([{ type: 'campaign_sent' }]);
});
