import { t } from 'i18next';
import { getFirstName } from '../../utils/names';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getDayPeriod(hour) {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Uses the short greeting when the full one has more than `maxLength` characters. */
export function formatGreeting({ displayName, hour, maxLength }) {
  const name = getFirstName(displayName);
  const greeting = t(`dashboard:greetings.${getDayPeriod(hour)}`, { name });
  return greeting.length <= maxLength ? greeting : t('dashboard:greetings.short', { name });
}
