import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMailTransports } from '../../../src/config/mailTransport.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  buildComplaint,
  buildDeliveryReport,
  postMessage,
  receiveMail,
  sendMessageFixture,
  waitForMailJobs,
} from '../../helpers/mailFixtures.js';
import { findFreePort } from '../../helpers/ports.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

let admin;
let email;
let ticket;

beforeEach(async () => {
  admin = await createAdminClient();
  email = generateEmail();
  ticket = await createTicketFixture(admin, { email });
});

const sendReply = (client = admin) => sendMessageFixture(client, 'ticket', ticket);
const reloadMessage = ({ id }) => admin.getData(`/ticket-messages/${id}`);
const reloadTicket = () => admin.getData(`/tickets/${ticket.id}`);
const listFailureNotifications = (client) =>
  client.getData('/notifications', { kind: 'email_failed' });

async function retryMessage({ id }) {
  await readData(admin.http.post(`/messages/${id}/retry`));
  await waitForMailJobs(admin);
}

async function addCcAddress() {
  const ccAddress = generateEmail();
  await receiveMail(admin, { from: email, cc: ccAddress });
  return ccAddress;
}

/** Returns the reply after its first attempt. */
async function sendDeferredReply() {
  const message = await readData(postMessage(admin, 'ticket', ticket));
  await expect.poll(() => reloadMessage(message)).not.toMatchObject({ recipientDeliveries: null });
  return reloadMessage(message);
}

describe('a temporary failure', () => {
  /** Returns the function that ends the outage. */
  async function startRelayOutage() {
    const { mailTransport } = dependencies;
    const endOutage = () => Object.assign(dependencies, { mailTransport });
    onTestFinished(endOutage);
    const closedPortUrl = `smtp://127.0.0.1:${await findFreePort()}`;
    dependencies.mailTransport = createMailTransports(closedPortUrl).mailTransport;
    return endOutage;
  }

  test('keeps the reply queued, and sends it once after the outage', async () => {
    const endOutage = await startRelayOutage();
    const message = await sendDeferredReply();

    endOutage();
    await waitForMailJobs(admin);

    expect(message).toMatchObject({
      deliveryStatus: 'queued',
      recipientDeliveries: [{ status: 'queued', reason: 'relay_unavailable' }],
    });
    expect(await reloadMessage(message)).toHaveProperty('deliveryStatus', 'sent');
    expect(mailRecorder.listMails(email)).toHaveLength(1);
  });

  test('fails the reply after a day, without an error code', async () => {
    await startRelayOutage();
    const message = await sendDeferredReply();

    await expect
      .poll(async () => {
        await queryWorkspace(
          admin,
          "UPDATE outgoing_mails SET deferred_at = now() - interval '25 hours' WHERE workspace_id = $workspaceId",
        );
        return reloadMessage(message);
      })
      .toMatchObject({
        deliveryStatus: 'failed',
        deliveryError: 'The email could not be handed to the mail server',
      });
  });

  test.each([0, 1])('of recipient %i gives each recipient one copy', async (deferredIndex) => {
    const addresses = [email, await addCcAddress()];
    mailRecorder.refuseRecipient(addresses[deferredIndex], 451, 'Try again later');
    await sendDeferredReply();

    mailRecorder.acceptRecipient(addresses[deferredIndex]);
    await waitForMailJobs(admin);

    expect(addresses.map((address) => mailRecorder.listMails(address).length)).toEqual([1, 1]);
  });
});

