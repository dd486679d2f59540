import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createLandingPageFixture } from '../../helpers/marketingFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

test.each(['My Page', 'ab', 'a'.repeat(61), 'café'])(
  'refuses the slug %s and saves no page',
  async (slug) => {
    const result = await admin.submitCreate('landing-pages', { title: 'Offer', slug });

    expect(result.error).toMatchObject({
      code: 'VALIDATION_FAILED',
      details: [{ field: 'slug' }],
    });
    expect(await admin.getData('/landing-pages')).toEqual([]);
  },
);

test('refuses the slug of another page in the workspace', async () => {
  const { slug } = await createLandingPageFixture(admin);

  const result = await admin.submitUpdate('landing-pages', await createLandingPageFixture(admin), {
    slug,
  });

  expect(result.error.code).toBe('SLUG_TAKEN');
});

test('refuses to publish a form that cannot identify a lead', async () => {
  const { id } = await createLandingPageFixture(admin, { fields: ['message'] });

  const response = await admin.http.post(`/landing-pages/${id}/publish`);

  expect(response.body.error.code).toBe('FORM_FIELD_REQUIRED');
});

test('forbids a manager to publish', async () => {
  const manager = await addMemberClient(admin, 'manager');
  const { id } = await createLandingPageFixture(admin);

  expect((await manager.http.post(`/landing-pages/${id}/publish`)).status).toBe(403);
});

test("gives the capture source the page's title and slug", async () => {
  const changes = { title: 'Summer offer', slug: randomUUID() };

  await admin.updateRecord('landing-pages', await createLandingPageFixture(admin), changes);

  expect(await admin.getData('/capture-sources')).toContainEqual(
    expect.objectContaining({ kind: 'landing_page', name: changes.title, slug: changes.slug }),
  );
});

test.each(['landing-pages', 'capture-sources'])(
  'removes a deleted page from %s',
  async (entityName) => {
    const page = await createLandingPageFixture(admin);

    await admin.submitDelete('landing-pages', page);

    expect((await admin.http.get(`/${entityName}/${page.id}`)).status).toBe(404);
  },
);

test('previews unsaved content with a form that cannot be submitted', async () => {
  const { html } = await readData(
    admin.http
      .post('/landing-page-previews')
      .send({ title: 'Offer', content: '**Save**', fields: ['phone'] }),
  );

  expect(html).toContain('<strong>Save</strong>');
  expect(html).toContain('<button type="submit" disabled>');
});
