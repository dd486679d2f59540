import { beforeEach, describe, expect, test } from 'vitest';
import { ApiKey } from '../../../src/models/ApiKey.js';
import { HistoryEntry } from '../../../src/models/HistoryEntry.js';
import {
  addApiKeyClient,
  addMemberClient,
  createAdminClient,
} from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { listIds } from '../../helpers/responses.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

test('only the response to its creation has the token', async () => {
  const { apiKey } = await addApiKeyClient(admin, 'manager');

  const { text, body } = await admin.http.get('/api-keys');

  expect(text).not.toContain(apiKey.token);
  expect(body.data).toMatchObject([{ name: 'Website', tokenSuffix: apiKey.token.slice(-4) }]);
});

test('the token is stored neither with the key nor in its history', async () => {
  const { apiKey } = await addApiKeyClient(admin, 'manager');
  const options = { where: { workspaceId: admin.workspace.id }, raw: true };

  const rows = [await ApiKey.findAll(options), await HistoryEntry.findAll(options)];

  expect(JSON.stringify(rows)).not.toContain(apiKey.token.slice(-20));
});

test('an unknown token is 401', async () => {
  const response = await createHttpClient(`tercet_${'0'.repeat(48)}`).get('/leads');

  expect(response.status).toBe(401);
});

test('a revoked key is refused on its next request', async () => {
  const { http, apiKey } = await addApiKeyClient(admin, 'manager');
  await readData(http.get('/leads'));

  await readData(admin.http.delete(`/api-keys/${apiKey.id}`));

  expect((await http.get('/leads')).status).toBe(401);
});

test('the key of a deleted workspace is refused', async () => {
  const { http } = await addApiKeyClient(admin, 'manager');

  await readData(
    admin.http.post(`/workspaces/${admin.workspace.id}/delete`).send({ name: 'Acme' }),
  );

  expect((await http.get('/leads')).status).toBe(401);
});

test('a request sets lastUsedAt', async () => {
  const { getData, apiKey } = await addApiKeyClient(admin, 'manager');

  await getData('/leads');

  expect(apiKey.lastUsedAt).toBeNull();
  expect(await admin.getData(`/api-keys/${apiKey.id}`)).toMatchObject({
    lastUsedAt: expect.any(String),
  });
});

test('a request does not write a lastUsedAt that is recent', async () => {
  const { getData, apiKey } = await addApiKeyClient(admin, 'manager');
  const lastUsedAt = '2099-01-01T00:00:00.000Z';
  await ApiKey.update({ lastUsedAt }, { where: { id: apiKey.id } });

  await getData('/leads');

  expect(await admin.getData(`/api-keys/${apiKey.id}`)).toMatchObject({ lastUsedAt });
});

test('the history names the key as the actor', async () => {
  const { createRecord, apiKey } = await addApiKeyClient(admin, 'manager');

  const lead = await createRecord('leads', { lastName: 'Raman' });

  expect(await HistoryEntry.findOne({ where: { recordId: lead.id }, raw: true })).toMatchObject({
    actorType: 'api_key',
    actorId: apiKey.id,
  });
});

test('a key attaches a file that it uploaded', async () => {
  const { http, createRecord } = await addApiKeyClient(admin, 'manager');
  const lead = await createRecord('leads', { lastName: 'Raman' });
  const upload = await readData(
    http.post('/attachments').attach('file', Buffer.from('Net 30.'), 'terms.txt'),
  );

  const note = await createRecord('activities', {
    parentType: 'lead',
    parentId: lead.id,
    kind: 'note',
    body: 'Terms',
    attachmentIds: [upload.id],
  });

  expect(note.attachments).toMatchObject([{ fileName: 'terms.txt' }]);
});

test('only a key of the role rep can have an owner', async () => {
  const values = { name: 'Website', role: 'manager', ownerId: admin.member.id };

  const { body } = await admin.http.post('/api-keys').send(values);

  expect(body.error).toMatchObject({ code: 'VALIDATION_FAILED', details: [{ field: 'ownerId' }] });
});

test('the owner must be a member of the workspace', async () => {
  const values = { name: 'Website', role: 'rep', ownerId: (await createAdminClient()).member.id };

  const { body } = await admin.http.post('/api-keys').send(values);

  expect(body.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
});

describe('a key of the role rep', () => {
  let rep;
  let repLead;

  beforeEach(async () => {
    rep = await addMemberClient(admin, 'rep');
    repLead = await admin.createRecord('leads', { lastName: 'Berg', ownerId: rep.member.id });
    await admin.createRecord('leads', { lastName: 'Raman', ownerId: admin.member.id });
  });

  function addOwnedKeyClient() {
    return addApiKeyClient(admin, 'rep', { ownerId: rep.member.id });
  }

  test("reads only its owner's leads", async () => {
    const { getData } = await addOwnedKeyClient();

    expect(listIds(await getData('/leads'))).toEqual([repLead.id]);
  });

  test('creates leads for its owner', async () => {
    const { createRecord } = await addOwnedKeyClient();

    const lead = await createRecord('leads', { lastName: 'Silva' });

    expect(lead.ownerId).toBe(rep.member.id);
  });

  test("does not read its owner's notifications", async () => {
    const { getData } = await addOwnedKeyClient();

    expect(await rep.getData('/notifications')).toHaveLength(1);
    expect(await getData('/notifications')).toEqual([]);
  });

  test('reads no lead after its owner is deactivated', async () => {
    const { getData } = await addOwnedKeyClient();

    await readData(admin.http.patch(`/members/${rep.member.id}`).send({ active: false }));

    expect(await getData('/leads')).toEqual([]);
  });

  test('reads no lead without an owner', async () => {
    const { getData } = await addApiKeyClient(admin, 'rep');

    expect(await getData('/leads')).toEqual([]);
  });

  test('leaves a new lead to the routing rules without an owner', async () => {
    await admin.createRecord('routing-rules', { targetMemberIds: [rep.member.id] });
    const { createRecord } = await addApiKeyClient(admin, 'rep');

    const lead = await createRecord('leads', { lastName: 'Silva' });

    expect(lead.ownerId).toBe(rep.member.id);
  });
});
