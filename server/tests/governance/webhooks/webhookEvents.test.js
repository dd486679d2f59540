import { range, uniq } from 'es-toolkit';
import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { addApiKeyClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile } from '../../helpers/importFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { recordStatements } from '../../helpers/statementRecorder.js';
import {
  createEndpointFixture,
  listDeliveries,
  startReceiver,
} from '../../helpers/webhookFixtures.js';

let admin;
let receiver;

beforeEach(async () => {
  admin = await createAdminClient();
  receiver = await startReceiver();
});

async function waitForRequests(expectedCount) {
  await expect.poll(() => receiver.requests).toHaveLength(expectedCount);
  return receiver.requests;
}

test('the Standard Webhooks library verifies a delivery with the secret', async () => {
  const { secret } = await createEndpointFixture(admin, receiver.url);

  const lead = await createLeadFixture(admin, { lastName: 'Müller' });

  const [{ body, headers }] = await waitForRequests(1);
  expect(new Webhook(secret).verify(body, headers)).toEqual({
    type: 'leads.created',
    timestamp: expect.any(String),
    data: lead,
    actor: { type: 'member', id: admin.member.id },
  });
});

test('only the response to its creation has the secret', async () => {
  const { secret } = await createEndpointFixture(admin, receiver.url);

  const { text, body } = await admin.http.get('/webhook-endpoints');

  expect(body.data).toHaveLength(1);
  expect(text).not.toContain(secret);
});

test('an update names its changed fields and the key that made it', async () => {
  await createEndpointFixture(admin, receiver.url, ['leads.updated']);
  const { http, apiKey } = await addApiKeyClient(admin, 'manager');
  const lead = await createLeadFixture(admin);

  await http.patch(`/leads/${lead.id}`).send({ phone: '555 0101' });

  const [{ payload }] = await waitForRequests(1);
  expect(payload).toMatchObject({
    data: { phone: '555 0101' },
    changedFields: ['phone'],
    actor: { type: 'api_key', id: apiKey.id },
  });
});

test("a deletion has none of the record's values", async () => {
  await createEndpointFixture(admin, receiver.url, ['leads.deleted']);
  const lead = await createLeadFixture(admin);

  await admin.submitDelete('leads', lead);

  const [{ payload }] = await waitForRequests(1);
  expect(payload.data).toEqual({ id: lead.id, workspaceId: admin.workspace.id });
});

test("a record's events arrive in order", async () => {
  await createEndpointFixture(admin, receiver.url, ['leads.updated']);
  const lead = await createLeadFixture(admin);
  const phones = ['555 0101', '555 0102', '555 0103'];

  for (const phone of phones) {
    await admin.http.patch(`/leads/${lead.id}`).send({ phone });
  }

  const requests = await waitForRequests(3);
  expect(requests.map(({ payload }) => payload.data.phone)).toEqual(phones);
});

test("another workspace's change makes no delivery", async () => {
  const endpoint = await createEndpointFixture(admin, receiver.url);

  await createLeadFixture(await createAdminClient());

  expect(await listDeliveries(admin, endpoint)).toEqual([]);
});

test.each([{ enabled: false }, { eventTypes: ['contacts.created'] }])(
  'a new lead makes no delivery after an update to %j',
  async (changes) => {
    const endpoint = await createEndpointFixture(admin, receiver.url);
    await admin.updateRecord('webhook-endpoints', endpoint, changes);

    await createLeadFixture(admin);

    expect(await listDeliveries(admin, endpoint)).toEqual([]);
  },
);

test('a write that rolls back makes no delivery', async () => {
  const endpoint = await createEndpointFixture(admin, receiver.url);

  const pendingWrite = runInTransaction(
    await findSystemContext(admin.workspace.id, 'import'),
    async (context) => {
      await createLead(context, { lastName: 'Raman' });
      throw new Error('Rolled back');
    },
  );

  await expect(pendingWrite).rejects.toThrow('Rolled back');
  expect(await listDeliveries(admin, endpoint)).toEqual([]);
});

test('a write runs no webhook statement in a workspace without endpoints', async () => {
  const keyClient = await addApiKeyClient(admin, 'manager');
  const listStatements = recordStatements(admin);

  await createLeadFixture(admin);
  await createLeadFixture(keyClient);

  expect(listStatements(/INSERT INTO leads/)).toHaveLength(2);
  expect(listStatements(/webhook_(endpoints|deliveries)/)).toEqual([]);
});

test("an import stores a batch's deliveries with one statement, and sends each", async () => {
  await createEndpointFixture(admin, receiver.url);
  const listStatements = recordStatements(admin);
  const lines = range(30).map((index) => `Person ${index},person${index}@example.com`);

  await importFile(admin, 'leads', ['Name,Email', ...lines].join('\n'));

  const requests = await waitForRequests(30);
  expect(uniq(requests.map(({ payload }) => payload.data.id))).toHaveLength(30);
  expect(listStatements(/INSERT INTO webhook_deliveries/)).toHaveLength(1);
});

test('a receiver that does not answer delays no other endpoint', async () => {
  const silentReceiver = await startReceiver();
  silentReceiver.getStatus = () => new Promise(() => {});
  const silentEndpoint = await createEndpointFixture(admin, silentReceiver.url);
  await createLeadFixture(admin);
  await expect.poll(() => silentReceiver.requests).toHaveLength(1);
  await createEndpointFixture(admin, receiver.url);

  await createLeadFixture(admin);

  await waitForRequests(1);
  expect(await listDeliveries(admin, silentEndpoint)).toMatchObject([
    { attemptCount: 0 },
    { attemptCount: 0 },
  ]);
});
