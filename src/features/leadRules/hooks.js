import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { compareAscendingBy, compareDescendingBy } from '../../utils/comparators';
import { moveElement } from '../../utils/ordering';

const compareByPoints = compareDescendingBy('points');
const compareOldestFirst = compareAscendingBy('createdAt');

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

/** Returns `moveRule(fromIndex, toIndex)`, which also separates rules that have equal orders. */
export function useRoutingRuleReordering(rules) {
  const { updateRecord } = useRecordEdits();

  return (fromIndex, toIndex) =>
    Promise.all(
      moveElement(rules, fromIndex, toIndex).map((rule, order) =>
        updateRecord('routing-rules', rule, { order }),
      ),
    );
}
