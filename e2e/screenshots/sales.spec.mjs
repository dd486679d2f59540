import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { swipeRowLeft } from '../support/gestures.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Wittgenstein zu Sonnenau';
const LONG_EMAIL = 'maximiliane.hohenberg@internationalfreight.example';

test('pipeline, deal and forecast', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Pipeline');
  await openTab(page, /^Proposal \d/);
  await captureScreen(page, 'sales/pipeline');

  await getButton(page, /^Move stage: /)
    .first()
    .click();
  await captureScreen(page, 'sales/move-stage');
  await chooseOption(page, 'Proposal');

  await getText(page, 'Annual supply contract').first().click();
  await captureScreen(page, 'sales/deal');
  await openTab(page, 'History');
  await captureScreen(page, 'sales/deal-history', { target: getText(page, 'Discovery') });
  await openTab(page, 'Details');
  await captureScreen(page, 'sales/deal-details', { target: getText(page, 'Created') });
  await pressButton(page, 'Edit deal');
  await captureScreen(page, 'sales/deal-form');
  await pressButton(page, /^Contact: /);
  await captureScreen(page, 'sales/contact-picker');
  await page.getByRole('radio', { checked: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forecast');
  await expect(getButton(page, 'Next month')).toBeVisible();
  await captureScreen(page, 'sales/forecast');
  await captureScreen(page, 'sales/forecast-period', { target: getText(page, 'Win rate') });
  await getButton(page, 'See deals').first().click();
  await captureScreen(page, 'sales/forecast-deals');
});

test('closed deals and a year’s forecast', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Pipeline');
  await pressButton(page, 'Filter');
  await openTab(page, /^Lost \d/);
  await captureScreen(page, 'sales/pipeline-lost');

  await pressButton(page, 'Forecast');
  await pressButton(page, /^Period: /);
  await chooseOption(page, 'Next 12 months');
  for (let monthIndex = 0; monthIndex < 8; monthIndex += 1) {
    await pressButton(page, 'Next month');
  }
  await captureScreen(page, 'sales/forecast-year');
});

test('a contact known only by a long email address', async ({ page, context }) => {
  const admin = await createAdminClient();
  await admin.createRecord('contacts', { name: LONG_EMAIL, email: LONG_EMAIL });
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Contacts');
  await getText(page, LONG_EMAIL).first().click();
  await openTab(page, 'Details');
  await captureScreen(page, 'sales/contact-details');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'sales/contact-tasks');

  await context.setOffline(true);
  await pressButton(page, 'Email');
  await captureScreen(page, 'sales/email-offline');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'sales/contact-menu');
  await pressSheetButton(page, 'Merge with a duplicate');
  await captureScreen(page, 'sales/merge-empty');
});

test('tasks, contacts and search', async ({ page }) => {
  await signIn(page, await createDemoClient('rep'));
  await pressButton(page, 'Search');
  await captureScreen(page, 'sales/search-start');
  await page.getByRole('searchbox').fill('an');
  await expect(getText(page, 'Contacts')).toBeVisible();
  await captureScreen(page, 'sales/search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'sales/search-no-matches');
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await pressButton(page, 'All tasks');
  await expect(getText(page, 'Upcoming')).toBeVisible();
  await captureScreen(page, 'sales/tasks');
  await pressButton(page, 'Add a task');
  await captureScreen(page, 'sales/task-new');
  await pressButton(page, 'Close');
  await getText(page, 'Send the revised quote').click();
  await captureScreen(page, 'sales/task-form');

  await pressButton(page, /Deal$/);
  await pressButton(page, /\d{4}$/);
  await captureScreen(page, 'sales/contact');
  await pressButton(page, 'Note');
  await page.getByRole('radio', { name: 'Call' }).click();
  await captureScreen(page, 'sales/call-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Call');
  await captureScreen(page, 'sales/call-prompt');

  await page.reload();
  await openTab(page, 'More');
  await pressButton(page, 'Contacts');
  await captureScreen(page, 'sales/contacts');
  await pressButton(page, 'Add a contact');
  await captureScreen(page, 'sales/contact-form');

  await page.reload();
  await openTab(page, 'Today');
  await pressButton(page, 'All tasks');
  await swipeRowLeft(page, 'Send the revised quote');
  await captureScreen(page, 'sales/tasks-swipe');
  await pressButton(page, 'Add a task');
  await pressButton(page, 'Related to');
  await captureScreen(page, 'sales/record-picker');
});

test('empty sales screens and stages', async ({ page }) => {
  await signIn(page, await createAdminClient());
  await openTab(page, 'More');
  for (const [name, emptyTitle] of [
    ['Contacts', 'No contacts yet'],
    ['Today', 'You’re all caught up'],
    ['Forecast', 'Nothing to forecast yet'],
  ]) {
    await pressButton(page, name);
    await expect(getText(page, emptyTitle)).toBeVisible();
    await captureScreen(page, `sales/empty-${name.toLowerCase()}`);
    await pressButton(page, 'Back');
  }

  await openTab(page, 'Pipeline');
  await captureScreen(page, 'sales/empty-pipeline');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit stages');
  await captureScreen(page, 'sales/stages');
  await pressButton(page, /^Demo/);
  await fillField(page, 'Probability', '120');
  await pressButton(page, 'Save stage');
  await captureScreen(page, 'sales/stage-form-error');
  await pressButton(page, 'Delete stage');
  await captureScreen(page, 'sales/stage-deletion');
});

test('a deal with long names, lost offline', async ({ page, context }) => {
  const admin = await createAdminClient();
  const contact = await admin.createRecord('contacts', { name: LONG_NAME });
  await admin.createRecord('opportunities', {
    title: 'Complete refurbishment of the northern distribution centre',
    amount: '12345678.90',
    closeDate: '2026-11-20',
    contactId: contact.id,
    tags: ['enterprise', 'renewal'],
  });
  await signIn(page, admin);
  await openTab(page, 'Pipeline');
  await expect(getText(page, /weighted at/)).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, /^Move stage: /);
  await chooseOption(page, 'Demo');
  await openTab(page, 'Demo 1');
  await captureScreen(page, 'sales/pipeline-offline');

  await pressButton(page, /^Complete refurbishment/);
  await pressButton(page, 'Mark lost');
  await pressButton(page, 'No budget');
  await captureScreen(page, 'sales/lost-reason');
  await pressSheetButton(page, 'Mark lost');
  await captureScreen(page, 'sales/deal-lost');
  await pressButton(page, 'Email');
  await expect(getText(page, 'Deal lost')).not.toBeInViewport();
  await captureScreen(page, 'sales/email-no-address');
});
