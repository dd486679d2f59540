import { buildPeriod } from '../reportPeriods';

test.each([
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2028-01-01', '2028-03-31'],
  ['allTime', undefined, undefined],
])('on 2028-03-01, %s is from %s to %s', (name, from, to) => {
  expect(buildPeriod(name, '2028-03-01')).toEqual({ name, from, to });
});
