import { uniq } from 'es-toolkit';
import { publishEvent } from '../../core/events/domainEvents.js';
import { findMessage, updateMessage } from '../messages/messageStore.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toStorableText, truncateName } from '../../core/records/normalization.js';
import { extractMessageIds } from '../messages/messageIds.js';

const STATUS_CONTENT_TYPES = ['message/delivery-status', 'message/global-delivery-status'];
export const HARD_BOUNCE_STATUSES = ['5.1.1', '5.1.2', '5.1.6', '5.1.10'];
const UNDEFINED_FAILURE_STATUS = '5.0.0';
const MAX_MESSAGE_ID_COUNT = 20;

function readField(fieldGroup, fieldName) {
  return new RegExp(`^${fieldName}:(.*)$`, 'im').exec(fieldGroup)?.[1].trim() ?? '';
}

/** Reads a field of the form "type; value", such as "rfc822; ana@example.com". */
function readTypedField(fieldGroup, fieldName) {
  return readField(fieldGroup, fieldName).replace(/^[\w-]+ *; */, '');
}

function readRecipientResult(fieldGroup) {
  // After forwarding, only Original-Recipient is the address that the mail was sent to.
  const address =
    readTypedField(fieldGroup, 'Original-Recipient') ||
    readTypedField(fieldGroup, 'Final-Recipient');
  return {
    email: address.replace(/[<>]/g, '').toLowerCase(),
    isFailed: /^failed/i.test(readField(fieldGroup, 'Action')),
    status: readField(fieldGroup, 'Status').split(' ')[0],
    diagnostic: readTypedField(fieldGroup, 'Diagnostic-Code'),
  };
}

/** The returned message can be an inline part, which mailparser renders without its Message-ID. */
function listOriginalMessageIds(mail, content) {
  const headerLines = content.toString('latin1').match(/^message-id:\s*<[^\s<>]+>/gim) ?? [];
  const messageIds = extractMessageIds([...headerLines, mail.inReplyTo].join(' '));
  return uniq(messageIds)
    .filter((messageId) => messageId !== mail.messageId)
    .slice(0, MAX_MESSAGE_ID_COUNT);
}

function readFailures(statusPart) {
  const unfoldedText = toStorableText(statusPart.content.toString()).replace(/\r?\n[ \t]+/g, ' ');
  return unfoldedText
    .split(/\r?\n\r?\n/)
    .map(readRecipientResult)
    .filter((result) => result.isFailed);
}

/** A plain-text bounce has no status code, and names its recipients in a header or not at all. */
function readPlainTextFailures({ headers }) {
  const addresses = String(headers.get('x-failed-recipients') ?? '').split(',');
  return addresses.map((address) => ({
    email: address.trim().toLowerCase(),
    status: UNDEFINED_FAILURE_STATUS,
  }));
}

export function isMultipartReport({ headers }) {
  return headers.get('content-type')?.value.toLowerCase() === 'multipart/report';
}

/** Returns null unless `mail` is a delivery status notification (RFC 3464) or a plain-text bounce. */
export function readDeliveryReport(mail, content) {
  // A report that a customer forwards is nested in a message of another type.
  const statusPart =
    isMultipartReport(mail) &&
    mail.attachments.find((part) => STATUS_CONTENT_TYPES.includes(part.contentType));
  if (!statusPart && !/^mailer-daemon@/i.test(mail.from?.value[0]?.address ?? '')) {
    return null;
  }

  const failures = statusPart ? readFailures(statusPart) : readPlainTextFailures(mail);
  return {
    failures: failures.filter(({ email }) => matchesSchema('Email', email)),
    messageIds: listOriginalMessageIds(mail, content),
  };
}

/** Marks the reported message failed, unless only a CC address failed. */
export async function applyDeliveryReport(context, { failures, messageIds }) {
  const message = await findMessage(context, { mailMessageId: messageIds, direction: 'out' });

  for (const { email, status, diagnostic } of failures) {
    if (message && !message.mail.cc.includes(email)) {
      await updateMessage(context, message, {
        deliveryStatus: 'failed',
        deliveryError: truncateName(diagnostic || status),
      });
    }
    const isHardBounce = HARD_BOUNCE_STATUSES.includes(status);
    await publishEvent(context, 'delivery_failed', { email, status, isHardBounce, messageIds });
  }
}
