import { capitalize, maxBy, without } from 'es-toolkit';
import { Op } from 'sequelize';
import { settings } from '../../../config/settings.js';
import { Member } from '../../../models/Member.js';
import { StorePurchase } from '../../../models/StorePurchase.js';
import { recordAuditEvent } from '../../core/history/auditEvents.js';
import { countMonthlyCampaignMails } from '../../core/limits/campaignMailLimit.js';
import {
  FREE_PLAN_ID,
  getPlanLimits,
  getWorkspacePlanId,
  PLAN_IDS,
} from '../../core/limits/planLimits.js';
import { getStorageQuota } from '../../core/limits/storageQuota.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { findRecord, findRecords } from '../../core/records/recordStore.js';
import {
  acquireWorkspaceLock,
  queryRows,
  runInTransaction,
} from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { countActiveMembers, countOpenInvitations } from './memberLimit.js';

/** Returns the active purchase with the highest plan, or undefined. */
async function findEffectivePurchase(context) {
  const purchases = await findRecords(
    context,
    StorePurchase,
    { activeUntil: { [Op.gt]: new Date() } },
    { order: [['expiresAt', 'DESC']] },
  );
  return maxBy(purchases, ({ planId }) => PLAN_IDS.indexOf(planId));
}

/** Sets the workspace's plan from its purchases. Admins are told when a paid plan ends. */
export function recalculatePlan(callerContext) {
  return runInTransaction(callerContext, async (context) => {
    await acquireWorkspaceLock(context, 'plan');
    const previousPlanId = await getWorkspacePlanId(context);
    const planId = (await findEffectivePurchase(context))?.planId ?? FREE_PLAN_ID;
    if (planId === previousPlanId) {
      return;
    }

    await queryRows(context, 'UPDATE workspaces SET plan_id = $planId WHERE id = $workspaceId', {
      planId,
    });
    await recordAuditEvent(context, {
      entity: 'plans',
      op: 'update',
      recordId: context.workspaceId,
      oldValues: { name: capitalize(previousPlanId) },
      newValues: { name: capitalize(planId) },
    });
    if (planId === FREE_PLAN_ID) {
      await notifyAdmins(context, { kind: 'plan_ended', title: context.workspace.name });
    }
  });
}

export async function recalculatePlanOfWorkspace(workspaceId) {
  const context = await findSystemContext(workspaceId, 'account');
  if (context) {
    await recalculatePlan(context);
  }
}

export async function endExpiredPlans() {
  const workspaces = await queryRows(
    {},
    `SELECT id FROM workspaces WHERE plan_id <> '${FREE_PLAN_ID}' AND NOT EXISTS (
       SELECT 1 FROM store_purchases
       WHERE workspace_id = workspaces.id AND plan_id = workspaces.plan_id AND active_until > now()
     )`,
  );
  for (const { id } of workspaces) {
    await recalculatePlanOfWorkspace(id);
  }
}

async function describeSubscription(context) {
  const purchase = await findEffectivePurchase(context);
  if (!purchase) {
    return null;
  }

  const { store, expiresAt, buyerUserId } = purchase;
  const buyer = buyerUserId && (await findRecord(context, Member, { userId: buyerUserId }));
  return { store, expiresAt, buyerMemberId: buyer?.id ?? null };
}

/** @param {Record<string, object>} stores The configured stores, by name. */
export async function getWorkspacePlan(context, stores) {
  const planId = await getWorkspacePlanId(context);
  const storageQuota = await getStorageQuota(context);
  const offeredPlanIds = settings.planLimits ? without(PLAN_IDS, FREE_PLAN_ID) : [];

  return {
    planId,
    subscription: await describeSubscription(context),
    limits: { ...getPlanLimits(planId), storageByteCount: storageQuota.limit },
    usage: {
      memberCount: await countActiveMembers(context),
      invitationCount: await countOpenInvitations(context),
      storageByteCount: storageQuota.usedCount,
      campaignMailCount: await countMonthlyCampaignMails(context, new Date()),
    },
    isUnverified: storageQuota.isUnverified,
    offers: offeredPlanIds.map((id) => ({ planId: id, limits: getPlanLimits(id) })),
    stores: Object.keys(stores),
  };
}
