import { createBillingError } from '../src/platform/billingError';

const PURCHASE_OUTCOMES = ['success', 'cancelled', 'refused', 'unreachable'];

const OFFERS = [
  { planId: 'team', priceLabel: '$29.00' },
  { planId: 'business', priceLabel: '$79.00' },
];

/** An in-memory BillingService. `setOutcome` selects the store's response to later calls. */
export function createFakeBilling() {
  let outcome = 'success';
  let currentPlanId = 'free';

  function assertStoreReachable() {
    if (outcome === 'unreachable') {
      throw createBillingError('STORE_UNREACHABLE', 'The store is unreachable');
    }
  }

  return {
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },

    setOutcome(nextOutcome) {
      if (!PURCHASE_OUTCOMES.includes(nextOutcome)) {
        throw new Error(
          `outcome must be one of ${PURCHASE_OUTCOMES.join(', ')}, received "${nextOutcome}"`,
        );
      }
      outcome = nextOutcome;
    },

    async getPlan() {
      assertStoreReachable();
      return { planId: currentPlanId, offers: OFFERS };
    },

    async purchase(planId) {
      assertStoreReachable();
      if (outcome === 'cancelled') {
        throw createBillingError('PURCHASE_CANCELLED', `The purchase of "${planId}" was cancelled`);
      }
      if (outcome === 'refused' || !OFFERS.some((offer) => offer.planId === planId)) {
        throw createBillingError('PURCHASE_REFUSED', `The purchase of "${planId}" was refused`);
      }

      currentPlanId = planId;
      return { planId };
    },

    async restore() {
      assertStoreReachable();
      return { planId: currentPlanId };
    },
  };
}
