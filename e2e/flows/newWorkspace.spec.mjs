import { openMenuPath, submitRegistration, submitWorkspace } from '../support/accounts.mjs';
import { generateEmail } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

const ZERO_METRICS_BY_TAB = {
  Sales: [
    'Open pipeline · 0 deals: €0',
    'New: 0',
    'Contacted: 0',
    'Qualified: 0',
    'Converted: 0',
    'Disqualified: 0',
  ],
  Support: ['Open tickets: 0', 'Overdue: 0', 'Unassigned: 0'],
  Marketing: [/^Emails sent · last \d+ days: 0$/, /^Landing pages 0 published/],
};

const EMPTY_TITLES_BY_TAB = {
  Leads: 'No leads yet',
  Pipeline: 'No deals yet',
  Tickets: 'No tickets yet',
};

const EMPTY_TITLES_BY_MORE_ROW = {
  Contacts: 'No contacts yet',
  Today: 'You’re all caught up',
  Forecast: 'Nothing to forecast yet',
  Campaigns: 'No campaigns yet',
  'Landing pages': 'No landing pages yet',
  'Social posts': 'Connect a page first',
  Notifications: 'You’re all caught up',
  'Pending changes': 'Everything is saved',
};

const EMPTY_TITLES_BY_SETTINGS_ROW = {
  'Scoring rules': 'No scoring rules yet',
  'Routing rules': 'No routing rules yet',
  'Email templates': 'No templates yet',
  Workflows: 'Automate the routine',
  'Custom fields': 'No custom fields yet',
};

test.use({ timezoneId: 'Europe/Berlin' });

test.beforeEach(async ({ page }) => {
  await submitRegistration(page, generateEmail());
  await pressButton(page, 'Create a workspace');
  await submitWorkspace(page, 'Hopper Marine', 'EUR');
});

async function expectEmptyScreens(page, emptyTitlesByRow) {
  for (const [rowLabel, emptyTitle] of Object.entries(emptyTitlesByRow)) {
    await pressButton(page, rowLabel);
    await expect(page.getByRole('heading', { name: emptyTitle })).toBeVisible();
    await pressButton(page, 'Back');
  }
}

test('a new workspace’s Dashboard shows zeros', async ({ page }) => {
  await expect(getButton(page, /forecast: €0$/)).toHaveCount(2);

  for (const [tabName, metrics] of Object.entries(ZERO_METRICS_BY_TAB)) {
    await openTab(page, tabName);
    for (const metric of metrics) {
      await expect(getButton(page, metric)).toBeVisible();
    }
  }
});

test('every list of a new workspace shows its empty state', async ({ page }) => {
  for (const [tabName, emptyTitle] of Object.entries(EMPTY_TITLES_BY_TAB)) {
    await openTab(page, tabName);
    await expect(getText(page, emptyTitle)).toBeVisible();
  }

  await openTab(page, 'More');
  await expectEmptyScreens(page, EMPTY_TITLES_BY_MORE_ROW);

  await pressButton(page, 'Settings');
  await expectEmptyScreens(page, EMPTY_TITLES_BY_SETTINGS_ROW);
});

test('a new workspace takes the phone’s time zone', async ({ page }) => {
  await openMenuPath(page, 'Settings', 'Workspace details');

  await expect(getButton(page, 'Time zone: Berlin, Germany')).toBeVisible();
});
