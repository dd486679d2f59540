import { writeFile } from 'node:fs/promises';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { captureSharedFile, chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

const LONG_COMPANY = 'Hohenberg-Wittgenstein International Freight and Warehousing';
const REPORT_TITLES = [
  'Win rate',
  'Rep performance',
  'Lead sources',
  'Ticket resolution',
  'Campaign performance',
];
const SHARED_IMAGE_URL = new URL('../../screenshots/data/shared-report.png', import.meta.url);

test('reports', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'More');
  await pressButton(page, 'Reports');
  await captureScreen(page, 'data/reports');

  for (const title of REPORT_TITLES) {
    const screenshotName = `data/report-${title.toLowerCase().replace(' ', '-')}`;
    await pressButton(page, new RegExp(`^${title}`));
    await expect(getButton(page, 'Share report')).toBeVisible();
    await captureScreen(page, screenshotName);
    await getText(page, 'Overall').last().scrollIntoViewIfNeeded();
    await captureScreen(page, `${screenshotName}-table`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Win rate/);
  await pressButton(page, 'Share report');
  await captureScreen(page, 'data/report-share');
  const image = await captureSharedFile(page, () => pressSheetButton(page, 'Share as image'));
  await writeFile(SHARED_IMAGE_URL, image.content);
  await pressButton(page, /^Period/);
  await chooseOption(page, 'Custom dates');
  await expect(getButton(page, 'Show report')).toBeVisible();
  await captureScreen(page, 'data/report-dates');
});

test('custom fields', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await pressButton(page, 'Add a lead');
  await getButton(page, 'Sample requested').scrollIntoViewIfNeeded();
  await captureScreen(page, 'data/field-inputs');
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
  await pressButton(page, 'Reports');
  await pressButton(page, /^Win rate/);
  await expect(getButton(page, 'Show all time')).toBeVisible();
  await captureScreen(page, 'data/report-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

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
  await getText(page, 'Run workflows').scrollIntoViewIfNeeded();
  await captureScreen(page, 'data/import-options');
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
