import { getCalendarDateInTimeZone, toCalendarDate } from '../dates';

const { DateTimeFormat } = Intl;
const UNSUPPORTED_NAMES = ['Europe/Kyiv', 'America/Ciudad_Juarez'];
const INSTANT = new Date('2027-01-10T22:30:00Z');

beforeAll(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNSUPPORTED_NAMES.includes(options.timeZone)) {
      throw new RangeError('Invalid timezone name!');
    }
    return new DateTimeFormat(locale, options);
  });
});

test('uses the former name of a zone that the phone has no data for', () => {
  expect(getCalendarDateInTimeZone(INSTANT, 'Europe/Kyiv')).toBe('2027-01-11');
});

test("uses the phone's zone when no name of the zone is supported", () => {
  expect(getCalendarDateInTimeZone(INSTANT, 'America/Ciudad_Juarez')).toBe(toCalendarDate(INSTANT));
});
