import { millisecondsInMinute } from 'date-fns/constants';
import { createNextStepFinder } from '../../core/timeline/nextStep';
import { useCachedRecords } from '../../sync/useRecordList';
import { indexLastActivityTimes } from './opportunityFlags';

const indexesByActivities = new WeakMap();

/** Every card reads the same activities, so they share one index. */
function getActivityIndex(activities, currentTime) {
  const index = indexesByActivities.get(activities);
  if (!index || currentTime - index.currentTime > millisecondsInMinute) {
    indexesByActivities.set(activities, {
      currentTime,
      findNextStep: createNextStepFinder(activities, currentTime),
      timesByParentId: indexLastActivityTimes(activities),
    });
  }
  return indexesByActivities.get(activities);
}

export function useOpportunityActivity(opportunity, currentTime) {
  const { findNextStep, timesByParentId } = getActivityIndex(
    useCachedRecords('activities'),
    currentTime,
  );
  return {
    nextStep: findNextStep(opportunity),
    lastActivityTime: timesByParentId.get(opportunity.id),
  };
}
