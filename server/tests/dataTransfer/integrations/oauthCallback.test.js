import { expect, test } from 'vitest';
import { OAuthState } from '../../../src/models/OAuthState.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { answerConsent, createSalesScenario } from '../../helpers/vendorFixtures.js';

test('links the callback page back to the app', async () => {
  const { account, requestAuthorization } = await createSalesScenario('hubspot');

  const page = await createHttpClient().get(await answerConsent(requestAuthorization(), account));

  expect(page.text).toContain('href="tercet://integrations"');
});

test('accepts a state only once', async () => {
  const { account, requestAuthorization } = await createSalesScenario('hubspot');
  const callbackPath = await answerConsent(requestAuthorization(), account);

  const responses = await Promise.all([
    createHttpClient().get(callbackPath),
    createHttpClient().get(callbackPath),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

test('refuses an expired state', async () => {
  const { admin, account, requestAuthorization } = await createSalesScenario('hubspot');
  const callbackPath = await answerConsent(requestAuthorization(), account);
  await OAuthState.update(
    { expiresAt: new Date(0) },
    { where: { workspaceId: admin.workspace.id } },
  );

  const page = await createHttpClient().get(callbackPath);

  expect(page.text).toContain('This link has expired');
  expect(await admin.getData('/integrations')).toEqual([]);
});

test('reports a declined consent in the synced record', async () => {
  const { connectAccount } = await createSalesScenario('salesforce');

  expect(await connectAccount({}, null)).toMatchObject({
    status: 'disconnected',
    lastErrorCode: 'AUTHORIZATION_DENIED',
  });
});
