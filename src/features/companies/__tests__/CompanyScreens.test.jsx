import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import * as ROUTES from '../../../core/routes';
import { generateId } from '../../../utils/ids';

function getPastInstant(ageInDays) {
  return subDays(new Date(), ageInDays).toISOString();
}

function buildClick(personName, ageInDays) {
  const clickedAt = getPastInstant(ageInDays);
  return {
    id: generateId(),
    campaignId: generateId(),
    campaignName: 'Winter',
    personName,
    clickedAt,
  };
}

async function createCompanyWorkspace(role) {
  const workspace = await createSalesWorkspace({ role });
  const company = workspace.saveRecord('companies', {
    name: 'Kestrel Aviation',
    domain: 'kestrel.example',
  });
  const saveSummary = (sections) =>
    workspace.saveRecord('company-summaries', { id: company.id, ...sections });
  return { ...workspace, companyId: company.id, saveSummary };
}

function openCompany(workspace) {
  return renderScreen(workspace, ROUTES.COMPANY_DETAIL, { id: workspace.companyId });
}

test('briefs a rep on complaints, overdue tasks, colleagues and recent clicks', async () => {
  const workspace = await createCompanyWorkspace('rep');
  const colleague = workspace.saveRecord('members', { displayName: 'Ines Carvalho', role: 'rep' });
  const { id: parentId } = workspace.saveOpportunity({ companyId: workspace.companyId });
  const dueAt = getPastInstant(1);
  workspace.saveActivity({
    kind: 'task',
    body: 'Send the quote',
    parentType: 'opportunity',
    parentId,
    dueAt,
  });
  const complaint = {
    id: generateId(),
    number: 7,
    subject: 'Pallet damaged',
    type: 'complaint',
    priority: 'urgent',
    status: 'open',
    dueAt,
  };
  workspace.saveSummary({
    sales: {
      openCount: 1,
      openAmount: '1000.00',
      wonAmount: '0.00',
      opportunities: [],
      colleagueCounts: [{ ownerId: colleague.id, openCount: 1, wonCount: 0 }],
    },
    support: { ticketCount: 1, answerCount: 0, csat: null, tickets: [complaint] },
    marketing: { clicks: [buildClick('Elin', 2), buildClick('Ravi', 31)] },
  });

  await openCompany(workspace);

  expect(await screen.findByText('Pallet damaged')).toBeOnTheScreen();
  expect(screen.getByText('Send the quote')).toBeOnTheScreen();
  expect(screen.getByText('Ines C. has an open deal here')).toBeOnTheScreen();
  expect(screen.getByText(/clicked a link$/)).toHaveTextContent('Elin clicked a link');
});

test("sums the company's open and won deals", async () => {
  const workspace = await createCompanyWorkspace('admin');
  const { companyId, saveOpportunity } = workspace;
  ['open', 'open', 'won', 'lost'].forEach((status) => saveOpportunity({ companyId, status }));
  saveOpportunity();

  await openCompany(workspace);

  expect(await screen.findByLabelText('2 open deals: $2,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Won so far: $1,000')).toBeOnTheScreen();
});

test('shows a marketer neither deals nor tickets', async () => {
  await openCompany(await createCompanyWorkspace('marketer'));

  expect(await screen.findByRole('tab', { name: 'People' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^(Deals|Tickets)/ })).not.toBeOnTheScreen();
  expect(screen.queryByText('Won so far')).not.toBeOnTheScreen();
});

test('names the company that already has a typed domain', async () => {
  await renderScreen(await createCompanyWorkspace('rep'), ROUTES.COMPANY_FORM);

  await fillField('Name', 'Kestrel');
  await fillField('Domain', 'https://www.Kestrel.example/');
  await pressButton('Save company');

  expect(await screen.findByText('Kestrel Aviation already has this domain.')).toBeOnTheScreen();
});

test('links a new contact to the suggested company that the user picks', async () => {
  const workspace = await createCompanyWorkspace('rep');
  await renderScreen(workspace, ROUTES.CONTACT_FORM);

  await fillField('Name', 'Elin Abbott');
  await fillField('Company', 'kes');
  await pressButton('Kestrel Aviation');
  await pressButton('Save contact');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { company: 'Kestrel Aviation', companyId: workspace.companyId },
    ]),
  );
});

test("converts a lead into its company's open deal", async () => {
  const workspace = await createCompanyWorkspace('admin');
  const { companyId } = workspace;
  const { id: opportunityId } = workspace.saveOpportunity({ companyId });
  const lead = workspace.saveRecord('leads', { lastName: 'Conti', status: 'qualified', companyId });
  await renderScreen(workspace, ROUTES.CONVERT_LEAD, { id: lead.id });

  await pressButton(/^Add to/);
  await chooseOption(/^Warehouse fit-out/);
  await fillField('Role in the deal', 'Finance');
  await pressButton('Add to deal');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { leadId: lead.id, contactId: expect.any(String), opportunityId, role: 'Finance' },
    ]),
  );
});
