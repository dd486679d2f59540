import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';

async function openImport(page) {
  await signIn(page, await createAdminClient());
  await openTab(page, 'More');
  await pressButton(page, 'Import');
}

/** A real import leaves these states too soon, or never reaches them. */
function overrideImportFields(page, fields) {
  return overrideData(page, /^\/imports\/[\w-]+$/, (data) => ({ ...data, ...fields }));
}

test('character set choice', async ({ page }) => {
  await openImport(page);
  // The byte F1 is "ń" in Windows-1250.
  await chooseCsvFile(
    page,
    'Warsaw fair.csv',
    ['Name,Company', 'Ada Kami\xF1ska,Andes Freight', 'Tom Berg,Fjord Cycles'],
    'latin1',
  );
  await expect(getButton(page, /Ada Kamiñska/)).toBeVisible();
  await captureScreen(page, 'data/import-encoding');

  await getText(page, 'Letters look wrong?').click();
  await captureScreen(page, 'data/import-encoding-list');
});

test('value mapping and a new field', async ({ page }) => {
  await openImport(page);
  await page.getByRole('radio', { name: /^Deals/ }).click();
  await captureScreen(page, 'data/import-types');
  await chooseCsvFile(page, 'Salesforce opportunities.csv', [
    'Opportunity Name,Stage,Amount,Close Date,Account Name,Seats',
    'Cold room,Proposal/Price Quote,"JPY 5,000,000",2030-04-15,Fjord Cycles,12',
    'Racking,Negotiation/Review,"9,000.00",2030-06-30,Northwind,40',
    'Service plan,Handshake,500,2030-06-30,Andes Freight,3',
  ]);
  await expect(getButton(page, 'Handshake: No match')).toBeVisible();
  await captureScreen(page, 'data/import-values');

  await pressButton(page, 'Seats: Skip');
  await page.getByRole('radio', { name: /^New field/ }).click();
  await captureScreen(page, 'data/import-new-field', {
    target: getText(page, 'If you already have the record'),
  });

  await pressButton(page, 'Import 3 rows');
  await expect(getText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'data/import-currency');

  await pressButton(page, 'View deals');
  await expect(getText(page, '2 deals')).toBeVisible();
  await captureScreen(page, 'data/imported-deals');
});

test('running and failed import', async ({ page }) => {
  const counts = {
    rowCount: 48_200,
    processedCount: 19_500,
    createdCount: 19_212,
    duplicateCount: 288,
  };
  await openImport(page);
  await chooseCsvFile(page, 'HubSpot contacts.csv', ['Name', 'Priya Raman']);
  await expect(getButton(page, 'Import 1 row')).toBeVisible();

  await overrideImportFields(page, { ...counts, state: 'running' });
  await pressButton(page, 'Import 1 row');
  await expect(getText(page, 'Importing…')).toBeVisible();
  await captureScreen(page, 'data/import-running');

  await overrideImportFields(page, { ...counts, state: 'failed' });
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'data/import-failed');
});

test('export', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'data/export-menu');
});
