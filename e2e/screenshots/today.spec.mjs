import { createDemoClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { choosePhoto } from '../support/files.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test.beforeEach(async ({ page }) => {
  await signIn(page, await createDemoClient('rep'));
  await openTab(page, 'Today');
  await expect(getText(page, 'Send the revised quote')).toBeVisible();
});

test('today and its queue', async ({ page }) => {
  await captureScreen(page, 'today/today');
  await pressButton(page, 'Show the month');
  await captureScreen(page, 'today/month');

  await pressButton(page, 'Work through my day');
  await captureScreen(page, 'today/queue');
  await page.context().setOffline(true);
  await pressButton(page, 'Mark done');
  await expect(getButton(page, 'Add task')).toBeVisible();
  await captureScreen(page, 'today/next-step');
  await pressSheetButton(page, 'Not now');

  await pressButton(page, 'Call');
  await page.getByRole('radio', { name: 'Connected' }).click();
  await fillField(page, 'Call notes', 'Signs if we hold last year’s price. @');
  await captureScreen(page, 'today/call-outcome');
});

test('meetings and files', async ({ page }) => {
  await openTab(page, 'More');
  await pressButton(page, 'Calendar feed');
  await pressButton(page, 'Create link');
  await expect(getText(page, 'Your calendar feed is on')).toBeVisible();
  await captureScreen(page, 'today/calendar-feed');
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await getText(page, 'Send the revised quote').click();
  await pressButton(page, /^Open /);
  await pressButton(page, 'More');
  await pressSheetButton(page, 'Meeting');
  await fillField(page, 'Title', 'Contract review');
  await captureScreen(page, 'today/meeting-form');
  await page.context().setOffline(true);
  await pressButton(page, 'Save meeting');
  await captureScreen(page, 'today/meeting-offline');

  await pressButton(page, 'Back');
  await openTab(page, 'Files');
  await choosePhoto(page, 'Floor plan.png');
  await expect(getButton(page, 'Open Floor plan.png')).toBeVisible();
  await captureScreen(page, 'today/files');
  await pressButton(page, 'Open Floor plan.png');
  await captureScreen(page, 'today/photo');
});
