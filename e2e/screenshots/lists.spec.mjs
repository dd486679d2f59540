import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { createLongContactList, openMoreScreen, startSelection } from '../support/lists.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('filter sheet and a new view', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await expect(getText(page, 'Priya Raman')).toBeVisible();
  await pressButton(page, 'All filters');
  await pressButton(page, 'Has none of these tags');
  await page.getByRole('checkbox', { name: 'enterprise' }).click();
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Locations');
  await chooseOption(page, 'Is in a range');
  await fillField(page, 'At least', '3');
  await captureScreen(page, 'lists/filter-range');
  await pressSheetButton(page, 'Apply');
  await captureScreen(page, 'lists/filter-sheet');

  await pressButton(page, 'Show results');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'lists/filtered');
  await pressButton(page, 'Saved views');
  await captureScreen(page, 'lists/views');
  await pressSheetButton(page, 'Save this view');
  await captureScreen(page, 'lists/new-view');
});

test('selected deals and tickets', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Pipeline');
  await expect(getText(page, /weighted at/).first()).toBeVisible();
  await pressButton(page, 'Filter');
  await startSelection(page, 'deals');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'lists/pipeline-selection');

  await openTab(page, 'Tickets');
  await startSelection(page, 'tickets');
  await pressButton(page, 'Select all');
  await captureScreen(page, 'lists/ticket-selection');
});

test('a bulk change of a long list', async ({ page }) => {
  const admin = await createAdminClient();
  await createLongContactList(admin);
  await signIn(page, admin);
  await openMoreScreen(page, 'Contacts');
  await expect(getText(page, '201 contacts')).toBeVisible();
  await startSelection(page, 'contacts');
  await pressButton(page, 'Select all');
  await expect(getText(page, '201 selected')).toBeVisible();
  await captureScreen(page, 'lists/select-all');

  await pressButton(page, 'Delete selected contacts');
  await pressSheetButton(page, 'Delete');
  await captureScreen(page, 'lists/job-started');
  await expect(getText(page, 'Finished')).toBeVisible();
  await captureScreen(page, 'lists/job-finished');
});
