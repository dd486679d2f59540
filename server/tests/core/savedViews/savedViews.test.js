import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';

const HOT_LEADS_VIEW = {
  name: 'Hot leads',
  filters: { status: ['new'], minScore: 70, sort: 'score' },
};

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
