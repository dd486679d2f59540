import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';

/** Opens a contact's form with one custom field, and returns `getSentValue()` for that field. */
async function renderField(definition, value) {
  const workspace = await createSalesWorkspace();
  const { id } = workspace.saveRecord('custom-fields', {
    entity: 'contacts',
    options: [],
    order: 0,
    ...definition,
  });
  workspace.saveRecord('contacts', { id: workspace.contact.id, customFields: { [id]: value } });
  await renderScreen(workspace, 'ContactForm', { id: workspace.contact.id });

  return () => workspace.listSentPayloads()[0]?.customFields[id];
}

test.each([
  ['-1,200.5', -1200.5],
  ['0', 0],
  ['', null],
])('saves the number text "%s" as %s', async (text, expectedValue) => {
  const getSentValue = await renderField({ name: 'Seats', type: 'number' }, 3);

  await fillField('Seats', text);
  await pressButton('Save contact');

  await waitFor(() => expect(getSentValue()).toBe(expectedValue));
});

test('shows an error beside text that is not a number, and keeps the text', async () => {
  await renderField({ name: 'Seats', type: 'number' }, 3);

  await fillField('Seats', '1.2.3');
  await pressButton('Save contact');

  expect(await screen.findByText('Enter a number such as 12.5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seats')).toHaveDisplayValue('1.2.3');
});

test('saves "No" as false', async () => {
  const getSentValue = await renderField({ name: 'Partner', type: 'boolean' });

  await pressButton('Partner');
  await chooseOption('No');
  await pressButton('Save contact');

  await waitFor(() => expect(getSentValue()).toBe(false));
});

test('shows and clears an option that the field no longer has', async () => {
  const getSentValue = await renderField(
    { name: 'Region', type: 'choice', options: ['North'] },
    'West',
  );

  await pressButton('Region: West');
  await chooseOption('Not set');
  await pressButton('Save contact');

  await waitFor(() => expect(getSentValue()).toBeNull());
});
