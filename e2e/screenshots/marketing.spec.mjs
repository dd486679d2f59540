import { openMenuPath } from '../support/accounts.mjs';
import {
  addMemberClient,
  createAdminClient,
  createDemoClient,
  generateEmail,
} from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';

const LONG_NAME = 'International hospitality and wholesale partner programme 27';

// The relay of a test run takes every message at once, so these states are set in the response.
const OVERRIDES_BY_CAMPAIGN_NAME = {
  'Autumn restock reminder': { state: 'failed', failedCount: 6 },
  'Volume pricing for large sites': { state: 'sending', recipientCount: 60 },
};

function overrideCampaignStates(campaigns) {
  return campaigns.map((campaign) => ({
    ...campaign,
    ...OVERRIDES_BY_CAMPAIGN_NAME[campaign.name],
  }));
}

async function captureWhenVisible(locator, name) {
  await expect(locator.first()).toBeVisible();
  await captureScreen(locator.page(), `marketing/${name}`);
}

async function openSuppressions(page) {
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Suppression list');
}

test('campaigns', async ({ page }) => {
  await signIn(page, await createDemoClient('marketer'));
  await captureWhenVisible(getText(page, 'Open rate (est.)'), 'dashboard');
  await openTab(page, 'Campaigns');
  await captureWhenVisible(getText(page, 'Trial follow-up'), 'campaigns');

  await pressButton(page, /^Winter product update/);
  await captureWhenVisible(getButton(page, /^Opened /), 'results');
  await pressButton(page, /^Opened /);
  await captureWhenVisible(getText(page, /@/), 'recipients');
  await getText(page, /@/).first().click();
  await captureWhenVisible(
    getText(page, 'Probably opened “Winter product update”'),
    'lead-timeline',
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Converted: 0');
  await captureWhenVisible(getText(page, 'Nobody so far'), 'recipients-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^View the email/);
  await captureWhenVisible(page.getByTitle('Email preview'), 'email-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^Spring trade show invitation/);
  await captureWhenVisible(getText(page, /^\d+ recipients?$/), 'scheduled');
  await pressButton(page, 'Back');
  await pressButton(page, /^Trial follow-up/);
  await captureWhenVisible(getText(page, /^\d+ recipients?$/), 'draft');
  await pressButton(page, /^(Edit|Continue editing)$/);
  await captureWhenVisible(getText(page, /^\d+ recipients?$/), 'campaign-form');
  await captureScreen(page, 'marketing/campaign-form-audience', {
    target: getText(page, /^In this phone’s time zone/),
  });
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openSuppressions(page);
  await captureWhenVisible(getText(page, /@/), 'suppressions');
  await pressButton(page, 'Add an address');
  await captureWhenVisible(getButton(page, 'Add to list'), 'suppression-prompt');
});

test('suppression list with long addresses', async ({ page }) => {
  const admin = await createAdminClient();
  for (const email of [
    'purchasing.department@international-hospitality.wholesale.example.com',
    'orders@internationalhospitalityandwholesale.example',
  ]) {
    await admin.createRecord('suppressions', { email });
  }
  await signIn(page, admin);
  await openMenuPath(page, 'Campaigns');

  await openSuppressions(page);
  await captureWhenVisible(getText(page, /@/), 'suppressions-long');
});

test('sending and failed campaigns', async ({ page }) => {
  await overrideData(page, /^\/campaigns$/, overrideCampaignStates);
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Campaigns');

  await pressButton(page, /^Volume pricing/);
  await captureWhenVisible(getText(page, /^Sending carries on/), 'sending');
  await pressButton(page, 'Back');
  await pressButton(page, /^Autumn restock/);
  await captureWhenVisible(getButton(page, 'Retry 6 emails'), 'failed');
});

test('landing pages', async ({ page }) => {
  await signIn(page, await createDemoClient('marketer'));
  await openTab(page, 'Pages');
  await captureWhenVisible(getText(page, 'Spring trade offer'), 'pages');

  await pressButton(page, /^Spring trade offer/);
  await captureWhenVisible(getText(page, 'Public link'), 'page');
  await pressButton(page, 'Preview the page');
  await captureWhenVisible(page.getByTitle('Page preview'), 'page-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit page');
  await captureWhenVisible(getButton(page, 'Save changes'), 'page-form');
});

test('a new workspace, long names and no connection', async ({ page, context }) => {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { lastName: 'Lund', email: generateEmail() });
  await signIn(page, await addMemberClient(admin, 'marketer', 'Theo Marsh'));
  await captureWhenVisible(getText(page, 'Open rate (est.)'), 'dashboard-empty');
  await openTab(page, 'Campaigns');
  await captureWhenVisible(getText(page, 'No campaigns yet'), 'campaigns-empty');
  await openSuppressions(page);
  await captureWhenVisible(getText(page, 'Nobody is on the list'), 'suppressions-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Create a campaign');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Send now');
  await captureWhenVisible(getText(page, 'Add a subject before sending.'), 'campaign-form-errors');
  await fillField(page, 'Subject', LONG_NAME);
  await fillField(page, 'Message', 'Hello');
  await pressButton(page, 'Send now');
  await captureWhenVisible(getButton(page, 'Save and continue'), 'postal-address');
  await fillField(page, 'Postal address', '1 Harbor Way');
  await pressSheetButton(page, 'Save and continue');
  await captureWhenVisible(getButton(page, 'Send campaign'), 'send-confirmation');
  await pressSheetButton(page, 'Cancel');

  await context.setOffline(true);
  await fillField(page, 'Message', 'Hello again');
  await pressButton(page, 'Save draft');
  await captureWhenVisible(getText(page, 'Pending'), 'draft-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Pages');
  await captureWhenVisible(getText(page, 'No landing pages yet'), 'pages-empty');
  await pressButton(page, 'Create a page');
  await fillField(page, 'Title', LONG_NAME);
  await fillField(page, 'Page address', 'My Page');
  await pressButton(page, 'Save draft');
  await captureWhenVisible(getText(page, /^Use 3–60/), 'page-form-error');
  await fillField(page, 'Page address', 'partners');
  await pressButton(page, 'Save draft');
  await captureWhenVisible(getText(page, 'Pending'), 'page-offline');
});
