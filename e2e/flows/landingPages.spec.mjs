import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function openPagesAsMarketer(page, admin) {
  await signIn(page, await addMemberClient(admin, 'marketer', 'Theo Marsh'));
  await openTab(page, 'Pages');
}

async function openNewPage(page, admin) {
  await openPagesAsMarketer(page, admin);
  await pressButton(page, 'Create a page');
  await fillField(page, 'Title', 'Spring trade offer');
}

test('submitting a published page creates a lead and counts the submission', async ({
  page,
  browser,
}) => {
  const admin = await createAdminClient();
  const customField = await admin.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Industry',
    type: 'choice',
    options: ['Hotels', 'Retail'],
  });
  await openNewPage(page, admin);
  await page.getByRole('checkbox', { name: 'Industry' }).click();
  await fillField(page, 'Thank-you text', 'Your quote is on its way.');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Copy');
  await expect(getText(page, 'Copied')).toBeVisible();
  const pageUrl = await page.evaluate(() => navigator.clipboard.readText());

  const visitorPage = await browser.newPage({ javaScriptEnabled: false });
  await visitorPage.goto(pageUrl);
  await visitorPage.getByLabel('Last name').fill('Kimura');
  await visitorPage.getByLabel('Email').fill('aiko@example.com');
  await visitorPage.getByLabel('Industry').selectOption('Retail');
  await pressButton(visitorPage, 'Send');
  await expect(visitorPage.getByText('Your quote is on its way.')).toBeVisible();
  await visitorPage.close();

  await expect(page.getByLabel('Submissions: 1').last()).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([
    { lastName: 'Kimura', source: 'landing_page', customFields: { [customField.id]: 'Retail' } },
  ]);
  await pressButton(page, 'Leads from this page');
  await expect(getText(page, 'Kimura')).toBeVisible();
});

test('the slug "My Page" shows an error and saves nothing', async ({ page }) => {
  const admin = await createAdminClient();
  await openNewPage(page, admin);

  await fillField(page, 'Page address', 'My Page');
  await pressButton(page, 'Save draft');

  await expect(getText(page, 'Use 3–60 lowercase letters, digits or hyphens.')).toBeVisible();
  expect(await admin.getData('/landing-pages')).toEqual([]);
});

test('a slug that the server refuses can be corrected in the editor', async ({ page }) => {
  const admin = await createAdminClient();
  const webForm = await admin.createRecord('capture-sources', {
    kind: 'web_form',
    name: 'Contact us',
  });
  await openNewPage(page, admin);
  await fillField(page, 'Page address', webForm.slug);
  await pressButton(page, 'Publish');
  await expect(getText(page, 'Another page or web form already uses this address.')).toBeVisible();

  await fillField(page, 'Page address', 'spring-offer');
  await pressButton(page, 'Publish');

  await expect(getText(page, 'Public link')).toBeVisible();
  expect(await admin.getData('/landing-pages')).toMatchObject([
    { slug: 'spring-offer', published: true },
  ]);
});

test('an unpublished page is not found', async ({ page }) => {
  const admin = await createAdminClient();
  const { id } = await admin.createRecord('landing-pages', { title: 'Open day', slug: 'open-day' });
  const { url } = await admin.sendRequest('POST', `/landing-pages/${id}/publish`);
  await openPagesAsMarketer(page, admin);
  await pressButton(page, /^Open day/);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Unpublish');
  await pressSheetButton(page, 'Unpublish page');

  await expect(getText(page, 'Draft')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
