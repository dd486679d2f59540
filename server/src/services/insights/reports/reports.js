import { pick } from 'es-toolkit';
import { Pipeline } from '../../../models/Pipeline.js';
import { getVisibleOwnerId } from '../../core/access/visibility.js';
import { findOwningMember } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { getRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { assertPeriodOrdered, getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { campaignPerformanceReport } from './campaignPerformance.js';
import { leadSourcesReport } from './leadSources.js';
import { getMetric } from './metrics.js';
import { repPerformanceReport } from './repPerformance.js';
import { stageConversionReport } from './stageConversion.js';
import { ticketResolutionReport } from './ticketResolution.js';
import { listEarlierPeriods } from './trendPeriods.js';
import { winRateReport } from './winRate.js';

/**
 * What a report covers. A null bound leaves that end of the period open.
 * @typedef {object} Scope
 * @property {string | null} from The first date.
 * @property {string | null} to The last date.
 * @property {Date | null} startAt The start of `from` in the workspace's time zone.
 * @property {Date | null} endAt The start of the day after `to`.
 * @property {string | null} pipelineId
 * @property {string | null} visibleOwnerId Set for an actor that reads only its own records.
 */

const EARLIER_PERIOD_COUNT = 5;

const REPORTS_BY_NAME = {
  'campaign-performance': campaignPerformanceReport,
  'lead-sources': leadSourcesReport,
  'win-rate': winRateReport,
  'stage-conversion': stageConversionReport,
  'ticket-resolution': ticketResolutionReport,
  'rep-performance': repPerformanceReport,
};

/** @returns {Promise<Scope>} */
async function resolveScope(context, { from = null, to = null, pipelineId = null }) {
  const [instants] = await queryRows(
    context,
    `SELECT $from::date::timestamp AT TIME ZONE $timeZone AS "startAt",
       ($to::date + 1)::timestamp AT TIME ZONE $timeZone AS "endAt"`,
    { from, to, timeZone: context.workspace.timeZone },
  );
  const visibleOwnerId = getVisibleOwnerId(context, 'dashboard.readAll');
  return { from, to, ...instants, pipelineId, visibleOwnerId };
}

/** Returns the data that both the screen and the PDF show. */
export async function getReport(context, name, period) {
  const { title, description, permission, summaryKeys, hasPipelineFilter, loadSections } =
    REPORTS_BY_NAME[name];
  assertPermission(context, permission);
  assertPeriodOrdered(period);

  const scope = await resolveScope(context, period);
  const pipeline =
    hasPipelineFilter && scope.pipelineId
      ? await getRecord(context, Pipeline, scope.pipelineId)
      : null;
  const sections = await loadSections(context, scope);

  return {
    name,
    title,
    description,
    from: scope.from,
    to: scope.to,
    ownerName: scope.visibleOwnerId && (findOwningMember(context)?.displayName ?? null),
    pipelineName: pipeline?.name ?? null,
    summary: summaryKeys.map((key) => ({ ...getMetric(key), value: sections[0].totals[key] })),
    sections,
  };
}

/** Returns the headline values of up to `earlierCount` earlier periods, and last of this one. */
export async function getReportTrend(context, name, filters, earlierCount = EARLIER_PERIOD_COUNT) {
  const { permission, summaryKeys, loadSections } = REPORTS_BY_NAME[name];
  assertPermission(context, permission);
  assertPeriodOrdered(filters);

  const today = getWorkspaceDate(context.workspace, new Date());
  const earlierPeriods = listEarlierPeriods(filters, earlierCount, today);
  if (earlierPeriods.length === 0) {
    return [];
  }

  // One period at a time, so that a trend holds one database connection.
  const trend = [];
  for (const { from, to } of [...earlierPeriods, filters]) {
    const scope = await resolveScope(context, { ...filters, from, to });
    const [{ totals }] = await loadSections(context, scope);
    trend.push({ from, to, values: pick(totals, summaryKeys) });
  }
  return trend;
}
