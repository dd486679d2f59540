import { parse as parsePath } from 'node:path';
import { pick } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { ImportRow } from '../../../models/ImportRow.js';
import { recordExport } from '../../core/history/auditEvents.js';
import { listSchemaProperties } from '../../core/records/contractSchemas.js';
import { findRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { getVisibleImport } from './imports.js';
import { buildRejectedCells, buildRejectedHeader } from './rejectedRows.js';

function findRowsAfter(context, where, previousRowNumber, limit) {
  return findRecords(
    context,
    ImportRow,
    { [Op.and]: [where, { rowNumber: { [Op.gt]: previousRowNumber } }] },
    { order: ['rowNumber'], limit },
  );
}

export async function listImportRows(
  context,
  importId,
  { limit, cursor = '0', outcome, hasIssues, isUpdated },
) {
  await getVisibleImport(context, importId);

  const conditions = [
    { importId },
    outcome && { outcome },
    isUpdated !== undefined && { changes: { [isUpdated ? Op.not : Op.is]: null } },
    hasIssues !== undefined && literal(hasIssues ? "issues <> '[]'" : "issues = '[]'"),
  ];
  const rows = await findRowsAfter(
    context,
    { [Op.and]: conditions.filter(Boolean) },
    cursor,
    limit + 1,
  );
  return {
    data: rows.slice(0, limit).map((row) => pick(row, listSchemaProperties('ImportRow'))),
    meta: { nextCursor: rows.length > limit ? String(rows[limit - 1].rowNumber) : null },
  };
}

async function* generateRejectedRows(context, { id: importId, columns }) {
  yield buildRejectedHeader(columns);

  let rows = [];
  do {
    const previousRowNumber = rows.at(-1)?.rowNumber ?? 0;
    rows = await findRowsAfter(
      context,
      { importId, outcome: 'rejected' },
      previousRowNumber,
      BULK_BATCH_SIZE,
    );
    yield* rows.map((row) => buildRejectedCells(columns, row));
  } while (rows.length === BULK_BATCH_SIZE);
}

export async function exportRejectedRows(context, importId) {
  const importRecord = await getVisibleImport(context, importId);
  await recordExport(context, 'import-rows', { name: importRecord.fileName });
  return {
    fileName: `${parsePath(importRecord.fileName).name}-rejected.csv`,
    rows: generateRejectedRows(context, importRecord),
  };
}
