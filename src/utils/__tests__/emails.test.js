import { findRecordByEmails } from '../emails';

const CONTACTS = [
  { name: 'Elin', email: 'elin@example.com', otherEmails: ['lund@example.com'] },
  { name: 'Priya', email: 'priya@example.com' },
  { name: 'Jonas', email: null },
];

test.each([
  ['another address', { email: 'new@example.com', otherEmails: ['Lund@example.com'] }, 'Elin'],
  [
    'the main address first',
    { email: 'priya@example.com', otherEmails: ['elin@example.com'] },
    'Priya',
  ],
  ['nothing without an address', { email: null }, undefined],
])('findRecordByEmails matches %s', (_description, lead, expectedName) => {
  expect(findRecordByEmails(CONTACTS, lead)?.name).toBe(expectedName);
});
