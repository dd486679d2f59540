/**
 * Why a message did not reach one recipient.
 * @typedef {object} DeliveryFailure
 * @property {string} reason A DeliveryFailureReason of the contract.
 * @property {boolean} isPermanent False when a later attempt can succeed.
 * @property {string | null} response The mail server's own text.
 */

const MIN_PERMANENT_RESPONSE_CODE = 500;
const MAX_RESPONSE_LENGTH = 500;

const HARD_BOUNCE_REASONS = ['unknown_recipient', 'unknown_domain'];
const RELAY_REASONS = ['relay_refused', 'relay_unavailable'];

// The lookarounds exclude parts of IP addresses and of version numbers.
const ENHANCED_STATUS_PATTERN = /(?<![\d.])[45]\.\d{1,3}\.\d{1,3}(?!\.?\d)/g;
const ADDRESS_OR_URL_PATTERN = /@|:\/\//;

// The first matching rule applies. Refusals of the sender come first, because servers word them
// like refusals of the recipient: "5.1.0 Sender address rejected: User unknown".
// `status` matches the subject and detail of an enhanced status code (RFC 3463).
const REASON_RULES = [
  {
    reason: 'relay_refused',
    status: /^1\.[78]$/,
    text: /relay(ing)? (access )?(is )?(denied|not (permitted|allowed)|prohibited)|(to|not|don't) relay|sender (address|verif|domain)|authenticat(ion required|e first)/,
  },
  { reason: 'unknown_recipient', status: /^1\.(1|3|6|10)$/ },
  { reason: 'unknown_domain', status: /^(1\.2|4\.4|4\.310)$/ },
  {
    reason: 'mailbox_full',
    status: /^2\.2$/,
    text: /(mail|in)box (is )?full|over quota|out of storage/,
  },
  {
    reason: 'message_too_large',
    status: /^(2\.3|3\.4)$/,
    text: /message (is |file )?too (large|big)|message size exceeds/,
  },
  { reason: 'rejected', status: /^7\./, text: /spam|block(ed|list)|blacklist|policy|reputation/ },
  {
    reason: 'unknown_domain',
    text: /unroute?able (address|mail domain)|nxdomain|domain (name )?(not found|does not exist|couldn't be found)|host unknown/,
  },
  {
    reason: 'unknown_recipient',
    text: /(user|recipient|mailbox) (is )?unknown|(unknown|invalid|no such) (user|recipient|mailbox)|no mailbox here|(user|recipient|mailbox|address) (not|wasn't|couldn't be) found|(user|recipient|mailbox|address|to reach) does not exist/,
  },
  // Microsoft 365 gives this answer for an address that is not in its directory.
  { reason: 'unknown_recipient', text: /5\.4\.1 .*recipient address rejected/ },
  { reason: 'unreachable', status: /^(2|4)\./, text: /retry timeout|timed out/ },
];

/** Lists the enhanced status codes in `text`, such as "5.1.1". */
function listEnhancedStatuses(text) {
  return text.match(ENHANCED_STATUS_PATTERN) ?? [];
}

function findReason(responseText) {
  const statuses = listEnhancedStatuses(responseText).map((status) => status.slice('5.'.length));
  const wording = responseText
    .toLowerCase()
    .split(/\s+/)
    .filter((word) => !ADDRESS_OR_URL_PATTERN.test(word))
    .join(' ');

  const rule = REASON_RULES.find(
    ({ status, text }) => statuses.some((value) => status?.test(value)) || text?.test(wording),
  );
  return rule?.reason ?? 'rejected';
}

function shortenResponse(response) {
  return response
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .slice(0, MAX_RESPONSE_LENGTH)
    .toWellFormed();
}

/** True when the failure proves that the address does not exist. */
export function isHardBounce({ reason }) {
  return HARD_BOUNCE_REASONS.includes(reason);
}

/** True when the relay would fail a message to any other recipient in the same way. */
export function isRelayFailure({ reason }) {
  return RELAY_REASONS.includes(reason);
}

function findRefusalReason({ command, response }) {
  const reason = findReason(response);
  if (command === 'RCPT TO' || reason === 'message_too_large') {
    // A relay has not tried to reach the recipient, and uses these codes for its own limits.
    return reason === 'unreachable' ? 'rejected' : reason;
  }
  return command === 'DATA' && reason !== 'relay_refused' ? 'message_rejected' : 'relay_refused';
}

function findDeferralReason({ command, response }) {
  if (command !== 'RCPT TO') {
    return 'relay_unavailable';
  }
  const reason = findReason(response);
  if (reason === 'mailbox_full') {
    return reason;
  }
  return isHardBounce({ reason }) ? 'unreachable' : 'deferred';
}

/**
 * @param {Error} error Nodemailer's error for a message, or for one of its recipients.
 * @returns {DeliveryFailure} Without `error.message`, which can name the relay's host.
 */
export function classifyRelayError(error) {
  if (!error.responseCode) {
    // Nodemailer refuses these two before the relay can answer.
    if (error.recipient) {
      return { reason: 'unknown_recipient', isPermanent: true, response: null };
    }
    if (error.code === 'EMESSAGE') {
      return { reason: 'message_too_large', isPermanent: true, response: null };
    }
    return { reason: 'relay_unavailable', isPermanent: false, response: null };
  }

  const isPermanent = error.responseCode >= MIN_PERMANENT_RESPONSE_CODE;
  return {
    reason: isPermanent ? findRefusalReason(error) : findDeferralReason(error),
    isPermanent,
    response: shortenResponse(error.response),
  };
}

/**
 * @param {string} status A report's Status field, which is often just "5.0.0", or "".
 * @param {string} diagnostic
 * @returns {DeliveryFailure}
 */
export function classifyBounce(status, diagnostic) {
  const text = `${status} ${diagnostic}`;
  const reason = findReason(text);
  // A server that gave up after temporary failures has proved nothing about the address.
  const hasExpired = listEnhancedStatuses(text)[0]?.startsWith('4');

  return {
    reason: hasExpired && reason !== 'mailbox_full' ? 'unreachable' : reason,
    isPermanent: true,
    response: shortenResponse(diagnostic || status) || null,
  };
}
