import { beforeEach, describe, expect, test } from 'vitest';
import { TicketMessage } from '../../../src/models/TicketMessage.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { postMessage, receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let customer;
let colleague;
let stranger;

beforeEach(async () => {
  admin = await createAdminClient();
  [customer, colleague, stranger] = [generateEmail(), generateEmail(), generateEmail()];
});

describe('on a ticket', () => {
  let ticket;

  beforeEach(async () => {
    await receiveMail(admin, { from: customer, to: [admin.workspace.supportAddress, colleague] });
    [ticket] = await admin.getData('/tickets');
  });

  async function sendReply(values) {
    const { mail } = await sendMessageFixture(admin, 'ticket', ticket, values);
    return mail;
  }

  test('a second To recipient stays after a message that omits them', async () => {
    await receiveMail(admin, { from: customer });

    expect((await sendReply()).recipients).toEqual([customer, colleague]);
  });

  test("a participant's mail adds a recipient", async () => {
    const { messageId } = await sendReply();

    await receiveMail(admin, { from: colleague, cc: stranger, inReplyTo: messageId });

    expect((await sendReply()).recipients).toEqual([customer, colleague, stranger]);
  });

  test('a stranger with the customer as Reply-To is shown as the author', async () => {
    await receiveMail(admin, { from: stranger, replyTo: customer, cc: stranger });

    const [message] = await admin.getData('/ticket-messages', { ticketId: ticket.id });
    expect(message.mail).toMatchObject({ address: stranger, replyTo: customer });
  });

  test.each([
    ['Reply-To', () => ({ from: stranger, replyTo: customer })],
    ["a mailer's Reply-To", () => ({ from: 'no-reply@stranger.example', replyTo: customer })],
    [
      "a group's headers",
      () => ({
        from: 'group@stranger.example',
        headers: { 'X-Original-Sender': customer, 'List-ID': '<group.stranger.example>' },
      }),
    ],
  ])('a stranger who names the customer in %s adds nobody', async (_description, buildMessage) => {
    await receiveMail(admin, { ...buildMessage(), cc: stranger });

    expect((await sendReply()).recipients).toEqual([customer, colleague]);
  });

  test("a member's choice of recipients lasts for the next reply", async () => {
    await sendReply({ cc: [stranger] });

    expect((await sendReply()).recipients).toEqual([customer, stranger]);
  });

  test('a reply can have several To addresses, each once', async () => {
    const mail = await sendReply({ to: [colleague, stranger.toUpperCase()], cc: [stranger] });

    expect(mail.recipients).toEqual([colleague, stranger]);
    expect(mail.headerLines.to).toContain(stranger);
  });

  test("a reply to the workspace's own inbox is refused", async () => {
    const response = await postMessage(admin, 'ticket', ticket, {
      cc: [admin.workspace.captureAddress],
    });

    expect(response.body.error.code).toBe('RECIPIENT_IS_OWN_INBOX');
  });

  test('an inbox that an admin forwards never becomes a participant', async () => {
    const address = 'care@biz.example';
    await admin.http.post('/forwarding-tests').send({ address, mailbox: 'support' });

    await receiveMail(admin, { from: customer, cc: address });

    expect((await sendReply()).recipients).toEqual([customer, colleague]);
  });

  test('a stored message without participants supplies its Cc', async () => {
    const mail = { subject: '', name: '', address: customer, cc: [stranger], isAutomated: false };
    await TicketMessage.update({ mail }, { where: { ticketId: ticket.id } });

    expect((await sendReply()).recipients).toEqual([customer, stranger]);
  });

  test("a reply ends with the member's signature", async () => {
    await admin.http.patch('/mail-settings').send({ signature: 'Ada Admin\nAcme' });

    const { text } = await sendReply({ body: 'On its way.' });

    expect(text.trimEnd()).toBe('On its way.\n\n-- \nAda Admin\nAcme');
  });
});

describe('on a lead', () => {
  test.each([
    ['Re: Your quote', 2],
    ['Another matter', 1],
  ])('an email with the subject "%s" has %i recipients', async (subject, recipientCount) => {
    const lead = await createLeadFixture(admin, { email: customer });
    await sendMessageFixture(admin, 'lead', lead, { subject: 'Your quote', cc: [colleague] });

    const { mail } = await sendMessageFixture(admin, 'lead', lead, { subject });

    expect(mail.recipients).toHaveLength(recipientCount);
  });

  test('an email can go to a colleague instead of the lead', async () => {
    const lead = await createLeadFixture(admin, { email: customer });

    const { mail } = await sendMessageFixture(admin, 'lead', lead, { to: [colleague] });

    expect(mail.recipients).toEqual([colleague]);
  });
});
