import { beforeEach, expect, test } from 'vitest';
import { expireQuotes } from '../../../src/services/sales/quotes/quoteExpiry.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import {
  createQuoteFixture,
  postAnswer,
  RACK_LINE,
  sendQuoteFixture,
} from '../../helpers/quoteFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';

const ACCEPTANCE = { decision: 'accept', name: 'Priya Raman' };

let admin;
let quote;
let path;

beforeEach(async () => {
  admin = await createAdminClient();
  const lineItems = [{ ...RACK_LINE, name: '<b>Rack</b>' }];
  ({ quote, path } = await sendQuoteFixture(admin, await createQuoteFixture(admin, { lineItems })));
});

async function getStatus() {
  return (await admin.getData(`/quotes/${quote.id}`)).status;
}

function getOpportunity() {
  return admin.getData(`/opportunities/${quote.opportunityId}`);
}

function endValidity() {
  return queryWorkspace(
    admin,
    "UPDATE quotes SET valid_until = '2020-01-01' WHERE workspace_id = $workspaceId",
  );
}

test('shows the total, and a name as text', async () => {
  const { text } = await createHttpClient().get(path);

  expect(text).toContain('$267.75');
  expect(text).toContain('&lt;b&gt;Rack');
});

test("previews the page without the customer's link", async () => {
  const { html } = await admin.getData(`/quotes/${quote.id}/preview`);

  expect(html).toContain('$267.75');
  expect(html).not.toContain('/public/quotes/');
});

test('records nothing on a GET', async () => {
  await createHttpClient().get(path).query(ACCEPTANCE).expect(200);

  expect(await admin.getData(`/quotes/${quote.id}`)).toEqual(quote);
});

test('shows the title that was sent after the opportunity is renamed', async () => {
  await admin.updateRecord('opportunities', await getOpportunity(), { title: 'Internal name' });

  expect((await createHttpClient().get(path)).text).toContain('<h1>Warehouse fit-out</h1>');
});

test("acceptance sets the opportunity's amount to the subtotal, and leaves it open", async () => {
  await postAnswer(path, ACCEPTANCE).expect(200);

  expect(await getOpportunity()).toMatchObject({ amount: '225.00', status: 'open' });
});

test('notifies the owner once for an acceptance that is posted twice', async () => {
  await Promise.all([
    postAnswer(path, ACCEPTANCE).expect(200),
    postAnswer(path, ACCEPTANCE).expect(200),
  ]);

  expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'quote_accepted' }]);
});

test('requires a name to accept', async () => {
  await postAnswer(path, { decision: 'accept', name: ' ' }).expect(400);

  expect(await getStatus()).toBe('sent');
});

test('keeps a declined quote declined, and the amount unchanged', async () => {
  await postAnswer(path, { decision: 'decline' }).expect(200);

  await postAnswer(path, ACCEPTANCE).expect(409);

  expect([await getStatus(), (await getOpportunity()).amount]).toEqual(['declined', '1000.00']);
});

test('refuses an answer after the last valid day', async () => {
  await endValidity();

  await postAnswer(path, ACCEPTANCE).expect(410);

  expect(await getStatus()).toBe('expired');
});

test('stores an expiry', async () => {
  await endValidity();

  await expireQuotes();

  expect(
    await queryWorkspace(admin, 'SELECT status FROM quotes WHERE workspace_id = $workspaceId'),
  ).toEqual([{ status: 'expired' }]);
});

test('a sent revision ends the quote and its link', async () => {
  const revision = await createQuoteFixture(admin, {
    opportunityId: quote.opportunityId,
    replacesQuoteId: quote.id,
  });

  await sendQuoteFixture(admin, revision);

  await createHttpClient().get(path).expect(410);
  await postAnswer(path, ACCEPTANCE).expect(410);
  expect(await getStatus()).toBe('replaced');
});
