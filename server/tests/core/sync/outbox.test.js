import { randomUUID } from 'node:crypto';
import { DatabaseError } from 'sequelize';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Lead } from '../../../src/models/Lead.js';
import { leadEntity } from '../../../src/services/sales/leads/entities.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem, buildUpdateItem } from '../../helpers/apiClient.js';
import { readError } from '../../helpers/responses.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { listTimelineEvents } from '../../helpers/syncFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function buildLeadItem(overrides) {
  return buildCreateItem('leads', { lastName: 'Raman' }, overrides);
}

function postBatch(items, workspaceId = admin.workspace.id) {
  return admin.http.post('/outbox').send({ workspaceId, sentAt: new Date(), items });
}

describe('replay', () => {
  test('yields one edited lead, routed once, after a lost response', async () => {
    const { member } = await addMemberClient(admin, 'rep');
    await admin.createRecord('routing-rules', { targetMemberIds: [member.id, admin.member.id] });
    const createItem = buildLeadItem();
    const updateItem = buildUpdateItem('leads', createItem.payload, { phone: '555 0101' });
    await admin.submitItem(createItem);

    const results = await admin.submitItems([createItem, updateItem]);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    const leads = await admin.getData('/leads');
    expect(leads).toMatchObject([{ phone: '555 0101', ownerId: member.id }]);
    expect(await listTimelineEvents(admin, leads[0], 'lead_assigned')).toHaveLength(1);
  });

  test('applies an item once when it arrives concurrently', async () => {
    const item = buildLeadItem();

    const results = await Promise.all(Array.from({ length: 12 }, () => admin.submitItem(item)));

    expect(results.map((result) => result.status)).toEqual(Array(12).fill('applied'));
    expect(await admin.getData('/leads')).toHaveLength(1);
  });

  test('does not overwrite a later edit', async () => {
    const item = buildUpdateItem('leads', await createLeadFixture(admin), { phone: '555 0101' });
    const { record } = await admin.submitItem(item);
    await admin.updateRecord('leads', record, { phone: '555 0202' });

    const result = await admin.submitItem(item);

    expect(result).toMatchObject({ status: 'applied', record: { phone: '555 0202' } });
  });

  test('does not recreate a deleted record', async () => {
    const item = buildLeadItem();
    await admin.submitItem(item);
    await admin.submitDelete('leads', item.payload);

    expect(await admin.submitItem(item)).toMatchObject({ status: 'applied', record: null });
  });

  test('applies a formerly rejected item once its cause is gone', async () => {
    const createItem = buildLeadItem();
    const updateItem = buildUpdateItem('leads', createItem.payload, { phone: '555 0101' });

    const results = await admin.submitItems([updateItem, createItem, updateItem]);

    expect(results).toMatchObject([{ status: 'rejected' }, {}, { record: { phone: '555 0101' } }]);
  });
});

describe('validation', () => {
  const id = randomUUID();

  test.each([
    [{ id: 'not-a-uuid' }, 'VALIDATION_FAILED'],
    [{ op: 'upsert' }, 'VALIDATION_FAILED'],
    [{ createdAt: 'yesterday' }, 'VALIDATION_FAILED'],
    [{ payload: null }, 'VALIDATION_FAILED'],
    [{ payload: { lastName: 'Raman' } }, 'VALIDATION_FAILED'],
    [{ payload: { lastName: 'Ra\0man', id } }, 'VALIDATION_FAILED'],
    [{ payload: { score: 100, lastName: 'Raman', id } }, 'VALIDATION_FAILED'],
    [{ payload: { firstName: 'Priya', id } }, 'LEAD_NAME_REQUIRED'],
    [{ entity: 'constructor' }, 'UNSUPPORTED_OPERATION'],
    [{ entity: 'members' }, 'UNSUPPORTED_OPERATION'],
  ])('rejects an item with %j and applies the next', async (overrides, code) => {
    const results = await admin.submitItems([buildLeadItem(overrides), buildLeadItem()]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { status: 400, code } },
      { status: 'applied' },
    ]);
  });

  test('refuses a batch for a workspace other than the token’s', async () => {
    const error = await readError(postBatch([buildLeadItem()], randomUUID()));

    expect(error).toEqual({ status: 409, code: 'WORKSPACE_MISMATCH' });
    expect(await admin.getData('/leads')).toEqual([]);
  });

  test.each([
    [200, 200, 200],
    [201, 400, 0],
  ])('answers %i items with status %i', async (itemCount, expectedStatus, expectedLeadCount) => {
    const response = await postBatch(Array.from({ length: itemCount }, () => buildLeadItem()));

    const leadCount = await Lead.count({ where: { workspaceId: admin.workspace.id } });
    expect([response.status, leadCount]).toEqual([expectedStatus, expectedLeadCount]);
  });

  test('refuses a request over 2 MB', async () => {
    const item = buildCreateItem('leads', { lastName: 'x'.repeat(2 * 1024 * 1024) });

    expect(await readError(postBatch([item]))).toEqual({ status: 413, code: 'PAYLOAD_TOO_LARGE' });
  });
});

describe('database failure', () => {
  afterEach(() => vi.restoreAllMocks());

  function failNextInsert(message, sqlState) {
    const error = new DatabaseError(Object.assign(new Error(message), { code: sqlState }));
    vi.spyOn(leadEntity.operations, 'create').mockRejectedValueOnce(error);
  }

  test('stops the batch with 503 when the failure is transient', async () => {
    failNextInsert('admin_shutdown', '57P01');

    const response = await postBatch([buildLeadItem(), buildLeadItem()]);

    expect(response.status).toBe(503);
    expect(await admin.getData('/leads')).toEqual([]);
  });

  test('rejects only the item when the failure is permanent', async () => {
    failNextInsert('check_violation', '23514');

    const results = await admin.submitItems([buildLeadItem(), buildLeadItem()]);

    expect(results).toMatchObject([{ error: { code: 'INTERNAL_ERROR' } }, { status: 'applied' }]);
  });
});
