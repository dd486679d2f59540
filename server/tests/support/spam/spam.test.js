import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createTemplateFixture, receiveMail, waitForMailJobs } from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture, submitCommand } from '../../helpers/ticketFixtures.js';

const SPAM_HEADERS = { 'X-Spam-Flag': 'YES' };

let admin;
let from;

beforeEach(async () => {
  admin = await createAdminClient();
  from = generateEmail();
});

async function receiveTicket() {
  await receiveMail(admin, { from, attachments: [{ filename: 'offer.txt', content: 'Buy' }] });
  const [ticket] = await admin.getData('/tickets');
  return ticket;
}

async function markAsSpam({ id: ticketId }) {
  const { record } = await submitCommand(admin, 'spam-reports', { id: randomUUID(), ticketId });
  return record;
}

async function releaseMail({ id }) {
  await readData(admin.http.post(`/held-mails/${id}/release`));
  await waitForMailJobs(admin);
}

test('a spam ticket leaves the figures, with its contact', async () => {
  await markAsSpam(await receiveTicket());

  expect(await admin.getData('/tickets/counts')).toMatchObject({ statusCounts: { new: 0 } });
  expect(await admin.getData('/contacts')).toEqual([]);
});

test('a contact that has a note stays', async () => {
  const ticket = await receiveTicket();
  await admin.createRecord('activities', {
    parentType: 'contact',
    parentId: ticket.contactId,
    kind: 'note',
    body: 'Met at the fair',
  });

  await markAsSpam(ticket);

  expect(await admin.getData('/contacts')).toHaveLength(1);
});

test("a blocked sender's mail is held and gets no answer", async () => {
  await markAsSpam(await receiveTicket());
  await createTemplateFixture(admin);

  await receiveMail(admin, { from });

  expect(await admin.getData('/held-mails')).toMatchObject([
    { reason: 'blocked_sender' },
    { reason: 'marked_spam' },
  ]);
  expect(mailRecorder.listMails(from)).toEqual([]);
});

test('undoing restores the ticket with its messages and files, and unblocks the sender', async () => {
  await createTemplateFixture(admin);
  const ticket = await receiveTicket();
  const messages = await admin.getData('/ticket-messages');
  const [attachment] = messages.flatMap((message) => message.attachments);

  await releaseMail(await markAsSpam(ticket));

  const pullQuery = { updatedSince: ticket.createdAt };
  expect(await admin.getData('/tickets', pullQuery)).toMatchObject([omit(ticket, ['version'])]);
  expect(await admin.getData('/ticket-messages')).toMatchObject(
    messages.map((message) => omit(message, ['version'])),
  );
  const download = await admin.http.get(`/attachments/${attachment.id}`).responseType('blob');
  expect(download.body.toString()).toBe('Buy');
  expect(await admin.getData('/blocked-senders')).toEqual([]);
});

test('suspect mail becomes a ticket only when it is released', async () => {
  await receiveMail(admin, { from, headers: SPAM_HEADERS });
  expect(await admin.getData('/tickets')).toEqual([]);

  await releaseMail((await admin.getData('/held-mails'))[0]);

  expect(await admin.getData('/tickets')).toHaveLength(1);
});

test('an agent reads spam, but no held sales mail', async () => {
  const agent = await addMemberClient(admin, 'agent');
  await receiveMail(admin, { from, headers: SPAM_HEADERS });
  await receiveMail(admin, {
    from,
    to: admin.workspace.captureAddress,
    headers: { Precedence: 'bulk' },
  });

  expect(await agent.getData('/held-mails')).toMatchObject([{ mailbox: 'support' }]);
});

test.each([
  ['resolve', { new: 0, pending: 0, resolved: 2 }],
  ['mark_spam', { new: 0, pending: 0, resolved: 0 }],
])('the bulk action "%s" leaves %j', async (type, statusCounts) => {
  await createTicketFixture(admin);
  await createTicketFixture(admin, { status: 'pending' });
  const job = await readData(
    admin.http.post('/bulk-jobs').send({ entity: 'tickets', filters: {} }),
  );

  await readData(
    admin.http
      .post(`/bulk-jobs/${job.id}/start`)
      .send({ name: type, action: { type }, expectedCount: 2 }),
  );

  await expect.poll(() => admin.getData('/tickets/counts')).toMatchObject({ statusCounts });
});
