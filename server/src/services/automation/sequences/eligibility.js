import { loadSuppressionLookup } from '../../mail/suppressions/bulkSuppressions.js';
import { OPEN_LEAD_STATUSES } from '../../sales/leads/leadStatus.js';
import { isEmailStep } from './steps.js';

/** @returns {Promise<'bounced' | 'unsubscribed' | null>} Every opt-out counts as "unsubscribed". */
export async function findSuppressionOutcome(context, person) {
  const findSuppressionReason = await loadSuppressionLookup(context, [person]);
  const reason = findSuppressionReason(person);
  if (!reason) {
    return null;
  }
  return reason === 'bounced' ? 'bounced' : 'unsubscribed';
}

export function isAwaitingConfirmation({ record }, { overridesConsent }) {
  return record.consent?.status === 'pending' && !overridesConsent;
}

/** Returns the `stopReason` that keeps a lead or contact out of `sequence`, or null. */
export async function findStopReason(context, sequence, { type, record }, { overridesConsent }) {
  if (type === 'lead' && !OPEN_LEAD_STATUSES.includes(record.status)) {
    return record.status;
  }
  if (!sequence.steps.some(isEmailStep)) {
    return null;
  }
  if (!record.email) {
    return 'no_email';
  }
  if (record.consent?.status === 'declined' && !overridesConsent) {
    return 'no_consent';
  }
  return findSuppressionOutcome(context, record);
}
