import { endOfDay } from 'date-fns/endOfDay';
import { compareDescendingBy } from '../../utils/comparators';
import { toDate } from '../../utils/dates';

/** Returns the stage changes, latest first, each with the `durationMs` spent in its stage. */
export function buildStageHistory(stageChanges, { status, closeDate }, currentTime) {
  const isOpen = status === 'open';
  const lastEndTime = isOpen ? currentTime : Math.min(currentTime, endOfDay(toDate(closeDate)));
  const changes = [...stageChanges].sort(compareDescendingBy('at'));

  return changes.map((change, index) => {
    const endTime = index === 0 ? lastEndTime : Date.parse(changes[index - 1].at);
    return {
      ...change,
      durationMs: Math.max(0, endTime - Date.parse(change.at)),
      isCurrent: isOpen && index === 0,
    };
  });
}
