import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { swipeRowLeft } from '../support/gestures.mjs';

const COMPANY_RULE = { field: 'company', operator: 'present', points: 20 };
const LEAD_VALUES = { firstName: 'Priya', lastName: 'Raman', company: 'Northfield Labs' };

async function openLead(page, client, name) {
  await signIn(page, client);
  await openTab(page, 'Leads');
  await getText(page, name).click();
}

async function addLead(page, company) {
  await pressButton(page, 'Add a lead');
  await fillField(page, 'Company', company);
  await pressButton(page, 'Save lead');
  await expect(getText(page, 'Company is present')).toBeVisible();
  await pressButton(page, 'Back');
}

async function convertLead(page, amount) {
  await fillField(page, 'Amount', amount);
  await pressButton(page, 'Create deal');
  await expect(getButton(page, 'Mark won')).toBeVisible();
}

test('two leads with a company each score 20 and go to different reps', async ({ page }) => {
  const admin = await createAdminClient();
  await addMemberClient(admin, 'rep', 'Jonas Weber');
  await addMemberClient(admin, 'rep', 'Lena Fischer');
  await signIn(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Scoring rules');
  await pressButton(page, 'Add a rule');
  await fillField(page, 'Points', '20');
  await pressButton(page, 'Save rule');
  await pressButton(page, 'Back');

  await pressButton(page, 'Routing rules');
  await pressButton(page, 'Add a rule');
  await pressButton(page, 'Assign to');
  await page.getByRole('checkbox', { name: 'Jonas Weber' }).click();
  await page.getByRole('checkbox', { name: 'Lena Fischer' }).click();
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Save rule');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Leads');
  await addLead(page, 'Northfield Labs');
  await addLead(page, 'Andes Freight');

  await expect(page.getByRole('img', { name: 'Score 20' })).toHaveCount(2);
  await expect(getText(page, 'Jonas W.')).toBeVisible();
  await expect(getText(page, 'Lena F.')).toBeVisible();
});

test('a form post with a known email in upper case adds an activity to that lead', async ({
  page,
  request,
}) => {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { ...LEAD_VALUES, email: 'priya@example.com' });
  const form = await admin.createRecord('capture-sources', { name: 'Contact form' });
  await openLead(page, admin, 'Priya Raman');

  await request.post(form.url, { form: { 'E-mail': 'PRIYA@EXAMPLE.COM', message: 'Any news?' } });

  await expect(getText(page, 'Came in again through Contact form')).toBeVisible();
  expect(await admin.getData('/leads')).toHaveLength(1);
});

test('converting a contacted lead is blocked with "Qualify first"', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { ...LEAD_VALUES, status: 'contacted' });
  await openLead(page, admin, 'Priya Raman');

  await pressButton(page, 'Convert');

  await expect(getText(page, 'Qualify first')).toBeVisible();
  await expect(getButton(page, 'Create deal')).toBeHidden();
});

test('a post from the copied snippet becomes a scored, routed lead that converts', async ({
  page,
  context,
}) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await admin.createRecord('scoring-rules', COMPANY_RULE);
  await admin.createRecord('routing-rules', { targetMemberIds: [rep.member.id] });
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await pressButton(page, 'Set up capture');
  await pressButton(page, 'Add a web form');
  await fillField(page, 'Form name', 'Contact form');
  await pressSheetButton(page, 'Create form');
  await pressButton(page, 'Copy HTML');
  await expect(getText(page, 'Copied')).toBeVisible();
  const snippet = await page.evaluate(() => navigator.clipboard.readText());

  const websitePage = await context.newPage();
  await websitePage.setContent(snippet);
  await fillField(websitePage, 'Name', 'Tomás Beltrán');
  await fillField(websitePage, 'Email', 'tomas@example.com');
  await fillField(websitePage, 'Company', 'Andes Freight');
  await pressButton(websitePage, 'Send');
  await websitePage.waitForURL(/\/public\/forms\//);
  await websitePage.close();

  await pressButton(page, 'View its leads');
  await getButton(page, /Tomás Beltrán.*Score 20.*Jonas W\./).click();
  await pressButton(page, 'Convert');
  await pressSheetButton(page, 'Qualify and continue');
  await convertLead(page, '1400');

  await expect
    .poll(() => admin.getData('/opportunities'))
    .toMatchObject([{ amount: '1400.00', contactName: 'Tomás Beltrán', ownerId: rep.member.id }]);
});

