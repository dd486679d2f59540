import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 9;

export function getMorningOf(day) {
  return setHours(startOfDay(day), MORNING_HOUR).toISOString();
}

/** Returns ISO instants by preset name. A preset on a later day is due that morning. */
export function buildDuePresets(now = new Date()) {
  const getMorningAfter = (dayCount) => getMorningOf(addDays(now, dayCount));

  return {
    inOneHour: roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 }).toISOString(),
    tomorrow: getMorningAfter(1),
    inThreeDays: getMorningAfter(3),
    nextWeek: getMorningAfter(7),
  };
}
