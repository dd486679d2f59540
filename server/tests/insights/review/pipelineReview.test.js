import Big from 'big.js';
import { extractText } from 'unpdf';
import { beforeAll, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile } from '../../helpers/importFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import {
  backdateRecords,
  queryWorkspace,
  readAllPages,
  submitOfflineEdits,
} from '../../helpers/syncFixtures.js';

const PARTS = ['start', 'added', 'resized', 'won', 'lost', 'removed', 'end'];

let admin;
let ines;
let jonas;
let renewals;
let since;

beforeAll(async () => {
  admin = await createAdminClient();
  ines = await addMemberClient(admin, 'rep');
  jonas = await addMemberClient(admin, 'rep');
  renewals = await admin.createRecord('pipelines', { name: 'Renewals' });
  const stage = await admin.createRecord('stages', {
    pipelineId: renewals.id,
    name: 'Due',
    probability: 50,
  });
  const createRepOpportunity = (amount, values) =>
    createOpportunityFixture(ines, { amount, ...values });
  const updateOpportunity = (record, changes) =>
    admin.updateRecord('opportunities', record, changes);

  const resized = await createRepOpportunity('42000.00');
  const won = await createRepOpportunity('1000.10');
  const lost = await createRepOpportunity('200.02');
  const deleted = await createRepOpportunity('30.00', { title: 'Deleted deal' });
  const reopened = await createRepOpportunity('500.00', { status: 'won' });
  const reassigned = await createRepOpportunity('7000.00');
  const moved = await createRepOpportunity('800.00');
  // Without their movements, these are opportunities from before the ledger.
  await queryWorkspace(admin, 'DELETE FROM pipeline_movements WHERE workspace_id = $workspaceId');
  await backdateRecords(admin, 'opportunities');
  since = new Date().toISOString();

  await submitOfflineEdits(ines, 'opportunities', resized, [{ amount: '4200.00' }]);
  await updateOpportunity(won, { amount: '1100.10', status: 'won' });
  await updateOpportunity(lost, { status: 'lost', lostReason: 'Price' });
  await admin.submitDelete('opportunities', deleted);
  await updateOpportunity(reopened, { status: 'open' });
  await updateOpportunity(reassigned, { ownerId: jonas.member.id });
  await updateOpportunity(moved, { stageId: stage.id });
  await importFile(admin, 'opportunities', 'Title,Amount\nImported deal,60.06\n');
});

describe.each([
  [
    'the team',
    () => [admin, {}],
    ['51030.12', '560.06', '-37700.00', '1100.10', '200.02', '30.00', '12560.06'],
  ],
  [
    'the rep who handed over',
    () => [ines, {}],
    ['51030.12', '500.00', '-37700.00', '1100.10', '200.02', '7030.00', '5500.00'],
  ],
  [
    'the rep who took over',
    () => [admin, { ownerId: jonas.member.id }],
    ['0.00', '7000.00', '0.00', '0.00', '0.00', '0.00', '7000.00'],
  ],
  [
    'the second pipeline',
    () => [admin, { pipelineId: renewals.id }],
    ['0.00', '800.00', '0.00', '0.00', '0.00', '0.00', '800.00'],
  ],
  [
    'a rep who asks for a colleague',
    () => [jonas, { ownerId: ines.member.id }],
    Array(7).fill('0.00'),
  ],
])('for %s', (_name, getScope, expectedAmounts) => {
  test('has the exact amounts', async () => {
    const [client, filters] = getScope();

    const review = await client.getData('/pipeline-review', { since, ...filters });

    expect(PARTS.map((part) => review[`${part}Amount`])).toEqual(expectedAmounts);
  });

  test.each(PARTS)('lists opportunities that add up to the %s amount', async (part) => {
    const [client, filters] = getScope();

    const { records } = await readAllPages(client, 'pipeline-review/opportunities', {
      since,
      part,
      limit: 2,
      ...filters,
    });

    const total = records.reduce((sum, { amount }) => sum.plus(amount), Big(0));
    expect(total.toFixed(2)).toBe(expectedAmounts[PARTS.indexOf(part)]);
  });
});

