import { pick } from 'es-toolkit';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { getRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  exchangeCode,
  isVendorConfigured,
  startAuthorization,
} from '../../vendors/client/authorizations.js';
import { encryptJson } from '../../core/secrets/encryption.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import { createVendorApi } from '../../vendors/client/vendorApi.js';
import {
  CLEARED_FAILURE,
  describeFailure,
  VendorError,
} from '../../vendors/client/vendorErrors.js';
import { connectPage, saveConnection } from './socialConnections.js';

export function listSocialProviders(vendors) {
  return Object.keys(SOCIAL_VENDORS).map((provider) => ({
    provider,
    isConfigured: isVendorConfigured(vendors[provider]),
  }));
}

/** With `connectionId`, that connection's page is reconnected without another choice. */
export async function authorizeSocialConnection(context, vendors, { provider, connectionId }) {
  const connection = connectionId && (await getRecord(context, SocialConnection, connectionId));
  return startAuthorization(context, {
    provider,
    vendor: SOCIAL_VENDORS[provider],
    vendorSettings: vendors[provider],
    options: { pageId: connection?.pageId },
  });
}

async function listAuthorizedPages(authorization, vendors) {
  const vendor = SOCIAL_VENDORS[authorization.provider];
  const vendorSettings = vendors[authorization.provider];
  const credentials = await exchangeCode(vendor, vendorSettings, authorization);

  const pages = await vendor.listPages(createVendorApi(vendor, vendorSettings, credentials));
  if (pages.length === 0) {
    throw new VendorError('NO_PAGES', `The ${vendor.name} user administers no page`);
  }
  return pages.map((page) => ({ credentials, ...page }));
}

function saveConnectionWithoutPage({ context, provider }, values) {
  return runInTransaction(context, (saveContext) =>
    saveConnection(saveContext, { provider, pageId: null }, values),
  );
}

async function connectOrRequestPageChoice(authorization, vendors) {
  const { context, provider, options } = authorization;
  const pages = await listAuthorizedPages(authorization, vendors);

  const previousPage = pages.find((page) => page.id === options.pageId);
  if (previousPage) {
    await connectPage(context, vendors, provider, previousPage);
    return;
  }
  await saveConnectionWithoutPage(authorization, {
    ...CLEARED_FAILURE,
    status: 'choosing_page',
    availablePages: pages.map((page) => pick(page, ['id', 'name'])),
    encryptedCredentials: encryptJson(context, pages),
  });
}

/** Returns the failure's code, which the synced record also carries, or null on success. */
export async function finishSocialAuthorization(authorization, vendors) {
  try {
    await connectOrRequestPageChoice(authorization, vendors);
    return null;
  } catch (error) {
    const failure = describeFailure(error);
    await saveConnectionWithoutPage(authorization, {
      ...failure,
      status: 'error',
      availablePages: [],
      encryptedCredentials: null,
    });
    return failure.lastErrorCode;
  }
}
