import { uniq } from 'es-toolkit';
import { readDeliveryReport } from '../delivery/reportParsing.js';
import { isOwnInbox } from '../mailboxes/ownAddresses.js';
import { extractMessageIds } from '../messages/messageIds.js';
import { hasMatchingHeader } from './mailHeaders.js';
import { AUTOMATED_MAIL_KINDS } from './mailKinds.js';
import { readOrigin } from './mailOrigin.js';
import { runInParserThread } from './parserPool.js';
import { splitQuotedText } from './quotedText.js';
import { isTextFile, removeSecretLinks } from './secretLinks.js';
import { restoreContentBuffer } from './threadBuffers.js';

/**
 * What is known about a message apart from its decoded content.
 * @typedef {object} Delivery
 * @property {Buffer} rawMail
 * @property {import('../mailboxes/mailboxes.js').Mailbox} mailbox
 * @property {string | null} memberId The owner of the "log" mailbox.
 * @property {string} envelopeSender
 * @property {import('./senderAuthentication.js').Authentication} authentication
 * @property {import('../mailboxes/ownAddresses.js').OwnAddresses} ownAddresses
 *
 * @typedef {object} MailFields
 * @property {string | null} messageId
 * @property {string[]} referenceIds In-Reply-To, then References from newest to oldest.
 * @property {string[]} to Without the workspace's inboxes and a forwarding member, as is `cc`.
 * @property {string[]} cc
 * @property {string} subject
 * @property {string} body
 * @property {string} quotedText
 * @property {{ fileName: string, contentType: string, content: Buffer }[]} attachments
 * @property {boolean} isIncomplete The raw message is then among `attachments`.
 * @property {boolean} isAutomated
 * @property {boolean} isSuspectedSpam A mail server on its way marked it as spam.
 * @property {import('./senderAuthentication.js').Authentication} authentication
 * @property {object | null} deliveryReport
 *
 * @typedef {MailFields & import('./mailOrigin.js').MailOrigin} ParsedMail
 */

const MAX_REFERENCE_COUNT = 100;
const MAX_LISTED_RECIPIENT_COUNT = 100;

const SPAM_PATTERN_BY_HEADER = {
  'x-spam': /^yes\b/i,
  'x-spam-flag': /^yes\b/i,
  'x-spam-status': /^yes\b/i,
  'x-gm-spam': /^1$/,
  'x-ms-exchange-organization-scl': /^[5-9]$/,
};

function listReferenceIds({ inReplyTo, references = [] }) {
  const ancestorIds = extractMessageIds([references].flat().join(' ')).reverse();
  return uniq([...extractMessageIds(inReplyTo), ...ancestorIds]).slice(0, MAX_REFERENCE_COUNT);
}

function listOtherRecipients(addresses, { inboxAddresses, member, memberForward }, ownAddresses) {
  const forwarderAddress = memberForward && member.email.toLowerCase();
  return addresses
    .filter((address) => address !== forwarderAddress && !inboxAddresses.includes(address))
    .filter((address) => !isOwnInbox(ownAddresses, address))
    .slice(0, MAX_LISTED_RECIPIENT_COUNT);
}

async function redactAttachment(file) {
  if (!isTextFile(file)) {
    return file;
  }
  return restoreContentBuffer(await runInParserThread('redactFile', file));
}

/**
 * @param {import('./mailContent.js').DecodedMail} mail
 * @param {Delivery} delivery
 * @returns {Promise<ParsedMail>}
 */
export async function parseMail(mail, delivery) {
  const { source } = mail;
  const { rawMail, authentication, ownAddresses } = delivery;
  const { content, ...origin } = await readOrigin(mail, delivery);
  const { subject, attachments, isIncomplete } = content;
  const originalFile = {
    fileName: 'original-message.eml',
    contentType: 'message/rfc822',
    content: rawMail,
  };
  const files = isIncomplete ? [...attachments, originalFile] : attachments;

  return {
    ...origin,
    messageId: extractMessageIds(source.messageId)[0] ?? null,
    referenceIds: listReferenceIds(source),
    to: listOtherRecipients(content.to, origin, ownAddresses),
    cc: listOtherRecipients(content.cc, origin, ownAddresses),
    subject: removeSecretLinks(subject),
    ...splitQuotedText(removeSecretLinks(content.text)),
    attachments: await Promise.all(files.map(redactAttachment)),
    isIncomplete,
    isAutomated: AUTOMATED_MAIL_KINDS.includes(origin.kind),
    isSuspectedSpam: hasMatchingHeader(source, SPAM_PATTERN_BY_HEADER),
    authentication,
    deliveryReport: readDeliveryReport(source, rawMail),
  };
}
