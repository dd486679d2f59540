import { subDays, subMinutes } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { Ticket } from '../../../src/models/Ticket.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import {
  createTemplateFixture,
  receiveMail,
  sendMessageFixture,
} from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import { moveTicketToStatus } from '../../helpers/ticketFixtures.js';

let admin;
let from;

beforeEach(async () => {
  admin = await createAdminClient();
  from = generateEmail();
  await createTemplateFixture(admin);
});

async function setTicketAge(ageInMinutes) {
  await Ticket.update(
    { createdAt: subMinutes(new Date(), ageInMinutes) },
    { where: { workspaceId: admin.workspace.id } },
  );
}

/** Opens a ticket by mail that is too old for the 10-minute rule. */
async function openAgedTicket() {
  await receiveMail(admin, { from });
  await setTicketAge(11);
  const [ticket] = await admin.getData('/tickets');
  return { ticket, autoResponse: mailRecorder.listMails(from)[0] };
}

describe('auto-responses', () => {
  test('two emails within a minute make one ticket and one auto-response', async () => {
    await Promise.all([
      receiveMail(admin, { from }),
      receiveMail(admin, { from, subject: 'One more thing' }),
    ]);

    expect(await admin.getData('/tickets')).toMatchObject([{ status: 'new', source: 'email' }]);
    expect(await admin.getData('/ticket-messages', { direction: 'in' })).toHaveLength(2);
    expect(mailRecorder.listMails(from)).toHaveLength(1);
  });

  test('an auto-response is merged, threaded and marked as automatic', async () => {
    await receiveMail(admin, { from: `Ana Silva <${from}>`, messageId: '<first@example.com>' });

    expect(mailRecorder.listMails(from)[0]).toMatchObject({
      subject: 'We have request #1',
      text: expect.stringContaining('Hi Ana,'),
      headerLines: {
        'auto-submitted': 'Auto-Submitted: auto-replied',
        'in-reply-to': 'In-Reply-To: <first@example.com>',
      },
    });
  });

  test('an auto-response is later in the thread than the mail that it answers', async () => {
    await receiveMail(admin, { from });

    const [autoResponse, received] = await admin.getData('/ticket-messages');

    expect([autoResponse.direction, autoResponse.at > received.at]).toEqual(['out', true]);
  });

  test('a disabled template sends nothing', async () => {
    const [template] = await admin.getData('/templates');
    await admin.updateRecord('templates', template, { enabled: false });

    await receiveMail(admin, { from });

    expect(mailRecorder.listMails(from)).toEqual([]);
  });
});

