import { buildCampaignResults, COUNT_SUMS_SQL } from '../../marketing/campaigns/campaignStats.js';
import { queryRows } from '../../core/records/transactions.js';
import { buildPeriodSql, buildSection } from './sections.js';

/** Covers the campaigns that started sending in the period. */
async function loadCampaignRows(context, scope) {
  const rows = await queryRows(
    context,
    `SELECT id AS key, min(name) AS label, grouping(id) = 1 AS "isTotal",
       ${COUNT_SUMS_SQL}
     FROM campaigns
     WHERE workspace_id = $workspaceId AND ${buildPeriodSql('started_at')}
     GROUP BY ROLLUP (id)
     ORDER BY min(started_at) DESC, id`,
    scope,
  );
  return rows.map((row) => {
    const { stats, ...rates } = buildCampaignResults(row);
    return { ...row, ...rates, deliveredCount: stats.delivered };
  });
}

async function loadSections(context, scope) {
  return [
    buildSection(await loadCampaignRows(context, scope), {
      key: 'campaign',
      title: 'Results by campaign',
      rowHeading: 'Campaign',
      metricKeys: [
        'sentCount',
        'deliveredCount',
        'openRate',
        'clickRate',
        'conversionRate',
        'unsubscribedCount',
      ],
      chart: { type: 'grouped', keys: ['openRate', 'clickRate'] },
      buildLink: (row) => ({ entity: 'campaigns', id: row.key }),
    }),
  ];
}

export const campaignPerformanceReport = {
  title: 'Campaign performance',
  description:
    'Campaigns that started sending in the period. Rates are unique recipients out of delivered emails. Opens are estimates.',
  permission: 'reports.campaignPerformance',
  summaryKeys: ['sentCount', 'openRate', 'clickRate', 'conversionRate'],
  loadSections,
};
