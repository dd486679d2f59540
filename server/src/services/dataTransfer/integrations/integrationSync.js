import { once } from 'es-toolkit';
import { Op } from 'sequelize';
import { Integration } from '../../../models/Integration.js';
import { isPostponement } from '../../../queues/jobQueue.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { SALES_VENDORS } from '../../vendors/registry/salesVendors.js';
import { createStoredVendorApi } from '../../vendors/client/vendorApi.js';
import {
  CLEARED_FAILURE,
  describeFailure,
  isAccessFailure,
} from '../../vendors/client/vendorErrors.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { readAccountSetup } from './accountSetup.js';
import { importCollections } from './collectionImport.js';
import { countSyncedRecords } from './links.js';
import { pruneSkippedRecords } from './skippedRecords.js';
import { commitSyncState, SyncSupersededError } from './syncState.js';
import { writeBackChanges } from './writeBack.js';

const SYNC_INTERVAL_MS = 15 * 60_000;
const FULL_SYNC_INTERVAL_MS = 3 * 60 * 60_000;
const MIN_RETRY_DELAY_MS = 60_000;

export function findDueIntegrations() {
  return queryRows(
    {},
    `SELECT integrations.id, workspace_id AS "workspaceId"
     FROM integrations JOIN workspaces ON workspaces.id = workspace_id
     WHERE next_sync_at <= now() AND workspaces.deleted_at IS NULL`,
  );
}

/** `nextSyncAt` stays in the past until the sync ends, so a killed worker's sync is due again. */
async function claimDueIntegration(context, id) {
  const condition = { id, nextSyncAt: { [Op.lte]: new Date() } };
  const [integration] = await runInTransaction(context, (claimContext) =>
    updateRecords(claimContext, Integration, condition, { syncState: 'running' }),
  );
  return integration;
}

function buildInitialCheckpoint({ lastFullSyncAt }) {
  const startedAt = new Date();
  const isFullSync = startedAt - (lastFullSyncAt ?? 0) >= FULL_SYNC_INTERVAL_MS;
  return { startedAt, isFullSync, importedCollectionNames: [] };
}

/**
 * Returns `context.sync`: what every step of one sync shares. A sync that yielded, or whose worker
 * died, has a stored checkpoint.
 */
async function prepareSync(context, integration, vendors) {
  const checkpoint = integration.checkpoint ?? buildInitialCheckpoint(integration);
  const startedAt = new Date(checkpoint.startedAt);
  const vendor = SALES_VENDORS[integration.provider];
  const callApi = createStoredVendorApi(context, {
    model: Integration,
    record: integration,
    vendor,
    vendorSettings: vendors[integration.provider],
  });

  const account = await vendor.getAccount(callApi);
  const { isFullSync } = checkpoint;
  const sync = { integration, checkpoint, startedAt, isFullSync, vendor, callApi, account };
  return { ...sync, loadAccountSetup: once(() => readAccountSetup({ ...context, sync })) };
}

/** Imports first, so that the write-back sends only the edits that won. */
async function exchangeChanges(context) {
  const { integration, isFullSync, startedAt, loadAccountSetup } = context.sync;
  if (isFullSync) {
    await loadAccountSetup();
  }

  const { checkpoint, refusal } = await importCollections(context);
  if (integration.writeBack) {
    await writeBackChanges(context, checkpoint);
  }

  if (refusal) {
    throw refusal;
  }
  if (isFullSync) {
    await commitSyncState(context, { lastFullSyncAt: startedAt });
  }
}

function buildSuccessOutcome() {
  return {
    ...CLEARED_FAILURE,
    status: 'connected',
    reconnectNotified: false,
    lastSyncAt: new Date(),
    nextSyncAt: new Date(Date.now() + SYNC_INTERVAL_MS),
  };
}

/** A rate limit only postpones the sync. Revoked access stops the schedule until a reconnect. */
function buildFailureOutcome(error) {
  const delayMs = Math.max(error.retryAfterMs ?? SYNC_INTERVAL_MS, MIN_RETRY_DELAY_MS);
  return {
    ...describeFailure(error),
    status: error.code === 'VENDOR_RATE_LIMITED' ? 'connected' : 'error',
    nextSyncAt: error.code === 'ACCESS_REVOKED' ? null : new Date(Date.now() + delayMs),
  };
}

/** A successful sync or a reconnect clears `reconnectNotified`; a failure of another kind does not. */
async function notifyOfAccessFailure(context, integration) {
  if (!isAccessFailure(integration) || integration.reconnectNotified) {
    return;
  }

  await updateRecords(context, Integration, { id: integration.id }, { reconnectNotified: true });
  await notifyAdmins(context, {
    kind: 'integration_reconnect_required',
    title: SALES_VENDORS[integration.provider].name,
    parentType: 'integration',
    parentId: integration.id,
  });
}

async function saveOutcome(context, integration, outcome) {
  await pruneSkippedRecords(context);
  const counts = await countSyncedRecords({ ...context, sync: { integration } });

  const condition = { id: integration.id, syncState: 'running' };
  const values = { ...outcome, counts, syncState: 'idle', progress: null, checkpoint: null };
  await runInTransaction(context, async (saveContext) => {
    const [savedIntegration] = await updateRecords(saveContext, Integration, condition, values);
    if (savedIntegration) {
      await notifyOfAccessFailure(saveContext, savedIntegration);
    }
  });
}

async function runSync(context, integration, vendors) {
  try {
    await exchangeChanges({ ...context, sync: await prepareSync(context, integration, vendors) });
    await saveOutcome(context, integration, buildSuccessOutcome());
  } catch (error) {
    if (isPostponement(error)) {
      throw error;
    }
    if (!(error instanceof SyncSupersededError)) {
      await saveOutcome(context, integration, buildFailureOutcome(error));
    }
  }
}

/** Syncs the integration while it is due, which it is again after a request during a sync. */
export async function syncIntegration({ id, workspaceId }, vendors, yieldIfDue) {
  const context = await findSystemContext(workspaceId, 'integration', id);
  let integration = context && (await claimDueIntegration(context, id));

  while (integration) {
    await runSync({ ...context, yieldIfDue }, integration, vendors);
    integration = await claimDueIntegration(context, id);
  }
}