describe('threading', () => {
  test('a reply with an unknown In-Reply-To joins the ticket among its References', async () => {
    const { ticket, autoResponse } = await openAgedTicket();

    await receiveMail(admin, {
      from: generateEmail(),
      subject: 'Another subject',
      inReplyTo: '<unknown@example.com>',
      references: [autoResponse.messageId, '<unknown@example.com>'],
    });

    expect(
      await admin.getData('/ticket-messages', { ticketId: ticket.id, direction: 'in' }),
    ).toHaveLength(2);
  });

  test.each([
    ['RE: Fwd: pallet arrived damaged', 1],
    ['A new question', 2],
    ['About ticket #1', 2],
  ])('after 11 minutes the subject "%s" leaves %i tickets', async (subject, ticketCount) => {
    await openAgedTicket();

    await receiveMail(admin, { from, subject });

    expect(await admin.getData('/tickets')).toHaveLength(ticketCount);
  });

  test.each([
    [6, ['open']],
    [8, ['new', 'resolved']],
  ])('%i days after the resolution, the same subject leaves %j', async (dayCount, statuses) => {
    const { ticket } = await openAgedTicket();
    await moveTicketToStatus(admin, ticket, 'resolved');
    await Ticket.update(
      { resolvedAt: subDays(new Date(), dayCount) },
      { where: { id: ticket.id } },
    );

    await receiveMail(admin, { from, subject: 'Re: Pallet arrived damaged' });

    expect((await admin.getData('/tickets')).map(({ status }) => status)).toEqual(statuses);
  });

  test("another workspace's Message-ID selects nothing", async () => {
    const { autoResponse } = await openAgedTicket();
    const otherAdmin = await createAdminClient();

    await receiveMail(otherAdmin, { from, inReplyTo: autoResponse.messageId });

    expect(await otherAdmin.getData('/tickets')).toHaveLength(1);
  });

  test('one form mailer with two Reply-To addresses makes two tickets', async () => {
    await receiveMail(admin, { from, replyTo: generateEmail() });
    await receiveMail(admin, { from, replyTo: generateEmail() });

    expect(await admin.getData('/tickets')).toHaveLength(2);
  });

  test("the auto-response and the reply go to a form mailer's Reply-To", async () => {
    const replyTo = generateEmail();
    await receiveMail(admin, { from: `no-reply-${from}`, replyTo });
    const [ticket] = await admin.getData('/tickets');

    await sendMessageFixture(admin, 'ticket', ticket);

    expect(mailRecorder.listMails(replyTo).map((mail) => mail.recipients)).toEqual([
      [replyTo],
      [replyTo],
    ]);
  });

  test.each(['pending', 'resolved'])("a customer's reply opens a %s ticket", async (status) => {
    const { ticket, autoResponse } = await openAgedTicket();
    await moveTicketToStatus(admin, ticket, status);

    await receiveMail(admin, { from, inReplyTo: autoResponse.messageId });

    expect(await admin.getData('/tickets')).toMatchObject([{ status: 'open', resolvedAt: null }]);
  });

  test("a customer's reply notifies the assignee", async () => {
    const agent = await addMemberClient(admin, 'agent');
    const { ticket } = await openAgedTicket();
    await agent.updateRecord('tickets', ticket, { assigneeId: agent.member.id });

    await receiveMail(admin, { from });

    expect(await agent.getData('/notifications')).toMatchObject([
      { kind: 'ticket_replied', parentId: ticket.id },
      { kind: 'ticket_unassigned', parentId: ticket.id },
    ]);
  });
});

describe('loop protection', () => {
  test.each([
    ['an out-of-office', { headers: { 'Auto-Submitted': 'auto-replied' } }],
    ['an out-of-office without headers', { subject: 'Automatic reply: We have request #1' }],
    [
      "a help desk's acknowledgement",
      { subject: '[Case 881] Received', headers: { 'X-Auto-Response-Suppress': 'All' } },
    ],
  ])('%s every 11 minutes gets no answer and reopens nothing', async (_description, message) => {
    const { ticket, autoResponse } = await openAgedTicket();
    await moveTicketToStatus(admin, ticket, 'resolved');

    for (let replyCount = 0; replyCount < 3; replyCount += 1) {
      await receiveMail(admin, { from, inReplyTo: autoResponse.messageId, ...message });
      await setTicketAge(11);
    }

    expect(await admin.getData('/tickets')).toMatchObject([{ status: 'resolved' }]);
    expect(mailRecorder.listMails(from)).toHaveLength(1);
  });

  test.each([
    { headers: { Precedence: 'bulk' } },
    { headers: { 'List-Id': '<news.example.com>' } },
    { headers: { 'X-Autoreply': 'yes' } },
    { from: 'billing-noreply@example.com' },
    { from: 'news-request@example.com' },
    { from: 'owner-news@example.com' },
  ])('mail with %o opens an automated ticket without an auto-response', async (message) => {
    await receiveMail(admin, { from, ...message });

    expect(await admin.getData('/tickets')).toMatchObject([{ isAutomated: true }]);
    expect(await admin.getData('/ticket-messages', { direction: 'out' })).toEqual([]);
  });

  test.each([{ headers: { 'Auto-Submitted': 'no' } }, { subject: 'Out of office chairs' }])(
    'mail with %o is from a person',
    async (message) => {
      await receiveMail(admin, { from, ...message });

      expect(mailRecorder.listMails(from)).toHaveLength(1);
    },
  );

  test('a responder without any marker gets three auto-responses in a day', async () => {
    for (const caseNumber of [1, 2, 3, 4, 5]) {
      await receiveMail(admin, { from, subject: `Case ${caseNumber} received` });
      await setTicketAge(11);
    }

    expect(mailRecorder.listMails(from)).toHaveLength(3);
  });
});
