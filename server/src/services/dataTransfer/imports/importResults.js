import { parse as parsePath } from 'node:path';
import { pick } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { ImportRow } from '../../../models/ImportRow.js';
import { listSchemaProperties } from '../../core/records/contractSchemas.js';
import { findRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { getVisibleImport } from './imports.js';

const REASON_BY_CODE = {
  NAME_REQUIRED: 'Add a name, company, email or phone number',
  TITLE_REQUIRED: 'Add a title',
  INVALID_EMAIL: 'Not a valid email address',
  INVALID_DATE: 'Not a date, such as 2027-03-31',
  INVALID_NUMBER: 'Not a number',
  INVALID_AMOUNT: 'Not an amount from 0 to 9,999,999,999.99',
  INVALID_CHOICE: 'Not one of the field’s options',
  INVALID_BOOLEAN: 'Not Yes or No',
  TOO_MANY_TAGS: 'More than 50 tags',
  TOO_MANY_CELLS: 'More cells than the header has columns',
};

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
  { limit, cursor = '0', outcome, hasIssues },
) {
  await getVisibleImport(context, importId);

  const conditions = [
    { importId },
    outcome && { outcome },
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

function describeIssues(issues) {
  return issues
    .map(({ code, column }) => [column, REASON_BY_CODE[code]].filter(Boolean).join(': '))
    .join('. ');
}

async function* generateRejectedRows(context, { id: importId, columns }) {
  yield ['Row', 'Problem', ...columns.map((column) => column.name)];

  let rows = [];
  do {
    const previousRowNumber = rows.at(-1)?.rowNumber ?? 0;
    rows = await findRowsAfter(
      context,
      { importId, outcome: 'rejected' },
      previousRowNumber,
      BULK_BATCH_SIZE,
    );
    yield* rows.map((row) => [row.rowNumber, describeIssues(row.issues), ...row.rejectedCells]);
  } while (rows.length === BULK_BATCH_SIZE);
}

export async function exportRejectedRows(context, importId) {
  const importRecord = await getVisibleImport(context, importId);
  return {
    fileName: `${parsePath(importRecord.fileName).name}-rejected.csv`,
    rows: generateRejectedRows(context, importRecord),
  };
}
