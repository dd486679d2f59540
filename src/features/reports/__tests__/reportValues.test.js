import { initializeTranslations } from '../../../i18n';
import { formatMoney } from '../../../utils/money';
import { formatMetricValue } from '../reportValues';

beforeAll(() => initializeTranslations([]));

test.each([
  ['count', 1200, '1,200'],
  ['amount', '1400.50', '$1,400.50'],
  ['rate', 0, '0%'],
  ['rate', null, '—'],
  ['duration', 10, '0m'],
  ['duration', 3590, '1h'],
  ['duration', 12_000, '3h 20m'],
  ['duration', 187_500, '2d 4h'],
])('formats the %s %s as "%s"', (format, value, expectedText) => {
  expect(formatMetricValue({ format }, value, (amount) => formatMoney(amount, 'USD'))).toBe(
    expectedText,
  );
});
