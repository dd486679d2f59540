import { getPeriodRange } from '../closePeriods';

test.each([
  ['thisMonth', '2027-01-31', '2027-01-01', '2027-01-31'],
  ['nextMonth', '2028-01-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['nextQuarter', '2027-11-15', '2028-01-01', '2028-03-31'],
  ['nextSixMonths', '2027-10-31', '2027-10-01', '2028-03-31'],
  ['lastSixMonths', '2027-01-08', '2026-08-01', '2027-01-31'],
])('resolves %s on %s as %s to %s', (periodName, today, closeFrom, closeTo) => {
  expect(getPeriodRange(periodName, today)).toEqual({ closeFrom, closeTo });
});
