import { isTransientDatabaseError } from '../../errors.js';
import { Import } from '../../models/Import.js';
import { ImportChunk } from '../../models/ImportChunk.js';
import { notifyMember } from '../notifications/notifications.js';
import { deleteRecords, findRecord, updateRecords } from '../records/recordStore.js';
import { queryRows, runInTransaction } from '../records/transactions.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';
import { importNextBatch } from './importBatches.js';
import { undoNextBatch } from './importUndo.js';

const RECORD_NOUN_BY_ENTITY = { leads: 'lead', opportunities: 'deal' };

// A large import outgrows the statistics before autovacuum renews them, and a foreign key check
// that was planned for a small table then scans it for every row.
const ANALYZE_AFTER_STEP_COUNTS = [3, 30];

export function findActiveImports() {
  return Import.findAll({
    attributes: ['id', 'workspaceId'],
    where: { state: ['running', 'undoing'] },
    raw: true,
  });
}

async function notifyOwners(context, { id: importId, entity, fileName }) {
  const ownerCounts = await queryRows(
    context,
    `SELECT owner_id AS "ownerId", count(*)::integer AS "recordCount" FROM import_rows
     WHERE workspace_id = $workspaceId AND import_id = $importId AND owner_id IS NOT NULL
     GROUP BY owner_id`,
    { importId },
  );

  for (const { ownerId, recordCount } of ownerCounts) {
    const noun = RECORD_NOUN_BY_ENTITY[entity] + (recordCount === 1 ? '' : 's');
    await notifyMember(context, ownerId, {
      kind: `${entity}_imported`,
      title: `${recordCount.toLocaleString('en-US')} ${noun} from ${fileName}`,
    });
  }
}

async function advanceImport(context, importRecord) {
  if (await importNextBatch(context, importRecord)) {
    return;
  }
  await notifyOwners(context, importRecord);
  await updateRecords(
    context,
    Import,
    { id: importRecord.id },
    { state: 'completed', finishedAt: new Date() },
  );
}

async function advanceUndo(context, importRecord) {
  if (await undoNextBatch(context, importRecord)) {
    return;
  }
  await deleteRecords(context, ImportChunk, { importId: importRecord.id });
  await updateRecords(context, Import, { id: importRecord.id }, { state: 'undone' });
}

const ADVANCE_FUNCTION_BY_STATE = { running: advanceImport, undoing: advanceUndo };

/**
 * Does one batch of an import's or undo's work, and returns false when there is none. The lock
 * makes two jobs for one import take turns.
 */
async function runNextStep(context, importId) {
  const importRecord = await findRecord(context, Import, { id: importId }, { lock: true });
  const advanceState = ADVANCE_FUNCTION_BY_STATE[importRecord?.state];
  await advanceState?.(context, importRecord);
  return Boolean(advanceState);
}

/** Analyzing every column would take seconds, and key lookups depend only on this one. */
function analyzeImportedTables(context) {
  return queryRows(
    context,
    `ANALYZE (SKIP_LOCKED)
       leads (workspace_id), contacts (workspace_id), opportunities (workspace_id)`,
  );
}

async function runSteps(context, importId) {
  let stepCount = 0;
  while (await runInTransaction(context, (stepContext) => runNextStep(stepContext, importId))) {
    stepCount += 1;
    if (ANALYZE_AFTER_STEP_COUNTS.includes(stepCount)) {
      await analyzeImportedTables(context);
    }
  }
}

/** Each batch commits with its progress, so the job can stop at any point and run again. */
export async function runImportJob({ workspaceId, id }, remainingAttemptCount) {
  const context = await findSystemContext(workspaceId);
  if (!context) {
    return;
  }

  try {
    await runSteps(context, id);
  } catch (error) {
    // After a database outage the import stays running, and the sweep enqueues it again.
    if (remainingAttemptCount <= 0 && !isTransientDatabaseError(error)) {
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
