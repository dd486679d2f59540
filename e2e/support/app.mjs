import { expect } from '@playwright/test';
import { TEST_PASSWORD } from './apiClient.mjs';

/** Opens the app and signs in as the client's user. */
export async function signIn(page, client) {
  await page.goto(process.env.E2E_PREVIEW_URL);
  await fillField(page, 'Work email', client.user.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('tablist').last()).toBeVisible();
}

// Covered screens stay in the page, so these functions select only what is exposed to the user.
// A string must match a whole name; use a regular expression for part of one.

export function getText(page, text) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function openSetting(page, name) {
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  await pressButton(page, name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Presses a control in the top sheet, and waits until that sheet has closed. */
async function pressSheetControl(page, role, name) {
  const control = await page.getByRole('dialog').getByRole(role, { name }).last().elementHandle();
  await control.click();
  await control.waitForElementState('hidden');
}

export function chooseOption(page, name) {
  return pressSheetControl(page, 'radio', name);
}

export function pressSheetButton(page, name) {
  return pressSheetControl(page, 'button', name);
}

/** Enters "YYYY-MM-DD" or "HH:mm" in the open date or time picker. */
export async function pickDateTime(page, value) {
  const input = page.getByLabel(/^Picked /);
  await input.fill(value);
  await input.press('Enter');
}
