import { writeFile } from 'node:fs/promises';
import { openMenuPath } from '../support/accounts.mjs';
import { createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { captureSharedFile } from '../support/files.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const REPORT_TITLES = [
  'Win rate',
  'Stage conversion',
  'Rep performance',
  'Lead sources',
  'Ticket resolution',
  'Campaign performance',
];
const SHARED_IMAGE_URL = new URL('../../screenshots/reports/shared-image.png', import.meta.url);

test('reports', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Reports');
  await captureScreen(page, 'reports/list');

  for (const title of REPORT_TITLES) {
    const screenshotName = `reports/${title.toLowerCase().replace(' ', '-')}`;
    await pressButton(page, new RegExp(`^${title}`));
    await expect(getButton(page, 'Share report')).toBeVisible();
    await captureScreen(page, screenshotName);
    await captureScreen(page, `${screenshotName}-table`, {
      target: getText(page, 'Overall').last(),
    });
    await pressButton(page, 'Back');
  }
});

test('report sheets', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Reports', /^Rep performance/);
  await getButton(page, /^Ines Carvalho/)
    .first()
    .click();
  await expect(getButton(page, /closed deals$/)).toBeVisible();
  await captureScreen(page, 'reports/rep-records');
  await pressSheetButton(page, /leads$/);
  await captureScreen(page, 'reports/rep-leads');
  await pressButton(page, 'Back');

  await pressButton(page, 'Share report');
  await captureScreen(page, 'reports/share');
  const image = await captureSharedFile(page, () => pressSheetButton(page, 'Share as image'));
  await writeFile(SHARED_IMAGE_URL, image.content);
  await pressButton(page, /^Period/);
  await captureScreen(page, 'reports/periods');
  await chooseOption(page, 'Custom dates');
  await expect(getButton(page, 'Show report')).toBeVisible();
  await captureScreen(page, 'reports/dates');
});
