import { beforeAll, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLandingPageFixture } from '../../helpers/marketingFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let rep;

beforeAll(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  await admin.createRecord('capture-sources', { name: 'Contact form', enabled: false });
  await admin.createRecord('custom-fields', { entity: 'leads', name: 'Region', type: 'text' });
  await admin.createRecord('custom-fields', { entity: 'tickets', name: 'Region', type: 'text' });
  await createLandingPageFixture(admin, { slug: 'filtered-spring' });
  await createLandingPageFixture(admin, { slug: 'filtered-autumn' });
});

test.each([
  ['/members', { role: 'rep', active: true }],
  ['/capture-sources', { kind: 'email' }],
  ['/capture-sources', { enabled: false }],
  ['/custom-fields', { entity: 'tickets' }],
  ['/landing-pages', { slug: 'filtered-spring' }],
])('lists only the matching record of %s for %j', async (path, filters) => {
  expect(await admin.getData(path, filters)).toMatchObject([filters]);
});

test('filters notifications by parentId', async () => {
  const lead = await createLeadFixture(admin, { ownerId: rep.member.id });
  await createLeadFixture(admin, { ownerId: rep.member.id });

  const notifications = await rep.getData('/notifications', { parentId: lead.id });

  expect(notifications).toMatchObject([{ parentId: lead.id }]);
});

test('rejects an unknown filter and names it', async () => {
  const response = await admin.http.get('/members').query({ team: 'north' });

  expect(response.body.error).toMatchObject({
    code: 'VALIDATION_FAILED',
    details: [{ field: 'team' }],
  });
});
