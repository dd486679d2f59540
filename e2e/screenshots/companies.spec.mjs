import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Hohenberg-Wittgenstein International Freight and Storage Ltd';

async function openCompanies(page, client) {
  await signIn(page, client);
  await openTab(page, 'More');
  await pressButton(page, 'Companies');
}

async function openCompany(page, name) {
  await page.getByPlaceholder('Search name, domain or phone').fill(name);
  await getButton(page, new RegExp(`^${name}`)).click();
}

/** Finds the demo company that has an open complaint and the most else to tell the rep. */
async function findBusiestCompany() {
  const rep = await createDemoClient('rep');
  const isOpenComplaint = ({ type, status }) => type === 'complaint' && status !== 'resolved';
  const countFacts = ({ sales, support, marketing }) =>
    [sales.openCount, support.answerCount, marketing.clicks.length].filter(Boolean).length;

  const [{ id }] = (await rep.getData('/company-summaries'))
    .filter(({ support }) => support.tickets.some(isOpenComplaint))
    .sort((first, second) => countFacts(second) - countFacts(first));
  return rep.getData(`/companies/${id}`);
}

test('a company, as a rep', async ({ page }) => {
  await openCompanies(page, await createDemoClient('rep'));
  await captureScreen(page, 'companies/list');

  await openCompany(page, (await findBusiestCompany()).name);
  await captureScreen(page, 'companies/company-rep');
  for (const tabName of ['People', 'Deals', 'Tickets', 'Timeline', 'Details']) {
    await openTab(page, new RegExp(`^${tabName}`));
    await captureScreen(page, `companies/company-${tabName.toLowerCase()}`);
  }
  await pressButton(page, 'Edit company');
  await captureScreen(page, 'companies/form');
});

test('a company and a deal with several people, as an admin', async ({ page }) => {
  const admin = await createDemoClient('admin');
  const company = await findBusiestCompany();
  const [opportunity] = await admin.getData('/opportunities', {
    status: 'open',
    companyId: company.id,
  });
  await openCompanies(page, admin);

  await openCompany(page, company.name);
  await captureScreen(page, 'companies/company');
  await openTab(page, /^Deals/);
  await getText(page, opportunity.title).first().click();
  await captureScreen(page, 'companies/deal-people');
});

test('a new company', async ({ page }) => {
  await openCompanies(page, await createAdminClient());
  await captureScreen(page, 'companies/empty');

  await pressButton(page, 'Add a company');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save company');
  await getText(page, 'Nobody here yet').waitFor();
  await captureScreen(page, 'companies/company-new');

  await pressButton(page, 'Add a person');
  await fillField(page, 'Company', 'hohen');
  await captureScreen(page, 'companies/suggestion');
});

test('a conversion into an open deal', async ({ page }) => {
  const admin = await createAdminClient();
  const company = 'Kestrel Aviation';
  const contact = await admin.createRecord('contacts', { name: 'Elin Abbott', company });
  await admin.createRecord('opportunities', {
    contactId: contact.id,
    title: 'Hangar racking',
    amount: '33120',
    closeDate: '2099-01-15',
  });
  await admin.createRecord('leads', {
    firstName: 'Ravi',
    lastName: 'Conti',
    company,
    status: 'qualified',
  });
  await signIn(page, admin);

  await openTab(page, 'Leads');
  await getText(page, 'Ravi Conti').click();
  await captureScreen(page, 'companies/lead');
  await pressButton(page, 'Convert');
  await pressButton(page, /^Add to/);
  await chooseOption(page, 'Hangar racking');
  await captureScreen(page, 'companies/convert-join');
});
