import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { uniq } from 'es-toolkit';
import mimeTypes from 'mime-types';
import { toStorableText } from '../../core/records/normalization.js';
import { convertHtmlToText, MAX_HTML_LENGTH, OMISSION_MARK } from '../../core/text/htmlText.js';
import { listPeople, UNKNOWN_PERSON } from './mailHeaders.js';

/**
 * What a mail app shows of a message.
 * @typedef {object} MailContent
 * @property {import('./mailHeaders.js').Person} from
 * @property {import('./mailHeaders.js').Person} [replyTo]
 * @property {string[]} to
 * @property {string[]} cc
 * @property {string} subject
 * @property {string} text
 * @property {{ fileName: string, contentType: string, content: Buffer }[]} attachments
 * @property {boolean} isIncomplete Some text or some files are only in the raw message.
 *
 * @typedef {{ source: import('mailparser').ParsedMail, content: MailContent }} DecodedMail
 */

const MAX_BODY_LENGTH = 100_000;
const MAX_ATTACHMENT_COUNT = 100;
const MAX_HEADER_BYTE_COUNT = 256 * 1024;
const PARSER_CHUNK_BYTE_COUNT = 256 * 1024;

const PARSER_OPTIONS = {
  keepDeliveryStatus: true,
  skipImageLinks: true,
  skipTextToHtml: true,
  maxHtmlLengthToParse: MAX_HTML_LENGTH,
};

/** mailparser's own conversion wraps lines, and skips HTML-only mail that has an attachment. */
async function readText({ text, html, headers, textConversionError }) {
  const hasTextPart = text?.trim() && headers.get('content-type')?.value !== 'text/html';
  if (hasTextPart || !html) {
    return { text: toStorableText(text), hasOmissions: Boolean(textConversionError) };
  }

  const convertedText = await convertHtmlToText(html);
  return {
    text: toStorableText(convertedText),
    // The mark is in capitals inside a heading.
    hasOmissions:
      html.length > MAX_HTML_LENGTH || convertedText.toLowerCase().includes(OMISSION_MARK),
  };
}

/** A phone chooses the app that opens a file by its extension. */
function buildFileName(givenName, contentType) {
  const fileName = givenName || (contentType.startsWith('image/') ? 'image' : 'attachment');
  const extension = contentType !== 'application/octet-stream' && mimeTypes.extension(contentType);
  return extension && !extname(fileName) ? `${fileName}.${extension}` : fileName;
}

function toAttachment({ filename, contentType, content }) {
  const storableType = toStorableText(contentType || 'application/octet-stream');
  return {
    fileName: buildFileName(toStorableText(filename), storableType),
    contentType: storableType,
    content,
  };
}

function listAddresses(addressHeader) {
  return uniq(listPeople(addressHeader).map(({ address }) => address));
}

/** Yields to the event loop after each chunk, because parsing 25 MB blocks it for about a second. */
async function* generateChunks(rawMail) {
  for (let offset = 0; offset < rawMail.length; offset += PARSER_CHUNK_BYTE_COUNT) {
    yield rawMail.subarray(offset, offset + PARSER_CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

async function decodeMime(rawMail) {
  const { simpleParser } = await import('mailparser');
  const source = await simpleParser(Readable.from(generateChunks(rawMail)), PARSER_OPTIONS);
  const { text, hasOmissions } = await readText(source);
  const hasExcessAttachments = source.attachments.length > MAX_ATTACHMENT_COUNT;

  const content = {
    from: listPeople(source.from)[0] ?? UNKNOWN_PERSON,
    replyTo: listPeople(source.replyTo)[0],
    to: listAddresses(source.to),
    cc: listAddresses(source.cc),
    subject: toStorableText(source.subject),
    text: toStorableText(text.slice(0, MAX_BODY_LENGTH)),
    attachments: source.attachments.slice(0, MAX_ATTACHMENT_COUNT).map(toAttachment),
    isIncomplete: hasOmissions || text.length > MAX_BODY_LENGTH || hasExcessAttachments,
  };
  return { source, content };
}

/** @returns {Promise<DecodedMail>} The message without its body. */
export async function decodeHeaders(rawMail) {
  const [headerText] = rawMail.toString('latin1', 0, MAX_HEADER_BYTE_COUNT).split(/\r?\n\r?\n/, 1);
  const { source, content } = await decodeMime(Buffer.from(`${headerText}\r\n\r\n`, 'latin1'));
  return { source, content: { ...content, attachments: [], isIncomplete: true } };
}

/** @returns {Promise<DecodedMail>} Only the headers of mail that is past the parser's limits. */
export function decodeMail(rawMail) {
  return decodeMime(rawMail).catch(() => decodeHeaders(rawMail));
}
