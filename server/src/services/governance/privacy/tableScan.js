import { pick, without } from 'es-toolkit';
import { extendTimeouts } from '../../../config/database.js';
import { findRecord } from '../../core/records/recordStore.js';
import { getColumnName } from '../../core/records/references.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { buildCandidateCondition } from './mentionSearch.js';

const DEFAULT_PAGE_SIZE = 5000;
const MAX_CANDIDATE_COUNT = 200;

function buildOwnRowSql({ model, idFields = [], emailFields = [], ownRowSql = 'false' }) {
  return [
    ...idFields.map((field) => `${getColumnName(model, field)} = ANY($recordIds::uuid[])`),
    ...emailFields.map((field) => `lower(${getColumnName(model, field)}) = ANY($emails::text[])`),
    ownRowSql,
  ].join(' OR ');
}

function buildTextSql({ model, textFields = [], searchSql }) {
  const columns = textFields.map((field) => `"${getColumnName(model, field)}"`);
  return searchSql ?? `concat_ws(' ', ${[...columns, "''"]})`;
}

function listKeyFields({ primaryKeyAttributes }) {
  return without(primaryKeyAttributes, 'workspaceId');
}

/**
 * No index finds a mention, so PostgreSQL reads every row of the workspace, a page at a time. It
 * returns only the candidates, and the last row of a full page.
 */
function readPage(context, table, subject, lastKey) {
  const { model, pageSize = DEFAULT_PAGE_SIZE } = table;
  const keyFields = listKeyFields(model);
  const keyColumns = keyFields.map((field) => getColumnName(model, field));
  const keyParameters = keyFields.map((field) => `$${field}`);
  const keyNames = keyFields.map((field) => `"${field}"`);
  const candidateCondition = buildCandidateCondition('row_text', subject);

  return queryRows(
    context,
    `SELECT ${keyNames}, "isOwn", "endsPage", (${candidateCondition.sql}) IS TRUE AS "hasSearchTerm"
     FROM (
       SELECT ${keyColumns.map((column, index) => `${column} AS ${keyNames[index]}`)},
         (${buildOwnRowSql(table)}) IS TRUE AS "isOwn",
         ${buildTextSql(table)} AS row_text,
         row_number() OVER (ORDER BY ${keyColumns} ROWS CURRENT ROW) = ${pageSize} AS "endsPage"
       FROM (
         SELECT * FROM ${model.tableName}
         WHERE workspace_id = $workspaceId AND ${lastKey ? `(${keyColumns}) > (${keyParameters})` : 'true'}
         ORDER BY ${keyColumns} LIMIT ${pageSize}
       ) AS page
     ) AS results
     WHERE "isOwn" OR "endsPage" OR (${candidateCondition.sql})
     ORDER BY ${keyNames}`,
    {
      ...lastKey,
      ...pick(subject.person, ['recordIds', 'emails']),
      ...candidateCondition.parameters,
    },
  );
}

/** A page can hold 100 text files of 25 MB, whose search exceeds the default statement timeout. */
function runWithExtendedTimeouts(callerContext, callback) {
  async function runCallback(context) {
    await extendTimeouts(context);
    return callback(context);
  }
  return callerContext.transaction
    ? runCallback(callerContext)
    : runInTransaction(callerContext, runCallback);
}

export function getRowText({ textFields = [], getText }, row) {
  return getText ? getText(row) : textFields.map((field) => row[field]);
}

/** A row can hold 25 MB, so one is loaded at a time. Inside a transaction, it is locked. */
async function* loadMatches(context, table, { redactor }, candidates) {
  const options = { lock: Boolean(context.transaction) };

  for (const candidate of candidates) {
    const { isOwn } = candidate;
    const key = pick(candidate, listKeyFields(table.model));
    const row = await findRecord(context, table.model, key, options);
    if (row && (isOwn || redactor.isMentionedIn(getRowText(table, row)))) {
      yield { row, isOwn };
    }
  }
}

/**
 * Finds the rows of one page that are the person's own, or that mention them.
 * @param {import('./personalTables.js').PersonalTable} table
 * @param {{ person: object, redactor: object }} subject
 * @returns {Promise<{ matches: AsyncIterable<{ row: object, isOwn: boolean }>, lastKey: object | null }>}
 *   `lastKey` is null for the last page.
 */
export async function scanTablePage(context, table, subject, previousKey) {
  const rows = await runWithExtendedTimeouts(context, (pageContext) =>
    readPage(pageContext, table, subject, previousKey),
  );
  const candidates = rows
    .filter(({ isOwn, hasSearchTerm }) => isOwn || hasSearchTerm)
    .slice(0, MAX_CANDIDATE_COUNT);
  const lastRow = candidates[MAX_CANDIDATE_COUNT - 1] ?? rows.find(({ endsPage }) => endsPage);

  return {
    matches: loadMatches(context, table, subject, candidates),
    lastKey: lastRow ? pick(lastRow, listKeyFields(table.model)) : null,
  };
}
