import { getVisibleOwnerId } from '../../core/access/visibility.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { queryRows } from '../../core/records/transactions.js';
import { assertPeriodOrdered } from '../../core/workspaces/workspaceTime.js';
import { campaignPerformanceReport } from './campaignPerformance.js';
import { leadSourcesReport } from './leadSources.js';
import { getMetric } from './metrics.js';
import { repPerformanceReport } from './repPerformance.js';
import { ticketResolutionReport } from './ticketResolution.js';
import { winRateReport } from './winRate.js';

/**
 * What a report covers. A null bound leaves that end of the period open.
 * @typedef {object} Scope
 * @property {string | null} from The first date.
 * @property {string | null} to The last date.
 * @property {Date | null} startAt The start of `from` in the workspace's time zone.
 * @property {Date | null} endAt The start of the day after `to`.
 * @property {string | null} visibleOwnerId Set for an actor that reads only its own records.
 */

const REPORTS_BY_NAME = {
  'campaign-performance': campaignPerformanceReport,
  'lead-sources': leadSourcesReport,
  'win-rate': winRateReport,
  'ticket-resolution': ticketResolutionReport,
  'rep-performance': repPerformanceReport,
};

/** @returns {Promise<Scope>} */
async function resolveScope(context, { from = null, to = null }) {
  const [instants] = await queryRows(
    context,
    `SELECT $from::date::timestamp AT TIME ZONE $timeZone AS "startAt",
       ($to::date + 1)::timestamp AT TIME ZONE $timeZone AS "endAt"`,
    { from, to, timeZone: context.workspace.timeZone },
  );
  const visibleOwnerId = getVisibleOwnerId(context, 'dashboard.readAll');
  return { from, to, ...instants, visibleOwnerId };
}

/** Returns the data that both the screen and the PDF show. */
export async function getReport(context, name, period) {
  const { title, description, permission, summaryKeys, loadSections } = REPORTS_BY_NAME[name];
  assertPermission(context, permission);
  assertPeriodOrdered(period);

  const scope = await resolveScope(context, period);
  const sections = await loadSections(context, scope);

  return {
    name,
    title,
    description,
    from: scope.from,
    to: scope.to,
    ownerName: scope.visibleOwnerId && getActingMember(context).displayName,
    summary: summaryKeys.map((key) => ({ ...getMetric(key), value: sections[0].totals[key] })),
    sections,
  };
}
