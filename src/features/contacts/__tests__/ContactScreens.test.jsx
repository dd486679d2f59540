import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';

const SUMMARY = {
  opportunities: [
    { id: randomUUID(), title: 'Linen refresh', stageName: 'Demo', amount: '900.00' },
  ],
  tickets: [{ id: randomUUID(), number: 7, subject: 'Late delivery', status: 'open' }],
};

test('puts the activity of the contact’s lead and deal on one timeline', async () => {
  const workspace = await createSalesWorkspace();
  const lead = workspace.saveRecord('leads', {
    lastName: 'Beltrán',
    status: 'converted',
    source: 'manual',
    tags: [],
  });
  const opportunity = workspace.saveOpportunity({ leadId: lead.id });
  workspace.saveActivity({
    parentType: 'lead',
    parentId: lead.id,
    body: 'Entry of the lead',
    at: '2026-01-01T00:00:00Z',
  });
  workspace.saveActivity({
    parentType: 'opportunity',
    parentId: opportunity.id,
    body: 'Entry of the deal',
  });
  workspace.saveActivity({ parentId: randomUUID(), body: 'Entry of another contact' });

  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  expect(screen.getAllByText(/^Entry of/).map(({ props }) => props.children)).toEqual([
    'Entry of the deal',
    'Entry of the lead',
  ]);
});

test.each([
  ['agent', 'Linen refresh'],
  ['rep', 'Late delivery'],
])('shows the role %s the summary row "%s" without a link', async (role, expectedTitle) => {
  const workspace = await createSalesWorkspace({ role });
  workspace.server.setResponse(`GET /contacts/${workspace.contact.id}/summary`, SUMMARY);

  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: new RegExp(expectedTitle) })).toBeNull();
});

test('explains why a contact with a deal cannot be deleted', async () => {
  const workspace = await createSalesWorkspace();
  workspace.saveOpportunity();
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  fireEvent.press(screen.getByLabelText('More actions'));

  expect(await screen.findByText('Move or delete their deals and tickets first.')).toBeDisabled();
});

test('refuses an email address that another contact has', async () => {
  await renderScreen(await createSalesWorkspace(), 'ContactForm');

  fireEvent.changeText(screen.getByLabelText('Email'), 'TOMAS@andes.example');
  fireEvent.press(screen.getByLabelText('Save contact'));

  expect(
    await screen.findByText('Tomás Beltrán already has this email address.'),
  ).toBeOnTheScreen();
});

test('lists contacts alphabetically, ignoring case and accents', async () => {
  const workspace = await createSalesWorkspace();
  ['Zoë Chen', 'Émile Chen', 'anna Chen'].forEach((name) =>
    workspace.saveRecord('contacts', { name, createdAt: '2026-01-01T00:00:00Z' }),
  );

  await renderScreen(workspace, 'Contacts');

  const rows = await screen.findAllByText(/Chen$/);
  expect(rows.map(({ props }) => props.children)).toEqual(['anna Chen', 'Émile Chen', 'Zoë Chen']);
});

test('explains why the server rejected a new contact', async () => {
  const workspace = await createSalesWorkspace();
  await renderScreen(workspace, 'ContactForm');
  workspace.server.faults.rejectNextItem('DUPLICATE_CONTACT');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Priya Raman');
  fireEvent.press(screen.getByLabelText('Save contact'));

  expect(
    await screen.findByText('Another contact already has this email address.'),
  ).toBeOnTheScreen();
});

test('saves a contact whose email address a rejected contact repeats', async () => {
  const workspace = await createSalesWorkspace();
  const { id, email } = workspace.contact;
  const { submitRejectedEdit, syncNow } = await renderScreen(workspace, 'ContactForm', { id });
  await submitRejectedEdit('DUPLICATE_CONTACT', (edits) =>
    edits.createRecord('contacts', { name: 'T. Beltrán', email }),
  );

  await fillField('Company', 'Andes Air');
  await pressButton('Save contact');
  await syncNow();

  expect(workspace.listRecords('contacts')).toMatchObject([{ company: 'Andes Air' }]);
});

test.each([
  ['rep', 'Add a deal'],
  ['agent', 'Add a ticket'],
])('gives the role %s the main action "%s", which selects the contact', async (role, label) => {
  const workspace = await createSalesWorkspace({ role });
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  await pressButton(label);

  expect(await screen.findByRole('button', { name: /: Tomás Beltrán$/ })).toBeOnTheScreen();
});
