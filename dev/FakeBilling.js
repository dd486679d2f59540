import { createBillingError } from '../src/platform/billingError';
import { generateId } from '../src/utils/ids';

const PURCHASE_OUTCOMES = ['success', 'cancelled', 'pending', 'refused', 'unreachable'];

// From the lowest tier to the highest.
const OFFERS = [
  { planId: 'team', priceLabel: '$29.00' },
  { planId: 'business', priceLabel: '$79.00' },
];

const STORE_NAME = 'app_store';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Returns -1 for a plan that is not sold. */
function getTierIndex(planId) {
  return OFFERS.findIndex((offer) => offer.planId === planId);
}

/**
 * An in-memory BillingService. `setOutcome` selects the store's response to later calls. Its
 * receipts are unsigned, so only the dev server accepts them.
 */
export function createFakeBilling() {
  const purchaseId = generateId();
  let outcome = 'success';
  let subscription = { planId: 'free' };

  function assertStoreReachable() {
    if (outcome === 'unreachable') {
      throw createBillingError('STORE_UNREACHABLE', 'The store is unreachable');
    }
  }

  return {
    store: STORE_NAME,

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
      return { ...subscription, offers: OFFERS };
    },

    async purchase(planId, workspaceId) {
      assertStoreReachable();
      if (outcome === 'cancelled') {
        throw createBillingError('PURCHASE_CANCELLED', `The purchase of "${planId}" was cancelled`);
      }
      if (outcome === 'pending') {
        throw createBillingError('PURCHASE_PENDING', `The payment for "${planId}" is pending`);
      }
      if (outcome === 'refused' || getTierIndex(planId) < 0 || !UUID_PATTERN.test(workspaceId)) {
        throw createBillingError('PURCHASE_REFUSED', `The purchase of "${planId}" was refused`);
      }
      // The App Store defers a downgrade, and does not sell the active plan again.
      if (getTierIndex(planId) <= getTierIndex(subscription.planId)) {
        return subscription;
      }

      const productId = `com.tercet.crm.${planId}`;
      const signedData = JSON.stringify({ purchaseId, productId, workspaceId });
      subscription = { planId, receipt: { store: STORE_NAME, signedData } };
      return subscription;
    },

    async restore() {
      assertStoreReachable();
      return subscription;
    },
  };
}
