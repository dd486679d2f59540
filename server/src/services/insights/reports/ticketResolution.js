import { queryRows } from '../../core/records/transactions.js';
import { loadAgentServiceSection } from './agentService.js';
import { buildListLink, buildPeriodSql, buildSection } from './sections.js';

const GROUPINGS = [
  {
    key: 'priority',
    title: 'Resolved tickets by priority',
    rowHeading: 'Priority',
    filterName: 'priority',
  },
  {
    key: 'assignee',
    title: 'Resolved tickets by agent',
    rowHeading: 'Agent',
    filterName: 'assigneeId',
  },
];

/**
 * Returns the rows of both groupings, and the total row that they share. A reopened ticket counts
 * from its creation to its last resolution.
 */
function loadRows(context, scope) {
  // date_part returns a float, which is faster to sort and average than the numeric of extract.
  return queryRows(
    context,
    `WITH resolved AS (
       SELECT priority, assignee_id, resolved_at <= due_at AS is_on_time,
         greatest(date_part('epoch', resolved_at - created_at), 0) AS resolution_seconds,
         CASE WHEN first_response_at IS NOT NULL
           THEN greatest(date_part('epoch', first_response_at - created_at), 0)
         END AS response_seconds
       FROM tickets
       WHERE workspace_id = $workspaceId AND ${buildPeriodSql('resolved_at')}
     ), metrics AS (
       SELECT priority, assignee_id,
         grouping(priority) = 1 AND grouping(assignee_id) = 1 AS "isTotal",
         count(*)::integer AS "resolvedCount",
         avg(resolution_seconds)::integer AS "averageResolutionSeconds",
         (percentile_cont(0.5) WITHIN GROUP (ORDER BY resolution_seconds))::integer
           AS "medianResolutionSeconds",
         avg(response_seconds)::integer AS "averageFirstResponseSeconds",
         avg(is_on_time::integer)::float AS "onTimeRate"
       FROM resolved
       GROUP BY GROUPING SETS (priority, assignee_id, ())
     )
     SELECT metrics.*,
       CASE WHEN priority IS NULL THEN 'assignee' ELSE 'priority' END AS "groupingKey",
       coalesce(priority, assignee_id::text, 'none') AS key,
       coalesce(initcap(priority), display_name, 'Unassigned') AS label
     FROM metrics
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = assignee_id
     ORDER BY array_position(ARRAY['urgent', 'high', 'normal', 'low'], priority),
       "resolvedCount" DESC, label`,
    scope,
  );
}

function buildGroupingSection(rows, scope, { filterName, ...section }) {
  const filters = { status: 'resolved', resolvedFrom: scope.from, resolvedTo: scope.to };
  const sectionRows = rows.filter((row) => row.isTotal || row.groupingKey === section.key);
  return buildSection(sectionRows, {
    ...section,
    metricKeys: [
      'resolvedCount',
      'averageFirstResponseSeconds',
      'averageResolutionSeconds',
      'medianResolutionSeconds',
      'onTimeRate',
    ],
    chart: { type: 'stacked', keys: ['averageResolutionSeconds'] },
    buildLink: (row) => buildListLink('tickets', { ...filters, [filterName]: row.key }),
  });
}

async function loadSections(context, scope) {
  const rows = await loadRows(context, scope);
  return [
    ...GROUPINGS.map((grouping) => buildGroupingSection(rows, scope, grouping)),
    await loadAgentServiceSection(context, scope),
  ];
}

export const ticketResolutionReport = {
  title: 'Ticket resolution time',
  description:
    'Tickets resolved in the period, timed from their creation. On time is the share resolved by the due time. Backlog is what is unresolved today.',
  permission: 'reports.ticketResolution',
  summaryKeys: [
    'averageResolutionSeconds',
    'medianResolutionSeconds',
    'resolvedCount',
    'onTimeRate',
  ],
  loadSections,
};