describe('a refused recipient', () => {
  beforeEach(() => mailRecorder.refuseRecipient(email, 550, 'No such user'));

  test('fails the reply although the relay accepts a CC', async () => {
    const ccAddress = await addCcAddress();

    const { message } = await sendReply();

    expect(message).toMatchObject({
      deliveryStatus: 'failed',
      deliveryError: '550 No such user',
      recipientDeliveries: [
        { address: email, status: 'failed', reason: 'unknown_recipient' },
        { address: ccAddress, status: 'sent' },
      ],
    });
  });

  test('gets one copy from two retries, and the CC no second one', async () => {
    const ccAddress = await addCcAddress();
    const { message } = await sendReply();
    mailRecorder.acceptRecipient(email);

    await Promise.all([retryMessage(message), retryMessage(message)]);

    expect(await reloadMessage(message)).toMatchObject({
      deliveryStatus: 'sent',
      deliveryError: null,
    });
    expect(mailRecorder.listMails(email)).toHaveLength(1);
    expect(mailRecorder.listMails(ccAddress)).toHaveLength(1);
  });

  test('notifies only the author', async () => {
    const agent = await addMemberClient(admin, 'agent');

    await sendReply(agent);

    expect(await listFailureNotifications(agent)).toMatchObject([{ parentId: ticket.id }]);
    expect(await listFailureNotifications(admin)).toEqual([]);
  });

  test('marks the ticket, and is no first response', async () => {
    await sendReply();

    expect(await reloadTicket()).toMatchObject({ hasFailedDelivery: true, firstResponseAt: null });
  });

  test('counts as the first response from its retry', async () => {
    const { message } = await sendReply();
    mailRecorder.acceptRecipient(email);

    await retryMessage(message);

    const { hasFailedDelivery, firstResponseAt } = await reloadTicket();
    expect(hasFailedDelivery).toBe(false);
    expect(Date.parse(firstResponseAt)).toBeGreaterThan(Date.parse(message.at));
  });

  test('stops marking the ticket after a later reply', async () => {
    await sendReply();
    mailRecorder.acceptRecipient(email);

    const { message } = await sendReply();

    expect(await reloadTicket()).toMatchObject({
      hasFailedDelivery: false,
      firstResponseAt: message.at,
    });
  });

  test("fails its workflow run, and not the run's later actions", async () => {
    const actions = [await createEmailAction(admin), { type: 'add_tag', tag: 'welcomed' }];
    await createWorkflowFixture(admin, { actions });

    await createLeadFixture(admin, { email });
    await waitForRuns(admin);
    await waitForMailJobs(admin);

    expect(await admin.getData('/workflow-runs')).toMatchObject([
      {
        status: 'failed',
        steps: [
          { status: 'failed', error: { code: 'EMAIL_NOT_DELIVERED' } },
          { status: 'succeeded' },
        ],
      },
    ]);
  });
});

describe('a report', () => {
  const replaceMessageId = (mail) => ({ ...mail, messageId: `<${randomUUID()}@relay.example>` });

  test("with the relay's Message-ID fails the reply and suppresses the address", async () => {
    const { message, mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport(replaceMessageId(mail)));

    expect(await reloadMessage(message)).toHaveProperty('deliveryStatus', 'failed');
    expect(await admin.getData('/suppressions')).toMatchObject([{ email, reason: 'bounced' }]);
  });

  test('about another subject to the same address changes nothing', async () => {
    const { message, mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport({ ...replaceMessageId(mail), subject: 'News' }));

    expect(await reloadMessage(message)).toEqual(message);
  });

  test('notifies once when it is repeated', async () => {
    const { mail } = await sendReply();

    await receiveMail(admin, buildDeliveryReport(mail));
    await receiveMail(admin, buildDeliveryReport(mail));

    expect(await listFailureNotifications(admin)).toHaveLength(1);
  });

  test.each([
    ['abuse', [{ reason: 'complained' }]],
    ['not-spam', []],
  ])(
    'with feedback type %s adds the suppressions %j',
    async (feedbackType, expectedSuppressions) => {
      const { mail } = await sendReply();

      await receiveMail(admin, buildComplaint(mail, feedbackType));

      expect(await admin.getData('/suppressions')).toMatchObject(expectedSuppressions);
    },
  );
});

test('an answer to the Message-ID that the relay assigned joins the ticket', async () => {
  const relayId = randomUUID();
  const sendMail = vi.spyOn(dependencies.mailTransport, 'sendMail');
  onTestFinished(() => sendMail.mockRestore());
  sendMail.mockResolvedValueOnce({ response: `250 Ok ${relayId}` });
  await sendReply();

  const inReplyTo = `<${relayId}@relay.example>`;
  await receiveMail(admin, { from: generateEmail(), subject: 'Thanks', inReplyTo });

  expect(await admin.getData('/ticket-messages', { ticketId: ticket.id })).toHaveLength(2);
});
