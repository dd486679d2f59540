import { readFile } from 'node:fs/promises';
import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { readDeliveryReport } from '../../../src/services/mail/delivery/reportParsing.js';

const UNKNOWN_RECIPIENT = { email: 'bo@customer.example', reason: 'unknown_recipient' };

async function readFixtureReport(name) {
  const content = await readFile(new URL(`../../fixtures/bounces/${name}.eml`, import.meta.url));
  return readDeliveryReport(await simpleParser(content), content);
}

test.each([
  ['postfix', [UNKNOWN_RECIPIENT]],
  ['exim', [UNKNOWN_RECIPIENT, { email: 'cy@customer.example', reason: 'mailbox_full' }]],
  ['gmail', [UNKNOWN_RECIPIENT]],
  ['microsoft', [UNKNOWN_RECIPIENT]],
  ['exim-delay', []],
])('reads the failures of the plain-text notice %s', async (name, expectedFailures) => {
  expect((await readFixtureReport(name)).failures).toMatchObject(expectedFailures);
});

test("reads the returned message's id and subject", async () => {
  expect(await readFixtureReport('exim')).toMatchObject({
    messageIds: ['<original@relay.example>'],
    subject: 'Our spam policy',
  });
});

test("a person's mail from postmaster@ is no report", async () => {
  expect(await readFixtureReport('postmaster-person')).toBeNull();
});
