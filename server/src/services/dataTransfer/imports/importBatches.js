import { partition } from 'es-toolkit';
import { Transaction } from 'sequelize';
import { Import } from '../../../models/Import.js';
import { ImportChunk } from '../../../models/ImportChunk.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { listNonEmptyCells } from '../importFiles/rows.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { truncateName } from '../../core/records/normalization.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertDerivedRecords,
} from '../../core/records/recordStore.js';
import { addUnusedValueNotes } from './importEvents.js';
import { listImportFields, listMappedColumns } from './importMapping.js';
import { addError, readEntry } from './rowEntries.js';
import { findImporter } from './importers.js';

/** @typedef {{ chunkIndexes: number[], entries: import('./rowEntries.js').Entry[] }} Batch */

const LABEL_CELL_COUNT = 3;

/** @returns {Promise<Batch>} */
export async function readBatch(context, importRecord, chunkIndexes) {
  const { id: importId, entity, columns, tag } = importRecord;
  const mappedColumns = listMappedColumns(importRecord, await listImportFields(context, entity));
  const chunks = await findRecords(
    context,
    ImportChunk,
    { importId, chunkIndex: chunkIndexes },
    { order: ['chunkIndex'] },
  );

  const rows = chunks.flatMap((chunk) => JSON.parse(chunk.rowsJson));
  const entries = rows.map((row) => {
    const entry = readEntry(row, mappedColumns, tag);
    if (row.cells.length > columns.length) {
      addError(entry, 'TOO_MANY_CELLS');
    }
    findImporter(entity).validateEntry(entry);
    return entry;
  });
  return { chunkIndexes, entries };
}

/** Deletes the chunks. Returns false when the import has stopped or another job took one. */
async function claimChunks(context, importId, chunkIndexes) {
  const runningImport = await findRecord(
    context,
    Import,
    { id: importId, state: 'running' },
    { attributes: ['id'], lock: Transaction.LOCK.KEY_SHARE },
  );
  const where = { importId, chunkIndex: chunkIndexes };
  const options = { attributes: ['chunkIndex'], lock: true };
  const chunks = await findRecords(context, ImportChunk, where, options);
  if (!runningImport || chunks.length < chunkIndexes.length) {
    return false;
  }

  await deleteRecords(context, ImportChunk, where);
  return true;
}

/** An importer adds warnings to its entries, and a transaction can run more than once. */
function copyEntry(entry) {
  return { ...entry, warnings: [...entry.warnings], unusedValues: [...entry.unusedValues] };
}

function isCreated({ record, recordId }) {
  return record.id === recordId;
}

function truncateIssueValues(issues) {
  return issues.map((issue) => ({ ...issue, value: issue.value && truncateName(issue.value) }));
}

function buildAcceptedRow(result) {
  const { entry, record, recordId, label, createdContactId } = result;
  return {
    outcome: isCreated(result) ? 'created' : 'duplicate',
    rowNumber: entry.row.rowNumber,
    label,
    issues: isCreated(result) ? truncateIssueValues(entry.warnings) : [],
    rejectedCells: null,
    recordId,
    ownerId: isCreated(result) ? record.ownerId : null,
    createdContactId,
  };
}

function buildRejectedRow({ row, errors }) {
  return {
    outcome: 'rejected',
    rowNumber: row.rowNumber,
    label: truncateName(listNonEmptyCells(row).slice(0, LABEL_CELL_COUNT).join(', ')),
    issues: truncateIssueValues(errors),
    rejectedCells: row.cells,
    recordId: null,
    ownerId: null,
    createdContactId: null,
  };
}

/** @param {Batch} batch */
export async function writeBatch(context, importRecord, batch) {
  const { id: importId, entity, fileName } = importRecord;
  if (!(await claimChunks(context, importId, batch.chunkIndexes))) {
    return;
  }

  const entries = batch.entries.map(copyEntry);
  const [validEntries, rejectedEntries] = partition(entries, (entry) => entry.errors.length === 0);
  const results = await findImporter(entity).importEntries(context, importRecord, validEntries);
  const [createdResults, duplicateResults] = partition(results, isCreated);
  await addUnusedValueNotes(context, findEntity(entity).parentType, fileName, createdResults);

  const importRows = [...results.map(buildAcceptedRow), ...rejectedEntries.map(buildRejectedRow)];
  await insertDerivedRecords(context, ImportRow, importRows, { importId });

  await Import.increment(
    {
      createdCount: createdResults.length,
      duplicateCount: duplicateResults.length,
      rejectedCount: rejectedEntries.length,
      warningCount: createdResults.filter(({ entry }) => entry.warnings.length > 0).length,
    },
    {
      where: { workspaceId: context.workspaceId, id: importId },
      transaction: context.transaction,
      returning: false,
    },
  );
}
