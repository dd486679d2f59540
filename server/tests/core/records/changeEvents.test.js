import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { registerFeatures } from '../../../src/features/index.js';
import { Contact } from '../../../src/models/Contact.js';
import { Lead } from '../../../src/models/Lead.js';
import { registerChangeListeners } from '../../../src/services/core/events/changeEvents.js';
import {
  deleteRecords,
  getRecord,
  insertRecord,
  insertRecords,
  saveRecordChanges,
  updateRecords,
} from '../../../src/services/core/records/recordStore.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let systemContext;
let contact;
let lead;
let handleChanges;

beforeEach(async () => {
  admin = await createAdminClient();
  systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  lead = await createLeadFixture(admin);
  await createContactFixture(admin, { name: 'Tess' });
  const { id } = await createContactFixture(admin, { name: 'Priya' });
  contact = await getRecord(systemContext, Contact, id);

  handleChanges = vi.fn();
  registerChangeListeners([{ handleChanges }]);
});

afterEach(() => registerFeatures());

function runAsSystem(callback) {
  return runInTransaction(systemContext, callback);
}

function listBatches() {
  return handleChanges.mock.calls.map(([, events]) => events);
}

test('an insert publishes the stored row and the actor', async () => {
  const after = await runAsSystem((context) => insertRecord(context, Contact, { name: 'Ravi' }));

  expect(listBatches()).toEqual([
    [{ entity: 'contacts', op: 'create', before: null, after, actor: systemContext.actor }],
  ]);
});

test('a save publishes the stored old value when the caller’s record is stale', async () => {
  await runAsSystem(async (context) => {
    await saveRecordChanges(context, Contact, contact, { name: 'Priya R' });
    await saveRecordChanges(context, Contact, contact, { name: 'Priya Raman' });
  });

  expect(listBatches()).toMatchObject([
    [{ op: 'update', before: { name: 'Priya' }, after: { name: 'Priya R' } }],
    [{ op: 'update', before: { name: 'Priya R' }, after: { name: 'Priya Raman' } }],
  ]);
});

test('a delete publishes the last stored row', async () => {
  await runAsSystem((context) => deleteRecords(context, Contact, { id: contact.id }));

  expect(listBatches()).toMatchObject([[{ op: 'delete', before: contact, after: null }]]);
});

test.each([
  ['create', (context) => insertRecords(context, Contact, [{ name: 'Ravi' }, { name: 'Ada' }])],
  ['update', (context) => updateRecords(context, Contact, {}, { company: 'Northfield' })],
  ['delete', (context) => deleteRecords(context, Contact, {})],
])('a bulk %s publishes one batch', async (op, writeRecords) => {
  await runAsSystem(writeRecords);

  expect(listBatches()).toMatchObject([[{ op }, { op }]]);
});

test('an update publishes only the records that it changed', async () => {
  await runAsSystem((context) => updateRecords(context, Contact, {}, { name: 'Priya' }));

  expect(listBatches()).toMatchObject([[{ before: { name: 'Tess' }, after: { name: 'Priya' } }]]);
});

test('an update of an untracked field publishes nothing', async () => {
  await runAsSystem((context) => updateRecords(context, Lead, {}, { score: 50 }));

  expect(listBatches()).toEqual([]);
});

test('the timeline event and the notification of an assignment publish nothing', async () => {
  const rep = await addMemberClient(admin, 'rep');
  handleChanges.mockClear();

  await admin.updateRecord('leads', lead, { ownerId: rep.member.id });

  expect(listBatches()).toMatchObject([[{ entity: 'leads' }]]);
});

test('a listener with entityNames receives no other entity', async () => {
  registerChangeListeners([{ entityNames: ['leads'], handleChanges }]);

  await createContactFixture(admin);
  await createLeadFixture(admin);

  expect(listBatches()).toMatchObject([[{ entity: 'leads' }]]);
});

test('a failed listener rolls the write back', async () => {
  handleChanges.mockRejectedValue(new Error('Listener failed'));

  const pendingDeletion = runAsSystem((context) => deleteRecords(context, Contact, {}));

  await expect(pendingDeletion).rejects.toThrow('Listener failed');
  expect(await admin.getData('/contacts')).toHaveLength(2);
});

test('refuses a write without an actor', async () => {
  const pendingContact = runInTransaction({ workspaceId: admin.workspace.id }, (context) =>
    insertRecord(context, Contact, { name: 'Ravi' }),
  );

  await expect(pendingContact).rejects.toThrow('context.actor');
});
