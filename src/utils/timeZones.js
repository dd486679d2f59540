import { rawTimeZones } from '@vvo/tzdb';
import { getDateFormatter } from './intlFormatters';

const supportedNames = new Map();

/** Also finds a zone by a former name, such as "Asia/Calcutta", which phones still report. */
export function findTimeZone(name) {
  return (
    rawTimeZones.find((zone) => zone.name === name) ??
    rawTimeZones.find((zone) => zone.group.includes(name))
  );
}

function isSupportedTimeZone(timeZone) {
  try {
    getDateFormatter({ timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Hermes uses the phone's zone data, and throws for a newer name such as "Europe/Kyiv". Returns a
 * name that this phone has for the zone, or undefined, which selects the phone's own zone.
 */
export function findSupportedTimeZoneName(name) {
  if (!supportedNames.has(name)) {
    supportedNames.set(
      name,
      isSupportedTimeZone(name) ? name : findTimeZone(name)?.group.find(isSupportedTimeZone),
    );
  }
  return supportedNames.get(name);
}
