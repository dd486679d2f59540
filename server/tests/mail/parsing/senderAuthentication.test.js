import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { sealMessage } from 'mailauth';
import { beforeEach, describe, expect, test } from 'vitest';
import { Member } from '../../../src/models/Member.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import {
  createTemplateFixture,
  readMailFixture,
  receiveMail,
  receiveRawMail,
  sendMessageFixture,
} from '../../helpers/mailFixtures.js';
import { dnsServer } from '../../helpers/testServer.js';

const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'der' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

let admin;
let domain;
let from;

beforeEach(async () => {
  admin = await createAdminClient();
  domain = `${randomUUID()}.example`;
  from = `ana@${domain}`;
  dnsServer.publishRecords(domain, { TXT: ['v=spf1 ip4:192.0.2.1 -all'] });
  dnsServer.publishRecords(`_dmarc.${domain}`, { TXT: ['v=DMARC1; p=reject'] });
});

function publishKey(signingDomain) {
  dnsServer.publishRecords(`test._domainkey.${signingDomain}`, {
    TXT: [`v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`],
  });
}

function receiveSignedMail() {
  return receiveMail(admin, {
    from,
    dkim: { domainName: domain, keySelector: 'test', privateKey },
  });
}

async function getAuthentication() {
  const [message] = await admin.getData('/ticket-messages', { direction: 'in' });
  return message.mail.authentication;
}

test('mail from a server that SPF lists passes', async () => {
  dnsServer.publishRecords(domain, { TXT: ['v=spf1 ip4:127.0.0.1 -all'] });

  await receiveMail(admin, { from });

  expect(await getAuthentication()).toBe('passed');
});

test('forwarded mail passes by its DKIM signature', async () => {
  publishKey(domain);

  await receiveSignedMail();

  expect(await getAuthentication()).toBe('passed');
});

test.each([
  ['google.com', 'passed'],
  ['stranger.example', 'failed'],
])('an ARC seal by %s gives the result "%s"', async (signingDomain, expectedResult) => {
  publishKey(signingDomain);
  const rawMail = `From: ${from}\r\nSubject: Help\r\n\r\nCall me.\r\n`;
  const seal = await sealMessage(rawMail, {
    signingDomain,
    selector: 'test',
    privateKey,
    authResults: `mx.${signingDomain}; dmarc=pass (p=REJECT) header.from=${domain}`,
    cv: 'none',
  });

  await receiveRawMail(admin, `${seal}${rawMail}`);

  expect(await getAuthentication()).toBe(expectedResult);
});

test.each([[[]], [['v=DMARC1; p=none']]])(
  'broken SPF is no failure with the DMARC records %j',
  async (records) => {
    dnsServer.publishRecords(`_dmarc.${domain}`, { TXT: records });

    await receiveMail(admin, { from });

    expect(await getAuthentication()).toBe('unconfirmed');
  },
);

test.each(['', '_domainkey.'])('a DNS failure of "%s<domain>" marks nothing', async (prefix) => {
  dnsServer.failDomain(`${prefix}${domain}`);

  await receiveSignedMail();

  expect(await getAuthentication()).toBe('unknown');
});

test("another domain's slow DNS does not hide the From domain's policy", async () => {
  const domainName = `${randomUUID()}.example`;
  const keys = ['a', 'b', 'c'].map((keySelector) => ({ domainName, keySelector, privateKey }));
  dnsServer.ignoreDomain(domainName);

  await receiveMail(admin, { from, dkim: { keys } });

  expect(await getAuthentication()).toBe('failed');
});

describe('a domain without a DMARC policy', () => {
  beforeEach(() => {
    dnsServer.removeRecords(`_dmarc.${domain}`);
  });

  test('vouches for forwarded mail by its DKIM signature', async () => {
    publishKey(domain);

    await receiveSignedMail();

    expect(await getAuthentication()).toBe('passed');
  });

  test('gets an auto-response although forwarding broke SPF', async () => {
    await createTemplateFixture(admin);

    await receiveMail(admin, { from });

    expect(await admin.getData('/ticket-messages', { direction: 'out' })).toHaveLength(1);
  });

  test.each([
    [['v=spf1 ip4:192.0.2.1 -all'], 0],
    [['v=spf1 ip4:192.0.2.1 ~all'], 0],
    [['v=spf1 ip4:127.0.0.1 -all'], 1],
    [[], 1],
  ])("with the records %j, a member's forward adds %i notes", async (records, expectedCount) => {
    dnsServer.publishRecords(domain, { TXT: records });
    await Member.update({ email: from }, { where: { id: admin.member.id } });

    await receiveRawMail(admin, readMailFixture('forward-gmail', { 'rep@biz.example': from }));

    const notes = await admin.getData('/ticket-messages', { direction: 'internal' });
    expect(notes).toHaveLength(expectedCount);
  });
});

describe("mail that fails its domain's policy", () => {
  test('is marked, and gets no auto-response', async () => {
    await createTemplateFixture(admin);

    await receiveMail(admin, { from });

    expect(await admin.getData('/ticket-messages')).toMatchObject([
      { direction: 'in', mail: { authentication: 'failed' } },
    ]);
  });

  test('adds no recipient to the ticket', async () => {
    await receiveMail(admin, { from, cc: 'eve@stranger.example' });
    const [ticket] = await admin.getData('/tickets');

    const { mail } = await sendMessageFixture(admin, 'ticket', ticket);

    expect(mail.recipients).toEqual([from]);
  });

  test("is not read as a member's forward", async () => {
    await Member.update({ email: from }, { where: { id: admin.member.id } });

    await receiveRawMail(admin, readMailFixture('forward-gmail', { 'rep@biz.example': from }));

    expect(await admin.getData('/ticket-messages')).toMatchObject([{ mail: { address: from } }]);
  });
});
