import { createAdminClient, generateEmail } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pickDateTime,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { connectSocialPage, submitLeadForm } from '../support/vendors.mjs';

// The demo workspace is connected to the mocks' other page, and must not receive these leads.
const PAGE_NAME = 'Harborlight Outlet';

const NETWORK_CASES = [
  { network: 'Facebook', formButtonName: /^(Facebook|Meta).*Outlet/ },
  { network: 'LinkedIn', formButtonName: /^LinkedIn.*Outlet/ },
];

async function signInWithSocialPage(page, admin, network) {
  await signIn(page, admin);
  await openSetting(page, 'Social pages');
  await connectSocialPage(page, new RegExp(`^${network}`), PAGE_NAME);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function startPost(page) {
  await pressButton(page, 'Social posts');
  await pressButton(page, 'New post');
  await fillField(page, 'Text', 'Our spring catalog is here.');
}

for (const { network, formButtonName } of NETWORK_CASES) {
  test(`captures a lead from a ${network} page connected in the app`, async ({ page }) => {
    await signInWithSocialPage(page, await createAdminClient(), network);

    const leadName = await submitLeadForm(page, formButtonName);

    await openTab(page, 'Leads');
    await expect(getButton(page, new RegExp(leadName))).toContainText('Social');
  });
}

test('publishes a post and lists the lead that came through its link', async ({ page }) => {
  const admin = await createAdminClient();
  const { id } = await admin.createRecord('landing-pages', { title: 'Catalog', slug: 'catalog' });
  const landingPage = await admin.sendRequest('POST', `/landing-pages/${id}/publish`);
  await signInWithSocialPage(page, admin, 'Facebook');

  await startPost(page);
  await pressButton(page, /^Landing page/);
  await chooseOption(page, 'Catalog');
  await pressButton(page, 'Publish now');
  await pressSheetButton(page, 'Publish now');
  await expect(getText(page, 'Published')).toBeVisible();

  const [post] = await admin.getData('/social-posts');
  const visitorPage = await page.context().newPage();
  await visitorPage.goto(`${landingPage.url}?ref=${post.id}`);
  await visitorPage.getByLabel('First name').fill('Rosa');
  await visitorPage.getByLabel('Last name').fill('Marín');
  await visitorPage.getByLabel('Email').fill(generateEmail());
  await visitorPage.getByRole('button').click();

  await page.bringToFront();
  await pressButton(page, /^1 lead/);
  await expect(getText(page, 'Rosa Marín')).toBeVisible();
});

test('schedules one post after refusing a time in the past', async ({ page }) => {
  const admin = await createAdminClient();
  await signInWithSocialPage(page, admin, 'LinkedIn');
  await startPost(page);

  await pressButton(page, 'Schedule for');
  await pickDateTime(page, new Date().toLocaleDateString('en-CA'));
  await pressButton(page, /^Schedule for, time/);
  await pickDateTime(page, '00:00');
  await pressButton(page, 'Schedule');
  await expect(getText(page, 'Choose a time in the future.')).toBeVisible();
  await pressButton(page, /^Schedule for:/);
  await pickDateTime(page, `${new Date().getFullYear() + 1}-06-01`);
  await pressButton(page, 'Schedule');

  await expect(getText(page, 'Scheduled')).toBeVisible();
  expect(await admin.getData('/social-posts')).toMatchObject([{ status: 'scheduled' }]);
});
