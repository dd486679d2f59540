import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { CAMPAIGN_CONNECTION_COUNT } from '../../src/config/mailTransport.js';
import { readData } from '../helpers/apiClient.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { mailRecorder, queryDatabase, relayProxy } from './helpers/cluster.js';
import { RECIPIENT_COUNT, registerAdmin, startCampaign } from './helpers/fixtures.js';
import { NO_ANOMALIES, startLoad } from './helpers/load.js';

const MAX_MESSAGE_COUNT = RECIPIENT_COUNT + CAMPAIGN_CONNECTION_COUNT;

let admin;

beforeEach(async () => {
  admin = await registerAdmin();
});

test('keeps every write once while the relay is unreachable', async () => {
  await admin.createRecord('templates', { kind: 'auto_response', subject: 'Hi', body: 'Thanks' });
  const finishLoad = await startLoad(admin);

  relayProxy.blockConnections();

  expect(await finishLoad()).toEqual(NO_ANOMALIES);
});

test('sends a message once after a short outage', async () => {
  const lead = await createLeadFixture(admin, { email: `${randomUUID()}@example.com` });
  const message = { id: randomUUID(), parentType: 'lead', parentId: lead.id, body: 'Hello' };

  relayProxy.blockConnections();
  await readData(admin.http.post('/messages').send(message));
  await expect.poll(relayProxy.getRefusedCount).toBeGreaterThan(0);
  relayProxy.allowConnections();

  await expect
    .poll(() => admin.getData(`/activities/${message.id}`))
    .toMatchObject({ deliveryStatus: 'sent' });
  expect(mailRecorder.listMails(lead.email)).toHaveLength(1);
});

test('a campaign continues after a short outage', async () => {
  const { getCampaign, listRecipients } = await startCampaign(admin);

  relayProxy.blockConnections();
  await expect.poll(relayProxy.getRefusedCount).toBeGreaterThan(0);
  relayProxy.allowConnections();

  await expect.poll(getCampaign).not.toMatchObject({ state: 'sending' });
  expect(await getCampaign()).toMatchObject({ state: 'sent' });
  expect(uniq(listRecipients())).toHaveLength(RECIPIENT_COUNT);
  expect(listRecipients().length).toBeLessThanOrEqual(MAX_MESSAGE_COUNT);
});

test('a campaign fails after an outage of a day, and its retry sends the rest', async () => {
  const { id, getCampaign, listRecipients } = await startCampaign(admin);

  relayProxy.blockConnections();
  await expect.poll(getCampaign).not.toMatchObject({ nextAttemptAt: null });
  await expect
    .poll(async () => {
      await queryDatabase(
        "UPDATE campaigns SET deferred_at = now() - interval '25 hours' WHERE id = $1 AND state = 'sending'",
        [id],
      );
      return getCampaign();
    })
    .toMatchObject({ state: 'failed' });
  relayProxy.allowConnections();
  await readData(admin.http.post(`/campaigns/${id}/retry`));

  await expect.poll(getCampaign).toMatchObject({ state: 'sent', stats: { sent: RECIPIENT_COUNT } });
  expect(uniq(listRecipients())).toHaveLength(RECIPIENT_COUNT);
  expect(listRecipients().length).toBeLessThanOrEqual(MAX_MESSAGE_COUNT);
});
