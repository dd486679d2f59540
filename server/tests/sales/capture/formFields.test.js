import { expect, test } from 'vitest';
import { mapFieldsToLead } from '../../../src/services/sales/capture/formFields.js';

const EMAIL = 'rosa@visitor.example';

function mapFields(valuesByName) {
  return mapFieldsToLead(Object.entries(valuesByName).map(([name, value]) => ({ name, value })));
}

test.each(['contact[email]', 'form_fields[email]', 'data.contact.email', 'contact_email'])(
  'reads the field "%s" as the email',
  (name) => {
    expect(mapFields({ [name]: EMAIL }).values.email).toBe(EMAIL);
  },
);

test("does not read another person's email as the lead's", () => {
  expect(mapFields({ name: 'Rosa Diaz', 'referrer[email]': EMAIL }).values.email).toBeUndefined();
});

test.each([
  [{ name: 'Rosa', surname: 'Diaz' }, 'Rosa', 'Diaz'],
  [{ name: 'Lina', surname: 'Li' }, 'Lina', 'Li'],
  [{ name: 'Rosa Diaz', surname: 'Diaz' }, 'Rosa', 'Diaz'],
  [{ name: 'Rosa', first_name: 'Rosa' }, 'Rosa', ''],
  [{ name: EMAIL, email: EMAIL }, '', ''],
])('reads the names in %j', (fields, firstName, lastName) => {
  expect(mapFields(fields).values).toMatchObject({ firstName, lastName });
});

test('keeps a second phone number', () => {
  const { values } = mapFields({ phone: '555 0101', mobile: '555 0199' });

  expect(values).toMatchObject({ phone: '555 0101', otherPhones: ['555 0199'] });
});

test.each([
  ['name', 'Dr. Jane Smith'],
  ['phone', 'ask reception'],
])('keeps the %s "%s", which is not stored as typed, as an extra field', (name, value) => {
  expect(mapFields({ email: EMAIL, [name]: value }).extraFields).toEqual([{ name, value }]);
});
