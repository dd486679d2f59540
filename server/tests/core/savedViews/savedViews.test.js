import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { pullChanges } from '../../helpers/syncFixtures.js';

const HOT_LEADS_VIEW = {
  name: 'Hot leads',
  filters: { status: ['new'], minScore: 70, sort: 'score' },
};

const SHARED_VIEW = { ...HOT_LEADS_VIEW, shared: true };

let admin;
let rep;
beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

test('lists a view only for the member who saved it', async () => {
  await rep.createRecord('saved-views', HOT_LEADS_VIEW);

  expect(await rep.getData('/saved-views')).toMatchObject([HOT_LEADS_VIEW]);
  expect(await admin.getData('/saved-views')).toEqual([]);
});

test('rejects an edit of the view of another member', async () => {
  const savedView = await rep.createRecord('saved-views', HOT_LEADS_VIEW);

  const result = await admin.submitUpdate('saved-views', savedView, { name: 'Mine' });

  expect(result.error.status).toBe(404);
});

test('rejects a filter that the lead list does not have', async () => {
  const result = await rep.submitCreate('saved-views', {
    name: 'Blue',
    filters: { color: 'blue' },
  });

  expect(result.error.details).toMatchObject([{ field: 'filters.color' }]);
});

test('deletes a view', async () => {
  const savedView = await rep.createRecord('saved-views', HOT_LEADS_VIEW);

  await rep.submitDelete('saved-views', savedView);

  expect(await rep.getData('/saved-views')).toEqual([]);
});

test('checks the filters against the list of the entity', async () => {
  const result = await admin.submitCreate('saved-views', { ...HOT_LEADS_VIEW, entity: 'tickets' });

  expect(result.error.details).toMatchObject([{ field: 'filters.minScore' }]);
});

test('rejects a view of an entity that the member cannot read', async () => {
  const result = await rep.submitCreate('saved-views', {
    entity: 'tickets',
    name: 'All',
    filters: {},
  });

  expect(result.error.code).toBe('FORBIDDEN');
});

test('lists a shared view only for members who can read its entity', async () => {
  const agent = await addMemberClient(admin, 'agent');

  await admin.createRecord('saved-views', SHARED_VIEW);

  expect(await rep.getData('/saved-views')).toMatchObject([{ ...SHARED_VIEW, entity: 'leads' }]);
  expect(await agent.getData('/saved-views')).toEqual([]);
});

test('refuses a colleague the deletion of a shared view', async () => {
  const savedView = await admin.createRecord('saved-views', SHARED_VIEW);

  const result = await rep.submitDelete('saved-views', savedView);

  expect(result.error.code).toBe('FORBIDDEN');
});

test('lets an admin rename a shared view', async () => {
  const savedView = await rep.createRecord('saved-views', SHARED_VIEW);

  const result = await admin.submitUpdate('saved-views', savedView, { name: 'Call first' });

  expect(result.record.name).toBe('Call first');
});

test('removes a view from the phones of colleagues when it becomes private', async () => {
  const savedView = await admin.createRecord('saved-views', SHARED_VIEW);
  const { syncedAt } = await pullChanges(rep, 'saved-views');

  await admin.updateRecord('saved-views', savedView, { shared: false });

  expect((await pullChanges(rep, 'saved-views', syncedAt)).removedIds).toEqual([savedView.id]);
});

test('points a company filter at the survivor of a merge', async () => {
  const survivor = await admin.createRecord('companies', { name: 'Fjord Tours' });
  const duplicate = await admin.createRecord('companies', { name: 'Fjord AS' });
  const filters = { companyId: duplicate.id };
  await rep.createRecord('saved-views', { entity: 'contacts', name: 'Fjord', filters });

  await submitMerge(admin, 'company-merges', { survivor, duplicate });

  expect(await rep.getData('/saved-views')).toMatchObject([
    { filters: { companyId: survivor.id } },
  ]);
});
