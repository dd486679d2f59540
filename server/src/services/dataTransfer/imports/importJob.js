import { noop } from 'es-toolkit';
import { isTransientDatabaseError } from '../../../errors.js';
import { Import } from '../../../models/Import.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { isPostponement } from '../../../queues/jobQueue.js';
import {
  countRecords,
  deleteRecords,
  findRecord,
  updateRecords,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { importRemainingRows } from './batchScheduling.js';
import { deleteOwnerNotifications, notifyOwners } from './importNotifications.js';
import { undoNextBatch } from './importUndo.js';

export function findActiveImports() {
  return Import.findAll({
    attributes: ['id', 'workspaceId'],
    where: { state: ['running', 'undoing'] },
    raw: true,
  });
}

/** The lock serializes two jobs for one import. Returns null for another state. */
function lockImportInState(context, id, state) {
  return findRecord(context, Import, { id, state }, { lock: true });
}

/** An import with rows left stays running, and the sweep enqueues it again. */
async function completeImport(context, id) {
  const importRecord = await lockImportInState(context, id, 'running');
  if (!importRecord || (await countRecords(context, ImportChunk, { importId: id })) > 0) {
    return;
  }
  await notifyOwners(context, importRecord);
  await updateRecords(context, Import, { id }, { state: 'completed', finishedAt: new Date() });
}

/** Returns whether batches remain. */
async function advanceUndo(context, id) {
  const importRecord = await lockImportInState(context, id, 'undoing');
  if (!importRecord) {
    return false;
  }
  if (await undoNextBatch(context, importRecord)) {
    return true;
  }
  await deleteOwnerNotifications(context, importRecord);
  await deleteRecords(context, ImportChunk, { importId: id });
  await updateRecords(context, Import, { id }, { state: 'undone' });
  return false;
}

async function processImport(systemContext, id) {
  const importRecord = await findRecord(systemContext, Import, { id });
  // Each owner gets one notification when the import completes.
  const bulkContext = { ...systemContext, skipsNotifications: true, skipsWorkflows: true };

  if (importRecord?.state === 'running') {
    const skipsWorkflows = !importRecord.runWorkflows;
    await importRemainingRows({ ...bulkContext, skipsWorkflows }, importRecord);
    await runInTransaction(systemContext, (context) => completeImport(context, id));
  }

  if (importRecord?.state === 'undoing') {
    while (await runInTransaction(bulkContext, (context) => advanceUndo(context, id))) {
      await systemContext.yieldIfDue();
    }
  }
}

/** Each batch commits with its progress, so the job can stop at any point and run again. */
export async function runImportJob({ workspaceId, id }, remainingAttemptCount, yieldIfDue = noop) {
  const context = await findSystemContext(workspaceId, 'import', id);
  if (!context) {
    return;
  }

  try {
    await processImport({ ...context, yieldIfDue }, id);
  } catch (error) {
    // After a database outage the import stays running, and the sweep enqueues it again.
    const isResumable = isTransientDatabaseError(error) || isPostponement(error);
    if (remainingAttemptCount <= 0 && !isResumable) {
      await updateRecords(
        context,
        Import,
        { id, state: 'running' },
        { state: 'failed', finishedAt: new Date() },
      );
    }
    throw error;
  }
}
