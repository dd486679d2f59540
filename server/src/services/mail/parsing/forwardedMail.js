import EmailForwardParser from 'email-forward-parser';
import { takeWhile } from 'es-toolkit';
import { decodeMail } from './mailContent.js';
import { toPerson } from './mailHeaders.js';

// The parser's patterns are slow on long text and on blank lines, so it reads a bounded sample.
const MAX_SAMPLE_LENGTH = 6000;
const MAX_SAMPLE_LINE_COUNT = 150;

const REPLY_SUBJECT_PATTERN = /^(re|aw|sv|antw|res) ?:/i;
const FORWARD_SEPARATOR_PATTERN = /forwarded message/i;
const SEPARATOR_LINE_PATTERN = /^-{3,20}[\p{L} ]{1,40}-{3,20}$/mu;

const parser = new EmailForwardParser();

function splitSample(text) {
  const lines = text.split('\n');
  let sampleLength = 0;
  const sampleLines = takeWhile(lines.slice(0, MAX_SAMPLE_LINE_COUNT), (line) => {
    sampleLength += line.length;
    return sampleLength <= MAX_SAMPLE_LENGTH;
  });
  return [sampleLines.join('\n'), lines.slice(sampleLines.length).join('\n')];
}

function listAddresses(people = []) {
  return people.flatMap((person) => toPerson(person).address ?? []);
}

function readInlineForward(content) {
  const [sample, remainingText] = splitSample(content.text);
  // Given a subject, the parser requires a forward prefix, which the sender can have removed.
  const subject = FORWARD_SEPARATOR_PATTERN.test(sample) ? null : content.subject;
  const { forwarded, message, email } = parser.read(sample, subject);
  if (!forwarded) {
    return null;
  }

  const isSplit = typeof email.body === 'string';
  return {
    remark: (message ?? '').replace(SEPARATOR_LINE_PATTERN, '').trim(),
    content: {
      ...content,
      from: toPerson(email.from),
      replyTo: undefined,
      to: listAddresses(email.to),
      cc: listAddresses(email.cc),
      subject: email.subject || content.subject,
      text: isSplit ? `${email.body}\n${remainingText}`.trim() : content.text,
    },
  };
}

async function readAttachedForward(content) {
  const attachedMails = content.attachments.filter(
    ({ contentType }) => contentType === 'message/rfc822',
  );
  if (attachedMails.length !== 1) {
    return null;
  }

  const { content: original } = await decodeMail(attachedMails[0].content);
  const otherFiles = content.attachments.filter((file) => file !== attachedMails[0]);
  return {
    remark: content.text,
    content: {
      ...original,
      attachments: [...original.attachments, ...otherFiles],
      isIncomplete: content.isIncomplete || original.isIncomplete,
    },
  };
}

/**
 * Returns the message that `content` forwards and the forwarder's `remark`, or null. The original's
 * `from` is empty when a forward does not name it.
 * @param {import('./mailContent.js').MailContent} content
 */
export async function readForward(content) {
  if (REPLY_SUBJECT_PATTERN.test(content.subject)) {
    return null;
  }
  const inlineForward = readInlineForward(content);
  return inlineForward?.content.from.address
    ? inlineForward
    : ((await readAttachedForward(content)) ?? inlineForward);
}
