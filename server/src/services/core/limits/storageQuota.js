import { settings } from '../../../config/settings.js';
import { ForbiddenError } from '../../../errors.js';
import { queryRows } from '../records/transactions.js';
import { getWorkspaceLimits, LimitError, MEGABYTE } from './planLimits.js';

function buildHasVerifiedMemberSql(workspaceIdSql) {
  return `EXISTS (
    SELECT 1 FROM members JOIN users ON users.id = members.user_id
    WHERE members.workspace_id = ${workspaceIdSql} AND email_verified
  )`;
}

/**
 * Lists the workspaces that share this one's small quota: those of its members that have no verified
 * member. It is empty when this workspace has one.
 */
async function listUnverifiedWorkspaceIds(context) {
  const rows = await queryRows(
    context,
    `SELECT DISTINCT other.workspace_id AS id
     FROM members AS own JOIN members AS other USING (user_id)
     WHERE own.workspace_id = $workspaceId
       AND NOT ${buildHasVerifiedMemberSql('$workspaceId')}
       AND NOT ${buildHasVerifiedMemberSql('other.workspace_id')}`,
  );
  return rows.map((row) => row.id);
}

async function sumFileSizes(context, workspaceIds) {
  const [{ byteCount }] = await queryRows(
    context,
    `SELECT coalesce(sum(size), 0) AS "byteCount" FROM (
       SELECT workspace_id, size FROM attachments
       UNION ALL SELECT workspace_id, octet_length(content) FROM images
       UNION ALL SELECT workspace_id, octet_length(content) FROM spam_records
       UNION ALL SELECT workspace_id, file_size FROM imports WHERE state = 'draft'
     ) AS files
     WHERE workspace_id = ANY($workspaceIds::uuid[])`,
    { workspaceIds },
  );
  return Number(byteCount);
}

/** Returns `{ limit, usedCount, isUnverified }`, in bytes. */
export async function getStorageQuota(context) {
  const { storageByteCount } = await getWorkspaceLimits(context);
  const unverifiedWorkspaceIds = await listUnverifiedWorkspaceIds(context);

  if (unverifiedWorkspaceIds.length === 0) {
    const usedCount = await sumFileSizes(context, [context.workspaceId]);
    return { limit: storageByteCount, usedCount, isUnverified: false };
  }
  return {
    limit: Math.min(storageByteCount, settings.unverifiedStorageLimitMb * MEGABYTE),
    usedCount: await sumFileSizes(context, unverifiedWorkspaceIds),
    isUnverified: true,
  };
}

/** Throws unless the stored files and `byteCount` more bytes fit in the quota. */
export async function assertStorageAvailable(context, byteCount) {
  const quota = await getStorageQuota(context);
  if (quota.usedCount + byteCount <= quota.limit) {
    return;
  }

  if (quota.isUnverified) {
    throw new ForbiddenError(
      'EMAIL_NOT_VERIFIED',
      `Storage is limited to ${quota.limit} bytes until a member's email is verified`,
    );
  }
  // A phone retries an upload after a 409, which would block the rest of its outbox.
  throw new LimitError('STORAGE_LIMIT_REACHED', 'file', { ...quota, status: 413 });
}
