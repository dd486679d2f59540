import { omit, pick } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { Integration } from '../../../models/Integration.js';
import { SkippedRecord } from '../../../models/SkippedRecord.js';
import { deleteRecords, findRecord, insertRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  exchangeCode,
  isVendorConfigured,
  startAuthorization,
} from '../../vendors/client/authorizations.js';
import { encryptJson } from '../../core/secrets/encryption.js';
import { SALES_VENDORS } from '../../vendors/registry/salesVendors.js';
import { createVendorApi } from '../../vendors/client/vendorApi.js';
import { CLEARED_FAILURE, describeFailure } from '../../vendors/client/vendorErrors.js';
import { queueSync, saveIntegration } from './integrations.js';

const NEW_ACCOUNT_SETTINGS = { writeBack: false, writeBackSince: null, stageMappings: [] };

export function listIntegrationProviders(vendors) {
  return Object.entries(SALES_VENDORS).map(([provider, { acceptsApiToken }]) => ({
    provider,
    isConfigured: isVendorConfigured(vendors[provider]),
    acceptsApiToken,
  }));
}

async function findOrCreateIntegration(context, provider) {
  const integration = await findRecord(context, Integration, { provider }, { lock: true });
  return integration ?? insertRecord(context, Integration, { provider });
}

/** Each account has its own links and settings, which apply again when it is reconnected. */
async function resolveIntegrationForAccount(context, provider, account) {
  const integration = await findOrCreateIntegration(context, provider);
  if (integration.accountId === null || integration.accountId === account.id) {
    return integration;
  }

  const { id, accountId, formerAccounts } = integration;
  await deleteRecords(context, SkippedRecord, { integrationId: id });
  return saveIntegration(context, integration, {
    ...(formerAccounts[account.id] ?? NEW_ACCOUNT_SETTINGS),
    formerAccounts: {
      ...omit(formerAccounts, [account.id]),
      [accountId]: pick(integration, Object.keys(NEW_ACCOUNT_SETTINGS)),
    },
    cursors: {},
    counts: { leads: 0, contacts: 0, opportunities: 0, skipped: 0 },
    firstSyncRunsWorkflows: false,
    lastSyncAt: null,
  });
}

/** Checks the credentials with the vendor, stores them and starts a sync. */
async function connectIntegration(context, vendors, { provider, credentials, ...values }) {
  const vendor = SALES_VENDORS[provider];
  const account = await vendor.getAccount(createVendorApi(vendor, vendors[provider], credentials));

  return runInTransaction(context, async (saveContext) => {
    const integration = await resolveIntegrationForAccount(saveContext, provider, account);
    await saveIntegration(saveContext, integration, {
      ...values,
      ...CLEARED_FAILURE,
      status: 'connected',
      reconnectNotified: false,
      accountId: account.id,
      accountName: account.name,
      encryptedCredentials: encryptJson(context, credentials),
    });
    return queueSync(saveContext, integration);
  });
}

export async function connectWithApiToken(context, vendors, { apiToken, ...values }) {
  const credentials = { apiToken: apiToken.trim() };
  try {
    return await connectIntegration(context, vendors, {
      ...values,
      credentials,
      authMethod: 'api_token',
    });
  } catch (error) {
    if (['ACCESS_REVOKED', 'PERMISSION_DENIED'].includes(error.code)) {
      throw new ValidationError(
        'INVALID_API_TOKEN',
        'apiToken',
        `apiToken was refused: ${error.message}`,
      );
    }
    throw error;
  }
}

export function authorizeIntegration(context, vendors, { provider, ...options }) {
  const vendor = SALES_VENDORS[provider];
  return startAuthorization(context, {
    provider,
    vendor,
    vendorSettings: vendors[provider],
    options,
  });
}

/** Returns the failure's code, which the synced record also carries, or null on success. */
export async function finishIntegrationAuthorization(authorization, vendors) {
  const { context, provider, options } = authorization;
  try {
    const credentials = await exchangeCode(
      SALES_VENDORS[provider],
      vendors[provider],
      authorization,
    );
    await connectIntegration(context, vendors, {
      ...options,
      provider,
      credentials,
      authMethod: 'oauth',
    });
    return null;
  } catch (error) {
    const failure = describeFailure(error);
    await runInTransaction(context, async (saveContext) =>
      saveIntegration(saveContext, await findOrCreateIntegration(saveContext, provider), failure),
    );
    return failure.lastErrorCode;
  }
}
