import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { openTab } from '../../../../dev/testing/screenActions';
import { createMarketingWorkspace, SENT_VALUES } from './campaignFixtures';

test('a state tab lists only the campaigns in that state', async () => {
  const workspace = await createMarketingWorkspace({ role: 'admin' });
  workspace.saveCampaign({ name: 'Unsent draft' });
  workspace.saveCampaign(SENT_VALUES);
  await renderScreen(workspace, 'Campaigns');

  await openTab('Sent 1');

  expect(await screen.findByText('Winter update')).toBeOnTheScreen();
  expect(screen.queryByText('Unsent draft')).toBeNull();
});
