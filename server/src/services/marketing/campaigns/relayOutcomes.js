import { countBy } from 'es-toolkit';
import { Campaign } from '../../../models/Campaign.js';
import {
  pickChangedValues,
  updateRecords,
  writeDerivedValues,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { settings } from '../../../config/settings.js';
import { getNextAttemptTime } from '../../mail/delivery/retrySchedule.js';
import {
  calculatePacing,
  decideOutcomes,
  findCampaignFailure,
  hasFirstAcceptance,
} from './batchOutcomes.js';
import { recordBounce } from './bounces.js';
import { pauseCampaignsIfOverLimit } from './campaignPauses.js';
import { incrementCampaignCounts } from './campaignStats.js';
import { failQueuedRecipients, requeueFailedRecipients } from './recipientBatches.js';

// A contact's timeline already shows the entries of the leads that were converted into it.
const TIMELINE_PARENTS = [
  { parentType: 'lead', tableName: 'leads', idField: 'leadId', conditionSql: 'true' },
  {
    parentType: 'contact',
    tableName: 'contacts',
    idField: 'contactId',
    conditionSql: '(recipient_lead_id = ANY(other_lead_ids || lead_id)) IS NOT TRUE',
  },
];

// An entry takes its parent's updated_at, so that a large campaign does not push every other
// activity out of the phones' working sets. LATERAL keeps the planner on the primary key.
async function insertSentActivities(context, campaign, sentRecipients) {
  const event = { type: 'campaign_sent', campaignId: campaign.id, campaignName: campaign.name };

  for (const { parentType, tableName, idField, conditionSql } of TIMELINE_PARENTS) {
    const recipients = sentRecipients.filter((recipient) => recipient[idField]);
    if (recipients.length === 0) {
      continue;
    }
    await writeDerivedValues(
      context,
      `INSERT INTO activities
         (workspace_id, id, parent_type, parent_id, parent_owner_id, kind, event, at, created_at, updated_at)
       SELECT workspace_id, gen_random_uuid(), $parentType, id, owner_id, 'note', $event, $at, $at, updated_at
       FROM unnest($parentIds::uuid[], $leadIds::uuid[]) AS sent (parent_id, recipient_lead_id), LATERAL (
         SELECT * FROM ${tableName} WHERE workspace_id = $workspaceId AND id = parent_id FOR SHARE
       ) AS parents
       WHERE ${conditionSql}`,
      {
        parentType,
        event: JSON.stringify(event),
        at: context.editedAt,
        parentIds: recipients.map((recipient) => recipient[idField]),
        leadIds: recipients.map((recipient) => recipient.leadId),
      },
    );
  }
}

// Without the list of addresses, PostgreSQL can read all of the workspace's recipients for each batch.
function updateRecipients(context, campaign, outcomes) {
  const now = context.editedAt;
  const rows = outcomes.map(({ recipient, status, failure }) => {
    const deferredAt = status === 'queued' ? (recipient.deferredAt ?? now) : null;
    return {
      id: recipient.id,
      status,
      failure_reason: failure?.reason,
      last_error: failure?.response,
      sent_at: status === 'sent' ? now : null,
      deferred_at: deferredAt,
      next_attempt_at: deferredAt && getNextAttemptTime(deferredAt, now),
    };
  });

  return queryRows(
    context,
    `UPDATE campaign_recipients AS stored
     SET status = outcome.status, failure_reason = outcome.failure_reason,
       last_error = outcome.last_error, sent_at = outcome.sent_at,
       deferred_at = outcome.deferred_at, next_attempt_at = outcome.next_attempt_at
     FROM jsonb_populate_recordset(null::campaign_recipients, $rows) AS outcome
     WHERE stored.workspace_id = $workspaceId AND stored.id = outcome.id
       AND stored.campaign_id = $campaignId AND stored.email = ANY($emails)`,
    {
      campaignId: campaign.id,
      emails: outcomes.map(({ recipient }) => recipient.email),
      rows: JSON.stringify(rows),
    },
  );
}

/** @param {import('./batchOutcomes.js').Outcome[]} outcomes */
async function recordOutcomes(context, campaign, outcomes) {
  const sentOutcomes = outcomes.filter(({ status }) => status === 'sent');
  const sentRecipients = sentOutcomes.map(({ recipient }) => recipient);
  const { sent = 0, skipped = 0, failed = 0 } = countBy(outcomes, ({ status }) => status);

  // This is the lock order of recordRecipientEvent.
  await insertSentActivities(context, campaign, sentRecipients);
  await updateRecipients(context, campaign, outcomes);
  await incrementCampaignCounts(context, campaign.id, {
    sentCount: sent,
    skippedCount: skipped,
    failedCount: failed,
  });

  const bounces = sentOutcomes.filter(({ failure }) => failure);
  for (const { recipient, failure } of bounces) {
    await recordBounce(context, recipient, failure);
  }
  if (bounces.length > 0) {
    await pauseCampaignsIfOverLimit(context);
  }
}

/**
 * @param {object} campaign As it was before the batch.
 * @param {{ attempts: import('./batchOutcomes.js').Attempt[], skippedRecipients: object[] }} batch
 */
export async function recordBatch(context, campaign, { attempts, skippedRecipients }) {
  const now = context.editedAt;
  const outcomes = decideOutcomes(campaign, attempts, now);
  const skippedOutcomes = skippedRecipients.map((recipient) => ({ recipient, status: 'skipped' }));
  await recordOutcomes(context, campaign, [...outcomes, ...skippedOutcomes]);

  const campaignFailure = findCampaignFailure(campaign, outcomes, now);
  if (campaignFailure) {
    await failQueuedRecipients(context, campaign.id, campaignFailure);
  } else if (campaign.failedCount > 0 && hasFirstAcceptance(campaign, attempts)) {
    // The relay does take mail, so the next refusal of these addresses is a bounce.
    await requeueFailedRecipients(context, campaign.id);
  }

  const maxRate = settings.campaignMessagesPerSecond;
  const changes = pickChangedValues(
    campaign,
    calculatePacing(campaign, attempts, { now, maxRate }),
  );
  if (Object.keys(changes).length > 0) {
    await updateRecords(context, Campaign, { id: campaign.id }, changes);
  }
}
