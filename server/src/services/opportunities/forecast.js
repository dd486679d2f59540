import { queryRows } from '../records/transactions.js';

// Sums use `numeric` and are rounded once. A null `ownerId` selects every owner.

export async function getOpenPipeline(context, { ownerId }) {
  const [openPipeline] = await queryRows(
    context,
    `SELECT coalesce(sum(opportunity_count), 0)::integer AS count,
       round(coalesce(sum(amount), 0), 2) AS amount
     FROM opportunity_totals
     WHERE workspace_id = $workspaceId AND status = 'open'
       AND ($ownerId::uuid IS NULL OR owner_id = $ownerId)`,
    { ownerId },
  );
  return openPipeline;
}

/** Returns one row for each month from `fromMonth` to `toMonth`, both "YYYY-MM". */
export function getMonthlyForecasts(context, { fromMonth, toMonth, ownerId }) {
  return queryRows(
    context,
    `WITH months AS (
       SELECT to_char(first_day, 'YYYY-MM') AS month
       FROM generate_series(
         to_date($fromMonth, 'YYYY-MM'), to_date($toMonth, 'YYYY-MM'), interval '1 month'
       ) AS first_day
     ), sums AS (
       SELECT close_month AS month,
         sum(amount) FILTER (WHERE status = 'won') AS won,
         sum(amount * probability / 100) FILTER (WHERE status = 'open') AS weighted
       FROM opportunity_totals AS totals
       JOIN stages ON (stages.workspace_id, stages.id) = (totals.workspace_id, totals.stage_id)
       WHERE totals.workspace_id = $workspaceId AND status IN ('open', 'won')
         AND close_month BETWEEN $fromMonth AND $toMonth
         AND ($ownerId::uuid IS NULL OR owner_id = $ownerId)
       GROUP BY close_month
     )
     SELECT month,
       round(coalesce(won, 0) + coalesce(weighted, 0), 2) AS "totalAmount",
       round(coalesce(won, 0), 2) AS "wonAmount",
       round(coalesce(weighted, 0), 2) AS "weightedAmount"
     FROM months LEFT JOIN sums USING (month)
     ORDER BY month`,
    { fromMonth, toMonth, ownerId },
  );
}
