import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createMarketingWorkspace, SENT_VALUES } from './campaignFixtures';

async function renderMarketingTab(role) {
  const workspace = await createMarketingWorkspace({ role });
  const { stats, openRate, clickRate, conversionRate } = SENT_VALUES;
  workspace.server.setResponse('GET /dashboard/marketing', {
    stats,
    openRate,
    clickRate,
    conversionRate,
    periodDays: 90,
    draftCount: 1,
    scheduledCount: 0,
    recentCampaigns: [],
    landingPages: { publishedCount: 0, views: 0, submissions: 0, conversionRate: null },
  });
  const app = await renderApp(workspace);
  await openTab('Marketing');
  return { ...workspace, ...app };
}

test('shows the open, click and conversion rates', async () => {
  await renderMarketingTab('marketer');

  expect(await screen.findByLabelText('Open rate (est.): 42%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Click rate: 9%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Conversion: 3%')).toBeOnTheScreen();
});

test.each([/^Emails sent/, /^Open rate/, /^Clicked/])(
  'the figure %s opens the campaigns of the same 90 days',
  async (buttonName) => {
    await renderMarketingTab('marketer');

    await pressButton(buttonName);

    expect(await screen.findByText('Campaign performance')).toBeOnTheScreen();
    expect(screen.getByLabelText('Period: Last 90 days')).toBeOnTheScreen();
  },
);

test('the landing page totals open only the published pages', async () => {
  const { saveRecord, syncNow } = await renderMarketingTab('marketer');
  saveRecord('landing-pages', { title: 'Live offer', published: true });
  saveRecord('landing-pages', { title: 'Draft offer', published: false });
  await syncNow();

  await pressButton(/^Landing pages/);

  expect(await screen.findByText(/ offer$/)).toHaveTextContent('Live offer');
});

test('gives an agent no link to campaigns or pages', async () => {
  await renderMarketingTab('agent');

  await screen.findByLabelText('Open rate (est.): 42%');
  expect(
    screen.queryByRole('button', { name: /Emails sent|Clicked|Landing pages|draft|campaigns/ }),
  ).toBeNull();
});
