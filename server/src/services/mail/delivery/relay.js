import { logger } from '../../../config/logger.js';
import { classifyRelayError, isRelayFailure } from './deliveryFailures.js';

// Amazon SES answers "250 Ok <id>", and replaces the Message-ID with one whose local part is <id>.
const RELAY_MESSAGE_ID_PATTERN = /^250 Ok ([\w-]{20,200})$/;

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

/**
 * The only function that hands mail to the relay. It returns failures instead of throwing them.
 * @param {import('../outgoing/senders.js').ResolvedSender} sender
 * @param {import('nodemailer').SendMailOptions} message `envelope.to` lists plain addresses.
 * @returns {Promise<{ relayMessageId: string | null, results: { address: string,
 *   failure?: import('./deliveryFailures.js').DeliveryFailure }[] }>}
 */
export async function sendToRelay(transport, sender, message) {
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
  return { results, relayMessageId: RELAY_MESSAGE_ID_PATTERN.exec(response)?.[1] ?? null };
}
