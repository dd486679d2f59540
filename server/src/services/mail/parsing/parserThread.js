// The entry point of the worker thread that parserPool.js starts.
import { Readable } from 'node:stream';
import { omit, pick } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { convertHtmlToText, MAX_HTML_LENGTH, OMISSION_MARK } from '../../core/text/htmlText.js';
import { removeSecretLinksFromFile } from './secretLinks.js';
import { restoreContentBuffer, transferContents } from './threadBuffers.js';

const MAX_BODY_LENGTH = 100_000;
const PARSER_CHUNK_BYTE_COUNT = 256 * 1024;

const PARSER_OPTIONS = {
  keepDeliveryStatus: true,
  skipImageLinks: true,
  skipTextToHtml: true,
  maxHtmlLengthToParse: MAX_HTML_LENGTH,
};

/** mailparser's own conversion wraps lines, and skips HTML-only mail that has an attachment. */
async function readText({ text = '', html, headers, textConversionError }) {
  const hasTextPart = text.trim() && headers.get('content-type')?.value !== 'text/html';
  if (hasTextPart || !html) {
    return { text, hasOmissions: Boolean(textConversionError) };
  }

  const convertedText = await convertHtmlToText(html);
  return {
    text: convertedText,
    // The mark is in capitals inside a heading.
    hasOmissions:
      html.length > MAX_HTML_LENGTH || convertedText.toLowerCase().includes(OMISSION_MARK),
  };
}

/** The parser needs less memory for a stream than for one Buffer. */
function* generateChunks(rawMail) {
  for (let offset = 0; offset < rawMail.length; offset += PARSER_CHUNK_BYTE_COUNT) {
    yield rawMail.subarray(offset, offset + PARSER_CHUNK_BYTE_COUNT);
  }
}

/** The result is copied to the main thread, so it has no HTML and its texts are truncated. */
export async function parseMime(mailFile) {
  const { content: rawMail } = restoreContentBuffer(mailFile);
  const source = await simpleParser(Readable.from(generateChunks(rawMail)), PARSER_OPTIONS);
  const { text, hasOmissions } = await readText(source);

  const result = {
    source: {
      ...omit(source, ['html', 'textAsHtml', 'textConversionError']),
      text: source.text?.slice(0, MAX_BODY_LENGTH),
      attachments: source.attachments.map((attachment) =>
        pick(attachment, ['filename', 'contentType', 'content']),
      ),
    },
    text: text.slice(0, MAX_BODY_LENGTH),
    hasOmissions: hasOmissions || text.length > MAX_BODY_LENGTH,
  };
  return transferContents(result, source.attachments);
}

export function redactFile(file) {
  return removeSecretLinksFromFile(restoreContentBuffer(file));
}
