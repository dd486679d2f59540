import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import {
  addBusinessTime,
  assertBusinessHours,
  measureBusinessTime,
} from '../../../src/services/core/workspaces/businessHours.js';

function buildIntervals(weekdays, start, end) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

const OFFICE = { intervals: buildIntervals([1, 2, 3, 4, 5], '09:00', '17:00') };
const SUNDAYS = { intervals: buildIntervals([7], '00:00', '24:00') };
const MONDAYS = {
  intervals: [...buildIntervals([1], '13:00', '17:00'), ...buildIntervals([1], '09:00', '12:00')],
};

describe.each([
  ['calendar hours', null, '2027-01-08T16:00-05:00', 4, '2027-01-08T20:00-05:00'],
  ['a weekend', OFFICE, '2027-01-08T16:00-05:00', 4, '2027-01-11T12:00-05:00'],
  ['a start after closing', OFFICE, '2027-01-07T22:00-05:00', 8, '2027-01-08T17:00-05:00'],
  [
    'a holiday',
    { ...OFFICE, holidays: ['2027-01-11'] },
    '2027-01-08T16:00-05:00',
    4,
    '2027-01-12T12:00-05:00',
  ],
  ['a clock change', OFFICE, '2027-03-12T16:00-05:00', 4, '2027-03-15T12:00-04:00'],
  ['a day of 23 hours', SUNDAYS, '2027-03-13T12:00-05:00', 24, '2027-03-21T01:00-04:00'],
  ['a day of 25 hours', SUNDAYS, '2027-11-06T12:00-04:00', 24, '2027-11-07T23:00-05:00'],
  ['a break', MONDAYS, '2027-01-11T11:00-05:00', 4, '2027-01-11T16:00-05:00'],
  ['one working day a week', MONDAYS, '2027-01-11T09:00-05:00', 24, '2027-02-01T12:00-05:00'],
])('with %s', (_description, businessHours, start, hourCount, end) => {
  const workspace = { businessHours, timeZone: 'America/New_York' };
  const durationMs = hourCount * millisecondsInHour;

  test('adds business time', () => {
    expect(addBusinessTime(workspace, new Date(start), durationMs)).toEqual(new Date(end));
  });

  test('measures business time', () => {
    expect(measureBusinessTime(workspace, new Date(start), new Date(end))).toBe(durationMs);
  });
});

test.each([
  ['reversed', buildIntervals([1], '17:00', '09:00')],
  ['overlapping', [...OFFICE.intervals, ...MONDAYS.intervals]],
  ['shorter than an hour a week', buildIntervals([1], '09:00', '09:30')],
])('refuses intervals that are %s', (_description, intervals) => {
  expect(() => assertBusinessHours({ intervals })).toThrow('businessHours.intervals must');
});
