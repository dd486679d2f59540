import { queryRows } from './transactions.js';

// A bulk load outgrows the statistics before autovacuum renews them. PostgreSQL then reads all of
// the workspace's rows for each batch of keys, or for each foreign key check.
const ANALYZE_AT_ROW_COUNTS = [2000, 15_000];

// Analyzing every column would take seconds, and key lookups depend only on these.
const KEY_COLUMN_PATTERN = /^(?:\w+_)?id$|^(?:entity|record_type|domain)$/;

function formatAnalyzeTarget(model) {
  const columnNames = Object.values(model.getAttributes()).map(({ field }) => field);
  return `${model.tableName} (${columnNames.filter((name) => KEY_COLUMN_PATTERN.test(name))})`;
}

/** Returns a function that a bulk load into `models` calls with the size of each batch. */
export function createStatisticsRefresher(context, models) {
  let rowCount = 0;

  return async function refreshStatistics(batchRowCount) {
    const previousRowCount = rowCount;
    rowCount += batchRowCount;
    if (ANALYZE_AT_ROW_COUNTS.some((count) => previousRowCount < count && count <= rowCount)) {
      await queryRows(context, `ANALYZE (SKIP_LOCKED) ${models.map(formatAnalyzeTarget)}`);
    }
  };
}
