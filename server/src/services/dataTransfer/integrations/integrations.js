import { omit } from 'es-toolkit';
import { ConflictError } from '../../../errors.js';
import { Integration } from '../../../models/Integration.js';
import { Stage } from '../../../models/Stage.js';
import { enqueueJobAfterCommit } from '../../../queues/jobQueue.js';
import { findRecords, getRecord, updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { SALES_VENDORS } from '../../vendors/registry/salesVendors.js';
import { CLEARED_FAILURE } from '../../vendors/client/vendorErrors.js';
import { resetSkippedWrites } from './skippedRecords.js';
import { applyStageChoices } from './stageMappings.js';

export const INTEGRATION_SYNC_QUEUE_NAME = 'integration-sync';

export async function saveIntegration(context, { id }, values) {
  const changes = { ...values, updatedAt: context.editedAt };
  const [integration] = await updateRecords(context, Integration, { id }, changes);
  return integration;
}

/** Queues a full sync. A running one stops at its next step and starts again from its cursors. */
export function queueSync(context, integration) {
  enqueueJobAfterCommit(context, INTEGRATION_SYNC_QUEUE_NAME, integration);
  return saveIntegration(context, integration, {
    syncState: 'queued',
    progress: null,
    checkpoint: null,
    lastFullSyncAt: null,
    nextSyncAt: context.editedAt,
  });
}

function needsReconnect({ status, lastErrorCode }) {
  return status === 'disconnected' || (status === 'error' && lastErrorCode === 'ACCESS_REVOKED');
}

export function requestSync(requestContext, integrationId) {
  return runInTransaction(requestContext, async (context) => {
    const integration = await getRecord(context, Integration, integrationId, { lock: true });
    if (needsReconnect(integration)) {
      throw new ConflictError(
        'RECONNECT_REQUIRED',
        `Integration "${integrationId}" has no valid credentials`,
      );
    }

    // A scheduled sync repeats a skipped write only after its record changes.
    await resetSkippedWrites(context, integrationId);
    return queueSync(context, integration);
  });
}

/** Dropping the opportunity cursors makes the next sync read every opportunity, and so move it. */
async function buildMappingChanges(context, integration, choices) {
  const stages = await findRecords(context, Stage);
  const opportunityCollectionNames = SALES_VENDORS[integration.provider].collections
    .filter((collection) => collection.step === 'deals')
    .map((collection) => collection.name);

  return {
    stageMappings: applyStageChoices(stages, integration.stageMappings, choices),
    cursors: omit(integration.cursors, opportunityCollectionNames),
  };
}

export function updateIntegration(requestContext, integrationId, { writeBack, stageMappings }) {
  return runInTransaction(requestContext, async (context) => {
    const integration = await getRecord(context, Integration, integrationId, { lock: true });
    const isEnablingWriteBack = writeBack && !integration.writeBack;

    const savedIntegration = await saveIntegration(context, integration, {
      writeBack,
      writeBackSince: isEnablingWriteBack ? context.editedAt : integration.writeBackSince,
      ...(stageMappings && (await buildMappingChanges(context, integration, stageMappings))),
    });
    return needsReconnect(integration) ? savedIntegration : queueSync(context, savedIntegration);
  });
}

/** Keeps the links, cursors and settings, so that a reconnect continues where it stopped. */
export function disconnectIntegration(requestContext, integrationId) {
  return runInTransaction(requestContext, async (context) => {
    const integration = await getRecord(context, Integration, integrationId, { lock: true });
    return saveIntegration(context, integration, {
      ...CLEARED_FAILURE,
      status: 'disconnected',
      encryptedCredentials: null,
      syncState: 'idle',
      progress: null,
      checkpoint: null,
      nextSyncAt: null,
    });
  });
}
