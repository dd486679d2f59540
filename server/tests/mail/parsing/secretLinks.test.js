import { range } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import {
  removeSecretLinks,
  removeSecretLinksFromFile,
} from '../../../src/services/mail/parsing/secretLinks.js';
import { buildSurveyUrl } from '../../../src/services/support/surveys/surveys.js';

const SURVEY = { token: '0a1b'.repeat(10) };

async function redactAttachedEmail(message) {
  const transport = createTransport({ streamTransport: true, buffer: true });
  const { message: content } = await transport.sendMail(message);
  return simpleParser(
    removeSecretLinksFromFile({ contentType: 'message/rfc822', content }).content,
  );
}

test.each(['\n> ', '=\r\n'])('removes a survey link that has %j at any index', (lineWrap) => {
  const url = buildSurveyUrl(SURVEY);

  const texts = range(1, url.length).map((index) =>
    removeSecretLinks(`${url.slice(0, index)}${lineWrap}${url.slice(index)}`),
  );

  expect(new Set(texts)).toEqual(new Set(['[link removed]']));
});

test.each(['quoted-printable', 'base64'])(
  'removes a survey link from an attached email in %s',
  async (textEncoding) => {
    const mail = await redactAttachedEmail({
      text: `Grüße ${buildSurveyUrl(SURVEY)}`,
      textEncoding,
    });

    expect(mail.text.trim()).toBe('Grüße [link removed]');
  },
);

test("keeps the bytes of an attached email's own files", async () => {
  const content = Buffer.from(range(256));

  const mail = await redactAttachedEmail({
    text: buildSurveyUrl(SURVEY),
    attachments: [{ filename: 'photo.jpg', content }],
  });

  expect(mail.attachments[0].content).toEqual(content);
});

test('removes a survey link from an attached web page', () => {
  const content = Buffer.from(`<a href="${buildSurveyUrl(SURVEY)}?rating=5">Great</a>`);

  const file = removeSecretLinksFromFile({ contentType: 'text/html', content });

  expect(file.content.toString()).toBe('<a href="[link removed]">Great</a>');
});
