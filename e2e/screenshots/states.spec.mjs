import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { getButton, getText, openTab, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { editLeadField, openLoadedLeads } from '../support/offline.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import {
  captureRoutes,
  failDataRequests,
  getLoadingIndicators,
  overrideData,
  suspendDataRequests,
  visitRoutes,
} from '../support/screenStates.mjs';

const LIST_SCREENS = [
  'Leads',
  'Pipeline',
  'Opportunities',
  'Forecast',
  'Contacts',
  'Today',
  'Tasks',
  'Tickets',
  'SurveyAnswers',
  'Campaigns',
  'Suppressions',
  'LandingPages',
  'SocialPosts',
  'Notifications',
];

const WORK_SCREENS = [
  'Companies',
  'Products',
  'Targets',
  'Review',
  'Sequences',
  'Images',
  'Duplicates',
  'HeldMails',
  'Spam',
  'SavedReplies',
  'BulkJobs',
  'Trash',
  'CalendarFeed',
  'MailSettings',
];

const ADMINISTRATION_SCREENS = [
  'AuditLog',
  'PrivacyRequests',
  'ApiKeys',
  'Webhooks',
  'Plan',
  'Devices',
  'SignInSecurity',
  'EmailDomain',
  'Forwarding',
];

const SETTING_SCREENS = [
  'Members',
  'Stages',
  'ScoringRules',
  'RoutingRules',
  'CaptureSources',
  'CustomFields',
  'Templates',
  'Workflows',
  'Integrations',
  'SocialConnections',
];

// A route with an `entity` takes the `id` of one of its records.
const ROUTES_BY_GROUP = {
  lists: [
    ...LIST_SCREENS.map((screen) => ({ screen })),
    { screen: 'Report', params: { name: 'win-rate' } },
  ],
  work: WORK_SCREENS.map((screen) => ({ screen })),
  administration: ADMINISTRATION_SCREENS.map((screen) => ({ screen })),
  settings: SETTING_SCREENS.map((screen) => ({ screen })),
  details: [
    { screen: 'LeadDetail', entity: 'leads' },
    { screen: 'OpportunityDetail', entity: 'opportunities' },
    { screen: 'ContactDetail', entity: 'contacts' },
    { screen: 'CompanyDetail', entity: 'companies' },
    { screen: 'QuoteDetail', entity: 'quotes' },
    { screen: 'SequenceDetail', entity: 'sequences' },
    { screen: 'WebhookDetail', entity: 'webhook-endpoints' },
    { screen: 'TicketDetail', entity: 'tickets' },
    { screen: 'CampaignDetail', entity: 'campaigns' },
    { screen: 'LandingPageDetail', entity: 'landing-pages' },
    { screen: 'SocialPostDetail', entity: 'social-posts' },
    { screen: 'CaptureSourceDetail', entity: 'capture-sources' },
    { screen: 'IntegrationDetail', entity: 'integrations' },
    { screen: 'WorkflowRuns', entity: 'workflows' },
  ],
};

async function addRecordId(client, route) {
  if (!route.entity) {
    return route;
  }
  const [{ id }] = await client.getData(`/${route.entity}`);
  return { ...route, params: { id } };
}

for (const [groupName, routes] of Object.entries(ROUTES_BY_GROUP)) {
  test.describe(groupName, () => {
    test('without records', async ({ page }) => {
      await signIn(page, await createAdminClient());

      await captureRoutes(page, routes, 'empty', () =>
        expect.soft(getLoadingIndicators(page)).toHaveCount(0),
      );
    });

    test('while loading', async ({ page }) => {
      await suspendDataRequests(page);
      await signIn(page, await createDemoClient('admin'));

      // Privacy requests shows its introduction at once, so it has no loading state.
      const loadingRoutes = routes.filter(({ screen }) => screen !== 'PrivacyRequests');
      await captureRoutes(page, loadingRoutes, 'loading', () =>
        expect.soft(getLoadingIndicators(page).first()).toBeVisible(),
      );
    });

    test('after a server error', async ({ page }) => {
      await failDataRequests(page);
      await signIn(page, await createDemoClient('admin'));

      await captureRoutes(page, routes, 'error', () =>
        expect.soft(getButton(page, 'Try again').first()).toBeVisible(),
      );
    });

    test('while offline', async ({ page, context }) => {
      const admin = await createDemoClient('admin');
      const recordRoutes = await Promise.all(routes.map((route) => addRecordId(admin, route)));
      await signIn(page, admin);
      await expect(getText(page, 'Leads by status')).toBeVisible();
      // A list with more pages keeps a spinner under its last row.
      await visitRoutes(page, recordRoutes, () =>
        expect(getLoadingIndicators(page).first()).not.toBeInViewport(),
      );
      await context.setOffline(true);

      await captureRoutes(page, recordRoutes, 'offline', () =>
        expect.soft(getButton(page, /^Offline/)).toBeVisible(),
      );
    });
  });
}

