import { isEqual, pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { Import } from '../../../models/Import.js';
import { findRecords } from '../../core/records/recordStore.js';
import { buildColumnNames } from '../importFiles/headers.js';

/** The columns that a file of rejected rows has before the original ones. */
export const REJECTION_HEADERS = ['Row', 'Problem'];

const RECENT_IMPORT_COUNT = 20;

const REASON_BY_CODE = {
  NAME_REQUIRED: 'Add a name, company, email or phone number',
  TITLE_REQUIRED: 'Add a title',
  COMPANY_NAME_REQUIRED: 'Add a name or a website',
  TEXT_REQUIRED: 'Add a subject or some text',
  EMAIL_REQUIRED: 'Add an email address',
  NOT_OPTED_OUT: 'This person has not opted out',
  PERSON_ERASED: 'This person’s data was erased, so it is not imported',
  RECORD_NOT_FOUND: 'Names no lead, contact, company or deal that you have, or more than one',
  CURRENCY_MISMATCH: 'Not in the currency of your workspace',
  INVALID_EMAIL: 'Not a valid email address',
  INVALID_DATE: 'Not a date, such as 2027-03-31',
  INVALID_NUMBER: 'Not a number',
  INVALID_AMOUNT: 'Not an amount from 0 to 9,999,999,999.99',
  INVALID_CHOICE: 'Not one of the field’s options',
  INVALID_BOOLEAN: 'Not Yes or No',
  TOO_MANY_TAGS: 'More than 50 tags',
  TOO_MANY_CELLS: 'More cells than the header has columns',
};

function describeIssues(issues) {
  return issues
    .map(({ code, column }) => [column, REASON_BY_CODE[code]].filter(Boolean).join(': '))
    .join('. ');
}

function countRejectionColumns(columns) {
  const hasHeaders = REJECTION_HEADERS.every((header, index) => columns[index]?.name === header);
  return hasHeaders ? REJECTION_HEADERS.length : 0;
}

function listOriginalColumns(columns) {
  return columns.slice(countRejectionColumns(columns));
}

export function buildRejectedHeader(columns) {
  const headers = [...REJECTION_HEADERS, ...listOriginalColumns(columns).map(({ name }) => name)];
  return buildColumnNames(headers, headers.length);
}

export function buildRejectedCells(columns, { rowNumber, issues, rejectedCells }) {
  return [
    rowNumber,
    describeIssues(issues),
    ...rejectedCells.slice(countRejectionColumns(columns)),
  ];
}

async function findOriginalImport(context, condition, columns) {
  const recentImports = await findRecords(
    context,
    Import,
    { ...condition, rejectedCount: { [Op.gt]: 0 } },
    { order: [['createdAt', 'DESC']], limit: RECENT_IMPORT_COUNT },
  );
  const headers = columns.map(({ name }) => name);
  return recentImports.find((candidate) =>
    isEqual(buildRejectedHeader(candidate.columns), headers),
  );
}

/**
 * For a corrected file of rejected rows, returns the mapping and the choices of the import that
 * rejected them. Returns null for any other file.
 * @param {object} condition Selects the entity's imports that the member can see.
 */
export async function findOriginalChoices(context, condition, columns, fields) {
  const isRejectedRowsFile = countRejectionColumns(columns) > 0;
  const original = isRejectedRowsFile && (await findOriginalImport(context, condition, columns));
  if (!original) {
    return null;
  }

  const originalColumns = listOriginalColumns(original.columns);
  const mappingEntries = columns.map(({ name }, index) => {
    const fieldName = original.mapping[originalColumns[index - REJECTION_HEADERS.length]?.name];
    return [name, fields.some(({ field }) => field === fieldName) ? fieldName : null];
  });
  return {
    ...pick(original, ['valueMappings', 'duplicateAction', 'tag']),
    mapping: Object.fromEntries(mappingEntries),
  };
}
