import { createAdminClient } from '../support/apiClient.mjs';
import { getText, pressButton, pressSheetButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { createLongContactList, openMoreScreen, startSelection } from '../support/lists.mjs';

test('deleting all of a long list spares a deselected contact and reports a skipped one', async ({
  page,
}) => {
  const admin = await createAdminClient();
  await createLongContactList(admin);
  await signIn(page, admin);
  await openMoreScreen(page, 'Contacts');
  await expect(getText(page, '201 contacts')).toBeVisible();

  await startSelection(page, 'contacts');
  await pressButton(page, 'Select all');
  await page.getByRole('checkbox', { name: 'Visitor 100', checked: true }).click();
  await pressButton(page, 'Delete selected contacts');
  await pressSheetButton(page, 'Delete');

  await expect(getText(page, /^199 of 200 done/)).toBeVisible();
  await expect(getText(page, '1 contact skipped')).toBeVisible();
  expect(await admin.getData('/contacts', { sort: 'name' })).toMatchObject([
    { name: 'Anna Berg' },
    { name: 'Visitor 100' },
  ]);
});
