import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveLead, saveRep } from './leadFixtures';

test('requires a last name or a company', async () => {
  await renderScreen(await createTestWorkspace(), 'LeadForm');

  fireEvent.press(screen.getByRole('button', { name: 'Save lead' }));

  expect(await screen.findByText('Enter a last name or a company.')).toBeOnTheScreen();
});

test('sends only the changed fields, with their previous values', async () => {
  const workspace = await createTestWorkspace();
  const lead = saveLead(workspace);
  await renderScreen(workspace, 'LeadForm', { id: lead.id });

  fireEvent.changeText(screen.getByLabelText('Phone'), '555 0101');
  fireEvent.press(screen.getByRole('button', { name: 'Save lead' }));

  await waitFor(() => expect(workspace.listOutboxItems()).toHaveLength(1));
  const [{ payload, baseValues }] = workspace.listOutboxItems();
  expect({ payload, baseValues }).toEqual({
    payload: { id: lead.id, phone: '555 0101' },
    baseValues: { phone: null },
  });
});

test('asks before unsaved input is discarded', async () => {
  await renderScreen(await createTestWorkspace(), 'LeadForm');
  fireEvent.changeText(screen.getByLabelText('Company'), 'Northfield Labs');
  await screen.findByDisplayValue('Northfield Labs');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

async function enterDuplicateEmail() {
  const workspace = await createTestWorkspace();
  saveLead(workspace, { email: 'priya@example.com' });
  await renderScreen(workspace, 'LeadForm');
  fireEvent.changeText(screen.getByLabelText('Company'), 'Northfield Labs');
  fireEvent.changeText(screen.getByLabelText('Email'), ' PRIYA@example.com');
}

test('does not save a lead with the email of another', async () => {
  await enterDuplicateEmail();

  await pressButton('Save lead');

  expect(await screen.findByText('A lead with this email already exists.')).toBeOnTheScreen();
});

test('offers to open the lead that has the email', async () => {
  await enterDuplicateEmail();

  await pressButton('Open lead');

  expect(await screen.findByRole('heading', { name: 'Priya Raman' })).toBeOnTheScreen();
});

test('creates a lead with the chosen owner and a suggested tag', async () => {
  const workspace = await createTestWorkspace();
  const rep = saveRep(workspace, 'Jonas Weber');
  saveLead(workspace, { tags: ['enterprise'] });
  const { syncNow } = await renderScreen(workspace, 'LeadForm');
  // The in-memory API would answer with a lead that has no score.
  workspace.server.faults.setReachable(false);

  fireEvent.changeText(screen.getByLabelText('Company'), 'Andes Freight');
  await pressButton(/^Owner/);
  await chooseOption(/Jonas Weber/);
  await pressButton('enterprise');
  await pressButton('Save lead');
  await syncNow();

  expect(workspace.listSentPayloads()[0]).toMatchObject({ ownerId: rep.id, tags: ['enterprise'] });
});

test('hides the owner field from a rep', async () => {
  await renderScreen(await createTestWorkspace({ role: 'rep' }), 'LeadForm');

  expect(screen.queryByText('Owner')).toBeNull();
});

test('saves a custom field', async () => {
  const workspace = await createTestWorkspace();
  const field = workspace.saveRecord('custom-fields', {
    entity: 'leads',
    name: 'Seats',
    type: 'number',
  });
  const { id } = saveLead(workspace);
  const { syncNow } = await renderScreen(workspace, 'LeadForm', { id });

  fireEvent.changeText(screen.getByLabelText('Seats'), '12');
  await pressButton('Save lead');
  await syncNow();

  expect(workspace.listSentPayloads()).toEqual([{ id, customFields: { [field.id]: 12 } }]);
});

test('saves a captured lead that has no last name and no company', async () => {
  const workspace = await createTestWorkspace();
  const { id } = saveLead(workspace, { firstName: '', lastName: '', email: 'rosa@example.com' });
  await renderScreen(workspace, 'LeadForm', { id });

  fireEvent.changeText(screen.getByLabelText('Job title'), 'Buyer');
  await pressButton('Save lead');

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id, jobTitle: 'Buyer' }]));
});
