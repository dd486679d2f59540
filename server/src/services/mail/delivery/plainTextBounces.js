import { uniq } from 'es-toolkit';
import { classifyBounce } from './deliveryFailures.js';

// Reads the bounces without a status part that Postfix, Exim, Gmail and Microsoft 365 send.

const MAX_EXPLANATION_LENGTH = 10_000;
const MAX_RECIPIENT_COUNT = 100;

const ADDRESS_SOURCE = String.raw`[\w.!#$%&'*+/=?^{|}~-]{1,64}@[a-z\d.-]{1,253}[a-z\d]`;
const ADDRESS_PATTERN = new RegExp(ADDRESS_SOURCE, 'i');
const RECIPIENT_PATTERN = new RegExp(
  String.raw`(?:^[ \t]*<?|your message (?:wasn't delivered )?to )(${ADDRESS_SOURCE})`,
  'gim',
);

const FAILURE_PATTERN =
  /(could not|couldn't)\s+be delivered|wasn't delivered|delivery has failed|failed permanently|permanent error/i;
const DELAY_PATTERN =
  /warning only|not yet been delivered|(is|has been) delayed|will (retry|be retried)/i;
const RETURNED_MESSAGE_PATTERN =
  /^[- ]*(this is a copy of|below this line is a copy|original message( headers:| *-))|^(received|return-path|dkim-signature):/im;

/** Returns the first address in `text` in lower case, or null. */
export function findAddress(text) {
  return ADDRESS_PATTERN.exec(text)?.[0].toLowerCase() ?? null;
}

/** The returned message is left out, so that its wording is not taken for the reason. */
function readExplanation({ text = '' }) {
  const [explanation] = text.slice(0, MAX_EXPLANATION_LENGTH).split(RETURNED_MESSAGE_PATTERN);
  return explanation.replaceAll('’', "'");
}

function listFailedAddresses({ headers }, explanation) {
  if (headers.has('x-failed-recipients')) {
    return String(headers.get('x-failed-recipients')).split(',').map(findAddress).filter(Boolean);
  }
  if (!FAILURE_PATTERN.test(explanation) || DELAY_PATTERN.test(explanation)) {
    return [];
  }
  return [...explanation.matchAll(RECIPIENT_PATTERN)].map(([, address]) => address.toLowerCase());
}

/** Returns the text from the first mention of `email` to the first mention of the next address. */
function readRecipientSection(explanation, email, addresses) {
  const findIndex = (address) => explanation.toLowerCase().indexOf(address);
  const startIndex = findIndex(email);
  const laterIndexes = addresses.map(findIndex).filter((index) => index > startIndex);

  return explanation.slice(Math.max(0, startIndex), Math.min(...laterIndexes));
}

/** Returns the failure of each recipient, or null unless a mail server wrote `mail` as a notice. */
export function readPlainTextFailures(mail) {
  const [senderName] = (mail.from?.value[0]?.address ?? '').toLowerCase().split('@');
  const isMailerDaemon = senderName === 'mailer-daemon';
  if (!isMailerDaemon && !/^(postmaster$|microsoftexchange)/.test(senderName)) {
    return null;
  }

  const explanation = readExplanation(mail);
  const addresses = uniq(listFailedAddresses(mail, explanation)).slice(0, MAX_RECIPIENT_COUNT);
  const failures = addresses.map((email) => ({
    email,
    ...classifyBounce('', readRecipientSection(explanation, email, addresses)),
  }));

  // A person can write from postmaster@.
  return isMailerDaemon || failures.length > 0 ? failures : null;
}
