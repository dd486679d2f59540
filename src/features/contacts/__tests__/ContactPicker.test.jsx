import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { pressButton } from '../../../../dev/testing/screenActions';

async function openPickerWithLoadError() {
  const workspace = await createSalesWorkspace();
  const restoreRoute = workspace.server.faults.failRequests('GET /contacts', 500, 'INTERNAL_ERROR');
  const { syncNow } = await renderScreen(workspace, 'OpportunityForm');
  await pressButton(/^Contact/);
  return { restoreRoute, syncNow };
}

test('shows an error in place of the empty state when contacts fail to load', async () => {
  await openPickerWithLoadError();

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

test('replaces the error with the contacts after the next sync', async () => {
  const { restoreRoute, syncNow } = await openPickerWithLoadError();

  restoreRoute();
  await syncNow();

  expect(await screen.findByRole('radio', { name: /Tomás Beltrán/ })).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t load this')).toBeNull();
});
