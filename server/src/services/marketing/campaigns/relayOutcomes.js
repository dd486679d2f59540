import { countBy } from 'es-toolkit';
import { HARD_BOUNCE_STATUSES } from '../../mail/delivery/deliveryReports.js';
import { writeDerivedValues } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { recordBounce } from './bounces.js';
import { incrementCampaignCounts } from './campaignStats.js';

/**
 * What happened to one message at the relay. A bounced message counts as sent.
 * @typedef {object} Outcome
 * @property {{ id: string, leadId: string | null, email: string }} recipient
 * @property {'sent' | 'skipped' | 'failed'} status
 * @property {string} [failureReason]
 * @property {boolean} [isRelayFailure] The failure does not concern this recipient alone.
 * @property {{ reason: string, isHardBounce: boolean }} [bounce]
 */

const MIN_PERMANENT_RESPONSE_CODE = 500;
const ENHANCED_STATUS_PATTERN = /^\d{3}[ -](5\.\d+\.\d+)/;

// For a relay without enhanced status codes: unknown mailbox, and mailbox full.
const STATUS_BY_RESPONSE_CODE = { 550: '5.1.1', 552: '5.2.2' };

/** Converts a Nodemailer error to the fields of an Outcome. */
export function classifyRelayError({ command, response, responseCode, code }) {
  // Nodemailer's own message can name the relay's host, which members must not see.
  const reason = response ?? `The message was not handed to the mail server (${code})`;

  // Nodemailer reports a malformed address as command "API", before it uses the relay.
  if (command !== 'RCPT TO' && command !== 'API') {
    return { status: 'failed', failureReason: reason, isRelayFailure: true };
  }

  if (responseCode >= MIN_PERMANENT_RESPONSE_CODE) {
    const status =
      ENHANCED_STATUS_PATTERN.exec(response)?.[1] ?? STATUS_BY_RESPONSE_CODE[responseCode];
    const isHardBounce = HARD_BOUNCE_STATUSES.includes(status);
    if (isHardBounce || status?.startsWith('5.2.')) {
      return { status: 'sent', bounce: { reason, isHardBounce } };
    }
  }
  return { status: 'failed', failureReason: reason };
}

export function isTransientRelayError(error) {
  const isPermanent = error.responseCode >= MIN_PERMANENT_RESPONSE_CODE;
  return !isPermanent && Boolean(classifyRelayError(error).isRelayFailure);
}

// An entry takes its lead's updated_at, so that a large campaign does not push every other
// activity out of the phones' working sets. LATERAL keeps the planner on the primary key.
function insertSentActivities(context, campaign, leadIds) {
  const event = { type: 'campaign_sent', campaignId: campaign.id, campaignName: campaign.name };
  return writeDerivedValues(
    context,
    `INSERT INTO activities
       (workspace_id, id, parent_type, parent_id, parent_owner_id, kind, event, at, created_at, updated_at)
     SELECT workspace_id, gen_random_uuid(), 'lead', id, owner_id, 'note', $event, $at, $at, updated_at
     FROM unnest($leadIds::uuid[]) AS lead_id, LATERAL (
       SELECT * FROM leads WHERE workspace_id = $workspaceId AND id = lead_id FOR SHARE
     ) AS leads`,
    { event: JSON.stringify(event), at: context.editedAt, leadIds },
  );
}

// The table's statistics predate a new audience; without the email range, PostgreSQL then reads
// all of the workspace's recipients for each batch.
function updateRecipients(context, campaign, outcomes) {
  return queryRows(
    context,
    `UPDATE campaign_recipients SET
       status = outcome.status,
       last_error = outcome.last_error,
       sent_at = CASE WHEN outcome.status = 'sent' THEN $at::timestamptz END
     FROM unnest($ids::uuid[], $statuses::text[], $errors::text[]) AS outcome (id, status, last_error)
     WHERE workspace_id = $workspaceId AND campaign_recipients.id = outcome.id
       AND campaign_id = $campaignId AND email BETWEEN $firstEmail AND $lastEmail`,
    {
      campaignId: campaign.id,
      firstEmail: outcomes[0].recipient.email,
      lastEmail: outcomes.at(-1).recipient.email,
      at: context.editedAt,
      ids: outcomes.map((outcome) => outcome.recipient.id),
      statuses: outcomes.map((outcome) => outcome.status),
      errors: outcomes.map((outcome) => outcome.failureReason ?? null),
    },
  );
}

/** @param {Outcome[]} outcomes In the order of findQueuedRecipients. */
export async function recordOutcomes(context, campaign, outcomes) {
  const sentOutcomes = outcomes.filter((outcome) => outcome.status === 'sent');
  const sentLeadIds = sentOutcomes.map((outcome) => outcome.recipient.leadId);
  const countIncrements = countBy(outcomes, (outcome) => `${outcome.status}Count`);

  // This is the lock order of recordRecipientEvent.
  await insertSentActivities(context, campaign, sentLeadIds);
  await updateRecipients(context, campaign, outcomes);
  await incrementCampaignCounts(context, campaign.id, countIncrements);

  for (const { recipient, bounce } of sentOutcomes.filter((outcome) => outcome.bounce)) {
    await recordBounce(context, recipient, bounce);
  }
}
