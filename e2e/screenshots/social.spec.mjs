import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, openSetting, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { answerConsentPage, grantAccess, returnToApp } from '../support/vendors.mjs';

test('connecting social pages', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openSetting(page, 'Social pages');
  await expect(getText(page, 'No pages yet')).toBeVisible();
  await captureScreen(page, 'social/connections-empty');

  await grantAccess(page, /^Facebook/);
  await expect(getButton(page, 'Connect this page')).toBeVisible();
  await captureScreen(page, 'social/page-choice');
  await pressButton(page, 'Connect this page');
  await expect(getText(page, 'Connected')).toBeVisible();

  await returnToApp(page, await answerConsentPage(page, /^LinkedIn/, 'Deny'));
  await expect(getText(page, 'Access to LinkedIn was not granted.')).toBeVisible();
  await captureScreen(page, 'social/connections');
});

test('social posts', async ({ page }) => {
  await signIn(page, await createDemoClient('marketer'));
  await openTab(page, 'More');
  await pressButton(page, 'Social posts');
  await expect(getText(page, 'Published')).toBeVisible();
  await captureScreen(page, 'social/posts');

  await pressButton(page, /Planning your spring orders/);
  await captureScreen(page, 'social/post-published');
  await pressButton(page, /^3 leads/);
  await expect(getText(page, /^(New|Contacted|Qualified|Converted|Disqualified)$/)).toHaveCount(3);
  await captureScreen(page, 'social/post-leads');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /Free next-day delivery/);
  await captureScreen(page, 'social/post-scheduled');
  await pressButton(page, 'Edit post');
  await captureScreen(page, 'social/post-editor');
});
