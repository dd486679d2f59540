import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addApiKeyClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';

let admin;
let http;

beforeEach(async () => {
  admin = await createAdminClient();
  ({ http } = await addApiKeyClient(admin, 'admin'));
});

function postLead(values = {}) {
  return readData(http.post('/leads').send({ lastName: 'Raman', ...values }));
}

async function convertNewLead() {
  const { id: leadId } = await postLead({ status: 'qualified' });
  const values = { leadId, title: 'Fit-out', amount: '10.00', closeDate: '2099-01-15' };
  return readData(http.post('/lead-conversions').send(values));
}

test('POST answers 201 with the record, under a generated id', async () => {
  const { status, body } = await http.post('/leads').send({ lastName: 'Raman' });

  expect(status).toBe(201);
  expect(await admin.getData(`/leads/${body.data.id}`)).toEqual(body.data);
});

test("POST accepts a member's access token", async () => {
  const { status } = await admin.http.post('/leads').send({ lastName: 'Raman' });

  expect(status).toBe(201);
});

test('POST refuses an id that exists', async () => {
  const { id } = await postLead({ id: randomUUID() });

  const { status, body } = await http.post('/leads').send({ id, lastName: 'Berg' });

  expect([status, body.error.code]).toEqual([409, 'ALREADY_EXISTS']);
});

test('POST with a repeated Idempotency-Key creates one record', async () => {
  const postWithKey = () =>
    readData(http.post('/leads').set('Idempotency-Key', 'row-1').send({ lastName: 'Raman' }));
  const lead = await postWithKey();

  expect(await postWithKey()).toEqual(lead);
  expect(await admin.getData('/leads')).toHaveLength(1);
});

test('POST names the record that a duplicate matches', async () => {
  const values = { lastName: 'Raman', email: 'priya@example.com' };
  const lead = await postLead(values);

  const { status, body } = await http.post('/leads').send(values);

  expect(status).toBe(409);
  expect(body.error).toMatchObject({ code: 'DUPLICATE_LEAD', details: [{ recordId: lead.id }] });
});

test.each([
  ['score', 100],
  ['email', 'no address'],
  ['phone', 5550101],
])('POST refuses %s with value %j', async (field, value) => {
  const { status, body } = await http.post('/leads').send({ lastName: 'Raman', [field]: value });

  expect([status, body.error.details[0].field]).toEqual([400, field]);
});

test("a command generates its new records' ids", async () => {
  const opportunity = await convertNewLead();

  expect(await admin.getData(`/contacts/${opportunity.contactId}`)).toMatchObject({
    name: 'Raman',
  });
});

test('PATCH changes only the fields that it names', async () => {
  const { id } = await postLead({ phone: '555 0101', tags: ['Expo'] });

  const lead = await readData(http.patch(`/leads/${id}`).send({ tags: ['Trial'] }));

  expect(lead).toMatchObject({ phone: '555 0101', tags: ['Trial'] });
});

test("PATCH replaces a member's earlier edit without a conflict note", async () => {
  const lead = await postLead();
  await admin.updateRecord('leads', lead, { phone: '555 0101' });

  await readData(http.patch(`/leads/${lead.id}`).send({ phone: '555 0102' }));

  expect(await admin.getData('/activities', { parentId: lead.id })).toEqual([]);
});

test('PATCH refuses an id in the body', async () => {
  const lead = await postLead();

  const { status } = await http.patch(`/leads/${lead.id}`).send({ id: randomUUID() });

  expect(status).toBe(400);
});

test('PATCH of a merged duplicate edits the survivor', async () => {
  const [survivor, duplicate] = [await postLead(), await postLead()];
  await readData(
    http.post('/lead-merges').send({ survivorId: survivor.id, duplicateId: duplicate.id }),
  );

  const lead = await readData(http.patch(`/leads/${duplicate.id}`).send({ phone: '555 0101' }));

  expect(lead).toMatchObject({ id: survivor.id, phone: '555 0101' });
});

test('DELETE removes the record, and a repeat succeeds', async () => {
  const { id } = await postLead();

  await readData(http.delete(`/leads/${id}`));

  expect((await http.get(`/leads/${id}`)).status).toBe(404);
  expect((await http.delete(`/leads/${id}`)).status).toBe(200);
});

test("DELETE takes the fields of the entity's Delete schema from the query", async () => {
  const opportunity = await convertNewLead();
  const stages = await admin.getData('/stages');
  const destinationStageId = stages.find(({ id }) => id !== opportunity.stageId).id;

  await readData(http.delete(`/stages/${opportunity.stageId}`).query({ destinationStageId }));

  await expect
    .poll(() => admin.getData(`/opportunities/${opportunity.id}`))
    .toMatchObject({ stageId: destinationStageId });
});

test('an operation that the entity lacks is 405', async () => {
  const { status } = await http.post('/stage-changes').send({});

  expect(status).toBe(405);
});
