import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

test('requires a last name or a company', async () => {
  await renderScreen(await createTestWorkspace(), 'LeadForm');

  fireEvent.press(screen.getByRole('button', { name: 'Save lead' }));

  expect(await screen.findByText('Enter a last name or a company.')).toBeOnTheScreen();
});

test('sends only the changed fields, with their previous values', async () => {
  const workspace = await createTestWorkspace();
  const lead = workspace.saveRecord('leads', {
    lastName: 'Raman',
    phone: null,
    source: 'manual',
    status: 'new',
    tags: [],
  });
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
