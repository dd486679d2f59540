import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';

test.each(['Leads', 'Contacts', 'Opportunities', 'Tasks', 'Campaigns', 'LandingPages'])(
  '%s shows no count when its first load fails',
  async (screenName) => {
    const workspace = await createTestWorkspace();
    workspace.server.faults.setReachable(false);

    await renderScreen(workspace, screenName);

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
    expect(screen.queryByText(/^0 /)).toBeNull();
  },
);
