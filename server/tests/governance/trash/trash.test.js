import { subDays } from 'date-fns/subDays';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { BatchTask } from '../../../src/models/BatchTask.js';
import { Contact } from '../../../src/models/Contact.js';
import { Lead } from '../../../src/models/Lead.js';
import { Ticket } from '../../../src/models/Ticket.js';
import { TrashBatch } from '../../../src/models/TrashBatch.js';
import { TrashEntry } from '../../../src/models/TrashEntry.js';
import { buildMemberContext } from '../../../src/services/core/access/actors.js';
import { getRecord, updateRecords } from '../../../src/services/core/records/recordStore.js';
import {
  BULK_BATCH_SIZE,
  runInTransaction,
} from '../../../src/services/core/records/transactions.js';
import { moveToTrash } from '../../../src/services/core/trash/trashing.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { purgeExpiredTrash } from '../../../src/services/governance/trash/trashPurge.js';
import { TRASH_TASK_BATCH_SIZE } from '../../../src/services/governance/trash/trashTask.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { buildOutboxItem, readData } from '../../helpers/apiClient.js';
import { finishBatchTasks } from '../../helpers/batchTaskFixtures.js';
import { listIds } from '../../helpers/responses.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { insertLeads, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture, listNotificationKinds } from '../../helpers/ticketFixtures.js';
import {
  createNoteFixture,
  findTrashEntry,
  postRestore,
  restoreRecord,
  trashRecord,
  uploadAttachment,
} from '../../helpers/trashFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function createTrashedLead(client, values) {
  const lead = await createLeadFixture(client, values);
  await trashRecord(client, 'leads', lead);
  return lead;
}

async function listTitles(client, query) {
  return (await client.getData('/trash', query)).map(({ title }) => title);
}

async function countRows(tableName) {
  const sql = `SELECT count(*)::integer FROM ${tableName} WHERE workspace_id = $workspaceId`;
  return (await queryWorkspace(admin, sql))[0].count;
}

/** Largest first. The change feed gives all rows of one commit the same time. */
async function listCommitSizes(entityName) {
  const rows = await queryWorkspace(
    admin,
    `SELECT count(*)::integer FROM record_changes
     WHERE workspace_id = $workspaceId AND entity = $entityName
     GROUP BY changed_at ORDER BY count DESC`,
    { entityName },
  );
  return rows.map((row) => row.count);
}

function setAgeInDays({ id }, dayCount) {
  return TrashEntry.update({ deletedAt: subDays(new Date(), dayCount) }, { where: { id } });
}

test('an entry names the record, its contact and who deleted it', async () => {
  const opportunity = await createOpportunityFixture(admin);

  await trashRecord(admin, 'opportunities', opportunity);

  expect(await admin.getData('/trash')).toMatchObject([
    {
      recordId: opportunity.id,
      entity: 'opportunities',
      title: 'Warehouse fit-out',
      detail: 'Priya Raman',
      amount: '1000.00',
      deletedBy: { type: 'member', name: 'Ada Admin' },
    },
  ]);
});

describe('with deletions by several roles', () => {
  const clients = {};
  let adminLead;

  beforeEach(async () => {
    for (const role of ['admin', 'manager', 'rep', 'agent', 'marketer']) {
      clients[role] = await addMemberClient(admin, role);
    }
    adminLead = await createTrashedLead(admin, {
      lastName: 'Berg',
      ownerId: clients.rep.member.id,
    });
    await createTrashedLead(clients.rep, { lastName: 'Okafor' });
    await trashRecord(admin, 'tickets', await createTicketFixture(admin, { subject: 'Invoice' }));
    const ticket = await createTicketFixture(admin, { subject: 'Pallet' });
    await trashRecord(clients.agent, 'tickets', ticket);
  });

  test.each([
    ['admin', ['Pallet', 'Invoice', 'Okafor', 'Berg']],
    ['manager', ['Okafor', 'Berg']],
    ['rep', ['Okafor']],
    ['agent', ['Pallet']],
    ['marketer', []],
  ])('role %s sees %j', async (role, expectedTitles) => {
    expect(await listTitles(clients[role])).toEqual(expectedTitles);
  });

  test("the outbox restores another member's deletion only for a manager", async () => {
    const { marketer, agent, rep, manager } = clients;
    const outcomes = [];

    for (const client of [await createAdminClient(), marketer, agent, rep, manager]) {
      const item = buildOutboxItem('leads', 'restore', { id: adminLead.id });
      const { error, status } = await client.submitItem(item);
      outcomes.push(error?.code ?? status);
    }

    expect(outcomes).toEqual(['NOT_FOUND', 'FORBIDDEN', 'FORBIDDEN', 'NOT_FOUND', 'applied']);
  });

  test('the list is filtered by entity, member and text', async () => {
    expect(await listTitles(admin, { entity: 'leads' })).toEqual(['Okafor', 'Berg']);
    expect(await listTitles(admin, { memberId: admin.member.id })).toEqual(['Invoice', 'Berg']);
    expect(await listTitles(admin, { q: 'okaf' })).toEqual(['Okafor']);
  });
});

