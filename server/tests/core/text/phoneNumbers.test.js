import { expect, test } from 'vitest';
import {
  isSamePhoneNumber,
  readPhoneNumber,
} from '../../../src/services/core/text/phoneNumbers.js';

test.each([
  [
    '+44 20 7946 0123',
    { text: '+44 20 7946 0123', nationalNumber: '2079460123', callingCode: '44' },
  ],
  ['p:+442079460123', { text: '+442079460123', nationalNumber: '2079460123', callingCode: '44' }],
  [
    '020 7946 0123 ext. 4',
    { text: '020 7946 0123 ext. 4', nationalNumber: '2079460123', callingCode: null },
  ],
  ['n/a', null],
  ['123', null],
  ['4.42079E+11', null],
  [null, null],
])('reads %j as %j', (input, expectedNumber) => {
  expect(readPhoneNumber(input)).toEqual(expectedNumber);
});

test.each([
  ['+44 20 7946 0123', '020 7946 0123', true],
  ['+44 20 7946 0123', '0044 20 7946 0123', true],
  ['+44 (0)20 7946 0123', '442079460123', true],
  ['+1 212 555 0101', '1 (212) 555-0101', true],
  ['+39 02 1234 5678', '02 1234 5678', true],
  ['+81 3 1234 5678', '０３-１２３４-５６７８', true],
  ['+800 1234 5678', '555 0101', false],
  ['+44 20 7946 0123', '+1 207 946 0123', false],
  ['212 555 0101', '312 555 0101', false],
  [null, null, false],
])('%j and %j are the same number: %s', (firstText, secondText, isSame) => {
  expect(isSamePhoneNumber(firstText, secondText)).toBe(isSame);
});
