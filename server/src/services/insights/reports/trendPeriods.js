import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { mapValues, range } from 'es-toolkit';

const MAX_PERIOD_DAYS = 366;

function shiftPeriod(start, end, stepCount) {
  if (isFirstDayOfMonth(start) && isLastDayOfMonth(end)) {
    const monthCount = (differenceInCalendarMonths(end, start) + 1) * stepCount;
    return { from: addMonths(start, monthCount), to: endOfMonth(addMonths(end, monthCount)) };
  }
  const dayCount = (differenceInCalendarDays(end, start) + 1) * stepCount;
  return { from: addDays(start, dayCount), to: addDays(end, dayCount) };
}

/**
 * Lists the `periodCount` periods of the same length before this one, oldest first. Whole months
 * step by months. An open-ended period, or one of over a year, has none. While `today` is within
 * the period, each earlier one ends after as many days as have passed.
 */
export function listEarlierPeriods({ from, to }, periodCount, today) {
  if (!from || !to || differenceInCalendarDays(parseISO(to), parseISO(from)) >= MAX_PERIOD_DAYS) {
    return [];
  }

  const isInProgress = from <= today && today < to;
  const elapsedDayCount = differenceInCalendarDays(parseISO(today), parseISO(from));
  return range(-periodCount, 0).map((stepCount) => {
    const period = shiftPeriod(parseISO(from), parseISO(to), stepCount);
    if (isInProgress) {
      period.to = min([period.to, addDays(period.from, elapsedDayCount)]);
    }
    return mapValues(period, (date) => formatISO(date, { representation: 'date' }));
  });
}
