import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createSupportWorkspace, getInstantInHours } from './ticketFixtures';

const METRICS = {
  openCount: 3,
  overdueCount: 2,
  unassignedCount: 1,
  statusCounts: { new: 1, open: 1, pending: 1 },
  priorityCounts: { urgent: 0, high: 1, normal: 2, low: 0 },
  resolvedCount: 1,
  csat: 1,
  answerCount: 1,
  ratingCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 1 },
};

async function renderSupportTab(workspace) {
  workspace.server.setResponse('GET /dashboard/support', METRICS);
  await renderApp(workspace);
  await openTab('Support');
}

test('shows a rep the figures without links to tickets', async () => {
  await renderSupportTab(await createSupportWorkspace({ role: 'rep' }));

  expect(await screen.findByLabelText('Overdue: 2')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Overdue|Open tickets|satisfaction/ })).toEqual(
    [],
  );
});

test.each([
  ['Open tickets: 3', ['Order A', 'Order B', 'Order C']],
  ['New: 1', ['Order A']],
  ['Open: 1', ['Order B']],
  ['Pending: 1', ['Order C']],
  ['Overdue: 2', ['Order A', 'Order B']],
  ['Unassigned: 1', ['Order A']],
  ['Normal: 2', ['Order A', 'Order C']],
])('the figure "%s" opens %j', async (buttonName, expectedSubjects) => {
  const workspace = await createSupportWorkspace();
  const { saveTicket, member } = workspace;
  const dueAt = getInstantInHours(-2);
  saveTicket({ subject: 'Order A', dueAt: getInstantInHours(-3) });
  saveTicket({
    subject: 'Order B',
    status: 'open',
    priority: 'high',
    assigneeId: member.id,
    dueAt,
  });
  saveTicket({ subject: 'Order C', status: 'pending', assigneeId: member.id });
  saveTicket({ subject: 'Order D', status: 'resolved', resolvedAt: dueAt, dueAt });
  await renderSupportTab(workspace);

  await pressButton(buttonName);

  const subjects = await screen.findAllByText(/^Order /);
  expect(subjects.map(({ props }) => props.children)).toEqual(expectedSubjects);
});

test('opens the answers of the last 30 days from the satisfaction figure', async () => {
  const workspace = await createSupportWorkspace();
  const saveAnswer = (rating, ageInDays) =>
    workspace.saveRecord('surveys', {
      ticketId: workspace.saveTicket().id,
      rating,
      answeredAt: getInstantInHours(-24 * ageInDays),
    });
  saveAnswer(5, 29);
  saveAnswer(1, 31);
  await renderSupportTab(workspace);

  await pressButton(/^Customer satisfaction: 100%/);

  expect(await screen.findByText(/^(Great|Awful)$/)).toHaveTextContent('Great');
});
