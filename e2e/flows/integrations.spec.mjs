import { createAdminClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  openSetting,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { grantAccess, readApiToken, waitForFirstSync } from '../support/vendors.mjs';

const VENDOR_CASES = [
  {
    vendor: 'Salesforce',
    opportunityTitle: 'Regional depot racking',
    connectVendor: connectWithOAuth,
  },
  {
    vendor: 'HubSpot',
    opportunityTitle: 'Guest amenities restock',
    connectVendor: connectWithOAuth,
  },
  {
    vendor: 'Pipedrive',
    opportunityTitle: 'Marina dock supplies',
    connectVendor: connectWithApiToken,
  },
];

async function connectWithOAuth(page, vendor) {
  await pressButton(page, `Connect ${vendor}`);
  await grantAccess(page, `Continue to ${vendor}`);
  await waitForFirstSync(page);
}

async function connectWithApiToken(page, vendor) {
  await pressButton(page, `Connect ${vendor}`);
  await page.getByRole('radio', { name: 'API token' }).click();
  await fillField(page, 'API token', await readApiToken(page, vendor));
  await pressButton(page, 'Connect');
  await waitForFirstSync(page);
}

async function openIntegrations(page) {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, 'Integrations');
  return admin;
}

async function findOpportunity(admin, title) {
  return (await admin.getData('/opportunities')).find((opportunity) => opportunity.title === title);
}

/** The label of the forecast's bar for the month in which `opportunity` closes. */
async function buildExpectedBarLabel(admin, opportunity) {
  const getMonthName = ({ closeDate }) =>
    new Date(closeDate).toLocaleString('en-US', { month: 'long', timeZone: 'UTC' });
  const getProbability = ({ status, probability }) =>
    ({ won: 100, lost: 0 })[status] ?? probability;

  const total = (await admin.getData('/opportunities'))
    .filter((other) => getMonthName(other) === getMonthName(opportunity))
    .reduce((sum, other) => sum + (other.amount * getProbability(other)) / 100, 0);
  // A whole amount has decimals when another amount on the screen has them.
  const amountPattern = total
    .toLocaleString('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 })
    .replace('.00', '(\\.00)?');
  return new RegExp(`^${getMonthName(opportunity)}: \\$${amountPattern}$`);
}

for (const { vendor, opportunityTitle, connectVendor } of VENDOR_CASES) {
  test(`shows a ${vendor} deal in the pipeline and the forecast`, async ({ page }) => {
    const admin = await openIntegrations(page);

    await connectVendor(page, vendor);

    await expect(getText(page, /^6 leads · \d+ contacts · 5 deals · 1 skipped$/)).toBeVisible();
    const opportunity = await findOpportunity(admin, opportunityTitle);
    const stage = await admin.getData(`/stages/${opportunity.stageId}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openTab(page, 'Pipeline');
    await openTab(page, new RegExp(`^${stage.name}`));
    await expect(getButton(page, new RegExp(`^${opportunityTitle}`))).toContainText(vendor);
    await pressButton(page, 'Forecast');
    await expect(getButton(page, await buildExpectedBarLabel(admin, opportunity))).toBeVisible();
  });
}

test('moves imported deals when their stage is mapped to another one', async ({ page }) => {
  const admin = await openIntegrations(page);
  await connectWithOAuth(page, 'Pipedrive');
  const [{ stageMappings }] = await admin.getData('/integrations');
  const stage = (await admin.getData('/stages')).find(({ name }) => name === 'Negotiation');

  await pressButton(page, 'Manage: Pipedrive');
  await pressButton(page, /^Stage mapping/);
  await pressButton(page, new RegExp(`^${stageMappings[0].name}:`));
  await chooseOption(page, 'Negotiation');

  await expect
    .poll(() => findOpportunity(admin, 'Marina dock supplies'))
    .toMatchObject({ stageId: stage.id });
});

test('keeps the imported deals through a disconnect and a reconnect', async ({ page }) => {
  const admin = await openIntegrations(page);
  await connectWithApiToken(page, 'HubSpot');

  await pressButton(page, 'Manage: HubSpot');
  await pressButton(page, 'Disconnect');
  await pressSheetButton(page, 'Disconnect');
  await pressButton(page, 'Reconnect: HubSpot');
  await grantAccess(page, 'Continue to HubSpot');

  await expect(getText(page, 'Connected')).toBeVisible();
  expect(await admin.getData('/opportunities')).toHaveLength(5);
});
