import { listCurrencyOptions, suggestCurrency } from '../currencies';

test.each([
  ['Europe/Berlin', 'EUR'],
  ['Europe/Zurich', 'CHF'],
  ['Asia/Calcutta', 'INR'],
  ['UTC', 'USD'],
])('suggests for %s the currency %s', (timeZone, expectedCurrency) => {
  expect(suggestCurrency(timeZone)).toBe(expectedCurrency);
});

test('offers only codes that the server’s check accepts', () => {
  const codes = listCurrencyOptions().map(({ value }) => value);

  expect(Intl.supportedValuesOf('currency')).toEqual(expect.arrayContaining(codes));
});
