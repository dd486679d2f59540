import MimeNode from 'nodemailer/lib/mime-node';
import * as quotedPrintable from 'nodemailer/lib/qp';

// Quoted-printable text never contains "=_" (RFC 2045, section 6.7).
const BOUNDARY = '=_campaign';
const MAX_LINE_LENGTH = 76;

function buildPartLines(contentType, content) {
  return [
    `--${BOUNDARY}`,
    `Content-Type: ${contentType}; charset=utf-8`,
    'Content-Transfer-Encoding: quoted-printable',
    '',
    quotedPrintable.wrap(quotedPrintable.encode(content), MAX_LINE_LENGTH),
  ];
}

/**
 * Returns a two-part message for Nodemailer's `raw` option. Nodemailer's own composer runs a
 * stream pipeline for each part, which costs more CPU time than sending the message.
 */
export function buildMessageSource(headers, { text, html }) {
  const rootNode = new MimeNode(`multipart/alternative; boundary="${BOUNDARY}"`).setHeader(headers);
  return [
    rootNode.buildHeaders(),
    '',
    ...buildPartLines('text/plain', text),
    ...buildPartLines('text/html', html),
    `--${BOUNDARY}--`,
    '',
  ].join('\r\n');
}
