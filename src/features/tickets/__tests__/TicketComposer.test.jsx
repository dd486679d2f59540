import { screen } from '@testing-library/react-native';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { generateId } from '../../../utils/ids';
import { renderTicket } from './ticketFixtures';

/** Sends a reply whose response never arrives. The next request succeeds. */
async function sendWithLostResponse() {
  const { server, ticket, buildMessage } = await renderTicket();
  const { workspaceId, createdAt, updatedAt } = ticket;
  const message = buildMessage({
    id: generateId(),
    workspaceId,
    version: 1,
    createdAt,
    updatedAt,
    deliveryStatus: 'queued',
  });
  server.setResponse('POST /messages', message);
  server.faults.loseNextResponse('POST /messages');

  await fillField('Reply to Tomás', 'On its way.');
  await pressButton('Send reply');
  await screen.findByText(/^Can’t reach Tercet/);

  return { listMessageIds: () => server.listRequests('POST /messages').map(({ body }) => body.id) };
}

test('repeats the message id after a lost response', async () => {
  const { listMessageIds } = await sendWithLostResponse();

  await pressButton('Send reply');

  await screen.findByText(/^Queued/);
  const [firstId, secondId] = listMessageIds();
  expect(secondId).toBe(firstId);
});

test('uses a new message id when the draft changed after a lost response', async () => {
  const { listMessageIds } = await sendWithLostResponse();

  await fillField('Reply to Tomás', 'It leaves tomorrow.');
  await pressButton('Send reply');

  await screen.findByText(/^Queued/);
  expect(new Set(listMessageIds()).size).toBe(2);
});

test('keeps the draft and disables sending while offline', async () => {
  const { server, syncNow } = await renderTicket();
  await fillField('Reply to Tomás', 'On its way.');

  server.faults.setReachable(false);
  await syncNow();

  expect(screen.getByLabelText('Send reply')).toBeDisabled();
  expect(screen.getByDisplayValue('On its way.')).toBeOnTheScreen();
});

test('does not carry a note’s text into the reply', async () => {
  await renderTicket();
  await chooseOption('Internal note');
  await fillField('Note for your team', 'Third complaint this month.');

  await chooseOption('Reply');

  expect(screen.getByLabelText('Reply to Tomás')).toHaveDisplayValue('');
});

test('refuses a file over 25 MB without uploading it', async () => {
  const { platform, server } = await renderTicket();
  platform.files.pickFile.mockResolvedValue({ name: 'video.mp4', size: 25 * 1024 * 1024 + 1 });

  await pressButton('Attach a file');

  expect(await screen.findByText(/add up to 25 MB/)).toBeOnTheScreen();
  expect(server.listRequests('POST /attachments')).toEqual([]);
});

test('explains that a customer without an email address cannot get a reply', async () => {
  const { contact, saveRecord, syncNow } = await renderTicket();
  await fillField('Reply to Tomás', 'On its way.');

  saveRecord('contacts', { id: contact.id, email: null });
  await syncNow();

  expect(screen.getByText('Tomás Beltrán has no email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send reply')).toBeDisabled();
});

test('names the other people who will get the reply', async () => {
  const { contact, workspace, saveMessage } = await renderTicket();
  const cc = ['buyer@andes.example', workspace.supportAddress];

  await saveMessage({ direction: 'in', mail: { address: contact.email, cc } });

  expect(screen.getByText('To Tomás Beltrán · Cc buyer@andes.example')).toBeOnTheScreen();
});

test('sends the reply to the edited recipients', async () => {
  const { contact, server, saveMessage } = await renderTicket();
  server.faults.failNextRequest('POST /messages', 400, 'RECIPIENT_IS_OWN_INBOX');
  const mail = { address: contact.email, participants: ['buyer@andes.example'] };
  await saveMessage({ direction: 'in', mail });

  await pressButton('Edit recipients');
  await pressButton('Remove buyer@andes.example');
  await fillField('Cc', 'Finance@andes.example');
  await pressButton('Done');
  await screen.findByText(/Cc finance@andes.example$/);
  await fillField('Reply to Tomás', 'On its way.');
  await pressButton('Send reply');

  await screen.findByText(/^One of the recipients is your own inbox/);
  expect(server.listRequests('POST /messages')).toMatchObject([
    { body: { to: [contact.email], cc: ['finance@andes.example'] } },
  ]);
});

test('refuses a recipient that is not an address', async () => {
  await renderTicket();
  await pressButton('Edit recipients');

  await fillField('Cc', 'finance');
  await pressButton('Done');

  expect(await screen.findByText('“finance” is not an email address.')).toBeOnTheScreen();
});
