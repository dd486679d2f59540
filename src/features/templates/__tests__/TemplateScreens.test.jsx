import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const TEMPLATE = {
  kind: 'auto_response',
  name: 'Welcome',
  subject: 'Thanks',
  body: 'Hi {{firstName|there}}, ',
  enabled: true,
};

async function renderTemplates() {
  const workspace = await createTestWorkspace();
  workspace.saveRecord('templates', TEMPLATE);
  await renderScreen(workspace, 'Templates');
  return workspace;
}

test('lists a template with its merge fields in words', async () => {
  await renderTemplates();

  expect(await screen.findByText('Hi [First name],')).toBeOnTheScreen();
});

test('saves a merge field inserted from the picker', async () => {
  const { listRecords } = await renderTemplates();
  await pressButton(/Welcome/);

  await pressButton('Insert a field');
  await chooseOption('Ticket number');
  await pressButton('Save template');

  const body = `${TEMPLATE.body}{{ticketNumber}}`;
  await waitFor(() => expect(listRecords('templates')).toMatchObject([{ body }]));
});

test('requires a subject for an auto-response', async () => {
  await renderTemplates();
  await pressButton(/Welcome/);

  await fillField('Subject', ' ');
  await pressButton('Save template');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('accepts a saved reply without a subject', async () => {
  await renderTemplates();
  await pressButton('Add a template');
  await pressButton(/Saved reply/);

  await fillField('Name', 'Greeting');
  await pressButton('Save template');

  expect(await screen.findByText('Saved replies')).toBeOnTheScreen();
});

test('deletes an edited template after one confirmation', async () => {
  await renderTemplates();
  await pressButton(/Welcome/);
  await fillField('Name', 'Renamed');

  await pressButton('Delete template');
  await pressButton('Delete');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});
