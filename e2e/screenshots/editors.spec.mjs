import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { fillField, getButton, getText, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { failDataRequests } from '../support/screenStates.mjs';

const LONG_NAME = 'International hospitality and wholesale partner programme 27';
const LONG_TEXT =
  'Every hotel, inn and restaurant on the coast now gets next-day delivery. '.repeat(6);

async function captureOffline(page, name, options) {
  await page.context().setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await captureScreen(page, name, options);
}

async function captureErrors(page, submitLabel, name) {
  await pressButton(page, submitLabel);
  await captureScreen(page, name, { target: page.getByRole('alert').first() });
}

test('campaign editor and its audience', async ({ page }) => {
  await page.route('**/campaign-audience', () => {});
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Campaigns', 'Create a campaign');
  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'Subject', LONG_NAME);
  await fillField(page, 'Message', LONG_TEXT);
  await captureScreen(page, 'editors/campaign-long-text');

  const target = getText(page, /^In this phone’s time zone/);
  await captureScreen(page, 'editors/audience-loading', { target });
  await page.unrouteAll();
  await page.getByRole('radio', { name: 'Both' }).click();
  await expect(getText(page, /^Nobody matches/)).toBeVisible();
  await captureScreen(page, 'editors/audience-empty', { target });
  await failDataRequests(page);
  await page.getByRole('radio', { name: 'Contacts' }).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'editors/audience-error', { target });
  await page.unrouteAll();
  await captureOffline(page, 'editors/campaign-offline', { target });
});

test('landing page editor', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Landing pages', 'Create a page');
  await captureScreen(page, 'editors/page-empty');
  await captureErrors(page, 'Publish', 'editors/page-errors');

  await fillField(page, 'Title', LONG_NAME);
  await captureOffline(page, 'editors/page-offline');
});

test('social post editor', async ({ page }) => {
  await signIn(page, await createDemoClient('marketer'));
  await openMenuPath(page, 'Social posts');
  await expect(getText(page, 'Published')).toBeVisible();
  await pressButton(page, 'New post');
  await captureErrors(page, 'Publish now', 'editors/post-errors');

  await fillField(page, 'Text', LONG_TEXT);
  await captureOffline(page, 'editors/post-offline');
});

test('brand editor', async ({ page }) => {
  await signIn(page, await createAdminClient({ name: LONG_NAME }));
  await openMenuPath(page, 'Settings', /^Brand/);
  await captureScreen(page, 'editors/brand-long-name');

  await failDataRequests(page);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'editors/brand-failed');

  await pressButton(page, /^Your own color/);
  await fillField(page, 'Color code', 'teal');
  await pressButton(page, 'Save');
  await expect(getText(page, /^Enter a code such as/)).toBeVisible();
  await captureScreen(page, 'editors/brand-errors');
});

test('sequence editor', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openMenuPath(page, 'Sequences', 'Build your own');
  await captureScreen(page, 'editors/sequence-empty');
  await captureErrors(page, 'Save sequence', 'editors/sequence-errors');
  await pressButton(page, 'Close');

  await pressButton(page, /^Get back in touch/);
  await fillField(page, 'Name', LONG_NAME);
  await captureOffline(page, 'editors/sequence-offline');
  await pressButton(page, 'Save sequence');
  await expect(page.getByRole('switch', { name: 'Turned on' })).toBeVisible();
  await captureScreen(page, 'editors/sequence-pending');
});
