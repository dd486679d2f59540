import { t } from 'i18next';
import { getErrorMessage } from '../../i18n/errorMessages';

export const FREE_PLAN_ID = 'free';

const TONE_BY_ERROR_CODE = {
  PURCHASE_CANCELLED: 'neutral',
  PURCHASE_PENDING: 'info',
  STORE_UNREACHABLE: 'warning',
};

export function getPlanName(planId) {
  return t(`plan:plans.${planId}.name`);
}

// An outcome is the `{ tone, message }` of a Notice.

function buildOutcome(tone, outcomeKey, planId) {
  return { tone, message: t(`plan:outcomes.${outcomeKey}`, { name: getPlanName(planId) }) };
}

/** The App Store defers a downgrade, so the active plan can differ from the purchased one. */
export function describePurchase(purchasedPlanId, activePlanId) {
  return purchasedPlanId === activePlanId
    ? buildOutcome('success', 'purchased', purchasedPlanId)
    : buildOutcome('info', 'deferred', purchasedPlanId);
}

export function describeRestore(activePlanId) {
  return activePlanId === FREE_PLAN_ID
    ? buildOutcome('neutral', 'nothingToRestore', activePlanId)
    : buildOutcome('success', 'restored', activePlanId);
}

export function describeBillingError(error) {
  return { tone: TONE_BY_ERROR_CODE[error.code] ?? 'danger', message: getErrorMessage(error) };
}
