import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { EXPECTATION_BY_ENTITY } from '../core/access/outboxExpectations.js';
import { createAdminClient, generateEmail } from '../helpers/accountFixtures.js';
import { buildCreateItem } from '../helpers/apiClient.js';
import { postMessage } from '../helpers/mailFixtures.js';
import { createContactFixture } from '../helpers/salesFixtures.js';

// tests/mail and tests/imports cover the limits of mail, attachments and import files.

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

let admin;
let contact;

beforeEach(async () => {
  admin = await createAdminClient();
  contact = await createContactFixture(admin, { email: generateEmail() });
});

function buildValidValues(entityName) {
  return EXPECTATION_BY_ENTITY[entityName].buildValues({ contacts: contact }, admin);
}

describe.each([
  ['/outbox', 2 * MEBIBYTE],
  ['/public/forms/website', 64 * KIBIBYTE],
])('POST %s', (path, byteLimit) => {
  test.each([
    ['identity', (body) => body],
    ['gzip', gzipSync],
  ])(`refuses more than ${byteLimit} bytes with encoding %s`, async (encoding, encodeBody) => {
    const response = await admin.http
      .post(path)
      .set({ 'Content-Type': 'application/json', 'Content-Encoding': encoding })
      .serialize(encodeBody)
      .send(Buffer.alloc(byteLimit + 1, ' '));

    expect(response.status).toBe(413);
    expect(response.body.error.message).toContain(String(byteLimit));
  });
});

test.each([
  ['leads', 'lastName', 255],
  ['contacts', 'name', 255],
  ['opportunities', 'title', 255],
  ['tickets', 'subject', 255],
  ['campaigns', 'subject', 255],
  ['activities', 'body', 100_000],
  ['campaigns', 'body', 100_000],
  ['templates', 'body', 100_000],
  ['landing-pages', 'content', 100_000],
])('limits %s.%s to %i characters', async (entityName, field, maxLength) => {
  const [resultAtLimit, resultOverLimit] = await admin.submitItems(
    [maxLength, maxLength + 1].map((length) =>
      buildCreateItem(entityName, { ...buildValidValues(entityName), [field]: 'a'.repeat(length) }),
    ),
  );

  expect(resultAtLimit.status).toBe('applied');
  expect(resultOverLimit.error.details).toEqual([
    { field, message: expect.stringContaining(String(maxLength)) },
  ]);
});

test('limits a message to 100,000 characters', async () => {
  const response = await postMessage(admin, 'contact', contact, { body: 'a'.repeat(100_001) });

  expect(response.body.error.details).toEqual([
    { field: 'body', message: expect.stringContaining('100000') },
  ]);
});

test.each(['leads', 'opportunities', 'tickets'])('limits %s to 50 tags', async (entityName) => {
  const [resultAtLimit, resultOverLimit] = await admin.submitItems(
    [50, 51].map((tagCount) =>
      buildCreateItem(entityName, {
        ...buildValidValues(entityName),
        tags: range(tagCount).map(String),
      }),
    ),
  );

  expect(resultAtLimit.status).toBe('applied');
  expect(resultOverLimit.error.message).toContain('50');
});

test.each(['scoring-rules', 'routing-rules', 'workflows', 'custom-fields'])(
  'limits a workspace to 200 %s',
  async (entityName) => {
    const items = range(200).map(() => buildCreateItem(entityName, buildValidValues(entityName)));
    const results = await admin.submitItems(items);

    const { error } = await admin.submitCreate(entityName, buildValidValues(entityName));

    expect(results.at(-1).status).toBe('applied');
    expect(error).toMatchObject({ code: 'LIMIT_REACHED', message: expect.stringContaining('200') });
  },
);
