import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { buildComplaint, buildDeliveryReport, receiveMail } from '../../helpers/mailFixtures.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let lead;
let otherLead;

beforeEach(async () => {
  admin = await createSenderClient();
  [lead, otherLead] = await createAudience(admin, 2);
});

function listRecipients({ id }, stat) {
  return admin.getData(`/campaigns/${id}/recipients`, { stat });
}

describe('at the relay', () => {
  test.each([
    [550, '5.1.1 No such user', 1],
    [550, 'No such user', 1],
    [550, '5.4.1 Recipient address rejected: Access denied', 1],
    [552, '5.2.2 Mailbox full', 0],
    [550, '5.7.1 Relaying denied', 0],
  ])('counts %i %s as a bounce with %i suppressions', async (responseCode, text, expectedCount) => {
    mailRecorder.refuseRecipient(lead.email, responseCode, text);

    const campaign = await sendCampaignFixture(admin);

    expect(campaign).toMatchObject({
      stats: { sent: 2, delivered: 1, bounced: 1 },
      hardBouncedCount: expectedCount,
      softBouncedCount: 1 - expectedCount,
    });
    expect(await admin.getData('/suppressions', { reason: 'bounced' })).toHaveLength(expectedCount);
  });

  test('a refusal of everyone fails the campaign, tells its author and suppresses nobody', async () => {
    mailRecorder.refuseRecipient(lead.email, 550, 'relay not permitted');
    mailRecorder.refuseRecipient(otherLead.email, 550, 'relay not permitted');

    const campaign = await sendCampaignFixture(admin, {}, 'failed');

    const failure = { failureReason: 'relay_refused', lastError: '550 relay not permitted' };
    expect(await listRecipients(campaign, 'failed')).toMatchObject([failure, failure]);
    expect(await admin.getData('/suppressions')).toEqual([]);
    expect(await admin.getData('/notifications', { kind: 'campaign_failed' })).toHaveLength(1);
  });

  test('a deferred address gets its message later, and the other one copy', async () => {
    mailRecorder.refuseRecipient(lead.email, 451, '4.7.1 Try again later');
    const campaign = await readData(requestSend(admin, await createCampaignFixture(admin)));
    await expect.poll(() => getCampaign(admin, campaign)).toHaveProperty('stats.sent', 1);

    mailRecorder.acceptRecipient(lead.email);
    await waitForCampaignState(admin, campaign, 'sent');

    expect(mailRecorder.listMails(lead.email)).toHaveLength(1);
    expect(mailRecorder.listMails(otherLead.email)).toHaveLength(1);
  });
});

describe('by a later report', () => {
  const RELAY_MESSAGE_ID = '<replaced@relay.example>';
  let campaign;
  let mail;

  beforeEach(async () => {
    campaign = await sendCampaignFixture(admin);
    [mail] = mailRecorder.listMails(lead.email);
  });

  async function receiveReport(report) {
    await receiveMail(admin, report);
    return getCampaign(admin, campaign);
  }

  test.each([{}, { messageId: RELAY_MESSAGE_ID }, { messageId: '' }])(
    'suppresses a hard bounce of the message with %j',
    async (changes) => {
      await receiveReport(buildDeliveryReport({ ...mail, ...changes }));

      expect(await listRecipients(campaign, 'hardBounced')).toMatchObject([{ email: lead.email }]);
      expect(await admin.getData('/suppressions')).toMatchObject([
        { email: lead.email, reason: 'bounced' },
      ]);
    },
  );

  test('counts a repeated report once', async () => {
    await receiveReport(buildDeliveryReport(mail));

    expect(await receiveReport(buildDeliveryReport(mail))).toMatchObject({
      stats: { sent: 2, delivered: 1, bounced: 1 },
      hardBouncedCount: 1,
    });
  });

  test('counts a soft bounce without suppressing the address', async () => {
    await receiveReport(buildDeliveryReport(mail, { status: '5.2.2' }));

    expect(await listRecipients(campaign, 'softBounced')).toMatchObject([
      { email: lead.email, failureReason: 'mailbox_full' },
    ]);
    expect(await admin.getData('/suppressions')).toEqual([]);
  });

  test.each([
    ['other mail of this server', { messageId: `<${randomUUID()}@${settings.mailDomain}>` }],
    ['an address never mailed', { messageId: RELAY_MESSAGE_ID, recipients: [generateEmail()] }],
  ])('ignores a report about %s', async (_description, changes) => {
    const { stats } = await receiveReport(buildDeliveryReport({ ...mail, ...changes }));

    expect(stats.bounced).toBe(0);
    expect(await admin.getData('/suppressions')).toEqual([]);
  });

  test.each([{}, { messageId: RELAY_MESSAGE_ID }, { recipients: ['redacted'] }])(
    'suppresses the recipient of a complaint with %j',
    async (changes) => {
      const { complainedCount } = await receiveReport(buildComplaint({ ...mail, ...changes }));

      expect(complainedCount).toBe(1);
      expect(await admin.getData('/suppressions')).toMatchObject([
        { email: lead.email, reason: 'complained' },
      ]);
    },
  );

  test('refuses to delete the suppression of a complaint', async () => {
    await receiveReport(buildComplaint(mail));
    const [suppression] = await admin.getData('/suppressions');

    const result = await admin.submitDelete('suppressions', suppression);

    expect(result.error.code).toBe('SUPPRESSION_NOT_DELETABLE');
  });
});
