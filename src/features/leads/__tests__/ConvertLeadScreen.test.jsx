import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveLead } from './leadFixtures';

async function renderConversion(workspace) {
  workspace.saveRecord('stages', { name: 'Discovery', order: 0, probability: 10 });
  const lead = saveLead(workspace, { status: 'qualified', email: 'priya@example.com' });
  await renderScreen(workspace, 'ConvertLead', { id: lead.id });
}

test('rejects a negative amount', async () => {
  await renderConversion(await createTestWorkspace());

  fireEvent.changeText(screen.getByLabelText('Amount'), '-5');
  await pressButton('Create deal');

  expect(await screen.findByText('The amount can’t be negative.')).toBeOnTheScreen();
});

test('rejects a close date in the past', async () => {
  await renderConversion(await createTestWorkspace());

  await pressButton(/^Close date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2020, 0, 1));
  await pressButton('Create deal');

  expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
});

test('names the contact that already has the email of the lead', async () => {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('contacts', { name: 'Dr P. Raman', email: 'PRIYA@example.com' });

  await renderConversion(workspace);

  expect(screen.getByText('Dr P. Raman')).toBeOnTheScreen();
});