test('a conversion made offline links to its deal and syncs later', async ({ page, context }) => {
  const admin = await createAdminClient();
  const lead = await admin.createRecord('leads', { ...LEAD_VALUES, status: 'qualified' });
  await openLead(page, admin, 'Priya Raman');
  await pressButton(page, 'Convert');
  await expect(getButton(page, 'Stage: Discovery')).toBeVisible();
  await context.setOffline(true);

  await convertLead(page, '2500');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Open deal · $2,500')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => admin.getData('/opportunities'))
    .toMatchObject([{ leadId: lead.id, title: 'Northfield Labs', amount: '2500.00' }]);
});

test('a rep learns that a lead of another owner has the email', async ({ page }) => {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { ...LEAD_VALUES, email: 'priya@example.com' });
  await signIn(page, await addMemberClient(admin, 'rep', 'Jonas Weber'));
  await openTab(page, 'Leads');

  await pressButton(page, 'Add a lead');
  await fillField(page, 'Last name', 'Raman');
  await fillField(page, 'Email', 'priya@example.com');
  await pressButton(page, 'Save lead');

  await expect(getText(page, 'A lead with this email already exists.')).toBeVisible();
  await expect(getButton(page, 'Open')).toBeHidden();
});

test('selected leads of a saved view are assigned together', async ({ page }) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  await admin.createRecord('leads', { company: 'Andes Freight', source: 'social' });
  await admin.createRecord('leads', { company: 'Fjord Cycles', source: 'social' });
  await admin.createRecord('leads', LEAD_VALUES);
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await pressButton(page, 'Source');
  await page.getByRole('checkbox', { name: 'Social' }).click();
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Saved views');
  await pressSheetButton(page, 'Save this view');
  await fillField(page, 'View name', 'From ads');
  await pressSheetButton(page, 'Save view');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Select leads');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Assign selected leads');
  await page.getByRole('radio', { name: 'Jonas Weber' }).click();

  await expect.poll(() => rep.getData('/leads')).toHaveLength(2);
  expect(await admin.getData('/saved-views')).toMatchObject([{ filters: { source: ['social'] } }]);
});

async function swipeContactedLead(page, admin) {
  await admin.createRecord('leads', { ...LEAD_VALUES, status: 'contacted' });
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await swipeRowLeft(page, 'Priya Raman');

  const qualifyButton = page.getByText('Qualify', { exact: true });
  await expect(qualifyButton).toBeVisible();
  return qualifyButton;
}

test('swiping a contacted lead offers to qualify it', async ({ page }) => {
  const admin = await createAdminClient();
  const qualifyButton = await swipeContactedLead(page, admin);

  await qualifyButton.click();

  await expect.poll(() => admin.getData('/leads')).toMatchObject([{ status: 'qualified' }]);
});

test('pressing a swiped row closes it without opening the lead', async ({ page }) => {
  const qualifyButton = await swipeContactedLead(page, await createAdminClient());

  await page.mouse.click(40, (await qualifyButton.boundingBox()).y);

  await expect(qualifyButton).toHaveCount(0);
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a swiped row closes when the list reuses it for another lead', async ({ page }) => {
  const admin = await createAdminClient();
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      admin.createRecord('leads', { company: `Kite ${index}` }),
    ),
  );
  await admin.createRecord('scoring-rules', { field: 'lastName', operator: 'present', points: 20 });
  const qualifyButton = await swipeContactedLead(page, admin);

  await page.getByRole('searchbox').fill('kite');

  await expect(qualifyButton).toHaveCount(0);
});
