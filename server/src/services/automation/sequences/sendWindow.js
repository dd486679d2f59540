import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { addBusinessTime, measureBusinessTime } from '../../core/workspaces/businessHours.js';

/** A send window is also closed on the workspace's holidays. */
function buildCalendar({ timeZone, businessHours }, sendWindow) {
  const holidays = [sendWindow, businessHours].flatMap((hours) => hours?.holidays ?? []);
  return { timeZone, businessHours: sendWindow && { ...sendWindow, holidays } };
}

/** Counts only the time in which `sendWindow` is open. */
export function addWindowTime(workspace, sendWindow, startAt, durationMs) {
  return addBusinessTime(buildCalendar(workspace, sendWindow), startAt, durationMs);
}

export function isWindowOpen(workspace, sendWindow, instant) {
  return addWindowTime(workspace, sendWindow, instant, 0) <= instant;
}

/** Counts only the days on which `sendWindow` opens, and returns an instant within it. */
export function calculateWaitEnd(workspace, sendWindow, startAt, days) {
  const calendar = buildCalendar(workspace, sendWindow);

  let day = new TZDate(startAt, workspace.timeZone);
  let remainingDays = days;
  while (remainingDays >= 1) {
    day = addDays(day, 1);
    if (measureBusinessTime(calendar, startOfDay(day), endOfDay(day)) > 0) {
      remainingDays -= 1;
    }
  }
  return addBusinessTime(calendar, new Date(day.getTime() + remainingDays * millisecondsInDay), 0);
}
