import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendInboundMail } from '../../../dev/mail/inboundSender.js';
import { recordDeliveryReport } from '../../../src/services/marketing/campaigns/bounces.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import {
  createAudience,
  createSenderClient,
  getCampaign,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let lead;

beforeEach(async () => {
  admin = await createSenderClient();
  [lead] = await createAudience(admin, 2);
});

describe('at the relay', () => {
  test.each([
    [550, '5.1.1 No such user', 1],
    [550, 'No such user', 1],
    [552, '5.2.2 Mailbox full', 0],
  ])('counts %i %s as a bounce with %i suppressions', async (responseCode, text, expectedCount) => {
    mailRecorder.refuseRecipient(lead.email, responseCode, text);

    const { stats } = await sendCampaignFixture(admin);

    expect(stats).toMatchObject({ sent: 2, delivered: 1, bounced: 1 });
    expect(await admin.getData('/suppressions', { reason: 'bounced' })).toHaveLength(expectedCount);
  });

  test.each([
    [451, '4.7.1 Try again later'],
    [550, '5.7.1 Relaying denied'],
  ])('keeps a message refused with %i %s for a retry', async (responseCode, text) => {
    mailRecorder.refuseRecipient(lead.email, responseCode, text);

    const { id } = await sendCampaignFixture(admin, {}, 'failed');

    expect(await admin.getData(`/campaigns/${id}/recipients`, { stat: 'failed' })).toMatchObject([
      { email: lead.email, lastError: `${responseCode} ${text}` },
    ]);
    expect(await admin.getData('/suppressions')).toEqual([]);
  });
});

describe('by a later report', () => {
  let campaign;
  let mail;

  beforeEach(async () => {
    campaign = await sendCampaignFixture(admin);
    [mail] = mailRecorder.listMails(lead.email);
  });

  async function applyReport(values) {
    const report = {
      email: lead.email,
      status: '5.1.1',
      isHardBounce: true,
      messageIds: [mail.messageId],
      ...values,
    };
    await runInTransaction(await findSystemContext(admin.workspace.id, 'mail'), (context) =>
      recordDeliveryReport(context, report),
    );
    return (await getCampaign(admin, campaign)).stats;
  }

  test('suppresses the address in a report that is mailed to the envelope sender', async () => {
    const raw = `From: MAILER-DAEMON@example.com
Message-ID: <${randomUUID()}@example.com>
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; example.com

Final-Recipient: rfc822; ${lead.email}
Action: failed
Status: 5.1.1

--part
Content-Type: text/rfc822-headers

${mail.headerLines['message-id']}

--part--`;

    await sendInboundMail({ envelope: { from: '', to: mail.envelopeSender }, raw });

    await expect
      .poll(() => admin.getData('/suppressions'))
      .toMatchObject([{ email: lead.email, reason: 'bounced' }]);
  });

  test('counts a repeated report once', async () => {
    await applyReport();

    expect(await applyReport()).toMatchObject({ sent: 2, delivered: 1, bounced: 1 });
  });

  test('counts a soft bounce without suppressing the address', async () => {
    expect(await applyReport({ status: '5.2.2', isHardBounce: false })).toMatchObject({
      bounced: 1,
    });
    expect(await admin.getData('/suppressions')).toEqual([]);
  });

  test('matches a report without the original message by its address', async () => {
    expect(await applyReport({ messageIds: [] })).toMatchObject({ bounced: 1 });
  });

  test('ignores a report about other mail', async () => {
    expect(await applyReport({ messageIds: ['<other@example.com>'] })).toMatchObject({
      bounced: 0,
    });
  });
});
