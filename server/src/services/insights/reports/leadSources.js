import { buildVisibilitySql } from '../../core/access/visibility.js';
import { OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { buildCountSql, buildListLink, buildPeriodSql, buildSection } from './sections.js';

const LABEL_BY_SOURCE = {
  web_form: 'Web form',
  email: 'Email',
  social: 'Social',
  landing_page: 'Landing page',
  manual: 'Added by hand',
  import: 'Import',
};

/** Counts the leads that were created in the period, by their current status. */
async function loadSourceRows(context, scope) {
  const rows = await queryRows(
    context,
    `WITH counts AS (
       SELECT source, status, count(*) AS record_count FROM leads
       WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}
         AND ${buildPeriodSql('created_at')}
       GROUP BY source, status
     )
     SELECT source AS key, grouping(source) = 1 AS "isTotal", ${buildCountSql()} AS "leadCount",
       ${buildCountSql('status = ANY($openStatuses)')} AS "openLeadCount",
       ${buildCountSql("status = 'disqualified'")} AS "disqualifiedCount",
       ${buildCountSql("status = 'converted'")} AS "convertedCount"
     FROM counts
     GROUP BY ROLLUP (source)
     ORDER BY "leadCount" DESC, source`,
    { ...scope, openStatuses: OPEN_LEAD_STATUSES },
  );
  return rows.map((row) => ({
    ...row,
    label: LABEL_BY_SOURCE[row.key],
    conversionRate: calculateRate(row.convertedCount, row.leadCount),
  }));
}

async function loadSections(context, scope) {
  const periodFilters = { createdFrom: scope.startAt, createdBefore: scope.endAt };
  return [
    buildSection(await loadSourceRows(context, scope), {
      key: 'source',
      title: 'New leads by source',
      rowHeading: 'Source',
      metricKeys: [
        'leadCount',
        'openLeadCount',
        'disqualifiedCount',
        'convertedCount',
        'conversionRate',
      ],
      chart: { type: 'stacked', keys: ['convertedCount', 'openLeadCount', 'disqualifiedCount'] },
      buildLink: (row) => buildListLink('leads', { source: row.key, ...periodFilters }),
    }),
  ];
}

export const leadSourcesReport = {
  title: 'Lead sources',
  description:
    'Leads created in the period, by their current status. Conversion is the share that became a deal.',
  permission: 'reports.leadSources',
  summaryKeys: ['leadCount', 'openLeadCount', 'convertedCount', 'conversionRate'],
  loadSections,
};
