import { beforeAll, expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { listFilterParameters } from '../../../src/services/core/records/storedFilters.js';
import { buildConditionQuery } from '../../fixtures/listCases/conditions.js';
import { NUMBER_FIELD_ID } from '../../fixtures/listCases/customFields.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const VIP_QUERY = buildConditionQuery(['tags', 'equals', 'vip']);

const EXPORTED_LIST_PATHS = Object.keys(openApiDocument.paths).filter(
  (path) => `/exports${path}` in openApiDocument.paths,
);

let admin;
let rep;
beforeAll(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  await createOpportunityFixture(admin, { title: 'Fleet', amount: '1000.00', tags: ['vip'] });
  await createOpportunityFixture(rep, { title: 'Depot', amount: '200.50', tags: ['VIP'] });
  await createOpportunityFixture(rep, { title: 'Terrace', amount: '30.00' });
  await createTicketFixture(admin, { tags: ['vip'] });
  await createTicketFixture(admin);
});

test.each([
  { conditions: '[{' },
  { conditions: '{}' },
  { conditions: '[{"field":"score","operator":"present"}]' },
  buildConditionQuery(['tags', 'equals']),
  buildConditionQuery(['tags', 'at_least', 3]),
  buildConditionQuery(['tags', 'any_of', []]),
  buildConditionQuery([NUMBER_FIELD_ID, 'at_least', 'many']),
])('refuses %j', async (query) => {
  const { body } = await admin.http.get('/leads').query(query);

  expect(body.error.code).toBe('VALIDATION_FAILED');
});

test('totals the pipeline over the matching opportunities', async () => {
  const { open, stages } = await admin.getData('/pipeline', VIP_QUERY);

  expect(open).toEqual({ count: 2, amount: '1200.50', weightedAmount: '120.05' });
  expect(stages[0]).toMatchObject(open);
});

test('totals only the own matching opportunities of a rep', async () => {
  const { open } = await rep.getData('/pipeline', VIP_QUERY);

  expect(open).toMatchObject({ count: 1, amount: '200.50' });
});

test('combines conditions with the close months of the pipeline', async () => {
  const { open } = await admin.getData('/pipeline', { ...VIP_QUERY, to: '2020-01' });

  expect(open.count).toBe(0);
});

test('counts the matching tickets', async () => {
  const { statusCounts } = await admin.getData('/tickets/counts', VIP_QUERY);

  expect(statusCounts).toEqual({ new: 1, open: 0, pending: 0, resolved: 0 });
});

test('exports the matching records in the order of the list', async () => {
  const query = { ...VIP_QUERY, sort: 'amount' };

  const { text } = await admin.http.get('/exports/opportunities').query(query);

  expect(text.match(/Fleet|Depot|Terrace/g)).toEqual(['Fleet', 'Depot']);
});

test.each(EXPORTED_LIST_PATHS)('the export of %s takes every filter of the list', (path) => {
  const listNames = (parameters) => parameters.map(({ name }) => name).sort();

  expect(listNames(listFilterParameters(`/exports${path}`))).toEqual(
    listNames(listFilterParameters(path)),
  );
});
