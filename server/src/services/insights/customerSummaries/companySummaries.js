import { groupBy, omit } from 'es-toolkit';
import { hasPermission } from '../../core/access/permissions.js';
import {
  listCampaignClicks,
  listColleagueCounts,
  listOpenOpportunities,
  listOpportunityTotals,
  listSupportTotals,
  listTickets,
} from './companyFacts.js';

const EMPTY_SALES_TOTALS = { openCount: 0, openAmount: '0.00', wonAmount: '0.00' };
const EMPTY_SUPPORT_TOTALS = { ticketCount: 0, answerCount: 0, csat: null };

/** Returns `getRows(companyId)` for the result of `listRows`. */
async function loadRowsByCompany(context, companyIds, listRows) {
  const rows = companyIds.length > 0 ? await listRows(context, companyIds) : [];
  const rowsByCompanyId = groupBy(rows, (row) => row.companyId);
  return (companyId) => (rowsByCompanyId[companyId] ?? []).map((row) => omit(row, ['companyId']));
}

async function loadSales(context, companyIds) {
  const listedCompanyIds = hasPermission(context, 'opportunities.read') ? [] : companyIds;
  const getTotals = await loadRowsByCompany(context, companyIds, listOpportunityTotals);
  const getCounts = await loadRowsByCompany(context, companyIds, listColleagueCounts);
  const getOpportunities = await loadRowsByCompany(
    context,
    listedCompanyIds,
    listOpenOpportunities,
  );

  return (companyId) => ({
    ...(getTotals(companyId)[0] ?? EMPTY_SALES_TOTALS),
    colleagueCounts: getCounts(companyId),
    opportunities: getOpportunities(companyId),
  });
}

async function loadSupport(context, companyIds) {
  const listedCompanyIds = hasPermission(context, 'tickets.read') ? [] : companyIds;
  const getTotals = await loadRowsByCompany(context, companyIds, listSupportTotals);
  const getTickets = await loadRowsByCompany(context, listedCompanyIds, listTickets);

  return (companyId) => ({
    ...(getTotals(companyId)[0] ?? EMPTY_SUPPORT_TOTALS),
    tickets: getTickets(companyId),
  });
}

async function loadMarketing(context, companyIds) {
  const getClicks = await loadRowsByCompany(context, companyIds, listCampaignClicks);
  return (companyId) => ({ clicks: getClicks(companyId) });
}

const SECTIONS = [
  { name: 'sales', permission: 'contacts.readSummary', loadSection: loadSales },
  { name: 'support', permission: 'contacts.readSummary', loadSection: loadSupport },
  { name: 'marketing', permission: 'leads.read', loadSection: loadMarketing },
];

/** Adds each section that the actor's role may read. */
export async function addSummarySections(context, summaryRows) {
  const summaries = summaryRows.map((row) => ({ ...row }));
  const companyIds = summaries.map((summary) => summary.id);

  for (const { name, permission, loadSection } of SECTIONS) {
    if (hasPermission(context, permission)) {
      const getSection = await loadSection(context, companyIds);
      for (const summary of summaries) {
        summary[name] = getSection(summary.id);
      }
    }
  }
  return summaries;
}
