import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let visitor;

beforeEach(async () => {
  admin = await createAdminClient();
  visitor = createHttpClient();
});

function openPage(page) {
  return visitor.get(new URL(page.url).pathname);
}

function postForm(page, workspace = admin.workspace) {
  return visitor
    .post(`/public/forms/${page.slug}`)
    .query({ workspace: workspace.slug })
    .type('form');
}

describe('the public page', () => {
  test('creates a lead with source landing_page', async () => {
    const page = await publishPageFixture(admin);

    await postForm(page).send({ lastName: 'Raman', email: 'priya@example.com' });

    expect(await admin.getData('/leads')).toMatchObject([
      { lastName: 'Raman', source: 'landing_page', sourceRef: page.id },
    ]);
  });

  test('counts views and submissions', async () => {
    const page = await publishPageFixture(admin);

    await Promise.all([openPage(page), openPage(page)]);
    await postForm(page).send({ lastName: 'Raman', email: 'priya@example.com' });

    expect(await admin.getData(`/landing-pages/${page.id}`)).toMatchObject({
      views: 2,
      submissions: 1,
      conversionRate: 0.5,
    });
  });

  test('takes a double tap as one submission', async () => {
    const page = await publishPageFixture(admin);
    const fields = { lastName: 'Raman', phone: '555 0101' };

    const responses = await Promise.all([postForm(page).send(fields), postForm(page).send(fields)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await admin.getData('/leads')).toHaveLength(1);
    expect(await admin.getData(`/landing-pages/${page.id}`)).toHaveProperty('submissions', 1);
  });

  test("lists a known lead who answered among the page's leads", async () => {
    const page = await publishPageFixture(admin);
    const { id, email } = await createLeadFixture(admin, { email: 'priya@example.com' });

    await postForm(page).send({ email });

    expect(await admin.getData('/leads', { sourceRef: page.id })).toMatchObject([
      { id, source: 'manual' },
    ]);
  });

  test("labels a known lead's answers on its timeline", async () => {
    const page = await publishPageFixture(admin);
    const { email } = await createLeadFixture(admin, { email: 'priya@example.com' });

    await postForm(page).send({ firstName: 'Priya', email, message: 'Call me' });

    const [{ body }] = await admin.getData('/activities');
    expect(body).toBe('First name: Priya\nEmail: priya@example.com\nMessage: Call me');
  });

  test('still opens from a link with its former slug', async () => {
    const page = await publishPageFixture(admin);
    const { slug } = await admin.updateRecord('landing-pages', page, { slug: randomUUID() });

    expect((await openPage(page)).text).toContain(`/public/forms/${slug}`);
  });

  test('keeps markup in the title and content as text', async () => {
    const page = await publishPageFixture(admin, {
      title: '<i>Offer</i>',
      content: '<script>alert(1)</script> [x](javascript:alert(1))',
    });

    const { text: html } = await openPage(page);

    expect(html).toContain('&lt;script&gt;alert(1)');
    expect(html).not.toMatch(/<script|<i>|href="javascript/);
  });

  test('keeps what the visitor typed after a validation error', async () => {
    const page = await publishPageFixture(admin);

    const response = await postForm(page)
      .accept('html')
      .send({ company: 'A "B" Co', email: 'priya@home' });

    expect(response.status).toBe(400);
    expect(response.text).toContain('value="A &quot;B&quot; Co"');
    expect(response.text).toMatch(/value="priya@home"[^>]+aria-invalid="true"/);
  });

  test("redirects a browser to the page's thank-you text", async () => {
    const page = await publishPageFixture(admin, { thankYouText: 'Your quote is on its way.' });

    const response = await postForm(page)
      .accept('html')
      .redirects(1)
      .send({ email: 'priya@example.com' });

    expect(response.text).toContain('Your quote is on its way.');
  });

  test('drops a post that fills the honeypot field', async () => {
    await postForm(await publishPageFixture(admin)).send({
      email: 'bot@example.com',
      _gotcha: 'x',
    });

    expect(await admin.getData('/leads')).toEqual([]);
  });

  test('answers 404 for an unpublished page and its form', async () => {
    const page = await publishPageFixture(admin);

    await readData(admin.http.post(`/landing-pages/${page.id}/unpublish`));

    expect((await openPage(page)).status).toBe(404);
    expect((await postForm(page).send({ lastName: 'Raman' })).status).toBe(404);
  });

  test.each(['unknown', 'a%00b'])('answers 404 for the slug %s', async (slug) => {
    expect(await visitor.get(`/p/${admin.workspace.slug}/${slug}`)).toHaveProperty('status', 404);
  });

  test('closes the form while its capture source is off', async () => {
    const page = await publishPageFixture(admin);

    await admin.updateRecord('capture-sources', { id: page.id, enabled: true }, { enabled: false });

    expect(await admin.getData(`/landing-pages/${page.id}`)).toHaveProperty('isFormEnabled', false);
    expect((await openPage(page)).text).not.toContain('<form');
    expect((await postForm(page).send({ lastName: 'Raman' })).status).toBe(404);
  });

  test("carries a ref parameter into the form's address", async () => {
    const ref = randomUUID();

    const response = await openPage(await publishPageFixture(admin)).query({ ref });

    expect(response.text).toContain(`&ref=${ref}"`);
  });

  test('ignores a ref parameter that is no id', async () => {
    const response = await openPage(await publishPageFixture(admin)).query({ ref: '"newsletter' });

    expect(response.status).toBe(200);
    expect(response.text).not.toContain('newsletter');
  });
});

describe('custom fields', () => {
  let customField;
  let page;

  beforeEach(async () => {
    customField = await admin.createRecord('custom-fields', {
      entity: 'leads',
      name: 'Rooms',
      type: 'number',
    });
    page = await publishPageFixture(admin, { fields: ['email', `customFields.${customField.id}`] });
  });

  test('stores an answer on the lead', async () => {
    await postForm(page).send({
      email: 'priya@example.com',
      [`customFields.${customField.id}`]: '40',
    });

    expect(await admin.getData('/leads')).toMatchObject([
      { customFields: { [customField.id]: 40 } },
    ]);
  });

  test('removes a deleted field from the form', async () => {
    await admin.submitDelete('custom-fields', customField);

    expect(await admin.getData(`/landing-pages/${page.id}`)).toMatchObject({ fields: ['email'] });
  });
});

describe('the workspace parameter', () => {
  test('gives each of two workspaces with the same slug only its own leads', async () => {
    const otherAdmin = await createAdminClient();
    const page = await publishPageFixture(admin);
    await publishPageFixture(otherAdmin, { slug: page.slug });

    await postForm(page).send({ lastName: 'Raman' });
    await postForm(page, otherAdmin.workspace).send({ lastName: 'Kimura' });

    expect(await admin.getData('/leads')).toMatchObject([{ lastName: 'Raman' }]);
    expect(await otherAdmin.getData('/leads')).toMatchObject([{ lastName: 'Kimura' }]);
  });

  test('is optional while one workspace has used the slug', async () => {
    const { slug } = await publishPageFixture(admin);

    const response = await visitor.post(`/public/forms/${slug}`).send({ lastName: 'Raman' });

    expect(response.status).toBe(200);
  });

  test('stays required after the first workspace deletes its page', async () => {
    const page = await publishPageFixture(admin);
    await admin.submitDelete('landing-pages', page);
    await publishPageFixture(await createAdminClient(), { slug: page.slug });

    const response = await visitor.post(`/public/forms/${page.slug}`).send({ lastName: 'Raman' });

    expect(response.body.error.code).toBe('WORKSPACE_REQUIRED');
  });
});
