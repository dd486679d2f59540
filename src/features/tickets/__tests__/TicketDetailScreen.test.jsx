import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { createSupportWorkspace, getInstantInHours, renderTicket } from './ticketFixtures';

test('resolves a new ticket through open with one press', async () => {
  const { listSentPayloads, syncNow } = await renderTicket();

  await pressButton('Resolve');
  await pressButton('Not now');
  await syncNow();

  expect(listSentPayloads().map(({ status }) => status)).toEqual(['open', 'resolved']);
});

test('resolves a new ticket offline with one pending change', async () => {
  const { server, syncNow } = await renderTicket();
  server.faults.setReachable(false);

  await pressButton('Resolve');
  await pressButton('Not now');
  await syncNow();

  expect(await screen.findByText('Offline — 1 change pending')).toBeOnTheScreen();
});

test('offers no second survey', async () => {
  const { ticket, saveRecord, syncNow } = await renderTicket({ status: 'open' });
  saveRecord('surveys', { ticketId: ticket.id, sentAt: getInstantInHours(-1) });
  await syncNow();

  await pressButton('Resolve');

  await screen.findByText('Ticket resolved');
  expect(screen.queryByText('Send survey')).toBeNull();
});

test('shows the due time of a priority chosen offline', async () => {
  const { server } = await renderTicket();
  server.faults.setReachable(false);

  await pressButton('Priority: Normal · Due in 18h');
  await chooseOption(/Urgent/);

  expect(await screen.findByText('Urgent · 1h overdue')).toBeOnTheScreen();
});

test('shows quoted history only on request', async () => {
  const { saveMessage } = await renderTicket();
  await saveMessage({ direction: 'in', mail: { cc: [], quotedText: '> Your order shipped.' } });
  expect(screen.queryByText('> Your order shipped.')).toBeNull();

  await pressButton('Show quoted text');

  expect(screen.getByText('> Your order shipped.')).toBeOnTheScreen();
});

test('shows a long subject without a line limit', async () => {
  const subject = 'Both refrigerated pallets of our December order arrived warm';

  await renderTicket({ subject });

  const lineLimits = screen.getAllByText(subject).map(({ props }) => props.numberOfLines);
  expect(lineLimits).toContain(undefined);
});

test('retries a failed reply', async () => {
  const { saveMessage, server } = await renderTicket();
  const message = await saveMessage({ deliveryStatus: 'failed' });
  const route = `POST /messages/${message.id}/retry`;
  server.setResponse(route, message);

  await pressButton('Retry');

  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
});

test('shows only open deals on the customer card', async () => {
  const { saveOpportunity, syncNow } = await renderTicket();

  saveOpportunity({ amount: '42000.00' });
  saveOpportunity({ status: 'won' });
  await syncNow();

  expect(screen.getByText('Andes Freight · $42,000 deal in Demo')).toBeOnTheScreen();
});

test('lets a manager only assign a ticket and add notes', async () => {
  const { saveMessage } = await renderTicket({ role: 'manager' });

  await saveMessage({ deliveryStatus: 'failed' });

  expect(screen.getByText('Replacements leave today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: New')).toBeDisabled();
  expect(screen.getByLabelText('Assignee: Unassigned')).toBeEnabled();
  expect(screen.getByLabelText('Note for your team')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Resolve|Retry|Send reply|More actions)$/)).toEqual([]);
});

test('deletes a ticket after confirmation', async () => {
  const { listRecords } = await renderTicket();

  await pressButton('More actions');
  await pressButton('Delete ticket');
  await pressButton('Delete');

  await waitFor(() => expect(listRecords('tickets')).toEqual([]));
});

test.each([
  ['Call me on 555 0100', 1],
  ['Re: Pallet arrived damaged', 0],
])('shows the received subject "%s" %i times', async (subject, expectedCount) => {
  const { saveMessage } = await renderTicket();

  await saveMessage({ direction: 'in', mail: { cc: [], subject } });

  expect(screen.queryAllByText(subject)).toHaveLength(expectedCount);
});

test.each([
  ['552 Mailbox full', 'Reason: 552 Mailbox full'],
  ['5.0.0', 'It came back undelivered. Check the address.'],
])('explains the delivery error "%s"', async (deliveryError, expectedText) => {
  const { saveMessage } = await renderTicket();

  await saveMessage({ deliveryStatus: 'failed', deliveryError });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('explains an edit that the server rejected', async () => {
  const workspace = await createSupportWorkspace();
  const ticket = workspace.saveTicket();
  const { submitRejectedEdit } = await renderScreen(workspace, 'TicketDetail', { id: ticket.id });

  await submitRejectedEdit('INVALID_STATUS_TRANSITION', (edits) =>
    edits.updateRecord('tickets', ticket, { status: 'open' }),
  );

  expect(screen.getByText(/The status changed in the meantime/)).toBeOnTheScreen();
});

test('shows the address of a sender who uses the customer’s name', async () => {
  const { saveMessage } = await renderTicket();
  const mail = { name: 'Tomás Beltrán', address: 'eve@x.example', authentication: 'failed' };

  await saveMessage({ direction: 'in', mail });

  expect(screen.getByText('From: eve@x.example')).toBeOnTheScreen();
  expect(screen.getByText('The sender may be forged')).toBeOnTheScreen();
});

describe('in a short window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 390 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('shows the send buttons only once the reply has text', async () => {
    await renderTicket();
    expect(screen.queryByRole('button', { name: 'Send reply' })).toBeNull();

    await fillField(/^Reply to/, 'It leaves today.');

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeEnabled();
  });
});
