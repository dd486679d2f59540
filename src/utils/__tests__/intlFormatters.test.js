import { getDateFormatter } from '../intlFormatters';

afterEach(() => jest.restoreAllMocks());

test('reuses a date formatter', () => {
  expect(getDateFormatter({ hour: 'numeric' })).toBe(getDateFormatter({ hour: 'numeric' }));
});

test("creates another date formatter after the phone's time zone changes", () => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  const tokyoFormatter = getDateFormatter({ hour: 'numeric' });

  offsetSpy.mockReturnValue(480);

  expect(getDateFormatter({ hour: 'numeric' })).not.toBe(tokyoFormatter);
});
