import { range } from 'es-toolkit';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createQuoteFixture, RACK_LINE, sendQuoteFixture } from '../../helpers/quoteFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;

beforeAll(async () => {
  admin = await createAdminClient();
});

test.each([
  ['USD', ['225.00', '42.75', '267.75']],
  ['JPY', ['225', '43', '268']],
  ['KWD', ['225.000', '42.750', '267.750']],
])('computes the amounts in the precision of %s', async (currency, expectedAmounts) => {
  const quote = await createQuoteFixture(await createAdminClient({ currency }));

  expect([quote.subtotalAmount, quote.taxAmount, quote.totalAmount]).toEqual(expectedAmounts);
});

test('gives concurrent quotes different numbers', async () => {
  const quotes = await Promise.all(range(4).map(() => createQuoteFixture(admin)));

  expect(new Set(quotes.map((quote) => quote.number)).size).toBe(4);
});

test("does not reuse a deleted quote's number", async () => {
  const deletedQuote = await createQuoteFixture(admin);
  await admin.submitDelete('quotes', deletedQuote);

  expect((await createQuoteFixture(admin)).number).toBe(deletedQuote.number + 1);
});

test.each([
  [{ quantity: '0' }, 'VALIDATION_FAILED'],
  [{ discountPercent: '100.5' }, 'VALIDATION_FAILED'],
  [{ quantity: '999999', unitPrice: '9999999' }, 'QUOTE_TOO_LARGE'],
])('rejects a line with %j', async (values, expectedCode) => {
  const quote = await createQuoteFixture(admin);

  const result = await admin.submitUpdate('quotes', quote, {
    lineItems: [{ ...RACK_LINE, ...values }],
  });

  expect(result.error.code).toBe(expectedCode);
});

test('mails the total and the PDF', async () => {
  const { quote, mail } = await sendQuoteFixture(admin, await createQuoteFixture(admin));

  expect(mail.text).toContain('$267.75');
  expect(JSON.stringify(mail.attachments)).toContain(`Quote-Q-${quote.number}.pdf`);
});

test("keeps the customer's link out of the timeline", async () => {
  const { quote, path } = await sendQuoteFixture(admin, await createQuoteFixture(admin));

  const emails = await admin.getData('/activities', { parentId: quote.opportunityId });

  expect(emails).toHaveLength(1);
  expect(JSON.stringify(emails)).not.toContain(path);
});

test('freezes a sent quote', async () => {
  const { quote } = await sendQuoteFixture(admin, await createQuoteFixture(admin));

  const results = [
    await admin.submitUpdate('quotes', quote, { terms: 'Other terms' }),
    await admin.submitDelete('quotes', quote),
    (await admin.http.post(`/quotes/${quote.id}/send`)).body,
  ];

  expect(results.map(({ error }) => error.code)).toEqual(Array(3).fill('QUOTE_FROZEN'));
});

test.each([
  [{ lineItems: [] }, 'QUOTE_EMPTY'],
  [{ validUntil: '2020-01-01' }, 'QUOTE_EXPIRED'],
])('refuses to send a quote with %j', async (values, expectedCode) => {
  const { id } = await createQuoteFixture(admin, values);

  expect((await admin.http.post(`/quotes/${id}/send`)).body.error.code).toBe(expectedCode);
});

test('refuses to send to a contact without an email address', async () => {
  const { id: opportunityId } = await createOpportunityFixture(admin);
  const { id } = await createQuoteFixture(admin, { opportunityId });

  expect((await admin.http.post(`/quotes/${id}/send`)).body.error.code).toBe(
    'RECIPIENT_EMAIL_MISSING',
  );
});

test.each([
  ['quotes', 'send', () => createQuoteFixture(admin), { terms: 'Changed' }],
  [
    'campaigns',
    'send',
    () => admin.createRecord('campaigns', { name: 'News', subject: 'News', body: 'Hello' }),
    { body: 'Changed' },
  ],
  [
    'landing-pages',
    'publish',
    () => admin.createRecord('landing-pages', { title: 'Offer', slug: 'offer', content: 'Hello' }),
    { content: 'Changed' },
  ],
])('refuses an outdated version on %s', async (entity, action, createDraft, changes) => {
  const draft = await createDraft();
  await admin.updateRecord(entity, draft, changes);

  const response = await admin.http
    .post(`/${entity}/${draft.id}/${action}`)
    .send({ expectedVersion: draft.version });

  expect([response.status, response.body.error.code]).toEqual([409, 'VERSION_OUTDATED']);
});

test('follows its opportunity to another rep', async () => {
  const formerRep = await addMemberClient(admin, 'rep');
  const nextRep = await addMemberClient(admin, 'rep');
  const quote = await createQuoteFixture(formerRep);
  const opportunity = await admin.getData(`/opportunities/${quote.opportunityId}`);

  await admin.updateRecord('opportunities', opportunity, { ownerId: nextRep.member.id });

  expect(await formerRep.getData('/quotes')).toEqual([]);
  expect(await nextRep.getData('/quotes')).toMatchObject([{ id: quote.id }]);
});

test('prints 200 lines once each, under a header on every page', async () => {
  const lineItems = range(200).map((index) => ({ ...RACK_LINE, name: `Part-${index}` }));
  const quote = await createQuoteFixture(admin, { lineItems });

  const { body } = await admin.http.get(`/quotes/${quote.id}/pdf`);

  const { text: pages } = await extractText(new Uint8Array(body));
  const linePages = pages.filter((page) => page.includes('Part-'));
  expect(pages.join().match(/Part-\d+/g)).toEqual(lineItems.map((line) => line.name));
  expect(linePages.filter((page) => !page.includes('Item Quantity Price'))).toEqual([]);
  expect(pages.at(-1)).toContain('Total $53,550.00');
});
