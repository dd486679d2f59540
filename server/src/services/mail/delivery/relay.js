import { logger } from '../../../config/logger.js';
import { mailAttemptCount, mailFailureCount } from '../../../config/metrics.js';
import { recordRelayRefusal } from '../domains/domainVerification.js';
import { classifyRelayError, isRelayFailure } from './deliveryFailures.js';

// Amazon SES answers "250 Ok <id>", and replaces the Message-ID with one whose local part is <id>.
const RELAY_MESSAGE_ID_PATTERN = /^250 Ok ([\w-]{20,200})$/;

const SENDER_REFUSAL_REASONS = ['relay_refused', 'message_rejected'];

async function submitMessage(transport, message) {
  try {
    return await transport.sendMail(message);
  } catch (error) {
    if (isRelayFailure(classifyRelayError(error))) {
      logger.warn({ code: error.code, reason: error.message }, 'SMTP relay did not take a message');
    }
    return { error, rejectedErrors: error.rejectedErrors };
  }
}

function countResult({ failure }) {
  mailAttemptCount.inc();
  if (failure) {
    mailFailureCount.inc({ reason: failure.reason, permanent: String(failure.isPermanent) });
  }
}

async function sendAsSender(transport, sender, buildMessage) {
  const message = buildMessage(sender);
  const { response, error, rejectedErrors } = await submitMessage(transport, {
    ...message,
    ...sender,
  });

  const results = message.envelope.to.map((address) => {
    const recipientError =
      rejectedErrors?.find(({ recipient }) => recipient.toLowerCase() === address.toLowerCase()) ??
      error;
    return { address, failure: recipientError && classifyRelayError(recipientError) };
  });
  results.forEach(countResult);
  return { results, relayMessageId: RELAY_MESSAGE_ID_PATTERN.exec(response)?.[1] ?? null };
}

/**
 * The only function that hands mail to the relay. It returns failures instead of throwing them.
 * Some relays refuse a From domain that is not registered with them, and the mail then leaves from
 * the workspace's mailbox.
 * @param {import('../outgoing/senders.js').ResolvedSender} sender
 * @param {(sender: object) => import('nodemailer').SendMailOptions} buildMessage Its `envelope.to`
 *   must list plain addresses.
 * @returns {Promise<{ relayMessageId: string | null, results: { address: string,
 *   failure?: import('./deliveryFailures.js').DeliveryFailure }[] }>}
 */
export async function sendToRelay(context, transport, sender, buildMessage) {
  const attempt = await sendAsSender(transport, sender, buildMessage);
  const isRefused = attempt.results.every(({ failure }) =>
    SENDER_REFUSAL_REASONS.includes(failure?.reason),
  );
  if (!sender.dkim || !isRefused) {
    return attempt;
  }

  const fallbackAttempt = await sendAsSender(transport, { from: sender.replyTo }, buildMessage);
  if (fallbackAttempt.results.some(({ failure }) => !failure)) {
    await recordRelayRefusal(context);
  }
  return fallbackAttempt;
}
