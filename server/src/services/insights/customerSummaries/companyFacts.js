import { subDays } from 'date-fns/subDays';
import { queryRows } from '../../core/records/transactions.js';

// Each function returns the rows for all of `companyIds` in one statement, whatever the actor may
// read. companySummaries.js applies the visibility rule.

const MAX_LISTED_OPPORTUNITY_COUNT = 20;
const MAX_LISTED_TICKET_COUNT = 20;
const MAX_LISTED_CLICK_COUNT = 5;
const RECENT_CLICK_DAYS = 30;

const COMPANY_CONDITION_SQL =
  'workspace_id = $workspaceId AND company_id = ANY($companyIds::uuid[])';

/** Lists a row for each owner, and one with `isTotal` for the whole company. */
export function listOpportunityTotals(context, companyIds) {
  return queryRows(
    context,
    `SELECT company_id AS "companyId", owner_id AS "ownerId", grouping(owner_id) = 1 AS "isTotal",
       count(*) FILTER (WHERE status = 'open')::integer AS "openCount",
       count(*) FILTER (WHERE status = 'won')::integer AS "wonCount",
       coalesce(sum(amount) FILTER (WHERE status = 'open'), 0.00) AS "openAmount",
       coalesce(sum(amount) FILTER (WHERE status = 'won'), 0.00) AS "wonAmount"
     FROM opportunities
     WHERE ${COMPANY_CONDITION_SQL}
     GROUP BY company_id, ROLLUP (owner_id)
     ORDER BY "openCount" DESC, owner_id`,
    { companyIds },
  );
}

export function listOpenOpportunities(context, companyIds) {
  return queryRows(
    context,
    `SELECT listed.* FROM unnest($companyIds::uuid[]) AS companies (id), LATERAL (
       SELECT company_id AS "companyId", id, title, amount, stage_id AS "stageId",
         owner_id AS "ownerId"
       FROM opportunities
       WHERE workspace_id = $workspaceId AND company_id = companies.id AND status = 'open'
       ORDER BY amount DESC, id LIMIT ${MAX_LISTED_OPPORTUNITY_COUNT}
     ) AS listed`,
    { companyIds },
  );
}

export function listSupportTotals(context, companyIds) {
  return queryRows(
    context,
    `SELECT company_id AS "companyId", count(*)::integer AS "ticketCount",
       count(rating)::integer AS "answerCount",
       count(*) FILTER (WHERE rating >= 4)::float / nullif(count(rating), 0) AS csat
     FROM (SELECT id, company_id FROM tickets WHERE ${COMPANY_CONDITION_SQL}) AS tickets
     LEFT JOIN surveys ON surveys.workspace_id = $workspaceId AND ticket_id = tickets.id
     GROUP BY company_id`,
    { companyIds },
  );
}

/** Unresolved tickets are first, and among them complaints. */
export function listTickets(context, companyIds) {
  return queryRows(
    context,
    `SELECT listed.* FROM unnest($companyIds::uuid[]) AS companies (id), LATERAL (
       SELECT company_id AS "companyId", id, number, subject, type, priority, status,
         contact_id AS "contactId", due_at AS "dueAt", resolved_at AS "resolvedAt",
         paused_at AS "pausedAt", created_at AS "createdAt"
       FROM tickets
       WHERE workspace_id = $workspaceId AND company_id = companies.id
       ORDER BY status = 'resolved', status = 'resolved' OR type <> 'complaint', number DESC
       LIMIT ${MAX_LISTED_TICKET_COUNT}
     ) AS listed`,
    { companyIds },
  );
}

/** A recipient who is both a lead and a contact is listed as the contact. */
export function listCampaignClicks(context, companyIds) {
  return queryRows(
    context,
    `SELECT listed.* FROM unnest($companyIds::uuid[]) AS companies (id), LATERAL (
       SELECT DISTINCT ON (clicked_at, recipients.id) companies.id AS "companyId", recipients.id,
         campaign_id AS "campaignId", campaigns.name AS "campaignName", clicked_at AS "clickedAt",
         person_name AS "personName", is_contact AS "isContact", lead_owner_id AS "leadOwnerId"
       FROM (
         SELECT recipients.*,
           nullif(trim(leads.first_name || ' ' || leads.last_name), '') AS person_name,
           leads.status = 'converted' AS is_contact, leads.owner_id AS lead_owner_id
         FROM leads JOIN campaign_recipients AS recipients
           ON recipients.workspace_id = $workspaceId AND recipients.lead_id = leads.id
         WHERE leads.workspace_id = $workspaceId AND leads.company_id = companies.id
         UNION ALL
         SELECT recipients.*, contacts.name, true, NULL
         FROM contacts JOIN campaign_recipients AS recipients
           ON recipients.workspace_id = $workspaceId AND recipients.contact_id = contacts.id
         WHERE contacts.workspace_id = $workspaceId AND contacts.company_id = companies.id
       ) AS recipients
       JOIN campaigns ON campaigns.workspace_id = $workspaceId AND campaigns.id = campaign_id
       WHERE clicked_at >= $clickedFrom
       ORDER BY clicked_at DESC, recipients.id, is_contact DESC, person_name
       LIMIT ${MAX_LISTED_CLICK_COUNT}
     ) AS listed`,
    { companyIds, clickedFrom: subDays(new Date(), RECENT_CLICK_DAYS) },
  );
}

/** Lists `{ id, ownerId }` for each owner that a row of the functions above can name. */
export function listSummaryOwners(context, companyIds) {
  return queryRows(
    context,
    `SELECT company_id AS id, owner_id AS "ownerId" FROM opportunities
     WHERE ${COMPANY_CONDITION_SQL}
     UNION
     SELECT company_id, owner_id FROM leads
     WHERE ${COMPANY_CONDITION_SQL} AND EXISTS (
       SELECT FROM campaign_recipients
       WHERE workspace_id = $workspaceId AND lead_id = leads.id AND clicked_at >= $clickedFrom
     )`,
    { companyIds, clickedFrom: subDays(new Date(), RECENT_CLICK_DAYS) },
  );
}
