import { initializeTranslations } from '../../i18n';
import { formatCompactMoney } from '../money';

beforeAll(() => initializeTranslations([]));

test.each([
  ['15.02', 'USD', 'en-US', '$15'],
  ['999.60', 'USD', 'en-US', '$1k'],
  ['4250.00', 'USD', 'en-US', '$4.3k'],
  ['126450.00', 'USD', 'en-US', '$126k'],
  ['999950.00', 'USD', 'en-US', '$1M'],
  ['1400.50', 'EUR', 'de-DE', '1,4k\u00a0€'],
  ['2500000000.00', 'JPY', 'en-US', '¥2.5B'],
])('formats %s %s in %s as %s', (amount, currency, locale, expectedText) => {
  expect(formatCompactMoney(amount, currency, locale)).toBe(expectedText);
});
