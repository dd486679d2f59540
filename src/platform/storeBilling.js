import { NativeModules } from 'react-native';

import { createBillingError } from './billingError';

// Ordered from the lowest tier to the highest. Both stores use the same product ids.
const PAID_PLANS = [
  { planId: 'team', productId: 'com.tercet.crm.team' },
  { planId: 'business', productId: 'com.tercet.crm.business' },
];

/**
 * BillingService on the store's own billing. The TercetBilling native module (BillingModule.kt,
 * BillingModule.swift) rejects with the codes of `createBillingError`.
 * @param {{ terms: string, privacy: string }} legalUrls The pages that an offer must link to.
 */
export function createStoreBilling(legalUrls) {
  const { TercetBilling } = NativeModules;

  async function getActivePlanId() {
    const activeProductIds = await TercetBilling.getActiveProductIds();
    const plan = PAID_PLANS.findLast(({ productId }) => activeProductIds.includes(productId));
    return plan?.planId ?? 'free';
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
    legalUrls,

    async getPlan() {
      const [planId, offers] = await Promise.all([getActivePlanId(), listOffers()]);
      return { planId, offers };
    },

    async purchase(planId) {
      const plan = PAID_PLANS.find((paidPlan) => paidPlan.planId === planId);
      if (!plan) {
        throw createBillingError(
          'PURCHASE_REFUSED',
          `planId must be a paid plan, received "${planId}"`,
        );
      }

      await TercetBilling.purchase(plan.productId);

      // The App Store defers a downgrade to the renewal date, so the active plan may be unchanged.
      return { planId: await getActivePlanId() };
    },

    async restore() {
      await TercetBilling.syncPurchases();
      return { planId: await getActivePlanId() };
    },
  };
}
