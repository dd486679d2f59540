import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { calculateQuoteTotals } from '../../../src/services/sales/quotes/quoteTotals.js';

const QUOTE_CASES = JSON.parse(
  readFileSync(new URL('../../fixtures/quoteCases.json', import.meta.url)),
);

test.each(QUOTE_CASES)('$name', ({ lineItems, currencyDigits, expected }) => {
  expect(calculateQuoteTotals(lineItems, currencyDigits)).toMatchObject(expected);
});