test('leaves movements after `until` out', async () => {
  const review = await admin.getData('/pipeline-review', {
    since: '2020-01-01T00:00:00Z',
    until: since,
  });

  expect(review).toMatchObject({
    startAmount: '51030.12',
    resizedAmount: '0.00',
    endAmount: '51030.12',
  });
});

test('pages the start by amount although larger opportunities were added since', async () => {
  const client = await createAdminClient();
  const createOpportunities = (amounts) =>
    Promise.all(amounts.map((amount) => createOpportunityFixture(client, { amount })));
  await createOpportunities(['10.00', '30.00', '20.00']);
  await queryWorkspace(client, 'DELETE FROM pipeline_movements WHERE workspace_id = $workspaceId');
  await createOpportunities(['700.00', '800.00', '900.00']);

  const query = { part: 'start', limit: 1 };
  const { records } = await readAllPages(client, 'pipeline-review/opportunities', query);

  expect(records.map(({ amount }) => amount)).toEqual(['30.00', '20.00', '10.00']);
});

test.each([
  ['a week', { part: 'start' }],
  ['years', { part: 'start', since: '2020-01-01T00:00:00Z' }],
  [
    'years, at the end',
    { part: 'end', since: '2020-01-01T00:00:00Z', until: '2021-01-01T00:00:00Z' },
  ],
])('lists the open amounts before the movements of %s', async (_name, query) => {
  const client = await createAdminClient();
  const createOpportunity = (amount) => createOpportunityFixture(client, { amount });
  const [resizedOpportunity, wonOpportunity] = await Promise.all(
    ['10.00', '30.00', '20.00'].map(createOpportunity),
  );
  await queryWorkspace(client, 'DELETE FROM pipeline_movements WHERE workspace_id = $workspaceId');
  await client.updateRecord('opportunities', resizedOpportunity, { amount: '500.00' });
  await client.updateRecord('opportunities', wonOpportunity, { status: 'won' });
  await createOpportunity('900.00');

  const entries = await client.getData('/pipeline-review/opportunities', query);

  expect(entries.map(({ amount }) => amount)).toEqual(['30.00', '20.00', '10.00']);
});

test('names a deleted opportunity', async () => {
  const entries = await admin.getData('/pipeline-review/opportunities', { since, part: 'removed' });

  expect(entries).toMatchObject([{ title: 'Deleted deal', isReadable: false }]);
});

test("hides a reassigned opportunity's owner and customer from its former rep", async () => {
  const [entry] = await ines.getData('/pipeline-review/opportunities', { since, part: 'removed' });

  expect(entry).toMatchObject({ amount: '7000.00', ownerId: null, customerName: null });
});

test("ends the dashboard's trend with last week's amount and the current one", async () => {
  const { openPipelineTrend } = await admin.getData('/dashboard/sales');

  expect(openPipelineTrend.slice(-2)).toEqual(['51030.12', '12560.06']);
});

async function readPdfText(query) {
  const { body } = await admin.http.get('/pipeline-review/pdf').query(query);
  return (await extractText(new Uint8Array(body), { mergePages: true })).text;
}

test('prints the last day of a period that has ended', async () => {
  const text = await readPdfText({ since: '2020-01-01T00:00:00Z', until: '2020-02-01T00:00:00Z' });

  expect(text).toContain('Jan 31, 2020');
});

test("prints no workspace-wide target in one pipeline's review", async () => {
  const text = await readPdfText({ since, pipelineId: renewals.id });

  expect(text).toContain('Renewals');
  expect(text).not.toContain('Target this month');
});

test('prints the amounts and the flags', async () => {
  const text = await readPdfText({ since });

  expect(text).toContain('$12,560.06');
  expect(text).toContain('down $37,800.00');
});
