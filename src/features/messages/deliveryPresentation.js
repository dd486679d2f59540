import { t } from 'i18next';

// A failure without a recorded reason can have just a code, such as "5.1.1" or "ETIMEDOUT".
const STATUS_CODE_PATTERN = /^[\d.]+$/;
const NETWORK_ERROR_PATTERN = /^E[A-Z_]+$/;

const CANCELLATION_REASONS = ['cancelled', 'suppressed'];

export function describeFailureReason(reason) {
  return t([`messages:delivery.reasons.${reason}`, 'messages:delivery.reasons.rejected']);
}

function describeDeliveryError(deliveryError) {
  if (NETWORK_ERROR_PATTERN.test(deliveryError)) {
    return describeFailureReason('relay_unavailable');
  }
  return STATUS_CODE_PATTERN.test(deliveryError)
    ? t('messages:delivery.bounced')
    : t('messages:delivery.reason', { reason: deliveryError });
}

function describeRecipientDelivery({ address, status, reason }, recipientCount) {
  const explanation =
    status === 'queued' ? t('messages:delivery.retrying') : describeFailureReason(reason);
  return recipientCount === 1
    ? explanation
    : t(`messages:delivery.recipient.${status}`, { address, explanation });
}

/** Returns a sentence for each recipient whose copy of an outgoing email failed or is delayed. */
export function listDeliveryProblems({ recipientDeliveries, deliveryError }) {
  if (!recipientDeliveries) {
    return deliveryError ? [describeDeliveryError(deliveryError)] : [];
  }
  return recipientDeliveries
    .filter(({ reason }) => reason)
    .map((delivery) => describeRecipientDelivery(delivery, recipientDeliveries.length));
}

/** @returns {'queued' | 'delayed' | 'sent' | 'partlySent' | 'failed' | 'cancelled' | null} */
export function getDeliveryState({ recipientDeliveries, deliveryStatus }) {
  const deliveries = recipientDeliveries ?? [];
  const hasStatus = (status) => deliveries.some((delivery) => delivery.status === status);

  if (deliveries.some(({ reason }) => CANCELLATION_REASONS.includes(reason))) {
    return 'cancelled';
  }
  if (hasStatus('failed')) {
    return hasStatus('sent') ? 'partlySent' : 'failed';
  }
  return deliveries.some(({ reason }) => reason) ? 'delayed' : deliveryStatus;
}
