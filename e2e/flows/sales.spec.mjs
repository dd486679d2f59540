import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pickDateTime,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

// Test workspaces are in UTC.
const TODAY = new Date().toISOString().slice(0, 10);
const THIS_MONTH = new Date().toLocaleString('en-US', { month: 'long', timeZone: 'UTC' });

async function createOpportunity(client, { stageName = 'Proposal', ...values }) {
  const stages = await client.getData('/stages');
  const contact = await client.createRecord('contacts', { name: 'Priya Raman' });

  return client.createRecord('opportunities', {
    title: 'Warehouse fit-out',
    amount: '1000',
    closeDate: TODAY,
    contactId: contact.id,
    stageId: stages.find(({ name }) => name === stageName).id,
    ...values,
  });
}

async function openPipeline(page, client) {
  await signIn(page, client);
  await openTab(page, 'Pipeline');
}

test('forecasts 600 for open deals of 1000 at 50% and 400 at 25%', async ({ page }) => {
  const admin = await createAdminClient();
  await createOpportunity(admin, { amount: '1000', stageName: 'Proposal' });
  await createOpportunity(admin, { amount: '400', stageName: 'Demo' });
  await openPipeline(page, admin);

  await pressButton(page, 'Forecast');
  await pressButton(page, `${THIS_MONTH}: $600`);

  await expect(getText(page, '2 deals')).toBeVisible();
  await expect(getText(page, '$600 forecast')).toBeVisible();
});

test('shows 15.02 for three deals of 10.01 at 50% on every screen', async ({ page }) => {
  const admin = await createAdminClient();
  for (const title of ['First', 'Second', 'Third']) {
    await createOpportunity(admin, { title, amount: '10.01' });
  }

  await signIn(page, admin);
  await expect(getText(page, '$15.02')).toBeVisible();

  await openTab(page, 'Pipeline');
  await openTab(page, 'Proposal 3');
  await expect(getText(page, '$15.02 weighted at 50%')).toBeVisible();

  await pressButton(page, 'Forecast');
  await expect(getButton(page, `${THIS_MONTH}: $15.02`)).toBeVisible();
});

test('changes the forecast when a stage’s probability changes', async ({ page }) => {
  const admin = await createAdminClient();
  await createOpportunity(admin, { amount: '1000' });
  await openPipeline(page, admin);
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit stages');

  await pressButton(page, /^Proposal/);
  await fillField(page, 'Probability', '80');
  await pressButton(page, 'Save stage');
  await pressButton(page, 'Back');
  await pressButton(page, 'Forecast');

  await expect(getButton(page, `${THIS_MONTH}: $800`)).toBeVisible();
});

test('moves a deal and its totals offline, and syncs the move later', async ({ page, context }) => {
  const admin = await createAdminClient();
  const { id } = await createOpportunity(admin, { stageName: 'Discovery' });
  await openPipeline(page, admin);
  await expect(getText(page, '$100 weighted at 10%')).toBeVisible();
  await context.setOffline(true);

  await pressButton(page, 'Move stage: Warehouse fit-out');
  await chooseOption(page, 'Demo');
  await openTab(page, 'Demo 1');
  await expect(getText(page, 'Warehouse fit-out')).toBeVisible();
  await expect(getText(page, '$250 weighted at 25%')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => admin.getData(`/opportunities/${id}`)).toMatchObject({ probability: 25 });
});

test('limits a rep’s pipeline, forecast and search to their own deals', async ({ page }) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await createOpportunity(admin, { title: 'Shelving for Ada', amount: '9000' });
  await createOpportunity(rep, { title: 'Shelving for Jonas', amount: '1000' });

  await openPipeline(page, rep);
  await expect(getText(page, '$1,000 open · 1 deal')).toBeVisible();

  await pressButton(page, 'Forecast');
  await expect(getButton(page, `${THIS_MONTH}: $500`)).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('shelving');
  await expect(getText(page, /^Shelving for/)).toHaveText(['Shelving for Jonas']);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('scrolls to the content of a deal’s tab', async ({ page }) => {
    const admin = await createAdminClient();
    await createOpportunity(admin, { stageName: 'Discovery' });
    await openPipeline(page, admin);
    await getText(page, 'Warehouse fit-out').click();

    await openTab(page, 'Details');

    await expect(getText(page, 'Owner')).toBeInViewport();
  });

  test('scrolls the forecast chart to the selected month', async ({ page }) => {
    const monthIndex = 8;
    const admin = await createAdminClient();
    await createOpportunity(admin, {});
    await openPipeline(page, admin);
    await pressButton(page, 'Forecast');
    await pressButton(page, 'Period: Next 6 months');
    await chooseOption(page, 'Next 12 months');

    for (let pressCount = 0; pressCount < monthIndex; pressCount += 1) {
      await pressButton(page, 'Next month');
    }

    await expect(getButton(page, /: \$\d+$/).nth(monthIndex)).toBeInViewport();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId, locale: 'en-GB' });

    test('shows a close date of 1 May as 1 May and counts it in May', async ({ page }) => {
      const admin = await createAdminClient();
      await createOpportunity(admin, { stageName: 'Discovery' });
      await openPipeline(page, admin);
      await getText(page, 'Warehouse fit-out').click();

      await pressButton(page, 'Edit deal');
      await pressButton(page, /^Close date: /);
      await pickDateTime(page, `${TODAY.slice(0, 4)}-05-01`);
      await pressButton(page, 'Save deal');
      await expect(getButton(page, 'Edit deal')).toBeVisible();
      await expect(getText(page, '1 May')).toBeVisible();

      await pressButton(page, 'Back');
      await pressButton(page, 'Forecast');
      await pressButton(page, 'Period: Next 6 months');
      await chooseOption(page, 'This year');
      await expect(getButton(page, 'May: US$100')).toBeVisible();
    });
  });
}

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('saves "1.400,50" as 1400.50 and keeps it through another edit', async ({ page }) => {
    const admin = await createAdminClient({ currency: 'EUR' });
    await openPipeline(page, admin);
    await pressButton(page, 'Add a deal');
    await fillField(page, 'Deal name', 'Regale');
    await fillField(page, 'Amount', '1.400,50');
    await pressButton(page, 'Contact');
    await pressButton(page, 'New contact');
    await fillField(page, 'Name', 'Jörg Weiß');
    await pressSheetButton(page, 'Save contact');
    await pressButton(page, 'Save deal');
    await expect(getText(page, '1.400,50 €')).toBeVisible();

    await pressButton(page, 'Edit deal');
    await fillField(page, 'Deal name', 'Lagerregale');
    await pressButton(page, 'Save deal');

    await expect
      .poll(() => admin.getData('/opportunities'))
      .toMatchObject([{ title: 'Lagerregale', amount: '1400.50' }]);
  });
});
