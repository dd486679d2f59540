import { uniq } from 'es-toolkit';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toStorableText } from '../../core/records/normalization.js';
import { isAutomatedMail } from './automatedMail.js';
import { readDeliveryReport } from '../delivery/deliveryReports.js';
import { extractMessageIds } from '../messages/messageIds.js';
import { splitQuotedText } from './quotedText.js';

/**
 * @typedef {object} ParsedMail
 * @property {string | null} messageId
 * @property {string[]} referenceIds In-Reply-To, then References from newest to oldest.
 * @property {{ name: string, address: string | null }} customer Reply-To, else From.
 * @property {string[]} cc
 * @property {string} subject
 * @property {string} body
 * @property {string} quotedText
 * @property {{ fileName: string, contentType: string, content: Buffer }[]} attachments
 * @property {boolean} isAutomated
 * @property {{ failures: object[], messageIds: string[] } | null} deliveryReport
 */

const MAX_BODY_LENGTH = 100_000;
// Conversion time grows with the square of the nesting depth, which only the length bounds.
const MAX_HTML_LENGTH = 200_000;
const MAX_HTML_DEPTH = 200;
const MAX_REFERENCE_COUNT = 100;

const PARSER_OPTIONS = {
  keepDeliveryStatus: true,
  skipImageLinks: true,
  skipTextToHtml: true,
  maxHtmlLengthToParse: MAX_HTML_LENGTH,
};

const HTML_CONVERSION_OPTIONS = {
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    // By default the cells of a table run together without a separator.
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
};

/** @param addressHeader mailparser's value, which is an array for a repeated header. */
function listAddresses(addressHeader = []) {
  return [addressHeader]
    .flat()
    .flatMap((header) => header.value)
    .flatMap((entry) => entry.group ?? entry)
    .map(({ name, address }) => ({
      name: toStorableText(name),
      address: toStorableText(address).toLowerCase(),
    }))
    .filter(({ address }) => matchesSchema('Email', address));
}

/** mailparser's own conversion wraps lines, and skips HTML-only mail that has an attachment. */
async function readText({ text, html, headers }) {
  const hasTextPart = text?.trim() && headers.get('content-type')?.value !== 'text/html';
  if (hasTextPart || !html) {
    return toStorableText(text);
  }
  const { convert } = await import('html-to-text');
  return toStorableText(convert(html.slice(0, MAX_HTML_LENGTH), HTML_CONVERSION_OPTIONS));
}

function toAttachment({ filename, contentType, content }) {
  return {
    fileName: toStorableText(filename) || 'attachment',
    contentType: toStorableText(contentType || 'application/octet-stream'),
    content,
  };
}

function listReferenceIds({ inReplyTo, references = [] }) {
  const ancestorIds = extractMessageIds([references].flat().join(' ')).reverse();
  return uniq([...extractMessageIds(inReplyTo), ...ancestorIds]).slice(0, MAX_REFERENCE_COUNT);
}

/**
 * A body past the length limit is shortened, and the whole message becomes an attachment.
 * @returns {Promise<ParsedMail>}
 */
export async function parseMail({ content, envelopeSender }) {
  const { simpleParser } = await import('mailparser');
  const mail = await simpleParser(content, PARSER_OPTIONS);

  const [customer = { name: '', address: null }] = [
    ...listAddresses(mail.replyTo),
    ...listAddresses(mail.from),
  ];
  const text = await readText(mail);
  const attachments = mail.attachments.map(toAttachment);
  if (text.length > MAX_BODY_LENGTH || mail.html?.length > MAX_HTML_LENGTH) {
    attachments.push({ fileName: 'original-message.eml', contentType: 'message/rfc822', content });
  }

  return {
    messageId: extractMessageIds(mail.messageId)[0] ?? null,
    referenceIds: listReferenceIds(mail),
    customer,
    cc: uniq(listAddresses(mail.cc).map(({ address }) => address)),
    subject: toStorableText(mail.subject),
    ...splitQuotedText(toStorableText(text.slice(0, MAX_BODY_LENGTH))),
    attachments,
    isAutomated: isAutomatedMail(mail, customer.address, envelopeSender),
    deliveryReport: readDeliveryReport(mail, content),
  };
}
