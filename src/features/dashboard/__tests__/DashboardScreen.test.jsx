import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

test.each([
  ['rep', 'Sales'],
  ['agent', 'Support'],
  ['marketer', 'Marketing'],
])('opens for the role %s on the %s tab', async (role, expectedTabName) => {
  await renderApp(await createTestWorkspace({ role }));

  expect(await screen.findByRole('tab', { name: expectedTabName })).toBeSelected();
});

test('counts only unread notifications in the badge', async () => {
  const workspace = await createTestWorkspace();
  for (const read of [false, false, true]) {
    workspace.saveRecord('notifications', { kind: 'lead_assigned', title: 'Priya Raman', read });
  }

  await renderApp(workspace);

  expect(await screen.findByLabelText('Notifications, 2 unread')).toHaveTextContent('2');
});
