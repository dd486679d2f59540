import { getButton, getText, pressButton } from './app.mjs';
import { expect } from './fixtures.mjs';

/**
 * Presses a button that opens a vendor's consent page, and answers it.
 * @param {'Allow' | 'Deny'} answer
 * @returns The browser tab, which shows the server's callback page.
 */
export async function answerConsentPage(page, buttonName, answer) {
  const [browserPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, buttonName),
  ]);
  await browserPage.getByRole('link', { name: answer }).click();
  return browserPage;
}

/** Delivers the callback page's link to the app, as the phone's system would. */
export async function returnToApp(page, browserPage) {
  const url = await browserPage.getByRole('link', { name: 'Back to Tercet' }).getAttribute('href');
  await browserPage.close();
  await page.evaluate((appUrl) => window.platform.links.receiveUrl(appUrl), url);
}

export async function grantAccess(page, buttonName) {
  await returnToApp(page, await answerConsentPage(page, buttonName, 'Allow'));
}

/** Starts on the Social pages screen. */
export async function connectSocialPage(page, networkButtonName, pageName) {
  await grantAccess(page, networkButtonName);
  await page.getByRole('radio', { name: pageName }).click();
  await pressButton(page, 'Connect this page');
  await expect(getButton(page, `Disconnect: ${pageName}`)).toBeVisible();
}

/** Starts on the Integrations screen of a workspace that has one integration. */
export async function waitForFirstSync(page) {
  await expect(getText(page, /Synced just now/)).toBeVisible();
  await expect(getText(page, 'Connected')).toBeVisible();
}

async function openMockHomePage(page) {
  const mockPage = await page.context().newPage();
  await mockPage.goto(process.env.E2E_VENDOR_MOCK_URL);
  return mockPage;
}

export async function readApiToken(page, vendorName) {
  const mockPage = await openMockHomePage(page);
  const token = await mockPage.locator('p', { hasText: vendorName }).locator('code').textContent();
  await mockPage.close();
  return token;
}

/** Returns the name of the person who filled in the form. */
export async function submitLeadForm(page, formButtonName) {
  const mockPage = await openMockHomePage(page);
  await mockPage.getByRole('button', { name: formButtonName }).click();
  const statusText = await mockPage.getByRole('status').textContent();
  await mockPage.close();
  return /^Submitted (.+)\.$/.exec(statusText)[1];
}
