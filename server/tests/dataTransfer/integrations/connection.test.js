import { describe, expect, onTestFinished, test } from 'vitest';
import { Integration } from '../../../src/models/Integration.js';
import { encryptJson } from '../../../src/services/core/secrets/encryption.js';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem, readData } from '../../helpers/apiClient.js';
import { dependencies, vendorMocks } from '../../helpers/testServer.js';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

function removeAppCredentials(provider) {
  const vendorSettings = dependencies.vendors[provider];
  dependencies.vendors[provider] = { ...vendorSettings, clientId: undefined };
  onTestFinished(() => {
    dependencies.vendors[provider] = vendorSettings;
  });
}

describe.each(SALES_PROVIDERS)('%s', (provider) => {
  test('connects through OAuth', async () => {
    const { connectAccount } = await createSalesScenario(provider);

    expect(await connectAccount()).toMatchObject({
      status: 'connected',
      authMethod: 'oauth',
      lastError: null,
    });
  });

  test('refreshes an expired token again with the rotated refresh token', async () => {
    const { account, connectAccount, runSync } = await createSalesScenario(provider);
    await connectAccount();
    account.invalidateTokens('access');
    await runSync();
    account.invalidateTokens('access');

    const integration = await runSync();

    expect(integration).toMatchObject({ status: 'connected', lastError: null });
    expect(account.refreshCount).toBe(2);
  });

  test('keeps a rotated refresh token when the sync then fails', async () => {
    const { account, connectAccount, runSync } = await createSalesScenario(provider);
    await connectAccount();
    account.invalidateTokens('access');
    account.injectFault('outage');
    await runSync();
    account.invalidateTokens('access');

    expect(await runSync()).toMatchObject({ status: 'connected' });
  });

  test('stops the schedule when access is revoked', async () => {
    const { account, connectAccount, runSync } = await createSalesScenario(provider);
    await connectAccount();
    account.revokeAccess();

    expect(await runSync()).toMatchObject({
      status: 'error',
      lastErrorCode: 'ACCESS_REVOKED',
      lastError: 'expired access/refresh token',
      nextSyncAt: null,
    });
  });

  test('reconnects after revoked access without duplicates', async () => {
    const { admin, account, addOpportunity, connectAccount, runSync } =
      await createSalesScenario(provider);
    addOpportunity({ modifiedAt: new Date() });
    await connectAccount();
    account.revokeAccess();
    await runSync();

    expect(await connectAccount()).toMatchObject({ status: 'connected', lastErrorCode: null });
    expect(await admin.getData('/opportunities')).toHaveLength(1);
  });
});

describe.each(['hubspot', 'pipedrive'])('%s API token', (provider) => {
  test('imports without app credentials', async () => {
    const { admin, account, addOpportunity, waitForSync } = await createSalesScenario(provider);
    removeAppCredentials(provider);
    addOpportunity();

    await admin.http
      .post('/integrations')
      .send({ provider, apiToken: ` ${account.issueToken('api')}\n` });

    expect(await waitForSync()).toMatchObject({
      authMethod: 'api_token',
      counts: { opportunities: 1 },
    });
  });

  test('is refused when the vendor does not know it', async () => {
    const { admin } = await createSalesScenario(provider);

    const response = await admin.http.post('/integrations').send({ provider, apiToken: 'unknown' });

    expect(response.body.error.code).toBe('INVALID_API_TOKEN');
  });

  test('is neither returned nor stored as plain text', async () => {
    const { admin, account } = await createSalesScenario(provider);
    const apiToken = account.issueToken('api');

    const integration = await readData(
      admin.http.post('/integrations').send({ provider, apiToken }),
    );

    const row = await Integration.findOne({ where: { id: integration.id }, raw: true });
    expect(JSON.stringify([integration, row])).not.toContain(apiToken);
    expect(integration).not.toHaveProperty('encryptedCredentials');
  });
});

test.each(['salesforce', 'pipedrive'])(
  'sends no token to an unexpected %s API origin',
  async (provider) => {
    // The same mock under another host name, so that a request that slipped through is recorded.
    const apiUrl = new URL(dependencies.vendors[provider].apiUrl).origin.replace(
      '127.0.0.1',
      'localhost',
    );
    const { account, connectAccount } = await createSalesScenario(provider, { apiUrl });

    const integration = await connectAccount();

    expect(integration).toMatchObject({
      status: 'disconnected',
      lastErrorCode: 'UNTRUSTED_VENDOR_URL',
    });
    expect(account.requests).toEqual([]);
  },
);

test('refuses a note on an integration', async () => {
  const { admin, connectAccount } = await createSalesScenario('hubspot');
  const { id: parentId } = await connectAccount();
  const note = { kind: 'note', body: 'Renew in May', parentType: 'integration', parentId };

  const result = await admin.submitItem(buildCreateItem('activities', note));

  expect(result).toMatchObject({ status: 'rejected', error: { code: 'VALIDATION_FAILED' } });
});

test('requires a reconnect when the stored credentials cannot be decrypted', async () => {
  const { connectAccount, runSync } = await createSalesScenario('hubspot');
  const { id } = await connectAccount();
  const encryptedCredentials = encryptJson({ workspaceId: 'another workspace' }, {});
  await Integration.update({ encryptedCredentials }, { where: { id } });

  expect(await runSync()).toMatchObject({ lastErrorCode: 'ACCESS_REVOKED', nextSyncAt: null });
});

test('refuses to authorize a provider without app credentials', async () => {
  const { requestAuthorization } = await createSalesScenario('salesforce');
  removeAppCredentials('salesforce');

  const response = await requestAuthorization();

  expect(response.body.error.code).toBe('PROVIDER_NOT_CONFIGURED');
});

test('lists a provider without app credentials as not configured', async () => {
  const { admin } = await createSalesScenario('salesforce');
  removeAppCredentials('salesforce');

  expect(await admin.getData('/integration-providers')).toContainEqual({
    provider: 'salesforce',
    isConfigured: false,
    acceptsApiToken: false,
  });
});

test('erases the credentials on disconnect', async () => {
  const { admin, connectAccount, buildPath } = await createSalesScenario('hubspot');
  const { id } = await connectAccount();

  await admin.http.post(await buildPath('/disconnect'));

  const row = await Integration.findOne({ where: { id }, raw: true });
  expect(row).toMatchObject({
    status: 'disconnected',
    encryptedCredentials: null,
    nextSyncAt: null,
  });
});

test('keeps the imported records on disconnect', async () => {
  const { admin, addOpportunity, connectAccount, buildPath } = await createSalesScenario('hubspot');
  addOpportunity();
  await connectAccount();

  await readData(admin.http.post(await buildPath('/disconnect')));

  expect(await admin.getData('/opportunities')).toHaveLength(1);
});

test("does not apply one account's ids to another account's records", async () => {
  const { admin, addOpportunity, connectAccount } = await createSalesScenario('pipedrive');
  const { id } = addOpportunity();
  await connectAccount();
  const otherAccount = vendorMocks.pipedrive.createAccount();
  otherAccount.addRecord('opportunities', { id, title: 'Another deal' });

  await connectAccount({}, otherAccount);

  expect(await admin.getData('/opportunities')).toHaveLength(2);
});

test.each(['/sync', '/disconnect'])('refuses %s for a manager', async (suffix) => {
  const { admin, connectAccount, buildPath } = await createSalesScenario('hubspot');
  await connectAccount();
  const manager = await addMemberClient(admin, 'manager');

  const response = await manager.http.post(await buildPath(suffix));

  expect(response.status).toBe(403);
});
