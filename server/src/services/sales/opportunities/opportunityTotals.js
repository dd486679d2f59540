import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';

const EARLIEST_MONTH = '0000-01';
const LATEST_MONTH = '9999-12';

/**
 * Runs the constant `selectSql` over `totals`: the visible rows of opportunity_totals that match
 * `filters`, each with an unrounded `weighted_amount`. Callers round once, after they sum.
 * @param {{ from?: string, to?: string, ownerId?: string, pipelineId?: string }} filters
 *   `from` and `to` are inclusive "YYYY-MM" close months. `ownerId` can be "none".
 */
export function queryTotals(context, filters, selectSql) {
  const { from = EARLIEST_MONTH, to = LATEST_MONTH, ownerId = null, pipelineId = null } = filters;

  // Listing every status lets the index, which starts with it, find the months.
  return queryPreparedRows(
    context,
    `WITH totals AS (
       SELECT stored.*, amount * probability * 0.01 AS weighted_amount
       FROM opportunity_totals AS stored
       JOIN stages ON (stages.workspace_id, stages.id) = (stored.workspace_id, stored.stage_id)
       WHERE stored.workspace_id = $workspaceId AND opportunity_count > 0
         AND status IN ('open', 'won', 'lost') AND close_month BETWEEN $from AND $to
         AND ($ownerId::text IS NULL OR coalesce(owner_id::text, 'none') = lower($ownerId))
         AND ($pipelineId::uuid IS NULL OR pipeline_id = $pipelineId)
         AND ${buildVisibilitySql('owner_id')}
     )
     ${selectSql}`,
    {
      from,
      to,
      ownerId,
      pipelineId,
      visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll'),
    },
  );
}
