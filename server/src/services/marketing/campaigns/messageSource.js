import { foldLines } from 'nodemailer/lib/mime-funcs';
import MimeNode from 'nodemailer/lib/mime-node';
import * as quotedPrintable from 'nodemailer/lib/qp';

// Quoted-printable text never contains "=_" (RFC 2045, section 6.7).
const BOUNDARY = '=_campaign';
const MAX_LINE_LENGTH = 76;

const headerEncoder = new MimeNode();

/** @param {string | object} value As for MimeNode's setHeader. */
export function encodeHeader(name, value) {
  return value.prepared
    ? `${name}: ${value.value}`
    : foldLines(`${name}: ${headerEncoder.encodeHeaderValue(name, value)}`, MAX_LINE_LENGTH);
}

function splitLines(text) {
  return text.replace(/\r\n?/g, '\n').split('\n');
}

function encodeLine(line) {
  return quotedPrintable.wrap(quotedPrintable.encode(line), MAX_LINE_LENGTH);
}

/**
 * Returns a function that builds a two-part message for Nodemailer's `raw` option. Nodemailer's own
 * composer runs a stream pipeline for each part, which costs more CPU time than sending the message.
 * @param {{ text: string, html: string }} sampleContent Its lines are encoded once, because most
 *   lines are the same for every recipient.
 */
export function compileMessageSource(sampleContent) {
  const sampleLines = [sampleContent.text, sampleContent.html].flatMap(splitLines);
  const encodedLines = new Map(sampleLines.map((line) => [line, encodeLine(line)]));

  function buildPartLines(contentType, content) {
    return [
      `--${BOUNDARY}`,
      `Content-Type: ${contentType}; charset=utf-8`,
      'Content-Transfer-Encoding: quoted-printable',
      '',
      ...splitLines(content).map((line) => encodedLines.get(line) ?? encodeLine(line)),
    ];
  }

  return function buildMessageSource(headerLines, { text, html }) {
    return [
      ...headerLines,
      `Date: ${new Date().toUTCString().replace('GMT', '+0000')}`,
      'MIME-Version: 1.0',
      `Content-Type: multipart/alternative; boundary="${BOUNDARY}"`,
      '',
      ...buildPartLines('text/plain', text),
      ...buildPartLines('text/html', html),
      `--${BOUNDARY}--`,
      '',
    ].join('\r\n');
  };
}
