import { initializeTranslations } from '../../i18n';
import { describeChange, describeRateChange } from '../changes';

beforeAll(() => initializeTranslations([]));

test.each([
  ['200.00', '250.00', 'Up 25%'],
  [4, 3, 'Down 25%'],
  [4, 4, 'No change'],
  ['0.00', '10.00', undefined],
  [60, null, undefined],
])('describes the change from %j to %j as %j', (previousValue, value, expectedText) => {
  expect(describeChange(previousValue, value)).toBe(expectedText);
});

test('describes a change of rate in points', () => {
  expect(describeRateChange(0.5, 0.625)).toBe('Up 12.5 pts');
});
