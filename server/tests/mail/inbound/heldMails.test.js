import { subDays } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { HeldMail } from '../../../src/models/HeldMail.js';
import { InboundMail } from '../../../src/models/InboundMail.js';
import { deleteExpiredHeldMails } from '../../../src/services/mail/inbound/heldMails.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { receiveMail, waitForMailJobs } from '../../helpers/mailFixtures.js';

const NEWSLETTER_HEADERS = { 'List-Unsubscribe': '<https://trade.example/leave>' };

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function receiveHeldMail(headers = NEWSLETTER_HEADERS) {
  await receiveMail(admin, {
    from: 'Ana Silva <ana@trade.example>',
    to: admin.workspace.captureAddress,
    headers,
    attachments: [{ filename: 'prices.csv', content: 'sku,price' }],
  });
  const [heldMail] = await admin.getData('/held-mails');
  return heldMail;
}

test.each([
  [NEWSLETTER_HEADERS, 'bulk'],
  [{ 'Auto-Submitted': 'auto-replied' }, 'auto_reply'],
])('mail with %j is held as "%s" and makes no lead', async (headers, reason) => {
  expect(await receiveHeldMail(headers)).toMatchObject({ reason, address: 'ana@trade.example' });
  expect(await admin.getData('/leads')).toEqual([]);
});

test('reviewers are notified once while mail waits', async () => {
  await receiveHeldMail();
  await receiveHeldMail();

  expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'mail_held' }]);
});

test('released mail becomes a lead with its files', async () => {
  const { id } = await receiveHeldMail();

  await admin.http.post(`/held-mails/${id}/release`);
  await waitForMailJobs(admin);

  expect(await admin.getData('/held-mails')).toEqual([]);
  expect(await admin.getData('/activities', { kind: 'email' })).toMatchObject([
    { parentType: 'lead', attachments: [{ fileName: 'prices.csv' }] },
  ]);
});

test('deleting held mail removes its raw message', async () => {
  const heldMail = await receiveHeldMail();

  await admin.submitDelete('held-mails', heldMail);

  expect(await InboundMail.count({ where: { id: heldMail.id, content: null } })).toBe(1);
});

test.each([
  [29, 1],
  [31, 0],
])('after %i days, %i held mails remain', async (ageInDays, expectedCount) => {
  const { id } = await receiveHeldMail();
  await HeldMail.update({ createdAt: subDays(new Date(), ageInDays) }, { where: { id } });

  await deleteExpiredHeldMails();

  expect(await admin.getData('/held-mails')).toHaveLength(expectedCount);
  expect(await InboundMail.count({ where: { id } })).toBe(expectedCount);
});
