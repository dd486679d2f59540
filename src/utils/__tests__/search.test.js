import { createRecordSearch, getPhoneDigits } from '../search';

const CONTACT = { name: 'Tomás Beltrán', phone: '+1 (207) 555-0101' };

test.each([
  ['to', true],
  ['BE', true],
  ['el', false],
  ['elt', true],
  ['beltran tomas', true],
  ['207-5550', true],
  ['tomas lund', false],
])('the search text "%s" matches the contact: %s', (searchText, isExpectedMatch) => {
  const matchesRecord = createRecordSearch(['name', getPhoneDigits])(searchText);

  expect(matchesRecord(CONTACT)).toBe(isExpectedMatch);
});
