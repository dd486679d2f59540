import { queryRows } from '../records/transactions.js';
import { buildListLink, buildPeriodSql, buildSection } from './sections.js';

const PRIORITY_GROUPING = {
  section: { key: 'priority', title: 'Resolved tickets by priority', rowHeading: 'Priority' },
  filterName: 'priority',
  column: 'priority',
  labelSql: 'initcap(priority)',
  orderSql: "array_position(ARRAY['urgent', 'high', 'normal', 'low'], priority)",
};

const ASSIGNEE_GROUPING = {
  section: { key: 'assignee', title: 'Resolved tickets by agent', rowHeading: 'Agent' },
  filterName: 'assigneeId',
  column: 'assignee_id',
  labelSql: "coalesce(min(display_name), 'Unassigned')",
  orderSql: '"resolvedCount" DESC, label',
};

/** A reopened ticket counts from its creation to its last resolution. */
function loadRows(context, scope, { column, labelSql, orderSql }) {
  return queryRows(
    context,
    `WITH resolved AS (
       SELECT priority, assignee_id, resolved_at <= due_at AS is_on_time,
         greatest(extract(epoch FROM resolved_at - created_at), 0) AS resolution_seconds,
         CASE WHEN first_response_at IS NOT NULL
           THEN greatest(extract(epoch FROM first_response_at - created_at), 0)
         END AS response_seconds
       FROM tickets
       WHERE workspace_id = $workspaceId AND ${buildPeriodSql('resolved_at')}
     )
     SELECT coalesce(${column}::text, 'none') AS key, ${labelSql} AS label,
       grouping(${column}) = 1 AS "isTotal", count(*)::integer AS "resolvedCount",
       avg(resolution_seconds)::integer AS "averageResolutionSeconds",
       (percentile_cont(0.5) WITHIN GROUP (ORDER BY resolution_seconds))::integer
         AS "medianResolutionSeconds",
       avg(response_seconds)::integer AS "averageFirstResponseSeconds",
       avg(is_on_time::integer)::float AS "onTimeRate"
     FROM resolved
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = assignee_id
     GROUP BY ROLLUP (${column})
     ORDER BY ${orderSql}`,
    scope,
  );
}

async function loadSection(context, scope, grouping) {
  const filters = { status: 'resolved', resolvedFrom: scope.from, resolvedTo: scope.to };
  return buildSection(await loadRows(context, scope, grouping), {
    ...grouping.section,
    metricKeys: [
      'resolvedCount',
      'averageFirstResponseSeconds',
      'averageResolutionSeconds',
      'medianResolutionSeconds',
      'onTimeRate',
    ],
    chart: { type: 'stacked', keys: ['averageResolutionSeconds'] },
    buildLink: (row) => buildListLink('tickets', { ...filters, [grouping.filterName]: row.key }),
  });
}

async function loadSections(context, scope) {
  return [
    await loadSection(context, scope, PRIORITY_GROUPING),
    await loadSection(context, scope, ASSIGNEE_GROUPING),
  ];
}

export const ticketResolutionReport = {
  title: 'Ticket resolution time',
  description:
    'Tickets resolved in the period, timed from their creation. On time is the share resolved by the due time.',
  permission: 'reports.ticketResolution',
  summaryKeys: [
    'averageResolutionSeconds',
    'medianResolutionSeconds',
    'resolvedCount',
    'onTimeRate',
  ],
  loadSections,
};
