import { expect, test } from 'vitest';
import {
  blankValuesWithLinks,
  blankValuesWithUrls,
} from '../../../src/services/core/text/linkText.js';

test.each([
  'claim at https://prize.example',
  'WWW.prize.example',
  'prize.example/claim',
  'go to prize.xyz now',
  'prize\u200b.xyz',
  'ｐｒｉｚｅ．ｘｙｚ',
  '192.0.2.7',
])('blanks the link in %s', (name) => {
  expect(blankValuesWithLinks({ name })).toEqual({ name: '' });
});

test.each(['J.R. Ewing', 'St.John', "O'Neil-Smith Jr.", 'Acme S.p.A.', '李明'])(
  'keeps %s',
  (name) => {
    expect(blankValuesWithLinks({ name })).toEqual({ name });
  },
);

test('a company that is named like a domain has no URL', () => {
  expect(blankValuesWithUrls({ company: 'Booking.com' })).toEqual({ company: 'Booking.com' });
});
