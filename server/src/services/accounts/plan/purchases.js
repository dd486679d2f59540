import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { logger } from '../../../config/logger.js';
import { ConflictError, ValidationError } from '../../../errors.js';
import { StorePurchase } from '../../../models/StorePurchase.js';
import { getActingMember } from '../../core/access/actors.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { getWorkspacePlan, recalculatePlan, recalculatePlanOfWorkspace } from './workspacePlan.js';

/**
 * What a store states about a subscription.
 * @typedef {object} Purchase
 * @property {string} purchaseId The same for every renewal.
 * @property {string} productId
 * @property {string} [workspaceId] The workspace that the app named when it was bought.
 * @property {Date} expiresAt
 * @property {boolean} canRenew
 * @property {Date} purchasedAt
 * @property {Date} reportedAt When the store stated this.
 * @property {string} [replacedPurchaseId] A purchase that this one ended.
 *
 * @typedef {object} Store
 * @property {(receipt: object) => Purchase | Promise<Purchase>} verifyReceipt
 * @property {(signedPayload: string) => Purchase | null} [verifyNotification]
 * @property {(purchaseId: string) => Promise<Purchase>} [fetchPurchase]
 */

const PLAN_ID_BY_PRODUCT_ID = {
  'com.tercet.crm.team': 'team',
  'com.tercet.crm.business': 'business',
};

// A renewal's payment, or the news of it, can be late.
const RENEWAL_GRACE_DAYS = 3;

const REFRESH_INTERVAL_HOURS = 12;
// Google Play can resume a subscription for this long after a failed payment.
const REFRESH_PERIOD_DAYS = 60;

function getStore(stores, storeName) {
  if (!stores[storeName]) {
    throw new ConflictError('STORE_NOT_CONFIGURED', `The server has no keys for "${storeName}"`);
  }
  return stores[storeName];
}

function buildPurchaseValues(purchase) {
  const { productId, expiresAt, canRenew } = purchase;
  const planId = PLAN_ID_BY_PRODUCT_ID[productId];
  if (!planId) {
    throw new ValidationError('PURCHASE_INVALID', 'signedData', `Unknown productId "${productId}"`);
  }
  return {
    ...pick(purchase, ['expiresAt', 'purchasedAt', 'reportedAt']),
    planId,
    activeUntil: canRenew ? addDays(expiresAt, RENEWAL_GRACE_DAYS) : expiresAt,
  };
}

/** A replayed receipt must undo neither a renewal nor a refund. */
function isOutdated(purchase, storedPurchase) {
  const order =
    purchase.purchasedAt - storedPurchase.purchasedAt ||
    purchase.reportedAt - storedPurchase.reportedAt;
  return order < 0;
}

/** Returns the first of `candidateIds` whose workspace exists, or undefined. */
async function findFirstWorkspaceId(context, candidateIds) {
  const [workspace] = await queryRows(
    context,
    `SELECT id FROM workspaces WHERE id = ANY($ids::uuid[]) AND deleted_at IS NULL
     ORDER BY array_position($ids::uuid[], id) LIMIT 1`,
    { ids: candidateIds.filter((id) => matchesSchema('Id', id)) },
  );
  return workspace?.id;
}

/**
 * Stores the purchase for the workspace that it was bought for, else the one that it already serves,
 * else `defaultWorkspaceId`. Returns that workspace's id, and the id of the one that it served.
 */
function savePurchase(store, purchase, defaultWorkspaceId) {
  const values = buildPurchaseValues(purchase);
  const key = { store, purchaseId: purchase.purchaseId };

  return runInTransaction({}, async (context) => {
    const { transaction } = context;
    const options = { where: key, transaction };
    const storedPurchase = await StorePurchase.findOne({ ...options, lock: true, raw: true });
    const previousWorkspaceId = storedPurchase?.workspaceId;
    const isReplay = Boolean(storedPurchase) && isOutdated(purchase, storedPurchase);

    const workspaceId = await findFirstWorkspaceId(context, [
      isReplay ? undefined : purchase.workspaceId,
      previousWorkspaceId,
      defaultWorkspaceId,
    ]);
    if (workspaceId && storedPurchase) {
      await StorePurchase.update({ ...(!isReplay && values), workspaceId }, options);
    } else if (workspaceId) {
      await StorePurchase.create({ ...key, ...values, workspaceId }, { transaction });
    }
    if (purchase.replacedPurchaseId) {
      const where = { store, purchaseId: purchase.replacedPurchaseId };
      await StorePurchase.destroy({ where, transaction });
    }
    return { workspaceId, previousWorkspaceId };
  });
}

/** Returns the id of the workspace that the purchase serves. */
async function applyPurchase(storeName, purchase, buyerContext) {
  const { workspaceId, previousWorkspaceId } = await savePurchase(
    storeName,
    purchase,
    buyerContext?.workspaceId,
  );

  for (const id of new Set([previousWorkspaceId, workspaceId].filter(Boolean))) {
    await (id === buyerContext?.workspaceId
      ? recalculatePlan(buyerContext)
      : recalculatePlanOfWorkspace(id));
  }
  return workspaceId;
}

/**
 * Applies a receipt from the member's phone, and returns the workspace's plan. The receipt of
 * another workspace's purchase renews it there, and is refused.
 * @param {Record<string, Store>} stores
 */
export async function submitReceipt(context, { store, ...receipt }, stores) {
  const buyerUserId = getActingMember(context).userId;
  const purchase = await getStore(stores, store).verifyReceipt(receipt);

  if ((await applyPurchase(store, purchase, context)) !== context.workspaceId) {
    throw new ConflictError('PURCHASE_IN_USE', 'The purchase serves another workspace');
  }
  await StorePurchase.update(
    { buyerUserId },
    { where: { store, purchaseId: purchase.purchaseId } },
  );
  return getWorkspacePlan(context, stores);
}

/** The App Store posts each renewal and refund. */
export async function applyAppStoreNotification(signedPayload, stores) {
  const purchase = getStore(stores, 'app_store').verifyNotification(signedPayload);
  if (purchase) {
    await applyPurchase('app_store', purchase);
  }
}

/** Google Play is asked for renewals and refunds. A failed request leaves the purchase as it is. */
export async function refreshPlayPurchases({ stores }) {
  if (!stores.google_play) {
    return;
  }

  const now = new Date();
  const duePurchases = await StorePurchase.findAll({
    attributes: ['purchaseId', 'workspaceId'],
    where: {
      store: 'google_play',
      reportedAt: { [Op.lt]: subHours(now, REFRESH_INTERVAL_HOURS) },
      expiresAt: { [Op.gt]: subDays(now, REFRESH_PERIOD_DAYS) },
    },
    raw: true,
  });
  for (const { purchaseId, workspaceId } of duePurchases) {
    try {
      await applyPurchase('google_play', await stores.google_play.fetchPurchase(purchaseId));
    } catch (error) {
      logger.warn({ err: error, workspaceId }, 'Cannot refresh a Google Play purchase');
    }
  }
}
