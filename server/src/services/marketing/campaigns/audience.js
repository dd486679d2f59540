import { queryRows } from '../../core/records/transactions.js';
import { buildSuppressedSql } from '../../mail/suppressions/suppressions.js';
import { normalizeSegment } from './campaignDrafts.js';

const IS_SUPPRESSED_SQL = buildSuppressedSql('leads.email', 'leads.other_emails');

// Takes the parameters $statuses and $tags.
const SEGMENT_LEADS_SQL = `
  FROM leads
  WHERE leads.workspace_id = $workspaceId
    AND (cardinality($statuses::text[]) = 0 OR leads.status = ANY($statuses))
    AND (cardinality($tags::text[]) = 0 OR EXISTS (
      SELECT 1 FROM unnest(leads.tags) AS lead_tag, unnest($tags::text[]) AS segment_tag
      WHERE lower(lead_tag) = lower(segment_tag)
    ))`;

export async function countAudience(context, segment) {
  const [{ emailCount, suppressedCount, missingEmailCount }] = await queryRows(
    context,
    `SELECT count(leads.email)::integer AS "emailCount",
       (count(leads.email) FILTER (WHERE ${IS_SUPPRESSED_SQL}))::integer AS "suppressedCount",
       (count(*) - count(leads.email))::integer AS "missingEmailCount"
     ${SEGMENT_LEADS_SQL}`,
    normalizeSegment(segment),
  );
  return {
    recipientCount: emailCount - suppressedCount,
    skippedCount: suppressedCount + missingEmailCount,
    suppressedCount,
    missingEmailCount,
  };
}

/** Fixes the audience, one row an address. Returns `{ recipientCount, skippedCount }`. */
export async function insertRecipients(context, campaign) {
  const [counts] = await queryRows(
    context,
    `WITH recipients AS (
       INSERT INTO campaign_recipients
         (workspace_id, campaign_id, lead_id, email, first_name, last_name, company, status)
       SELECT leads.workspace_id, $campaignId, leads.id, leads.email, first_name, last_name, company,
         CASE WHEN ${IS_SUPPRESSED_SQL} THEN 'skipped' ELSE 'queued' END
       ${SEGMENT_LEADS_SQL} AND leads.email IS NOT NULL
       RETURNING status
     )
     SELECT count(*)::integer AS "recipientCount",
       (count(*) FILTER (WHERE status = 'skipped'))::integer AS "skippedCount"
     FROM recipients`,
    { campaignId: campaign.id, ...campaign.segment },
  );
  return counts;
}
