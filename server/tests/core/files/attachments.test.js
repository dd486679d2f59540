import { beforeEach, expect, test } from 'vitest';
import { MAX_ATTACHMENT_BYTE_COUNT } from '../../../src/services/core/files/attachments.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { postMessage, receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function uploadFile(client, content = Buffer.from('Total: 40')) {
  return client.http.post('/attachments').attach('file', content, 'reçu.txt');
}

/** Returns the download path of a file that a customer mailed. */
async function receiveAttachment(filename = 'order.txt') {
  await receiveMail(admin, {
    from: generateEmail(),
    attachments: [{ filename, content: 'Order 4417' }],
  });
  const [message] = await admin.getData('/ticket-messages');
  return `/attachments/${message.attachments[0].id}`;
}

test.each([
  ['agent', 200],
  ['manager', 200],
  ['rep', 404],
  ['marketer', 404],
])(
  "a download of a ticket's attachment by role %s gets status %i",
  async (role, expectedStatus) => {
    const client = await addMemberClient(admin, role);

    const response = await client.http.get(await receiveAttachment());

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ['Q3%20Angebot%20M%C3%BCller.pdf', 'Q3 Angebot Müller.pdf'],
  ['100%25.pdf', '100%.pdf'],
  ['100%.pdf', '100%.pdf'],
  ['50%ab 20%25.pdf', '50%ab 20%25.pdf'],
])('an upload named %j is stored as %j', async (fileName, expectedName) => {
  const upload = admin.http.post('/attachments').attach('file', Buffer.from('x'), fileName);

  expect(await readData(upload)).toHaveProperty('fileName', expectedName);
});

test('another workspace cannot download an attachment', async () => {
  const otherAdmin = await createAdminClient();

  expect((await otherAdmin.http.get(await receiveAttachment())).status).toBe(404);
});

test('a download needs a token', async () => {
  expect((await createHttpClient().get(await receiveAttachment())).status).toBe(401);
});

test("a rep cannot download an attachment of another member's lead", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const lead = await createLeadFixture(admin, { email: generateEmail() });
  const { id } = await readData(uploadFile(admin));
  await sendMessageFixture(admin, 'lead', lead, { attachmentIds: [id] });

  expect((await rep.http.get(`/attachments/${id}`)).status).toBe(404);
});

test('a download has the content and a file name without a path', async () => {
  const response = await admin.http.get(await receiveAttachment('orders/4417.html'));

  expect(response.text).toBe('Order 4417');
  expect(response.headers['content-disposition']).toMatch(
    /^attachment; filename="?orders_4417\.html/,
  );
});

test('a reply delivers its uploaded file', async () => {
  const { id } = await readData(uploadFile(admin));

  const { mail } = await sendMessageFixture(admin, 'ticket', await createTicketFixture(admin), {
    attachmentIds: [id],
  });

  expect(mail.attachments).toEqual([{ filename: 'reçu.txt', size: 9 }]);
});

test("a reply cannot take an internal note's attachment", async () => {
  const ticket = await createTicketFixture(admin);
  const { id } = await readData(uploadFile(admin));
  await admin.createRecord('ticket-messages', {
    ticketId: ticket.id,
    body: '',
    attachmentIds: [id],
  });

  const response = await postMessage(admin, 'ticket', ticket, { attachmentIds: [id] });

  expect(response.body.error.code).toBe('ATTACHMENT_NOT_FOUND');
});

test('refuses an upload over 25 MB', async () => {
  const response = await uploadFile(admin, Buffer.alloc(MAX_ATTACHMENT_BYTE_COUNT + 1));

  expect(response.status).toBe(413);
});

test('refuses a message whose files total over 25 MB', async () => {
  const ticket = await createTicketFixture(admin);
  const largeFile = await readData(uploadFile(admin, Buffer.alloc(25 * 1024 * 1024)));
  const smallFile = await readData(uploadFile(admin));

  const response = await postMessage(admin, 'ticket', ticket, {
    attachmentIds: [largeFile.id, smallFile.id],
  });

  expect(response.body.error.code).toBe('ATTACHMENTS_TOO_LARGE');
});

test('refuses an upload without a file', async () => {
  expect((await admin.http.post('/attachments').field('name', 'receipt')).status).toBe(400);
});
