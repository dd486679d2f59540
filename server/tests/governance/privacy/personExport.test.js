import { beforeEach, expect, test } from 'vitest';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { createSenderClient } from '../../helpers/marketingFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';
import { createNoteFixture, uploadAttachment } from '../../helpers/trashFixtures.js';

let admin;
let email;

function postExport(values) {
  return admin.http.post('/privacy/exports').send({ email, ...values });
}

async function createCompanyNote(body) {
  return createNoteFixture(admin, 'company', await createCompanyFixture(admin), { body });
}

beforeEach(async () => {
  admin = await createSenderClient();
  email = generateEmail();
  const lead = await createLeadFixture(admin, { firstName: 'Priya', email });
  const { id } = await uploadAttachment(admin, 'Net 30');
  await createNoteFixture(admin, 'lead', lead, { body: '<b>Hi</b>', attachmentIds: [id] });
  await createCompanyNote('Priya Raman signs.\nTom Berg is leaving.');
});

test("has the person's records and files, and only their line of another record", async () => {
  const { body, text } = await postExport();

  const findItem = (source) => body.data.items.find((item) => item.source === source);
  expect(findItem('leads').values).toMatchObject({ firstName: 'Priya', email });
  expect(atob(findItem('attachments').values.content)).toBe('Net 30');
  expect(body.data.items).toContainEqual(
    expect.objectContaining({ excerpts: ['Priya Raman signs.'] }),
  );
  expect(text).not.toContain('Tom Berg');
});

test("as a page, escapes members' text", async () => {
  const { text } = await postExport({ format: 'html' }).expect(200);

  expect(text).toContain('<dd>&lt;b&gt;Hi&lt;/b&gt;</dd>');
  expect(text).toMatch(/<\/html>\s*$/);
});

test.each([
  ['Dana Whitfield', 'WHITFIELD, dana signs.'],
  ['José Pérez', 'JOSÉ PÉREZ signs.'],
  ['Євгенія Щербакова', 'ЄВГЕНІЯ ЩЕРБАКОВА signs.'],
  ['王伟', '请联系王伟先生'],
  ['Kirsten Whitfield', '\u212Air\u017Ften Whitfield signs.'],
  ['Dana Whitfield', 'Open ?to=Buyer%2Bshop%40north.example'],
])('for the contact %j, finds the note %j', async (name, body) => {
  const contact = await createContactFixture(admin, { name, email: 'buyer+shop@north.example' });
  await createCompanyNote(body);

  const { items } = await readData(postExport({ email: contact.email }));

  expect(items).toContainEqual(expect.objectContaining({ source: 'activities', excerpts: [body] }));
});
