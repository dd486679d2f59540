import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { pressButton } from '../../../../dev/testing/screenActions';
import { PROFILE_STORAGE_KEY } from '../../../api/storageKeys';
import * as ROUTES from '../../routes';

/** `GET /me` fails, so the stored profile stays in effect. */
async function openOwnerChoices(rolesByPermission) {
  const testWorkspace = await createSalesWorkspace();
  const { server, platform, user, workspace, saveOpportunity } = testWorkspace;
  const { accounts, faults } = server;
  const agent = accounts.addUser({ email: 'sam@example.com', displayName: 'Sam Okafor' });
  accounts.addMember(agent, workspace.id, 'agent');
  const profile = { ...accounts.getProfile(user), rolesByPermission };
  await platform.storage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
  faults.failRequests('GET /me', 500, 'INTERNAL_ERROR');

  await renderScreen(testWorkspace, ROUTES.OPPORTUNITY_FORM, { id: saveOpportunity().id });
  await pressButton(/^Owner/);
}

test('offers the owners that the profile’s role matrix allows', async () => {
  await openOwnerChoices({ 'opportunities.edit': ['admin', 'agent'] });

  expect(await screen.findByRole('radio', { name: /^Sam Okafor/ })).toBeOnTheScreen();
});

test('offers only the current owner while the stored profile has no role matrix', async () => {
  await openOwnerChoices(undefined);

  expect(await screen.findByRole('radio')).toHaveAccessibleName(/^Ada Lovell/);
});
