import { beforeEach, expect, test } from 'vitest';
import { Lead } from '../../../src/models/Lead.js';
import { Ticket } from '../../../src/models/Ticket.js';
import { deleteRecords } from '../../../src/services/core/records/recordStore.js';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { getLastHistoryEntry } from '../../helpers/historyFixtures.js';
import { createLandingPageFixture } from '../../helpers/marketingFixtures.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function deleteWithoutOutbox(model, { id }) {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  await runInTransaction(systemContext, (context) => deleteRecords(context, model, { id }));
}

function createNote(parentType, parent) {
  const values = { parentType, parentId: parent.id, kind: 'note', body: 'Call back' };
  return admin.createRecord('activities', values);
}

async function listParentIds(tableName) {
  const rows = await queryWorkspace(
    admin,
    `SELECT DISTINCT parent_id AS "parentId" FROM ${tableName} WHERE workspace_id = $workspaceId`,
  );
  return rows.map((row) => row.parentId);
}

test.each(['activities', 'notifications'])(
  'deletes the %s of only the deleted ticket',
  async (tableName) => {
    const { member } = await addMemberClient(admin, 'admin');
    const deletedTicket = await createTicketFixture(admin, { assigneeId: member.id });
    const keptTicket = await createTicketFixture(admin, { assigneeId: member.id });
    await createNote('ticket', deletedTicket);
    await createNote('ticket', keptTicket);

    await deleteWithoutOutbox(Ticket, deletedTicket);

    expect(await listParentIds(tableName)).toEqual([keptTicket.id]);
  },
);

test('deletes the children of a record that a cascade deletes', async () => {
  const page = await createLandingPageFixture(admin);
  await createNote('landing_page', page);

  await admin.submitDelete('landing-pages', page);

  expect(await listParentIds('activities')).toEqual([]);
});

test('records the deletion of a child that a foreign key also cascades to', async () => {
  const lead = await createLeadFixture(admin);
  const note = await createNote('lead', lead);

  await deleteWithoutOutbox(Lead, lead);

  expect(await getLastHistoryEntry(admin, note)).toMatchObject({
    op: 'delete',
    oldValues: { body: 'Call back' },
  });
});

test('records a cleared reference as an update', async () => {
  const lead = await createLeadFixture(admin, { status: 'qualified' });
  const { record: opportunity } = await admin.submitItem(buildConversionItem(lead));

  await deleteWithoutOutbox(Lead, lead);

  expect(await getLastHistoryEntry(admin, opportunity)).toMatchObject({
    op: 'update',
    oldValues: { leadId: lead.id },
    newValues: { leadId: null },
  });
});
