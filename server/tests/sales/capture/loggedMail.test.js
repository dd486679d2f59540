import { beforeEach, expect, test } from 'vitest';
import { sendInboundMail } from '../../../dev/mail/inboundSender.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readMailFixture, receiveMail, receiveRawMail } from '../../helpers/mailFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let rep;
let email;
let loggingAddress;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  email = generateEmail();
  ({ loggingAddress } = await rep.getData('/mail-settings'));
});

function receiveBlindCopy(from = rep.member.email) {
  return receiveMail(admin, {
    from,
    to: email,
    text: 'Here is the quote.',
    envelope: { from, to: loggingAddress },
  });
}

function listEmails() {
  return admin.getData('/activities', { kind: 'email' });
}

test.each([
  ['lead', createLeadFixture],
  ['contact', createContactFixture],
])(
  "a blind copy is logged on the recipient's %s and not sent again",
  async (_type, createRecord) => {
    const record = await createRecord(rep, { email });

    await receiveBlindCopy();

    expect(await listEmails()).toMatchObject([
      {
        parentId: record.id,
        direction: 'out',
        byMemberId: rep.member.id,
        body: 'Here is the quote.',
      },
    ]);
    expect(mailRecorder.listMails(email)).toEqual([]);
  },
);

test('a blind copy marks a new lead contacted', async () => {
  await createLeadFixture(rep, { email });

  await receiveBlindCopy();

  expect(await rep.getData('/leads')).toMatchObject([{ status: 'contacted' }]);
});

test("a forward is logged as its author's email", async () => {
  const lead = await createLeadFixture(rep, { email: 'bo@customer.example' });
  const replacements = { 'rep@biz.example': rep.member.email, 'inbox@biz.example': loggingAddress };

  await receiveRawMail(admin, readMailFixture('forward-gmail', replacements), loggingAddress);

  expect(await listEmails()).toMatchObject([{ parentId: lead.id, direction: 'in' }]);
});

test("a copy for another member's lead is not logged, and its sender is told", async () => {
  await createLeadFixture(admin, { email });

  await receiveBlindCopy();

  expect(await listEmails()).toEqual([]);
  expect(await rep.getData('/notifications')).toMatchObject([{ kind: 'email_not_logged' }]);
});

test("a blind copy from an alias on the business's domain is the member's", async () => {
  await admin.http
    .post('/forwarding-tests')
    .send({ address: 'care@biz.example', mailbox: 'support' });
  await createLeadFixture(rep, { email });

  await receiveBlindCopy('orders@biz.example');

  expect(await listEmails()).toMatchObject([{ direction: 'out', byMemberId: rep.member.id }]);
});

test.each([
  ['another member', () => admin.member.email],
  ['a stranger', () => 'eve@stranger.example'],
])('%s cannot log mail through the address', async (_description, getSenderAddress) => {
  await createLeadFixture(rep, { email });

  await receiveBlindCopy(getSenderAddress());

  expect(await listEmails()).toEqual([]);
});

test.each([
  ['is replaced', () => rep.http.post('/mail-settings/logging-address')],
  ['loses its member', () => admin.http.patch(`/members/${rep.member.id}`).send({ active: false })],
])('an address that %s refuses mail', async (_description, endAddress) => {
  await endAddress();

  await expect(sendInboundMail({ from: email, to: loggingAddress })).rejects.toMatchObject({
    responseCode: 550,
  });
});
