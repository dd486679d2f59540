import { subHours } from 'date-fns/subHours';
import { beforeEach, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { buildCreateItem, readData } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { createSenderClient, sendCampaignFixture } from '../../helpers/marketingFixtures.js';
import { importFile, listIssueCodes } from '../../helpers/importFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { createNoteFixture, trashRecord } from '../../helpers/trashFixtures.js';

let admin;
let email;
let lead;

beforeEach(async () => {
  admin = await createSenderClient();
  email = generateEmail();
  lead = await createLeadFixture(admin, { firstName: 'Priya', email, status: 'qualified' });
});

function postPrivacyRequest(resource, values) {
  return admin.http.post(`/privacy/${resource}`).send({ email, ...values });
}

async function createCompanyNote(body) {
  return createNoteFixture(admin, 'company', await createCompanyFixture(admin), { body });
}

async function getBody({ id }) {
  return (await admin.getData(`/activities/${id}`)).body;
}

test('keeps amounts and counts', async () => {
  await sendCampaignFixture(admin);
  await createNoteFixture(admin, 'lead', lead, { kind: 'call' });
  const { record: opportunity } = await admin.submitItem(buildConversionItem(lead));
  await createTicketFixture(admin, { contactId: opportunity.contactId });
  const paths = ['/pipeline', '/forecast', '/tickets/counts'];
  const reportNames = ['lead-sources', 'campaign-performance', 'rep-performance'];
  const getSummary = async (name) => (await admin.getData(`/reports/${name}`)).summary;
  const getFigures = () =>
    Promise.all([...paths.map((path) => admin.getData(path)), ...reportNames.map(getSummary)]);
  const expectedFigures = await getFigures();

  await erasePerson(admin, email);

  expect(await getFigures()).toEqual(expectedFigures);
});

test("removes only the person from someone else's note", async () => {
  const note = await createCompanyNote('Priya Raman and Tom Berg sign. Call Priya.');

  await erasePerson(admin, email);

  expect(await getBody(note)).toBe('[erased] and Tom Berg sign. Call [erased].');
});

test('leaves a namesake, and the notes that can be about them', async () => {
  const namesake = await createContactFixture(admin, { name: 'Priya Raman' });
  const ambiguousNote = await createCompanyNote('Priya Raman signs.');
  const ownNote = await createCompanyNote(`Priya Raman (${email}) left.`);

  await erasePerson(admin, email);

  expect(await admin.getData('/contacts')).toEqual([namesake]);
  expect([await getBody(ambiguousNote), await getBody(ownNote)]).toEqual([
    'Priya Raman signs.',
    '[erased] ([erased]) left.',
  ]);
});

test('leaves the same person in another workspace', async () => {
  const otherAdmin = await createAdminClient();
  const otherLead = await createLeadFixture(otherAdmin, { firstName: 'Priya', email });

  await erasePerson(admin, email);

  expect(await otherAdmin.getData('/leads')).toEqual([otherLead]);
});

test('finds a person who is only in the trash', async () => {
  const note = await createCompanyNote('Priya Raman signs.');
  await trashRecord(admin, 'leads', lead);

  await erasePerson(admin, email.toUpperCase());

  expect([await admin.getData('/trash'), await getBody(note)]).toEqual([[], '[erased] signs.']);
});

test('continues past one page of matches', async () => {
  await queryWorkspace(
    admin,
    `INSERT INTO notifications (workspace_id, id, member_id, kind, title, read)
     SELECT $workspaceId, gen_random_uuid(), $memberId, 'lead_assigned', 'Priya Raman', true
     FROM generate_series(1, 201)`,
    { memberId: admin.member.id },
  );

  await erasePerson(admin, email);

  const notifications = await admin.getData('/notifications', { limit: 500 });
  expect(new Set(notifications.map(({ title }) => title))).toEqual(new Set(['[erased]']));
});

test('continues past a page without matches', async () => {
  await queryWorkspace(
    admin,
    `INSERT INTO history_entries (workspace_id, entity, op, actor_type, edited_at)
     SELECT $workspaceId, 'leads', 'export', 'system', now() FROM generate_series(1, 10000)`,
  );
  const { id: recordId } = await createCompanyNote('Priya Raman signs.');

  await erasePerson(admin, email);

  const [{ changes }] = await admin.getData('/audit-events', { recordId });
  expect(changes).toContainEqual(expect.objectContaining({ newValue: '[erased] signs.' }));
});

test('makes phones reload their cache', async () => {
  const { scope } = await admin.getData('/sync/state');

  await erasePerson(admin, email);

  expect(await admin.getData('/sync/state', { scope })).toMatchObject({ resyncRequired: true });
});

test("puts the anonymous record first in a phone's working set", async () => {
  await createLeadFixture(admin, { lastName: 'Berg' });

  await erasePerson(admin, email);

  expect((await admin.getData('/leads', { workingSet: true }))[0].id).toBe(lead.id);
});

test('is one anonymous event in the audit log', async () => {
  await erasePerson(admin, email);

  expect((await admin.getData('/audit-events'))[0]).toMatchObject({
    op: 'erase',
    recordTitle: 'Erased person',
    actor: { name: 'Ada Admin' },
  });
});

test('replaces the stored response of an idempotent request', async () => {
  const postContact = () =>
    admin.http.post('/contacts').set('Idempotency-Key', 'first').send({ name: 'Priya', email });
  await readData(postContact());

  await erasePerson(admin, email);

  expect((await postContact()).body.error.code).toBe('RECORD_ERASED');
});

test('rejects the edits of a phone that was offline', async () => {
  const contact = await createContactFixture(admin, { email });
  const { id: parentId } = await createOpportunityFixture(admin, { contactId: contact.id });
  const note = { parentType: 'opportunity', parentId, kind: 'note', body: 'Priya called' };
  await erasePerson(admin, email);

  const results = [
    await admin.submitUpdate('leads', lead, { phone: '555 0101' }),
    await admin.submitCreate('activities', { ...note, parentType: 'lead', parentId: lead.id }),
    await admin.submitItem(
      buildCreateItem('activities', note, { createdAt: subHours(new Date(), 1) }),
    ),
  ];

  expect(results.map(({ error }) => error?.code)).toEqual(Array(3).fill('RECORD_ERASED'));
});

test('closes an open lead', async () => {
  await erasePerson(admin, email);

  expect(await admin.getData('/leads')).toMatchObject([{ status: 'disqualified' }]);
});

test('keeps the anonymous lead from becoming a contact', async () => {
  await erasePerson(admin, email);

  expect((await admin.submitItem(buildConversionItem(lead))).error.code).toBe('RECORD_ERASED');
});

test.each([
  ['leads', 'Last name,Email\nRaman,'],
  ['suppressions', 'Email\n'],
])('keeps a later import of %s from storing the address', async (entityName, fileStart) => {
  await erasePerson(admin, email);

  const result = await importFile(admin, entityName, fileStart + email);

  const rows = await queryWorkspace(
    admin,
    'SELECT * FROM import_rows WHERE workspace_id = $workspaceId',
  );
  expect(await listIssueCodes(admin, result)).toEqual([['PERSON_ERASED']]);
  expect(JSON.stringify([rows, await admin.getData(`/${entityName}`)])).not.toContain(email);
});

test('is refused when the person has gained a record since the lookup', async () => {
  const { fingerprint: expectedFingerprint } = await readData(postPrivacyRequest('lookups'));
  await createContactFixture(admin, { email });

  const { body } = await postPrivacyRequest('erasures', { expectedFingerprint });

  expect(body.error.code).toBe('MATCHES_CHANGED');
});

test("is refused for a member's address", async () => {
  const { body } = await postPrivacyRequest('erasures', { email: admin.user.email });

  expect(body.error.code).toBe('OWN_ADDRESS');
});
