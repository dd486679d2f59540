import { beforeEach, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import {
  createNoteFixture,
  restoreRecord,
  trashRecord,
  uploadAttachment,
} from '../../helpers/trashFixtures.js';

let admin;
let email;

beforeEach(async () => {
  admin = await createAdminClient();
  email = generateEmail();
});

async function createCompanyNote(values) {
  return createNoteFixture(admin, 'company', await createCompanyFixture(admin), values);
}

async function eraseContact(values) {
  await createContactFixture(admin, { name: 'Priya Raman', email, ...values });
  await erasePerson(admin, email);
}

async function getBody({ id }) {
  return (await admin.getData(`/activities/${id}`)).body;
}

function listFiles() {
  return queryWorkspace(admin, 'SELECT content FROM attachments WHERE workspace_id = $workspaceId');
}

test("a relative's record loses only the mention", async () => {
  const address = '9 Marsh Lane, Portland';
  const values = { firstName: 'Anil', company: 'Raman', address, tags: ['Raman'] };
  await createLeadFixture(admin, { ...values, jobTitle: 'Partner of Priya Raman' });

  await eraseContact({ address });

  expect(await admin.getData('/leads')).toMatchObject([
    { ...values, jobTitle: 'Partner of [erased]' },
  ]);
});

test("a note keeps a member's name that the person shares", async () => {
  const note = await createCompanyNote({ body: 'Ada Admin visited.' });

  await eraseContact({ name: 'Ada Admin' });

  expect(await getBody(note)).toBe('Ada Admin visited.');
});

test.each([
  ['Lee, Ann', 'Ann Lee signs.'],
  ['Joann Leeds', '[erased] signs.'],
  ['Ann Lee-Park', '[erased] signs.'],
])('beside the contact %j, a note about Ann Lee becomes %j', async (name, expectedBody) => {
  await createContactFixture(admin, { name });
  const note = await createCompanyNote({ body: 'Ann Lee signs.' });

  await eraseContact({ name: 'Ann Lee' });

  expect(await getBody(note)).toBe(expectedBody);
});

test('a trashed lead keeps an address that the person once had by mistake', async () => {
  const lead = await createLeadFixture(admin, { lastName: 'Berg', email: generateEmail() });
  await trashRecord(admin, 'leads', lead);
  const contact = await createContactFixture(admin, { email: lead.email });
  await admin.updateRecord('contacts', contact, { email });

  await erasePerson(admin, email);

  expect((await restoreRecord(admin, lead)).email).toBe(lead.email);
});

test.each(['utf8', 'latin1'])('a %s file loses a name with accents', async (encoding) => {
  const { id } = await uploadAttachment(admin, Buffer.from('José Pérez\nZoë Berg', encoding));
  await createCompanyNote({ attachmentIds: [id] });

  await eraseContact({ name: 'José Pérez' });

  expect((await listFiles())[0].content.toString(encoding)).toBe('[erased]\nZoë Berg');
});

test('a file that is named after the person with underscores is deleted', async () => {
  const { id } = await uploadAttachment(admin, 'Scan', 'Priya_Raman_CV.pdf');
  await createCompanyNote({ attachmentIds: [id] });

  await eraseContact();

  expect(await listFiles()).toEqual([]);
});
