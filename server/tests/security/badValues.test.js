import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { sendInboundMail } from '../../dev/mail/inboundSender.js';
import { InboundMail } from '../../src/models/InboundMail.js';
import { listSchemaProperties } from '../../src/services/core/records/contractSchemas.js';
import { findEntity } from '../../src/services/core/records/entityRegistry.js';
import { buildValidItem, createPopulatedWorkspace } from '../core/access/accessFixtures.js';
import { EXPECTATION_BY_ENTITY } from '../core/access/outboxExpectations.js';
import { createAdminClient } from '../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../helpers/apiClient.js';
import { uploadFile } from '../helpers/importFixtures.js';
import { createTemplateFixture } from '../helpers/mailFixtures.js';
import { badText, badValue, sampleValues } from './badValues.js';

const SCHEMA_SUFFIX_BY_OP = { create: 'Create', update: 'Update' };

/** Returns the samples for which `sendSample` gets a 5xx response. */
async function findFailingSamples(samples, sendSample) {
  const failingSamples = [];
  for (const sample of samples) {
    if ((await sendSample(sample)).serverError) {
      failingSamples.push(sample);
    }
  }
  return failingSamples;
}

describe('the outbox', () => {
  const cases = Object.entries(EXPECTATION_BY_ENTITY).flatMap(([entityName, { rolesByOp }]) =>
    ['create', 'update'].filter((op) => rolesByOp[op]).map((op) => [op, entityName]),
  );
  let workspace;

  beforeAll(async () => {
    workspace = await createPopulatedWorkspace();
  });

  async function findFailingItems(allItems) {
    const failingItems = [];
    for (const items of chunk(allItems, 200)) {
      const results = await workspace.clientsByRole.admin.submitItems(items);
      failingItems.push(...items.filter((_item, index) => results[index].error?.status >= 500));
    }
    return failingItems;
  }

  test.each(cases)('has no server error for a bad field in %s %s', async (op, entityName) => {
    const item = await buildValidItem(workspace, entityName, op, 'admin');
    const fields = listSchemaProperties(
      findEntity(entityName).schemaName + SCHEMA_SUFFIX_BY_OP[op],
    );
    const needsNewId = op === 'create' && item.payload.id;

    const items = sampleValues(fc.tuple(fc.constantFrom(...fields), badValue), 30).map(
      ([field, value]) => ({
        ...item,
        id: randomUUID(),
        payload: { ...item.payload, ...(needsNewId && { id: randomUUID() }), [field]: value },
      }),
    );

    expect(await findFailingItems(items)).toEqual([]);
  });

  test.each(['entity', 'op', 'createdAt', 'payload', 'baseValues'])(
    'has no server error for a bad %s',
    async (property) => {
      const item = await buildValidItem(workspace, 'leads', 'update', 'admin');

      const items = sampleValues(badValue, 60).map((value) => ({
        ...item,
        id: randomUUID(),
        [property]: value,
      }));

      expect(await findFailingItems(items)).toEqual([]);
    },
  );
});

describe('a public form', () => {
  const fieldName = fc.oneof(fc.constantFrom('name', 'email', 'phone', 'company', 'tags'), badText);
  let path;

  beforeAll(async () => {
    const admin = await createAdminClient();
    const { url } = await admin.createRecord('capture-sources', { name: 'Website' });
    path = url.slice(new URL(url).origin.length);
  });

  test('has no server error for bad JSON fields', async () => {
    const samples = sampleValues(fc.dictionary(fieldName, badValue, { maxKeys: 3 }), 60);

    const postFields = (fields) =>
      createHttpClient()
        .post(path)
        .type('json')
        .send(JSON.stringify({ phone: '555', ...fields }));

    expect(await findFailingSamples(samples, postFields)).toEqual([]);
  });

  test.each([
    'application/json',
    'application/x-www-form-urlencoded',
    'multipart/form-data; boundary=a',
    'text/plain; charset=unknown',
  ])('has no server error for a bad %s body', async (contentType) => {
    const samples = sampleValues(badText, 10).flatMap((text) => [text, `name=%00%ff${text}`]);

    const postBody = (body) => createHttpClient().post(path).type(contentType).send(body);

    expect(await findFailingSamples(samples, postBody)).toEqual([]);
  });
});

describe('inbound mail', () => {
  const encodedText = badText.map((text) => `=?utf-8?B?${Buffer.from(text).toString('base64')}?=`);
  const headerText = fc.oneof(badText, encodedText);
  const address = fc.oneof(
    headerText,
    headerText.map((name) => `${name} <priya@example.com>`),
    badText.map((localPart) => `<${localPart}@example.com>`),
  );
  const contentType = fc.constantFrom(
    'text/plain; charset=utf-16',
    'text/plain; charset=unknown',
    'text/html',
    'application/pdf; name="\0"',
    'message/rfc822',
    'multipart/mixed',
    'multipart/report; report-type=delivery-status; boundary=a',
  );
  const headers = fc.record(
    {
      From: address,
      'Reply-To': address,
      Cc: address,
      Subject: headerText,
      Date: badText,
      'Message-ID': headerText,
      References: headerText,
      'Content-Type': fc.oneof(contentType, badText),
      'Content-Transfer-Encoding': fc.constantFrom('8bit', 'base64', 'quoted-printable'),
    },
    { requiredKeys: [] },
  );

  test.each(['supportAddress', 'captureAddress'])('to the %s is always processed', async (name) => {
    const admin = await createAdminClient();
    await createTemplateFixture(admin);

    for (const [headerValues, body] of sampleValues(fc.tuple(headers, badText), 20)) {
      const headerLines = Object.entries(headerValues).map((entry) => entry.join(': '));
      await sendInboundMail({
        envelope: { from: 'priya@example.com', to: admin.workspace[name] },
        raw: [...headerLines, '', body, ''].join('\r\n'),
      });
    }

    const where = { workspaceId: admin.workspace.id, status: ['queued', 'failed'] };
    await expect.poll(() => InboundMail.count({ where })).toBe(0);
  });
});

describe('an import', () => {
  test.each([
    ['leads', ['Name', 'Email', 'Phone', 'Company', 'Tags', 'Status', 'Owner', 'Created', 'Notes']],
    ['contacts', ['Name', 'Email', 'Phone', 'Company']],
    ['opportunities', ['Deal Name', 'Contact Name', 'Email', 'Amount', 'Close Date', 'Stage']],
  ])('of %s with bad cells completes', async (entity, headerCells) => {
    const admin = await createAdminClient();
    const cells = fc.tuple(...headerCells.map(() => fc.oneof(badText, fc.constant(''))));
    const content = Papa.unparse([headerCells, ...sampleValues(cells, 200)]);

    const { id } = await readData(uploadFile(admin, entity, content).field('encoding', 'utf-8'));
    await readData(admin.http.post(`/imports/${id}/start`));

    await expect.poll(() => admin.getData(`/imports/${id}`)).not.toHaveProperty('state', 'running');
    expect(await admin.getData(`/imports/${id}`)).toHaveProperty('state', 'completed');
  });

  test.each(['', 'PK\x03\x04'])('has no server error for random bytes after %j', async (prefix) => {
    const admin = await createAdminClient();
    const samples = sampleValues(fc.uint8Array({ minLength: 100 }), 2);

    const uploadBytes = (bytes) =>
      uploadFile(admin, 'leads', Buffer.concat([Buffer.from(prefix), bytes]));

    expect(await findFailingSamples(samples, uploadBytes)).toEqual([]);
  });
});
