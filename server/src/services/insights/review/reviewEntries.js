import { assertPermission } from '../../core/access/permissions.js';
import { buildVisibilitySql } from '../../core/access/visibility.js';
import { queryRows } from '../../core/records/transactions.js';
import {
  CUSTOMER_NAME_SQL,
  IS_IN_PERIOD_SQL,
  MOVEMENTS_IN_SCOPE_SQL,
  OPEN_IN_SCOPE_SQL,
  resolveReviewScope,
} from './reviewScope.js';

/**
 * Subtracts the later movements from the current amounts. Of the opportunities without such a
 * movement, it reads only the largest, as many as can reach the page.
 */
function buildOpenAmountsSql(laterMovementSql) {
  const currentAmountsSql = `SELECT id, amount FROM opportunities WHERE ${OPEN_IN_SCOPE_SQL}`;
  return `WITH later_movements AS (
      SELECT opportunity_id, amount FROM ${MOVEMENTS_IN_SCOPE_SQL} AND ${laterMovementSql}
    ), moved_opportunities AS (
      ${currentAmountsSql} AND id = ANY(ARRAY(SELECT opportunity_id FROM later_movements))
    )
    SELECT * FROM moved_opportunities
    UNION (
      ${currentAmountsSql} ORDER BY amount DESC, id
      LIMIT (SELECT count(*) FROM moved_opportunities) + $offset + $rowLimit
    )
    UNION ALL
    SELECT opportunity_id, -amount FROM later_movements`;
}

const MOVED_AMOUNTS_SQL = `
  SELECT opportunity_id AS id, CASE kind WHEN 'resized' THEN amount ELSE abs(amount) END AS amount
  FROM ${MOVEMENTS_IN_SCOPE_SQL} AND ${IS_IN_PERIOD_SQL} AND kind = $part`;

const OPEN_AMOUNTS_SQL_BY_PART = {
  start: buildOpenAmountsSql('true'),
  end: buildOpenAmountsSql(`NOT ${IS_IN_PERIOD_SQL}`),
};

/** A former owner sees only the title and their own share. */
function redactHiddenEntry(entry) {
  return entry.isReadable ? entry : { ...entry, ownerId: null, customerName: null };
}

/** Lists each opportunity's share of one of the review's amounts. The shares add up to it. */
export async function listReviewEntries(context, { part, limit, cursor = '0', ...filters }) {
  assertPermission(context, 'opportunities.read');
  const offset = Number(cursor);

  const rows = await queryRows(
    context,
    `WITH entries AS (
       SELECT id, sum(amount) AS amount
       FROM (${OPEN_AMOUNTS_SQL_BY_PART[part] ?? MOVED_AMOUNTS_SQL}) AS amounts
       GROUP BY id HAVING sum(amount) <> 0
       ORDER BY abs(sum(amount)) DESC, id LIMIT $rowLimit OFFSET $offset
     )
     SELECT entries.*, owner_id AS "ownerId", ${CUSTOMER_NAME_SQL} AS "customerName",
       (opportunities.id IS NOT NULL AND ${buildVisibilitySql('owner_id')}) IS TRUE AS "isReadable",
       coalesce(title, (
         SELECT old_values ->> 'title' FROM history_entries
         WHERE workspace_id = $workspaceId AND record_id = entries.id AND op = 'delete' LIMIT 1
       )) AS title
     FROM entries
     LEFT JOIN opportunities ON workspace_id = $workspaceId AND opportunities.id = entries.id
     ORDER BY abs(entries.amount) DESC, entries.id`,
    { ...resolveReviewScope(context, filters), part, offset, rowLimit: limit + 1 },
  );
  const nextCursor = rows.length > limit ? String(offset + limit) : null;
  return { data: rows.slice(0, limit).map(redactHiddenEntry), meta: { nextCursor } };
}
