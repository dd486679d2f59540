import { groupBy, memoize, omit, pick } from 'es-toolkit';
import { hasPermission } from '../../core/access/permissions.js';
import { getVisibleOwnerId, isOwnerVisible } from '../../core/access/visibility.js';
import {
  listCampaignClicks,
  listOpenOpportunities,
  listOpportunityTotals,
  listSupportTotals,
  listTickets,
} from './companyFacts.js';

const EMPTY_SALES_TOTALS = { openCount: 0, openAmount: '0.00', wonAmount: '0.00' };
const EMPTY_SUPPORT_TOTALS = { ticketCount: 0, answerCount: 0, csat: null };

/** An agent reads every amount in brief, and a rep only those of their own opportunities. */
async function loadSales(context, loadRows) {
  const readsAllOwners = getVisibleOwnerId(context, 'dashboard.readAll') === null;
  const isVisible = ({ ownerId }) => isOwnerVisible(context, 'dashboard.readAll', ownerId);

  const rows = await loadRows(listOpportunityTotals);
  const ownerRows = rows.filter(({ isTotal }) => !isTotal);
  const totals = readsAllOwners ? rows.find(({ isTotal }) => isTotal) : ownerRows.find(isVisible);

  return {
    ...pick(totals ?? EMPTY_SALES_TOTALS, ['openCount', 'openAmount', 'wonAmount']),
    colleagueCounts: ownerRows
      .filter((row) => !isVisible(row) && row.openCount + row.wonCount > 0)
      .map((row) => pick(row, ['ownerId', 'openCount', 'wonCount'])),
    opportunities: hasPermission(context, 'opportunities.read')
      ? []
      : (await loadRows(listOpenOpportunities)).filter(isVisible),
  };
}

async function loadSupport(context, loadRows) {
  const [totals = EMPTY_SUPPORT_TOTALS] = await loadRows(listSupportTotals);
  const tickets = hasPermission(context, 'tickets.read') ? [] : await loadRows(listTickets);
  return { ...totals, tickets };
}

/** A colleague's lead is named only once it is a contact, which every role reads. */
async function loadMarketing(context, loadRows) {
  const isPersonVisible = ({ isContact, leadOwnerId }) =>
    isContact || isOwnerVisible(context, 'leads.readAll', leadOwnerId);

  const clicks = (await loadRows(listCampaignClicks)).map((click) => ({
    ...pick(click, ['id', 'campaignId', 'campaignName', 'clickedAt']),
    personName: isPersonVisible(click) ? click.personName : null,
  }));
  return { clicks };
}

const SECTIONS = [
  { name: 'sales', permission: 'contacts.readSummary', loadSection: loadSales },
  { name: 'support', permission: 'contacts.readSummary', loadSection: loadSupport },
  { name: 'marketing', permission: 'leads.read', loadSection: loadMarketing },
];

/**
 * Returns a function that adds to one of `summaryRows` each section that an actor's role may read.
 * It runs each statement at most once, for all companies and actors.
 */
export function createSummaryReader(queryContext, summaryRows) {
  const companyIds = summaryRows.map(({ id }) => id);
  const loadRowsByCompanyId = memoize(async (listRows) =>
    groupBy(await listRows(queryContext, companyIds), ({ companyId }) => companyId),
  );

  return async function readSummary(context, summaryRow) {
    async function loadRows(listRows) {
      const rows = (await loadRowsByCompanyId(listRows))[summaryRow.id] ?? [];
      return rows.map((row) => omit(row, ['companyId']));
    }

    const summary = { ...summaryRow };
    for (const { name, permission, loadSection } of SECTIONS) {
      if (hasPermission(context, permission)) {
        summary[name] = await loadSection(context, loadRows);
      }
    }
    return summary;
  };
}

export function addSummarySections(context, summaryRows) {
  const readSummary = createSummaryReader(context, summaryRows);
  return Promise.all(summaryRows.map((row) => readSummary(context, row)));
}
