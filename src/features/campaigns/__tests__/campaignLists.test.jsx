import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, openTab, pressButton } from '../../../../dev/testing/screenActions';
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

describe('suppression list', () => {
  let workspace;

  beforeEach(async () => {
    workspace = await createMarketingWorkspace();
    workspace.saveRecord('suppressions', { email: 'priya@example.com', reason: 'unsubscribed' });
    workspace.saveRecord('suppressions', { email: 'aiko@example.com', reason: 'bounced' });
    await renderScreen(workspace, 'Suppressions');
  });

  async function addAddress(email) {
    await pressButton('Add an address');
    await fillField('Email address', email);
    await pressButton('Add to list');
  }

  test('adds an address', async () => {
    await addAddress('elin@example.com');

    await waitFor(() =>
      expect(workspace.listOutboxItems()).toMatchObject([
        { entity: 'suppressions', payload: { email: 'elin@example.com' } },
      ]),
    );
  });

  test('refuses a listed address in another case', async () => {
    await addAddress('PRIYA@example.com');

    expect(await screen.findByText('This address is already on the list.')).toBeOnTheScreen();
  });

  test('offers to remove a bounce but not an unsubscribe', async () => {
    expect(await screen.findByLabelText('Remove aiko@example.com')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove priya@example.com')).toBeNull();
  });
});

describe('Marketing tab', () => {
  async function renderMarketingTab(role) {
    const workspace = await createMarketingWorkspace({ role });
    workspace.server.setResponse('GET /dashboard/marketing', {
      ...SENT_VALUES,
      periodDays: 90,
      draftCount: 1,
      scheduledCount: 0,
      recentCampaigns: [],
      landingPages: { publishedCount: 0, views: 0, submissions: 0, conversionRate: null },
    });
    await renderApp(workspace);
    await openTab('Marketing');
  }

  test('shows the open, click and conversion rates', async () => {
    await renderMarketingTab('marketer');

    expect(await screen.findByLabelText('Open rate: 42%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Click rate: 9%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Conversion: 3%')).toBeOnTheScreen();
  });

  test('opens the sent campaigns from the rates', async () => {
    await renderMarketingTab('marketer');

    await pressButton(/Emails sent/);

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });

  test('opens the campaign report from a funnel step', async () => {
    await renderMarketingTab('marketer');

    await pressButton(/^Clicked:/);

    expect(await screen.findByText('Campaign performance')).toBeOnTheScreen();
  });

  test('gives an agent no link to campaigns or pages', async () => {
    await renderMarketingTab('agent');

    await screen.findByLabelText('Open rate: 42%');
    expect(
      screen.queryByRole('button', { name: /Emails sent|Clicked|Landing pages|draft|campaigns/ }),
    ).toBeNull();
  });
});
