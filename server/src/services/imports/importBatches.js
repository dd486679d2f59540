import { partition } from 'es-toolkit';
import { Import } from '../../models/Import.js';
import { ImportChunk } from '../../models/ImportChunk.js';
import { ImportRow } from '../../models/ImportRow.js';
import { listFilledCells } from '../importFiles/rows.js';
import { findEntity } from '../records/entityRegistry.js';
import { truncateName } from '../records/normalization.js';
import {
  deleteRecords,
  findRecords,
  insertRecords,
  updateRecords,
} from '../records/recordStore.js';
import { contactImporter } from './contactImporter.js';
import { addUnusedValueNotes } from './importEvents.js';
import { listImportFields, listMappedColumns } from './importMapping.js';
import { leadImporter } from './leadImporter.js';
import { opportunityImporter } from './opportunityImporter.js';
import { addError, readEntry } from './rowEntries.js';

/**
 * @typedef {object} Importer
 * @property {(entry: object) => void} validateEntry Adds the entity's own errors.
 * @property {(context: object, importRecord: object, entries: object[]) => Promise<Result[]>} importEntries
 *
 * @typedef {object} Result
 * @property {import('./rowEntries.js').Entry} entry
 * @property {object} record The values that the row gave.
 * @property {string} recordId `record.id` if it was created, else the id of what it duplicates.
 * @property {string} label
 * @property {string | null} [createdContactId]
 */

const IMPORTER_BY_ENTITY = {
  leads: leadImporter,
  contacts: contactImporter,
  opportunities: opportunityImporter,
};

// A batch holds the routing lock until it commits, so it stays short: workflows make a row slower.
const CHUNKS_PER_BATCH = 5;
const CHUNKS_PER_WORKFLOW_BATCH = 1;

const LABEL_CELL_COUNT = 3;
const IMPORT_ROW_DEFAULTS = {
  recordId: null,
  ownerId: null,
  createdContactId: null,
  rejectedCells: null,
};

async function takeNextRows(context, { id: importId, runWorkflows }) {
  const limit = runWorkflows ? CHUNKS_PER_WORKFLOW_BATCH : CHUNKS_PER_BATCH;
  const chunks = await findRecords(
    context,
    ImportChunk,
    { importId },
    { order: ['chunkIndex'], limit },
  );
  await deleteRecords(context, ImportChunk, {
    importId,
    chunkIndex: chunks.map((chunk) => chunk.chunkIndex),
  });
  return chunks.flatMap((chunk) => JSON.parse(chunk.rowsJson));
}

async function readEntries(context, importRecord, rows) {
  const mappedColumns = listMappedColumns(
    importRecord,
    await listImportFields(context, importRecord.entity),
  );

  return rows.map((row) => {
    const entry = readEntry(row, mappedColumns, importRecord.tag);
    if (row.cells.length > importRecord.columns.length) {
      addError(entry, 'TOO_MANY_CELLS');
    }
    IMPORTER_BY_ENTITY[importRecord.entity].validateEntry(entry);
    return entry;
  });
}

function isCreated({ record, recordId }) {
  return record.id === recordId;
}

function truncateIssueValues(issues) {
  return issues.map((issue) => ({ ...issue, value: issue.value && truncateName(issue.value) }));
}

function buildAcceptedRow(result) {
  const { entry, record, recordId, label, createdContactId } = result;
  const outcome = isCreated(result)
    ? { outcome: 'created', ownerId: record.ownerId, issues: truncateIssueValues(entry.warnings) }
    : { outcome: 'duplicate', issues: [] };
  return { ...outcome, rowNumber: entry.row.rowNumber, label, recordId, createdContactId };
}

function buildRejectedRow({ row, errors }) {
  return {
    outcome: 'rejected',
    rowNumber: row.rowNumber,
    label: truncateName(listFilledCells(row).slice(0, LABEL_CELL_COUNT).join(', ')),
    issues: truncateIssueValues(errors),
    rejectedCells: row.cells,
  };
}

/** Imports the next rows of a locked import, and returns false when none were left. */
export async function importNextBatch(context, importRecord) {
  const { id: importId, entity, fileName } = importRecord;
  const rows = await takeNextRows(context, importRecord);
  if (rows.length === 0) {
    return false;
  }

  const entries = await readEntries(context, importRecord, rows);
  const [validEntries, rejectedEntries] = partition(entries, (entry) => entry.errors.length === 0);
  const results = await IMPORTER_BY_ENTITY[entity].importEntries(
    context,
    importRecord,
    validEntries,
  );
  const [createdResults, duplicateResults] = partition(results, isCreated);
  await addUnusedValueNotes(context, findEntity(entity).parentType, fileName, createdResults);

  const importRows = [...results.map(buildAcceptedRow), ...rejectedEntries.map(buildRejectedRow)];
  await insertRecords(
    context,
    ImportRow,
    importRows.map((importRow) => ({ ...IMPORT_ROW_DEFAULTS, ...importRow, importId })),
  );

  const warnedResults = createdResults.filter(({ entry }) => entry.warnings.length > 0);
  await updateRecords(
    context,
    Import,
    { id: importId },
    {
      createdCount: importRecord.createdCount + createdResults.length,
      duplicateCount: importRecord.duplicateCount + duplicateResults.length,
      rejectedCount: importRecord.rejectedCount + rejectedEntries.length,
      warningCount: importRecord.warningCount + warnedResults.length,
    },
  );
  return true;
}
