import { isMultipartReport } from '../delivery/reportParsing.js';
import { getDomain } from '../mailboxes/ownAddresses.js';
import { hasMatchingHeader, listHeaderValues } from './mailHeaders.js';

/**
 * Only "personal" mail may get an automatic answer (RFC 3834). "uncertain" mail has marks of both a
 * person and a machine, and is otherwise handled as a person's.
 * @typedef {'personal' | 'uncertain' | 'auto_reply' | 'bulk' | 'notification'} MailKind
 */

export const AUTOMATED_MAIL_KINDS = ['auto_reply', 'bulk', 'notification'];

const ANY_VALUE_PATTERN = /\S/;

const AUTO_REPLY_HEADERS = {
  'auto-submitted': /^(auto-replied|vacation)/i,
  precedence: /^auto_reply/i,
  'x-apple-action': /^vacation/i,
  'x-autoreply': ANY_VALUE_PATTERN,
  'x-autorespond': ANY_VALUE_PATTERN,
};

// Exchange also adds these to a person's mail that it redirects.
const GENERATED_HEADERS = {
  'auto-submitted': /^(?!no\b|auto-forwarded)\S/i,
  'x-auto-response-suppress': /\ball\b/i,
};

// A group also adds these to a person's mail that it passes on.
const LIST_HEADERS = {
  precedence: /^list/i,
  'list-id': ANY_VALUE_PATTERN,
  'list-post': ANY_VALUE_PATTERN,
  'list-unsubscribe': ANY_VALUE_PATTERN,
};

const BULK_HEADERS = {
  precedence: /^(bulk|junk)/i,
  'x-campaign': ANY_VALUE_PATTERN,
  'x-campaignid': ANY_VALUE_PATTERN,
  'x-csa-complaints': ANY_VALUE_PATTERN,
};

const SYSTEM_SENDER_PATTERN = /^(mailer-daemon|postmaster|bounces?([-+][^@]*)?)@/;
const NO_REPLY_SENDER_PATTERN = /(^|[-_.+])(no|do[-_.]?not)[-_.]?reply[^@]*@/;
// List software uses "owner-" and "-request" (RFC 3834), but so does a "service-request" desk.
const LIST_ROBOT_PATTERN =
  /^(owner-(news(letter)?|list|announce)|(news(letter)?|list|announce)-request)@/;
const AUTO_REPLY_SUBJECT_PATTERN =
  /^(automatic reply|auto[- ]?(reply|response)|out of (the )?office( auto ?reply| reply)?|automatische antwort|automatisch antwoord|réponse automatique|respuesta automática|resposta automática|risposta automatica)\s?(:|$)/i;

export function isUnattendedAddress(address) {
  return [SYSTEM_SENDER_PATTERN, NO_REPLY_SENDER_PATTERN, LIST_ROBOT_PATTERN].some((pattern) =>
    pattern.test(address),
  );
}

/** A newsletter that went through the business's group can still name its own list. */
function hasOtherListHeaders(source, group) {
  return listHeaderValues(source, 'list-id', 'list-unsubscribe').some(
    (value) => !value.toLowerCase().includes(getDomain(group.address)) && !value.includes('google'),
  );
}

function classifyListMail(source, group) {
  if (!group) {
    return 'bulk';
  }
  if (hasMatchingHeader(source, BULK_HEADERS) || hasOtherListHeaders(source, group)) {
    return source.inReplyTo ? 'uncertain' : 'bulk';
  }
  return group.isInbox ? 'personal' : 'uncertain';
}

/**
 * Classifies by the marks that the author's side set, and ignores those of a forwarder.
 * @param {import('./forwardingMarks.js').ForwardingMarks} marks
 * @returns {MailKind}
 */
export function classifyHeaders(source, marks, envelopeSender) {
  if (marks.isFromSenderRule || hasMatchingHeader(source, AUTO_REPLY_HEADERS)) {
    return 'auto_reply';
  }

  const isListMail = [LIST_HEADERS, BULK_HEADERS].some((headers) =>
    hasMatchingHeader(source, headers),
  );
  const kind = isListMail ? classifyListMail(source, marks.group) : 'personal';
  const isGenerated =
    !envelopeSender ||
    isMultipartReport(source) ||
    (!marks.isRedirected && hasMatchingHeader(source, GENERATED_HEADERS));
  return isGenerated && kind !== 'bulk' ? 'notification' : kind;
}

/**
 * Refines `headerKind` by the subject, and by the address that an answer would go to.
 * @returns {MailKind}
 */
export function classifyContent(headerKind, subject, answerAddress) {
  if (AUTO_REPLY_SUBJECT_PATTERN.test(subject)) {
    return 'auto_reply';
  }
  if (AUTOMATED_MAIL_KINDS.includes(headerKind)) {
    return headerKind;
  }
  if (!answerAddress) {
    return 'uncertain';
  }
  return isUnattendedAddress(answerAddress) ? 'notification' : headerKind;
}
