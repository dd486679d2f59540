import { useRecordList } from '../../sync/useRecordList';
import { compareDescendingBy, compareOldestFirst } from '../../utils/comparators';

const compareByPoints = compareDescendingBy('points');

/** The order in which the server checks routing rules. */
function compareByPrecedence(first, second) {
  return first.order - second.order || compareOldestFirst(first, second);
}

export function useScoringRuleList() {
  return useRecordList('scoring-rules', { compareRecords: compareByPoints });
}

export function useRoutingRuleList() {
  return useRecordList('routing-rules', { compareRecords: compareByPrecedence });
}
