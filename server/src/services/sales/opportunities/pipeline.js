import { pick } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { assertPermission } from '../../core/access/permissions.js';
import { buildVisibleListQuery } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findRecords } from '../../core/records/recordStore.js';
import { assertPeriodOrdered } from '../../core/workspaces/workspaceTime.js';
import { queryTotals } from './opportunityTotals.js';
import { listStages } from './stages.js';

const EMPTY_TOTAL = { count: 0, amount: '0.00', weightedAmount: '0.00' };

/** Returns a row for each status and stage, and one with a null `stageId` for each status. */
function loadPipelineRows(context, filters) {
  return queryTotals(
    context,
    filters,
    `SELECT status, stage_id AS "stageId", sum(opportunity_count)::integer AS count,
       round(sum(amount), 2) AS amount,
       round(sum(
         CASE status WHEN 'open' THEN weighted_amount WHEN 'won' THEN amount ELSE 0 END
       ), 2) AS "weightedAmount"
     FROM totals
     GROUP BY status, ROLLUP (stage_id)`,
  );
}

/** Returns the rows of loadPipelineRows for `conditions`, which the stored totals cannot answer. */
function scanPipelineRows(context, { from, to, ...filters }) {
  const { where } = buildVisibleListQuery(context, findEntity('opportunities'), filters);
  const buildMonthCondition = (comparator, month) =>
    month ? literal(`to_char(close_date, 'YYYY-MM') ${comparator} ${sequelize.escape(month)}`) : {};
  const weightSql = `CASE status WHEN 'won' THEN 1 WHEN 'lost' THEN 0 ELSE (
    SELECT probability * 0.01 FROM stages
    WHERE (stages.workspace_id, stages.id) = ("Opportunity".workspace_id, stage_id)
  ) END`;

  return findRecords(
    context,
    Opportunity,
    { [Op.and]: [where, buildMonthCondition('>=', from), buildMonthCondition('<=', to)] },
    {
      attributes: [
        'status',
        'stageId',
        [literal('count(*)::integer'), 'count'],
        [literal('round(sum(amount), 2)'), 'amount'],
        [literal(`round(sum(amount * ${weightSql}), 2)`), 'weightedAmount'],
      ],
      group: [literal('status, ROLLUP (stage_id)')],
    },
  );
}

function findTotal(rows, status, stageId = null) {
  const total = rows.find((row) => row.status === status && row.stageId === stageId);
  return pick(total ?? EMPTY_TOTAL, Object.keys(EMPTY_TOTAL));
}

export async function getPipeline(context, filters) {
  assertPermission(context, 'opportunities.read');
  assertPeriodOrdered(filters);

  const [stages, rows] = await Promise.all([
    listStages(context),
    filters.conditions ? scanPipelineRows(context, filters) : loadPipelineRows(context, filters),
  ]);
  return {
    stages: stages
      .filter(
        ({ pipelineId }) => !filters.pipelineId || pipelineId === filters.pipelineId.toLowerCase(),
      )
      .map(({ id, name, probability }) => ({
        stageId: id,
        name,
        probability,
        ...findTotal(rows, 'open', id),
      })),
    open: findTotal(rows, 'open'),
    won: findTotal(rows, 'won'),
    lost: findTotal(rows, 'lost'),
  };
}
