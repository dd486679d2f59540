import { uniq, uniqBy } from 'es-toolkit';
import libmime from 'libmime';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toStorableText } from '../../core/records/normalization.js';
import { extractMessageIds } from '../messages/messageIds.js';
import { classifyBounce } from './deliveryFailures.js';
import { findAddress, readPlainTextFailures } from './plainTextBounces.js';

/**
 * A bounce, a complaint, or a notice with neither, such as a delay warning.
 * @typedef {object} DeliveryReport
 * @property {(import('./deliveryFailures.js').DeliveryFailure & { email: string })[]} failures
 * @property {{ email: string | null } | null} complaint Some providers remove the address.
 * @property {string[]} messageIds The Message-ID values in the returned message.
 * @property {string | null} subject The returned message's subject.
 */

const STATUS_CONTENT_TYPES = ['message/delivery-status', 'message/global-delivery-status'];
const FEEDBACK_CONTENT_TYPES = ['message/feedback-report'];
const COMPLAINT_FEEDBACK_TYPES = ['abuse', 'fraud', 'opt-out'];
const MAX_MESSAGE_ID_COUNT = 20;
const MAX_FAILURE_COUNT = 100;

function unfoldFields(text) {
  return toStorableText(text).replace(/\r?\n[ \t]+/g, ' ');
}

function readField(fieldGroup, fieldName) {
  return new RegExp(`^${fieldName}:(.*)$`, 'im').exec(fieldGroup)?.[1].trim() ?? '';
}

function readRecipientFailure(fieldGroup) {
  const [status] = readField(fieldGroup, 'Status').split(' ');
  const diagnostic = readField(fieldGroup, 'Diagnostic-Code').replace(/^[\w-]+ *; */, '');
  return {
    // After forwarding, only Original-Recipient is the address that the mail was sent to.
    email:
      findAddress(readField(fieldGroup, 'Original-Recipient')) ??
      findAddress(readField(fieldGroup, 'Final-Recipient')),
    ...classifyBounce(status, diagnostic),
  };
}

/** Reads a delivery status notification (RFC 3464). */
function readStatusFailures(statusPart) {
  return unfoldFields(statusPart.content.toString())
    .split(/\r?\n\r?\n/, MAX_FAILURE_COUNT)
    .filter((fieldGroup) => /^failed/i.test(readField(fieldGroup, 'Action')))
    .map(readRecipientFailure);
}

/** Reads a feedback report (RFC 5965). */
function readComplaint(feedbackPart, body) {
  const fields = unfoldFields(feedbackPart.content.toString());
  if (!COMPLAINT_FEEDBACK_TYPES.includes(readField(fields, 'Feedback-Type').toLowerCase())) {
    return null;
  }
  return { email: findAddress(readField(fields, 'Original-Rcpt-To') || readField(body, 'To')) };
}

/** The returned message can be an inline part, which mailparser renders without its headers. */
function readRawBody(content) {
  const source = content.toString();
  return unfoldFields(source.slice(source.search(/\r?\n\r?\n/)));
}

function identifyReturnedMessage(mail, body) {
  const headerLines = body.match(/^message-id: *<[^\s<>]+>/gim) ?? [];
  const messageIds = uniq(extractMessageIds([...headerLines, mail.inReplyTo].join(' ')));
  return {
    messageIds: messageIds.slice(0, MAX_MESSAGE_ID_COUNT),
    subject: libmime.decodeWords(readField(body, 'Subject')) || null,
  };
}

export function isMultipartReport({ headers }) {
  return headers.get('content-type')?.value.toLowerCase() === 'multipart/report';
}

/** A report that a customer forwards is nested in a message of another type, and is not found. */
function findReportPart(mail, contentTypes) {
  return isMultipartReport(mail)
    ? mail.attachments.find((part) => contentTypes.includes(part.contentType))
    : undefined;
}

/** @returns {DeliveryReport | null} Null for any other mail. */
export function readDeliveryReport(mail, content) {
  const feedbackPart = findReportPart(mail, FEEDBACK_CONTENT_TYPES);
  const statusPart = findReportPart(mail, STATUS_CONTENT_TYPES);
  const failures = statusPart ? readStatusFailures(statusPart) : readPlainTextFailures(mail);
  if (!feedbackPart && !failures) {
    return null;
  }

  const body = readRawBody(content);
  const validFailures = (failures ?? []).filter(({ email }) => matchesSchema('Email', email));
  return {
    failures: uniqBy(validFailures, ({ email }) => email),
    complaint: feedbackPart ? readComplaint(feedbackPart, body) : null,
    ...identifyReturnedMessage(mail, body),
  };
}
