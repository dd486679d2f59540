import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { settings } from '../../../src/config/settings.js';
import { getQueue, waitForPendingEnqueues } from '../../../src/queues/jobQueue.js';
import { deliverCampaignSlice } from '../../../src/services/marketing/campaigns/campaignDelivery.js';
import { CAMPAIGN_QUEUE_NAME } from '../../../src/services/marketing/campaigns/campaignJobs.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import {
  createAudience,
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  requestSend,
  sendCampaignFixture,
  waitForCampaignState,
} from '../../helpers/marketingFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { startScriptedRelay } from './scriptedRelay.js';

const CONNECTION_COUNT = dependencies.campaignTransport.options.maxConnections;

let admin;

beforeEach(async () => {
  admin = await createSenderClient();
});

async function waitForJobEnd({ id }) {
  await waitForPendingEnqueues();
  await expect.poll(() => getQueue(CAMPAIGN_QUEUE_NAME).getJob(id)).toBeFalsy();
}

/** Sends a campaign whose first batch waits at the relay while one recipient is still queued. */
async function startStalledCampaign() {
  const relay = await startScriptedRelay({ acceptLimit: 0, overLimit: 'stall' });
  const leads = await createAudience(admin, CONNECTION_COUNT + 1);
  const campaign = await readData(requestSend(admin, await createCampaignFixture(admin)));
  // An unfinished campaign would continue at the next test's relay.
  onTestFinished(async () => {
    relay.removeLimit();
    await waitForJobEnd(campaign);
  });
  await expect.poll(() => relay.receivedAddresses).toHaveLength(CONNECTION_COUNT);

  const queuedLead = leads.find((lead) => !relay.receivedAddresses.includes(lead.email));
  return { relay, campaign, queuedLead };
}

/** Kills a sender during the second of three batches, and leaves the campaign queue paused. */
async function crashDuringCampaign() {
  const queue = getQueue(CAMPAIGN_QUEUE_NAME);
  await queue.pause();
  onTestFinished(() => queue.resume());
  const relay = await startScriptedRelay({ acceptLimit: CONNECTION_COUNT, overLimit: 'stall' });
  await createAudience(admin, CONNECTION_COUNT * 3);
  const campaign = await readData(requestSend(admin, await createCampaignFixture(admin)));

  const sender = fork(
    new URL('senderProcess.js', import.meta.url),
    [campaign.workspaceId, campaign.id],
    {
      env: { ...process.env, SMTP_URL: relay.smtpUrl },
      execArgv: [],
    },
  );
  onTestFinished(() => sender.kill('SIGKILL'));
  await expect.poll(() => relay.receivedAddresses).toHaveLength(CONNECTION_COUNT * 2);
  sender.kill('SIGKILL');
  await once(sender, 'exit');
  relay.removeLimit();

  return { queue, relay, campaign };
}

test('sends exactly 100 messages for two workers and two concurrent send calls', async () => {
  const leads = await createAudience(admin, 100);
  const campaign = await createCampaignFixture(admin);

  const responses = await Promise.all([requestSend(admin, campaign), requestSend(admin, campaign)]);
  await Promise.all([
    deliverCampaignSlice(campaign, dependencies.campaignTransport),
    deliverCampaignSlice(campaign, dependencies.campaignTransport),
  ]);
  const { stats } = await waitForCampaignState(admin, campaign, 'sent');

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(leads.map((lead) => mailRecorder.listMails(lead.email).length)).toEqual(
    Array(100).fill(1),
  );
  expect(stats.sent).toBe(100);
});

test.each(['retry', 'send'])(
  'POST %s sends the other 6 after the relay refuses at 4 of 10',
  async (action) => {
    const relay = await startScriptedRelay({ acceptLimit: 4, overLimit: 'refuse' });
    const leads = await createAudience(admin, 10);
    const failedCampaign = await sendCampaignFixture(admin, {}, 'failed');
    relay.removeLimit();

    await readData(admin.http.post(`/campaigns/${failedCampaign.id}/${action}`));
    const sentCampaign = await waitForCampaignState(admin, failedCampaign, 'sent');

    expect(failedCampaign).toMatchObject({ stats: { sent: 4 }, failedCount: 6 });
    expect(sentCampaign).toMatchObject({ stats: { sent: 10 }, failedCount: 0 });
    expect(relay.receivedAddresses.toSorted()).toEqual(leads.map((lead) => lead.email).sort());
  },
);

test.each(['throttle', 'drop'])(
  'slows down and finishes when the relay answers %s',
  async (overLimit) => {
    const relay = await startScriptedRelay({ acceptLimit: 4, overLimit });
    const leads = await createAudience(admin, 10);
    const campaign = await readData(requestSend(admin, await createCampaignFixture(admin)));
    await expect
      .poll(() => getCampaign(admin, campaign))
      .toMatchObject({ state: 'sending', throttledRate: 4 });

    relay.removeLimit();
    await waitForCampaignState(admin, campaign, 'sent');

    expect(relay.receivedAddresses.toSorted()).toEqual(leads.map((lead) => lead.email).sort());
  },
);

