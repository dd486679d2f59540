import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient, generateEmail } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { waitForMail } from '../support/mail.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';

const PAGE_VALUES = {
  title: 'Spring trade offer',
  slug: 'spring',
  content: 'We send a **tailored quote** within a day.',
  fields: ['lastName', 'email'],
  consentText: 'Send me news and offers by email. I can unsubscribe at any time.',
  privacyUrl: 'https://acme.example/privacy',
  confirmsConsent: true,
};

async function captureInView(locator, name) {
  await captureScreen(locator.page(), `audiences/${name}`, { target: locator.first() });
}

async function publishPage(admin) {
  const { id } = await admin.createRecord('landing-pages', PAGE_VALUES);
  return admin.sendRequest('POST', `/landing-pages/${id}/publish`);
}

// The demo's audience is far below any real limit.
function lowerSendingLimit(audience) {
  return { ...audience, sendingLimit: { ...audience.sendingLimit, remainingCount: 3 } };
}

test('the audience of a campaign', async ({ page }) => {
  await overrideData(page, /^\/campaign-audience$/, lowerSendingLimit);
  await signIn(page, await createDemoClient('marketer'));
  await openTab(page, 'Campaigns');
  await pressButton(page, 'Create a campaign');
  await page.getByRole('radio', { name: 'Both' }).click();

  await pressButton(page, 'More filters');
  await pressButton(page, 'Customer or not');
  await chooseOption(page, /^Not customers yet/);
  await captureScreen(page, 'audiences/filters');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Remove Not customers yet')).toBeVisible();
  await captureInView(getText(page, /^You can send/), 'editor');
});

test('consent', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await page.goto((await publishPage(admin)).url);
  await page.getByLabel('Last name').fill('Kimura');
  await page.getByLabel(/^Email/).fill(email);
  await page.getByRole('checkbox').check();
  await captureScreen(page, 'audiences/public-form');
  await pressButton(page, 'Send');
  await captureInView(page.getByText('Check your inbox.'), 'public-thanks');

  const { html, text } = await waitForMail(email);
  await page.setContent(html);
  await captureScreen(page, 'audiences/confirmation-email');
  await page.goto(/http\S+/.exec(text)[0]);
  await captureScreen(page, 'audiences/confirmation-page');
  await pressButton(page, 'Confirm');
  await expect(page.getByText('You are on the list')).toBeVisible();

  await signIn(page, admin);
  await openMenuPath(page, 'Landing pages');
  await pressButton(page, /^Spring trade offer/);
  await pressButton(page, 'Edit page');
  await captureInView(getText(page, 'Confirm by email'), 'page-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Leads from this page');
  await getText(page, 'Kimura').first().click();
  await captureInView(getText(page, 'Confirmed their consent by email'), 'lead-timeline');
  await openTab(page, 'Details');
  await pressButton(page, /^Agreed to marketing email/);
  await captureInView(getText(page, 'Confirmed by email'), 'lead-consent');
});

test('what relies on a page and on an option', async ({ page }) => {
  const admin = await createAdminClient();
  const { id, url } = await publishPage(admin);
  await admin.updateRecord('capture-sources', { id }, { enabled: false });
  const region = await admin.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Region',
    type: 'choice',
    options: ['North', 'South'],
  });
  const condition = { field: `customFields.${region.id}`, operator: 'equals', value: 'South' };
  await admin.createRecord('scoring-rules', { ...condition, points: 10 });
  await admin.createRecord('campaigns', {
    name: 'March newsletter',
    body: `[See the offer](${url})`,
    segment: { conditions: [condition] },
  });
  await signIn(page, admin);

  await openMenuPath(page, 'Landing pages');
  await pressButton(page, /^Spring trade offer/);
  await captureInView(getText(page, 'The form takes no answers'), 'form-off');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Unpublish');
  await captureInView(getText(page, 'In use by'), 'unpublish');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openSetting(page, /^Custom fields/);
  await pressButton(page, /^Region/);
  await fillField(page, 'Options', 'North\nSouthern');
  await pressButton(page, 'Save field');
  await captureInView(getText(page, 'In use by'), 'option-rename');
});

test("a web form's consent", async ({ page }) => {
  const admin = await createAdminClient();
  const { consentText } = PAGE_VALUES;
  await admin.createRecord('capture-sources', { name: 'Demo request', consentText });
  await signIn(page, admin);
  await openMenuPath(page, /^Capture sources/, /^Demo request/, /^Consent and privacy/);
  await captureInView(getText(page, 'Confirm by email'), 'web-form');
});
