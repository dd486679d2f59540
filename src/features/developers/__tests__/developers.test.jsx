import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const TOKEN = 'tercet_0123456789abcdef';
const API_KEY = { name: 'Website', role: 'manager', tokenSuffix: 'cdef' };
const ENDPOINT = {
  url: 'https://example.com/events',
  eventTypes: ['leads.created'],
  enabled: true,
};

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

describe('a new API key', () => {
  beforeEach(async () => {
    workspace.server.setResponse('POST /api-keys', { ...API_KEY, id: randomUUID(), token: TOKEN });
    await renderScreen(workspace, 'ApiKeys');
    await pressButton('Create a key');
    await fillField('Name', 'Website');
    await chooseOption(/^Sales manager/);
    await pressButton('Create key');
    await screen.findByText(TOKEN);
  });

  test('is copied to the clipboard', async () => {
    await pressButton('Copy');

    expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith(TOKEN);
  });

  test('is not left uncopied without a question', async () => {
    await pressButton('Done');

    expect(await screen.findByText('Leave without copying?')).toBeOnTheScreen();
  });

  test('is listed without its token afterwards', async () => {
    await pressButton('Copy');
    await screen.findByText('Copied');

    await pressButton('Done');

    expect(await screen.findByText('Sales manager · ends in cdef')).toBeOnTheScreen();
    expect(screen.queryByText(TOKEN)).toBeNull();
  });
});

test('revokes a key after a confirmation', async () => {
  const apiKey = workspace.saveRecord('api-keys', API_KEY);
  const revokedKey = { ...apiKey, version: 2, revokedAt: new Date().toISOString() };
  workspace.server.setResponse(`DELETE /api-keys/${apiKey.id}`, revokedKey);
  await renderScreen(workspace, 'ApiKeys');

  await pressButton(/^Website/);
  await pressButton('Revoke key');
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

describe('a new webhook', () => {
  beforeEach(async () => {
    await renderScreen(workspace, 'WebhookForm');
    await fillField('Address', ENDPOINT.url);
  });

  test('needs an event', async () => {
    await pressButton('Add webhook');

    expect(await screen.findByText('Choose at least one event.')).toBeOnTheScreen();
  });

  test('is created with the chosen events, and shows its secret', async () => {
    const { server } = workspace;
    server.setResponse('POST /webhook-endpoints', {
      ...ENDPOINT,
      id: randomUUID(),
      secret: 'whsec_1',
    });

    await pressControl('checkbox', 'Deal updated');
    await pressButton('Add webhook');

    expect(await screen.findByText('whsec_1')).toBeOnTheScreen();
    expect(server.listRequests('POST /webhook-endpoints')[0].body).toEqual({
      url: ENDPOINT.url,
      eventTypes: ['opportunities.updated'],
    });
  });

  test('shows why its address is refused', async () => {
    workspace.server.faults.failNextRequest(
      'POST /webhook-endpoints',
      400,
      'WEBHOOK_ADDRESS_REFUSED',
    );

    await pressControl('checkbox', 'Lead created');
    await pressButton('Add webhook');

    expect(await screen.findByText(/^Use a public address/)).toBeOnTheScreen();
  });
});

describe('a webhook with a failed delivery', () => {
  const delivery = {
    id: randomUUID(),
    eventType: 'leads.created',
    recordTitle: 'Priya Raman',
    status: 'failed',
    attemptCount: 13,
    failureReason: 'error_status',
    responseStatus: 500,
  };
  let endpointPath;

  beforeEach(async () => {
    const { id } = workspace.saveRecord('webhook-endpoints', ENDPOINT);
    endpointPath = `/webhook-endpoints/${id}`;
    workspace.server.setResponse(`GET ${endpointPath}/deliveries`, [delivery]);
    await renderScreen(workspace, 'WebhookDetail', { id });
    await screen.findByText('Failed · Error 500');
  });

  test('sends the delivery again', async () => {
    const result = { ...delivery, status: 'delivered', failureReason: null, responseStatus: 200 };
    workspace.server.setResponse(`POST /webhook-deliveries/${delivery.id}/resend`, result);

    await pressButton(/^Lead created/);
    await pressButton('Send again');

    expect(await screen.findByText('The event was delivered')).toBeOnTheScreen();
  });

  test('says why a test failed', async () => {
    const result = { ...delivery, failureReason: 'timeout', responseStatus: null };
    workspace.server.setResponse(`POST ${endpointPath}/test`, result);

    await pressButton('Send a test');

    expect(await screen.findByText('Not delivered. No answer in time.')).toBeOnTheScreen();
  });

  test('pauses from its switch', async () => {
    await pressControl('switch', 'Send events');

    expect(await screen.findByText(/^Paused\. Changes/)).toBeOnTheScreen();
  });
});
