import QUOTE_CASES from '../../../../server/tests/fixtures/quoteCases.json';
import { calculateQuoteTotals } from '../quoteTotals';

test.each(QUOTE_CASES)('$name', ({ lineItems, currencyDigits, expected }) => {
  expect(calculateQuoteTotals(lineItems, currencyDigits)).toMatchObject(expected);
});
