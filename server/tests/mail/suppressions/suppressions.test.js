import { beforeEach, describe, expect, test } from 'vitest';
import { Suppression } from '../../../src/models/Suppression.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import {
  createAudience,
  createSenderClient,
  getCampaign,
  getMessageLinks,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let lead;

beforeEach(async () => {
  admin = await createSenderClient();
  [lead] = await createAudience(admin, 3);
});

describe('unsubscribing', () => {
  let campaign;
  let links;
  let reader;

  beforeEach(async () => {
    campaign = await sendCampaignFixture(admin);
    links = getMessageLinks(lead.email);
    reader = createHttpClient();
  });

  test('sends to 2 of 3 leads when one has unsubscribed', async () => {
    await reader.post(links.unsubscribePath);

    expect(await sendCampaignFixture(admin)).toMatchObject({
      state: 'sent',
      stats: { sent: 2 },
      skippedCount: 1,
    });
  });

  test.each(['get', 'head'])(
    '%s on every link in a message unsubscribes nobody',
    async (method) => {
      const responses = await Promise.all(links.paths.map((path) => reader[method](path)));

      expect(responses.map((response) => response.status)).toEqual([302, 200, 200]);
      expect(await admin.getData('/suppressions')).toEqual([]);
    },
  );

  test.each([
    ['URL-encoded', (request) => request.type('form').send('List-Unsubscribe=One-Click')],
    ['multipart', (request) => request.field('List-Unsubscribe', 'One-Click')],
  ])('unsubscribes for a %s one-click POST', async (_encoding, sendBody) => {
    const [{ headerLines }] = mailRecorder.listMails(lead.email);
    const { pathname } = new URL(/<(.+)>/.exec(headerLines['list-unsubscribe'])[1]);

    const response = await sendBody(reader.post(pathname));

    expect(headerLines['list-unsubscribe-post']).toContain('List-Unsubscribe=One-Click');
    expect(response.status).toBe(200);
    expect(await admin.getData('/suppressions')).toMatchObject([
      { email: lead.email, reason: 'unsubscribed' },
    ]);
  });

  test('counts two concurrent unsubscribes once', async () => {
    await Promise.all([reader.post(links.unsubscribePath), reader.post(links.unsubscribePath)]);

    expect(await getCampaign(admin, campaign)).toMatchObject({ stats: { unsubscribed: 1 } });
  });

  test('keeps the address suppressed after its lead is deleted and added again in upper case', async () => {
    await reader.post(links.unsubscribePath);
    await admin.submitDelete('leads', lead);
    await createAudience(admin, 1, { email: lead.email.toUpperCase() });

    expect(await sendCampaignFixture(admin)).toMatchObject({ stats: { sent: 2 }, skippedCount: 1 });
  });

  test('works after the campaign is deleted', async () => {
    await admin.submitDelete('campaigns', campaign);

    await reader.post(links.unsubscribePath);

    expect(await admin.getData('/suppressions')).toMatchObject([{ email: lead.email }]);
  });

  test('leaves the address subscribed in another workspace', async () => {
    await reader.post(links.unsubscribePath);
    const otherAdmin = await createSenderClient();
    await createAudience(otherAdmin, 1, { email: lead.email });

    expect(await sendCampaignFixture(otherAdmin)).toMatchObject({ stats: { sent: 1 } });
  });

  test('refuses the token of a click link', async () => {
    const response = await reader.post(links.clickPath.replace('clicks', 'unsubscribe'));

    expect(response.status).toBe(404);
  });

  test('cannot be undone by a member', async () => {
    await reader.post(links.unsubscribePath);
    const [suppression] = await admin.getData('/suppressions');

    const result = await admin.submitDelete('suppressions', suppression);

    expect(result.error.code).toBe('SUPPRESSION_NOT_DELETABLE');
  });
});

describe('the list', () => {
  test('refuses an address that it has in another case', async () => {
    await admin.createRecord('suppressions', { email: lead.email });

    const result = await admin.submitCreate('suppressions', { email: lead.email.toUpperCase() });

    expect(result.error.code).toBe('ALREADY_SUPPRESSED');
  });

  test('mails an address again after its manual entry is deleted', async () => {
    await admin.submitDelete(
      'suppressions',
      await admin.createRecord('suppressions', { email: lead.email }),
    );

    expect(await sendCampaignFixture(admin)).toMatchObject({ stats: { sent: 3 } });
  });

  test('is searchable by part of an address', async () => {
    await admin.createRecord('suppressions', { email: 'priya@northfield.example' });
    await admin.createRecord('suppressions', { email: 'tomas@andes.example' });

    expect(await admin.getData('/suppressions', { q: 'NORTH' })).toMatchObject([
      { email: 'priya@northfield.example' },
    ]);
  });
});

test.each([
  ['unsubscribed', 1],
  ['bounced', 0],
])("a lead's other address that is %s skips %i leads", async (reason, expectedCount) => {
  const email = generateEmail();
  await admin.updateRecord('leads', lead, { otherEmails: [email] });
  await Suppression.create({ workspaceId: admin.workspace.id, email, reason });

  expect(await sendCampaignFixture(admin)).toHaveProperty('skippedCount', expectedCount);
});
