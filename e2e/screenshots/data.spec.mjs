import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_COMPANY = 'Hohenberg-Wittgenstein International Freight and Warehousing';

test('custom fields', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await pressButton(page, 'Add a lead');
  await captureScreen(page, 'data/field-inputs', { target: getButton(page, 'Sample requested') });
  await pressButton(page, 'Close');

  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Custom fields');
  await captureScreen(page, 'data/field-list');
  await pressButton(page, /^Region/);
  await captureScreen(page, 'data/field-form');
});

test('empty states, import and merge', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('custom-fields', { entity: 'leads', name: 'Renewal', type: 'date' });
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Import');
  await chooseCsvFile(page, 'empty.csv', ['Name,Email']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'data/import-error');
  await chooseCsvFile(page, 'Messe München.csv', [
    'First Name,Last Name,Company Name,E-mail Address,Renewal,Booth visited',
    'Priya,Raman,Andes Freight,priya@andes.example,03/04/2030,Hall 2',
    `Priya,Raman,${LONG_COMPANY},p.raman@hohenberg.example,,Hall 4`,
    'Mei,Chen,Juniper Dental,mei@juniper.example,05/06/2030,Hall 2',
    'Mei,Chen,Juniper Dental,mei@juniper.example,,Hall 1',
    'Jon,Berg,Fjord Cycles,jon at fjord,,Hall 1',
  ]);
  await page.getByRole('radio', { name: 'Apr 3, 2030' }).click();
  await captureScreen(page, 'data/import-mapping');
  await captureScreen(page, 'data/import-options', { target: getText(page, 'Run workflows') });
  await pressButton(page, 'Import 5 rows');
  await expect(getText(page, /^Row 6/)).toBeVisible();
  await captureScreen(page, 'data/import-results');

  await openTab(page, 'Created 3');
  await getText(page, 'Row 2').click();
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Merge with a duplicate');
  await expect(getText(page, 'Same name')).toBeVisible();
  await captureScreen(page, 'data/merge-picker');
  await getText(page, 'Same name').click();
  await captureScreen(page, 'data/merge-values');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Undo import');
  await pressSheetButton(page, 'Undo import');
  await expect(getText(page, 'Import undone')).toBeVisible();
  await captureScreen(page, 'data/import-undone');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Undone')).toBeVisible();
  await captureScreen(page, 'data/import');
});
