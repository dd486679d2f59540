import { Integration } from '../../../models/Integration.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';

/** An admin disconnected, changed a setting or asked for a new sync while this one ran. */
export class SyncSupersededError extends Error {}

/** Updates the integration inside a transaction, or throws SyncSupersededError. */
export async function updateRunningSync(context, values) {
  const { id } = context.sync.integration;
  const [integration] = await updateRecords(
    context,
    Integration,
    { id, syncState: 'running' },
    values,
  );
  if (!integration) {
    throw new SyncSupersededError(`syncState of integration "${id}" is no longer "running"`);
  }
}

export function commitSyncState(context, values) {
  return runInTransaction(context, (saveContext) => updateRunningSync(saveContext, values));
}

export function buildProgress({ sync }, step, processedCount) {
  const importSteps = new Set(sync.vendor.collections.map((collection) => collection.step));
  const steps = sync.integration.writeBack ? [...importSteps, 'write_back'] : [...importSteps];
  return { step, stepIndex: steps.indexOf(step), stepCount: steps.length, processedCount };
}
