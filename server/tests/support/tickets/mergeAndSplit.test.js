import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { Survey } from '../../../src/models/Survey.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import {
  createTicketFixture,
  submitCommand,
  updateSupportSettings,
} from '../../helpers/ticketFixtures.js';

const MESSAGE_ID = '<invoice@example.com>';

let admin;
let from;

beforeEach(async () => {
  admin = await createAdminClient();
  from = generateEmail();
});

function mergeTickets(survivor, duplicate) {
  return submitCommand(admin, 'ticket-merges', {
    survivorId: survivor.id,
    duplicateId: duplicate.id,
  });
}

async function mergeEmailedTicket(survivorValues) {
  await receiveMail(admin, { from, messageId: MESSAGE_ID, subject: 'Invoice' });
  const [duplicate] = await admin.getData('/tickets');
  const survivor = await createTicketFixture(admin, survivorValues);
  const { record } = await mergeTickets(survivor, duplicate);
  return { survivor: record, duplicate };
}

async function splitLastMessage() {
  const [{ id }] = await admin.getData('/ticket-messages');
  return submitCommand(admin, 'ticket-splits', { ticketMessageId: id, ticketId: randomUUID() });
}

describe('merge', () => {
  test('an unanswered duplicate opens a resolved survivor, with its own due time', async () => {
    const { survivor, duplicate } = await mergeEmailedTicket({ status: 'resolved' });

    expect(survivor).toMatchObject({ status: 'open', resolvedAt: null, dueAt: duplicate.dueAt });
  });

  test('later mail follows its message to the survivor', async () => {
    const { survivor } = await mergeEmailedTicket();

    await receiveMail(admin, { from, inReplyTo: MESSAGE_ID });

    expect(await admin.getData('/ticket-messages', { ticketId: survivor.id })).toHaveLength(2);
  });

  test("the duplicate's customer gets the next reply", async () => {
    const { survivor } = await mergeEmailedTicket();

    const { message } = await sendMessageFixture(admin, 'ticket', survivor);

    expect(message.mail.cc).toEqual([from]);
  });

  test('an offline note on the duplicate reaches the survivor', async () => {
    const { survivor, duplicate } = await mergeEmailedTicket();

    const note = await admin.createRecord('ticket-messages', {
      ticketId: duplicate.id,
      body: 'Hi',
    });

    expect(note.ticketId).toBe(survivor.id);
  });

  test('two surveyed tickets keep one survey', async () => {
    await updateSupportSettings(admin, { sendsSurveys: true });
    const survivor = await createTicketFixture(admin, { status: 'resolved' });

    await mergeTickets(survivor, await createTicketFixture(admin, { status: 'resolved' }));

    expect(await admin.getData('/surveys')).toMatchObject([{ ticketId: survivor.id }]);
  });

  test('the answer of the second survey stays on the timeline', async () => {
    await updateSupportSettings(admin, { sendsSurveys: true });
    const survivor = await createTicketFixture(admin, { status: 'resolved' });
    const duplicate = await createTicketFixture(admin, { status: 'resolved' });
    await Survey.update(
      { rating: 1, comment: 'Too slow', answeredAt: new Date() },
      { where: { workspaceId: admin.workspace.id } },
    );

    await mergeTickets(survivor, duplicate);

    const [{ body }] = await admin.getData('/activities', { parentId: survivor.id });
    expect(body).toContain('Survey rating: 1\nSurvey comment: Too slow');
  });
});

describe('split', () => {
  beforeEach(() => receiveMail(admin, { from }));

  test('later mail follows its message to the new ticket', async () => {
    await receiveMail(admin, { from, messageId: MESSAGE_ID, subject: 'Invoice' });
    const { record } = await splitLastMessage();

    await receiveMail(admin, { from, inReplyTo: MESSAGE_ID });

    expect(record).toMatchObject({ number: 2, subject: 'Invoice', status: 'new' });
    expect(await admin.getData('/ticket-messages', { ticketId: record.id })).toHaveLength(2);
  });

  test("a reply on the new ticket copies only its own message's recipients", async () => {
    const cc = generateEmail();
    await receiveMail(admin, { from, cc: generateEmail() });
    await receiveMail(admin, { from, cc, subject: 'Invoice' });
    const { record } = await splitLastMessage();

    const { message } = await sendMessageFixture(admin, 'ticket', record);

    expect(message.mail.cc).toEqual([cc]);
  });

  test("refuses a ticket's only message", async () => {
    expect((await splitLastMessage()).error.code).toBe('ONLY_TICKET_MESSAGE');
  });
});
