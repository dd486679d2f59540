import { subMinutes } from 'date-fns/subMinutes';
import { chunk } from 'es-toolkit';
import { runInTransaction } from '../../core/records/transactions.js';
import { prependMissingContacts } from './opportunityContacts.js';
import { importVendorRecord } from './recordImport.js';
import { buildProgress, commitSyncState, updateRunningSync } from './syncState.js';

/** Each sync reads this far before the previous one, for clock skew and lagging search indexes. */
export const OVERLAP_MINUTES = 5;

// Short transactions keep members' own edits from waiting on row locks.
const RECORDS_PER_TRANSACTION = 50;

/** Pipedrive refuses fractional seconds. */
function calculateNextSince() {
  return subMinutes(new Date(), OVERLAP_MINUTES)
    .toISOString()
    .replace(/\.\d+Z$/, 'Z');
}

/** Reading a whole collection notifies nobody, and runs workflows only when the admin asked. */
function buildFullReadContext(context) {
  const { firstSyncRunsWorkflows, lastSyncAt } = context.sync.integration;
  const runsWorkflows = firstSyncRunsWorkflows && lastSyncAt === null;
  return { ...context, skipsNotifications: true, skipsWorkflows: !runsWorkflows };
}

function importBatch(context, vendorRecords, progress) {
  return runInTransaction(context, async (batchContext) => {
    await updateRunningSync(batchContext, { progress });
    for (const vendorRecord of vendorRecords) {
      await importVendorRecord(batchContext, vendorRecord);
    }
  });
}

async function importCollection(context, collection, cursor, saveCursor) {
  const { callApi, account } = context.sync;
  const { since, nextSince = calculateNextSince() } = cursor;
  const importContext = since ? context : buildFullReadContext(context);
  let processedCount = 0;

  for await (const { records, position } of collection.readPages(callApi, cursor, account)) {
    const vendorRecords = await prependMissingContacts(context, records);
    for (const batch of chunk(vendorRecords, RECORDS_PER_TRANSACTION)) {
      processedCount += batch.length;
      await importBatch(
        importContext,
        batch,
        buildProgress(context, collection.step, processedCount),
      );
    }
    await saveCursor({ since, nextSince, position });
  }
  await saveCursor({ since: nextSince });
}

/** Imports the vendor's changes. A cursor is stored after each page, so a failed sync resumes. */
export async function importCollections(context) {
  const cursors = { ...context.sync.integration.cursors };

  for (const collection of context.sync.vendor.collections) {
    await importCollection(context, collection, cursors[collection.name] ?? {}, (cursor) => {
      cursors[collection.name] = cursor;
      return commitSyncState(context, { cursors });
    });
  }
}
