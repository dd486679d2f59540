import { listRolesWithPermission } from '../../core/access/permissions.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateWinRate } from '../../core/statistics/rates.js';
import {
  buildCountSql,
  buildListLink,
  buildPeriodSql,
  buildSection,
  CLOSED_IN_PERIOD_SQL,
} from './sections.js';
import { loadTargetSections } from './targetProgress.js';

const OUTCOME_METRIC_KEYS = [
  'connectedCount',
  'voicemailCount',
  'noAnswerCount',
  'wrongNumberCount',
  'noOutcomeCount',
];

/** Every active rep has a row; other owners have one when they have a record in the period. */
async function loadOwnerRows(context, scope) {
  const rows = await queryRows(
    context,
    `WITH entries (owner_id, kind, record_count, amount, outcome) AS (
       SELECT owner_id, status, count(*), sum(amount), NULL::text FROM opportunities
       WHERE workspace_id = $workspaceId AND ${CLOSED_IN_PERIOD_SQL}
       GROUP BY owner_id, status
       UNION ALL
       SELECT owner_id, 'lead', count(*), 0, NULL FROM leads
       WHERE workspace_id = $workspaceId AND ${buildPeriodSql('created_at')}
       GROUP BY owner_id
       UNION ALL
       SELECT by_member_id, 'call', count(*), 0, outcome FROM activities
       WHERE workspace_id = $workspaceId AND kind = 'call' AND ${buildPeriodSql('at')}
       GROUP BY by_member_id, outcome
       HAVING by_member_id IN (
         SELECT id FROM members WHERE workspace_id = $workspaceId AND role = ANY($salesRoles)
       )
       UNION ALL
       SELECT id, 'member', 0, 0, NULL FROM members
       WHERE workspace_id = $workspaceId AND active AND role = 'rep'
     )
     SELECT coalesce(owner_id::text, 'none') AS key, grouping(owner_id) = 1 AS "isTotal",
       coalesce(min(display_name), 'Unassigned') AS label,
       ${buildCountSql("kind = 'lead'")} AS "leadCount",
       ${buildCountSql("kind = 'call'")} AS "callCount",
       ${buildCountSql("outcome = 'connected'")} AS "connectedCount",
       ${buildCountSql("outcome = 'voicemail'")} AS "voicemailCount",
       ${buildCountSql("outcome = 'no_answer'")} AS "noAnswerCount",
       ${buildCountSql("outcome = 'wrong_number'")} AS "wrongNumberCount",
       ${buildCountSql("kind = 'call' AND outcome IS NULL")} AS "noOutcomeCount",
       ${buildCountSql("kind = 'won'")} AS "wonCount",
       ${buildCountSql("kind = 'lost'")} AS "lostCount",
       coalesce(sum(amount) FILTER (WHERE kind = 'won'), 0.00) AS "wonAmount"
     FROM entries
     LEFT JOIN members ON members.workspace_id = $workspaceId AND members.id = owner_id
     GROUP BY ROLLUP (owner_id)
     ORDER BY "wonAmount" DESC, label`,
    { ...scope, salesRoles: listRolesWithPermission('opportunities.edit') },
  );
  return rows.map((row) => ({ ...row, winRate: calculateWinRate(row) }));
}

async function loadSections(context, scope) {
  const closedFilters = { status: 'won,lost', closeFrom: scope.from, closeTo: scope.to };
  const leadFilters = { createdFrom: scope.startAt, createdBefore: scope.endAt };
  const ownerRows = await loadOwnerRows(context, scope);
  return [
    buildSection(ownerRows, {
      key: 'owner',
      title: 'Results by rep',
      rowHeading: 'Rep',
      metricKeys: ['leadCount', 'callCount', 'wonCount', 'lostCount', 'winRate', 'wonAmount'],
      chart: { type: 'stacked', keys: ['wonAmount'] },
      buildLink: (row) => buildListLink('opportunities', { ...closedFilters, ownerId: row.key }),
      buildLeadLink: ({ key, leadCount }) =>
        leadCount > 0 ? buildListLink('leads', { ...leadFilters, ownerId: key }) : undefined,
    }),
    buildSection(ownerRows, {
      key: 'callOutcomes',
      title: 'Call outcomes',
      rowHeading: 'Rep',
      metricKeys: ['callCount', ...OUTCOME_METRIC_KEYS],
      chart: { type: 'grouped', keys: ['callCount', 'connectedCount'] },
    }),
    ...(await loadTargetSections(context, scope)),
  ];
}

export const repPerformanceReport = {
  title: 'Rep performance',
  description:
    'Leads created, calls logged and deals closed in the period. Leads and deals count for their current owner.',
  permission: 'reports.repPerformance',
  summaryKeys: ['wonAmount', 'wonCount', 'winRate', 'callCount'],
  loadSections,
};
