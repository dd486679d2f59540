import { buildVisibilitySql } from '../../core/access/visibility.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { getStageLabel, listStages } from '../../sales/opportunities/stages.js';
import { buildPeriodSql, buildSection } from './sections.js';

/**
 * A visit is one deal's stay in a stage. It ends with the next move, or on the day of closing. A
 * deal that closed before it was added has none. A move to a deleted stage counts as an advance.
 */
function loadVisitRows(context, scope) {
  return queryRows(
    context,
    `WITH moves AS (
       SELECT opportunity_id, to_stage_id AS stage_id, at, from_stage_id IS NULL AS is_first,
         lead(at) OVER by_time AS left_at, lead(to_stage_id) OVER by_time AS next_stage_id
       FROM stage_changes
       WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('parent_owner_id')}
         AND at >= coalesce($startAt::timestamptz, '-infinity')
       WINDOW by_time AS (PARTITION BY opportunity_id ORDER BY at, id)
     ), visits AS (
       SELECT moves.stage_id,
         CASE WHEN left_at IS NULL THEN status = 'won'
           WHEN next_stage.id IS NULL THEN true
           ELSE next_stage.pipeline_id = stage.pipeline_id AND next_stage."order" > stage."order"
         END AS is_advanced,
         CASE WHEN left_at IS NOT NULL THEN left_at - at
           WHEN status <> 'open'
           THEN greatest(close_date - (at AT TIME ZONE $timeZone)::date, 0) * interval '1 day'
         END AS duration
       FROM moves
       JOIN opportunities ON opportunities.workspace_id = $workspaceId AND opportunities.id = opportunity_id
       JOIN stages AS stage ON stage.workspace_id = $workspaceId AND stage.id = moves.stage_id
       LEFT JOIN stages AS next_stage
         ON next_stage.workspace_id = $workspaceId AND next_stage.id = next_stage_id
       WHERE ${buildPeriodSql('at')}
         AND NOT (is_first AND left_at IS NULL AND status <> 'open'
           AND close_date < (at AT TIME ZONE $timeZone)::date)
         AND ($pipelineId::uuid IS NULL OR stage.pipeline_id = $pipelineId)
     )
     SELECT stage_id AS key, grouping(stage_id) = 1 AS "isTotal",
       count(*)::integer AS "enteredCount",
       count(*) FILTER (WHERE is_advanced)::integer AS "advancedCount",
       round(date_part('epoch', avg(duration))) AS "averageStageSeconds"
     FROM visits GROUP BY ROLLUP (stage_id)`,
    { ...scope, timeZone: context.workspace.timeZone },
  );
}

async function loadSections(context, scope) {
  const stages = await listStages(context);
  const findStageIndex = (row) => stages.findIndex(({ id }) => id === row.key);
  const rows = (await loadVisitRows(context, scope))
    .filter((row) => row.isTotal || findStageIndex(row) >= 0)
    .sort((first, second) => findStageIndex(first) - findStageIndex(second))
    .map((row) => ({
      ...row,
      label: row.isTotal ? null : getStageLabel(stages, stages[findStageIndex(row)]),
      conversionRate: calculateRate(row.advancedCount, row.enteredCount),
    }));

  return [
    buildSection(rows, {
      key: 'stage',
      title: 'Deals by stage',
      rowHeading: 'Stage',
      metricKeys: ['enteredCount', 'advancedCount', 'conversionRate', 'averageStageSeconds'],
      chart: { type: 'grouped', keys: ['enteredCount', 'advancedCount'] },
    }),
  ];
}

export const stageConversionReport = {
  title: 'Stage conversion',
  description:
    'Deals that entered a stage in the period. Conversion is the share that went on to a later stage or was won.',
  permission: 'reports.winRate',
  hasPipelineFilter: true,
  summaryKeys: ['conversionRate', 'averageStageSeconds', 'enteredCount', 'advancedCount'],
  loadSections,
};
