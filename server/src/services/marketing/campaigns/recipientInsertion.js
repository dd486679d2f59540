import { countBy } from 'es-toolkit';
import { AudienceBatch } from '../../../models/AudienceBatch.js';
import { Campaign } from '../../../models/Campaign.js';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { createStatisticsRefresher } from '../../core/records/plannerStatistics.js';
import { deleteRecords, findRecord } from '../../core/records/recordStore.js';
import { buildPersonIdSql } from '../../core/records/rowStatements.js';
import { queryRows } from '../../core/records/transactions.js';
import { enqueueNextJob } from './campaignJobs.js';
import { incrementCampaignCounts } from './campaignStats.js';

/** The lock keeps the person from being deleted before the foreign key's check. */
function buildPersonJoinSql(model, isMatchSql) {
  return `LEFT JOIN LATERAL (
    SELECT * FROM ${model.tableName}
    WHERE ${isMatchSql} AND workspace_id = $workspaceId
      AND id = ${buildPersonIdSql(model, 'input.email')}
    FOR KEY SHARE
  ) AS ${model.tableName} ON true`;
}

// A contact without a known name has one of its addresses as its name.
const INSERT_RECIPIENTS_SQL = `
  INSERT INTO campaign_recipients (workspace_id, campaign_id, lead_id, contact_id, email,
    first_name, last_name, contact_name, company, status)
  SELECT $workspaceId::uuid, $campaignId::uuid, leads.id, contacts.id, input.email,
    coalesce(leads.first_name, ''), coalesce(leads.last_name, ''),
    CASE WHEN array_position(
      contacts.other_emails || contacts.other_phones || contacts.email || contacts.phone, contacts.name
    ) IS NULL THEN contacts.name END,
    coalesce(contacts.company, leads.company), input.status
  FROM unnest($emails::text[], $leadMatches::boolean[], $contactMatches::boolean[], $statuses::text[])
    AS input (email, matches_lead, matches_contact, status)
  ${buildPersonJoinSql(Lead, 'matches_lead')}
  ${buildPersonJoinSql(Contact, 'matches_contact')}
  WHERE leads.id IS NOT NULL OR contacts.id IS NOT NULL
  RETURNING status`;

function findNextBatch(context, campaignId, options) {
  return findRecord(context, AudienceBatch, { campaignId }, { ...options, order: ['startIndex'] });
}

/** A campaign sends nothing while this is true. */
export async function hasAudienceBatches(context, campaignId) {
  return (await findNextBatch(context, campaignId, { attributes: ['id'] })) !== null;
}

function getInitialStatus(index, { queuedCount, messageCount }) {
  if (index < queuedCount) {
    return 'queued';
  }
  return index < messageCount ? 'waiting' : 'skipped';
}

/** Omits the waiting addresses once a member has stopped the campaign's later days. */
function listBatchEntries(campaign, batch, counts) {
  return batch.emails
    .map((email, index) => ({
      email,
      matchesLead: batch.leadMatches[index],
      matchesContact: batch.contactMatches[index],
      status: getInitialStatus(batch.startIndex + index, counts),
    }))
    .filter(({ status }) => status !== 'waiting' || campaign.waitingCount > 0);
}

/** An address whose person was deleted since the start gets no row, and leaves the counts. */
async function insertRecipients(context, campaignId, entries) {
  const recipients = await queryRows(context, INSERT_RECIPIENTS_SQL, {
    campaignId,
    emails: entries.map((entry) => entry.email),
    leadMatches: entries.map((entry) => entry.matchesLead),
    contactMatches: entries.map((entry) => entry.matchesContact),
    statuses: entries.map((entry) => entry.status),
  });
  if (recipients.length === entries.length) {
    return;
  }

  const [insertedCounts, expectedCounts] = [recipients, entries].map((rows) => ({
    skipped: 0,
    waiting: 0,
    ...countBy(rows, (row) => row.status),
  }));
  await incrementCampaignCounts(context, campaignId, {
    recipientCount: recipients.length - entries.length,
    skippedCount: insertedCounts.skipped - expectedCounts.skipped,
    waitingCount: insertedCounts.waiting - expectedCounts.waiting,
  });
}

/** @type {import('../../core/batchTasks/batchTasks.js').BatchTaskDefinition} */
export const RECIPIENT_INSERTION_TASK = {
  name: 'insert-campaign-recipients',
  async runBatch(context, { campaignId, ...counts }) {
    const campaign = await findRecord(context, Campaign, { id: campaignId }, { lock: true });
    const batch = campaign && (await findNextBatch(context, campaignId));
    if (!batch) {
      return false;
    }

    await insertRecipients(context, campaignId, listBatchEntries(campaign, batch, counts));
    await deleteRecords(context, AudienceBatch, { id: batch.id });
    if (await hasAudienceBatches(context, campaignId)) {
      return true;
    }

    // The job that the start enqueued has ended, unless this batch is part of the start.
    if (batch.startIndex > 0) {
      const refreshStatistics = createStatisticsRefresher(context, [CampaignRecipient]);
      await refreshStatistics(campaign.recipientCount);
      enqueueNextJob(context, campaign);
    }
    return false;
  },
};

/** Turns the audience batches of a campaign that has just started into its recipients. */
export function startRecipientInsertion(context, campaign) {
  const messageCount = campaign.recipientCount - campaign.skippedCount;
  return startBatchTask(context, RECIPIENT_INSERTION_TASK, {
    campaignId: campaign.id,
    messageCount,
    queuedCount: messageCount - campaign.waitingCount,
  });
}
