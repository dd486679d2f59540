import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';
import { answerConsentPage, grantAccess, returnToApp } from '../support/vendors.mjs';

/** The vendor mocks accept every post, so this state is set in the response. */
function markPostsFailed(posts) {
  return posts.map((post) => ({ ...post, status: 'failed', lastErrorCode: 'OUTCOME_UNKNOWN' }));
}

test('connecting social pages and the first post', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openSetting(page, 'Social pages');
  await expect(getText(page, 'No pages yet')).toBeVisible();
  await captureScreen(page, 'social/connections-empty');

  await grantAccess(page, /^Facebook/);
  await expect(getButton(page, 'Connect this page')).toBeVisible();
  await captureScreen(page, 'social/page-choice');
  await pressButton(page, 'Connect this page');
  await expect(getText(page, 'Connected')).toBeVisible();

  const browserPage = await answerConsentPage(page, /^LinkedIn/, 'Deny');
  await expect(getText(browserPage, 'Back to Tercet')).toBeVisible();
  await captureScreen(browserPage, 'public/authorization-denied');
  await returnToApp(page, browserPage);
  await expect(getText(page, 'Access to LinkedIn was not granted.')).toBeVisible();
  await captureScreen(page, 'social/connections');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Social posts');
  await captureScreen(page, 'social/posts-empty');
  await pressButton(page, 'New post');
  await captureScreen(page, 'social/post-editor-empty');
  await fillField(page, 'Text', 'Our new warehouse opens on Monday.');
  await pressButton(page, 'Publish now');
  await expect(getText(page, 'Publish this post?')).toBeVisible();
  await captureScreen(page, 'social/post-confirmation');
  await pressSheetButton(page, 'Publish now');
  await expect(getText(page, 'Published')).toBeVisible();
  await captureScreen(page, 'social/post-without-link');
});

test('a failed post', async ({ page }) => {
  await overrideData(page, /^\/social-posts$/, markPostsFailed);
  await signIn(page, await createDemoClient('marketer'));

  await openMenuPath(page, 'Social posts', /Meet the warehouse crew/);

  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'social/post-failed');
});

test('social posts', async ({ page }) => {
  await signIn(page, await createDemoClient('marketer'));
  await openMenuPath(page, 'Social posts');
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
