import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { CaptureSource } from '../../../models/CaptureSource.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import {
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { decryptJson, encryptJson } from '../../core/secrets/encryption.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import { createVendorApi } from '../../vendors/client/vendorApi.js';
import { CLEARED_FAILURE } from '../../vendors/client/vendorErrors.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { createConnectionApi } from './connectionAccess.js';
import { resumeLeadEvents } from './leadEvents.js';

/** Saves the workspace's one connection for a provider and `pageId`, which can be null. */
export async function saveConnection(context, { provider, pageId }, values) {
  const changes = { ...values, updatedAt: context.editedAt };
  const [connection] = await updateRecords(
    context,
    SocialConnection,
    { provider, pageId },
    changes,
  );
  return connection ?? insertRecord(context, SocialConnection, { ...values, provider, pageId });
}

/** A subscription belongs to the operator's app, so all workspaces that connect a page share it. */
function findSubscribedConnection(condition) {
  return SocialConnection.findOne({
    where: { ...condition, status: ['connected', 'error'] },
    raw: true,
  });
}

async function enableCaptureSource(context, provider, page) {
  const connection = await findRecord(context, SocialConnection, { provider, pageId: page.id });
  if (!connection) {
    const name = truncateVendorText(`${SOCIAL_VENDORS[provider].name}: ${page.name}`);
    const source = await insertRecord(context, CaptureSource, { kind: 'social', name });
    return source.id;
  }

  if (connection.status === 'disconnected') {
    await updateRecords(
      context,
      CaptureSource,
      { id: connection.captureSourceId },
      { enabled: true },
    );
  }
  return connection.captureSourceId;
}

/** The connection without a page becomes the page's, unless the page already has one. */
async function resolvePageChoice(context, { provider, pageId }) {
  if (await findRecord(context, SocialConnection, { provider, pageId })) {
    await deleteRecords(context, SocialConnection, { provider, pageId: null });
  } else {
    await updateRecords(context, SocialConnection, { provider, pageId: null }, { pageId });
  }
}

/** @param {{ id: string, name: string, credentials: object }} page */
export async function connectPage(context, vendors, provider, page) {
  const vendor = SOCIAL_VENDORS[provider];
  const identity = { provider, pageId: page.id };
  const callApi = createVendorApi(vendor, vendors[provider], page.credentials);
  const subscribedConnection = await findSubscribedConnection(identity);
  const subscriptions = await vendor.subscribeToLeads(callApi, page.id, {
    webhookUrl: `${settings.publicUrl}/webhooks/${provider}`,
    existingSubscriptions: subscribedConnection?.subscriptions ?? [],
  });

  return runInTransaction(context, async (saveContext) => {
    const captureSourceId = await enableCaptureSource(saveContext, provider, page);
    await resolvePageChoice(saveContext, identity);

    const connection = await saveConnection(saveContext, identity, {
      ...CLEARED_FAILURE,
      status: 'connected',
      availablePages: [],
      pageName: page.name,
      captureSourceId,
      subscriptions,
      encryptedCredentials: encryptJson(context, page.credentials),
    });
    await resumeLeadEvents(saveContext, connection);
    return connection;
  });
}

export async function choosePage(context, vendors, connectionId, pageId) {
  const connection = await getRecord(context, SocialConnection, connectionId);
  const pages =
    connection.status === 'choosing_page'
      ? decryptJson(context, connection.encryptedCredentials)
      : [];

  const page = pages.find(({ id }) => id === pageId);
  if (!page) {
    throw new ValidationError(
      'PAGE_NOT_AVAILABLE',
      'pageId',
      `pageId must be one of availablePages, received "${pageId}"`,
    );
  }
  return connectPage(context, vendors, connection.provider, page);
}

/** A failure is only logged: events for a disconnected page are ignored. */
async function cancelSubscriptions(context, vendors, connection) {
  const { id, provider, pageId, subscriptions } = connection;
  if (
    subscriptions.length === 0 ||
    (await findSubscribedConnection({ provider, pageId, id: { [Op.ne]: id } }))
  ) {
    return;
  }

  try {
    const callApi = createConnectionApi(context, vendors, connection);
    for (const subscription of subscriptions) {
      await SOCIAL_VENDORS[provider].cancelSubscription(callApi, subscription);
    }
  } catch (error) {
    logger.warn({ err: error, connectionId: id }, 'Cannot cancel the lead subscriptions');
  }
}

export async function disconnectPage(context, vendors, connectionId) {
  const connection = await getRecord(context, SocialConnection, connectionId);
  await cancelSubscriptions(context, vendors, connection);

  await runInTransaction(context, async (saveContext) => {
    if (connection.pageId === null) {
      await deleteRecords(saveContext, SocialConnection, { id: connectionId });
      return;
    }
    await updateRecords(
      saveContext,
      CaptureSource,
      { id: connection.captureSourceId },
      { enabled: false },
    );
    await saveConnection(saveContext, connection, {
      ...CLEARED_FAILURE,
      status: 'disconnected',
      subscriptions: [],
      encryptedCredentials: null,
    });
  });
}
