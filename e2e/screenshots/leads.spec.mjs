import { createDemoClient } from '../support/apiClient.mjs';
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
import { expect, test } from '../support/fixtures.mjs';

test('lead list and form', async ({ page }) => {
  await page.goto(process.env.E2E_PREVIEW_URL);
  await expect(getText(page, 'Work email')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await expect(getText(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'leads/list');

  await pressButton(page, 'Status');
  await captureScreen(page, 'leads/status-filter');
  await chooseOption(page, 'New');

  await pressButton(page, 'Add a lead');
  await fillField(page, 'Email', 'priya@');
  await fillField(page, 'Tags', 'enterprise,trial');
  await pressButton(page, 'Save lead');
  await captureScreen(page, 'leads/form-errors');

  await pressButton(page, 'Close');
  await pressSheetButton(page, 'Keep editing');
  await fillField(page, 'Email', '');
  await fillField(page, 'Company', 'Meridian Foods');
  await page.context().setOffline(true);
  await pressButton(page, 'Save lead');
  await expect(getText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'leads/list-offline');
  await page.context().setOffline(false);
  await expect(getText(page, 'Pending')).toBeHidden();
});
