import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { findEntity } from '../../../src/services/core/records/entityRegistry.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import {
  PERSONAL_TABLES,
  TABLES_WITHOUT_CUSTOMER_DATA,
} from '../../../src/services/governance/privacy/personalTables.js';
import { addMemberClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { importFile, uploadFile } from '../../helpers/importFixtures.js';
import { receiveMail, sendMessageFixture, waitForMailJobs } from '../../helpers/mailFixtures.js';
import { POSTAL_ADDRESS, sendCampaignFixture } from '../../helpers/marketingFixtures.js';
import { submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import { postAnswer, RACK_LINE, sendQuoteFixture } from '../../helpers/quoteFixtures.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { submitCommand, updateSupportSettings } from '../../helpers/ticketFixtures.js';
import { createNoteFixture, trashRecord, uploadAttachment } from '../../helpers/trashFixtures.js';
import { createSalesScenario } from '../../helpers/vendorFixtures.js';
import { createEndpointFixture, startReceiver } from '../../helpers/webhookFixtures.js';
import {
  createEmailAction,
  createWorkflowFixture,
  waitForRuns,
} from '../../helpers/workflowFixtures.js';

// A trigger maintains the first, and the erasure's last step covers the others.
const INDIRECTLY_ERASED_TABLES = ['person_emails', 'idempotency_keys', 'erasures'];

// No other test uses these values, because the dump has every workspace.
const PERSON = {
  firstName: 'Zephyrine',
  lastName: 'Quillfeather',
  email: 'zq.buyer@tidewater.example',
  phone: '+1 207 555 0199',
};
const NAME = 'Zephyrine Quillfeather';
const OTHER_EMAIL = 'zq.home@tidewater.example';
const SENDER = `${NAME} <${PERSON.email}>`;
const TRACE_PATTERN = /zephyrine|quillfeather|zq\.(buyer|home)|207 555 0199|marrowbone/i;

test('every table is erased, or declared to hold no data of customers', async () => {
  const rows = await queryRows(
    {},
    'SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema()',
  );

  const declaredNames = [
    ...PERSONAL_TABLES.map(({ model }) => model.tableName),
    ...INDIRECTLY_ERASED_TABLES,
    ...TABLES_WITHOUT_CUSTOMER_DATA,
  ];
  expect(rows.map(({ name }) => name).filter((name) => !declaredNames.includes(name))).toEqual([]);
});

test.each([
  [
    'leads',
    ['source', 'sourceRef', 'otherSourceRefs', 'status', 'scoreBreakdown', 'disqualifyReason'],
  ],
  ['contacts', []],
])('an erasure replaces every text field of %s except %j', (entityName, keptFields) => {
  const { model, erasedValues } = findEntity(entityName);

  const textFields = Object.entries(model.getAttributes())
    .filter(([, { type }]) => /TEXT|JSON/.test(type))
    .map(([field]) => field);

  expect(difference(textFields, [...Object.keys(erasedValues), ...keptFields])).toEqual([
    'fieldEdits',
  ]);
});

/** Lists the tables whose rows in a dump match TRACE_PATTERN, also in the bytes of a file. */
async function listTablesWithTraces() {
  const dump = spawn('pg_dump', [process.env.DATABASE_URL], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const pendingExit = once(dump, 'close');
  const decodeBytes = (_match, hex) => Buffer.from(hex, 'hex').toString();

  const tableNames = new Set();
  let tableName;
  for await (const line of createInterface({ input: dump.stdout })) {
    tableName = line.match(/^COPY (?:public\.)?(\S+)/)?.[1] ?? tableName;
    if (TRACE_PATTERN.test(line.replace(/\\\\x([0-9a-f]+)/g, decodeBytes))) {
      tableNames.add(tableName);
    }
  }
  expect(await pendingExit).toEqual([0, null]);
  return [...tableNames];
}

async function addSalesRecords(admin, lead) {
  const rep = await addMemberClient(admin, 'rep');
  const duplicate = await createLeadFixture(admin, {
    lastName: 'Quillfeather',
    email: OTHER_EMAIL,
  });
  await waitForRuns(admin);
  await submitLeadMerge(admin, lead, duplicate);
  const changes = { ownerId: rep.member.id, address: '9 Marrowbone Lane', status: 'contacted' };
  await admin.updateRecord('leads', lead, changes);
  await admin.updateRecord('leads', lead, { address: '12 Marrowbone Lane', status: 'qualified' });
  await sendCampaignFixture(admin);

  const conversion = buildConversionItem(lead, { title: 'Quillfeather fit-out' });
  const { record: opportunity } = await admin.submitItem(conversion);
  const quoteValues = { opportunityId: opportunity.id, lineItems: [RACK_LINE] };
  const { path } = await sendQuoteFixture(admin, await admin.createRecord('quotes', quoteValues));
  await postAnswer(path, { decision: 'accept', name: NAME });
}

async function addMentions(admin) {
  const company = await createCompanyFixture(admin);
  const files = [
    await uploadAttachment(admin, `Name,Email\n${NAME},${PERSON.email}`, 'visitors.csv'),
    await uploadAttachment(admin, 'Passport', `${NAME}.pdf`),
  ];
  const attachmentIds = files.map(({ id }) => id);
  const body = `${NAME} signs. Call Zephyrine first.`;
  await createNoteFixture(admin, 'company', company, { body, attachmentIds });
  const meeting = await createNoteFixture(admin, 'company', company, {
    kind: 'meeting',
    dueAt: '2099-01-15T09:00:00.000Z',
    guests: [{ email: PERSON.email, name: NAME }],
  });
  await readData(admin.http.post(`/activities/${meeting.id}/invitation`).send({}));
  await admin.createRecord('saved-views', { entity: 'leads', name: NAME, filters: { q: NAME } });

  const trashedCompany = await createCompanyFixture(admin, { name: 'Fjord Cycles' });
  await createNoteFixture(admin, 'company', trashedCompany, { body });
  await trashRecord(admin, 'companies', trashedCompany);
}

async function addMail(admin) {
  async function receiveTicket(message) {
    await receiveMail(admin, message);
    return (await admin.getData('/tickets'))[0];
  }

  await receiveTicket({ from: generateEmail(), cc: SENDER });
  const attachments = [{ filename: 'order.bin', content: 'Zephyrine' }];
  const answeredTicket = await receiveTicket({ from: SENDER, text: 'Bye, Zephyrine', attachments });
  await sendMessageFixture(admin, 'ticket', answeredTicket, { body: 'Hi Zephyrine' });
  await trashRecord(admin, 'tickets', answeredTicket);

  const { id: ticketId } = await receiveTicket({ from: SENDER, subject: 'Offer', attachments });
  await submitCommand(admin, 'spam-reports', { id: randomUUID(), ticketId });
  await receiveMail(admin, { from: SENDER, subject: 'Held', text: 'Zephyrine again' });
}

async function addImports(admin) {
  const header = 'First name,Last name,Email,Status';
  const rows = [`Zephyrine,Quillfeather,${PERSON.email},`, 'Zephyrine,Quillfeather,invalid,'];
  const file = [header, ...rows].join('\n');
  await importFile(admin, 'leads', file);
  await readData(uploadFile(admin, 'leads', file));
}

async function createWorkspaceWithTraces() {
  const scenario = await createSalesScenario('hubspot');
  const { admin } = scenario;
  await updateSupportSettings(admin, { postalAddress: POSTAL_ADDRESS });
  await createEndpointFixture(admin, (await startReceiver()).url, ['leads.updated']);
  await createWorkflowFixture(admin, { actions: [await createEmailAction(admin)] });
  scenario.addLead(PERSON);
  await scenario.connectAccount();
  const [lead] = await admin.getData('/leads');

  const form = await admin.createRecord('capture-sources', { kind: 'web_form', name: 'Website' });
  const { pathname, search } = new URL(form.url);
  await createHttpClient()
    .post(pathname + search)
    .send(PERSON);
  await addSalesRecords(admin, lead);
  await addMentions(admin);
  await addMail(admin);
  await addImports(admin);
  await admin.createRecord('suppressions', { email: PERSON.email });
  await waitForMailJobs(admin);
  return admin;
}

test('a database dump has no trace of an erased person', async () => {
  const admin = await createWorkspaceWithTraces();
  const tableNamesBefore = await listTablesWithTraces();

  await erasePerson(admin, PERSON.email);

  expect(await listTablesWithTraces()).toEqual([]);
  expect(tableNamesBefore).toEqual(
    expect.arrayContaining([
      'activities',
      'attachments',
      'blocked_senders',
      'campaign_recipients',
      'held_mails',
      'history_entries',
      'import_chunks',
      'import_rows',
      'inbound_mails',
      'integration_links',
      'notifications',
      'outgoing_mails',
      'quotes',
      'spam_records',
      'suppressions',
      'ticket_messages',
      'trash_batches',
      'webhook_deliveries',
    ]),
  );
}, 120_000);
