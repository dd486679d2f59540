import { pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { listSchemaProperties } from '../../core/records/contractSchemas.js';
import { decodeCursor, encodeCursor, findPage } from '../../core/records/pagination.js';
import { getRecord } from '../../core/records/recordStore.js';
import { buildPersonIdSql } from '../../core/records/rowStatements.js';
import { queryRows } from '../../core/records/transactions.js';
import { ADDRESS_HASH_PARAMETERS } from '../../mail/suppressions/erasedAddresses.js';
import { buildPersonEmailsSql, buildSuppressedSql } from '../../mail/suppressions/suppressions.js';
import { addContactNames } from './recipientNames.js';

const IS_NOT_NULL = { [Op.not]: null };

const CONDITION_BY_STAT = {
  sent: { status: 'sent' },
  delivered: { status: 'sent', bouncedAt: null },
  opened: { openedAt: IS_NOT_NULL },
  clicked: { clickedAt: IS_NOT_NULL },
  bounced: { bouncedAt: IS_NOT_NULL },
  hardBounced: { isHardBounce: true },
  softBounced: { bouncedAt: IS_NOT_NULL, isHardBounce: false },
  complained: { complainedAt: IS_NOT_NULL },
  unsubscribed: { unsubscribedAt: IS_NOT_NULL },
  converted: { convertedAt: IS_NOT_NULL },
  skipped: { status: 'skipped' },
  failed: { status: 'failed' },
};

// The segment can have matched only the lead or only the contact that has the address.
const PERSON_EMAILS_SQL = [
  buildPersonEmailsSql(Lead, `coalesce(queued.lead_id, ${buildPersonIdSql(Lead, 'queued.email')})`),
  buildPersonEmailsSql(
    Contact,
    `coalesce(queued.contact_id, ${buildPersonIdSql(Contact, 'queued.email')})`,
  ),
].join(' || ');

/** Returns `{ where, sort }`. Throws NotFoundError unless the workspace has the campaign. */
export async function buildRecipientQuery(context, campaignId, stat) {
  await getRecord(context, Campaign, campaignId);

  return {
    where: { campaignId, ...CONDITION_BY_STAT[stat] },
    sort: { field: 'email', direction: 'ASC' },
  };
}

export async function listRecipients(context, campaignId, { stat, cursor, limit }) {
  const { records, nextPosition } = await findPage(context, CampaignRecipient, {
    ...(await buildRecipientQuery(context, campaignId, stat)),
    position: decodeCursor(cursor),
    limit,
  });
  return {
    data: records.map((record) =>
      pick(addContactNames(record), listSchemaProperties('CampaignRecipient')),
    ),
    meta: { nextCursor: nextPosition && encodeCursor(nextPosition) },
  };
}

/** Returns the next recipients, each with its current `isSuppressed`. Deferred ones come last. */
export async function findQueuedRecipients(context, campaignId, limit) {
  const recipients = await queryRows(
    context,
    `SELECT id, lead_id AS "leadId", email, first_name AS "firstName", last_name AS "lastName",
       contact_id AS "contactId", contact_name AS "contactName",
       company, deferred_at AS "deferredAt", next_attempt_at AS "nextAttemptAt",
       ${buildSuppressedSql('recipients.email', 'recipients.all_emails')} AS "isSuppressed"
     FROM (
       SELECT *, ${PERSON_EMAILS_SQL} AS all_emails FROM campaign_recipients AS queued
       WHERE workspace_id = $workspaceId AND campaign_id = $campaignId AND status = 'queued'
       ORDER BY next_attempt_at NULLS FIRST, email
       LIMIT $limit
     ) AS recipients
     ORDER BY next_attempt_at NULLS FIRST, email`,
    { campaignId, limit, ...ADDRESS_HASH_PARAMETERS },
  );
  return recipients.map(addContactNames);
}
