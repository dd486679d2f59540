import { buildDialUrl } from '../dialUrl';

test.each([
  ['+1 (555) 010-2030', 'tel:+15550102030'],
  ['+49 (0)30 1234', 'tel:+49301234'],
  ['(030) 1234', 'tel:0301234'],
  ['555 0101 ext. 12', 'tel:5550101,12'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(buildDialUrl(phone)).toBe(expectedUrl);
});
