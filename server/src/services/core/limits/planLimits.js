import { settings } from '../../../config/settings.js';
import { ApiError } from '../../../errors.js';
import { queryRows } from '../records/transactions.js';

// A limit refuses only additions. What a workspace already has stays readable and editable.

/** From the lowest tier to the highest. */
export const PLAN_IDS = ['free', 'team', 'business'];
export const FREE_PLAN_ID = 'free';

export const MEGABYTE = 1024 * 1024;

export class LimitError extends ApiError {
  constructor(code, field, { limit, usedCount, status = 409 }) {
    const remainingCount = Math.max(0, limit - usedCount);
    const message = `${field} exceeds the ${remainingCount} that remain of the limit of ${limit}`;
    super(status, code, message, [{ field, message, limit, remainingCount }]);
  }
}

/** A null limit is unlimited. Storage always has one, because anyone can register. */
export function getPlanLimits(planId) {
  const limits = settings.planLimits?.[planId] ?? {};
  return {
    memberCount: limits.members ?? null,
    storageByteCount: (limits.storageMb ?? settings.storageLimitMb) * MEGABYTE,
    campaignMailCount: limits.monthlyCampaignMails ?? null,
  };
}

export async function getWorkspacePlanId(context) {
  const [{ planId }] = await queryRows(
    context,
    'SELECT plan_id AS "planId" FROM workspaces WHERE id = $workspaceId',
  );
  return planId;
}

export async function getWorkspaceLimits(context) {
  return getPlanLimits(settings.planLimits ? await getWorkspacePlanId(context) : FREE_PLAN_ID);
}
