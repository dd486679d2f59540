import { getPersonFormValues, toPersonValues } from '../personForm';

const PERSON = {
  email: 'dora@work.example',
  otherEmails: ['dora@home.example'],
  phone: '555 0101',
  otherPhones: [],
};

test('an unchanged form has the addresses of its record', () => {
  expect(toPersonValues(getPersonFormValues(PERSON))).toMatchObject(PERSON);
});

test('drops blank and repeated rows', () => {
  const otherPhones = [{ value: '' }, { value: '555 0101' }, { value: '555 0199' }];

  const values = toPersonValues({ ...getPersonFormValues(PERSON), otherPhones });

  expect(values.otherPhones).toEqual(['555 0199']);
});

test('the next email address replaces a cleared main one', () => {
  const values = toPersonValues({ ...getPersonFormValues(PERSON), email: '' });

  expect(values).toMatchObject({ email: 'dora@home.example', otherEmails: [] });
});
