import { extendTimeouts } from '../../../config/database.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { createStatisticsRefresher } from '../../core/records/plannerStatistics.js';
import { queryRows } from '../../core/records/transactions.js';
import { getCampaignSendingLimit } from '../../mail/outgoing/mailQuota.js';
import { ADDRESS_HASH_PARAMETERS } from '../../mail/suppressions/erasedAddresses.js';
import { buildSuppressedSql } from '../../mail/suppressions/suppressions.js';
import { compileSegment, listSegmentEntityNames } from './segments.js';

// A contact without a known name has one of its addresses as its name.
const IDENTITY_COLUMNS_BY_ENTITY = {
  leads:
    'id AS lead_id, NULL::uuid AS contact_id, first_name, last_name, NULL::text AS contact_name',
  contacts: `NULL::uuid AS lead_id, id AS contact_id, '' AS first_name, '' AS last_name,
    CASE WHEN array_position(other_emails || other_phones || email || phone, name) IS NULL
      THEN name END AS contact_name`,
};

/** Returns a query with a row for each lead and each contact of the segment. */
async function buildPeopleQuery(context, segment) {
  const { buildSourceSql, parameters } = await compileSegment(context, segment);
  const selects = listSegmentEntityNames(segment).map(
    (entityName) => `
      SELECT ${IDENTITY_COLUMNS_BY_ENTITY[entityName]}, email, company,
        ${buildSuppressedSql('people.email', 'people.other_emails')} AS is_suppressed,
        coalesce(consent ->> 'status' <> 'granted', false) AS lacks_consent
      ${buildSourceSql(entityName)}`,
  );
  return {
    peopleSql: selects.join(' UNION ALL '),
    parameters: { ...parameters, ...ADDRESS_HASH_PARAMETERS },
  };
}

export async function countAudience(context, segment) {
  const { peopleSql, parameters } = await buildPeopleQuery(context, segment);
  const [counts] = await queryRows(
    context,
    `SELECT
       (count(address) FILTER (WHERE NOT is_suppressed AND NOT lacks_consent))::integer AS "recipientCount",
       (count(address) FILTER (WHERE is_suppressed))::integer AS "suppressedCount",
       (count(address) FILTER (WHERE NOT is_suppressed AND lacks_consent))::integer AS "missingConsentCount",
       coalesce(sum(record_count) FILTER (WHERE address IS NULL), 0)::integer AS "missingEmailCount"
     FROM (
       SELECT lower(email) AS address, count(*) AS record_count,
         bool_or(is_suppressed) AS is_suppressed, bool_and(lacks_consent) AS lacks_consent
       FROM (${peopleSql}) AS matches GROUP BY lower(email)
     ) AS addresses`,
    parameters,
  );

  const { suppressedCount, missingConsentCount, missingEmailCount } = counts;
  return { ...counts, skippedCount: suppressedCount + missingConsentCount + missingEmailCount };
}

export async function describeAudience(context, segment) {
  const counts = await countAudience(context, segment);
  return { ...counts, sendingLimit: await getCampaignSendingLimit(context) };
}

/** Fixes the audience, one row an address. Returns `{ recipientCount, skippedCount }`. */
export async function insertRecipients(context, campaign) {
  await extendTimeouts(context);
  const { peopleSql, parameters } = await buildPeopleQuery(context, campaign.segment);
  // An address has at most one lead and one contact, so each aggregate picks the one known value.
  const [counts] = await queryRows(
    context,
    `WITH inserted AS (
       INSERT INTO campaign_recipients (workspace_id, campaign_id, lead_id, contact_id, email,
         first_name, last_name, contact_name, company, status)
       SELECT $workspaceId::uuid, $campaignId::uuid, max(lead_id::text)::uuid,
         max(contact_id::text)::uuid, max(email), max(first_name), max(last_name), max(contact_name),
         coalesce(max(company) FILTER (WHERE contact_id IS NOT NULL), max(company)),
         CASE WHEN bool_or(is_suppressed) OR bool_and(lacks_consent) THEN 'skipped' ELSE $status END
       FROM (${peopleSql}) AS matches WHERE email IS NOT NULL GROUP BY lower(email)
       RETURNING status
     )
     SELECT count(*)::integer AS "recipientCount",
       (count(*) FILTER (WHERE status = 'skipped'))::integer AS "skippedCount"
     FROM inserted`,
    {
      ...parameters,
      campaignId: campaign.id,
      status: campaign.spreadsOverDays ? 'waiting' : 'queued',
    },
  );

  const refreshStatistics = createStatisticsRefresher(context, [CampaignRecipient]);
  await refreshStatistics(counts.recipientCount);
  return counts;
}
