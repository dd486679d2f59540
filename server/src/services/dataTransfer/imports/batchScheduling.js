import { chunk, compact, intersection, noop } from 'es-toolkit';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { SourceId } from '../../../models/SourceId.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';
import { createStatisticsRefresher } from '../../core/records/plannerStatistics.js';
import { findRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { readBatch, writeBatch } from './importBatches.js';
import { findImporter, IMPORTERS } from '../importers/importers.js';
import { getMatchKey, getSourceId } from './recordMatching.js';

// A batch's commit delays the workspace's other writes, so it stays short. Workflows add writes.
const CHUNKS_PER_BATCH = 2;
const CHUNKS_PER_WORKFLOW_BATCH = 1;

async function listChunkIndexesByBatch(context, { id: importId, runWorkflows }) {
  const options = { attributes: ['chunkIndex'], order: ['chunkIndex'] };
  const chunks = await findRecords(context, ImportChunk, { importId }, options);
  return chunk(
    chunks.map(({ chunkIndex }) => chunkIndex),
    runWorkflows ? CHUNKS_PER_WORKFLOW_BATCH : CHUNKS_PER_BATCH,
  );
}

function listImportedModels() {
  return [SourceId, ImportRow, ...IMPORTERS.map(({ entityName }) => findEntity(entityName).model)];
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
function canWriteConcurrently({ entity }, ...batches) {
  const importer = findImporter(entity);
  if (!importer.allowsConcurrentBatches) {
    return false;
  }
  return intersection(...batches.map((batch) => listMatchValues(importer, batch))).length === 0;
}

function startWrite(systemContext, importRecord, batch) {
  const pendingCommit = runInTransaction(systemContext, (context) =>
    writeBatch(context, importRecord, batch),
  );
  // The caller awaits it later, and Node ends the process for a rejection without a handler.
  pendingCommit.catch(noop);
  return { batch, pendingCommit };
}

/** Imports the remaining rows, writing up to two batches at a time on their own connections. */
export async function importRemainingRows(context, importRecord) {
  const chunkIndexLists = await listChunkIndexesByBatch(context, importRecord);
  const refreshStatistics = createStatisticsRefresher(context, listImportedModels());
  let previousWrite;
  let currentWrite;

  try {
    for (const chunkIndexes of chunkIndexLists) {
      const batch = await readBatch(context, importRecord, chunkIndexes);
      if (previousWrite && !canWriteConcurrently(importRecord, previousWrite.batch, batch)) {
        await previousWrite.pendingCommit;
      }

      currentWrite = startWrite(context, importRecord, batch);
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
