import { differenceInDays } from 'date-fns/differenceInDays';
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

// Past this age, so many opportunities have moved that a lookup of each is slower than a scan.
const MAX_LOOKUP_AGE_DAYS = 120;

const CURRENT_AMOUNTS_SQL = `SELECT id, amount FROM opportunities WHERE ${OPEN_IN_SCOPE_SQL}`;
const LATER_MOVEMENTS_SQL = `${MOVEMENTS_IN_SCOPE_SQL} AND at >= $openAt::timestamptz`;

// Both statements give the open amounts at `$openAt`: the current ones less the later movements.
const OPEN_AMOUNTS_BY_SCAN_SQL = `
  SELECT id, coalesce(current_amounts.amount, 0) - coalesce(later_sums.amount, 0) AS amount
  FROM (${CURRENT_AMOUNTS_SQL}) AS current_amounts
  FULL JOIN (
    SELECT opportunity_id AS id, sum(amount) AS amount FROM ${LATER_MOVEMENTS_SQL}
    GROUP BY opportunity_id HAVING sum(amount) <> 0
  ) AS later_sums USING (id)
  WHERE current_amounts.amount IS DISTINCT FROM later_sums.amount`;

// Of the opportunities that have not moved, it reads only the largest, as many as can reach the page.
const OPEN_AMOUNTS_BY_LOOKUP_SQL = `
  WITH later_movements AS (
    SELECT opportunity_id, amount FROM ${LATER_MOVEMENTS_SQL}
  ), moved_opportunities AS (
    ${CURRENT_AMOUNTS_SQL} AND id = ANY(ARRAY(SELECT opportunity_id FROM later_movements))
  )
  SELECT * FROM moved_opportunities
  UNION (
    ${CURRENT_AMOUNTS_SQL} ORDER BY amount DESC, id
    LIMIT (SELECT count(*) FROM moved_opportunities) + $offset + $rowLimit
  )
  UNION ALL
  SELECT opportunity_id, -amount FROM later_movements`;

const MOVED_AMOUNTS_SQL = `
  SELECT opportunity_id AS id, CASE kind WHEN 'resized' THEN amount ELSE abs(amount) END AS amount
  FROM ${MOVEMENTS_IN_SCOPE_SQL} AND ${IS_IN_PERIOD_SQL} AND kind = $part`;

/** Returns the `amountsSql` of `part`. The `openAt` of a period without an end is null. */
function selectAmountsQuery(part, { since, until }) {
  if (part !== 'start' && part !== 'end') {
    return { amountsSql: MOVED_AMOUNTS_SQL, openAt: null };
  }
  const openAt = part === 'start' ? since : until;
  const isRecent = !openAt || differenceInDays(new Date(), openAt) <= MAX_LOOKUP_AGE_DAYS;
  return { amountsSql: isRecent ? OPEN_AMOUNTS_BY_LOOKUP_SQL : OPEN_AMOUNTS_BY_SCAN_SQL, openAt };
}

/** A former owner sees only the title and their own share. */
function redactHiddenEntry(entry) {
  return entry.isReadable ? entry : { ...entry, ownerId: null, customerName: null };
}

/** Lists each opportunity's share of one of the review's amounts. The shares add up to it. */
export async function listReviewEntries(context, { part, limit, cursor = '0', ...filters }) {
  assertPermission(context, 'opportunities.read');
  const offset = Number(cursor);
  const scope = resolveReviewScope(context, filters);
  const { amountsSql, openAt } = selectAmountsQuery(part, scope);

  const rows = await queryRows(
    context,
    `WITH entries AS (
       SELECT id, sum(amount) AS amount
       FROM (${amountsSql}) AS amounts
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
    { ...scope, openAt, part, offset, rowLimit: limit + 1 },
  );
  const nextCursor = rows.length > limit ? String(offset + limit) : null;
  return { data: rows.slice(0, limit).map(redactHiddenEntry), meta: { nextCursor } };
}
