import { listTimeZoneOptions } from '../timeZones';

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
