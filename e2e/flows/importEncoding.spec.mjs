import { createAdminClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('imports a name in the spelling that the user picks', async ({ page }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Import');
  // The byte F1 is "ń" in Windows-1250 and "ñ" in Windows-1252.
  await chooseCsvFile(
    page,
    'warsaw.csv',
    ['Name,Company', 'Ada Kami\xF1ska,Andes Freight'],
    'latin1',
  );

  await pressButton(page, /^Letters look wrong\? Ada Kamiñska/);
  await page.getByRole('radio', { name: 'Central European' }).click();
  await expect(getButton(page, /Ada Kamińska/)).toBeVisible();
  await pressButton(page, 'Import 1 row');

  await expect(getText(page, 'Import finished')).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([{ lastName: 'Kamińska' }]);
});
