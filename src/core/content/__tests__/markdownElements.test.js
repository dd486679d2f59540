import { findIncompleteLink, parseAddress } from '../markdownElements';

test.each([
  [' www.acme.com ', 'https://www.acme.com'],
  ['http://acme.com/a_(b)', 'http://acme.com/a_%28b%29'],
  ['acme.com/?for={{company|your team}}', 'https://acme.com/?for={{company|your team}}'],
  ['sales@acme.com', 'mailto:sales@acme.com'],
  ['+1 (207) 555-0101', 'tel:+12075550101'],
  ['https://', null],
  ['our prices', null],
  ['javascript:run()', null],
])('parseAddress reads %j as %j', (text, expectedUrl) => {
  expect(parseAddress(text)).toBe(expectedUrl);
});

test.each([
  ['[Order](# "button")', 'Order'],
  ['[Prices](https://)', 'Prices'],
  ['![Photo]() [Prices](https://acme.com/?for={{company|your team}})', undefined],
])('the incomplete link of %j is %j', (text, expectedLabel) => {
  expect(findIncompleteLink(text)?.label).toBe(expectedLabel);
});
