const MARKER = '/* prepared */ ';

// Each connection keeps the plans of its statements in PostgreSQL's memory.
const MAX_STATEMENT_COUNT = 300;

const namesByText = new Map();

/** Returns undefined past MAX_STATEMENT_COUNT, which runs the statement unprepared. */
function getStatementName(text) {
  if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

export function markAsPrepared(sql) {
  return MARKER + sql;
}

/** node-postgres prepares a statement that has a name, and Sequelize has no option to pass one. */
export function nameMarkedStatement(query) {
  const isMarked = typeof query === 'string' && query.startsWith(MARKER);
  return isMarked ? { text: query, name: getStatementName(query) } : query;
}