describe('retention', () => {
  test.each([
    [29, 200],
    [30, 404],
  ])('a restore after %i days answers %i', async (dayCount, expectedStatus) => {
    const lead = await createTrashedLead(admin);
    await setAgeInDays(lead, dayCount);

    expect((await postRestore(admin, lead)).status).toBe(expectedStatus);
  });

  test('the purge removes only expired entries, with their rows and files', async () => {
    const lead = await createLeadFixture(admin);
    const { id } = await uploadAttachment(admin, 'Net 30');
    await createNoteFixture(admin, 'lead', lead, { attachmentIds: [id] });
    await trashRecord(admin, 'leads', lead);
    await trashRecord(admin, 'contacts', await createContactFixture(admin));
    await setAgeInDays(lead, 30);

    await purgeExpiredTrash();

    const tableNames = ['trash_entries', 'trash_batches', 'attachments'];
    expect(await Promise.all(tableNames.map(countRows))).toEqual([1, 0, 0]);
  });
});

describe('restoring all matches', () => {
  function postBulkRestore(expectedCount) {
    return admin.http.post('/trash/restore').send({ filters: { entity: 'leads' }, expectedCount });
  }

  async function trashNewLeads(expectedCount) {
    await insertLeads(admin, expectedCount);
    const selection = { entity: 'leads', filters: {} };
    const { id } = await readData(admin.http.post('/bulk-jobs').send(selection));
    const request = { name: 'Delete', action: { type: 'delete' }, expectedCount };
    await readData(admin.http.post(`/bulk-jobs/${id}/start`).send(request));
    await expect.poll(() => countRows('leads')).toBe(0);
  }

  test('brings back what a bulk job deleted', async () => {
    await trashNewLeads(3);

    await postBulkRestore(3).expect(200);

    await expect.poll(() => countRows('leads')).toBe(3);
  });

  test('commits TRASH_TASK_BATCH_SIZE records at a time', async () => {
    await trashNewLeads(TRASH_TASK_BATCH_SIZE + 1);

    await postBulkRestore(TRASH_TASK_BATCH_SIZE + 1).expect(200);
    await finishBatchTasks(admin);

    expect(await listCommitSizes('leads')).toEqual([TRASH_TASK_BATCH_SIZE, 1]);
  });

  test('restores only the later deletion of two with the same address', async () => {
    const earlierLead = await createTrashedLead(admin, { email: generateEmail() });
    const laterLead = await createTrashedLead(admin, { email: earlierLead.email });

    await postBulkRestore(2).expect(200);
    await finishBatchTasks(admin);

    expect(listIds(await admin.getData('/leads'))).toEqual([laterLead.id]);
    expect(listIds(await admin.getData('/trash'))).toEqual([earlierLead.id]);
  });

  test('is not blocked by a later deletion whose restore keeps failing', async () => {
    const workspaceId = admin.workspace.id;
    const lead = await createTrashedLead(admin);
    const failingLead = await createLeadFixture(admin);
    await createNoteFixture(admin, 'lead', failingLead);
    await trashRecord(admin, 'leads', failingLead);
    const { id, deletedBy: restoredBy } = await findTrashEntry(failingLead);
    await TrashEntry.update({ state: 'restoring', fields: null, restoredBy }, { where: { id } });
    await TrashBatch.update({ rows: [{ id: 'invalid' }] }, { where: { entryId: id } });
    onTestFinished(() => BatchTask.destroy({ where: { workspaceId } }));

    await postBulkRestore(1).expect(200);

    await expect
      .poll(() => BatchTask.max('failureCount', { where: { workspaceId } }))
      .toBeGreaterThan(0);
    expect(listIds(await admin.getData('/leads'))).toEqual([lead.id]);
  });

  test('is refused when the number of matches has changed', async () => {
    const lead = await createTrashedLead(admin);

    const { body } = await postBulkRestore(2);

    expect(body.error.code).toBe('MATCHES_CHANGED');
    expect(await findTrashEntry(lead)).toMatchObject({ state: 'trashed' });
  });

  test('leaves a record with a newer duplicate in the trash, and says so', async () => {
    const lead = await createTrashedLead(admin, { email: generateEmail() });
    await createTrashedLead(admin);
    await createLeadFixture(admin, { email: lead.email });

    await postBulkRestore(2).expect(200);

    await expect.poll(() => listNotificationKinds(admin)).toEqual(['restore_failed']);
    expect(listIds(await admin.getData('/trash'))).toEqual([lead.id]);
  });
});

