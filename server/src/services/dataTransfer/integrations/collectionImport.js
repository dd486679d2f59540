import { subMinutes } from 'date-fns/subMinutes';
import { chunk, noop, partition, union } from 'es-toolkit';
import { IntegrationLink } from '../../../models/IntegrationLink.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { createStatisticsRefresher } from '../../core/records/plannerStatistics.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { suppressEmails } from '../../mail/suppressions/bulkSuppressions.js';
import { isRefusal } from '../../vendors/client/vendorErrors.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { addAccountSetup } from './accountSetup.js';
import { omitErasedPeople } from './erasedPeople.js';
import { importVendorNotes } from './importedNotes.js';
import { appendHeldLeads, reserveLeadContacts } from './leadContacts.js';
import { importConversions, markLeadsWithOpportunities } from './leadConversions.js';
import { prependMissingContacts } from './opportunityContacts.js';
import { importVendorRecords } from './recordImport.js';
import { RECORD_TYPES } from './recordTypes.js';
import { buildProgress, commitSyncState, updateRunningSync } from './syncState.js';

/** Each sync reads this far before the previous one, for clock skew and lagging search indexes. */
export const OVERLAP_MINUTES = 5;

// Short transactions keep members' own edits from waiting on row locks.
const RECORDS_PER_TRANSACTION = 400;

// People and deals keep syncing when the vendor refuses these steps.
const OPTIONAL_STEPS = ['companies', 'notes'];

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

/** An opt-out also counts when its record is skipped, or was deleted in Tercet. */
async function importOptOuts(context, vendorRecords) {
  const emails = vendorRecords
    .flatMap((record) => record.optedOutEmails ?? [])
    .map(truncateVendorText)
    .filter((email) => matchesSchema('Email', email));
  const optOuts = emails.map((email) => ({ email, reason: 'unsubscribed' }));
  await suppressEmails(context, optOuts);
}

function importBatch(requestContext, batch, progress) {
  return runInTransaction(requestContext, async (context) => {
    await updateRunningSync(context, { progress });
    const vendorRecords = batch.map((record) => ({
      ...record,
      modifiedAt: new Date(Math.min(record.modifiedAt, context.editedAt)),
    }));
    if (progress.step === 'notes') {
      await importVendorNotes(context, vendorRecords);
      return;
    }

    await importOptOuts(context, vendorRecords);

    const records = await omitErasedPeople(context, vendorRecords);
    await reserveLeadContacts(context, records);
    await importVendorRecords(context, await appendHeldLeads(context, records));
    await markLeadsWithOpportunities(context, records);
  });
}

function listImportedModels() {
  return [IntegrationLink, ...Object.values(RECORD_TYPES).map(({ model }) => model)];
}

/** Saves a cursor after each page, and returns the cursor for the next sync. */
async function importCollection(context, collection, cursor, saveCursor) {
  const { callApi, account, integration } = context.sync;
  const { since, nextSince = calculateNextSince() } = cursor;
  const importContext = since ? context : buildFullReadContext(context);
  const refreshStatistics = createStatisticsRefresher(context, listImportedModels());
  const isResumed = cursor.position && integration.progress?.step === collection.step;
  let processedCount = isResumed ? integration.progress.processedCount : 0;

  for await (const { records, position } of collection.readPages(callApi, cursor, account)) {
    const vendorRecords = await prependMissingContacts(context, records);
    for (const batch of chunk(vendorRecords, RECORDS_PER_TRANSACTION)) {
      processedCount += batch.filter((record) => !record.isUpdateOnly).length;
      await importBatch(
        await addAccountSetup(importContext),
        batch,
        buildProgress(context, collection.step, processedCount),
      );
      await refreshStatistics(batch.length);
    }
    await saveCursor({ since, nextSince, position });
    // A last page can lack a position, and a sync that resumed from it would start again.
    if (position) {
      await context.yieldIfDue();
    }
  }
  return { since: nextSince };
}

/**
 * A resumed sync continues with the collections that it has not finished. Before a write-back, it
 * then reads the others' latest changes, which the write-back could otherwise overwrite.
 */
function listDueCollections({ integration, vendor, isFullSync, checkpoint }) {
  const [importedCollections, otherCollections] = partition(
    vendor.collections.filter(({ isInfrequent }) => isFullSync || !isInfrequent),
    ({ name }) => checkpoint.importedCollectionNames.includes(name),
  );
  return integration.writeBack
    ? [...otherCollections, ...importedCollections.filter(({ isInfrequent }) => !isInfrequent)]
    : otherCollections;
}

/**
 * Imports the vendor's changes. A cursor is stored after each page, so a failed sync resumes.
 * @returns {Promise<{ checkpoint: object, refusal?: Error }>} `refusal` is that of an optional step.
 */
export async function importCollections(context) {
  const cursors = { ...context.sync.integration.cursors };
  const checkpoint = { ...context.sync.checkpoint };
  let refusal;

  for (const collection of listDueCollections(context.sync)) {
    const { name } = collection;
    const saveCursor = (cursor) => {
      cursors[name] = cursor;
      return commitSyncState(context, { cursors, checkpoint });
    };

    // Each resumed sync repeats these reads, so yielding in them could starve the write-back.
    const isRepeatedRead = checkpoint.importedCollectionNames.includes(name);
    const readContext = isRepeatedRead ? { ...context, yieldIfDue: noop } : context;

    try {
      const cursor = await importCollection(
        readContext,
        collection,
        cursors[name] ?? {},
        saveCursor,
      );
      checkpoint.importedCollectionNames = union(checkpoint.importedCollectionNames, [name]);
      await saveCursor(cursor);
    } catch (error) {
      if (!OPTIONAL_STEPS.includes(collection.step) || !isRefusal(error)) {
        throw error;
      }
      refusal ??= error;
    }
  }
  await importConversions(context);
  return { checkpoint, refusal };
}
