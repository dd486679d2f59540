import { expect } from '@playwright/test';
import { TEST_PASSWORD, waitForMailedCode } from './apiClient.mjs';
import { fillField, getButton, openTab, pressButton } from './app.mjs';

export async function submitRegistration(page, email, displayName = 'Grace Hopper') {
  await page.goto(process.env.E2E_PREVIEW_URL);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Work email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(getButton(page, 'Confirm email')).toBeVisible();
}

export async function submitVerificationCode(page, email) {
  await fillField(page, '6-digit code', await waitForMailedCode(email));
  await pressButton(page, 'Confirm email');
  await expect(getButton(page, 'Confirm email')).toBeHidden();
}

/** Fills the open "Create a workspace" form and waits for the new workspace's Dashboard. */
export async function submitWorkspace(page, name, currency) {
  await fillField(page, 'Workspace name', name);
  await page.getByRole('combobox', { name: 'Currency' }).selectOption(currency);
  await pressButton(page, 'Create workspace');
  await expect(getButton(page, `Workspace: ${name}`)).toBeVisible();
}

/** Opens More and presses each of `labels` in turn, such as "Settings" and "Plan". */
export async function openMenuPath(page, ...labels) {
  await openTab(page, 'More');
  for (const label of labels) {
    await pressButton(page, label);
  }
}

/** Lists the app's storage keys that contain `id`. */
export async function listStorageKeys(page, id) {
  const storedKeys = await page.evaluate(() => window.platform.storage.getAllKeys());
  return storedKeys.filter((key) => key.includes(id));
}
