import { countBy } from 'es-toolkit';
import { Import } from '../../../models/Import.js';
import { ImportRow } from '../../../models/ImportRow.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { truncateName } from '../../core/records/normalization.js';
import { insertDerivedRecords } from '../../core/records/recordStore.js';
import { listNonEmptyCells } from '../importFiles/rows.js';
import { addDefaults } from './importDrafts.js';

const LABEL_CELL_COUNT = 3;

function describeOutcome(importer, draft) {
  const { entry, values, duplicateId, changes = null } = draft;
  if (entry.errors.length > 0) {
    return {
      outcome: 'rejected',
      label: listNonEmptyCells(entry.row).slice(0, LABEL_CELL_COUNT).join(', '),
      issues: entry.errors,
      rejectedCells: entry.row.cells,
    };
  }

  const { getLabel = findEntity(importer.entityName).getTitle } = importer;
  const label = getLabel(addDefaults(importer, values));
  if (duplicateId) {
    const issues = draft.isUpdateRefused ? [{ code: 'NOT_UPDATED' }] : [];
    return { outcome: 'duplicate', label, issues, recordId: duplicateId, changes };
  }
  return {
    outcome: 'created',
    label,
    issues: entry.warnings,
    recordId: draft.id,
    ownerId: draft.record.ownerId ?? null,
    createdContactId: draft.newContact?.id ?? null,
  };
}

function buildImportRow(importer, draft) {
  const { label, issues, ...values } = describeOutcome(importer, draft);
  return {
    rejectedCells: null,
    recordId: null,
    ownerId: null,
    createdContactId: null,
    changes: null,
    ...values,
    rowNumber: draft.entry.row.rowNumber,
    label: truncateName(label),
    issues: issues.map((issue) => ({ ...issue, value: issue.value && truncateName(issue.value) })),
  };
}

/** Stores each row's outcome, and adds them to the import's counts. */
export async function saveOutcomes(context, importId, importer, drafts) {
  const rows = drafts.map((draft) => buildImportRow(importer, draft));
  await insertDerivedRecords(context, ImportRow, rows, { importId });

  const { created = 0, duplicate = 0, rejected = 0 } = countBy(rows, (row) => row.outcome);
  await Import.increment(
    {
      createdCount: created,
      duplicateCount: duplicate,
      rejectedCount: rejected,
      updatedCount: rows.filter((row) => row.changes).length,
      warningCount: rows.filter((row) => row.outcome === 'created' && row.issues.length > 0).length,
    },
    {
      where: { workspaceId: context.workspaceId, id: importId },
      transaction: context.transaction,
      returning: false,
    },
  );
}
