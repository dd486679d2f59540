import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createTemplateFixture,
  postMessage,
  receiveMail,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';
import {
  createTicketFixture,
  listNotificationKinds,
  updateSupportSettings,
} from '../../helpers/ticketFixtures.js';

let admin;
let agent;
let otherAgent;

beforeEach(async () => {
  admin = await createAdminClient();
  agent = await addMemberClient(admin, 'agent');
  otherAgent = await addMemberClient(admin, 'agent');
});

async function receiveTicket(from = generateEmail()) {
  await receiveMail(admin, { from });
  const [ticket] = await admin.getData('/tickets');
  return ticket;
}

function markAway(client) {
  return readData(client.http.put('/availability').send({ isAway: true }));
}

/** Creates the tickets concurrently, and returns how many each of the two agents got. */
async function distributeTickets(ticketAssignment, ticketCount) {
  await updateSupportSettings(admin, { ticketAssignment });
  const tickets = await Promise.all(range(ticketCount).map(() => createTicketFixture(admin)));
  const counts = countBy(tickets, (ticket) => ticket.assigneeId);
  return [agent, otherAgent].map(({ member }) => counts[member.id] ?? 0);
}

describe('assignment', () => {
  test('a new ticket notifies the agents who are not away', async () => {
    await markAway(otherAgent);

    await receiveTicket();

    expect(await listNotificationKinds(agent)).toEqual(['ticket_unassigned']);
    expect(await listNotificationKinds(otherAgent)).toEqual([]);
  });

  test('round robin is exact under concurrency', async () => {
    expect(await distributeTickets('round_robin', 10)).toEqual([5, 5]);
  });

  test('fewest open tickets levels the load under concurrency', async () => {
    await Promise.all(
      range(4).map(() => createTicketFixture(admin, { assigneeId: agent.member.id })),
    );

    expect(await distributeTickets('fewest_open', 8)).toEqual([2, 6]);
  });

  test('fewest open tickets does not count pending ones', async () => {
    const values = { assigneeId: agent.member.id, status: 'pending' };
    await Promise.all(range(2).map(() => createTicketFixture(admin, values)));

    expect(await distributeTickets('fewest_open', 2)).toEqual([1, 1]);
  });

  test('an agent who is away gets no ticket', async () => {
    await markAway(agent);

    expect(await distributeTickets('round_robin', 2)).toEqual([0, 2]);
  });

  test('a reopened ticket without an assignee is assigned', async () => {
    const email = generateEmail();
    await createTicketFixture(agent, { email, status: 'resolved' });
    await updateSupportSettings(admin, { ticketAssignment: 'round_robin' });
    await markAway(otherAgent);

    expect(await receiveTicket(email)).toMatchObject({ number: 1, assigneeId: agent.member.id });
    expect(await listNotificationKinds(agent)).toEqual(['ticket_assigned']);
  });
});

describe('replies', () => {
  test('a received ticket is unread and shows its last message', async () => {
    await createTemplateFixture(admin);

    expect(await receiveTicket()).toMatchObject({
      isUnread: true,
      lastMessage: { direction: 'in', excerpt: expect.stringContaining('Two cartons') },
    });
  });

  test('reading clears the unread state', async () => {
    const { id } = await receiveTicket();

    await readData(agent.http.post(`/tickets/${id}/read`));

    expect(await admin.getData(`/tickets/${id}`)).toMatchObject({ isUnread: false });
  });

  test('of two concurrent replies to the same message, one is sent', async () => {
    const from = generateEmail();
    const ticket = await receiveTicket(from);
    const [message] = await admin.getData('/ticket-messages');
    const values = { seenMessageIds: [message.id] };

    const responses = await Promise.all(
      [agent, otherAgent].map((client) => postMessage(client, 'ticket', ticket, values)),
    );
    await waitForMailJobs(admin);

    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['MESSAGE_NOT_SEEN']);
    expect(mailRecorder.listMails(from)).toHaveLength(1);
  });

  test.each(['pending', 'resolved'])('a reply can set a new ticket to %s', async (ticketStatus) => {
    const ticket = await receiveTicket();

    await readData(postMessage(agent, 'ticket', ticket, { ticketStatus }));

    expect(await admin.getData('/tickets')).toMatchObject([{ status: ticketStatus }]);
  });

  test("a customer's reply does not store the survey link that it quotes", async () => {
    const from = generateEmail();
    const { id } = await createTicketFixture(admin, { email: from, status: 'resolved' });
    await readData(admin.http.post(`/tickets/${id}/survey`));
    await waitForMailJobs(admin);
    const [{ text, messageId }] = mailRecorder.listMails(from);
    const [url, token] = /http\S+surveys\/(\w+)/.exec(text);
    const wrappedUrl = `${url.slice(0, -30)}\n> ${url.slice(-30)}`;

    await receiveMail(admin, {
      from,
      inReplyTo: messageId,
      text: [text, encodeURIComponent(url), wrappedUrl].join('\n'),
    });

    const storedText = JSON.stringify(await admin.getData('/ticket-messages'));
    expect(storedText).toContain('[link removed]');
    expect(storedText).not.toContain(token.slice(-30));
  });
});

describe('roles', () => {
  test('a manager assigns a ticket', async () => {
    const manager = await addMemberClient(admin, 'manager');
    const changes = { assigneeId: agent.member.id };

    const ticket = await manager.updateRecord('tickets', await createTicketFixture(admin), changes);

    expect(ticket).toMatchObject(changes);
  });

  test('of the agents, only its author edits a saved reply', async () => {
    const reply = await createTemplateFixture(agent, { kind: 'saved_reply' });

    const results = [
      await agent.submitUpdate('templates', reply, { body: randomUUID() }),
      await otherAgent.submitUpdate('templates', reply, { body: randomUUID() }),
    ];

    expect(results).toMatchObject([{ status: 'applied' }, { error: { code: 'FORBIDDEN' } }]);
  });

  test('an agent cannot turn a saved reply into an auto-response', async () => {
    const reply = await createTemplateFixture(agent, { kind: 'saved_reply' });

    const result = await agent.submitUpdate('templates', reply, { kind: 'auto_response' });

    expect(result.error.code).toBe('FORBIDDEN');
  });
});
