import { hasSameContent } from '../confirmedValues';

test.each([
  [' Hello ', 'Hello', true],
  ['', null, true],
  [[{ name: 'Rack', quantity: '1' }], [{ quantity: '1', name: 'Rack' }], true],
  [[{ name: 'Rack' }], [{ name: 'Rack', discountPercent: '50' }], false],
  [['vip'], ['vip', 'trade'], false],
  ['Hello', null, false],
])('compares %j with %j as %s', (firstValue, secondValue, expectedResult) => {
  expect(hasSameContent(firstValue, secondValue)).toBe(expectedResult);
});