async function captureDashboardTabs(page, stateName, stateLocator) {
  for (const tabName of ['Sales', 'Support', 'Marketing']) {
    await openTab(page, tabName);
    await expect(stateLocator.first()).toBeInViewport();
    await captureScreen(page, `states/Dashboard-${tabName}-${stateName}`);
  }
}

test('dashboard while loading', async ({ page }) => {
  await suspendDataRequests(page);
  await signIn(page, await createDemoClient('admin'));

  await captureDashboardTabs(page, 'loading', getLoadingIndicators(page));
});

test('dashboard after a server error', async ({ page }) => {
  await failDataRequests(page);
  await signIn(page, await createDemoClient('admin'));

  await captureDashboardTabs(page, 'error', getButton(page, 'Try again'));
});

test('dashboard with long amounts, online and offline', async ({ page, context }) => {
  const admin = await createAdminClient();
  const contact = await admin.createRecord('contacts', { name: 'Elin Lund' });
  const [stage] = await admin.getData('/stages');
  await admin.createRecord('opportunities', {
    title: 'Distribution centre',
    contactId: contact.id,
    stageId: stage.id,
    amount: '12345678.90',
    closeDate: new Date().toISOString().slice(0, 10),
  });
  await signIn(page, admin);

  await pressButton(page, 'Dismiss');
  await expect(getText(page, '$12,345,678.90')).toBeVisible();
  await captureScreen(page, 'states/Dashboard-long-amounts');
  await context.setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await captureScreen(page, 'states/Dashboard-offline');
});

test('leads with pending edits', async ({ page, context }) => {
  await signIn(page, await createDemoClient('admin'));
  await openLoadedLeads(page, 'Priya Doyle');

  // The page stays offline, so the edits never reach the shared demo workspace.
  await context.setOffline(true);
  await editLeadField(page, 'Marcus Yilmaz', 'Phone', '555 0142');
  await editLeadField(page, 'Priya Doyle', 'Phone', '555 0143');

  await expect(page.getByRole('alert')).not.toBeInViewport();
  await captureScreen(page, 'states/Leads-pending');
});

test('screens that read only the profile, offline', async ({ page, context }) => {
  await signIn(page, await createAdminClient());
  await context.setOffline(true);

  await captureRoutes(page, [{ screen: 'Brand' }, { screen: 'TwoStep' }], 'offline', () =>
    expect(getButton(page, /^Offline/)).toBeVisible(),
  );
});

test('a screen that the role cannot open', async ({ page }) => {
  await signIn(page, await createDemoClient('agent'));

  await captureRoutes(page, [{ screen: 'Workflows' }], 'forbidden', () =>
    expect(getButton(page, 'Go back')).toBeVisible(),
  );
});

test('providers that the operator has not configured', async ({ page }) => {
  await overrideData(page, /^\/(integration|social)-providers$/, (providers) =>
    providers.map((provider) => ({ ...provider, isConfigured: false })),
  );
  await signIn(page, await createAdminClient());

  const routes = [{ screen: 'Integrations' }, { screen: 'SocialConnections' }];
  await captureRoutes(page, routes, 'not-configured', () =>
    expect(getText(page, /^Ask whoever runs/).first()).toBeVisible(),
  );
});
