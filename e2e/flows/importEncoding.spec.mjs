import { createAdminClient } from '../support/apiClient.mjs';
import { getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { chooseCsvFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('imports a name in the spelling that the user picks', async ({ page }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Import');
  // The byte A3 is "Ł" in Windows-1250 and "£" in Windows-1252.
  await chooseCsvFile(
    page,
    'warsaw.csv',
    ['Name,Company', '\xA3ukasz Nowak,Andes Freight'],
    'latin1',
  );

  await getText(page, '£ukasz Nowak').click();
  await page.getByRole('radio', { name: 'Central European' }).click();
  await expect(getText(page, 'Łukasz Nowak')).toBeVisible();
  await pressButton(page, 'Import 1 row');

  await expect(getText(page, 'Import finished')).toBeVisible();
  expect(await admin.getData('/leads')).toMatchObject([{ firstName: 'Łukasz' }]);
});
