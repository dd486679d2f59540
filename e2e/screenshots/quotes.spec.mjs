import { writeFile } from 'node:fs/promises';
import { openMenuPath } from '../support/accounts.mjs';
import { createDemoClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { captureSharedFile } from '../support/files.mjs';
import {
  createQuoteWorkspace,
  fillRackLine,
  openNewQuote,
  sendOpenQuote,
} from '../support/quotes.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

async function capturePdf(page, buttonName, name) {
  const { content } = await captureSharedFile(page, () => pressButton(page, buttonName));
  await writeFile(new URL(`../../screenshots/${name}.pdf`, import.meta.url), content);
}

test('review, targets and products', async ({ page }) => {
  await signIn(page, await createDemoClient('manager'));
  await expect(getText(page, / target$/)).toBeVisible();
  await captureScreen(page, 'review/dashboard');
  await openTab(page, 'Pipeline');
  await openTab(page, /^Proposal/);
  await captureScreen(page, 'review/cards');

  await openMenuPath(page, 'Pipeline review');
  await expect(getText(page, 'What changed')).toBeVisible();
  await captureScreen(page, 'review/review');
  await capturePdf(page, 'Share as PDF', 'review/review');
  await pressButton(page, /^Today: /);
  await expect(getButton(page, /^Warehouse fit-out/).first()).toBeVisible();
  await captureScreen(page, 'review/deals');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Targets');
  await captureScreen(page, 'review/targets');
  await pressButton(page, 'Back');
  await pressButton(page, 'Products');
  await captureScreen(page, 'quotes/products');
  await pressButton(page, 'Add a product');
  await fillField(page, 'SKU', 'RK-400');
  await fillField(page, 'Tax', '120');
  await pressButton(page, 'Save product');
  await captureScreen(page, 'quotes/product-form-errors');
});

test('a quote from draft to acceptance', async ({ page, context }) => {
  const { admin, email } = await createQuoteWorkspace();
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, { brandColor: '#0F766E' });
  await signIn(page, admin);
  await openNewQuote(page);
  await fillRackLine(page);
  await captureScreen(page, 'quotes/item-form');
  await pressButton(page, 'Save item');
  await pressButton(page, /^Terms and expiry/);
  await fillField(page, 'Terms', 'Half on order, half on delivery.');
  await captureScreen(page, 'quotes/terms-form');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Share PDF')).toBeEnabled();
  await captureScreen(page, 'quotes/draft');
  await pressButton(page, 'Preview');
  await expect(page.locator('iframe')).toBeVisible();
  await captureScreen(page, 'quotes/preview');
  await pressButton(page, 'Back');
  const { url } = await sendOpenQuote(page, email);
  await capturePdf(page, 'Share PDF', 'quotes/quote');

  const customerPage = await context.newPage();
  await customerPage.goto(url);
  await captureScreen(customerPage, 'quotes/page');
  await fillField(customerPage, /^Type your full name/, 'Samuel Adeyemi');
  await pressButton(customerPage, 'Accept quote');
  await page.bringToFront();
  await expect(getButton(page, 'Mark won')).toBeVisible();
  await captureScreen(page, 'quotes/accepted');

  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await captureScreen(page, 'quotes/deal-history', {
    target: getText(page, '$42,000.00 → $24,840.00'),
  });
});

test('brand and pipeline settings', async ({ page }) => {
  const { admin } = await createQuoteWorkspace();
  const { id: pipelineId } = await admin.createRecord('pipelines', { name: 'Renewals' });
  await admin.createRecord('stages', { pipelineId, name: 'Due', probability: 60 });
  await signIn(page, admin);
  await openSetting(page, /^Brand/);
  await page.getByRole('radio', { name: 'Amber' }).click();
  await expect(page.getByRole('radio', { name: 'Amber' })).toBeChecked();
  await captureScreen(page, 'quotes/brand');
  await pressButton(page, 'Back');

  await pressButton(page, /^Pipeline stages/);
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Delete pipeline');
  await expect(getText(page, '1 open deal')).toBeVisible();
  await captureScreen(page, 'sales/pipeline-deletion');
});
