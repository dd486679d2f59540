import { secondsInDay } from 'date-fns/constants';
import { settings } from '../../config/settings.js';
import { createSharedRateLimiter } from '../access/rateLimits.js';
import { assertEmailVerified, getUser } from '../auth/users.js';
import { queryRows } from '../records/transactions.js';

// Anyone can register any address and create workspaces. Until the address is verified, all mail
// of those workspaces, automatic mail included, shares one daily quota.
const quotaLimiter = createSharedRateLimiter(
  'unverified-mail',
  settings.unverifiedMailsPerDay,
  secondsInDay,
);

/** Joining a workspace needs a verified address, so only its creator can be unverified. */
async function findUnverifiedCreatorId(workspaceId) {
  const [row] = await queryRows(
    { workspaceId },
    `SELECT users.id, email_verified AS "emailVerified"
     FROM members JOIN users ON users.id = members.user_id
     WHERE workspace_id = $workspaceId
     ORDER BY email_verified DESC
     LIMIT 1`,
  );
  return row && !row.emailVerified ? row.id : null;
}

/** Counts one mail, and returns whether it may be sent. Any verified member lifts the quota. */
export async function consumeMailQuota(workspaceId) {
  const userId = await findUnverifiedCreatorId(workspaceId);
  if (!userId) {
    return true;
  }
  const { consumedPoints } = await quotaLimiter.penalty(userId);
  return consumedPoints <= quotaLimiter.points;
}

/** Refuses in advance mail that has no delivery status for the member to see. */
export async function assertMailQuotaAvailable(userId) {
  const usage = await quotaLimiter.get(userId);
  if (usage?.remainingPoints === 0) {
    assertEmailVerified(await getUser(userId));
  }
}
