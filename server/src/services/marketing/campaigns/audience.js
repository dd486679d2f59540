import { extendTimeouts } from '../../../config/database.js';
import { queryBulkJoin } from '../../core/records/bulkJoins.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { getCampaignSendingLimit } from '../../mail/outgoing/mailQuota.js';
import { ADDRESS_HASH_PARAMETERS } from '../../mail/suppressions/erasedAddresses.js';
import { buildSuppressedSql } from '../../mail/suppressions/suppressions.js';
import { compileSegment, listSegmentEntityNames } from './segments.js';

function buildPeopleSql(entityName, buildSourceSql) {
  return `SELECT email, ${entityName === 'leads'} AS matches_lead,
      ${entityName === 'contacts'} AS matches_contact,
      ${buildSuppressedSql('people.email', 'people.other_emails')} AS is_suppressed,
      coalesce(consent ->> 'status' <> 'granted', false) AS lacks_consent
    ${buildSourceSql(entityName)}`;
}

/** An address has at most one lead and one contact. Either one's opt-out counts, and its consent. */
function buildJoinedPeopleSql(buildSourceSql) {
  return `SELECT coalesce(contacts.email, leads.email) AS email,
      leads.matches_lead IS TRUE AS matches_lead, contacts.matches_contact IS TRUE AS matches_contact,
      (leads.is_suppressed OR contacts.is_suppressed) IS TRUE AS is_suppressed,
      (leads.lacks_consent AND contacts.lacks_consent) IS NOT FALSE AS lacks_consent
    FROM (${buildPeopleSql('leads', buildSourceSql)}) AS leads
    FULL JOIN (${buildPeopleSql('contacts', buildSourceSql)}) AS contacts
      ON lower(contacts.email) = lower(leads.email)`;
}

/** Returns a query with a row for each address of the segment, and each person without one. */
async function buildAudienceQuery(context, segment) {
  const { buildSourceSql, parameters } = await compileSegment(context, segment);
  const entityNames = listSegmentEntityNames(segment);
  return {
    audienceSql:
      entityNames.length === 1
        ? buildPeopleSql(entityNames[0], buildSourceSql)
        : buildJoinedPeopleSql(buildSourceSql),
    parameters: { ...parameters, ...ADDRESS_HASH_PARAMETERS },
  };
}

function buildCountSql(conditionSql) {
  return `coalesce(sum(row_count) FILTER (WHERE ${conditionSql}), 0)::integer`;
}

export async function countAudience(context, segment) {
  const { audienceSql, parameters } = await buildAudienceQuery(context, segment);
  const [counts] = await queryBulkJoin(
    context,
    `SELECT
       ${buildCountSql('has_email AND NOT is_suppressed AND NOT lacks_consent')} AS "recipientCount",
       ${buildCountSql('has_email AND is_suppressed')} AS "suppressedCount",
       ${buildCountSql('has_email AND NOT is_suppressed AND lacks_consent')} AS "missingConsentCount",
       ${buildCountSql('NOT has_email')} AS "missingEmailCount"
     FROM (
       SELECT email IS NOT NULL AS has_email, is_suppressed, lacks_consent, count(*) AS row_count
       FROM (${audienceSql}) AS audience GROUP BY 1, 2, 3
     ) AS groups`,
    parameters,
  );

  const { suppressedCount, missingConsentCount, missingEmailCount } = counts;
  return { ...counts, skippedCount: suppressedCount + missingConsentCount + missingEmailCount };
}

export async function describeAudience(context, segment) {
  const counts = await countAudience(context, segment);
  return { ...counts, sendingLimit: await getCampaignSendingLimit(context) };
}

/**
 * Fixes the audience with one statement, as one row for each batch of addresses. Skipped addresses
 * are last. Returns `{ recipientCount, skippedCount }`.
 */
export async function insertAudienceBatches(context, campaign) {
  await extendTimeouts(context);
  const { audienceSql, parameters } = await buildAudienceQuery(context, campaign.segment);
  const [counts] = await queryBulkJoin(
    context,
    `WITH addresses AS (
       SELECT *, row_number() OVER (ORDER BY is_skipped, email COLLATE "C") - 1 AS index
       FROM (
         SELECT email, matches_lead, matches_contact, is_suppressed OR lacks_consent AS is_skipped
         FROM (${audienceSql}) AS audience WHERE email IS NOT NULL
       ) AS matches
     ), inserted AS (
       INSERT INTO audience_batches
         (workspace_id, campaign_id, start_index, emails, lead_matches, contact_matches)
       SELECT $workspaceId::uuid, $campaignId::uuid, min(index), array_agg(email ORDER BY index),
         array_agg(matches_lead ORDER BY index), array_agg(matches_contact ORDER BY index)
       FROM addresses GROUP BY index / $batchSize
     )
     SELECT count(*)::integer AS "recipientCount",
       (count(*) FILTER (WHERE is_skipped))::integer AS "skippedCount"
     FROM addresses`,
    { ...parameters, campaignId: campaign.id, batchSize: BULK_BATCH_SIZE },
  );
  return counts;
}
