import { queryRows } from '../../core/records/transactions.js';
import { buildListLink, buildPeriodSql, buildSection } from './sections.js';

/** The backlog is today's. The other figures cover the tickets resolved in the period. */
function loadRows(context, scope) {
  return queryRows(
    context,
    `WITH measured AS (
       SELECT assignee_id, true AS is_resolved, rating >= 4 AS is_satisfied,
         coalesce(first_response_at, resolved_at) <= first_reply_due_at AS is_reply_on_time
       FROM tickets
       LEFT JOIN surveys ON surveys.workspace_id = $workspaceId AND ticket_id = tickets.id
       WHERE tickets.workspace_id = $workspaceId AND ${buildPeriodSql('resolved_at')}
       UNION ALL
       SELECT assignee_id, false, NULL, NULL
       FROM tickets WHERE workspace_id = $workspaceId AND status <> 'resolved'
     ), metrics AS (
       SELECT assignee_id, grouping(assignee_id) = 1 AS "isTotal",
         count(*) FILTER (WHERE is_resolved)::integer AS "resolvedCount",
         count(*) FILTER (WHERE NOT is_resolved)::integer AS "backlogCount",
         avg(is_reply_on_time::integer)::float AS "firstReplyOnTimeRate",
         avg(is_satisfied::integer)::float AS "satisfactionRate"
       FROM measured GROUP BY ROLLUP (assignee_id)
     )
     SELECT metrics.*, coalesce(assignee_id::text, 'none') AS key,
       coalesce(display_name, 'Unassigned') AS label
     FROM metrics
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = assignee_id
     ORDER BY "resolvedCount" DESC, label`,
    scope,
  );
}

export async function loadAgentServiceSection(context, scope) {
  const filters = { status: 'resolved', resolvedFrom: scope.from, resolvedTo: scope.to };
  return buildSection(await loadRows(context, scope), {
    key: 'service',
    title: 'Backlog and satisfaction by agent',
    rowHeading: 'Agent',
    metricKeys: ['resolvedCount', 'backlogCount', 'firstReplyOnTimeRate', 'satisfactionRate'],
    chart: { type: 'stacked', keys: ['resolvedCount', 'backlogCount'] },
    buildLink: (row) => buildListLink('tickets', { ...filters, assigneeId: row.key }),
  });
}
