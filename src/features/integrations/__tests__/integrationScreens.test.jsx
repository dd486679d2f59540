import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const PROVIDER_SETUPS = [
  { provider: 'salesforce', isConfigured: false, acceptsApiToken: false },
  { provider: 'hubspot', isConfigured: true, acceptsApiToken: true },
  { provider: 'pipedrive', isConfigured: false, acceptsApiToken: true },
];

async function renderIntegrations(integrationValues) {
  const workspace = await createTestWorkspace();
  const integration = workspace.saveRecord('integrations', {
    provider: 'hubspot',
    status: 'connected',
    syncState: 'idle',
    writeBack: false,
    stageMappings: [],
    counts: { leads: 1, contacts: 1200, opportunities: 3, skipped: 0 },
    lastSyncAt: new Date().toISOString(),
    ...integrationValues,
  });
  workspace.server.setResponse('GET /integration-providers', PROVIDER_SETUPS);
  const app = await renderScreen(workspace, 'Integrations');
  return { ...workspace, ...app, integration };
}

test('shows the counts of a connected tool', async () => {
  await renderIntegrations();

  expect(await screen.findByText('1 lead · 1,200 contacts · 3 deals')).toBeOnTheScreen();
});

test('offers no connection to a provider that the operator has not configured', async () => {
  await renderIntegrations();

  expect(await screen.findByText(/to set up Salesforce/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Salesforce' })).toBeNull();
});

test('shows the step of a running sync', async () => {
  const progress = { step: 'deals', stepIndex: 2, stepCount: 3, processedCount: 1500 };
  await renderIntegrations({ syncState: 'running', progress });

  expect(await screen.findByText('Importing deals · 1,500 so far')).toBeOnTheScreen();
});

test('offers Reconnect instead of Sync now after access is revoked', async () => {
  await renderIntegrations({ status: 'error', lastErrorCode: 'ACCESS_REVOKED' });

  expect(await screen.findByText(/HubSpot no longer lets Tercet in/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect: HubSpot' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Sync now/ })).toBeNull();
});

test('lists a tool in use before the others', async () => {
  await renderIntegrations();

  const [firstHeading] = await screen.findAllByRole('heading', { name: /Salesforce|HubSpot/ });

  expect(firstHeading).toHaveTextContent('HubSpot');
});

test('does not ask about the first import on reconnecting', async () => {
  await renderIntegrations({ status: 'error', lastErrorCode: 'ACCESS_REVOKED' });

  await pressButton('Reconnect: HubSpot');

  await screen.findByRole('heading', { name: 'Reconnect HubSpot' });
  expect(screen.queryByRole('switch')).toBeNull();
});

test('quotes the vendor’s explanation of a refusal', async () => {
  await renderIntegrations({
    status: 'error',
    lastErrorCode: 'VENDOR_REJECTED',
    lastError: 'Portal is locked',
  });

  expect(await screen.findByText('HubSpot said: “Portal is locked”')).toBeOnTheScreen();
});

test('shows lastError for a code from a newer server', async () => {
  const { server } = await renderIntegrations({
    status: 'error',
    lastErrorCode: 'SEAT_LIMIT',
    lastError: 'No seat is free',
  });
  server.contract.allowUnknownValue('SEAT_LIMIT');

  expect(await screen.findByText('No seat is free')).toBeOnTheScreen();
});

test('requests a sync', async () => {
  const { server, integration } = await renderIntegrations();
  server.setResponse(`POST /integrations/${integration.id}/sync`, integration);

  await pressButton('Sync now: HubSpot');

  expect(await screen.findByText('Sync started')).toBeOnTheScreen();
});

test('disables Sync now with the reason while offline', async () => {
  const { server, syncNow } = await renderIntegrations();

  server.faults.setReachable(false);
  await syncNow();

  expect(await screen.findByText('Changing integrations needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync now: HubSpot' })).toBeDisabled();
});

test('shows a refused API token beside its field', async () => {
  const { server } = await renderIntegrations();
  server.faults.failNextRequest('POST /integrations', 422, 'INVALID_API_TOKEN');

  await pressButton('Connect Pipedrive');
  await fillField('API token', 'mistyped');
  await pressButton('Connect');

  expect(await screen.findByText(/This token was not accepted/)).toBeOnTheScreen();
});

test('turns write-back on after showing what it will change', async () => {
  const { server, integration } = await renderIntegrations();
  const route = `PATCH /integrations/${integration.id}`;
  server.setResponse(route, integration);
  const changes = [{ field: 'amount', oldValue: '900.00', newValue: '1200.00' }];
  server.setResponse(`GET /integrations/${integration.id}/write-back-preview`, {
    unsentCounts: { leads: 4, contacts: 0, opportunities: 0 },
    updateCount: 1,
    updates: [{ recordType: 'opportunity', recordId: randomUUID(), name: 'Racking', changes }],
  });

  await pressButton('Manage: HubSpot');
  await pressControl('switch', 'Send changes to HubSpot');
  expect(await screen.findByText('$900.00 → $1,200.00')).toBeOnTheScreen();
  await pressButton('Turn on');

  await waitFor(() =>
    expect(server.listRequests(route)).toMatchObject([{ body: { writeBack: true } }]),
  );
});

test.each([
  ['CURRENCY_MISMATCH', 'EUR', /It is in EUR and this workspace uses USD/],
  ['INVALID_VALUE', 'email', 'Its email address is not valid.'],
  ['INVALID_VALUE', 'lostReason', /a value that Tercet can’t store/],
  ['STAGE_NOT_MAPPED', 'Demo', 'No HubSpot stage is mapped to “Demo”.'],
])('explains a record skipped for %s with detail %s', async (reasonCode, detail, expectedText) => {
  const { server, integration } = await renderIntegrations();
  server.setResponse(`GET /integrations/${integration.id}/skipped-records`, [
    {
      id: randomUUID(),
      direction: 'import',
      recordType: 'opportunity',
      name: 'Lyon',
      reasonCode,
      detail,
    },
  ]);

  await pressButton('Manage: HubSpot');
  await pressButton(/Skipped records/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
