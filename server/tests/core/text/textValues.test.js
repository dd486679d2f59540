import { expect, test } from 'vitest';
import { parseCustomFieldText } from '../../../src/services/core/customFields/customFieldText.js';

test.each([
  ['1234.5', 1234.5],
  ['1234,5', 1234.5],
  ['$1,234.50', 1234.5],
  ['1.234,50 €', 1234.5],
  ['1 234,50', 1234.5],
  ["CHF 1'234.50", 1234.5],
  ['12,34,567', 1234567],
  ['1.234.567', 1234567],
  ['0.125', 0.125],
  ['(12.5)', -12.5],
  ['−12.5', -12.5],
  ['1.2E+3', 1200],
  ['１２３', 123],
  ['1.234', undefined],
  ['1,234', undefined],
  ['1.2.3', undefined],
  ['12k', undefined],
  ['15%', undefined],
  ['about 12', undefined],
  ['1e999', undefined],
])('reads the number %j as %s', (text, expectedValue) => {
  expect(parseCustomFieldText({ type: 'number' }, text)).toBe(expectedValue);
});

test.each([
  '2027-03-15',
  '2027-03-15T23:30:00-05:00',
  '2027/3/15',
  '20270315',
  '15.03.2027',
  '3/15/27 9:30 AM',
  '15-Mar-27',
  '15. März 2027',
  'Monday, March 15th, 2027',
  '46461',
])('reads the date %j as 2027-03-15', (text) => {
  expect(parseCustomFieldText({ type: 'date' }, text)).toBe('2027-03-15');
});

test.each(['01/02/2027', '2027-02-30', '31/04/2027', 'March 2027', 'soon'])(
  'does not guess a date for %j',
  (text) => {
    expect(parseCustomFieldText({ type: 'date' }, text)).toBeUndefined();
  },
);
