import { expect, test } from 'vitest';
import { calculateEnrichment } from '../../../src/services/core/people/personEnrichment.js';

const PERSON = {
  email: 'eve@exist.example',
  phone: '+44 20 7946 0123',
  company: 'Exist',
  jobTitle: null,
  otherEmails: [],
  otherPhones: [],
  tags: ['vip'],
  customFields: { seats: 0 },
};

test.each([
  ['fills a blank field', { jobTitle: 'Buyer' }, { jobTitle: 'Buyer' }],
  ['keeps a stored value', { company: 'Other' }, {}],
  ['clears nothing', { company: null, phone: '' }, {}],
  ['adds an email address', { email: 'eve@home.example' }, { otherEmails: ['eve@home.example'] }],
  ['adds a phone number', { phone: '07700 900123' }, { otherPhones: ['07700 900123'] }],
  ['ignores another form of an address', { email: 'EVE@exist.example', phone: '02079460123' }, {}],
  ['adds tags', { tags: ['VIP', 'expo'] }, { tags: ['vip', 'expo'] }],
  [
    'fills only blank custom fields',
    { customFields: { seats: 5, region: 'North' } },
    { customFields: { region: 'North' } },
  ],
])('%s', (_behaviour, values, expectedChanges) => {
  expect(calculateEnrichment(PERSON, values).changes).toEqual(expectedChanges);
});

test('replaces a name that only repeats the email address', () => {
  const contact = { ...PERSON, name: PERSON.email };

  expect(calculateEnrichment(contact, { name: 'Eve Adams' }).changes).toEqual({
    name: 'Eve Adams',
  });
});

test.each([
  [{ firstName: 'EVE', lastName: 'Adams' }, { lastName: 'Adams' }],
  [{ firstName: 'Tom', lastName: 'Berg' }, {}],
  [{ lastName: 'Eve' }, {}],
])('completes the name "Eve" from %j with %j', (values, expectedChanges) => {
  const lead = { ...PERSON, firstName: 'Eve', lastName: '' };

  expect(calculateEnrichment(lead, values).changes).toEqual(expectedChanges);
});

test('reports the values that it skips', () => {
  const { skippedValues } = calculateEnrichment(PERSON, { company: 'Other', jobTitle: 'Buyer' });

  expect(skippedValues).toEqual([{ field: 'company', value: 'Other' }]);
});
