import { extname } from 'node:path';
import { uniq } from 'es-toolkit';
import mimeTypes from 'mime-types';
import { toStorableText } from '../../core/records/normalization.js';
import { listPeople, UNKNOWN_PERSON } from './mailHeaders.js';
import { runInParserThread } from './parserPool.js';
import { restoreContentBuffer } from './threadBuffers.js';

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

const MAX_ATTACHMENT_COUNT = 100;
const MAX_HEADER_BYTE_COUNT = 256 * 1024;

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

async function decodeMime(rawMail) {
  const { source, text, hasOmissions } = await runInParserThread('parseMime', { content: rawMail });
  source.attachments = source.attachments.map(restoreContentBuffer);
  const hasExcessAttachments = source.attachments.length > MAX_ATTACHMENT_COUNT;

  const content = {
    from: listPeople(source.from)[0] ?? UNKNOWN_PERSON,
    replyTo: listPeople(source.replyTo)[0],
    to: listAddresses(source.to),
    cc: listAddresses(source.cc),
    subject: toStorableText(source.subject),
    text: toStorableText(text),
    attachments: source.attachments.slice(0, MAX_ATTACHMENT_COUNT).map(toAttachment),
    isIncomplete: hasOmissions || hasExcessAttachments,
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
