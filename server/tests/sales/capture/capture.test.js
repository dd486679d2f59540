import { countBy } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let webForm;
let visitor;

beforeEach(async () => {
  admin = await createAdminClient();
  webForm = await admin.createRecord('capture-sources', { kind: 'web_form', name: 'Website' });
  visitor = createHttpClient();
});

function postForm() {
  const { pathname, search } = new URL(webForm.url);
  return visitor.post(pathname + search);
}

test.each([
  ['JSON', (request, fields) => request.send(fields)],
  ['URL-encoded', (request, fields) => request.type('form').send(fields)],
  ['multipart', (request, fields) => request.field(fields)],
])('creates a lead from a %s post', async (_encoding, sendFields) => {
  await sendFields(postForm(), { first_name: 'Tomás', last_name: 'Beltrán' });

  expect(await admin.getData('/leads')).toMatchObject([
    { firstName: 'Tomás', lastName: 'Beltrán', source: 'web_form' },
  ]);
});

test.each([
  [{ Name: 'Priya Raman' }, { firstName: 'Priya', lastName: 'Raman' }],
  [{ 'E-mail': ' priya@example.com ' }, { email: 'priya@example.com', lastName: '' }],
  [{ 'your-phone': '555 0101' }, { phone: '555 0101', lastName: '' }],
  [{ name: 'Doe, Jane' }, { firstName: 'Jane', lastName: 'Doe' }],
  [
    { first_name: 'Rosa', email: 'rosa@visitor.example' },
    { firstName: 'Rosa', lastName: '' },
  ],
  [{ contact: { email: 'rosa@visitor.example' } }, { email: 'rosa@visitor.example' }],
  [{ 'contact[email]': 'rosa@visitor.example' }, { email: 'rosa@visitor.example' }],
  [{ Organisation: 'North\0field' }, { company: 'Northfield', lastName: '' }],
])('maps the fields %j to the lead', async (fields, expectedValues) => {
  await postForm().send(fields);

  expect(await admin.getData('/leads')).toMatchObject([expectedValues]);
});

test('keeps extra fields in the capture activity', async () => {
  await postForm().send({ name: 'Raman', Message: 'Call me' });

  expect(await admin.getData('/activities')).toMatchObject([{ body: 'Message: Call me' }]);
});

test('adds a repeat capture to the lead whose email differs only in case', async () => {
  const lead = await createLeadFixture(admin, { email: 'priya@example.com' });

  await postForm().send({ email: 'PRIYA@EXAMPLE.COM', name: 'Other Name' });

  expect(await admin.getData('/leads')).toEqual([
    { ...lead, otherSourceRefs: [expect.any(String)], version: lead.version + 1 },
  ]);
  expect(await admin.getData('/activities', { parentId: lead.id })).toMatchObject([
    { event: { type: 'lead_captured', isRepeat: true } },
  ]);
});

test('splits 20 concurrent captures evenly between two round-robin reps', async () => {
  const reps = [await addMemberClient(admin, 'rep'), await addMemberClient(admin, 'rep')];
  await admin.createRecord('routing-rules', { targetMemberIds: reps.map((rep) => rep.member.id) });

  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      postForm().send({ email: `lead${index}@example.com` }),
    ),
  );

  const leads = await admin.getData('/leads');
  expect(countBy(leads, (lead) => lead.ownerId)).toEqual({
    [reps[0].member.id]: 10,
    [reps[1].member.id]: 10,
  });
});

test('creates one lead from 20 concurrent posts of one email address', async () => {
  await Promise.all(
    Array.from({ length: 20 }, () => postForm().send({ email: 'priya@example.com' }).expect(200)),
  );

  expect(await admin.getData('/leads')).toHaveLength(1);
});

test('drops a post that fills the honeypot field', async () => {
  await postForm().send({ name: 'Bot', _gotcha: 'filled' }).expect(200);

  expect(await admin.getData('/leads')).toEqual([]);
});

test('returns 404 for a disabled form', async () => {
  await admin.updateRecord('capture-sources', webForm, { enabled: false });

  const response = await postForm().send({ name: 'Raman' });

  expect(response.status).toBe(404);
});

test('refuses a body over 64 KB', async () => {
  const response = await postForm().send({ name: 'Raman', message: 'x'.repeat(65_536) });

  expect(response.body.error).toMatchObject({
    code: 'PAYLOAD_TOO_LARGE',
    message: 'Request body exceeds 65536 bytes',
  });
});

test('refuses the 61st post in a minute from one client address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 61 }, () => postForm().send({ _gotcha: 'filled' })),
  );

  expect(countBy(responses, (response) => response.status)).toEqual({ 200: 60, 429: 1 });
});
