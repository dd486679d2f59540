import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  buildDeliveryReport,
  postMessage,
  receiveMail,
  sendMessageFixture,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture, moveTicketToStatus } from '../../helpers/ticketFixtures.js';

let admin;
let email;
let ticket;

beforeEach(async () => {
  admin = await createAdminClient();
  email = generateEmail();
  ticket = await createTicketFixture(admin, { email });
});

const sendReply = (values) => sendMessageFixture(admin, 'ticket', ticket, values);
const reloadMessage = ({ id }) => admin.getData(`/ticket-messages/${id}`);

async function retryMessage({ id }) {
  await readData(admin.http.post(`/messages/${id}/retry`));
  await waitForMailJobs(admin);
}

describe('replies', () => {
  test('a reply is sent from the support address', async () => {
    const { message, mail } = await sendReply();

    expect(message.deliveryStatus).toBe('sent');
    expect(mail).toMatchObject({
      from: { address: admin.workspace.supportAddress },
      subject: 'Re: Pallet arrived damaged',
    });
  });

  test('a reply asks Postmark to keep its Message-ID', async () => {
    const { mail } = await sendReply();

    expect(mail.headerLines['x-pm-keepid']).toMatch(/true$/);
  });

  test('a reply opens a new ticket and records the first response', async () => {
    const { message } = await sendReply();

    expect(await admin.getData(`/tickets/${ticket.id}`)).toMatchObject({
      status: 'open',
      firstResponseAt: message.at,
    });
  });

  test('a reply assigns an unassigned ticket to its author', async () => {
    await sendReply();

    expect(await admin.getData(`/tickets/${ticket.id}`)).toMatchObject({
      assigneeId: admin.member.id,
    });
  });

  test('a reply keeps the assignee', async () => {
    const { member } = await addMemberClient(admin, 'agent');
    await admin.updateRecord('tickets', ticket, { assigneeId: member.id });

    await sendReply();

    expect(await admin.getData(`/tickets/${ticket.id}`)).toMatchObject({ assigneeId: member.id });
  });

  test('a repeated id sends one email', async () => {
    const id = randomUUID();

    await Promise.all([sendReply({ id }), sendReply({ id })]);

    expect(mailRecorder.listMails(email)).toHaveLength(1);
  });

  test("a reply keeps the customer's CC addresses", async () => {
    const ccAddress = generateEmail();
    await receiveMail(admin, { from: email, cc: [ccAddress, admin.workspace.supportAddress] });

    const { mail } = await sendReply();

    expect(mail.recipients).toEqual([email, ccAddress]);
  });

  test('a reply that is forwarded back to the workspace is ignored', async () => {
    const { mail } = await sendReply();

    await receiveMail(admin, { from: mail.from, messageId: mail.messageId });

    expect(await admin.getData('/ticket-messages')).toHaveLength(1);
  });

  test('a line break in the subject adds no header', async () => {
    const { mail } = await sendReply({ subject: 'Hello\r\nX-Extra: 1' });

    expect(mail.headerLines).not.toHaveProperty('x-extra');
  });

  test('an internal note appears in no outgoing mail', async () => {
    const noteText = randomUUID();
    await admin.createRecord('ticket-messages', { ticketId: ticket.id, body: noteText });

    await sendReply();
    await moveTicketToStatus(admin, ticket, 'resolved');
    await readData(admin.http.post(`/tickets/${ticket.id}/survey`));
    await waitForMailJobs(admin);

    expect(mailRecorder.listMails(email)).toHaveLength(2);
    expect(JSON.stringify(mailRecorder.listMails())).not.toContain(noteText);
  });

  test('an internal note cannot be sent through retry', async () => {
    const note = await admin.createRecord('ticket-messages', {
      ticketId: ticket.id,
      body: 'Private',
    });

    expect((await admin.http.post(`/messages/${note.id}/retry`)).status).toBe(404);
  });

  test.each([
    ['manager', 403],
    ['rep', 404],
  ])('a reply by a %s gets status %i', async (role, expectedStatus) => {
    const response = await postMessage(await addMemberClient(admin, role), 'ticket', ticket);

    expect(response.status).toBe(expectedStatus);
  });

  test('rejects a blank reply', async () => {
    const response = await postMessage(admin, 'ticket', ticket, { body: ' ' });

    expect(response.body.error.code).toBe('BODY_REQUIRED');
  });

  test('rejects a reply to a contact without an address', async () => {
    const response = await postMessage(
      admin,
      'ticket',
      await createTicketFixture(admin, { email: null }),
    );

    expect(response.body.error.code).toBe('RECIPIENT_EMAIL_MISSING');
  });
});

describe('delivery reports', () => {
  test('a 5.1.1 report marks the reply failed', async () => {
    const { message, mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport(mail));

    expect(await reloadMessage(message)).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: '5.1.1 Not delivered',
    });
  });

  test.each(['supportAddress', 'captureAddress'])(
    'a report to the %s makes no ticket or lead',
    async (addressField) => {
      const { mail } = await sendReply();

      await receiveMail(
        admin,
        buildDeliveryReport(mail, { reportAddress: admin.workspace[addressField] }),
      );

      expect(await admin.getData('/tickets')).toHaveLength(1);
      expect(await admin.getData('/leads')).toEqual([]);
    },
  );

  test('a plain-text bounce marks the reply failed and adds no message', async () => {
    const { mail } = await sendReply();

    await receiveMail(admin, {
      from: 'Mailer-Daemon@example.com',
      headers: { 'X-Failed-Recipients': email },
      text: `This is a copy of the message.\n\nMessage-ID: ${mail.messageId}`,
    });

    expect(await admin.getData('/ticket-messages')).toMatchObject([{ deliveryStatus: 'failed' }]);
  });

  test('a delay notice changes nothing', async () => {
    const { message, mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport(mail, { action: 'delayed', status: '4.4.1' }));

    expect(await admin.getData('/ticket-messages')).toEqual([message]);
  });

  test('a report about a CC address leaves the reply sent', async () => {
    const ccAddress = generateEmail();
    await receiveMail(admin, { from: email, cc: ccAddress });
    const { message, mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport(mail, { recipient: ccAddress }));

    expect(await reloadMessage(message)).toMatchObject({
      deliveryStatus: 'sent',
      recipientDeliveries: [{ status: 'sent' }, { address: ccAddress, status: 'failed' }],
    });
  });

  test('a retry after a bounce uses the corrected address', async () => {
    const { message, mail } = await sendReply();
    await receiveMail(admin, buildDeliveryReport(mail));
    const contact = await admin.updateRecord(
      'contacts',
      { id: ticket.contactId, email },
      { email: generateEmail() },
    );

    await retryMessage(message);

    expect(mailRecorder.listMails(contact.email)).toHaveLength(1);
  });
});
