import { formatAmountInput, formatMoney, parseAmountInput } from '../money';

test.each([
  ['1.400,50', 'de-DE', '1400.50'],
  ['1.400', 'de-DE', '1400.00'],
  ['1400.5', 'de-DE', '1400.50'],
  ['1,400.50', 'en-US', '1400.50'],
  ['1,400', 'en-US', '1400.00'],
  ['1 400,5', 'fr-FR', '1400.50'],
  ['12,34,567', 'en-IN', '1234567.00'],
  ['.5', 'en-US', '0.50'],
  ['0', 'en-US', '0.00'],
])('parses "%s" in %s as %s', (text, locale, expectedAmount) => {
  expect(parseAmountInput(text, locale)).toBe(expectedAmount);
});

test.each([
  ['1.400', 'en-US'],
  ['1,400', 'de-DE'],
  ['0,400', 'en-US'],
  ['1,4,0', 'en-US'],
  ['-5', 'en-US'],
  ['', 'en-US'],
])('refuses "%s" in %s', (text, locale) => {
  expect(parseAmountInput(text, locale)).toBeNull();
});

test.each(['de-DE', 'en-US'])('keeps an amount unchanged through an edit in %s', (locale) => {
  expect(parseAmountInput(formatAmountInput('1400.50', locale), locale)).toBe('1400.50');
});

test.each([
  ['42000.00', 'USD', '$42,000'],
  ['15.02', 'USD', '$15.02'],
  ['1400.40', 'JPY', '¥1,400'],
])('formats %s %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(expectedText);
});
