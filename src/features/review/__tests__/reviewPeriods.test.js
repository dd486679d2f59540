import { getPeriodInstants } from '../reviewPeriods';

test.each([
  ['sinceMonday', '2027-01-11', 'America/New_York', { since: '2027-01-04T05:00:00.000Z' }],
  ['thisMonth', '2027-01-11', 'Asia/Kolkata', { since: '2026-12-31T18:30:00.000Z' }],
  [
    'lastMonth',
    '2027-04-02',
    'Europe/Berlin',
    { since: '2027-02-28T23:00:00.000Z', until: '2027-03-31T22:00:00.000Z' },
  ],
])('starts %s on %s at midnight in %s', (periodName, today, timeZone, expectedInstants) => {
  expect(getPeriodInstants(periodName, today, timeZone)).toEqual(expectedInstants);
});
