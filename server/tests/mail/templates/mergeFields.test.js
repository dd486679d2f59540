import { beforeAll, describe, expect, test } from 'vitest';
import { Campaign } from '../../../src/models/Campaign.js';
import { Template } from '../../../src/models/Template.js';
import {
  assertMergeFieldsKnown,
  mergeText,
} from '../../../src/services/mail/templates/mergeFields.js';
import {
  KNOWN_MERGE_FIELDS,
  UNKNOWN_MERGE_FIELD_CASES,
  VALID_MERGE_TEXTS,
} from '../../fixtures/contentCases.js';
import { buildCreateItem } from '../../helpers/apiClient.js';
import { createTemplateFixture } from '../../helpers/mailFixtures.js';
import {
  createCampaignFixture,
  createSenderClient,
  requestSend,
} from '../../helpers/marketingFixtures.js';

test.each([
  ['Hi {{firstName|there}},', 'Hi there,'],
  ['Hi {{ firstName }},', 'Hi,'],
  ['Thanks, {{firstName}}!', 'Thanks!'],
  ['{{firstName}}, your order is here', 'Your order is here'],
  ['Dear {{firstName}} {{lastName}},', 'Dear Raman,'],
  ['Hi {{firstName}} {{company}}, welcome', 'Hi, welcome'],
  ['{{lastName}} ({{company}}) asked', 'Raman asked'],
])('merges "%s" with empty values as "%s"', (text, expectedText) => {
  expect(mergeText(text, { firstName: '', lastName: 'Raman', company: null })).toBe(expectedText);
});

test.each([
  ['Hi {{FirstName}},', 'Hi Priya,'],
  ['Hi {{first_name}},', 'Hi Priya,'],
  ['Hi {{nickname|there}},', 'Hi there,'],
  ['Hi {{constructor}},', 'Hi,'],
])('merges the stored text "%s" as "%s"', (text, expectedText) => {
  expect(mergeText(text, { firstName: 'Priya' })).toBe(expectedText);
});

test.each(VALID_MERGE_TEXTS)('accepts %j', (body) => {
  expect(() => assertMergeFieldsKnown({ body }, KNOWN_MERGE_FIELDS)).not.toThrow();
});

test.each(UNKNOWN_MERGE_FIELD_CASES)('refuses %j for its field %s', (body, expectedField) => {
  expect(() => assertMergeFieldsKnown({ body }, KNOWN_MERGE_FIELDS)).toThrow(expectedField);
});

describe('saving', () => {
  let admin;

  beforeAll(async () => {
    admin = await createSenderClient();
  });

  test.each([
    ['campaigns', 'subject', '{{FirstName}}'],
    ['campaigns', 'body', '[Shop](https://shop.example/{{first_name|you}})'],
    ['campaigns', 'body', '{{ticketNumber}}'],
    ['templates', 'subject', '{{First Name}}'],
    ['templates', 'body', '{{contact.firstname}}'],
  ])('refuses %s whose %s is %s', async (entity, field, text) => {
    const values = { name: 'News', subject: 'News', body: 'Hello', [field]: text };
    const payload = entity === 'templates' ? { ...values, kind: 'workflow' } : values;

    const { error } = await admin.submitItem(buildCreateItem(entity, payload));

    expect(error).toMatchObject({ code: 'UNKNOWN_MERGE_FIELD', details: [{ field }] });
  });

  test('switches off a stored template that has an unknown field', async () => {
    const template = await createTemplateFixture(admin);
    await Template.update({ body: 'Hi {{nickname}}' }, { where: { id: template.id } });

    await admin.updateRecord('templates', template, { enabled: false });

    expect(await admin.getData(`/templates/${template.id}`)).toMatchObject({ enabled: false });
  });

  test('refuses to send a stored draft that has an unknown field', async () => {
    const campaign = await createCampaignFixture(admin);
    await Campaign.update({ body: 'Use {{coupon}}' }, { where: { id: campaign.id } });

    const response = await requestSend(admin, campaign);

    expect(response.body.error.code).toBe('UNKNOWN_MERGE_FIELD');
  });
});
