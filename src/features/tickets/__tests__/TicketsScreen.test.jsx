import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createSupportWorkspace, getInstantInHours } from './ticketFixtures';

async function renderTickets(params) {
  const workspace = await createSupportWorkspace();
  const { saveTicket, member } = workspace;
  const dueAt = getInstantInHours(-2);
  saveTicket({ subject: 'Order A', contactName: 'Former Name' });
  saveTicket({ subject: 'Order B', dueAt: getInstantInHours(-3), assigneeId: member.id });
  saveTicket({ subject: 'Order C', dueAt, status: 'pending' });
  saveTicket({ subject: 'Order D', dueAt, status: 'resolved', resolvedAt: dueAt, number: 77 });
  await renderScreen(workspace, 'Tickets', params);
  return workspace;
}

async function listSubjects() {
  return (await screen.findAllByText(/^Order /)).map(({ props }) => props.children);
}

test('lists the new tickets with the earliest due time first', async () => {
  await renderTickets();

  expect(await listSubjects()).toEqual(['Order B', 'Order A']);
});

test('counts resolved tickets when the filters match no unresolved one', async () => {
  await renderTickets({ filters: { status: 'resolved', resolvedFrom: '2020-01-01' } });

  expect(await screen.findByText('1 resolved')).toBeOnTheScreen();
});

test('counts unresolved and overdue tickets', async () => {
  await renderTickets();

  expect(await screen.findByText('3 unresolved · 2 overdue')).toBeOnTheScreen();
});

test('prefers the cached contact’s name to the ticket’s copy', async () => {
  await renderTickets();

  expect(await screen.findAllByText('Tomás Beltrán')).toHaveLength(2);
});

test.each([
  ['Mine', ['Order B']],
  ['Unassigned', ['Order A']],
])('filters by %s', async (name, expectedSubjects) => {
  await renderTickets();

  await pressButton('Filter tickets');
  await pressButton(name);

  expect(await listSubjects()).toEqual(expectedSubjects);
});

test('lists a link’s tickets across statuses', async () => {
  await renderTickets({ filters: { overdue: true } });

  expect(await listSubjects()).toEqual(['Order B', 'Order C']);
});

test('exports only the tickets of the selected tab, in its order', async () => {
  const { platform } = await renderTickets();
  await openTab('Pending 1');

  await pressButton('More actions');
  await pressButton(/^Export as CSV/);

  await waitFor(() =>
    expect(platform.files.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringContaining('/exports/tickets?status=pending&sort=due'),
      }),
    ),
  );
});

test('searches across statuses', async () => {
  await renderTickets();

  await pressButton('Search tickets');
  await fillField('Subject, customer, number or message', '#77');

  expect(await listSubjects()).toEqual(['Order D']);
});

test('returns to the previous tab after a search', async () => {
  await renderTickets();
  await openTab('Pending 1');
  await pressButton('Search tickets');

  await pressButton('Close search');

  expect(await listSubjects()).toEqual(['Order C']);
});

test('creates a ticket with its first note while offline', async () => {
  const workspace = await createSupportWorkspace();
  await renderScreen(workspace, 'TicketForm', { contactId: workspace.contact.id });
  workspace.server.faults.setReachable(false);

  await fillField('Subject', 'Wrong invoice address');
  await fillField('What does the customer need?', 'Called about invoice 7731.');
  await pressButton('Save ticket');

  expect(await screen.findByLabelText('Assignee: Ada L.')).toBeOnTheScreen();
  expect(screen.getByText('Called about invoice 7731.')).toBeOnTheScreen();
});
