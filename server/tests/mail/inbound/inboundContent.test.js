import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendInboundMail } from '../../../dev/mail/inboundSender.js';
import { settings } from '../../../src/config/settings.js';
import { InboundMail } from '../../../src/models/InboundMail.js';
import { recoverInboundMail } from '../../../src/services/mail/inbound/inboundMails.js';
import { MAX_MAIL_BYTE_COUNT } from '../../../src/services/mail/mailboxes/mailboxes.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { receiveMail } from '../../helpers/mailFixtures.js';

const from = 'ana@example.com';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function receiveMessage(message) {
  await receiveMail(admin, { from, ...message });
  const [storedMessage] = await admin.getData('/ticket-messages');
  return storedMessage;
}

function buildRawMail(lines) {
  return {
    envelope: { from, to: admin.workspace.supportAddress },
    raw: Buffer.from(lines.join('\r\n'), 'latin1'),
  };
}

describe('listener', () => {
  function buildTaggedAddresses(addressCount) {
    return range(addressCount).map((tag) =>
      admin.workspace.supportAddress.replace('@', `+${tag}@`),
    );
  }

  test('refuses an unknown workspace', async () => {
    const delivery = sendInboundMail({ from, to: `support-unknown@${settings.mailDomain}` });

    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  test('refuses to relay to another domain', async () => {
    const delivery = sendInboundMail({ from, to: `support-${admin.workspace.slug}@example.com` });

    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  test('refuses a message over 25 MB', async () => {
    const lines = Array(Math.ceil(MAX_MAIL_BYTE_COUNT / 900)).fill('a'.repeat(900));

    await expect(sendInboundMail(buildRawMail(['', ...lines]))).rejects.toMatchObject({
      responseCode: 552,
    });
  });

  test('stores one copy for several addresses of one mailbox', async () => {
    await receiveMessage({
      ...buildRawMail([`From: ${from}`, '', 'Call me.']),
      envelope: { from, to: buildTaggedAddresses(3) },
    });

    expect(await admin.getData('/ticket-messages')).toHaveLength(1);
  });

  test('defers the 101st recipient of a message', async () => {
    const { rejectedErrors } = await sendInboundMail({ from, to: buildTaggedAddresses(101) });

    expect(rejectedErrors).toMatchObject([{ responseCode: 452 }]);
  });

  test('ignores a repeated Message-ID', async () => {
    await receiveMessage({ messageId: '<repeat@example.com>' });
    await receiveMessage({ messageId: '<repeat@example.com>' });

    expect(await admin.getData('/ticket-messages')).toHaveLength(1);
  });
});

describe('content', () => {
  test.each([
    ['alone', []],
    ['with an attachment', [{ filename: 'order.txt', content: '4417' }]],
  ])('stores HTML-only mail %s as text', async (_description, attachments) => {
    const html =
      '<style>p{color:red}</style><p>Nuts &amp; <b>bolts</b></p><table><tr><td>Size</td><td>M8</td></tr></table>';

    const message = await receiveMessage({ text: undefined, html, attachments });

    expect(message.body).toBe('Nuts & bolts\n\nSize\nM8');
  });

  test('names a ticket for mail without a subject', async () => {
    await receiveMessage({ subject: undefined });

    expect(await admin.getData('/tickets')).toMatchObject([{ subject: '(No subject)' }]);
  });

  test.each([
    ['windows-1252', 'Caf\xe9 \x805', 'Café €5'],
    ['koi8-r', '\xf0\xd2\xc9\xd7\xc5\xd4', 'Привет'],
    ['iso-2022-jp', '\x1b$BF|K\\\x1b(B', '日本'],
  ])('decodes a body in %s', async (charset, bytes, expectedBody) => {
    const message = await receiveMessage(
      buildRawMail([`From: ${from}`, `Content-Type: text/plain; charset=${charset}`, '', bytes]),
    );

    expect(message.body).toBe(expectedBody);
  });

  test('removes NUL bytes from the name, subject and body', async () => {
    const message = await receiveMessage(
      buildRawMail([
        `From: =?utf-8?Q?A=00na?= <${from}>`,
        'Subject: =?utf-8?Q?He=00lp?=',
        '',
        'Bro\0ken',
      ]),
    );

    expect(message).toMatchObject({ body: 'Broken', mail: { name: 'Ana', subject: 'Help' } });
  });

  test('keeps mail that has no sender header', async () => {
    await receiveMessage(buildRawMail(['Subject: Help', '', 'Call me.']));

    expect(await admin.getData('/tickets')).toMatchObject([{ contactName: 'Unknown sender' }]);
  });

  test('shortens a long subject on the ticket and keeps it on the message', async () => {
    const subject = 'order '.repeat(60).trim();

    const message = await receiveMessage({ subject });

    expect(message.mail.subject).toBe(subject);
    expect(await admin.getData('/tickets')).toMatchObject([{ subject: subject.slice(0, 255) }]);
  });

  test('keeps the text of HTML-only mail past the HTML length limit', async () => {
    const html = `<p>Order 4417</p>${'<span></span>'.repeat(20_000)}`;

    expect(await receiveMessage({ text: undefined, html })).toHaveProperty('body', 'Order 4417');
  });

  test('keeps the last line of HTML with 250 unclosed tags', async () => {
    const html = `${'<font>line<br>'.repeat(250)}Call me today.`;

    expect((await receiveMessage({ text: undefined, html })).body).toMatch(/Call me today\.$/);
  });

  test('keeps text that follows the end of the HTML body', async () => {
    const html = '<html><head><title>Mail</title></head><body>Hello</body></html><p>Call me.</p>';

    expect((await receiveMessage({ text: undefined, html })).body).toBe('Hello\n\nCall me.');
  });

  test.each([
    ['HTML with 1,000 unclosed tags', { text: undefined, html: '<font>line<br>'.repeat(1000) }],
    ['101 files', { attachments: range(101).map(() => ({ content: 'x' })) }],
    ['1,100 parts', { attachments: range(1100).map(() => ({ content: 'x' })) }],
  ])('makes a ticket with the original attached for %s', async (_description, values) => {
    const message = await receiveMessage(values);

    expect(message.mail).toMatchObject({ address: from, isIncomplete: true });
    expect(message.attachments.map(({ fileName }) => fileName)).toContain('original-message.eml');
  });

  test('recovers mail that cannot be processed as a ticket with the original attached', async () => {
    const { dataValues: inboundMail } = await InboundMail.create({
      workspaceId: admin.workspace.id,
      mailbox: 'leads',
      envelopeSender: from,
      content: Buffer.from(`From: ${from}\r\nSubject: Help\r\n\r\nCall me.`),
    });

    await recoverInboundMail(inboundMail);

    expect(await admin.getData('/ticket-messages')).toMatchObject([
      { mail: { subject: 'Help' }, attachments: [{ fileName: 'original-message.eml' }] },
    ]);
  });

  test.each([
    [false, 'image.png'],
    ['Screenshot', 'Screenshot.png'],
  ])('gives an inline image named %j an extension', async (filename, expectedName) => {
    const attachments = [{ filename, cid: 'photo', contentType: 'image/png', content: 'x' }];

    expect((await receiveMessage({ attachments })).attachments[0].fileName).toBe(expectedName);
  });

  test('removes a secret link from a text attachment', async () => {
    const content = `See ${settings.publicUrl}/public/quotes/token`;
    const { attachments } = await receiveMessage({ attachments: [{ filename: 'a.txt', content }] });

    const response = await admin.http.get(`/attachments/${attachments[0].id}`);

    expect(response.text).toBe('See [link removed]');
  });

  test('shortens a long body and attaches the original message', async () => {
    const message = await receiveMessage({ text: 'a'.repeat(100_001) });

    expect(message.body).toHaveLength(100_000);
    expect(message.attachments).toMatchObject([{ fileName: 'original-message.eml' }]);
  });
});

describe('quoted history', () => {
  test.each([
    'On Fri, Jan 8, 2027 at 9:00 AM Acme <help@example.com> wrote:\n> Is it fixed?',
    'On Fri, Jan 8, 2027 at 9:00 AM Acme <help@example.com>\nwrote:\n\n> Is it fixed?',
    '-----Original Message-----\nFrom: Acme <help@example.com>\n\nIs it fixed?',
  ])('collapses %j and keeps the text after a sign-off', async (quotedText) => {
    const body = 'It works.\n\nBest regards,\nAna\n\nPS: send the invoice too.';

    const message = await receiveMessage({ text: `${body}\n\n${quotedText}` });

    expect(message).toMatchObject({ body, mail: { quotedText } });
  });

  test('does not search for a quote beyond the first 6,000 characters', async () => {
    const text = `${`${'a'.repeat(99)}\n`.repeat(61)}\n> Which size?`;

    expect((await receiveMessage({ text })).body).toBe(text);
  });

  test.each([1, 400])('keeps an answer below %i quoted lines in the body', async (lineCount) => {
    const text = `Hello\n\n${'> Which size?\n'.repeat(lineCount)}\nM8, please.`;

    expect((await receiveMessage({ text })).body).toBe(text);
  });
});
