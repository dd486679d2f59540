import { listSourceLeadIds } from '../../lists/activityLists';

const UNDATED_TIME = Number.MAX_SAFE_INTEGER;

function getDueTime({ dueAt }) {
  return dueAt ? Date.parse(dueAt) : UNDATED_TIME;
}

function isOpenStep({ kind, done, endsAt }, currentTime) {
  return !done && (kind === 'task' || (kind === 'meeting' && Date.parse(endsAt) > currentTime));
}

function selectEarlierStep(firstStep, secondStep) {
  return secondStep && (!firstStep || getDueTime(secondStep) < getDueTime(firstStep))
    ? secondStep
    : firstStep;
}

/**
 * Reads `activities` once, and returns `findNextStep(record)`: the earliest open task or unfinished
 * meeting of a deal and of the leads that it came from, or undefined.
 */
export function createNextStepFinder(activities, currentTime) {
  const stepsByParentId = new Map();
  for (const activity of activities) {
    if (isOpenStep(activity, currentTime)) {
      const { parentId } = activity;
      stepsByParentId.set(parentId, selectEarlierStep(stepsByParentId.get(parentId), activity));
    }
  }

  return (record) =>
    [record.id, ...listSourceLeadIds(record)]
      .map((parentId) => stepsByParentId.get(parentId))
      .reduce(selectEarlierStep);
}
