import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('suggested duplicates', async ({ page }) => {
  await signIn(page, await createDemoClient('manager'));
  await openTab(page, 'More');
  await pressButton(page, 'Duplicates');
  await expect(getButton(page, 'Compare').first()).toBeVisible();
  await captureScreen(page, 'people/duplicates');
  await openTab(page, 'Contacts');
  await captureScreen(page, 'people/duplicates-contacts');
});

test('a contact with several addresses', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('contacts', {
    name: 'Dora Marsh',
    company: 'Tidewater Marine',
    jobTitle: 'Head of purchasing',
    email: 'dora.marsh@tidewater.example',
    phone: '+44 20 7946 0123',
    address: '14 Harbour Road\nFalmouth TR11 3XA',
    tags: ['newsletter'],
  });
  await admin.createRecord('contacts', {
    name: 'D. Marsh',
    email: 'dora@home.example',
    phone: '07700 900123',
    otherPhones: ['020 7946 0123'],
  });
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Contacts');
  await getText(page, 'Dora Marsh').click();
  await expect(getText(page, 'Possible duplicate: D. Marsh')).toBeVisible();
  await captureScreen(page, 'people/suggestion');

  await pressButton(page, 'Compare');
  await captureScreen(page, 'people/merge');
  await pressButton(page, 'Merge');
  await pressSheetButton(page, 'Merge contacts');
  await expect(getText(page, 'Merged with D. Marsh')).toBeVisible();
  await openTab(page, 'Details');
  await captureScreen(page, 'people/details');

  await pressButton(page, 'Edit contact');
  await captureScreen(page, 'people/form', { target: getButton(page, 'Add another phone') });
  await pressButton(page, 'Options for Email 2');
  await captureScreen(page, 'people/address-options');
});
