import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { swipeRowLeft } from '../support/gestures.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('sales tab and lead list', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await expect(getText(page, 'Leads by status')).toBeVisible();
  await captureScreen(page, 'leads/sales-tab');

  await openTab(page, 'Leads');
  await expect(getText(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'leads/list');
  await swipeRowLeft(page, 'Priya Doyle');
  await captureScreen(page, 'leads/list-swipe');

  await pressButton(page, 'Saved views');
  await captureScreen(page, 'leads/saved-views');
  await chooseOption(page, 'Unassigned queue');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Select leads');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'leads/list-selection');
  await pressButton(page, 'Stop selecting');

  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'leads/list-no-matches');
});

test('lead detail and conversion', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await page.getByRole('searchbox').fill('Priya Raman');
  await getText(page, 'Priya Raman').click();
  await captureScreen(page, 'leads/detail');

  await openTab(page, 'Details');
  await captureScreen(page, 'leads/detail-fields', { target: getText(page, 'Added') });

  await pressButton(page, 'Convert');
  await captureScreen(page, 'leads/convert');
});

test('first lead of a workspace', async ({ page, context }) => {
  await signIn(page, await createAdminClient());
  await expect(getText(page, 'Leads by status')).toBeVisible();
  await captureScreen(page, 'leads/sales-tab-empty');
  await openTab(page, 'Leads');
  await expect(getText(page, 'No leads yet')).toBeVisible();
  await captureScreen(page, 'leads/list-empty');

  await context.setOffline(true);
  await pressButton(page, 'Add a lead');
  await fillField(page, 'First name', 'Maximiliana Alexandrina');
  await fillField(page, 'Last name', 'Featherstonehaugh-Cholmondeley Smith');
  await fillField(page, 'Email', 'maximiliana@example.com');
  await pressButton(page, 'Save lead');
  await pressButton(page, 'Convert');
  await captureScreen(page, 'leads/qualify-first');
  await pressSheetButton(page, 'Cancel');

  await pressButton(page, 'Disqualify');
  await pressButton(page, 'No budget');
  await captureScreen(page, 'leads/disqualify');
  await pressSheetButton(page, 'Disqualify lead');
  await captureScreen(page, 'leads/detail-disqualified');
  await pressButton(page, 'Back');
  await captureScreen(page, 'leads/list-offline');

  await pressButton(page, 'Add a lead');
  await fillField(page, 'Email', 'maximiliana@example.com');
  await pressButton(page, 'Save lead');
  await expect(getButton(page, 'Open lead')).toBeVisible();
  await captureScreen(page, 'leads/form-errors');
});

test('rules and capture sources', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'More');
  await pressButton(page, 'Capture sources');
  await expect(getText(page, 'Web forms')).toBeVisible();
  await captureScreen(page, 'leads/capture-sources');
  await getButton(page, /Last lead|No leads so far/)
    .first()
    .click();
  await captureScreen(page, 'leads/capture-web-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Scoring rules');
  await captureScreen(page, 'leads/scoring-rules');
  await getButton(page, /points$/)
    .first()
    .click();
  await captureScreen(page, 'leads/scoring-rule-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Routing rules');
  await captureScreen(page, 'leads/routing-rules');
  await getButton(page, /Assign in turn/)
    .first()
    .click();
  await captureScreen(page, 'leads/routing-rule-form');
});