test('fails every recipient when the relay refuses a whole batch', async () => {
  await startScriptedRelay({ acceptLimit: 0, overLimit: 'refuse' });
  await createAudience(admin, CONNECTION_COUNT + 5);

  const campaign = await sendCampaignFixture(admin, {}, 'failed');

  expect(campaign).toMatchObject({ stats: { sent: 0 }, failedCount: CONNECTION_COUNT + 5 });
});

test('stays in the sending state, with its progress, after its worker is killed', async () => {
  const { campaign } = await crashDuringCampaign();

  expect(await getCampaign(admin, campaign)).toMatchObject({
    state: 'sending',
    recipientCount: CONNECTION_COUNT * 3,
    stats: { sent: CONNECTION_COUNT },
  });
});

test('resumes after a crash and repeats only one message for each connection', async () => {
  const { queue, relay, campaign } = await crashDuringCampaign();

  await queue.resume();
  const { stats } = await waitForCampaignState(admin, campaign, 'sent');

  expect(stats.sent).toBe(campaign.recipientCount);
  expect(new Set(relay.receivedAddresses).size).toBe(campaign.recipientCount);
  expect(relay.receivedAddresses).toHaveLength(campaign.recipientCount + CONNECTION_COUNT);
});

test('skips an address that is suppressed while the campaign is sending', async () => {
  const { relay, campaign, queuedLead } = await startStalledCampaign();

  await admin.createRecord('suppressions', { email: queuedLead.email });
  relay.removeLimit();

  expect(await waitForCampaignState(admin, campaign, 'sent')).toMatchObject({ skippedCount: 1 });
  expect(relay.receivedAddresses).not.toContain(queuedLead.email);
});

test('skips a lead that is deleted while the campaign is sending', async () => {
  const { relay, campaign, queuedLead } = await startStalledCampaign();

  await admin.submitDelete('leads', queuedLead);
  relay.removeLimit();

  expect(await waitForCampaignState(admin, campaign, 'sent')).toMatchObject({ skippedCount: 1 });
  expect(relay.receivedAddresses).not.toContain(queuedLead.email);
});

test('skips a lead whose new main address opts out while the campaign is sending', async () => {
  const { relay, campaign, queuedLead } = await startStalledCampaign();
  const email = generateEmail();

  await admin.updateRecord('leads', queuedLead, { email, otherEmails: [queuedLead.email] });
  await admin.createRecord('suppressions', { email });
  relay.removeLimit();

  expect(await waitForCampaignState(admin, campaign, 'sent')).toMatchObject({ skippedCount: 1 });
});

test('leaves out a lead that is added while the campaign is sending', async () => {
  const { relay, campaign } = await startStalledCampaign();

  const [lateLead] = await createAudience(admin, 1);
  relay.removeLimit();
  await waitForCampaignState(admin, campaign, 'sent');

  expect(relay.receivedAddresses).not.toContain(lateLead.email);
});

test('delivers a ticket reply while every campaign connection is busy', async () => {
  const { campaign } = await startStalledCampaign();
  const email = generateEmail();
  const ticket = await createTicketFixture(admin, { email });

  await readData(
    admin.http
      .post('/messages')
      .send({ id: randomUUID(), parentType: 'ticket', parentId: ticket.id, body: 'On its way.' }),
  );

  await expect.poll(() => mailRecorder.listMails(email)).toHaveLength(1);
  expect(await getCampaign(admin, campaign)).toMatchObject({
    state: 'sending',
    stats: { sent: 0 },
  });
});

test('sends no further batch after the workspace is deleted', async () => {
  const { relay, campaign } = await startStalledCampaign();

  await readData(
    admin.http.post(`/workspaces/${admin.workspace.id}/delete`).send({ name: 'Acme' }),
  );
  relay.removeLimit();

  await waitForJobEnd(campaign);
  expect(relay.receivedAddresses).toHaveLength(CONNECTION_COUNT);
});

test('refuses to delete a campaign that is sending', async () => {
  const { campaign } = await startStalledCampaign();

  const result = await admin.submitDelete('campaigns', campaign);

  expect(result.error.code).toBe('CAMPAIGN_SENDING');
});

test('sends no faster than the configured rate, across time slices', async () => {
  const { campaignMessagesPerSecond } = settings;
  settings.campaignMessagesPerSecond = 2;
  onTestFinished(() => Object.assign(settings, { campaignMessagesPerSecond }));
  await createAudience(admin, 6);

  const { startedAt, finishedAt, stats } = await sendCampaignFixture(admin);

  expect(stats.sent).toBe(6);
  expect(Date.parse(finishedAt) - Date.parse(startedAt)).toBeGreaterThan(2000);
});
