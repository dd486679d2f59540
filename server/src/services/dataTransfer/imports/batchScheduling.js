import { chunk, compact, intersection, noop, uniq } from 'es-toolkit';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { SourceId } from '../../../models/SourceId.js';
import { Suppression } from '../../../models/Suppression.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';
import { createStatisticsRefresher } from '../../core/records/plannerStatistics.js';
import { findRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { CHUNK_ROW_COUNT } from '../importFiles/fileLimits.js';
import { readBatch, writeBatch } from './importBatches.js';
import { findImporter } from '../importers/importers.js';
import { getMatchKey, getSourceId } from './recordMatching.js';

// A batch's commit delays the workspace's other writes, so it stays short. Workflows add writes.
export const IMPORT_BATCH_SIZE = 500;
const WORKFLOW_BATCH_SIZE = 100;

async function listChunkIndexesByBatch(context, { id: importId, runWorkflows }) {
  const options = { attributes: ['chunkIndex'], order: ['chunkIndex'] };
  const chunks = await findRecords(context, ImportChunk, { importId }, options);
  return chunk(
    chunks.map(({ chunkIndex }) => chunkIndex),
    (runWorkflows ? WORKFLOW_BATCH_SIZE : IMPORT_BATCH_SIZE) / CHUNK_ROW_COUNT,
  );
}

/** An import can also create contacts, companies and opt-outs, and refers to other records. */
function listImportedModels({ entity }) {
  return uniq([SourceId, ImportRow, Contact, Company, Suppression, findEntity(entity).model]);
}

/** Lists every value by which a row of the batch can match a record. */
function listMatchValues(importer, { rows }) {
  const matchValues = rows.flatMap((row) => [
    getSourceId(row),
    getMatchKey(importer, row.values),
    ...listEmails(row.values),
  ]);
  return compact(matchValues).map(toComparableText);
}

/** Of two matching rows, the earlier must be the one created. */
function canWriteConcurrently(importer, ...matchValueLists) {
  return importer.allowsConcurrentBatches && intersection(...matchValueLists).length === 0;
}

function startWrite(systemContext, importRecord, batch) {
  const pendingCommit = runInTransaction(systemContext, (context) =>
    writeBatch(context, importRecord, batch),
  );
  // The caller awaits it later, and Node ends the process for a rejection without a handler.
  pendingCommit.catch(noop);
  return pendingCommit;
}

/** Imports the remaining rows, writing up to two batches at a time on their own connections. */
export async function importRemainingRows(context, importRecord) {
  const importer = findImporter(importRecord.entity);
  const chunkIndexLists = await listChunkIndexesByBatch(context, importRecord);
  const refreshStatistics = createStatisticsRefresher(context, listImportedModels(importRecord));
  let previousWrite;
  let currentWrite;

  try {
    for (const chunkIndexes of chunkIndexLists) {
      const batch = await readBatch(context, importRecord, chunkIndexes);
      const matchValues = listMatchValues(importer, batch);
      if (
        previousWrite &&
        !canWriteConcurrently(importer, previousWrite.matchValues, matchValues)
      ) {
        await previousWrite.pendingCommit;
      }

      currentWrite = { matchValues, pendingCommit: startWrite(context, importRecord, batch) };
      await previousWrite?.pendingCommit;
      previousWrite = currentWrite;
      await refreshStatistics(batch.rows.length);
      await context.yieldIfDue();
    }
    await currentWrite?.pendingCommit;
  } catch (error) {
    // A batch must not commit after its job has ended and marked the import as failed.
    await currentWrite?.pendingCommit.catch(noop);
    throw error;
  }
}
