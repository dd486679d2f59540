import { createAdminClient } from '../support/apiClient.mjs';
import { getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('a deep link closes the sheet that would cover its screen', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openTab(page, 'Pipeline');
  await pressButton(page, 'More actions');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });

  await page.evaluate(() => window.platform.links.receiveUrl('tercet://integrations'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getText(page, 'Salesforce')).toBeVisible();
});
