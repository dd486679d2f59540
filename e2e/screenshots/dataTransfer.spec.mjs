import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function openImport(page) {
  await signIn(page, await createAdminClient());
  await openTab(page, 'More');
  await pressButton(page, 'Import');
}

/** A real import leaves these states too soon, or never reaches them. */
function overrideImportFields(page, fields) {
  return page.route(/\/imports\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    const { data } = await response.json();
    await route.fulfill({ response, json: { data: { ...data, ...fields } } });
  });
}

test('character set question', async ({ page }) => {
  await openImport(page);
  // The byte A3 is "Ł" in Windows-1250.
  await chooseCsvFile(
    page,
    'Warsaw fair.csv',
    ['Name,Company', '\xA3ukasz Nowak,Andes Freight', 'Anna Kowalska,Fjord Cycles'],
    'latin1',
  );
  await pressButton(page, 'Import 2 rows');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'data/import-encoding');

  await page.getByRole('radio', { name: 'Łukasz' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'data/import-encoding-answered');

  await pressButton(page, 'Letters look wrong?');
  await captureScreen(page, 'data/import-encoding-list');
});

test('character set question with six spellings', async ({ page }) => {
  await openImport(page);
  const lines = ['Name', 'Gu\xF0r\xFAn \xDE\xF3rsd\xF3ttir', 'Jos\xE9 Mu\xF1oz'];
  await chooseCsvFile(page, 'Reykjavik fair.csv', lines, 'latin1');

  await expect(page.getByRole('radio', { name: /^Gu/ })).toHaveCount(6);
  await captureScreen(page, 'data/import-encoding-six');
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
