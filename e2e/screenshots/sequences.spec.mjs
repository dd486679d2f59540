import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, pressButton, pressSheetButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { openMoreScreen } from '../support/lists.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('a sequence and its people', async ({ page }) => {
  await signIn(page, await createDemoClient('manager'));
  await openMoreScreen(page, 'Sequences');
  await expect(getText(page, 'After a demo request')).toBeVisible();
  await captureScreen(page, 'sequences/list');
  await pressButton(page, /^After a demo request/);
  await expect(getButton(page, /^In progress: \d/)).toBeVisible();
  await captureScreen(page, 'sequences/detail');
  await pressButton(page, 'Add people');
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await captureScreen(page, 'sequences/add-people');
  await pressButton(page, 'Back');
  await pressButton(page, /^In progress/);
  await captureScreen(page, 'sequences/people');
  await getButton(page, /Next step/)
    .first()
    .click();
  await captureScreen(page, 'sequences/lead', { target: getButton(page, /^After a demo request/) });
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Add to sequence');
  await page.getByRole('radio', { name: /^After a demo request/ }).click();
  await expect(getText(page, 'They are in this sequence already.')).toBeVisible();
  await captureScreen(page, 'sequences/choice');
});

test('no sequences, and the editor', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openMoreScreen(page, 'Sequences');
  await expect(getButton(page, 'Build your own')).toBeVisible();
  await captureScreen(page, 'sequences/empty');
  await pressButton(page, /^After a demo request/);
  await captureScreen(page, 'sequences/editor');
  await pressButton(page, /^Thanks for your request/);
  await captureScreen(page, 'sequences/editor-email');
  await captureScreen(page, 'sequences/editor-hours', { target: getButton(page, 'Add hours') });
  await pressButton(page, 'Save sequence');
  await page.getByRole('switch', { name: 'Turned on' }).click();
  await expect(getButton(page, 'In progress: 0')).toBeVisible();
  await captureScreen(page, 'sequences/paused');
});
