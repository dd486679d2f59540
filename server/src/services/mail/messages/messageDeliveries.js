import { isEqual, unionBy } from 'es-toolkit';
import { publishEvent } from '../../core/events/domainEvents.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { lockMessageParent, updateMessage } from './messageStore.js';

/**
 * An entry of a message's `recipientDeliveries`. The first is the main recipient's.
 * @typedef {object} Delivery
 * @property {string} address
 * @property {'queued' | 'sent' | 'failed'} status
 * @property {string | null} reason Why it failed, or why it is still queued.
 * @property {string | null} response
 */

// Members read these as `deliveryError` when no mail server answered.
const TEXT_BY_REASON = {
  address_changed: 'The address was changed before the email left',
  cancelled: 'This automatic email no longer applies',
  suppressed: 'This address no longer gets marketing email',
};
const NO_RESPONSE_TEXT = 'The email could not be handed to the mail server';

const CANCELLATION_REASONS = ['cancelled', 'suppressed'];

/** @returns {Delivery} */
export function buildDelivery(address, status, { reason = null, response = null } = {}) {
  return { address, status, reason, response };
}

/** A cancelled automatic email is no failure: nobody is notified, and it cannot be retried. */
export function isDeliveryFailure({ status, reason }) {
  return status === 'failed' && !CANCELLATION_REASONS.includes(reason);
}

export function isMessageCancelled({ recipientDeliveries }) {
  return CANCELLATION_REASONS.includes(recipientDeliveries?.[0].reason);
}

/** `recipientDeliveries` is null until the first attempt. */
export function listDeliveries({ recipientDeliveries, mail, deliveryStatus }) {
  return (
    recipientDeliveries ??
    [mail.address, ...(mail.otherTo ?? []), ...mail.cc].map((address) =>
      buildDelivery(address, deliveryStatus),
    )
  );
}

async function notifyAuthor(context, message) {
  const { type, record } = await lockMessageParent(context, message);
  const entity = findEntityByParentType(type);
  const recipients = {
    memberIds: [message.byMemberId, record[entity.ownerField]],
    permission: type === 'ticket' ? 'tickets.edit' : 'leads.assign',
  };
  await notifyResponsibleMembers(context, recipients, {
    kind: 'email_failed',
    title: entity.getTitle(record),
    parentType: type,
    parentId: record.id,
  });
}

/** Stores `deliveries`. The message takes the status of its main recipient. */
export async function replaceDeliveries(context, message, deliveries) {
  const [{ status, reason, response }] = deliveries;
  const savedMessage = await updateMessage(context, message, {
    recipientDeliveries: deliveries,
    deliveryStatus: status,
    deliveryError:
      status === 'failed' ? (response ?? TEXT_BY_REASON[reason] ?? NO_RESPONSE_TEXT) : null,
  });

  if (status !== message.deliveryStatus) {
    await publishEvent(context, 'delivery_status_changed', savedMessage);
  }
  return savedMessage;
}

/** Ends the retries of a locked automatic message. Each delivery keeps the relay's response. */
export function cancelFailedDeliveries(context, message) {
  const deliveries = listDeliveries(message).map((delivery) =>
    isDeliveryFailure(delivery) ? { ...delivery, reason: 'cancelled' } : delivery,
  );
  return replaceDeliveries(context, message, deliveries);
}

function countFailures(deliveries) {
  return deliveries.filter(isDeliveryFailure).length;
}

/**
 * Records the outcome for some recipients of a locked message, and reports a new failure.
 * @param {Delivery[]} outcomes
 */
export async function saveDeliveries(context, message, outcomes) {
  const storedDeliveries = listDeliveries(message);
  const deliveries = unionBy(storedDeliveries, outcomes, ({ address }) => address).map((stored) => {
    const outcome = outcomes.find(({ address }) => address === stored.address);
    // A bounce can be processed before the relay's acceptance is recorded.
    return outcome && stored.status !== 'failed' ? outcome : stored;
  });
  if (isEqual(deliveries, message.recipientDeliveries)) {
    return message;
  }

  if (countFailures(deliveries) > countFailures(storedDeliveries)) {
    await notifyAuthor(context, message);
  }
  return replaceDeliveries(context, message, deliveries);
}
