import { uniq } from 'es-toolkit';
import { publishEvent } from '../events/domainEvents.js';
import { findMessage, updateMessage } from '../messages/messageStore.js';
import { matchesSchema } from '../records/contractSchemas.js';
import { truncateName } from '../records/normalization.js';
import { extractMessageIds, sanitizeMailText } from './mailText.js';

const STATUS_CONTENT_TYPES = ['message/delivery-status', 'message/global-delivery-status'];
const HARD_BOUNCE_STATUSES = ['5.1.1', '5.1.2', '5.1.6', '5.1.10'];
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

/** Returns null unless `mail` is a delivery status notification (RFC 3464). */
export function readDeliveryReport(mail, content) {
  const statusPart = mail.attachments.find((part) =>
    STATUS_CONTENT_TYPES.includes(part.contentType),
  );
  // A report that a customer forwards is nested in a message of another type.
  if (!statusPart || mail.headers.get('content-type').value.toLowerCase() !== 'multipart/report') {
    return null;
  }

  const unfoldedText = sanitizeMailText(statusPart.content.toString()).replace(/\r?\n[ \t]+/g, ' ');
  const results = unfoldedText.split(/\r?\n\r?\n/).map(readRecipientResult);
  return {
    failures: results.filter(({ email, isFailed }) => isFailed && matchesSchema('Email', email)),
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
