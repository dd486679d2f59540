import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { CAMPAIGN_CONNECTION_COUNT } from '../../../src/config/mailTransport.js';
import { readData } from '../../helpers/apiClient.js';
import { buildComplaint, receiveMail } from '../../helpers/mailFixtures.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';
import { readError } from '../../helpers/responses.js';
import { mailRecorder } from '../../helpers/testServer.js';

const CAMPAIGNS_PAUSED = { status: 409, code: 'CAMPAIGNS_PAUSED' };

let admin;

beforeEach(async () => {
  admin = await createSenderClient();
});

/** Returns the leads in the order in which a campaign sends to them. */
async function createSortedAudience(leadCount) {
  return sortBy(await createAudience(admin, leadCount), ['email']);
}

function refuseAsUnknown(leads) {
  leads.forEach(({ email }) => mailRecorder.refuseRecipient(email, 550, '5.1.1 No such user'));
}

test.each([
  [9, 20],
  [10, 200],
])('%i hard bounces of %i pause nothing', async (unknownCount, leadCount) => {
  refuseAsUnknown((await createSortedAudience(leadCount)).slice(-unknownCount));

  await sendCampaignFixture(admin);

  expect(await admin.getData('/campaign-pauses')).toEqual([]);
});

test('three complaints pause the campaigns', async () => {
  const leads = await createAudience(admin, 3);
  await sendCampaignFixture(admin);

  for (const { email } of leads) {
    await receiveMail(admin, buildComplaint(mailRecorder.listMails(email)[0]));
  }

  expect(await admin.getData('/campaign-pauses')).toMatchObject([
    { reason: 'complaints', affectedCount: 3, sentCount: 3 },
  ]);
});

describe('10 hard bounces in the first batch', () => {
  const LEAD_COUNT = CAMPAIGN_CONNECTION_COUNT + 5;
  let campaign;

  beforeEach(async () => {
    refuseAsUnknown((await createSortedAudience(LEAD_COUNT)).slice(0, 10));
    campaign = await sendCampaignFixture(admin, {}, 'paused');
  });

  const requestRetry = () => admin.http.post(`/campaigns/${campaign.id}/retry`);

  test('stop the campaign and tell the admin', async () => {
    expect(campaign.stats.sent).toBe(CAMPAIGN_CONNECTION_COUNT);
    expect(await admin.getData('/notifications', { kind: 'campaigns_paused' })).toHaveLength(1);
  });

  test('refuse this campaign and new ones', async () => {
    const newCampaign = await createCampaignFixture(admin);

    expect(await readError(requestRetry())).toEqual(CAMPAIGNS_PAUSED);
    expect(await readError(requestSend(admin, newCampaign))).toEqual(CAMPAIGNS_PAUSED);
  });

  test('let the rest go out after an admin resumes', async () => {
    const [pause] = await admin.getData('/campaign-pauses');

    await readData(admin.http.post(`/campaign-pauses/${pause.id}/resume`));
    await readData(requestRetry());

    const { stats } = await waitForCampaignState(admin, campaign, 'sent');
    expect(stats.sent).toBe(LEAD_COUNT);
  });
});
