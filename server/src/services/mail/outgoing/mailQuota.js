import { minBy } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { ApiError } from '../../../errors.js';
import { queryRows } from '../../core/records/transactions.js';

// Anyone can create workspaces, so two daily quotas apply to a mail: its workspace's, and one that
// all workspaces of the same creator share. Both count recipients.

/**
 * Each kind has quotas of its own, so that a campaign cannot use up those for replies.
 * @typedef {'message' | 'campaign'} MailKind
 */

/** A verified creator's quota, as a multiple of a workspace's. */
export const CREATOR_LIMIT_FACTOR = 3;

const LIMIT_ERROR = { status: 409, code: 'MAIL_LIMIT_REACHED' };
const UNVERIFIED_ERROR = { status: 403, code: 'EMAIL_NOT_VERIFIED' };

export class MailQuotaError extends ApiError {
  constructor({ status, code, limit, remainingCount }, recipientCount) {
    const message = `${recipientCount} recipients exceed the ${remainingCount} that remain of the daily mail limit of ${limit}`;
    super(status, code, message, [{ field: 'recipients', message, limit, remainingCount }]);
    this.limit = limit;
  }
}

function toUtcDate(instant) {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns a workspace's values for a limit that still rises. At MAIL_DAILY_LIMIT, it follows that. */
export function buildRisingMailLimit(dailyMailLimit) {
  return dailyMailLimit < settings.mailsPerDay
    ? { dailyMailLimit, mailLimitRaisedAt: new Date() }
    : { dailyMailLimit: null, mailLimitRaisedAt: null };
}

/** Only a limit that the operator has fixed can exceed MAIL_DAILY_LIMIT. */
export function getDailyMailLimit({ dailyMailLimit, mailLimitRaisedAt }) {
  const limit = dailyMailLimit ?? settings.mailsPerDay;
  return mailLimitRaisedAt ? Math.min(limit, settings.mailsPerDay) : limit;
}

/** The creator is the earliest member who still has an account. */
async function getSender(context) {
  const [sender] = await queryRows(
    context,
    `SELECT users.id AS "creatorId", bool_or(email_verified) OVER () AS "hasVerifiedMember",
       daily_mail_limit AS "dailyMailLimit", mail_limit_raised_at AS "mailLimitRaisedAt"
     FROM members JOIN users ON users.id = members.user_id
     JOIN workspaces ON workspaces.id = members.workspace_id
     WHERE workspace_id = $workspaceId
     ORDER BY members.created_at
     LIMIT 1`,
  );
  return sender;
}

function buildQuota(refusal, limit, usedCount) {
  return { ...refusal, limit, remainingCount: Math.max(0, limit - usedCount) };
}

/** Returns the tighter quota. A workspace with a higher limit does not use up a new one's share. */
async function getQuota(context, sender, { usageDate, kind }) {
  const limit = getDailyMailLimit(sender);
  const [{ workspaceCount, creatorCount }] = await queryRows(
    context,
    `SELECT coalesce(sum(recipient_count), 0)::integer AS "creatorCount",
       coalesce(sum(recipient_count) FILTER (WHERE used_by_workspace_id = $workspaceId), 0)::integer
         AS "workspaceCount"
     FROM mail_usage
     WHERE usage_date = $usageDate AND kind = $kind
       AND (used_by_workspace_id = $workspaceId OR creator_id = $creatorId)
       AND NOT EXISTS (
         SELECT 1 FROM workspaces
         WHERE id = used_by_workspace_id AND id <> $workspaceId
           AND coalesce(daily_mail_limit, $defaultLimit) > $limit
       )`,
    { usageDate, kind, creatorId: sender.creatorId, limit, defaultLimit: settings.mailsPerDay },
  );

  const workspaceQuota = buildQuota(LIMIT_ERROR, limit, workspaceCount);
  const creatorQuota = sender.hasVerifiedMember
    ? buildQuota(LIMIT_ERROR, limit * CREATOR_LIMIT_FACTOR, creatorCount)
    : buildQuota(UNVERIFIED_ERROR, settings.unverifiedMailsPerDay, creatorCount);
  return minBy([workspaceQuota, creatorQuota], ({ remainingCount }) => remainingCount);
}

function assertWithinQuota(quota, recipientCount) {
  if (recipientCount > quota.remainingCount) {
    throw new MailQuotaError(quota, recipientCount);
  }
}

/** Returns the contract's SendingLimit. Only a verified member sends campaigns. */
export async function getCampaignSendingLimit(context) {
  const sender = { ...(await getSender(context)), hasVerifiedMember: true };
  const usage = { usageDate: toUtcDate(new Date()), kind: 'campaign' };
  const { remainingCount } = await getQuota(context, sender, usage);

  return {
    dailyLimit: getDailyMailLimit(sender),
    remainingCount,
    isRising: sender.mailLimitRaisedAt !== null,
  };
}

/** Throws MailQuotaError unless `recipientCount` fits on the day of `sendTime`. Counts nothing. */
export async function assertCampaignQuotaAvailable(context, recipientCount, sendTime) {
  const usage = { usageDate: toUtcDate(sendTime), kind: 'campaign' };
  assertWithinQuota(await getQuota(context, await getSender(context), usage), recipientCount);
}

/** Returns today's quota, which no other transaction changes until this one ends. */
async function lockQuota(context, kind) {
  const sender = await getSender(context);
  // Not context.editedAt, which a client chooses for an outbox item.
  const usageKey = { usageDate: toUtcDate(new Date()), kind, creatorId: sender.creatorId };

  await queryRows(
    context,
    "SELECT pg_advisory_xact_lock(hashtext($creatorId), hashtext('mail-quota-' || $kind))",
    usageKey,
  );
  return { ...(await getQuota(context, sender, usageKey)), usageKey };
}

async function addUsage(context, { usageKey }, recipientCount) {
  await queryRows(
    context,
    `INSERT INTO mail_usage AS stored
     VALUES ($usageDate, $workspaceId, $creatorId, $recipientCount, $kind)
     ON CONFLICT (usage_date, used_by_workspace_id, kind)
     DO UPDATE SET recipient_count = stored.recipient_count + excluded.recipient_count`,
    { ...usageKey, recipientCount },
  );
}

/**
 * Counts all recipients, or counts none and throws MailQuotaError. Call it in the transaction that
 * queues the mail, so that a rollback also returns the quota.
 * @param {MailKind} [kind]
 */
export async function consumeMailQuota(context, recipientCount, kind = 'message') {
  const quota = await lockQuota(context, kind);
  assertWithinQuota(quota, recipientCount);
  await addUsage(context, quota, recipientCount);
}

/** Counts as many of `recipientCount` as today's quota takes, and returns their number. */
export async function consumeAvailableCampaignQuota(context, recipientCount) {
  const quota = await lockQuota(context, 'campaign');
  const consumedCount = Math.min(recipientCount, quota.remainingCount);
  await addUsage(context, quota, consumedCount);
  return consumedCount;
}