describe('a record with a very large history', () => {
  const NOTE_COUNT = BULK_BATCH_SIZE * 2;

  function insertNotes(parentType, { id }) {
    return queryWorkspace(
      admin,
      `INSERT INTO activities (workspace_id, id, parent_type, parent_id, kind, body, at)
       SELECT $workspaceId, gen_random_uuid(), $parentType, $id, 'note', 'Note ' || number, now()
       FROM generate_series(1, ${NOTE_COUNT}) AS number`,
      { parentType, id },
    );
  }

  async function getLargestCommitSize() {
    const [rowCount] = await listCommitSizes('activities');
    return rowCount;
  }

  /** `changeRecords` commits with the deletion's first step, so the job cannot precede it. */
  async function startDeletion(model, { id }, changeRecords) {
    const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
    await runInTransaction(buildMemberContext(systemContext, admin.member), async (context) => {
      await moveToTrash(context, model, await getRecord(context, model, id, { lock: true }));
      await changeRecords?.(context);
    });
  }

  test('is trashed and restored in bounded transactions', async () => {
    const contact = await createContactFixture(admin);
    await insertNotes('contact', contact);

    await trashRecord(admin, 'contacts', contact);
    await expect.poll(() => countRows('contacts')).toBe(0);
    const deletionSize = await getLargestCommitSize();
    await restoreRecord(admin, contact);
    await expect.poll(() => findTrashEntry(contact)).toBeNull();

    expect([deletionSize, await getLargestCommitSize(), await countRows('activities')]).toEqual([
      BULK_BATCH_SIZE,
      BULK_BATCH_SIZE,
      NOTE_COUNT,
    ]);
  });

  test('is whole after an Undo during its deletion', async () => {
    const lead = await createLeadFixture(admin);
    await insertNotes('lead', lead);
    const expectedCount = await countRows('activities');
    await startDeletion(Lead, lead);

    await restoreRecord(admin, lead);
    await expect.poll(() => findTrashEntry(lead)).toBeNull();

    expect(await countRows('activities')).toBe(expectedCount);
  });

  test('is whole again when its deletion cannot finish, and the member is told', async () => {
    const contact = await createContactFixture(admin);
    const { id } = await createTicketFixture(admin);
    await insertNotes('contact', contact);
    const expectedCount = await countRows('activities');

    await startDeletion(Contact, contact, (context) =>
      updateRecords(context, Ticket, { id }, { contactId: contact.id }),
    );
    await expect.poll(() => findTrashEntry(contact)).toBeNull();

    expect(await countRows('activities')).toBe(expectedCount);
    expect(await listNotificationKinds(admin)).toContain('deletion_failed');
  });
});
