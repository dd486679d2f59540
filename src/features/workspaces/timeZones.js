import { rawTimeZones } from '@vvo/tzdb';
import { findTimeZone } from '../../utils/timeZones';

const UTC = 'UTC';

/** A phone can report a fixed offset such as "GMT+01:00", which the server refuses. */
export function getPhoneTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return findTimeZone(timeZone) ? timeZone : UTC;
}

function buildOption(name) {
  const zone = findTimeZone(name);
  if (!zone) {
    return { value: name, label: name };
  }

  const city = zone.name.split('/').at(-1).replaceAll('_', ' ');
  const otherCities = zone.mainCities.filter((mainCity) => mainCity !== city).join(', ');
  return {
    value: name,
    label: `${city}, ${zone.countryName}`,
    description: [zone.alternativeName, otherCities].filter(Boolean).join(' · '),
  };
}

/** Lists each zone once: the selected one, the phone's, UTC, and then the rest from west to east. */
export function listTimeZoneOptions(selectedName, phoneName) {
  const optionsByLabel = new Map();
  for (const name of [selectedName, phoneName, UTC, ...rawTimeZones.map((zone) => zone.name)]) {
    const option = buildOption(name);
    if (!optionsByLabel.has(option.label)) {
      optionsByLabel.set(option.label, option);
    }
  }
  return [...optionsByLabel.values()];
}
