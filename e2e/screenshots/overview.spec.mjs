import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { captureScreen, WIDE_VARIANTS } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('the screens of the README', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await expect(getText(page, 'Send the revised quote')).toBeVisible();
  await expect(getText(page, 'Leads by status')).toBeVisible();
  await expect(getText(page, / target$/)).toBeVisible();
  await expect(getButton(page, /^Notifications/)).toContainText(/\d/);
  await captureScreen(page, 'overview/dashboard');

  await openTab(page, 'Leads');
  await getText(page, 'Priya Raman').click();
  await expect(getText(page, 'Why this score')).toBeVisible();
  await captureScreen(page, 'overview/lead');
  await pressButton(page, 'Back');

  await openTab(page, 'Pipeline');
  await openTab(page, /^Proposal \d/);
  await captureScreen(page, 'overview/pipeline');

  await openTab(page, 'Tickets');
  await openTab(page, /^Open/);
  await getText(page, 'Pallet arrived damaged').click();
  await expect(getText(page, /^Thank you. We need them/)).toBeVisible();
  await captureScreen(page, 'overview/ticket');
});

// The preview draws a phone's frame when it loads in a wide window, so these load it in a narrow one.
test('sign-in in a wide window', async ({ page }) => {
  await page.goto(process.env.E2E_PREVIEW_URL);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'wide/sign-in', { variants: WIDE_VARIANTS });
});

test('records in a wide window', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Pipeline');
  await expect(getText(page, /weighted at/).first()).toBeVisible();
  await captureScreen(page, 'wide/pipeline', { variants: WIDE_VARIANTS });

  await openTab(page, 'Leads');
  await expect(getText(page, 'Priya Raman')).toBeVisible();
  await captureScreen(page, 'wide/leads', { variants: WIDE_VARIANTS });
  await pressButton(page, 'Add a lead');
  await captureScreen(page, 'wide/form', { variants: WIDE_VARIANTS });
  await pressButton(page, 'Close');

  await openTab(page, 'Tickets');
  await openTab(page, /^Open/);
  await getText(page, 'Pallet arrived damaged').click();
  await expect(getText(page, /^Thank you. We need them/)).toBeVisible();
  await captureScreen(page, 'wide/ticket', { variants: WIDE_VARIANTS });
});

test('a workspace in a wide window', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await expect(getText(page, 'Set up your workspace')).toBeVisible();
  await captureScreen(page, 'wide/dashboard', { variants: WIDE_VARIANTS });

  await openMenuPath(page, 'Settings', 'Email forwarding');
  await pressButton(page, 'Copy address');
  await captureScreen(page, 'wide/toast', { variants: WIDE_VARIANTS });

  await pressButton(page, /^Gmail/);
  await captureScreen(page, 'wide/sheet', { variants: WIDE_VARIANTS });
});
