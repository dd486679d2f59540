import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

async function renderTimeline(...activityValues) {
  const workspace = await createSalesWorkspace({ role: 'rep' });
  const { id } = workspace.saveOpportunity();
  const activities = activityValues.map((values) =>
    workspace.saveActivity({ parentType: 'opportunity', parentId: id, ...values }),
  );
  await renderScreen(workspace, 'OpportunityDetail', { id });
  return { workspace, activities };
}

test('shows the author and age of a note', async () => {
  await renderTimeline({ at: new Date(Date.now() - 150 * 60_000).toISOString() });

  expect(screen.getByText('Ada L.')).toBeOnTheScreen();
  expect(screen.getByText('2h')).toBeOnTheScreen();
});

test('shows the source lead’s activities on an opportunity', async () => {
  const workspace = await createSalesWorkspace({ role: 'rep' });
  const { id, leadId } = workspace.saveOpportunity({ leadId: randomUUID() });
  workspace.saveActivity({ parentType: 'lead', parentId: leadId, body: 'Budget approved' });
  workspace.saveActivity({ parentType: 'lead', parentId: randomUUID(), body: 'Left a voicemail' });

  await renderScreen(workspace, 'OpportunityDetail', { id });

  expect(await screen.findByText('Budget approved')).toBeOnTheScreen();
  expect(screen.queryByText('Left a voicemail')).toBeNull();
});

test.each([
  [{ kind: 'call' }, 'Call logged'],
  [{ kind: 'email', direction: 'in' }, 'Email received'],
  [{ kind: 'task', done: true }, 'Task completed'],
  [{ event: { type: 'conflict' } }, 'Edited in two places'],
  [{ event: { type: 'opportunity_assigned', ownerName: 'Jonas Weber' } }, 'Assigned to Jonas W.'],
])('titles %j as "%s"', async (values, expectedTitle) => {
  await renderTimeline(values);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('gives an event type from a newer server a general title', async () => {
  const { workspace } = await renderTimeline({ event: { type: 'from_a_newer_server' } });
  workspace.server.contract.allowUnknownValue('from_a_newer_server');

  expect(screen.getByText('Record updated')).toBeOnTheScreen();
});

test('expands a long body on request', async () => {
  await renderTimeline({ body: `${'Long text. '.repeat(40)}Last sentence.` });
  expect(screen.queryByText(/Last sentence/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText(/Last sentence/)).toBeOnTheScreen();
});

test('shows entries past the first page on request', async () => {
  const notes = Array.from({ length: 21 }, (_, index) => ({
    body: `Note ${index}`,
    at: new Date(2026, 0, index + 1).toISOString(),
  }));
  await renderTimeline(...notes);
  expect(screen.queryByText('Note 0')).toBeNull();

  fireEvent.press(screen.getByLabelText('Show older'));

  expect(screen.getByText('Note 0')).toBeOnTheScreen();
});

test('saves an edit of the member’s own note', async () => {
  const { workspace, activities } = await renderTimeline({ body: 'Wants a quote' });

  fireEvent.press(screen.getByRole('button', { name: 'Edit: Wants a quote' }));
  fireEvent.changeText(await screen.findByDisplayValue('Wants a quote'), 'Has the quote');
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([{ id: activities[0].id, body: 'Has the quote' }]),
  );
});

test('offers to retry a failed email', async () => {
  await renderTimeline({ kind: 'email', direction: 'out', deliveryStatus: 'failed' });

  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});
