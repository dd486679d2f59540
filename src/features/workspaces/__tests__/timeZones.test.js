import { getPhoneTimeZone, listTimeZoneOptions } from '../timeZones';

test.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT+01:00', 'UTC'],
])('maps the phone’s time zone %s to %s', (timeZone, expectedTimeZone) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ timeZone });

  expect(getPhoneTimeZone()).toBe(expectedTimeZone);
});

test('lists the selected zone, the phone’s zone and UTC first', () => {
  const options = listTimeZoneOptions('Europe/Berlin', 'America/New_York');

  expect(options.slice(0, 3).map(({ label }) => label)).toEqual([
    'Berlin, Germany',
    'New York, United States',
    'UTC',
  ]);
});

test('lists a zone once when the selected name is an alias', () => {
  const options = listTimeZoneOptions('Asia/Calcutta', 'UTC');

  expect(options.filter(({ label }) => label === 'Kolkata, India')).toMatchObject([
    { value: 'Asia/Calcutta' },
  ]);
});
