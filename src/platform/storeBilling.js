import { NativeModules, Platform } from 'react-native';

import { createBillingError } from './billingError';

// Ordered from the lowest tier to the highest. Both stores use the same product ids.
const PAID_PLANS = [
  { planId: 'team', productId: 'com.tercet.crm.team' },
  { planId: 'business', productId: 'com.tercet.crm.business' },
];

/**
 * BillingService on the store's own billing. The TercetBilling native module (BillingModule.kt,
 * BillingModule.swift) rejects with the codes of `createBillingError`. Each method resolves to the
 * store account's `planId` and, for a paid one, the signed `receipt` that the server verifies.
 */
export function createStoreBilling() {
  const { TercetBilling } = NativeModules;
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

  async function getSubscription() {
    const receiptsByProductId = await TercetBilling.getActiveReceipts();
    const plan = PAID_PLANS.findLast(({ productId }) => productId in receiptsByProductId);
    return plan
      ? { planId: plan.planId, receipt: { store, ...receiptsByProductId[plan.productId] } }
      : { planId: 'free' };
  }

  async function listOffers() {
    const priceLabels = await TercetBilling.getPriceLabels(
      PAID_PLANS.map(({ productId }) => productId),
    );

    return PAID_PLANS.filter(({ productId }) => productId in priceLabels).map(
      ({ planId, productId }) => ({ planId, priceLabel: priceLabels[productId] }),
    );
  }

  return {
    store,

    async getPlan() {
      const [subscription, offers] = await Promise.all([getSubscription(), listOffers()]);
      return { ...subscription, offers };
    },

    /** The store signs `workspaceId` into the purchase, which then serves only that workspace. */
    async purchase(planId, workspaceId) {
      const plan = PAID_PLANS.find((paidPlan) => paidPlan.planId === planId);
      if (!plan) {
        throw createBillingError(
          'PURCHASE_REFUSED',
          `planId must be a paid plan, received "${planId}"`,
        );
      }

      await TercetBilling.purchase(plan.productId, workspaceId);

      // The App Store defers a downgrade to the renewal date, so the active plan may be unchanged.
      return getSubscription();
    },

    async restore() {
      await TercetBilling.syncPurchases();
      return getSubscription();
    },
  };
}
