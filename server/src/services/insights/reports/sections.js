import { isNil, omitBy, pick } from 'es-toolkit';
import { getMetric } from './metrics.js';

// The SQL conditions take a Scope (see reports.js) as their parameters.

export const CLOSED_IN_PERIOD_SQL = `status <> 'open' AND close_date
  BETWEEN coalesce($from::date, '-infinity') AND coalesce($to::date, 'infinity')`;

export function buildPeriodSql(instantColumn) {
  return `${instantColumn} >= coalesce($startAt::timestamptz, '-infinity')
    AND ${instantColumn} < coalesce($endAt::timestamptz, 'infinity')`;
}

/**
 * Sums `record_count` over rows that a plain GROUP BY has already reduced. ROLLUP over the records
 * themselves evaluates every aggregate twice for each record, and cannot aggregate in parallel.
 */
export function buildCountSql(conditionSql = 'true') {
  return `coalesce(sum(record_count) FILTER (WHERE ${conditionSql}), 0)::integer`;
}

/** `GET /{entity}` with the link's `filters` lists exactly the records behind a row. */
export function buildListLink(entity, filters) {
  return { entity, filters: omitBy(filters, isNil) };
}

/**
 * @param {object[]} rows Each has `key`, `label` and the metric values; one has `isTotal`.
 * @param {object} layout `metricKeys`, the link builders and the section's own API fields.
 */
export function buildSection(rows, { metricKeys, buildLink, buildLeadLink, ...section }) {
  const totalRow = rows.find((row) => row.isTotal);
  return {
    ...section,
    columns: metricKeys.map(getMetric),
    rows: rows
      .filter((row) => row !== totalRow)
      .map((row) => ({
        key: row.key,
        label: row.label,
        values: pick(row, metricKeys),
        link: buildLink?.(row),
        leadLink: buildLeadLink?.(row),
      })),
    totals: pick(totalRow, metricKeys),
  };
}
