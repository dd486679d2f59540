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

/** The creator is the earliest member who still has an account. */
async function getSender(context) {
  const [sender] = await queryRows(
    context,
    `SELECT users.id AS "creatorId", bool_or(email_verified) OVER () AS "hasVerifiedMember"
     FROM members JOIN users ON users.id = members.user_id
     WHERE workspace_id = $workspaceId
     ORDER BY members.created_at
     LIMIT 1`,
  );
  return sender;
}

function buildQuota(refusal, limit, usedCount) {
  return { ...refusal, limit, remainingCount: Math.max(0, limit - usedCount) };
}

async function assertWithinQuotas(context, sender, { usageDate, recipientCount, kind }) {
  const [{ workspaceCount, creatorCount }] = await queryRows(
    context,
    `SELECT coalesce(sum(recipient_count), 0)::integer AS "creatorCount",
       coalesce(sum(recipient_count) FILTER (WHERE used_by_workspace_id = $workspaceId), 0)::integer
         AS "workspaceCount"
     FROM mail_usage
     WHERE usage_date = $usageDate AND kind = $kind
       AND (used_by_workspace_id = $workspaceId OR creator_id = $creatorId)`,
    { usageDate, kind, creatorId: sender.creatorId },
  );

  const workspaceQuota = buildQuota(LIMIT_ERROR, settings.mailsPerDay, workspaceCount);
  const creatorQuota = sender.hasVerifiedMember
    ? buildQuota(LIMIT_ERROR, settings.mailsPerDay * CREATOR_LIMIT_FACTOR, creatorCount)
    : buildQuota(UNVERIFIED_ERROR, settings.unverifiedMailsPerDay, creatorCount);

  const quota = minBy([workspaceQuota, creatorQuota], ({ remainingCount }) => remainingCount);
  if (recipientCount > quota.remainingCount) {
    throw new MailQuotaError(quota, recipientCount);
  }
}

/** Throws MailQuotaError unless `recipientCount` fits on the day of `sendTime`. Counts nothing. */
export async function assertCampaignQuotaAvailable(context, recipientCount, sendTime) {
  const usage = { usageDate: toUtcDate(sendTime), recipientCount, kind: 'campaign' };
  await assertWithinQuotas(context, await getSender(context), usage);
}

/**
 * Counts all recipients, or counts none and throws MailQuotaError. Call it in the transaction that
 * queues the mail, so that a rollback also returns the quota.
 * @param {MailKind} [kind]
 */
export async function consumeMailQuota(context, recipientCount, kind = 'message') {
  // Not context.editedAt, which a client chooses for an outbox item.
  const usage = { usageDate: toUtcDate(new Date()), recipientCount, kind };
  const sender = await getSender(context);
  const { creatorId } = sender;

  await queryRows(
    context,
    "SELECT pg_advisory_xact_lock(hashtext($creatorId), hashtext('mail-quota'))",
    { creatorId },
  );
  await assertWithinQuotas(context, sender, usage);

  await queryRows(
    context,
    `INSERT INTO mail_usage AS stored
     VALUES ($usageDate, $workspaceId, $creatorId, $recipientCount, $kind)
     ON CONFLICT (usage_date, used_by_workspace_id, kind)
     DO UPDATE SET recipient_count = stored.recipient_count + excluded.recipient_count`,
    { ...usage, creatorId },
  );
}
