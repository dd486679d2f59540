import { chunk, compact, intersection, noop } from 'es-toolkit';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { readBatch, writeBatch } from './importBatches.js';
import { findImporter, IMPORTERS } from '../importers/importers.js';
import { getMatchKey, getSourceId } from './recordMatching.js';

// A batch's commit delays the workspace's other writes, so it stays short. Workflows add writes.
const CHUNKS_PER_BATCH = 2;
const CHUNKS_PER_WORKFLOW_BATCH = 1;

// A large import outgrows the statistics before autovacuum renews them, and a foreign key check
// that was planned for a small table then scans it for every row.
const ANALYZE_BEFORE_BATCH_INDEXES = [10, 75];

async function listChunkIndexesByBatch(context, { id: importId, runWorkflows }) {
  const options = { attributes: ['chunkIndex'], order: ['chunkIndex'] };
  const chunks = await findRecords(context, ImportChunk, { importId }, options);
  return chunk(
    chunks.map(({ chunkIndex }) => chunkIndex),
    runWorkflows ? CHUNKS_PER_WORKFLOW_BATCH : CHUNKS_PER_BATCH,
  );
}

/** Analyzing every column would take seconds, and key lookups depend only on this one. */
function analyzeImportedTables(context) {
  const targets = IMPORTERS.map(
    ({ entityName }) => `${findEntity(entityName).model.tableName} (workspace_id)`,
  );
  return queryRows(context, `ANALYZE (SKIP_LOCKED) source_ids, ${targets.join(', ')}`);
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
  let previousWrite;
  let currentWrite;

  try {
    for (const [batchIndex, chunkIndexes] of chunkIndexLists.entries()) {
      if (ANALYZE_BEFORE_BATCH_INDEXES.includes(batchIndex)) {
        await analyzeImportedTables(context);
      }

      const batch = await readBatch(context, importRecord, chunkIndexes);
      if (previousWrite && !canWriteConcurrently(importRecord, previousWrite.batch, batch)) {
        await previousWrite.pendingCommit;
      }

      currentWrite = startWrite(context, importRecord, batch);
      await previousWrite?.pendingCommit;
      previousWrite = currentWrite;
    }
    await currentWrite?.pendingCommit;
  } catch (error) {
    // A batch must not commit after its job has ended and marked the import as failed.
    await currentWrite?.pendingCommit.catch(noop);
    throw error;
  }
}
