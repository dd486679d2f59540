import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, pressButton } from '../../../../dev/testing/screenActions';

async function renderContact(role = 'rep') {
  const workspace = await createSalesWorkspace({ role });
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });
  return workspace;
}

test('opens the dialer and offers to log the call', async () => {
  const { platform } = await renderContact();

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(await screen.findByText('How did the call go?')).toBeOnTheScreen();
  expect(platform.links.openedUrls).toEqual(['tel:+15550102030']);
});

test('logs a call together with its follow-up task', async () => {
  const workspace = await renderContact();
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  await chooseOption('Connected');

  await chooseOption('Tomorrow');
  await pressButton('Save call');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { kind: 'call', outcome: 'connected', parentId: workspace.contact.id },
      { kind: 'task', body: 'Follow up with Tomás Beltrán', assigneeId: workspace.member.id },
    ]),
  );
});

test('offers a choice between several numbers, and logs the text', async () => {
  const workspace = await createSalesWorkspace();
  const phones = { phone: '555 0101', otherPhones: ['555 0102'] };
  const { id } = workspace.saveRecord('contacts', { name: 'Mei Tanaka', ...phones });
  await renderScreen(workspace, 'ContactDetail', { id });

  await pressButton('More');
  await pressButton('Text message');
  await chooseOption('555 0102');
  await pressButton('Log message');

  expect(workspace.platform.links.openedUrls).toEqual(['sms:5550102']);
  await waitFor(() => expect(workspace.listSentPayloads()).toMatchObject([{ kind: 'text' }]));
});

test('offers the settings after a refused camera permission', async () => {
  const { platform } = await renderContact();
  platform.files.takePhoto.mockRejectedValue({ code: 'PHOTO_ACCESS_DENIED' });
  await pressButton('Note');

  await pressButton('Add a photo or file');
  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(platform.links.openedUrls).toEqual(['app-settings:']);
});

test('reports a dialer that does not open', async () => {
  const { platform } = await renderContact();
  jest.spyOn(platform.links, 'openUrl').mockRejectedValue(new Error('No handler for tel:'));

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(await screen.findByText('The call couldn’t be started.')).toBeOnTheScreen();
});

test('offers to add the address when Email is pressed for a contact without one', async () => {
  const workspace = await createSalesWorkspace();
  workspace.server.setResponse('GET /mail-settings', { signature: '' });
  const { id } = workspace.saveRecord('contacts', { name: 'Mei Tanaka' });
  await renderScreen(workspace, 'ContactDetail', { id });

  fireEvent.press(screen.getByRole('button', { name: 'Email' }));

  expect(await screen.findByRole('button', { name: 'Add one' })).toBeOnTheScreen();
});

test('refuses a blank note', async () => {
  await renderContact();
  fireEvent.press(screen.getByRole('button', { name: 'Note' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Save note' }));

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('clears the error of a blank note when its kind changes to a call', async () => {
  await renderContact();
  await pressButton('Note');
  await pressButton('Save note');
  await screen.findByText('This can’t be empty.');

  await chooseOption('Call');

  expect(screen.queryByText('This can’t be empty.')).toBeNull();
});

test('hides the actions from a role that cannot edit the record', async () => {
  await renderContact('marketer');

  expect(screen.getByText('Tomás Beltrán')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Note' })).toBeNull();
});
