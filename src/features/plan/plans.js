import { t } from 'i18next';
import { formatFileSize } from '../../core/files/attachments';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatNumber } from '../../utils/numbers';

export const FREE_PLAN_ID = 'free';
export const LIMIT_NAMES = ['memberCount', 'storageByteCount', 'campaignMailCount'];

const RECEIPT_REFUSAL_CODES = ['PURCHASE_INVALID', 'PURCHASE_IN_USE', 'STORE_NOT_CONFIGURED'];

const TONE_BY_ERROR_CODE = {
  PURCHASE_CANCELLED: 'neutral',
  PURCHASE_IN_USE: 'neutral',
  PURCHASE_PENDING: 'info',
  STORE_UNREACHABLE: 'warning',
};

export function getPlanName(planId) {
  return t(`plan:plans.${planId}.name`);
}

export function formatLimitValue(limitName, value) {
  return limitName === 'storageByteCount' ? formatFileSize(value) : formatNumber(value);
}

// An outcome is the `{ tone, message }` of a Notice.

export function buildOutcome(tone, outcomeKey, planId) {
  return { tone, message: t(`plan:outcomes.${outcomeKey}`, { name: getPlanName(planId) }) };
}

export function describeBillingError(error) {
  return { tone: TONE_BY_ERROR_CODE[error.code] ?? 'danger', message: getErrorMessage(error) };
}

/** The store has charged the user by now, so any other failure must not read as a lost payment. */
export function describeReceiptError(error) {
  return RECEIPT_REFUSAL_CODES.includes(error.code)
    ? describeBillingError(error)
    : { tone: 'warning', message: t('plan:outcomes.notConfirmed') };
}

/** The App Store defers a downgrade, so the store's `planId` can differ from the purchased one. */
export function describePurchase(purchasedPlanId, { planId, workspacePlanId, receiptError }) {
  if (receiptError) {
    return describeReceiptError(receiptError);
  }
  return purchasedPlanId === planId
    ? buildOutcome('success', 'purchased', workspacePlanId)
    : buildOutcome('info', 'deferred', purchasedPlanId);
}

export function describeRestore({ workspacePlanId = FREE_PLAN_ID, receiptError }) {
  if (receiptError) {
    return describeReceiptError(receiptError);
  }
  return workspacePlanId === FREE_PLAN_ID
    ? buildOutcome('neutral', 'nothingToRestore', workspacePlanId)
    : buildOutcome('success', 'restored', workspacePlanId);
}
