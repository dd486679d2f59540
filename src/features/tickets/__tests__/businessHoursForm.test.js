import {
  DEFAULT_PERIOD,
  findPeriodError,
  toBusinessHours,
  toFormValues,
} from '../businessHoursForm';

test('saves unedited business hours unchanged', () => {
  const businessHours = {
    intervals: [
      { weekday: 1, start: '09:00', end: '12:00' },
      { weekday: 2, start: '09:00', end: '12:00' },
      { weekday: 1, start: '13:15', end: '17:00' },
    ],
    holidays: ['2030-12-25'],
  };

  expect(toBusinessHours(toFormValues(businessHours))).toEqual(businessHours);
});

test.each([
  [{ start: '16:00', end: '18:00' }, 'periods[1].start'],
  [{ start: '19:00', end: '18:00' }, 'periods[1].end'],
  [{ weekdays: [] }, 'periods[1].weekdays'],
  [{ weekdays: [6] }, undefined],
])('a second period with %j has its error at %s', (values, expectedPath) => {
  const error = findPeriodError([DEFAULT_PERIOD, { ...DEFAULT_PERIOD, ...values }]);

  expect(error?.path).toBe(expectedPath);
});
