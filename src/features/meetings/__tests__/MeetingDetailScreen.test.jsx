import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

test.each([
  [1, ['Send invitation']],
  [-1, ['Send invitation', 'Add notes']],
  [-3, ['Add notes']],
])('a meeting of 2 hours that starts in %i hours offers %o', async (hourCount, expectedLabels) => {
  const workspace = await createSalesWorkspace({ role: 'rep' });
  const start = addHours(new Date(), hourCount);
  const { id } = workspace.saveActivity({
    kind: 'meeting',
    dueAt: start.toISOString(),
    endsAt: addHours(start, 2).toISOString(),
    guests: [{ email: 'elin@example.com' }],
  });

  await renderScreen(workspace, 'MeetingDetail', { id });

  expect(
    ['Send invitation', 'Add notes'].filter((name) => screen.queryByRole('button', { name })),
  ).toEqual(expectedLabels);
});
