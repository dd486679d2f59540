import { omit, sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { createSenderClient, sendCampaignFixture } from '../../helpers/marketingFixtures.js';
import { RACK_LINE } from '../../helpers/quoteFixtures.js';
import { listIds } from '../../helpers/responses.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { pullChanges, queryWorkspace } from '../../helpers/syncFixtures.js';
import {
  createNoteFixture,
  restoreRecord,
  trashRecord,
  uploadAttachment,
} from '../../helpers/trashFixtures.js';

const COMPARED_TABLE_NAMES = [
  'activities',
  'attachments',
  'campaign_recipients',
  'companies',
  'contacts',
  'lead_counts',
  'leads',
  'notifications',
  'opportunities',
  'opportunity_totals',
  'outgoing_mails',
  'person_emails',
  'quotes',
  'stage_changes',
  'ticket_counts',
  'ticket_messages',
  'tickets',
];

let admin;

async function createNoteWithFile(parentType, parent) {
  const { id } = await uploadAttachment(admin, 'Net 30');
  return createNoteFixture(admin, parentType, parent, { attachmentIds: [id] });
}

describe('in a workspace with every kind of link', () => {
  async function createLinkedRecords() {
    const company = await createCompanyFixture(admin);
    const email = generateEmail();
    const companyId = company.id;
    const lead = await createLeadFixture(admin, { email, companyId, status: 'qualified' });
    await sendCampaignFixture(admin);
    const { record: opportunity } = await admin.submitItem(buildConversionItem(lead));
    const contact = await createContactFixture(admin, { email: generateEmail(), companyId });
    const participants = [{ contactId: contact.id, role: 'Buyer' }];
    await admin.updateRecord('opportunities', opportunity, { participants });
    await admin.createRecord('quotes', { opportunityId: opportunity.id, lineItems: [RACK_LINE] });
    await receiveMail(admin, { from: email, attachments: [{ filename: 'a.txt', content: 'A' }] });
    const [ticket] = await admin.getData('/tickets');
    await sendMessageFixture(admin, 'ticket', ticket);

    for (const [parentType, parent] of Object.entries({ company, lead, contact, opportunity })) {
      await createNoteWithFile(parentType, parent);
    }
    return {
      leads: lead,
      contacts: contact,
      companies: company,
      opportunities: opportunity,
      tickets: ticket,
    };
  }

  async function readTables() {
    const rowsByTable = {};
    for (const tableName of COMPARED_TABLE_NAMES) {
      const sql = `SELECT * FROM ${tableName} WHERE workspace_id = $workspaceId`;
      const rows = (await queryWorkspace(admin, sql)).map((row) => omit(row, ['version']));
      rowsByTable[tableName] = sortBy(rows, [(row) => JSON.stringify(row)]);
    }
    return rowsByTable;
  }

  test.each(['leads', 'contacts', 'companies', 'opportunities', 'tickets'])(
    'restoring one of the %s returns every row as it was',
    async (entityName) => {
      admin = await createSenderClient();
      const record = (await createLinkedRecords())[entityName];
      const expectedRows = await readTables();
      await trashRecord(admin, entityName, record);
      await admin.http.get(`/${entityName}/${record.id}`).expect(404);

      await restoreRecord(admin, record);

      expect(await readTables()).toEqual(expectedRows);
    },
  );
});

describe('a trashed record', () => {
  beforeEach(async () => {
    admin = await createAdminClient();
  });

  test('leaves the pipeline total, and a restore adds it again', async () => {
    const opportunity = await createOpportunityFixture(admin, { amount: '1400.50' });
    const getOpenAmount = async () => (await admin.getData('/pipeline-review')).endAmount;

    await trashRecord(admin, 'opportunities', opportunity);
    const amountWithoutIt = await getOpenAmount();
    await restoreRecord(admin, opportunity);

    expect([amountWithoutIt, await getOpenAmount()]).toEqual(['0.00', '1400.50']);
  });

  test('does not keep its email address from a new record', async () => {
    const email = generateEmail();
    await trashRecord(admin, 'leads', await createLeadFixture(admin, { email }));

    const result = await admin.submitCreate('leads', { lastName: 'Berg', email });

    expect(result.status).toBe('applied');
  });

  test('hides its files until it is restored', async () => {
    const lead = await createLeadFixture(admin);
    const { attachmentIds } = await createNoteWithFile('lead', lead);
    const getStatus = async () => (await admin.http.get(`/attachments/${attachmentIds}`)).status;

    await trashRecord(admin, 'leads', lead);
    const trashedStatus = await getStatus();
    await restoreRecord(admin, lead);

    expect([trashedStatus, await getStatus()]).toEqual([404, 200]);
  });

  test('returns to a phone with its children', async () => {
    const lead = await createLeadFixture(admin);
    const note = await createNoteFixture(admin, 'lead', lead);
    await trashRecord(admin, 'leads', lead);
    const { syncedAt } = await pullChanges(admin, 'leads');

    await restoreRecord(admin, lead);

    expect(listIds((await pullChanges(admin, 'leads', syncedAt)).records)).toEqual([lead.id]);
    expect(listIds((await pullChanges(admin, 'activities', syncedAt)).records)).toContain(note.id);
  });

  test('is restored by the outbox item that follows an offline deletion', async () => {
    const { id } = await createLeadFixture(admin);

    const results = await admin.submitItems([
      buildOutboxItem('leads', 'delete', { id }),
      buildOutboxItem('leads', 'restore', { id }),
    ]);

    expect(results).toMatchObject([{ record: null }, { status: 'applied', record: { id } }]);
  });

  test('is restored once by two concurrent requests', async () => {
    const lead = await createLeadFixture(admin);
    await trashRecord(admin, 'leads', lead);

    const records = await Promise.all([restoreRecord(admin, lead), restoreRecord(admin, lead)]);

    expect(records).toEqual([lead, lead]);
  });
});

test('rejects the op "restore" for an entity without a trash', async () => {
  admin = await createAdminClient();
  const [{ id }] = await admin.getData('/stages');

  const result = await admin.submitItem(buildOutboxItem('stages', 'restore', { id }));

  expect(result.error.code).toBe('UNSUPPORTED_OPERATION');
});
