import { getNextAttemptTime, hasRetryPeriodEnded } from '../../mail/delivery/retrySchedule.js';

/**
 * The relay's answer to one message. `failure` is absent when it took the message.
 * @typedef {object} Attempt
 * @property {{ id: string, leadId: string | null, email: string, deferredAt: Date | null }} recipient
 * @property {import('../../mail/delivery/deliveryFailures.js').DeliveryFailure} [failure]
 *
 * An Attempt with the recipient's new `status`. "sent" with a `failure` is a bounce.
 * @typedef {Attempt & { status: 'sent' | 'queued' | 'failed' | 'skipped' }} Outcome
 */

// These answer one address, but a relay gives them for every address when it refuses the sender.
const ADDRESS_REFUSAL_REASONS = ['rejected', 'deferred'];

// These are always bounces.
const RECIPIENT_REASONS = ['unknown_recipient', 'unknown_domain', 'mailbox_full', 'unreachable'];

// This many refusals in a batch, without any acceptance, are not about the addresses.
const MIN_RELAY_REFUSAL_COUNT = 5;

// A smaller share of deferrals is the recipients' own greylisting, not the relay's throttling.
const MIN_THROTTLED_SHARE = 0.25;
const RATE_GROWTH_FACTOR = 1.5;

function isFinalFailure(campaign, { recipient, failure }, now) {
  return (
    Boolean(failure) &&
    (failure.isPermanent ||
      hasRetryPeriodEnded(recipient.deferredAt, now) ||
      hasRetryPeriodEnded(campaign.deferredAt, now))
  );
}

function countAcceptances(attempts) {
  return attempts.filter(({ failure }) => !failure).length;
}

function hasDeliveries(campaign) {
  return campaign.sentCount > campaign.bouncedCount;
}

export function hasFirstAcceptance(campaign, attempts) {
  return !hasDeliveries(campaign) && countAcceptances(attempts) > 0;
}

/** Returns those of `refusals` that the relay would give for any address. The rest are bounces. */
function listRelayRefusals(campaign, attempts, refusals) {
  const generalRefusals = refusals.filter(
    ({ failure }) => !ADDRESS_REFUSAL_REASONS.includes(failure.reason),
  );

  if (countAcceptances(attempts) > 0) {
    // The relay can start to refuse everything in the middle of a batch.
    return generalRefusals.length > 1 ? generalRefusals : [];
  }
  const isRefusingAll = !hasDeliveries(campaign) || refusals.length >= MIN_RELAY_REFUSAL_COUNT;
  return isRefusingAll ? refusals : generalRefusals;
}

/**
 * @param {Attempt[]} attempts One batch.
 * @returns {Outcome[]}
 */
export function decideOutcomes(campaign, attempts, now) {
  const finalFailures = attempts.filter((attempt) => isFinalFailure(campaign, attempt, now));
  const refusals = finalFailures.filter(
    ({ failure }) => !RECIPIENT_REASONS.includes(failure.reason),
  );
  const failedAttempts = listRelayRefusals(campaign, attempts, refusals);

  return attempts.map((attempt) => {
    if (failedAttempts.includes(attempt)) {
      return { ...attempt, status: 'failed' };
    }
    const isDeferred = attempt.failure && !finalFailures.includes(attempt);
    return { ...attempt, status: isDeferred ? 'queued' : 'sent' };
  });
}

/** Returns the failure that every remaining recipient would meet too, or undefined. */
export function findCampaignFailure(campaign, outcomes, now) {
  const failedOutcomes = outcomes.filter(({ status }) => status === 'failed');
  // A throttled campaign's batch can be smaller than MIN_RELAY_REFUSAL_COUNT.
  const minFailureCount = hasRetryPeriodEnded(campaign.deferredAt, now)
    ? 1
    : MIN_RELAY_REFUSAL_COUNT;
  const isRefusingAll =
    failedOutcomes.length >= minFailureCount && countAcceptances(outcomes) === 0;
  return isRefusingAll ? failedOutcomes[0].failure : undefined;
}

/**
 * Returns the campaign's `{ throttledRate, deferredAt, nextAttemptAt }` after a batch. Throttling
 * lowers the rate to what the relay took, and each clean batch raises it towards `maxRate`.
 */
export function calculatePacing(campaign, attempts, { now, maxRate }) {
  const acceptedCount = countAcceptances(attempts);
  const deferredCount = attempts.filter(({ failure }) => failure && !failure.isPermanent).length;

  if (deferredCount <= attempts.length * MIN_THROTTLED_SHARE) {
    const rate = Math.ceil((campaign.throttledRate ?? maxRate) * RATE_GROWTH_FACTOR);
    return { throttledRate: rate < maxRate ? rate : null, deferredAt: null, nextAttemptAt: null };
  }

  const deferredAt = acceptedCount > 0 ? now : (campaign.deferredAt ?? now);
  return {
    throttledRate: acceptedCount > 0 ? acceptedCount : campaign.throttledRate,
    deferredAt,
    nextAttemptAt: hasRetryPeriodEnded(deferredAt, now)
      ? null
      : getNextAttemptTime(deferredAt, now),
  };
}
