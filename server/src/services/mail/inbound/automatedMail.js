import { isMultipartReport } from '../delivery/deliveryReports.js';

const ANY_VALUE_PATTERN = /\S/;

const VALUE_PATTERN_BY_HEADER = new Map([
  ['auto-submitted', /^(?!no\b)\S/i],
  ['precedence', /^(bulk|list|junk|auto_reply)/i],
  ['list-id', ANY_VALUE_PATTERN],
  ['list-post', ANY_VALUE_PATTERN],
  ['list-unsubscribe', ANY_VALUE_PATTERN],
  ['x-apple-action', /^vacation/i],
  ['x-auto-response-suppress', /\ball\b/i],
  ['x-autoreply', ANY_VALUE_PATTERN],
  ['x-autorespond', ANY_VALUE_PATTERN],
  ['x-loop', ANY_VALUE_PATTERN],
  ['x-ms-exchange-inbox-rules-loop', ANY_VALUE_PATTERN],
]);

const SYSTEM_SENDER_PATTERN =
  /^(mailer-daemon|postmaster|bounces?([-+][^@]*)?|owner-[^@]+|[^@]+-request)@/;
const NO_REPLY_SENDER_PATTERN = /(^|[-_.+])(no|do[-_.]?not)[-_.]?reply[^@]*@/;
const AUTO_REPLY_SUBJECT_PATTERN =
  /^(automatic reply|auto[- ]?(reply|response)|out of (the )?office( auto ?reply| reply)?) ?(:|$)/i;

function hasAutomationHeader({ key, line }) {
  const value = line.slice(line.indexOf(':') + 1).trim();
  return VALUE_PATTERN_BY_HEADER.get(key)?.test(value);
}

/**
 * True for mail that must get no automatic answer (RFC 3834). The sender patterns apply to the
 * customer's address, so a no-reply form mailer with a person's Reply-To is not automated.
 * @param {import('mailparser').ParsedMail} mail
 */
export function isAutomatedMail(mail, customerAddress, envelopeSender) {
  return (
    !envelopeSender ||
    !customerAddress ||
    SYSTEM_SENDER_PATTERN.test(customerAddress) ||
    NO_REPLY_SENDER_PATTERN.test(customerAddress) ||
    AUTO_REPLY_SUBJECT_PATTERN.test(mail.subject ?? '') ||
    isMultipartReport(mail) ||
    mail.headerLines.some(hasAutomationHeader)
  );
}
